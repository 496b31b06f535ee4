import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import appConfig from '@/app.json';
import countdownBeepSound from '@/assets/sounds/countdown-beep.wav';
import endBeepSound from '@/assets/sounds/end-beep.wav';
import type { TimerAlerter } from '@/utils/gas-rate/timer-alerter';
import {
  cancelNotification,
  getNotificationTimeMs,
  hasNotificationPermission,
  requestNotificationPermission,
  scheduleNotification,
} from './timer-notification';

const KEEP_AWAKE_TAG = 'gas-rate-timer';
const FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTING = 31;

/** Android reads [gap, pulse, gap, …]. On iOS a pulse has a fixed length, and the numbers are only the gaps. */
const END_VIBRATION_PATTERN = Platform.OS === 'ios' ? [0, 700, 700] : [0, 600, 200, 600, 200, 600];

let players: { countdownBeep: AudioPlayer; endBeep: AudioPlayer } | undefined;

function getPlayers(): NonNullable<typeof players> {
  players ??= { countdownBeep: createAudioPlayer(countdownBeepSound), endBeep: createAudioPlayer(endBeepSound) };
  return players;
}

async function playFromStart(player: AudioPlayer): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // A finished player stays at its end.
  await player.seekTo(0);
  player.play();
}

async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${appConfig.expo.android.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTING;

export const timerAlerter: TimerAlerter = {
  prepareAlerts: async () => {
    getPlayers();
    await requestNotificationPermission();
  },
  hasNotificationPermission,
  scheduleNotification,
  getNotificationTimeMs,
  cancelNotification,
  playCountdownBeep: () => playFromStart(getPlayers().countdownBeep),
  playEndAlert: () => {
    Vibration.vibrate(END_VIBRATION_PATTERN);
    return playFromStart(getPlayers().endBeep);
  },
  keepScreenAwake: () => {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
  openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
};
