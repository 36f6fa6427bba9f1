import { getStartOfLocalDate, toLocalDate } from '../dates/localDate';
import { findTextLengthError } from '../text/findTextLengthError';
import { MAX_PHOTO_NOTE_LENGTH, type PhotoDetails, type PhotoEntry } from './photo';

/** Moves `takenAt` to `localDate`, keeping its time of day unless that is still to come. */
function moveToLocalDate(takenAt: Date, localDate: string, currentTime: Date): Date {
  const moved = getStartOfLocalDate(localDate);
  moved.setHours(takenAt.getHours(), takenAt.getMinutes(), takenAt.getSeconds());
  return moved > currentTime ? currentTime : moved;
}

/** A message for the user when `note` cannot be saved. */
export function findNoteError(note: string): string | undefined {
  return findTextLengthError(note, MAX_PHOTO_NOTE_LENGTH);
}

/** A draft keeps a note of any length, so that nothing typed is lost. The journal does not. */
export function normalizeNote(note: string): string {
  if (findNoteError(note)) {
    throw new RangeError(`Photo note too long: maxLength=${MAX_PHOTO_NOTE_LENGTH}`);
  }
  return note.trim();
}

/** The columns that `changes` writes to a photo or a draft. A future date is refused. */
export function getChangedColumns(
  photo: Pick<PhotoEntry, 'takenAt'>,
  changes: Partial<PhotoDetails>,
  currentTime: Date,
): Partial<PhotoDetails & Pick<PhotoEntry, 'takenAt'>> {
  const { localDate } = changes;
  if (localDate === undefined) return changes;
  if (localDate > toLocalDate(currentTime)) {
    throw new RangeError(`Photo date is in the future: localDate=${localDate}`);
  }
  return { ...changes, takenAt: moveToLocalDate(photo.takenAt, localDate, currentTime) };
}
