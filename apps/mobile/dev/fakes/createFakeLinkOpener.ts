import type { LinkOpener } from '../../src/services/linkOpener';

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  appSettingsOpenCount: number;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    openedUrls: [],
    appSettingsOpenCount: 0,
    async openUrl(url) {
      linkOpener.openedUrls.push(url);
    },
    async openAppSettings() {
      linkOpener.appSettingsOpenCount += 1;
    },
  };
  return linkOpener;
}
