import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import type { BackupArchive } from '../../domain/backup/createBackupArchive';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/tokens';
import { formatFileSize } from './formatFileSize';

export function ArchiveDetails({ archive }: { archive: BackupArchive }): ReactElement {
  const { languageTag } = useSharedState().deviceInfo.getLocale();
  const { fileName, photoCount, missingPhotoCount, bytes } = archive;
  return (
    <View style={styles.details}>
      <Card>
        <ListRow
          icon={FileArchive}
          title={`${formatCount(photoCount, 'photo')} · ${formatFileSize(bytes, languageTag)}`}
          subtitle={fileName}
        />
      </Card>
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingPhotoCount, 'photo')} not on this device`}
          message="Only the date and note are in this backup. Keep any older backup that has the picture."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.md, marginBottom: space.lg },
});
