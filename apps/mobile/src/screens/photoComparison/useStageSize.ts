import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppWindow } from '../../appWindow/appWindow';
import type { ImageSize } from '../../services/imageProcessor';
import { layout } from '../../ui/tokens';
import { useIsLandscapeTablet } from '../../ui/useIsLandscapeTablet';

/** Leaves the controls below the photos in view. */
const MAX_WINDOW_HEIGHT_FRACTIONS = { narrow: 0.5, wide: 0.68 };

/** The width of the controls beside the photos on a tablet in landscape. */
export const SIDE_COLUMN_WIDTH = 390;

/** Leaves room to zoom into a very wide photo. */
const MAX_ASPECT_RATIO = 4 / 3;

/** The area for photos of `aspectRatio`: the window's width, less any side column. */
export function useStageSize(aspectRatio: number): ImageSize {
  const appWindow = useAppWindow();
  const insets = useSafeAreaInsets();
  const sideWidth = useIsLandscapeTablet() ? SIDE_COLUMN_WIDTH + layout.screenMargin : 0;
  const width = appWindow.width - insets.left - insets.right - sideWidth;
  const height = Math.min(
    width / Math.min(aspectRatio, MAX_ASPECT_RATIO),
    appWindow.height * MAX_WINDOW_HEIGHT_FRACTIONS[appWindow.isWide ? 'wide' : 'narrow'],
  );
  return { width, height };
}
