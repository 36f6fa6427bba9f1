import * as Notifications from 'expo-notifications';
import { createLocalNotificationsAdapter } from './createLocalNotificationsAdapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: {
    DATE: 'date',
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
  },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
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

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
])('converts the permission %j', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await adapter.getPermission()).toBe(expectedPermission);
});

describe('on Android 13, whose response is the same before and after the first prompt', () => {
  beforeEach(() => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    Notifications.requestPermissionsAsync.mockResolvedValue(response);
  });

  test('the permission is undetermined before the prompt', async () => {
    expect(await createLocalNotificationsAdapter().getPermission()).toBe('undetermined');
  });

  test('the permission is denied after a refused prompt', async () => {
    const promptedAdapter = createLocalNotificationsAdapter();
    await promptedAdapter.requestPermission();

    expect(await promptedAdapter.getPermission()).toBe('denied');
  });
});

test('returns a tapped notification id only once', () => {
  let lastResponse = { notification: { request: { identifier: 'evening' } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  expect(adapter.takeTappedNotificationId()).toBe('evening');
  expect(adapter.takeTappedNotificationId()).toBeNull();
});
