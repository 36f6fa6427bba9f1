import { useMemo } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { DownloadSummary } from '../../domain/modelAssets/summarizeDownloads';

interface SizeFormatter {
  /** "1.9 GB" */
  formatSize: (bytes: number) => string;
  /** "0.8 of 1.9 GB" */
  formatProgress: (summary: DownloadSummary) => string;
}

/** Decimal gigabytes, as both platforms' storage settings show them. */
export function useSizeFormatter(): SizeFormatter {
  const { deviceInfo } = useSharedState();
  return useMemo(() => {
    const numberFormat = new Intl.NumberFormat(deviceInfo.getLocale().languageTag, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    const formatSize = (bytes: number): string => `${numberFormat.format(bytes / 1e9)} GB`;
    return {
      formatSize,
      formatProgress: ({ storedBytes, bytes }) =>
        `${numberFormat.format(storedBytes / 1e9)} of ${formatSize(bytes)}`,
    };
  }, [deviceInfo]);
}
