import { Asset } from 'expo-asset';
import countdownBeepSound from '@/assets/sounds/countdown-beep.wav';
import endBeepSound from '@/assets/sounds/end-beep.wav';
import type { TimerAlerter } from '@/utils/gas-rate/timer-alerter';

function playSound(assetId: number): Promise<void> {
  // A browser refuses to play until the page has been touched, as after a reload.
  return new Audio(Asset.fromModule(assetId).uri).play().catch(() => undefined);
}

/** Beeps only: the preview has no notification or vibration. */
export const browserTimerAlerter: TimerAlerter = {
  prepareAlerts: () => Promise.resolve(),
  hasNotificationPermission: () => Promise.resolve(true),
  scheduleNotification: () => Promise.resolve(),
  getNotificationTimeMs: () => Promise.resolve(null),
  cancelNotification: () => Promise.resolve(),
  playCountdownBeep: () => playSound(countdownBeepSound),
  playEndAlert: () => playSound(endBeepSound),
  keepScreenAwake: () => () => undefined,
  openExactAlarmSettings: null,
};
