import { useEffect } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';

/** Null until checked. A check loads the model's library, so none starts while `isNeeded` is false. */
export function useSystemModelAvailability(isNeeded = true): boolean | null {
  const { systemModelAvailability } = useSharedState();
  useEffect(() => {
    if (isNeeded) void systemModelAvailability.refreshAvailability();
  }, [isNeeded, systemModelAvailability]);
  return useSnapshot(systemModelAvailability);
}
