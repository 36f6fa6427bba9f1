import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import {
  buildCareSession,
  insertCareSessions,
  seedCareSessions,
} from '../../../dev/scenarios/seedCareSessions';
import { getCareSummary } from '../careSessions/getCareSummary';
import { shiftLocalDate } from '../dates/localDate';
import { describeCareYear } from './describeCareYear';
import { getCareYear } from './getCareYear';

/** A Tuesday. */
const CURRENT_DATE = '2027-01-12';
const [SUNDAY, MONDAY] = [0, 1];

let context;

beforeEach(async () => {
  context = await createFakeContext();
});

const getYear = (yearsAgo = 0, firstWeekdayIndex = SUNDAY) =>
  getCareYear(context.database, CURRENT_DATE, yearsAgo, firstWeekdayIndex);

test('each day has the level of its sessions', () => {
  insertCareSessions(context, [
    buildCareSession('2027-01-08', { interdental: false }),
    buildCareSession('2027-01-10'),
    buildCareSession('2027-01-11'),
    buildCareSession('2027-01-11', { id: 'second', interdental: false }),
  ]);

  const levels = getYear()
    .months.at(-1)
    .days.map(({ level }) => level);

  expect(levels).toEqual(['partial', 'none', 'completed', 'completedAndRepeated']);
});

test('days before the first session are not counted', () => {
  seedCareSessions(context, { dayCount: 5, endDate: CURRENT_DATE });

  expect(getYear()).toMatchObject({ dayCount: 5, completedDayCount: 5, hasEarlierYear: false });
});

test('today is not counted as missed before its first session', () => {
  seedCareSessions(context, { dayCount: 5, endDate: '2027-01-11' });

  expect(getYear()).toMatchObject({ dayCount: 5, loggedDayCount: 5 });
});

test('yesterday is counted as missed', () => {
  seedCareSessions(context, { dayCount: 5, endDate: '2027-01-10' });

  expect(getYear()).toMatchObject({ dayCount: 6, loggedDayCount: 5 });
});

test('the weekly average of rare sessions is not rounded to zero', () => {
  insertCareSessions(context, [buildCareSession('2026-12-15')]);

  const { weeklySessions } = describeCareYear(getYear(), context.dateFormatter);

  expect(weeklySessions.summary).toBe('0.3 on average');
});

test('the current year is the twelve months that end with this one', () => {
  seedCareSessions(context, { dayCount: 800, endDate: CURRENT_DATE });

  const { months } = getYear();

  expect(months[0]).toMatchObject({ startDate: '2026-02-01', dayCount: 28 });
  expect(months[11]).toMatchObject({ startDate: '2027-01-01', dayCount: 12 });
});

test('a history of 800 days has an earlier year', () => {
  seedCareSessions(context, { dayCount: 800, endDate: CURRENT_DATE });

  const { hasEarlierYear } = getYear();

  expect(hasEarlierYear).toBe(true);
});

test('an earlier year includes its leap day', () => {
  seedCareSessions(context, { dayCount: 1200, endDate: CURRENT_DATE });

  expect(getYear(2).dayCount).toBe(366);
});

test('weeks start on the locale’s first weekday', () => {
  seedCareSessions(context, { dayCount: 4, endDate: CURRENT_DATE });

  expect(getYear(0, MONDAY).weeks).toEqual([
    { startDate: '2027-01-09', dayCount: 2, sessionCount: 4 },
    { startDate: '2027-01-11', dayCount: 2, sessionCount: 4 },
  ]);
});

test('a session dated after today, as after traveling west, counts no day', () => {
  insertCareSessions(context, [buildCareSession('2027-01-13')]);

  expect(getYear().dayCount).toBe(0);
});

test('the text equivalent gives the figures of each chart', () => {
  insertCareSessions(context, [
    buildCareSession('2027-01-10'),
    buildCareSession('2027-01-12', { interdental: false }),
  ]);

  expect(describeCareYear(getYear(), context.dateFormatter)).toEqual({
    loggedDays: {
      summary: '2 of 3 days',
      rows: [{ label: 'January 2027', value: '2 of 3 days, 1 completed' }],
    },
    weeklySessions: {
      summary: '2 in 3 days',
      rows: [{ label: 'From Jan 10, 2027', value: '2 sessions in 3 days' }],
    },
    interdentalDays: {
      summary: '1 of 3 days',
      rows: [{ label: 'January 2027', value: '1 of 3 days' }],
    },
  });
});

test('for any history, the months and the weeks add up to the care summary', () => {
  const sessionSeeds = fc.array(fc.record({ daysAgo: fc.nat(500), interdental: fc.boolean() }));
  const sumBy = (items, key) => items.reduce((sum, item) => sum + item[key], 0);

  fc.assert(
    fc.property(sessionSeeds, (seeds) => {
      context.database.deleteAllRows();
      const sessions = seeds.map(({ daysAgo, interdental }, index) =>
        buildCareSession(shiftLocalDate(CURRENT_DATE, -daysAgo), { id: `${index}`, interdental }),
      );
      insertCareSessions(context, sessions);

      const { months, weeks } = getYear();

      const expected = getCareSummary(context.database, '2026-02-01', CURRENT_DATE);
      expect(sumBy(weeks, 'sessionCount')).toBe(expected.sessionCount);
      expect(sumBy(months, 'completedDayCount')).toBe(expected.completedDayCount);
      expect(sumBy(months, 'interdentalDayCount')).toBe(expected.interdentalDayCount);
    }),
    { numRuns: 30 },
  );
});
