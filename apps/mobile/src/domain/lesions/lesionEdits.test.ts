import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { launchWithoutScreens } from '../../../dev/launchWithoutScreens';
import { seedLesion } from '../../../dev/scenarios/seedLesions';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import { listLesionPhotos, listPhotoIds } from '../photos/photoRepository';
import { listDayEvents, listTimelineDates } from '../timeline/timelineRepository';
import {
  addCheckIn,
  addLesion,
  closeLesion,
  deleteLesion,
  reopenLesion,
  updateLesion,
} from './lesionEdits';
import { formatLesionHistory } from './lesionHistory';
import { setLesionReminder } from './lesionReminders';
import { getLesion, listActiveLesions, listClosedLesions } from './lesionRepository';

const FIELDS = { kind: 'sore', location: 'leftCheek', firstNoticedDate: '2027-01-09', note: '' };
const HEALED = { outcome: 'healed', localDate: '2027-01-12', note: '' };

let context;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 12, 8, 12),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  context = await createFakeContext();
});

afterEach(jest.clearAllTimers);

const listNotifications = () => [...context.localNotifications.scheduledNotifications.values()];

describe('edits', () => {
  test('a future first-noticed date is refused', () => {
    expect(() => addLesion(context, { ...FIELDS, firstNoticedDate: '2027-01-13' })).toThrow(
      RangeError,
    );
  });

  test('a note over the limit is refused', () => {
    expect(() => addLesion(context, { ...FIELDS, note: 'a'.repeat(501) })).toThrow(RangeError);
  });

  test('the first-noticed date cannot move past a check-in', () => {
    const { id } = seedLesion(context, { daysAgo: 5, events: [{ type: 'same', daysAgo: 3 }] });

    expect(() => updateLesion(context, id, { firstNoticedDate: '2027-01-10' })).toThrow(RangeError);
  });

  test('an edit keeps the fields that it does not name', async () => {
    const id = addLesion(context, { ...FIELDS, note: ' Stings ' });

    await updateLesion(context, id, { kind: 'patch' });

    expect(getLesion(context.database, id)).toMatchObject({
      ...FIELDS,
      kind: 'patch',
      note: 'Stings',
    });
  });

  test.each([
    ['healed', 'healedDate'],
    ['examined', 'examinedDate'],
  ])('a lesion closed as %s is kept, with its %s', async (outcome, column) => {
    const id = addLesion(context, FIELDS);

    await closeLesion(context, id, { outcome, localDate: '2027-01-11', note: '' });

    expect(listActiveLesions(context.database)).toEqual([]);
    expect(listClosedLesions(context.database, 5)).toMatchObject([{ id, [column]: '2027-01-11' }]);
  });

  test('a reopened lesion is active, and its history shows the recurrence', async () => {
    const id = addLesion(context, FIELDS);
    await closeLesion(context, id, HEALED);

    await reopenLesion(context, id);

    expect(listActiveLesions(context.database)).toMatchObject([
      { ...FIELDS, events: [{ type: 'healed' }, { type: 'reopened' }] },
    ]);
  });

  test('a check-in reopens a lesion that another window has closed', async () => {
    const id = addLesion(context, FIELDS);
    await closeLesion(context, id, HEALED);

    await addCheckIn(context, id, { change: 'bleeding', note: '' });

    expect(listActiveLesions(context.database)).toMatchObject([
      { events: [{ type: 'healed' }, { type: 'reopened' }, { type: 'bleeding' }] },
    ]);
  });

  test('deleting a lesion deletes its events', async () => {
    const { id } = seedLesion(context, { events: [{ type: 'same', daysAgo: 0 }] });

    await deleteLesion(context, id);

    expect(context.database.select().from(lesionEvents).all()).toEqual([]);
  });

  test('deleting a lesion leaves its photos in the journal', async () => {
    const { id } = seedLesion(context, { photoDaysAgo: [0] });

    await deleteLesion(context, id);

    expect(listPhotoIds(context.database, 'other')).toHaveLength(1);
  });

  test('Delete All removes lesions, events, photos and reminders', async () => {
    const app = await launchWithoutScreens(context);
    const { id } = seedLesion(context, {
      events: [{ type: 'same', daysAgo: 0 }],
      photoDaysAgo: [0],
    });
    await setLesionReminder(app, id, true);

    await app.dataDeletion.startDeletion({ shouldRemoveModels: false });

    expect(context.database.select().from(lesions).all()).toEqual([]);
    expect(context.database.select().from(lesionEvents).all()).toEqual([]);
    expect(context.disk.listPaths('documents/photos')).toEqual([]);
    expect(listNotifications()).toEqual([]);
  });
});

describe('history', () => {
  test('the shared text dates every entry, oldest first', async () => {
    const { id } = seedLesion(context, { daysAgo: 3, note: 'Stings', photoDaysAgo: [2] });
    await addCheckIn(context, id, { change: 'bigger', note: '' });
    const formatDate = (localDate) => context.dateFormatter.formatDate(localDate, 'full');

    const text = formatLesionHistory(
      context.dateFormatter,
      getLesion(context.database, id),
      listLesionPhotos(context.database, id),
    );

    expect(text.split('\n').slice(0, 5)).toEqual([
      'Sore on left cheek',
      '',
      `${formatDate('2027-01-09')} (day 1): First noticed. “Stings”`,
      `${formatDate('2027-01-10')} (day 2): Photo taken`,
      `${formatDate('2027-01-12')} (day 4): Bigger`,
    ]);
  });

  test('the timeline has the first-noticed date and each event', () => {
    seedLesion(context, { daysAgo: 3, events: [{ type: 'better', daysAgo: 1 }] });

    const { dates } = listTimelineDates(context.database, 'lesions', {
      anchorDate: null,
      cursorDate: null,
    });

    expect(dates.map((date) => [date, listDayEvents(context.database, 'all', date)])).toMatchObject(
      [
        ['2027-01-11', [{ type: 'better' }]],
        ['2027-01-09', [{ type: 'noticed' }]],
      ],
    );
  });
});

describe('the reminder', () => {
  async function addLesionWithReminder() {
    const id = addLesion(context, FIELDS);
    await setLesionReminder(context, id, true);
    return id;
  }

  test('is due on the morning that is 14 days after the first-noticed date', async () => {
    await addLesionWithReminder();

    expect(listNotifications()).toMatchObject([
      { trigger: { type: 'once', time: new Date(2027, 0, 23, 10) } },
    ]);
  });

  test('says nothing about the lesion on the lock screen', async () => {
    await addLesionWithReminder();

    const [{ title, body }] = listNotifications();
    expect(`${title} ${body}`).not.toMatch(/sore|spot|cheek|mouth|dentist/i);
  });

  test('stays off when permission is refused', async () => {
    context.localNotifications.promptResult = 'denied';

    const id = await addLesionWithReminder();

    expect(getLesion(context.database, id).isReminderOn).toBe(false);
    expect(listNotifications()).toEqual([]);
  });

  test('follows a corrected first-noticed date', async () => {
    await updateLesion(context, await addLesionWithReminder(), { firstNoticedDate: '2027-01-05' });

    expect(listNotifications()).toMatchObject([{ trigger: { time: new Date(2027, 0, 19, 10) } }]);
  });

  test.each([
    ['it is turned off', (id) => setLesionReminder(context, id, false)],
    ['its time has passed', (id) => updateLesion(context, id, { firstNoticedDate: '2026-12-01' })],
    ['the lesion heals', (id) => closeLesion(context, id, HEALED)],
    ['the lesion is deleted', (id) => deleteLesion(context, id)],
  ])('is canceled when %s', async (_, changeLesion) => {
    await changeLesion(await addLesionWithReminder());

    expect(listNotifications()).toEqual([]);
  });

  test('a scheduling failure does not fail a saved edit', async () => {
    const id = await addLesionWithReminder();
    context.localNotifications.scheduleNotification = () => Promise.reject(new Error('Failed'));

    await updateLesion(context, id, { note: 'Stings' });

    expect(getLesion(context.database, id).note).toBe('Stings');
  });

  test('is scheduled again at launch', async () => {
    seedLesion(context, { isReminderOn: true });

    await launchWithoutScreens(context);
    await jest.advanceTimersByTimeAsync(0);

    expect(listNotifications()).toHaveLength(1);
  });
});
