import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '../../src/services/localNotifications';

export interface FakeLocalNotifications extends LocalNotifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
  scheduledNotifications: Map<string, LocalNotification>;
  tapNotification(id: string): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const tapListeners = new Set<() => void>();
  let tappedNotificationId: string | null = null;

  const fake: FakeLocalNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduledNotifications: new Map(),

    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return Promise.resolve(fake.permission);
    },
    scheduleNotification(notification) {
      fake.scheduledNotifications.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelNotification(id) {
      fake.scheduledNotifications.delete(id);
      return Promise.resolve();
    },
    cancelAllNotifications() {
      fake.scheduledNotifications.clear();
      return Promise.resolve();
    },
    takeTappedNotificationId() {
      const id = tappedNotificationId;
      tappedNotificationId = null;
      return id;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification(id) {
      tappedNotificationId = id;
      for (const listener of tapListeners) listener();
    },
  };
  return fake;
}
