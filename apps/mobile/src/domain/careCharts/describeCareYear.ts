import type { DateFormatter } from '../dates/dateFormatter';
import { formatCount } from '../text/formatCount';
import { calculateWeeklyAverage, type CareYear } from './getCareYear';

/** Everything that one chart shows, in words. */
export interface ChartText {
  summary: string;
  /** Newest first. */
  rows: { label: string; value: string }[];
}

export function describeCareYear(
  year: CareYear,
  { formatDate }: DateFormatter,
): Record<'loggedDays' | 'weeklySessions' | 'interdentalDays', ChartText> {
  const months = year.months.filter(({ dayCount }) => dayCount > 0).reverse();
  const formatShare = (count: number, dayCount: number): string =>
    `${count} of ${formatCount(dayCount, 'day')}`;

  return {
    loggedDays: {
      summary: formatShare(year.loggedDayCount, year.dayCount),
      rows: months.map(({ startDate, loggedDayCount, completedDayCount, dayCount }) => ({
        label: formatDate(startDate, 'monthYear'),
        value: `${formatShare(loggedDayCount, dayCount)}, ${completedDayCount} completed`,
      })),
    },
    weeklySessions: {
      summary: `${calculateWeeklyAverage(year)} on average`,
      rows: [...year.weeks].reverse().map(({ startDate, sessionCount }) => ({
        label: `From ${formatDate(startDate, 'dayMonthYear')}`,
        value: formatCount(sessionCount, 'session'),
      })),
    },
    interdentalDays: {
      summary: formatShare(year.interdentalDayCount, year.dayCount),
      rows: months.map(({ startDate, interdentalDayCount, dayCount }) => ({
        label: formatDate(startDate, 'monthYear'),
        value: formatShare(interdentalDayCount, dayCount),
      })),
    },
  };
}
