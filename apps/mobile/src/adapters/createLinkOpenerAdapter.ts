import { Linking } from 'react-native';

import type { LinkOpener } from '../services/linkOpener';

export function createLinkOpenerAdapter(): LinkOpener {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
