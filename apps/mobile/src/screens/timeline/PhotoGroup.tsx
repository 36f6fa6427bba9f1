import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import type { PhotoEntry } from '../../domain/photos/photo';
import { getSubjectLabel } from '../../domain/photos/photoViews';
import { formatCount } from '../../domain/text/formatCount';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useIsTextLarge } from '../../ui/textSize';
import { space } from '../../ui/tokens';

/** A large import can put hundreds of photos on one day, so they are revealed in steps. */
const INITIAL_PHOTO_COUNT = 6;
const PHOTO_COUNT_STEP = 24;
const CELL_PADDING = 3;

interface PhotoGroupProps {
  photos: readonly PhotoEntry[];
  time: Date;
}

export function PhotoGroup({ photos, time }: PhotoGroupProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PHOTO_COUNT);
  const hiddenCount = photos.length - visibleCount;
  const note = photos.find((photo) => photo.note !== '')?.note;
  const viewLabels = new Set(photos.map(getSubjectLabel));
  const isInline = !useIsTextLarge() && photos.length === 1;

  return (
    <View style={[styles.group, isInline && styles.inlineGroup]}>
      <View style={[styles.grid, isInline && styles.inlineGrid]}>
        {photos.slice(0, visibleCount).map((photo) => (
          <AppPressable
            key={photo.id}
            aria-label={`${getSubjectLabel(photo)} photo, ${dateFormatter.formatTime(photo.takenAt)}`}
            onPress={() => {
              navigation.navigate('PhotoDetail', { photoId: photo.id });
            }}
            style={[styles.cell, isInline && styles.inlineCell]}
          >
            <PhotoThumbnail photo={photo} style={styles.thumbnail} />
          </AppPressable>
        ))}
      </View>
      <View accessible style={[styles.caption, isInline && styles.inlineCaption]}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{formatCount(photos.length, 'photo')}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {note ? `“${note}”` : [...viewLabels].join(', ')}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary">
          {dateFormatter.formatTime(time)}
        </AppText>
      </View>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PHOTO_COUNT_STEP)} more`}
          variant="text"
          isCompact
          style={styles.showMore}
          onPress={() => {
            setVisibleCount(visibleCount + PHOTO_COUNT_STEP);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 10 - CELL_PADDING, paddingBottom: 11 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 10 - CELL_PADDING },
  cell: { width: '33.3%', padding: CELL_PADDING },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  showMore: { marginHorizontal: space.lg, marginBottom: -space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '58%', gap: 1 },
  // A single photo sits beside its caption, at the size of a grid cell.
  inlineGroup: { flexDirection: 'row', alignItems: 'center', paddingBottom: 10 - CELL_PADDING },
  inlineGrid: { width: '34%', paddingEnd: 0 },
  inlineCell: { width: '100%' },
  inlineCaption: { flex: 1, paddingTop: 0, paddingStart: space.sm },
});
