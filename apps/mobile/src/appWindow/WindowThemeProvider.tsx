import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorSchemeSetting, SystemAppearance } from '../services/systemAppearance';
import { ThemeProvider } from '../ui/theme';
import { palettes } from '../ui/tokens';

interface WindowThemeProviderProps {
  colorScheme: ColorSchemeSetting;
  systemAppearance: SystemAppearance;
  children: ReactNode;
}

export function WindowThemeProvider({
  colorScheme,
  systemAppearance,
  children,
}: WindowThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = colorScheme === 'system' ? systemThemeName : colorScheme;

  // The override applies to the windows that exist at the time, so each new window repeats it.
  useEffect(() => systemAppearance.setColorScheme(colorScheme), [systemAppearance, colorScheme]);
  useEffect(() => {
    void systemAppearance.setBackgroundColor(palettes[themeName].background);
  }, [systemAppearance, themeName]);

  return <ThemeProvider themeName={themeName}>{children}</ThemeProvider>;
}
