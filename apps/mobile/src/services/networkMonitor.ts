import type { Unsubscribe } from './subscription';

export type ConnectionType = 'offline' | 'cellular' | 'unmetered';

export interface NetworkMonitor {
  /** Returns null until the platform has reported the first state. */
  getConnectionType(): ConnectionType | null;
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
