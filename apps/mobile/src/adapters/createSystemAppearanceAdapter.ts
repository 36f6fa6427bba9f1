import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '../services/systemAppearance';

export function createSystemAppearanceAdapter(): SystemAppearance {
  return {
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    setBackgroundColor: setBackgroundColorAsync,
  };
}
