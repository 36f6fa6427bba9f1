export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Repeating triggers use the device's local time. `weekday` is 0 (Sunday) to 6, as in `Date`. */
export type NotificationTrigger =
  | { type: 'once'; time: Date }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'monthly'; dayOfMonth: number; hour: number; minute: number };

export interface LocalNotification {
  id: string;
  /** `title` and `body` appear on the lock screen, so neither may contain journal data. */
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any scheduled notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Does nothing for an unknown `id`. */
  cancelNotification(id: string): Promise<void>;
  /** Also removes delivered notifications from the notification center. */
  cancelAllNotifications(): Promise<void>;
  /** Returns the id of the last tapped notification once, including one that launched the app. */
  takeTappedNotificationId(): string | null;
  subscribeToTaps(listener: () => void): () => void;
}
