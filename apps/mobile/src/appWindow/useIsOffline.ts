import { useSyncExternalStore } from 'react';

import { useSharedState } from './sharedState';

export function useIsOffline(): boolean {
  const { networkMonitor } = useSharedState();
  return useSyncExternalStore(
    networkMonitor.subscribe,
    () => networkMonitor.getConnectionType() === 'offline',
  );
}
