import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { usePhotoLabel } from '../../components/photos/usePhotoLabel';
import type { PhotoEntry } from '../../domain/photos/photo';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useIsTextLarge } from '../../ui/textSize';
import { radius, space } from '../../ui/tokens';

interface LesionPhotosProps {
  /** Oldest first. */
  photos: readonly PhotoEntry[];
  onAddPhoto: () => void;
}

/** The latest two photos of a lesion. The history lists all of them. */
export function LesionPhotos({ photos, onAddPhoto }: LesionPhotosProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const getPhotoLabel = usePhotoLabel();
  const dateVariant = useIsTextLarge() ? 'caption' : 'bodyStrong';
  const latestPhotos = photos.slice(-2);
  const [older, newer] = latestPhotos;

  if (!older) {
    return (
      <Card>
        <ListRow
          icon={Camera}
          title="Add photo"
          subtitle="Your dentist can see how it looked"
          onPress={onAddPhoto}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title="Photos" />
      <Card isPadded style={styles.card}>
        <View style={styles.pair}>
          {latestPhotos.map((photo) => (
            <AppPressable
              key={photo.id}
              aria-label={getPhotoLabel(photo)}
              onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
              style={styles.photo}
            >
              <PhotoThumbnail photo={photo} style={styles.thumbnail} />
              <AppText variant={dateVariant} style={styles.text}>
                {dateFormatter.formatShortDate(photo.localDate, currentDate)}
              </AppText>
            </AppPressable>
          ))}
        </View>
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          Size can’t be judged from photos, because it changes with the camera’s distance.
        </AppText>
        <ButtonRow>
          {newer && (
            <Button
              label="Compare"
              icon={Columns2}
              variant="secondary"
              onPress={() =>
                navigation.navigate('Compare', {
                  olderPhotoId: older.id,
                  newerPhotoId: newer.id,
                  isWatchedSpot: true,
                })
              }
            />
          )}
          <Button label="Add photo" icon={Camera} variant="secondary" onPress={onAddPhoto} />
        </ButtonRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  pair: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1, gap: space.sm },
  thumbnail: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.photo },
  text: { paddingHorizontal: space.xs },
});
