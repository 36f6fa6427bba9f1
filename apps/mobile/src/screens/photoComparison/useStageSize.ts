import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppWindow } from '../../appWindow/appWindow';
import type { ImageSize } from '../../services/imageProcessor';

/** Leaves the controls below the photos in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

/** The area for photos of `aspectRatio`: as wide as the window, and no taller than they need. */
export function useStageSize(aspectRatio: number): ImageSize {
  const appWindow = useAppWindow();
  const insets = useSafeAreaInsets();
  const width = appWindow.width - insets.left - insets.right;
  const height = Math.min(width / aspectRatio, appWindow.height * MAX_WINDOW_HEIGHT_FRACTION);
  return { width, height };
}
