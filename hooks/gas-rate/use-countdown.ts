import { useEffect, useEffectEvent } from 'react';
import { useUpdateSettings } from '@/hooks/settings/use-settings';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useServices } from '@/hooks/use-services';
import { isZeroOnTime } from '@/utils/gas-rate/reduce-measurement';
import { useDispatchMeasurement } from './use-gas-rate-draft';
import { useNowMs } from './use-now';

const BEEP_COUNT = 3;

/** Returns the time left, in ms. It plays the 3-2-1 beeps and the end alert, and opens the end prompt at zero. */
export function useCountdown(alertAtMs: number): number {
  const { timerAlerter, clock } = useServices();
  const dispatch = useDispatchMeasurement();
  const updateSettings = useUpdateSettings();
  const isOnScreen = useIsOnScreen();
  const remainingMs = Math.max(0, alertAtMs - useNowMs());
  const remainingSec = Math.ceil(remainingMs / 1000);

  const handleLateReturn = useEffectEvent(async () => {
    const notifiedAtMs = await timerAlerter.getNotificationTimeMs().catch(() => null);
    // A late notification shows that exact alarms are off, so Gas Rate offers the setting again.
    if (notifiedAtMs && !isZeroOnTime(alertAtMs, notifiedAtMs)) updateSettings({ hasOpenedExactAlarmSettings: false });
    dispatch({ type: 'ZERO_MISSED', notifiedAtMs });
  });

  useEffect(() => {
    if (!isOnScreen || remainingSec > BEEP_COUNT) return;
    const nowMs = clock.getNowMs();
    if (nowMs < alertAtMs) return void timerAlerter.playCountdownBeep();
    // A late beep would be taken for the moment of zero.
    if (!isZeroOnTime(alertAtMs, nowMs)) return void handleLateReturn();
    void timerAlerter.playEndAlert();
    dispatch({ type: 'ZERO_SEEN' });
  }, [alertAtMs, clock, dispatch, isOnScreen, remainingSec, timerAlerter]);

  return remainingMs;
}
