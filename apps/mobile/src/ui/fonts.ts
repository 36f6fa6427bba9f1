import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

import { fontFamilies } from './tokens';

/** The argument of expo-font's `useFonts`. */
export const fontSources = {
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.semibold]: Figtree_600SemiBold,
  [fontFamilies.serif]: Newsreader_500Medium,
};
