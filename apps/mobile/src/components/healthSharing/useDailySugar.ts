import { useCallback } from 'react';

import { useAsyncRead } from '../../appWindow/useAsyncRead';
import { useSetting } from '../../appWindow/useSetting';
import { useSharedState } from '../../appWindow/sharedState';

const NO_TOTALS: ReadonlyMap<string, number> = new Map();

/** Grams of sugar by local date. Empty while sharing is off or the health store cannot be read. */
export function useDailySugar(startDate: string, endDate: string): ReadonlyMap<string, number> {
  const { healthSharing } = useSharedState();
  const isOn = useSetting('healthSugar');
  const readTotals = useCallback(
    async () => (isOn ? healthSharing.readDailySugar(startDate, endDate) : null),
    [healthSharing, isOn, startDate, endDate],
  );
  const { value } = useAsyncRead(readTotals);
  return (isOn && value) || NO_TOTALS;
}
