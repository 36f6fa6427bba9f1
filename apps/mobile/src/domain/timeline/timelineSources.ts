// To add a kind of event, extend `TimelineEvent` and `timelineSources`. The type checker then
// points to each screen table that needs an entry for it.
import { eq } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions, type CareSession } from '../../database/schema/careSessions';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import { photoEntries } from '../../database/schema/photos';
import { listCareSessionsBetween } from '../careSessions/careSessionRepository';
import { getStartOfLocalDate } from '../dates/localDate';
import type { Lesion, LesionEventType } from '../lesions/lesion';
import { listLesionEventsOn, listLesionsNoticedOn } from '../lesions/lesionRepository';
import type { PhotoEntry } from '../photos/photo';
import { comparePhotoOrder } from '../photos/photoRepository';

export type TimelineEvent = { id: string; time: Date } & (
  | { kind: 'photos'; photos: PhotoEntry[] }
  | { kind: 'care'; session: CareSession }
  | { kind: 'lesions'; lesion: Lesion; type: LesionEventType | 'noticed' }
);

export type TimelineKind = TimelineEvent['kind'];
export type TimelineFilter = TimelineKind | 'all';

interface TimelineSource {
  kind: TimelineKind;
  /** Each must be the first column of an index, or paging reads the whole table. */
  localDateColumns: AnySQLiteColumn<{ data: string; notNull: true }>[];
  listEvents: (database: DatabaseReader, localDate: string) => TimelineEvent[];
}

const timelineSources: readonly TimelineSource[] = [
  { kind: 'photos', localDateColumns: [photoEntries.localDate], listEvents: listPhotoEvents },
  { kind: 'care', localDateColumns: [careSessions.localDate], listEvents: listCareEvents },
  {
    kind: 'lesions',
    localDateColumns: [lesions.firstNoticedDate, lesionEvents.localDate],
    listEvents: listLesionEvents,
  },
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

/** The time at which a lesion was first noticed is unknown, so it starts its day. */
function listLesionEvents(database: DatabaseReader, localDate: string): TimelineEvent[] {
  const noticedEvents = listLesionsNoticedOn(database, localDate).map((lesion): TimelineEvent => ({
    kind: 'lesions',
    id: lesion.id,
    time: getStartOfLocalDate(localDate),
    lesion,
    type: 'noticed',
  }));
  const laterEvents = listLesionEventsOn(database, localDate).map(
    ({ lesion, event }): TimelineEvent => ({
      kind: 'lesions',
      id: event.id,
      time: event.createdAt,
      lesion,
      type: event.type,
    }),
  );
  return [...noticedEvents, ...laterEvents];
}
