import { DAYS_PER_WEEK } from '../dates/calendarMonth';
import type { DateFormatter } from '../dates/dateFormatter';
import { formatCount } from '../text/formatCount';
import type { CareWeek, CareYear } from './getCareYear';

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
      summary: describeWeeklyAverage(year),
      rows: [...year.weeks].reverse().map((week) => ({
        label: `From ${formatDate(week.startDate, 'dayMonthYear')}`,
        value: describeWeek(week),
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

function describeWeeklyAverage({ sessionCount, dayCount }: CareYear): string {
  if (dayCount < DAYS_PER_WEEK) return `${sessionCount} in ${formatCount(dayCount, 'day')}`;
  return `${Number(((sessionCount * DAYS_PER_WEEK) / dayCount).toFixed(1))} on average`;
}

function describeWeek({ sessionCount, dayCount }: CareWeek): string {
  const sessions = formatCount(sessionCount, 'session');
  return dayCount < DAYS_PER_WEEK ? `${sessions} in ${formatCount(dayCount, 'day')}` : sessions;
}
