import { and, desc, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import type { Lesion, LesionEvent, LesionWithEvents } from './lesion';

const IS_ACTIVE = and(isNull(lesions.healedDate), isNull(lesions.examinedDate));
const IS_CLOSED = or(isNotNull(lesions.healedDate), isNotNull(lesions.examinedDate));

function listEvents(database: DatabaseReader, lesionIds: string[]): LesionEvent[] {
  if (lesionIds.length === 0) return [];
  return database
    .select()
    .from(lesionEvents)
    .where(inArray(lesionEvents.lesionId, lesionIds))
    .orderBy(lesionEvents.localDate, lesionEvents.createdAt)
    .all();
}

export function getLesion(database: DatabaseReader, lesionId: string): LesionWithEvents | null {
  const lesion = database.select().from(lesions).where(eq(lesions.id, lesionId)).get();
  return lesion ? { ...lesion, events: listEvents(database, [lesionId]) } : null;
}

/** The longest-standing first. */
export function listActiveLesions(database: DatabaseReader): LesionWithEvents[] {
  const activeLesions = database
    .select()
    .from(lesions)
    .where(IS_ACTIVE)
    .orderBy(lesions.firstNoticedDate, lesions.createdAt)
    .all();
  const events = listEvents(
    database,
    activeLesions.map(({ id }) => id),
  );
  return activeLesions.map((lesion) => ({
    ...lesion,
    events: events.filter(({ lesionId }) => lesionId === lesion.id),
  }));
}

/** The most recently noticed first. */
export function listClosedLesions(database: DatabaseReader, limit: number): Lesion[] {
  return database
    .select()
    .from(lesions)
    .where(IS_CLOSED)
    .orderBy(desc(lesions.firstNoticedDate))
    .limit(limit)
    .all();
}

export function listLesionsNoticedOn(database: DatabaseReader, localDate: string): Lesion[] {
  return database.select().from(lesions).where(eq(lesions.firstNoticedDate, localDate)).all();
}

export function listLesionEventsOn(
  database: DatabaseReader,
  localDate: string,
): { lesion: Lesion; event: LesionEvent }[] {
  return database
    .select({ lesion: lesions, event: lesionEvents })
    .from(lesionEvents)
    .innerJoin(lesions, eq(lesions.id, lesionEvents.lesionId))
    .where(eq(lesionEvents.localDate, localDate))
    .all();
}
