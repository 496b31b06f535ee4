import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useServices } from '@/hooks/use-services';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { isStartReadingExpired } from '@/utils/gas-rate/reduce-measurement';

/** Starts the timer, or the test dial's stopwatch. It needs only the start reading or the dial size. */
export function StartTimingButton({ onRefused }: { onRefused: () => void }): ReactElement {
  const { clock } = useServices();
  const draft = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const { isTestDial, timerDurationSec } = draft;

  function startTiming(): void {
    const nowMs = clock.getNowMs();
    const { errors } = evaluateDraft(draft);
    if (errors.startReading ?? errors.dialVolumeFt3) return onRefused();
    if (!isTestDial && isStartReadingExpired(draft.measurement, timerDurationSec, nowMs)) {
      return showToast('error', 'The meter has passed this start reading – enter the end reading, or take a new start');
    }
    dispatch(isTestDial ? { type: 'STOPWATCH_STARTED', nowMs } : { type: 'TIMER_STARTED', nowMs, timerDurationSec });
  }

  return (
    <Button
      variant="main"
      icon="timer-outline"
      label={isTestDial ? 'Start stopwatch' : 'Start timer'}
      onPress={startTiming}
    />
  );
}
