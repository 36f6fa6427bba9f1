/** @jest-environment <rootDir>/apps/mobile/test/timeZoneEnvironment.js */
import { createCareContext } from '../../../test/createCareContext';
import { addManualSession, createNewSessionForm } from './careSessionForm';
import { getLocalDate } from './getLocalDate';
import { getStreaks } from './getStreaks';
import { listRecentCareDays } from './listRecentCareDays';

let context;

async function completeSessionsAt(...times) {
  for (const time of times) {
    context.clock.setCurrentTime(new Date(time));
    await context.runSession(120);
  }
}

const getCareDateAt = (time) =>
  getLocalDate(new Date(time), context.settings.getSnapshot().dayStartHour);
const getStreakAt = (time) => getStreaks(context.database, getCareDateAt(time)).currentDayCount;
const listDaysAt = (time) => listRecentCareDays(context.database, getCareDateAt(time));

beforeEach(async () => {
  jest.useFakeTimers();
  setTimeZone('Europe/Berlin');
  context = await createCareContext();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['Pacific/Kiritimati', '2026-06-01T10:00Z', 0, '2026-06-02'],
  ['Pacific/Pago_Pago', '2026-06-01T10:00Z', 0, '2026-05-31'],
  ['Asia/Kathmandu', '2026-06-01T18:14Z', 0, '2026-06-01'],
  ['Asia/Kathmandu', '2026-06-01T18:15Z', 0, '2026-06-02'],
  ['America/New_York', '2026-01-01T03:59-05:00', 4, '2025-12-31'],
  ['America/New_York', '2026-01-01T04:00-05:00', 4, '2026-01-01'],
  // The hour from 02:00 is skipped in spring and repeated in fall.
  ['Europe/Berlin', '2026-03-29T03:30+02:00', 3, '2026-03-29'],
  ['Europe/Berlin', '2026-10-25T02:30+02:00', 3, '2026-10-24'],
  ['Europe/Berlin', '2026-10-25T02:30+01:00', 3, '2026-10-24'],
  // This day has no midnight.
  ['America/Santiago', '2026-09-06T01:00-03:00', 1, '2026-09-06'],
])('in %s, %s with dayStartHour %i is on %s', (timeZone, time, dayStartHour, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDate(new Date(time), dayStartHour)).toBe(expectedDate);
});

test('a streak continues over a 23-hour day', async () => {
  await completeSessionsAt('2026-03-28T21:00', '2026-03-29T21:00', '2026-03-30T21:00');

  expect(getStreakAt('2026-03-30T22:00')).toBe(3);
});

test('a streak from New York is unchanged in Berlin', async () => {
  setTimeZone('America/New_York');
  await completeSessionsAt('2026-06-01T07:00', '2026-06-02T22:00', '2026-06-03T07:00');

  setTimeZone('Europe/Berlin');

  expect(getStreakAt('2026-06-03T22:00')).toBe(3);
});

describe('with dayStartHour 3', () => {
  beforeEach(() => context.settings.update({ dayStartHour: 3 }));

  test('a session after midnight continues the streak', async () => {
    await completeSessionsAt('2026-05-01T22:00', '2026-05-03T00:30');

    expect(getStreakAt('2026-05-03T09:00')).toBe(2);
  });

  test('a session after midnight is listed under the day before, with its true time', async () => {
    await completeSessionsAt('2026-05-03T00:30');

    expect(listDaysAt('2026-05-03T09:00').at(-2)).toMatchObject({
      localDate: '2026-05-02',
      sessions: [{ startedAt: new Date('2026-05-03T00:30') }],
    });
  });

  test('a session just after the clocks go forward is listed under that day', async () => {
    await completeSessionsAt('2026-03-29T03:30');

    expect(listDaysAt('2026-03-29T09:00').at(-1)).toMatchObject({
      localDate: '2026-03-29',
      status: 'completed',
    });
  });

  test('a session added at 00:30 starts on the next calendar day', () => {
    context.clock.setCurrentTime(new Date('2026-05-03T09:00'));

    addManualSession(context, {
      ...createNewSessionForm(context, '2026-05-02'),
      hour: 0,
      minute: 30,
    });

    expect(listDaysAt('2026-05-03T09:00').at(-2).sessions).toMatchObject([
      { startedAt: new Date('2026-05-03T00:30') },
    ]);
  });
});

test('the list has 14 distinct days just after a 23-hour day', () => {
  const dates = listDaysAt('2026-03-30T00:30').map((day) => day.localDate);

  expect(dates).toEqual(Array.from({ length: 14 }, (_, index) => `2026-03-${17 + index}`));
});
