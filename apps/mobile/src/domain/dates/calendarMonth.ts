// A month is written YYYY-MM.
import { getWeekdayIndex, listLocalDates, shiftLocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;
/** Every month fits in six weeks, and a fixed count keeps the calendar's height constant. */
const WEEKS_PER_GRID = 6;

/** Takes a local date or a month. */
export function getYear(localDate: string): string {
  return localDate.slice(0, 4);
}

export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function getFirstDateOfMonth(month: string): string {
  return `${month}-01`;
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(getFirstDateOfMonth(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function clampMonth(month: string, firstMonth: string, lastMonth: string): string {
  if (month < firstMonth) return firstMonth;
  return month > lastMonth ? lastMonth : month;
}

/** The rows of a month's grid, with the adjacent months' dates. `firstWeekdayIndex` 0 is Sunday. */
export function listCalendarWeeks(month: string, firstWeekdayIndex: number): string[][] {
  const firstDate = getFirstDateOfMonth(month);
  const leadingDayCount =
    (getWeekdayIndex(firstDate) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_, weekIndex) => {
    const weekStart = shiftLocalDate(firstDate, weekIndex * DAYS_PER_WEEK - leadingDayCount);
    return listLocalDates(weekStart, shiftLocalDate(weekStart, DAYS_PER_WEEK - 1));
  });
}
