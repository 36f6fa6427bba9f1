import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type ThemeName } from './tokens';

interface Theme {
  themeName: ThemeName;
  isDark: boolean;
  colors: Colors;
}

const ThemeNameContext = createContext<ThemeName>('light');

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}

export function useTheme(): Theme {
  const themeName = use(ThemeNameContext);
  return { themeName, isDark: themeName !== 'light', colors: palettes[themeName] };
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Record<ThemeName, Styles> = {
    light: buildStyles(palettes.light),
    dark: buildStyles(palettes.dark),
    viewer: buildStyles(palettes.viewer),
  };
  return function useStyles() {
    return styleSheets[use(ThemeNameContext)];
  };
}
