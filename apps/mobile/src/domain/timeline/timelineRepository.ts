// The timeline is a list of local dates, paged by key. A day's events are read only while that day
// is on screen, so no query depends on the size of the journal.
import { and, asc, desc, gt, gte, lt, lte } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import {
  listTimelineSources,
  type TimelineEvent,
  type TimelineFilter,
  type TimelineKind,
} from './timelineSources';

export const TIMELINE_PAGE_DAY_COUNT = 20;
const NEWER_STEP_DAY_COUNT = 7;

export interface TimelinePosition {
  /** The date at the top of the list, or null to start from the latest entry. */
  anchorDate: string | null;
  /** The last date before the final page, or null while only the first page is loaded. */
  cursorDate: string | null;
}

export interface TimelineDates {
  /** The dates that have entries, newest first. */
  dates: string[];
  hasOlderDates: boolean;
  /** The anchor that brings newer entries into the list, or null when there are none. */
  newerAnchorDate: string | null;
}

interface DateSelection {
  from?: string | null;
  through?: string | null;
  after?: string | null;
  before?: string | null;
  order?: 'newestFirst' | 'oldestFirst';
  limit?: number;
}

/** The distinct dates with entries. Each source is limited in SQL, and the merged list again. */
function selectDates(
  database: DatabaseReader,
  filter: TimelineFilter,
  { from, through, after, before, order = 'newestFirst', limit }: DateSelection,
): string[] {
  const columns = listTimelineSources(filter).flatMap((source) => source.localDateColumns);
  const datesOfSources = columns.flatMap((column) => {
    const query = database
      .selectDistinct({ localDate: column })
      .from(column.table)
      .where(
        and(
          from ? gte(column, from) : undefined,
          through ? lte(column, through) : undefined,
          after ? gt(column, after) : undefined,
          before ? lt(column, before) : undefined,
        ),
      )
      .orderBy(order === 'newestFirst' ? desc(column) : asc(column));
    return (limit === undefined ? query : query.limit(limit)).all().map((row) => row.localDate);
  });
  const dates = [...new Set(datesOfSources)].sort();
  return (order === 'newestFirst' ? dates.reverse() : dates).slice(0, limit);
}

/** Lists the dates from `anchorDate` back to one page past `cursorDate`. */
export function listTimelineDates(
  database: DatabaseReader,
  filter: TimelineFilter,
  { anchorDate, cursorDate }: TimelinePosition,
): TimelineDates {
  const loadedDates = cursorDate
    ? selectDates(database, filter, { from: cursorDate, through: anchorDate })
    : [];
  const pageDates = selectDates(database, filter, {
    ...(cursorDate ? { before: cursorDate } : { through: anchorDate }),
    limit: TIMELINE_PAGE_DAY_COUNT + 1,
  });
  const newerDates = anchorDate
    ? selectDates(database, filter, {
        after: anchorDate,
        order: 'oldestFirst',
        limit: NEWER_STEP_DAY_COUNT,
      })
    : [];
  return {
    dates: [...loadedDates, ...pageDates.slice(0, TIMELINE_PAGE_DAY_COUNT)],
    hasOlderDates: pageDates.length > TIMELINE_PAGE_DAY_COUNT,
    newerAnchorDate: newerDates.at(-1) ?? null,
  };
}

/** Newest first. */
export function listDayEvents(
  database: DatabaseReader,
  filter: TimelineFilter,
  localDate: string,
): TimelineEvent[] {
  return listTimelineSources(filter)
    .flatMap((source) => source.listEvents(database, localDate))
    .sort((first, second) => second.time.getTime() - first.time.getTime());
}

export function getOldestTimelineDate(
  database: DatabaseReader,
  filter: TimelineFilter,
): string | null {
  return selectDates(database, filter, { order: 'oldestFirst', limit: 1 })[0] ?? null;
}

/** The kinds of entry on each date of `month` (YYYY-MM). A date without entries is absent. */
export function listKindsByDate(
  database: DatabaseReader,
  filter: TimelineFilter,
  month: string,
): Map<string, TimelineKind[]> {
  const kindsByDate = new Map<string, TimelineKind[]>();
  for (const { kind } of listTimelineSources(filter)) {
    for (const date of selectDates(database, kind, {
      from: `${month}-01`,
      through: `${month}-31`,
    })) {
      kindsByDate.set(date, [...(kindsByDate.get(date) ?? []), kind]);
    }
  }
  return kindsByDate;
}
