// A local date is a calendar day as YYYY-MM-DD. Arithmetic on it runs in UTC, where every day has
// 24 hours, so no result depends on the device's time zone.
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day of `time` in the device's time zone. */
export function toLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** The first instant of `localDate` in the device's time zone. */
export function getStartOfLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

export function shiftLocalDate(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Every date from `startDate` to `endDate`, both included. */
export function listLocalDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => shiftLocalDate(startDate, index));
}

/** 0 is Sunday. */
export function getWeekdayIndex(localDate: string): number {
  return new Date(localDate).getUTCDay();
}
