import * as Notifications from 'expo-notifications';
import { requestNotificationPermission, scheduleNotification } from '@/utils/device/timer-notification';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('acceptance check 4: on Android, the notification at zero uses a channel that vibrates', async () => {
  await requestNotificationPermission();

  await scheduleNotification(60_000);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    trigger.channelId,
    expect.objectContaining({ enableVibrate: true }),
  );
});
