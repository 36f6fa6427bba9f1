import { getStartOfLocalDate, toLocalDate } from '../dates/localDate';
import { MAX_PHOTO_NOTE_LENGTH, type PhotoDetails, type PhotoEntry } from './photo';

/** Moves `takenAt` to `localDate`, keeping its time of day unless that is still to come. */
function moveToLocalDate(takenAt: Date, localDate: string, currentTime: Date): Date {
  const moved = getStartOfLocalDate(localDate);
  moved.setHours(takenAt.getHours(), takenAt.getMinutes(), takenAt.getSeconds());
  return moved > currentTime ? currentTime : moved;
}

/** Validates `changes` to a photo or a draft, and returns the columns to write. */
export function getChangedColumns(
  photo: Pick<PhotoEntry, 'takenAt'>,
  changes: Partial<PhotoDetails>,
  currentTime: Date,
): Partial<PhotoDetails & Pick<PhotoEntry, 'takenAt'>> {
  const { note = '', localDate } = changes;
  if (note.length > MAX_PHOTO_NOTE_LENGTH) {
    throw new RangeError(
      `Photo note too long: length=${note.length}, maxLength=${MAX_PHOTO_NOTE_LENGTH}`,
    );
  }
  if (localDate === undefined) return changes;
  if (localDate > toLocalDate(currentTime)) {
    throw new RangeError(`Photo date is in the future: localDate=${localDate}`);
  }
  return { ...changes, takenAt: moveToLocalDate(photo.takenAt, localDate, currentTime) };
}
