import { totalMemory } from 'expo-device';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../services/deviceInfo';

export function createDeviceInfoAdapter(): DeviceInfo {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    getLocale() {
      const [{ languageTag, regionCode, currencyCode }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        regionCode,
        currencyCode,
        uses24HourClock: uses24hourClock,
        // expo-localization numbers the weekdays from 1.
        firstWeekdayIndex: firstWeekday === null ? 0 : firstWeekday - 1,
      };
    },
    getTotalMemoryBytes: () => totalMemory,
    // Unlike `Paths.availableDiskSpace`, this counts the space that iOS can purge.
    getFreeStorageBytes: () => getFreeDiskStorageAsync(),
  };
}
