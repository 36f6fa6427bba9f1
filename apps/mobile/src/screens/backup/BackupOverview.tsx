import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { useBackupStatus } from '../../components/backup/useBackupStatus';
import { hasBackupContent } from '../../domain/backup/backupRepository';
import { formatCount } from '../../domain/text/formatCount';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';
import type { BackupActions } from './useBackupActions';

const DEVICE_BACKUP_NOTICES = {
  ios: 'An iCloud or computer backup of this device may include your journal.',
  android:
    'Android’s cloud backup leaves out your photos. They only move in a device-to-device transfer, or in a backup from here.',
};

export function BackupOverview({ actions }: { actions: BackupActions }): ReactElement {
  const { deviceInfo } = useSharedState();
  const hasContent = useQuery(hasBackupContent);
  return (
    <>
      {hasContent ? (
        <>
          <SaveCard actions={actions} />
          <Card>
            <ListRow
              icon={ArchiveRestore}
              title="Restore a backup"
              subtitle="Only adds what’s missing"
              onPress={actions.restoreBackup}
            />
          </Card>
        </>
      ) : (
        <Card isPadded>
          <View style={styles.texts}>
            <AppText role="heading" variant="title">
              Bring your journal back
            </AppText>
            <AppText color="textSecondary">
              Choose a backup file, and see what’s in it before anything is added. There’s nothing
              to save on this device yet.
            </AppText>
          </View>
          <Button label="Restore a backup" icon={ArchiveRestore} onPress={actions.restoreBackup} />
        </Card>
      )}

      <SectionHeader title="About backups" />
      <Card>
        <ListRow
          icon={LockOpen}
          tone="warning"
          title="The file is not encrypted"
          subtitle="Anyone who has it can see your photos and notes. Keep it somewhere private."
        />
        <ListRow
          icon={FileArchive}
          title="Your whole journal in one zip"
          subtitle="Photos, spots, care, readings, questions and costs. Settings and models are left out."
        />
        <ListRow
          icon={Smartphone}
          title="This device’s own backup"
          subtitle={DEVICE_BACKUP_NOTICES[deviceInfo.platform]}
        />
      </Card>
    </>
  );
}

function SaveCard({ actions }: { actions: BackupActions }): ReactElement {
  const { savedDateLabel, unsavedPhotoCount } = useBackupStatus();

  function getAdvice(): string {
    if (!savedDateLabel) return 'Keep a copy away from this device, in case it’s lost or replaced.';
    return unsavedPhotoCount > 0
      ? `${formatCount(unsavedPhotoCount, 'photo')} added since then.`
      : 'No photos added since then.';
  }

  return (
    <Card isPadded>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {savedDateLabel ? `Last saved ${savedDateLabel}` : 'No backup yet'}
        </AppText>
        <AppText color="textSecondary">{getAdvice()}</AppText>
      </View>
      <View style={styles.buttons}>
        <Button label="Save a backup" icon={FolderDown} onPress={actions.saveBackup} />
        <Button label="Send to another app" variant="text" onPress={actions.sendBackup} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: space.xs, marginBottom: space.sm },
  buttons: { gap: space.xs, marginBottom: -space.sm },
});
