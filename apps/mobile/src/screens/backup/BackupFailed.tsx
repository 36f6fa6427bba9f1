import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { BackupDirection } from '../../domain/backup/backupActivity';
import type { BackupFailure } from '../../domain/backup/backupError';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { describeBackupFailure } from './describeBackupFailure';
import type { BackupActions } from './useBackupActions';

interface BackupFailedProps {
  direction: BackupDirection;
  failure: BackupFailure;
  actions: BackupActions;
}

export function BackupFailed({ direction, failure, actions }: BackupFailedProps): ReactElement {
  const { backup, deviceInfo } = useSharedState();
  const [title, message] = describeBackupFailure(failure, deviceInfo.getLocale().languageTag);
  const isBackup = direction === 'backup';
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={title ?? (isBackup ? 'The backup didn’t finish' : 'The restore didn’t finish')}
      message={`${message} ${isBackup ? 'No backup was saved.' : 'Your journal is unchanged.'}`}
    >
      {isBackup ? (
        <Button label="Try again" onPress={actions.saveBackup} />
      ) : (
        <Button label="Choose a file" onPress={actions.restoreBackup} />
      )}
      {failure.reason === 'destinationFailed' && (
        <Button label="Send to another app" variant="text" onPress={actions.sendBackup} />
      )}
      <Button label="Not now" variant="text" onPress={backup.dismissActivity} />
    </EmptyState>
  );
}
