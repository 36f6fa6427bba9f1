import { shiftLocalDate, toLocalDate } from '../dates/localDate';

/**
 * The care day (YYYY-MM-DD) of `time`: the previous calendar day until `dayStartHour`. It compares
 * wall-clock hours, because subtracting a duration is wrong on a daylight saving change.
 */
export function getLocalDate(time: Date, dayStartHour: number): string {
  const calendarDate = toLocalDate(time);
  return time.getHours() < dayStartHour ? shiftLocalDate(calendarDate, -1) : calendarDate;
}
