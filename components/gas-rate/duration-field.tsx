import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { DecimalField } from '@/components/ui/decimal-field';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';

function getHint({ isTestDial, measurement }: GasRateDraft): string | undefined {
  if (measurement.endedAtMs !== null) return 'Timed by Flueprint';
  if (isTestDial) return 'Start the stopwatch as the pointer passes a mark, or type the time of one full turn';
  return measurement.endReading === '' ? undefined : 'Not timed by Flueprint – check that it is right';
}

export function DurationField({ error }: { error: string | undefined }): ReactElement {
  const draft = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const { durationSec, lastTimedDurationSec, endReading } = draft.measurement;
  const typeDuration = (text: string): void => dispatch({ type: 'DURATION_TYPED', text });

  return (
    <>
      <DecimalField
        label="Duration (seconds)"
        value={durationSec}
        hint={getHint(draft)}
        error={durationSec !== '' || (endReading !== '' && !draft.isTestDial) ? error : undefined}
        onChangeText={typeDuration}
      />
      {draft.isTestDial && durationSec !== '' && (
        <Button icon="timer-outline" label="Time again" onPress={() => dispatch({ type: 'DURATION_CLEARED' })} />
      )}
      {durationSec === '' && lastTimedDurationSec !== null && (
        <Button
          label={`Same test: use the timed ${lastTimedDurationSec} s`}
          onPress={() => typeDuration(lastTimedDurationSec)}
        />
      )}
    </>
  );
}
