import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '../../../appWindow/useQuery';
import { SmileIllustration } from '../../../components/photos/SmileIllustration';
import { hasLesionPhotos } from '../../../domain/lesions/lesionRepository';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';

interface EmptyJournalProps {
  onAddPhoto: () => void;
  onOpenLibrary: () => void;
  onRestoreBackup: () => void;
}

export function EmptyJournal({
  onAddPhoto,
  onOpenLibrary,
  onRestoreBackup,
}: EmptyJournalProps): ReactElement {
  const title = useQuery(hasLesionPhotos) ? 'Only spot photos so far' : 'No photos yet';
  return (
    <>
      <EmptyState
        illustration={<SmileIllustration />}
        title={title}
        message="Take one today and another in a few weeks. You’ll see them side by side."
      >
        <Button label="Add photo" icon={Camera} onPress={onAddPhoto} />
        <Button label="Choose from library" variant="text" onPress={onOpenLibrary} />
        <Button label="Restore a backup" variant="text" onPress={onRestoreBackup} />
      </EmptyState>
      <View style={styles.promise}>
        <Icon icon={Lock} size={15} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.promiseText}>
          We never upload your photos
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  promiseText: { flexShrink: 1 },
});
