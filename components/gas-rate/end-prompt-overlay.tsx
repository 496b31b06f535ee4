import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FactGrid } from '@/components/ui/fact-grid';
import { Screen } from '@/components/ui/screen';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useNowMs } from '@/hooks/gas-rate/use-now';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { formatElapsed } from '@/utils/text/format-elapsed';
import { ReadingField } from './reading-field';

export function EndPromptOverlay({ startedAtMs, alertAtMs }: { startedAtMs: number; alertAtMs: number }): ReactElement {
  const { clock } = useServices();
  const draft = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const nowMs = useNowMs();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { startReading, durationSec, endedAtMs } = draft.measurement;
  const endReadingError = evaluateDraft(draft).errors.endReading;
  const hasEndTime = endedAtMs !== null;
  const title = hasEndTime ? 'Take the end reading now' : 'When did you read the meter?';
  useAnnouncement(title);

  function confirmEndReading(): void {
    setIsSubmitted(true);
    if (endReadingError === undefined) dispatch({ type: 'END_CONFIRMED' });
  }

  return (
    <Screen
      title={title}
      footer={hasEndTime && <Button variant="main" label="Show result" onPress={confirmEndReading} />}
    >
      {!hasEndTime && <AppText variant="heading">The timer ended {formatElapsed(nowMs - alertAtMs)} ago</AppText>}
      <ReadingField
        position="end"
        autoFocus={hasEndTime}
        hint={`Started at ${startReading}`}
        error={isSubmitted ? endReadingError : undefined}
      />
      {!hasEndTime && (
        <Button
          icon="bell-ring-outline"
          label="I read it at the alert"
          onPress={() => dispatch({ type: 'READ_AT_ALERT' })}
        />
      )}
      <Button
        icon="timer-outline"
        label="Reading it now"
        onPress={() => dispatch({ type: 'READING_NOW', nowMs: clock.getNowMs() })}
      />
      {hasEndTime && (
        <>
          <FactGrid
            facts={[
              { label: 'Test duration', value: `${durationSec} s` },
              { label: 'Since the start', value: formatElapsed(nowMs - startedAtMs) },
            ]}
          />
          <AppText color="secondaryText">Waiting for the next digit? Tap “Reading it now” as it changes.</AppText>
        </>
      )}
      <Button icon="restart" label="Start again" onPress={() => dispatch({ type: 'RESTARTED' })} />
    </Screen>
  );
}
