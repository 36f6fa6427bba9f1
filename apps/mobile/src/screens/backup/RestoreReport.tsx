import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { RestoreSummary } from '../../domain/backup/planRestore';
import { toLocalDate } from '../../domain/dates/localDate';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScreenIntro } from '../../ui/ScreenIntro';

interface RestoreReportProps {
  status: 'reviewing' | 'restored';
  summary: RestoreSummary;
}

/** The tables that the user would count, in the order shown. */
const TABLE_ROWS = {
  photos: { label: 'Photo entries', icon: Camera },
  lesions: { label: 'Watched spots', icon: LocateFixed },
  lesionEvents: { label: 'Spot updates', icon: CalendarCheck },
  careSessions: { label: 'Care sessions', icon: Timer },
  readings: { label: 'Readings', icon: ScanSearch },
  askItems: { label: 'Ask answers', icon: MessageCircle },
  visitQuestions: { label: 'Visit questions', icon: ListChecks },
  costItems: { label: 'Treatment costs', icon: Calculator },
};

/** What a backup holds and what it adds, before and after the restore. */
export function RestoreReport({ status, summary }: RestoreReportProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const { createdAt, counts, missingPhotoCount, hasChanges } = summary;
  const isReviewing = status === 'reviewing';
  const [title, message] = describeRestore(isReviewing, summary);
  const date = dateFormatter.formatDate(toLocalDate(createdAt), 'full');

  const rows = Object.entries(TABLE_ROWS).flatMap(([tableName, { label, icon }]) => {
    const { totalCount = 0, addedCount = 0 } = counts[tableName] ?? {};
    if (totalCount === 0) return [];
    const existingCount = totalCount - addedCount;
    return (
      <ListRow
        key={tableName}
        icon={icon}
        title={label}
        subtitle={addedCount > 0 && existingCount > 0 ? `${existingCount} already here` : undefined}
        value={addedCount > 0 ? `${addedCount} ${isReviewing ? 'to add' : 'added'}` : 'Nothing new'}
      />
    );
  });

  return (
    <>
      <ScreenIntro
        icon={isReviewing && hasChanges ? ArchiveRestore : Check}
        title={title}
        message={message ?? `Backup from ${date}, ${dateFormatter.formatTime(createdAt)}`}
      />
      {isReviewing && hasChanges && (
        <Banner
          icon={RotateCcw}
          message="Anything you deleted since this backup will return. Nothing on this device is replaced."
        />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingPhotoCount, 'photo')} missing from this backup`}
          message="Dates and notes are kept. Restoring another backup can fill in what’s missing."
        />
      )}
      {rows.length > 0 && <Card>{rows}</Card>}
    </>
  );
}

export function RestoreActions({ status, summary }: RestoreReportProps): ReactElement {
  const { backup } = useSharedState();
  if (status === 'restored' || !summary.hasChanges) {
    return <Button label="Done" onPress={backup.dismissActivity} />;
  }
  return (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={backup.dismissActivity} />
      <Button label="Restore" onPress={backup.confirmRestore} />
    </ButtonRow>
  );
}

function describeRestore(
  isReviewing: boolean,
  { restoredPhotoCount, missingPhotoCount, hasChanges }: RestoreSummary,
): [title: string, message?: string] {
  if (isReviewing) return [hasChanges ? 'Ready to restore' : 'Nothing new to restore'];
  if (restoredPhotoCount + missingPhotoCount === 0) return ['Journal restored'];
  const photos = formatCount(restoredPhotoCount + missingPhotoCount, 'photo');
  return [
    'Journal restored',
    missingPhotoCount > 0 ? `${restoredPhotoCount} of ${photos} restored` : `${photos} restored`,
  ];
}
