import { and, desc, eq, gte, inArray, isNotNull, isNull, ne, or } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import { photoEntries } from '../../database/schema/photos';
import type { Lesion, LesionEvent, LesionWithEvents } from './lesion';

const IS_ACTIVE = and(isNull(lesions.healedDate), isNull(lesions.examinedDate));
const IS_CLOSED = or(isNotNull(lesions.healedDate), isNotNull(lesions.examinedDate));

function attachHistory(database: DatabaseReader, rows: Lesion[]): LesionWithEvents[] {
  if (rows.length === 0) return [];
  const lesionIds = rows.map(({ id }) => id);
  const events = database
    .select()
    .from(lesionEvents)
    .where(inArray(lesionEvents.lesionId, lesionIds))
    .orderBy(lesionEvents.localDate, lesionEvents.createdAt)
    .all();
  const photos = database
    .select({ lesionId: photoEntries.lesionId, note: photoEntries.note })
    .from(photoEntries)
    .where(and(inArray(photoEntries.lesionId, lesionIds), ne(photoEntries.note, '')))
    .orderBy(photoEntries.takenAt)
    .all();
  return rows.map((row) => ({
    ...row,
    events: events.filter(({ lesionId }) => lesionId === row.id),
    photoNotes: photos.filter(({ lesionId }) => lesionId === row.id).map(({ note }) => note),
  }));
}

export function getLesion(database: DatabaseReader, lesionId: string): LesionWithEvents | null {
  const rows = database.select().from(lesions).where(eq(lesions.id, lesionId)).all();
  return attachHistory(database, rows)[0] ?? null;
}

/** The longest-standing first. */
export function listActiveLesions(database: DatabaseReader): LesionWithEvents[] {
  const rows = database
    .select()
    .from(lesions)
    .where(IS_ACTIVE)
    .orderBy(lesions.firstNoticedDate, lesions.createdAt)
    .all();
  return attachHistory(database, rows);
}

/** The most recently noticed first. */
export function listClosedLesions(database: DatabaseReader, limit: number): LesionWithEvents[] {
  const rows = database
    .select()
    .from(lesions)
    .where(IS_CLOSED)
    .orderBy(desc(lesions.firstNoticedDate))
    .limit(limit)
    .all();
  return attachHistory(database, rows);
}

/** Those that healed or were examined on or after `startDate`, the most recently noticed first. */
export function listLesionsClosedSince(
  database: DatabaseReader,
  startDate: string,
): LesionWithEvents[] {
  const rows = database
    .select()
    .from(lesions)
    .where(or(gte(lesions.healedDate, startDate), gte(lesions.examinedDate, startDate)))
    .orderBy(desc(lesions.firstNoticedDate))
    .all();
  return attachHistory(database, rows);
}

export function hasClosedLesions(database: DatabaseReader): boolean {
  return database.select({ id: lesions.id }).from(lesions).where(IS_CLOSED).get() !== undefined;
}

export function hasLesionPhotos(database: DatabaseReader): boolean {
  const { id, lesionId } = photoEntries;
  return (
    database.select({ id }).from(photoEntries).where(isNotNull(lesionId)).limit(1).get() !==
    undefined
  );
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
