import { between, sql } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions } from '../../database/schema/careSessions';
import { getCountedCareRange } from '../careSessions/getCountedCareRange';
import { getFirstDateOfMonth, getMonth, shiftMonth } from '../dates/calendarMonth';
import { getWeekdayIndex, listLocalDates, shiftLocalDate } from '../dates/localDate';

const MONTHS_PER_YEAR = 12;

/** `completedAndRepeated` is a completed day with at least two sessions. */
export type CareLevel = 'none' | 'partial' | 'completed' | 'completedAndRepeated';

interface DayTotals {
  localDate: string;
  sessionCount: number;
  level: CareLevel;
  hasInterdental: boolean;
}

interface CareTotals {
  dayCount: number;
  sessionCount: number;
  loggedDayCount: number;
  completedDayCount: number;
  interdentalDayCount: number;
}

export interface CareMonth extends CareTotals {
  startDate: string;
  /** Only the counted days. */
  days: DayTotals[];
}

export interface CareWeek {
  startDate: string;
  dayCount: number;
  sessionCount: number;
}

/** Covers only the days that `getCountedCareRange` counts. */
export interface CareYear extends CareTotals {
  /** Always twelve, oldest first. */
  months: CareMonth[];
  /** The weeks of the counted days. The first and the last can be shorter than seven days. */
  weeks: CareWeek[];
  hasEarlierYear: boolean;
}

/** The twelve months that end with the month of `careDate`, moved back by `yearsAgo`. */
export function getCareYear(
  database: DatabaseReader,
  careDate: string,
  yearsAgo: number,
  firstWeekdayIndex: number,
): CareYear {
  const firstMonth = shiftMonth(getMonth(careDate), 1 - MONTHS_PER_YEAR * (yearsAgo + 1));
  const getMonthStart = (monthIndex: number): string =>
    getFirstDateOfMonth(shiftMonth(firstMonth, monthIndex));
  const yearStart = getMonthStart(0);
  const yearEnd = shiftLocalDate(getMonthStart(MONTHS_PER_YEAR), -1);
  const range = getCountedCareRange(database, careDate);
  const days = range
    ? listDayTotals(
        database,
        range.startDate > yearStart ? range.startDate : yearStart,
        range.endDate < yearEnd ? range.endDate : yearEnd,
      )
    : [];

  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const startDate = getMonthStart(monthIndex);
    const month = getMonth(startDate);
    const monthDays = days.filter(({ localDate }) => localDate.startsWith(month));
    return { startDate, days: monthDays, ...sumDays(monthDays) };
  });
  return {
    ...sumDays(days),
    months,
    weeks: groupByWeek(days, firstWeekdayIndex),
    hasEarlierYear: range !== null && range.startDate < yearStart,
  };
}

function listDayTotals(database: DatabaseReader, startDate: string, endDate: string): DayTotals[] {
  const rows = database
    .select({
      localDate: careSessions.localDate,
      sessionCount: sql<number>`count(*)`,
      completedCount: sql<number>`sum(${careSessions.status} = 'completed')`,
      interdentalCount: sql<number>`sum(${careSessions.interdental})`,
    })
    .from(careSessions)
    .where(between(careSessions.localDate, startDate, endDate))
    .groupBy(careSessions.localDate)
    .all();
  const rowsByDate = new Map(rows.map((row) => [row.localDate, row]));

  return listLocalDates(startDate, endDate).map((localDate) => {
    const row = rowsByDate.get(localDate);
    const { sessionCount = 0, completedCount = 0, interdentalCount = 0 } = row ?? {};
    const level = getCareLevel(sessionCount, completedCount);
    return { localDate, sessionCount, level, hasInterdental: interdentalCount > 0 };
  });
}

function getCareLevel(sessionCount: number, completedCount: number): CareLevel {
  if (sessionCount === 0) return 'none';
  if (completedCount === 0) return 'partial';
  return sessionCount > 1 ? 'completedAndRepeated' : 'completed';
}

function sumDays(days: DayTotals[]): CareTotals {
  const loggedDays = days.filter(({ level }) => level !== 'none');
  return {
    dayCount: days.length,
    sessionCount: days.reduce((sum, day) => sum + day.sessionCount, 0),
    loggedDayCount: loggedDays.length,
    completedDayCount: loggedDays.filter(({ level }) => level !== 'partial').length,
    interdentalDayCount: days.filter((day) => day.hasInterdental).length,
  };
}

function groupByWeek(days: DayTotals[], firstWeekdayIndex: number): CareWeek[] {
  const weeks: CareWeek[] = [];
  for (const { localDate, sessionCount } of days) {
    const lastWeek = weeks.at(-1);
    if (lastWeek && getWeekdayIndex(localDate) !== firstWeekdayIndex) {
      lastWeek.dayCount += 1;
      lastWeek.sessionCount += sessionCount;
    } else {
      weeks.push({ startDate: localDate, dayCount: 1, sessionCount });
    }
  }
  return weeks;
}
