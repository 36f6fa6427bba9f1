import type { DeviceInfo } from '../../services/deviceInfo';

export interface Storefront {
  /** As written in the middle of a sentence. */
  name: string;
  termsUrl: string;
  subscriptionsUrl: string;
}

export const STOREFRONTS: Record<DeviceInfo['platform'], Storefront> = {
  ios: {
    name: 'the App Store',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    name: 'Google Play',
    termsUrl: 'https://play.google.com/about/play-terms/',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
