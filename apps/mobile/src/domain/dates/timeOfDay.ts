/** A wall-clock time in the device's time zone, on no particular day. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** For formatters and pickers, which take a `Date`. The day has no daylight saving change. */
export function convertTimeOfDayToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2001, 0, 10, hour, minute);
}
