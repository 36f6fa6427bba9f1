import type { DeviceLocale } from '../../services/deviceInfo';
import { getYear } from './calendarMonth';
import { countDaysBetween } from './localDate';

const HALF_YEAR_DAY_COUNT = 183;

const DATE_STYLES = {
  /** 22 Dec */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 22 Dec 2026 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 22 December 2026 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Tuesday 22 December */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Formats local dates (YYYY-MM-DD) and times in the device's locale. */
export interface DateFormatter {
  formatDate(localDate: string, style: DateStyle): string;
  /** Day and month, with the year unless it is `currentDate`'s or within six months of it. */
  formatShortDate(localDate: string, currentDate: string): string;
  /** "Today", "Yesterday" or the short date. */
  formatRelativeDate(localDate: string, currentDate: string): string;
  formatTime(time: Date): string;
}

export function createDateFormatter({ languageTag, uses24HourClock }: DeviceLocale): DateFormatter {
  // Constructing a format is slow on Hermes, so each is kept. A format fixes its time zone when
  // constructed; all use UTC so that they stay right when the device changes zone.
  const formats = new Map<string, Intl.DateTimeFormat>();
  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formats.get(name) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formats.set(name, format);
    return format;
  }

  function formatDate(localDate: string, style: DateStyle): string {
    return getFormat(style, DATE_STYLES[style]).format(new Date(localDate));
  }

  function formatShortDate(localDate: string, currentDate: string): string {
    const isCurrentYear = getYear(localDate) === getYear(currentDate);
    const isNear = Math.abs(countDaysBetween(localDate, currentDate)) <= HALF_YEAR_DAY_COUNT;
    return formatDate(localDate, isCurrentYear || isNear ? 'dayMonth' : 'dayMonthYear');
  }

  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';

  return {
    formatDate,
    formatShortDate,
    formatRelativeDate(localDate, currentDate) {
      const ageInDays = countDaysBetween(localDate, currentDate);
      if (ageInDays === 0) return 'Today';
      if (ageInDays === 1) return 'Yesterday';
      return formatShortDate(localDate, currentDate);
    },
    formatTime(time) {
      const wallClockTime = Date.UTC(2000, 0, 1, time.getHours(), time.getMinutes());
      return getFormat('time', timeOptions).format(wallClockTime);
    },
  };
}
