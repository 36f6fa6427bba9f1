import { getStartOfLocalDate, toLocalDate } from '../dates/localDate';
import type { PhotoDetails, PhotoEntry } from './photo';

/** Moves `takenAt` to `localDate`, keeping its time of day unless that is still to come. */
function moveToLocalDate(takenAt: Date, localDate: string, currentTime: Date): Date {
  const moved = getStartOfLocalDate(localDate);
  moved.setHours(takenAt.getHours(), takenAt.getMinutes(), takenAt.getSeconds());
  return moved > currentTime ? currentTime : moved;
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
