/** Records what the phone would do. */
export function createFakeTimerAlerter() {
  const alerter = {
    notificationAtMs: null,
    isScreenAwake: false,
    prepareAlerts: jest.fn(async () => {}),
    hasNotificationPermission: jest.fn(async () => true),
    scheduleNotification: async (alertAtMs) => void (alerter.notificationAtMs = alertAtMs),
    getNotificationTimeMs: jest.fn(async () => null),
    cancelNotification: async () => void (alerter.notificationAtMs = null),
    playCountdownBeep: jest.fn(async () => {}),
    playEndAlert: jest.fn(async () => {}),
    keepScreenAwake: () => {
      alerter.isScreenAwake = true;
      return () => void (alerter.isScreenAwake = false);
    },
    openExactAlarmSettings: null,
  };
  return alerter;
}
