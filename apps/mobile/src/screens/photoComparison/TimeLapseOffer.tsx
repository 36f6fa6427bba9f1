import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { ProFeaturePreview } from '../../components/purchases/ProFeaturePreview';
import type { PhotoEntry } from '../../domain/photos/photo';
import { createStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';

/** From the back of the stack to its front. */
const STACK_TRANSFORMS = [
  [{ translateX: -44 }, { translateY: -14 }, { rotate: '-9deg' }],
  [{ translateX: 44 }, { translateY: -14 }, { rotate: '8deg' }],
  [{ translateY: 14 }],
];

/** Tells a user without Pro what the time-lapse is, with a stack of their own latest photos. */
export function TimeLapseOffer({ photos }: { photos: PhotoEntry[] }): ReactElement {
  const styles = useStyles();
  const latestPhotos = photos.slice(-STACK_TRANSFORMS.length);

  return (
    <ProFeaturePreview
      title="Watch the months go by"
      message="Time-lapse lines up your photos of one view and plays them in order, so a slow change is easier to notice."
      illustration={
        <View aria-hidden style={styles.stack}>
          {latestPhotos.map((photo, index) => (
            <View
              key={photo.id}
              style={[styles.card, { transform: STACK_TRANSFORMS.at(index - latestPhotos.length) }]}
            >
              <PhotoThumbnail photo={photo} style={styles.thumbnail} />
            </View>
          ))}
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  stack: { width: '100%', height: 190, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    padding: 3,
    borderRadius: radius.photo + 3,
    backgroundColor: colors.background,
  },
  thumbnail: { width: 176, height: 132, borderRadius: radius.photo },
}));
