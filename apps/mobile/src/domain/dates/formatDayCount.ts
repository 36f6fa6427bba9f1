import { formatCount } from '../text/formatCount';

/** A span of days in its most natural unit: "5 days", "3 weeks", "4 months", "2 years". */
export function formatDayCount(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 60) return formatCount(Math.round(dayCount / 7), 'week');
  if (dayCount < 700) return formatCount(Math.round(dayCount / 30.44), 'month');
  return formatCount(Math.round(dayCount / 365.25), 'year');
}
