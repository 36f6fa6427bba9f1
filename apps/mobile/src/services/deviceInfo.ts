export interface DeviceLocale {
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  getLocale(): DeviceLocale;
  getTotalMemoryBytes(): number | null;
  getFreeStorageBytes(): Promise<number>;
}
