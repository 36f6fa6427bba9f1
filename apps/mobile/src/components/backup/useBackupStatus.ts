import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { countPhotosAddedSince } from '../../domain/backup/backupReminder';
import { toLocalDate } from '../../domain/dates/localDate';

interface BackupStatus {
  /** "4 Jan". Null until a backup has been confirmed. */
  savedDateLabel: string | null;
  unsavedPhotoCount: number;
}

export function useBackupStatus(): BackupStatus {
  const { backup, dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const savedAtMs = useSnapshot(backup, ({ history }) => history.savedAtMs);
  return {
    savedDateLabel:
      savedAtMs === null
        ? null
        : dateFormatter.formatShortDate(toLocalDate(new Date(savedAtMs)), currentDate),
    unsavedPhotoCount: useQuery(countPhotosAddedSince, savedAtMs),
  };
}
