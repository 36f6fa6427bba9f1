import * as Notifications from 'expo-notifications';
import type { LocalNotifications, NotificationTrigger } from '../services/localNotifications';

const CHANNEL_ID = 'reminders';

export function createLocalNotificationsAdapter(): LocalNotifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  let hasPrompted = false;

  return {
    async getPermission() {
      // Android 13 has the status "denied" before the first prompt, and allows a second prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasPrompted = true;
      return granted ? 'granted' : 'denied';
    },

    async scheduleNotification({ id, title, body, trigger }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    takeTappedNotificationId() {
      const response = Notifications.getLastNotificationResponse();
      if (response === null) return null;
      Notifications.clearLastNotificationResponse();
      return response.notification.request.identifier;
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => {
        subscription.remove();
      };
    },
  };
}

/** The library makes this call a no-op on iOS. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertTrigger(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') return { type: DATE, date: trigger.time };

  const { hour, minute } = trigger;
  switch (trigger.type) {
    case 'daily':
      return { type: DAILY, hour, minute };
    case 'weekly':
      // The library numbers weekdays from 1 (Sunday).
      return { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute };
    case 'monthly':
      return { type: MONTHLY, day: trigger.dayOfMonth, hour, minute };
  }
}
