import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { hasClockChanged, type ClockSample } from '@/utils/gas-rate/detect-clock-change';

const SAMPLE_INTERVAL_MS = 100;

/** Calls `onClockChange` if the phone's clock is changed after `startedAtMs`, which is null when nothing is timed. */
export function useClockWatch(startedAtMs: number | null, onClockChange: () => void): void {
  const { clock } = useServices();

  useEffect(() => {
    if (startedAtMs === null) return;
    const takeSample = (): ClockSample => ({ nowMs: clock.getNowMs(), monotonicMs: clock.getMonotonicMs() });
    let previousSample = takeSample();
    let isInForeground = true;
    let hasStayedInForeground = true;

    const subscription = AppState.addEventListener('change', (state) => {
      isInForeground = state === 'active';
      hasStayedInForeground = false;
    });
    const interval = setInterval(() => {
      const sample = takeSample();
      if (sample.nowMs < startedAtMs || hasClockChanged(previousSample, sample, hasStayedInForeground)) onClockChange();
      previousSample = sample;
      hasStayedInForeground = isInForeground;
    }, SAMPLE_INTERVAL_MS);

    return () => {
      subscription.remove();
      clearInterval(interval);
    };
  }, [clock, onClockChange, startedAtMs]);
}
