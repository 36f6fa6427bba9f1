import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { formatDayCount } from '../../domain/dates/formatDayCount';
import { countDaysBetween } from '../../domain/dates/localDate';
import type { PhotoEntry } from '../../domain/photos/photo';

interface PairCaption {
  date: string;
  /** "3 weeks earlier", or the time for a photo of the same day as the newer one. */
  detail: string;
}

/** Returns a function that captions either photo of the pair that ends with `newerPhoto`. */
export function usePairCaption(newerPhoto: PhotoEntry): (photo: PhotoEntry) => PairCaption {
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  return ({ localDate, takenAt }) => {
    const dayCount = countDaysBetween(localDate, newerPhoto.localDate);
    return {
      date: dateFormatter.formatRelativeDate(localDate, currentDate),
      detail:
        dayCount > 0 ? `${formatDayCount(dayCount)} earlier` : dateFormatter.formatTime(takenAt),
    };
  };
}
