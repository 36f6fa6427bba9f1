import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import type { PairAlignment } from '../../domain/photoAlignment/alignmentRepository';
import { isIdentityTransform } from '../../domain/photoAlignment/similarityTransform';
import { getFrameAspectRatio, type ComparedPair } from '../../domain/photoComparison/comparedPair';
import { sharePairImage } from '../../domain/photoComparison/sharePairImage';
import type { PairSide } from '../../domain/photos/photoPair';
import { PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { createStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { AlignedPhoto } from './AlignedPhoto';

interface SharePairSheetProps {
  pair: ComparedPair;
  alignment: PairAlignment;
  onClose: () => void;
}

const SIDES: PairSide[] = ['older', 'newer'];

/** The receiver cannot see the app's notes, so the image carries those that affect its reading. */
function listCaveats(pair: ComparedPair, { transform, analysis }: PairAlignment): string[] {
  return [
    !isIdentityTransform(transform) && 'The older photo is lined up with the newer.',
    analysis?.isLightingDifferent && 'The lighting differs.',
    pair.isScaleFixed && 'Size can’t be judged from photos.',
  ].filter((caveat) => typeof caveat === 'string');
}

/** Previews the image, which is a capture of this preview. */
export function SharePairSheet({ pair, alignment, onClose }: SharePairSheetProps): ReactElement {
  const styles = useStyles();
  const context = useSharedState();
  const imageRef = useRef<View>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [loadedSides, setLoadedSides] = useState({ older: false, newer: false });

  const sharing = useAction(async () => {
    const view = imageRef.current;
    if (!view) return;
    await sharePairImage(context, pair, () => context.viewCapture.captureJpeg(view));
    onClose();
  }, 'The image wasn’t shared');

  const aspectRatio = getFrameAspectRatio([pair.older, pair.newer]);
  const isStacked = aspectRatio > 1;
  const frameWidth = isStacked ? width : Math.max(0, width - space.xs) / 2;
  const frame = { width: frameWidth, height: frameWidth / aspectRatio };
  const caveats = listCaveats(pair, alignment);

  return (
    <Sheet
      title="Share as one image"
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon={Share}
          isLoading={sharing.isRunning}
          isDisabled={!loadedSides.older || !loadedSides.newer}
          onPress={sharing.run}
        />
      }
    >
      <View ref={imageRef} collapsable={false} onLayout={handleLayout} style={styles.image}>
        <View style={[styles.photos, !isStacked && styles.row]}>
          {SIDES.map((side) => (
            <View key={side} style={{ width: frameWidth }}>
              <AppText variant="label" style={styles.text}>
                {context.dateFormatter.formatDate(pair[side].localDate, 'dayMonthYear')} ·{' '}
                {PHOTO_VIEW_LABELS[pair[side].photoView]}
              </AppText>
              <AlignedPhoto
                photo={pair[side]}
                frame={frame}
                transform={side === 'older' ? alignment.transform : undefined}
                onLoad={() => setLoadedSides((sides) => ({ ...sides, [side]: true }))}
              />
            </View>
          ))}
        </View>
        {caveats.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {caveats.join(' ')}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  image: { backgroundColor: colors.surface },
  photos: { columnGap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
