import type { LocalNotification, NotificationTrigger } from '../../services/localNotifications';
import type { ReminderId, ReminderSettings } from './reminderSettings';

/** Fixed and neutral, because anyone near the phone can read its lock screen. */
const REMINDER_TEXTS: Record<ReminderId, Pick<LocalNotification, 'title' | 'body'>> = {
  morning: { title: 'Good morning', body: 'Have two minutes? Tap to start.' },
  evening: { title: 'Good evening', body: 'Two minutes before bed? Tap to start.' },
  photoDay: { title: 'Have a minute today?', body: 'Tap to open.' },
};

export function createReminderNotification(
  id: ReminderId,
  reminders: ReminderSettings,
): LocalNotification {
  return { id, ...REMINDER_TEXTS[id], trigger: createTrigger(id, reminders) };
}

function createTrigger(id: ReminderId, reminders: ReminderSettings): NotificationTrigger {
  const { hour, minute } = reminders[id];
  if (id !== 'photoDay') return { type: 'daily', hour, minute };
  const { frequency, weekday, dayOfMonth } = reminders.photoDay;
  return frequency === 'weekly'
    ? { type: 'weekly', weekday, hour, minute }
    : { type: 'monthly', dayOfMonth, hour, minute };
}
