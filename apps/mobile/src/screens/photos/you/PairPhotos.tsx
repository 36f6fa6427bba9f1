import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePairCaption } from '../../../components/photos/usePairCaption';
import { PhotoImage } from '../../../components/photos/PhotoImage';
import { usePhotoLabel } from '../../../components/photos/usePhotoLabel';
import type { PhotoEntry } from '../../../domain/photos/photo';
import type { PairSide, PhotoPair } from '../../../domain/photos/photoPair';
import { PHOTO_VIEW_LABELS } from '../../../domain/photos/photoViews';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { IconTile } from '../../../ui/IconTile';
import { useIsTextLarge } from '../../../ui/textSize';
import { createStyles } from '../../../ui/theme';
import { layout, radius, space } from '../../../ui/tokens';
import { PhotoMat } from '../PhotoMat';

interface PairPhotosProps {
  pair: PhotoPair;
  isViewShown: boolean;
  selectedSide: PairSide;
  onSelectSide: (side: PairSide) => void;
  onOpenPhoto: (photo: PhotoEntry) => void;
  onAddPhoto: () => void;
}

const SIDE_LABELS: Record<PairSide, string> = { older: 'Older photo', newer: 'Newer photo' };

/** Two photos side by side. Their captions select the side that a date chip replaces. */
export function PairPhotos({
  pair: { older, newer },
  isViewShown,
  selectedSide,
  onSelectSide,
  onOpenPhoto,
  onAddPhoto,
}: PairPhotosProps): ReactElement {
  const styles = useStyles();
  // At large text sizes only the smallest variant fits "Yesterday" under half of a phone's width.
  const dateVariant = useIsTextLarge() ? 'caption' : 'bodyStrong';
  const getCaption = usePairCaption(newer);
  const getPhotoLabel = usePhotoLabel();
  // Both frames take the shape of the taller photo, so that both photos fill their width.
  const aspectRatio = Math.min(
    ...[older ?? newer, newer].map(({ width, height }) => width / height),
  );

  function renderSide(side: PairSide, photo: PhotoEntry): ReactElement {
    const { date, detail } = getCaption(photo);
    const caption = (
      <>
        <AppText variant={dateVariant}>
          {isViewShown ? `${date} · ${PHOTO_VIEW_LABELS[photo.photoView]}` : date}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </>
    );
    return (
      <View style={styles.side}>
        <AppPressable aria-label={getPhotoLabel(photo)} onPress={() => onOpenPhoto(photo)}>
          <PhotoMat aspectRatio={aspectRatio}>
            <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
          </PhotoMat>
        </AppPressable>
        {older ? (
          <AppPressable
            role="radio"
            aria-checked={side === selectedSide}
            aria-label={`${SIDE_LABELS[side]}: ${date}, ${detail}`}
            accessibilityHint="The next date you pick replaces this photo"
            onPress={() => onSelectSide(side)}
            style={styles.caption}
          >
            {caption}
            <View style={[styles.indicator, side === selectedSide && styles.selectedIndicator]} />
          </AppPressable>
        ) : (
          <View style={styles.caption}>{caption}</View>
        )}
      </View>
    );
  }

  if (older) {
    return (
      <View style={styles.pair}>
        {renderSide('older', older)}
        {renderSide('newer', newer)}
      </View>
    );
  }
  return (
    <View style={[styles.pair, styles.singlePhotoPair]}>
      {renderSide('newer', newer)}
      <AppPressable aria-label="Add your next photo" onPress={onAddPhoto} style={styles.invitation}>
        <IconTile icon={Plus} />
        <AppText variant="bodyStrong" align="center">
          Your next photo
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          Take the same view in a few weeks.
        </AppText>
      </AppPressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { flexDirection: 'row', gap: 6 },
  singlePhotoPair: { marginBottom: space.sm },
  side: { width: '50%', flexShrink: 1 },
  caption: {
    flexGrow: 1,
    minHeight: layout.minTargetSize,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm + 2,
  },
  indicator: {
    position: 'absolute',
    insetInline: space.xs,
    bottom: 0,
    height: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  selectedIndicator: { height: 3, backgroundColor: colors.accent },
  invitation: {
    width: '50%',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
