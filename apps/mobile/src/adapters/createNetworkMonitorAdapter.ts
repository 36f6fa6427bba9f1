import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '../services/networkMonitor';
import { createEmitter } from '../services/subscription';

function toConnectionType(state: NetInfoState): ConnectionType | null {
  if (state.isConnected === null) return null;
  if (!state.isConnected) return 'offline';
  // Android flags a phone's hotspot, or a VPN over cellular, as expensive.
  const isMetered =
    state.type === NetInfoStateType.cellular || state.details?.isConnectionExpensive;
  return isMetered ? 'cellular' : 'unmetered';
}

export function createNetworkMonitorAdapter(): NetworkMonitor {
  const changes = createEmitter<[ConnectionType]>();
  let currentType: ConnectionType | null = null;

  // By default NetInfo polls a Google URL on iOS. This must precede every other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const connectionType = toConnectionType(state);
    if (connectionType === null || connectionType === currentType) return;
    currentType = connectionType;
    changes.emit(connectionType);
  });

  return { getConnectionType: () => currentType, subscribe: changes.subscribe };
}
