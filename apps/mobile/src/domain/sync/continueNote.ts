import { continueNoteSchema, type ContinueNote } from '@dental-photo-journal/sync-protocol';

import type { DatabaseReader } from '../../database/appDatabase';
import type { DomainContext } from '../domainContext';
import { getLatestPhoto, getPhoto } from '../photos/photoRepository';
import type { TabName } from '../settings/settings';
import type { SyncState } from './syncState';

export interface ContinueTarget {
  tab: TabName;
  photoId: string | null;
}

const TABS_WITH_PHOTOS: readonly TabName[] = ['You', 'Record'];

export function createContinueNote(
  { clock, database }: Pick<DomainContext, 'clock' | 'database'>,
  tab: TabName,
): ContinueNote {
  // The note is stored until it is sent, and an invalid stored value fails the next launch.
  const photoId = continueNoteSchema.shape.lastPhotoId.safeParse(getLatestPhoto(database)?.id);
  return {
    tab,
    lastPhotoId: photoId.data ?? null,
    updatedAt: clock.getCurrentTime().toISOString(),
  };
}

/** `updatedAt` only identifies a note. It is never ordered, because devices' clocks disagree. */
export function isNewerNote({ updatedAt }: ContinueNote, state: SyncState): boolean {
  return (
    updatedAt !== state.sentValues.continue?.updatedAt &&
    updatedAt !== state.attemptedNoteUpdatedAt &&
    updatedAt !== state.dismissedNoteUpdatedAt
  );
}

/** A hidden Ask tab falls back to You, and a photo that this device lacks to the tab alone. */
export function getContinueTarget(
  database: DatabaseReader,
  { tab, lastPhotoId }: ContinueNote,
  isAskVisible: boolean,
): ContinueTarget {
  if (tab === 'Ask' && !isAskVisible) return { tab: 'You', photoId: null };
  if (lastPhotoId === null || !TABS_WITH_PHOTOS.includes(tab)) return { tab, photoId: null };
  return { tab, photoId: getPhoto(database, lastPhotoId)?.id ?? null };
}
