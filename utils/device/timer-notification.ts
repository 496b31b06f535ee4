import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

/** Android fixes a channel's sound and vibration when it is created: changing them needs a new id. */
const CHANNEL_ID = 'gas-rate-timer-1';
/** One fixed id, so that a later run of the app can cancel the notification without having stored anything. */
const NOTIFICATION_ID = 'gas-rate-timer';

// While the app is active, its own beep, vibration and prompt are the alert. Under iOS's Control Centre it is not.
Notifications.setNotificationHandler({
  handleNotification: () => {
    const isShown = AppState.currentState !== 'active';
    return Promise.resolve({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    });
  },
});

/** Prompts while the system still permits that. */
export async function requestNotificationPermission(): Promise<void> {
  // Android shows the permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Gas rate timer',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** iOS truncates a date to the second, and Android an interval; either would alert up to 1 s early. */
function createTrigger(alertAtMs: number): Notifications.NotificationTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'ios') return { type: TIME_INTERVAL, seconds: (alertAtMs - Date.now()) / 1000 };
  return { type: DATE, date: alertAtMs, channelId: CHANNEL_ID };
}

export async function scheduleNotification(alertAtMs: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: 'Take the end reading now',
      body: 'Your gas rate timer has finished.',
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: createTrigger(alertAtMs),
  });
}

/** Only Android delivers late. A notification is still in the tray, or was tapped; one swiped away leaves no record. */
export async function getNotificationTimeMs(): Promise<number | null> {
  if (Platform.OS !== 'android') return null;
  const [presentedNotification] = await Notifications.getPresentedNotificationsAsync();
  return (presentedNotification ?? Notifications.getLastNotificationResponse()?.notification)?.date ?? null;
}

export async function cancelNotification(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}
