import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import type { BackupArchive } from '../../domain/backup/createBackupArchive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ArchiveDetails } from './ArchiveDetails';

export function ShareBackup({ archive }: { archive: BackupArchive }): ReactElement {
  const { backup, cacheFiles, shareSheet } = useSharedState();
  const [wasSheetOpened, setWasSheetOpened] = useState(false);
  const sharing = useAction(async () => {
    await shareSheet.shareFile({
      uri: cacheFiles.getUri(archive.path),
      mimeType: 'application/zip',
    });
    setWasSheetOpened(true);
  }, 'The backup couldn’t be sent');

  return (
    <EmptyState
      icon={Share}
      title={wasSheetOpened ? 'Did it arrive?' : 'Ready to send'}
      message={
        wasSheetOpened
          ? 'We can’t see what the other app did. Check that the file is there.'
          : 'The file is not encrypted, so send it somewhere that only you can open.'
      }
    >
      <ArchiveDetails archive={archive} />
      {wasSheetOpened && <Button label="Yes, it’s saved" onPress={backup.confirmSharedBackup} />}
      <Button
        label={wasSheetOpened ? 'Send again' : 'Send backup'}
        variant={wasSheetOpened ? 'text' : 'primary'}
        onPress={sharing.run}
      />
      <Button label="Not now" variant="text" onPress={backup.dismissActivity} />
    </EmptyState>
  );
}
