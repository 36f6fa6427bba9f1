import fc from 'fast-check';

import { clampMonth, getMonth, listCalendarWeeks, shiftMonth } from './calendarMonth';
import { getWeekdayIndex, listLocalDates, shiftLocalDate } from './localDate';

test('shifting a month crosses the year in both directions', () => {
  expect([shiftMonth('2026-12', 1), shiftMonth('2027-01', -13)]).toEqual(['2027-01', '2025-12']);
});

test.each([
  ['2019-05', '2020-03'],
  ['2024-05', '2024-05'],
  ['2027-11', '2027-01'],
])('clamping %s to the range of the journal gives %s', (month, expectedMonth) => {
  expect(clampMonth(month, '2020-03', '2027-01')).toBe(expectedMonth);
});

test('a grid holds each day of its month once, in weeks that start on the first weekday', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.nat(6), (monthOffset, firstWeekdayIndex) => {
      const month = shiftMonth('2000-01', monthOffset);
      const lastDate = shiftLocalDate(`${shiftMonth(month, 1)}-01`, -1);

      const weeks = listCalendarWeeks(month, firstWeekdayIndex);

      expect(weeks.flat().filter((date) => getMonth(date) === month)).toEqual(
        listLocalDates(`${month}-01`, lastDate),
      );
      expect(new Set(weeks.map(([date]) => getWeekdayIndex(date)))).toEqual(
        new Set([firstWeekdayIndex]),
      );
    }),
  );
});
