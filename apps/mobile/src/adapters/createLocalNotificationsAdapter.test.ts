import * as Notifications from 'expo-notifications';
import { createLocalNotificationsAdapter } from './createLocalNotificationsAdapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: {
    DATE: 'date',
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
  },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const adapter = createLocalNotificationsAdapter();
const time = { hour: 7, minute: 30 };

test.each([
  [
    { type: 'once', time: new Date(1000) },
    { type: 'date', date: new Date(1000) },
  ],
  [
    { type: 'daily', ...time },
    { type: 'daily', ...time },
  ],
  [
    { type: 'weekly', weekday: 0, ...time },
    { type: 'weekly', weekday: 1, ...time },
  ],
  [
    { type: 'monthly', dayOfMonth: 28, ...time },
    { type: 'monthly', day: 28, ...time },
  ],
])('converts the trigger %j', async (trigger, expectedTrigger) => {
  await adapter.scheduleNotification({ id: 'morning', title: 'Title', body: 'Body', trigger });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'morning',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

test.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });

  expect(await adapter.getPermission()).toBe(status);
});

test('returns a tapped notification id only once', () => {
  let lastResponse = { notification: { request: { identifier: 'evening' } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  expect(adapter.takeTappedNotificationId()).toBe('evening');
  expect(adapter.takeTappedNotificationId()).toBeNull();
});
