// To add a kind of event, extend `TimelineEvent` and `timelineSources`. The type checker then
// points to each screen table that needs an entry for it.
import { eq } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions, type CareSession } from '../../database/schema/careSessions';
import { photoEntries } from '../../database/schema/photos';
import { listCareSessionsBetween } from '../careSessions/careSessionRepository';
import type { PhotoEntry } from '../photos/photo';
import { comparePhotoOrder } from '../photos/photoRepository';

export type TimelineEvent = { id: string; time: Date } & (
  { kind: 'photos'; photos: PhotoEntry[] } | { kind: 'care'; session: CareSession }
);

export type TimelineKind = TimelineEvent['kind'];
export type TimelineFilter = TimelineKind | 'all';

interface TimelineSource {
  kind: TimelineKind;
  /** Must be the first column of an index, or paging reads the whole table. */
  localDateColumn: AnySQLiteColumn<{ data: string; notNull: true }>;
  listEvents: (database: DatabaseReader, localDate: string) => TimelineEvent[];
}

const timelineSources: readonly TimelineSource[] = [
  { kind: 'photos', localDateColumn: photoEntries.localDate, listEvents: listPhotoEvents },
  { kind: 'care', localDateColumn: careSessions.localDate, listEvents: listCareEvents },
];

export function listTimelineSources(filter: TimelineFilter): TimelineSource[] {
  return timelineSources.filter(({ kind }) => filter === 'all' || kind === filter);
}

/** The photos of a day form one event, in the order taken, at the time of the latest. */
function listPhotoEvents(database: DatabaseReader, localDate: string): TimelineEvent[] {
  const photos = database
    .select()
    .from(photoEntries)
    .where(eq(photoEntries.localDate, localDate))
    .all()
    .sort(comparePhotoOrder);
  const latestPhoto = photos.at(-1);
  return latestPhoto
    ? [{ kind: 'photos', id: `photos-${localDate}`, time: latestPhoto.takenAt, photos }]
    : [];
}

function listCareEvents(database: DatabaseReader, localDate: string): TimelineEvent[] {
  return listCareSessionsBetween(database, localDate, localDate).map((session) => ({
    kind: 'care',
    id: session.id,
    time: session.startedAt,
    session,
  }));
}
