import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import type { PhotoEntry } from '../../domain/photos/photo';
import { PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import { AppText } from '../../ui/AppText';
import { radius, space } from '../../ui/tokens';

export function ReadingPhotoHeader({
  photo,
  isRead,
}: {
  photo: PhotoEntry;
  isRead: boolean;
}): ReactElement {
  const { dateFormatter } = useSharedState();
  const { isWide } = useAppWindow();
  const photoDate = dateFormatter.formatShortDate(photo.localDate, useCurrentDate());
  return (
    <View style={styles.summary}>
      {isWide ? (
        <PhotoImage photo={photo} contentFit="cover" style={styles.photo} />
      ) : (
        <PhotoThumbnail photo={photo} style={styles.thumbnail} />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="heading"
        >{`${PHOTO_VIEW_LABELS[photo.photoView]}, ${photoDate}`}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {isRead ? 'Read on this device' : 'Stays on this device'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  photo: { width: 320, height: 240, borderRadius: radius.photo },
  thumbnail: { width: 104, height: 78, borderRadius: radius.photo },
  texts: { flexShrink: 1 },
});
