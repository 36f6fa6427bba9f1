import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppWindow } from '../../appWindow/appWindow';
import type { ImageSize } from '../../services/imageProcessor';

/** Leaves the controls below the photos in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

/** Leaves room to zoom into a very wide photo. */
const MAX_ASPECT_RATIO = 4 / 3;

/** The area for photos of `aspectRatio`, as wide as the window. */
export function useStageSize(aspectRatio: number): ImageSize {
  const appWindow = useAppWindow();
  const insets = useSafeAreaInsets();
  const width = appWindow.width - insets.left - insets.right;
  const height = Math.min(
    width / Math.min(aspectRatio, MAX_ASPECT_RATIO),
    appWindow.height * MAX_WINDOW_HEIGHT_FRACTION,
  );
  return { width, height };
}
