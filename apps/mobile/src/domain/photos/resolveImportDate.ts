import { parseISO } from 'date-fns/parseISO';

import { toLocalDate } from '../dates/localDate';
import type { PhotoDraft } from './photo';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;

/** A camera whose clock was never set stamps its photos with an epoch such as 1970 or 1980. */
const EARLIEST_PLAUSIBLE_YEAR = 1990;

/** Reads EXIF `DateTimeOriginal` as local time. Without a usable one it proposes `currentTime`. */
export function resolveImportDate(
  exifDateTime: string | null,
  currentTime: Date,
): Pick<PhotoDraft, 'takenAt' | 'dateIssue'> {
  if (!exifDateTime?.trim()) return { takenAt: currentTime, dateIssue: 'missing' };

  const [, year, month, day, time] = EXIF_DATE_TIME_PATTERN.exec(exifDateTime.trim()) ?? [];
  const takenAt = parseISO(`${year}-${month}-${day}T${time}`);
  if (Number.isNaN(takenAt.getTime()) || takenAt.getFullYear() < EARLIEST_PLAUSIBLE_YEAR) {
    return { takenAt: currentTime, dateIssue: 'invalid' };
  }
  if (toLocalDate(takenAt) > toLocalDate(currentTime)) {
    return { takenAt: currentTime, dateIssue: 'future' };
  }
  // A later time on the current day comes from a time zone further east.
  return { takenAt: takenAt > currentTime ? currentTime : takenAt, dateIssue: null };
}
