import type { DateFormatter } from '../dates/dateFormatter';
import type { PhotoEntry } from '../photos/photo';
import { getDayNumber } from './getLesionAdvice';
import type { LesionEventType, LesionWithEvents } from './lesion';
import { EVENT_LABELS, formatLesionTitle } from './lesionText';

export interface HistoryEntry {
  /** Of the lesion, the event or the photo. */
  id: string;
  type: LesionEventType | 'noticed' | 'photo';
  localDate: string;
  note: string;
}

export const HISTORY_LABELS: Record<HistoryEntry['type'], string> = {
  ...EVENT_LABELS,
  photo: 'Photo taken',
};

/** Oldest first. Within a day: first noticed, then the events, then the photos. */
export function listHistoryEntries(
  lesion: LesionWithEvents,
  photos: readonly PhotoEntry[],
): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    { id: lesion.id, type: 'noticed', localDate: lesion.firstNoticedDate, note: lesion.note },
    ...lesion.events,
    ...photos.map(({ id, localDate, note }) => ({ id, type: 'photo' as const, localDate, note })),
  ];
  // The index breaks ties, so that the order does not depend on the engine's sort being stable.
  return entries
    .map((entry, index) => ({ entry, index }))
    .sort(
      (first, second) =>
        Date.parse(first.entry.localDate) - Date.parse(second.entry.localDate) ||
        first.index - second.index,
    )
    .map(({ entry }) => entry);
}

/** One line per entry, oldest first: "3 January 2027 (day 6): Bigger. “Stings”". */
function listHistoryLines(
  dateFormatter: DateFormatter,
  lesion: LesionWithEvents,
  photos: readonly PhotoEntry[],
): string[] {
  return listHistoryEntries(lesion, photos).map(({ type, localDate, note }) => {
    const date = dateFormatter.formatDate(localDate, 'full');
    const line = `${date} (day ${getDayNumber(lesion, localDate)}): ${HISTORY_LABELS[type]}`;
    return note ? `${line}. “${note}”` : line;
  });
}

/** The text that the share sheet sends. */
export function formatLesionHistory(
  dateFormatter: DateFormatter,
  lesion: LesionWithEvents,
  photos: readonly PhotoEntry[],
): string {
  return [
    formatLesionTitle(lesion),
    listHistoryLines(dateFormatter, lesion, photos).join('\n'),
    'These are my own observations, not a diagnosis. Left and right are my own.',
  ].join('\n\n');
}
