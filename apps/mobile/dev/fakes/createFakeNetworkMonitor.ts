import type { ConnectionType, NetworkMonitor } from '../../src/services/networkMonitor';
import { createEmitter } from '../../src/services/subscription';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<[ConnectionType]>();
  let currentType: ConnectionType = 'unmetered';
  return {
    getConnectionType: () => currentType,
    subscribe: changes.subscribe,
    setConnectionType(connectionType) {
      currentType = connectionType;
      changes.emit(connectionType);
    },
  };
}
