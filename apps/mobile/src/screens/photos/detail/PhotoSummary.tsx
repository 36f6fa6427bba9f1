import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../../appWindow/sharedState';
import type { PhotoEntry } from '../../../domain/photos/photo';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { space } from '../../../ui/tokens';

interface PhotoSummaryProps {
  photo: PhotoEntry;
  onEdit: () => void;
}

export function PhotoSummary({ photo, onEdit }: PhotoSummaryProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const weekday = dateFormatter.formatDate(photo.localDate, 'weekday');
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.date}>
          <AppText variant="heading">{dateFormatter.formatDate(photo.localDate, 'full')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {`${weekday} · ${dateFormatter.formatTime(photo.takenAt)}`}
          </AppText>
        </View>
        <IconButton
          icon={Pencil}
          label="Edit note, date and view"
          variant="tinted"
          onPress={onEdit}
        />
      </View>
      <AppText selectable color={photo.note ? 'text' : 'textSecondary'}>
        {photo.note || 'No note yet.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  date: { flex: 1 },
});
