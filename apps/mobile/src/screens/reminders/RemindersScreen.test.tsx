import { act, screen } from '@testing-library/react-native';

import { pickValue } from '../../../test/pickValue';
import { advanceTimeBySeconds, renderApp } from '../../../test/renderApp';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
} from '../../domain/reminders/reminderSettings';
import { createStoredValue } from '../../domain/storage/storedValue';

let app;

const pressControl = (role, name) => app.user.press(screen.getByRole(role, { name }));
const getTrigger = (id) => app.localNotifications.scheduledNotifications.get(id).trigger;

async function openSettings(options) {
  app = await renderApp({ initialTab: 'More', ...options });
  await pressControl('button', 'Settings');
}

async function openReminders(options) {
  await openSettings(options);
  await pressControl('button', /^Reminders/);
}

test('schedules a reminder at the chosen time', async () => {
  await openReminders();

  await pressControl('switch', /^Evening/);
  await pressControl('button', /^Evening time/);
  pickValue('Evening time', '22:15');
  await advanceTimeBySeconds(0);

  expect(getTrigger('evening')).toEqual({ type: 'daily', hour: 22, minute: 15 });
});

test('schedules photo day on the chosen weekday', async () => {
  await openReminders();

  await pressControl('switch', /^Photo day/);
  await pressControl('button', /^Day/);
  await pressControl('radio', 'Wednesday');

  expect(getTrigger('photoDay')).toMatchObject({ type: 'weekly', weekday: 3 });
});

test('explains a denied permission and leaves the reminder off', async () => {
  await openReminders({ scenarios: ['notificationsDenied'] });

  await pressControl('switch', /^Morning/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
  expect(screen.getByRole('switch', { name: /^Morning/ })).not.toBeChecked();
});

test('a reminder restored without its permission is scheduled once notifications are allowed', async () => {
  const morning = { isOn: true, hour: 6, minute: 45 };
  await openReminders({
    prepare: ({ keyValueStore }) =>
      createStoredValue(keyValueStore, 'reminders', reminderSettingsSchema).write({
        ...DEFAULT_REMINDER_SETTINGS,
        morning,
      }),
  });

  await pressControl('button', 'Allow notifications');

  expect(getTrigger('morning')).toEqual({ type: 'daily', hour: 6, minute: 45 });
});

test.each([
  ['evening', 'Do'],
  ['photoDay', 'You'],
])('tapping the %s reminder opens %s', async (id, expectedTab) => {
  await openSettings();

  act(() => app.localNotifications.tapNotification(id));
  await advanceTimeBySeconds(1);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

test('a tap that launches the app opens its screen', async () => {
  await renderApp({ prepare: (context) => context.localNotifications.tapNotification('morning') });

  expect(screen.getByRole('tab', { name: 'Do' })).toBeSelected();
});

test('"My day ends at" sets the hour at which a care day starts', async () => {
  await openSettings();

  await pressControl('button', /^My day ends at/);
  await pressControl('radio', /^3:00/);

  expect(app.settings.getSnapshot().dayStartHour).toBe(3);
});
