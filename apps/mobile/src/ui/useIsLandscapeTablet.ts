import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { layout } from './tokens';

/** True in a window that has room for a photo and a column beside it. */
export function useIsLandscapeTablet(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width >= layout.minWideWidth && width > height;
}
