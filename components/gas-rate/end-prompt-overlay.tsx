import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FactGrid } from '@/components/ui/fact-grid';
import { Screen } from '@/components/ui/screen';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useNowMs } from '@/hooks/gas-rate/use-now';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { endReadingSchema, getFieldError } from '@/utils/gas-rate/field-schemas';
import { formatElapsed } from '@/utils/text/format-elapsed';
import { DiscardTestButton } from './discard-test-button';
import { EndTimeChoice } from './end-time-choice';
import { ReadingField } from './reading-field';

/** After this, a reading taken "now" would no longer be the one at the end time. */
const MAX_READ_NOW_DELAY_MS = 5000;

function getTitle(endedAtMs: number | null, nowMs: number): string {
  if (endedAtMs === null) return 'Timer finished';
  return nowMs - endedAtMs <= MAX_READ_NOW_DELAY_MS ? 'Take the end reading now' : 'Enter the reading you took';
}

export function EndPromptOverlay({ startedAtMs, alertAtMs }: { startedAtMs: number; alertAtMs: number }): ReactElement {
  const dispatch = useDispatchMeasurement();
  const isOnScreen = useIsOnScreen();
  const nowMs = useNowMs();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { startReading, endReading, durationSec, endedAtMs } = useGasRateDraft().measurement;
  // An end below the start is left to the form, where either reading can be corrected.
  const endReadingError = getFieldError(endReadingSchema.safeParse(endReading));
  const hasEndTime = endedAtMs !== null;
  const title = getTitle(endedAtMs, nowMs);
  useAnnouncement(title);

  useEffect(() => {
    if (!isOnScreen) dispatch({ type: 'SCREEN_LEFT' });
  }, [dispatch, isOnScreen]);

  function confirmEndReading(): void {
    setIsSubmitted(true);
    if (endReadingError === undefined) dispatch({ type: 'END_CONFIRMED' });
  }

  return (
    <Screen
      title={title}
      footer={hasEndTime && <Button variant="main" label="Show result" onPress={confirmEndReading} />}
    >
      <AppText variant="strong">The timer ended {formatElapsed(nowMs - alertAtMs)} ago</AppText>
      {/* Above the field: its time is the tap's, so it comes before typing, and the keyboard must not cover it. */}
      <EndTimeChoice />
      <ReadingField
        position="end"
        autoFocus={hasEndTime}
        hint={`Started at ${startReading}`}
        error={isSubmitted ? endReadingError : undefined}
      />
      <FactGrid
        facts={[
          { label: 'Since the start', value: formatElapsed(nowMs - startedAtMs) },
          { label: 'Test duration', value: hasEndTime ? `${durationSec} s` : null },
        ]}
      />
      <DiscardTestButton
        label="Start again"
        shouldAsk={endReading !== ''}
        onDiscard={() => dispatch({ type: 'CANCELLED' })}
      />
    </Screen>
  );
}
