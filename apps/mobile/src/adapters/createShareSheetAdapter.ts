import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/shareSheet';

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    // With no anchor, the iPad popover points at the bottom center of the focused window.
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  };
}
