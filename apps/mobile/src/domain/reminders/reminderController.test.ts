import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createReminderController } from './reminderController';

let context;
let reminders;

const listTriggers = () =>
  [...context.localNotifications.scheduledNotifications.values()].map(({ trigger }) => trigger);

beforeEach(async () => {
  context = await createFakeContext();
  reminders = createReminderController(context);
});

test('a fresh install schedules nothing', async () => {
  await reminders.rescheduleReminders();

  expect(listTriggers()).toEqual([]);
});

test('a fresh install asks for no permission', async () => {
  await reminders.rescheduleReminders();

  expect(context.localNotifications.permission).toBe('undetermined');
});

test.each([
  ['morning', {}, { type: 'daily', hour: 7, minute: 30 }],
  ['evening', { hour: 23 }, { type: 'daily', hour: 23, minute: 30 }],
  ['photoDay', { weekday: 3 }, { type: 'weekly', weekday: 3, hour: 10, minute: 0 }],
  ['photoDay', { frequency: 'monthly' }, { type: 'monthly', dayOfMonth: 1, hour: 10, minute: 0 }],
])('turning on %s with %j schedules it', async (id, changes, expectedTrigger) => {
  await reminders.updateReminder(id, { isOn: true, ...changes });

  expect(listTriggers()).toEqual([expectedTrigger]);
});

test('overlapping changes all apply to one notification', async () => {
  await Promise.all([
    reminders.updateReminder('morning', { isOn: true }),
    reminders.updateReminder('morning', { hour: 6 }),
    reminders.updateReminder('morning', { minute: 5 }),
  ]);

  expect(listTriggers()).toEqual([{ type: 'daily', hour: 6, minute: 5 }]);
});

test('turning a reminder off cancels it', async () => {
  await reminders.updateReminder('morning', { isOn: true });

  await reminders.updateReminder('morning', { isOn: false });

  expect(listTriggers()).toEqual([]);
});

test('a denied permission leaves the reminder off', async () => {
  context.localNotifications.promptResult = 'denied';

  await reminders.updateReminder('morning', { isOn: true });

  expect(reminders.getSnapshot().morning.isOn).toBe(false);
});

test('a scheduling failure leaves the reminder off', async () => {
  jest
    .spyOn(context.localNotifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Full'));

  await expect(reminders.updateReminder('morning', { isOn: true })).rejects.toThrow('Full');
  expect(reminders.getSnapshot().morning.isOn).toBe(false);
});

test('a launch schedules reminders that the system has lost', async () => {
  await reminders.updateReminder('evening', { isOn: true });
  context.localNotifications.scheduledNotifications.clear();

  await createReminderController(context).rescheduleReminders();

  expect(listTriggers()).toHaveLength(1);
});

test.each(['morning', 'evening', 'photoDay'])(
  'the %s text reveals nothing about the journal',
  async (id) => {
    await reminders.updateReminder(id, { isOn: true });

    const { title, body } = context.localNotifications.scheduledNotifications.get(id);
    expect(`${title} ${body}`).not.toMatch(/mouth|teeth|gum|dent|photo|streak|\d/i);
  },
);

test('reset cancels notifications', async () => {
  await reminders.updateReminder('morning', { isOn: true });

  await reminders.reset();

  expect(listTriggers()).toEqual([]);
});

test('reset restores the defaults', async () => {
  await reminders.updateReminder('morning', { isOn: true });

  await reminders.reset();

  expect(createReminderController(context).getSnapshot().morning.isOn).toBe(false);
});
