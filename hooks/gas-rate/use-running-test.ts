import { useCallback, useEffect } from 'react';
import { useServices } from '@/hooks/use-services';
import { isTestRunning } from '@/utils/gas-rate/measurement';
import { useClockWatch } from './use-clock-watch';
import { useDispatchMeasurement, useGasRateDraft } from './use-gas-rate-draft';
import { useTimerNotification } from './use-timer-notification';

/** What a test needs while it is timed: its notification, a lit screen and a clock that has not been changed. */
export function useRunningTest(): void {
  const { timerAlerter } = useServices();
  const { measurement } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const isRunning = isTestRunning(measurement);
  const abandonTest = useCallback(() => dispatch({ type: 'CLOCK_CHANGED' }), [dispatch]);

  useTimerNotification(measurement.phase === 'COUNTDOWN' ? measurement.alertAtMs : null);
  useClockWatch(isRunning || measurement.endedAtMs === null ? measurement.startedAtMs : null, abandonTest);
  useEffect(() => (isRunning ? timerAlerter.keepScreenAwake() : undefined), [isRunning, timerAlerter]);
}
