import type { DeviceInfo, DeviceLocale } from '../../src/services/deviceInfo';
import type { FakeDisk } from './createFakeDisk';

export interface FakeDeviceInfo extends DeviceInfo {
  locale: DeviceLocale;
  totalMemoryBytes: number | null;
}

export function createFakeDeviceInfo(
  disk: FakeDisk,
  platform: DeviceInfo['platform'],
): FakeDeviceInfo {
  const deviceInfo: FakeDeviceInfo = {
    platform,
    locale: {
      languageTag: 'en-US',
      regionCode: 'US',
      currencyCode: 'USD',
      uses24HourClock: false,
      firstWeekdayIndex: 0,
    },
    totalMemoryBytes: 8e9,
    getLocale: () => deviceInfo.locale,
    getTotalMemoryBytes: () => deviceInfo.totalMemoryBytes,
    getFreeStorageBytes: async () => disk.freeBytes,
  };
  return deviceInfo;
}
