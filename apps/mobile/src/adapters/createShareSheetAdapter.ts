import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { getIosModule } from '../../modules/journal-platform';
import type { ShareSheet } from '../services/shareSheet';

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareText(text) {
      // `Share` presents in the first active scene, which on iPad can be another window.
      if (Platform.OS === 'ios' && Platform.isPad) await getIosModule().shareTextInKeyWindow(text);
      else await Share.share({ message: text });
    },
    // With no anchor, the iPad popover points at the bottom center of the focused window.
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  };
}
