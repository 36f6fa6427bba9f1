import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { BackupArchive } from '../../domain/backup/createBackupArchive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ArchiveDetails } from './ArchiveDetails';

export function BackupSaved({ archive }: { archive: BackupArchive }): ReactElement {
  const { backup } = useSharedState();
  return (
    <EmptyState
      icon={Check}
      title="Backup saved"
      message="Let a cloud folder finish uploading, or copy the file off this device."
    >
      <ArchiveDetails archive={archive} />
      <Button label="Done" onPress={backup.dismissActivity} />
    </EmptyState>
  );
}
