export interface TimerAlerter {
  /** Sets up sound and notifications, and asks for the notification permission if it can. */
  prepareAlerts: () => Promise<void>;
  hasNotificationPermission: () => Promise<boolean>;
  /** Replaces any scheduled notification. It shows only while the app is in the background. */
  scheduleNotification: (alertAtMs: number) => Promise<void>;
  /** When the latest notification really appeared, in epoch ms. Null when the system has no record of it. */
  getNotificationTimeMs: () => Promise<number | null>;
  /** Removes the notification, whether scheduled or already shown. */
  cancelNotification: () => Promise<void>;
  playCountdownBeep: () => Promise<void>;
  /** The long beep and the vibration at zero. */
  playEndAlert: () => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Null where the system never delays a scheduled notification. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
