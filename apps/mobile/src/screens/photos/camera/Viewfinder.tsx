import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../../components/photos/PhotoImage';
import { CAPTURE_ASPECT_RATIO } from '../../../domain/photos/cropRect';
import { fitAspectRatio } from '../../../domain/photos/fitAspectRatio';
import type { PhotoEntry, PhotoView } from '../../../domain/photos/photo';
import { useAnnouncement } from '../../../ui/announcements';
import { AppText } from '../../../ui/AppText';
import { createStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { VIEW_GUIDES } from './viewGuides';

interface ViewfinderProps {
  photoView: PhotoView;
  isOutlineShown: boolean;
  overlayPhoto: PhotoEntry | null;
  /** Stored photos are unmirrored, so the overlay is flipped to match a mirrored preview. */
  isPreviewMirrored: boolean;
  remainingSeconds: number | null;
  /** The camera's preview. */
  children: ReactNode;
}

const TICK_LENGTH = 24;
const LINE_WIDTH = 2;

/** The largest square that fits. The saved photo is the band between its two shaded strips. */
export function Viewfinder({
  photoView,
  isOutlineShown,
  overlayPhoto,
  isPreviewMirrored,
  remainingSeconds,
  children,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();
  const { hint, outlineSize } = VIEW_GUIDES[photoView];
  useAnnouncement(remainingSeconds?.toString() ?? null);

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      <View style={[styles.square, fitAspectRatio(bounds, 1)]}>
        {children}
        <View style={styles.shade} />
        <View style={styles.captureArea}>
          {overlayPhoto && (
            <View
              accessible
              role="img"
              aria-label="Your last photo, faintly over the camera"
              style={[styles.overlay, isPreviewMirrored && styles.mirrored]}
            >
              <PhotoImage photo={overlayPhoto} style={StyleSheet.absoluteFill} />
            </View>
          )}
          {isOutlineShown && (
            <View style={[styles.outline, outlineSize]}>
              <View style={[styles.verticalTick, { top: space.sm }]} />
              <View style={[styles.verticalTick, { bottom: space.sm }]} />
              <View style={[styles.horizontalTick, { left: space.sm }]} />
              <View style={[styles.horizontalTick, { right: space.sm }]} />
            </View>
          )}
        </View>
        <View style={styles.shade} />
        {remainingSeconds === null ? (
          <View style={styles.hint}>
            <AppText variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
              {overlayPhoto ? 'Match your last photo' : hint}
            </AppText>
          </View>
        ) : (
          <View style={styles.countdown}>
            <AppText role="timer" variant="timer" maxFontSizeMultiplier={1}>
              {remainingSeconds}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bounds: { flex: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
  square: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  shade: { flex: 1, width: '100%', backgroundColor: colors.scrim },
  captureArea: {
    width: '100%',
    aspectRatio: CAPTURE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  mirrored: { transform: [{ scaleX: -1 }] },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 56,
    borderWidth: LINE_WIDTH,
    borderColor: colors.text,
  },
  verticalTick: {
    position: 'absolute',
    width: LINE_WIDTH,
    height: TICK_LENGTH,
    backgroundColor: colors.text,
  },
  horizontalTick: {
    position: 'absolute',
    width: TICK_LENGTH,
    height: LINE_WIDTH,
    backgroundColor: colors.text,
  },
  hint: {
    position: 'absolute',
    bottom: space.sm,
    maxWidth: '94%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.button,
    backgroundColor: colors.scrim,
  },
  countdown: {
    position: 'absolute',
    minWidth: 104,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
