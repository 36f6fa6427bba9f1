import fc from 'fast-check';

import { createDateFormatter } from './dateFormatter';
import { formatDayCount } from './formatDayCount';
import { countDaysBetween, listLocalDates, shiftLocalDate } from './localDate';

const createFormatter = (languageTag, uses24HourClock = null) =>
  createDateFormatter({ languageTag, uses24HourClock });

test('shifting a date by any number of days moves it that many days', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-12', shiftLocalDate('2027-01-12', dayCount))).toBe(dayCount);
    }),
  );
});

test('a date range includes a leap day', () => {
  expect(listLocalDates('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-03', '3 Jan'],
  ['2026-12-22', '22 Dec'],
  ['2026-07-13', '13 Jul'],
  ['2026-07-12', '12 Jul 2026'],
  ['2027-11-02', '2 Nov'],
  ['2028-01-03', '3 Jan 2028'],
])('on 2027-01-12, %s is formatted as %s', (localDate, expectedText) => {
  expect(createFormatter('en-GB').formatRelativeDate(localDate, '2027-01-12')).toBe(expectedText);
});

test("the device's 24-hour setting overrides the locale's clock", () => {
  expect(createFormatter('en-US', true).formatTime(new Date(2027, 0, 12, 22, 40))).toBe('22:40');
});

test.each([
  [1, '1 day'],
  [13, '13 days'],
  [21, '3 weeks'],
  [92, '3 months'],
  [730, '2 years'],
])('%i days are formatted as %s', (dayCount, expectedText) => {
  expect(formatDayCount(dayCount)).toBe(expectedText);
});
