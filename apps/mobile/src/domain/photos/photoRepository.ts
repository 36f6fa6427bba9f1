import { and, asc, between, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { PHOTO_VIEWS, photoEntries } from '../../database/schema/photos';
import type { PhotoEntry, PhotoSubject, PhotoView } from './photo';
import type { PhotoFilter, PhotoSeries } from './photoViews';

type PhotoOrder = 'newestFirst' | 'oldestFirst';

const ORDER_COLUMNS = [photoEntries.takenAt, photoEntries.createdAt, photoEntries.id];

const NO_LIMIT = -1;

function matchFilter(filter: PhotoSeries): SQL | undefined {
  if (typeof filter === 'object') return eq(photoEntries.lesionId, filter.lesionId);
  const hasView = filter === 'all' ? undefined : eq(photoEntries.photoView, filter);
  return and(isNull(photoEntries.lesionId), hasView);
}

function matchOlderThan({ takenAt, createdAt, id }: PhotoEntry): SQL {
  const columns = sql.join(ORDER_COLUMNS, sql`, `);
  return sql`(${columns}) < (${takenAt.getTime()}, ${createdAt.getTime()}, ${id})`;
}

function selectPhotos(
  database: DatabaseReader,
  condition: SQL | undefined,
  limit: number,
  order: PhotoOrder,
): PhotoEntry[] {
  return database
    .select()
    .from(photoEntries)
    .where(condition)
    .orderBy(...ORDER_COLUMNS.map(order === 'newestFirst' ? desc : asc))
    .limit(limit)
    .all();
}

/** The journal's order, as a comparator: negative when `first` is the older photo. */
export function comparePhotoOrder(first: PhotoEntry, second: PhotoEntry): number {
  return (
    first.takenAt.getTime() - second.takenAt.getTime() ||
    first.createdAt.getTime() - second.createdAt.getTime() ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

export function getPhotoSeries({ photoView, lesionId }: PhotoEntry | PhotoSubject): PhotoSeries {
  return lesionId ? { lesionId } : photoView;
}

export function getPhoto(database: DatabaseReader, photoId: string): PhotoEntry | null {
  return database.select().from(photoEntries).where(eq(photoEntries.id, photoId)).get() ?? null;
}

export function listPhotos(
  database: DatabaseReader,
  filter: PhotoSeries,
  limit: number,
  order: PhotoOrder = 'newestFirst',
): PhotoEntry[] {
  return selectPhotos(database, matchFilter(filter), limit, order);
}

/** Oldest first. */
export function listLesionPhotos(database: DatabaseReader, lesionId: string): PhotoEntry[] {
  return listPhotos(database, { lesionId }, NO_LIMIT, 'oldestFirst');
}

/** Oldest first. */
export function listPhotoIds(database: DatabaseReader, filter: PhotoSeries): string[] {
  return database
    .select({ id: photoEntries.id })
    .from(photoEntries)
    .where(matchFilter(filter))
    .orderBy(...ORDER_COLUMNS)
    .all()
    .map((row) => row.id);
}

export function getLatestPhoto(
  database: DatabaseReader,
  filter: PhotoSeries = 'all',
): PhotoEntry | null {
  return listPhotos(database, filter, 1)[0] ?? null;
}

/** The photo just before `photo`, by default among the photos of its own series. */
export function getPreviousPhoto(
  database: DatabaseReader,
  photo: PhotoEntry,
  filter: PhotoSeries = getPhotoSeries(photo),
): PhotoEntry | null {
  const condition = and(matchFilter(filter), matchOlderThan(photo));
  return selectPhotos(database, condition, 1, 'newestFirst')[0] ?? null;
}

/** One index lookup per view, where `SELECT DISTINCT` would read an index entry per photo. */
export function listViewsInUse(database: DatabaseReader): PhotoView[] {
  return PHOTO_VIEWS.filter((photoView) =>
    database.select({ id: photoEntries.id }).from(photoEntries).where(matchFilter(photoView)).get(),
  );
}

/** The months (YYYY-MM) that have a photo under `filter`, oldest first. */
export function listPhotoMonths(database: DatabaseReader, filter: PhotoFilter): string[] {
  const month = sql<string>`substr(${photoEntries.localDate}, 1, 7)`;
  return database
    .selectDistinct({ month })
    .from(photoEntries)
    .where(matchFilter(filter))
    .orderBy(month)
    .all()
    .map((row) => row.month);
}

export function listPhotosInMonth(
  database: DatabaseReader,
  filter: PhotoFilter,
  month: string,
): PhotoEntry[] {
  const isInMonth = between(photoEntries.localDate, `${month}-01`, `${month}-31`);
  return selectPhotos(database, and(matchFilter(filter), isInMonth), NO_LIMIT, 'oldestFirst');
}
