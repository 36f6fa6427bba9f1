import type { Settings } from '../settings/settings';
import type { Credentials } from './credentials';
import type { SyncState } from './syncState';

/** The outcome of the latest exchange with the server. */
export type ExchangeStatus = 'syncing' | 'upToDate' | 'offline' | 'failed';

export type SyncStatus = ExchangeStatus | 'unavailable' | 'off' | 'notLinked';

interface SyncStatusInputs {
  hasBackend: boolean;
  settings: Settings;
  credentials: Credentials | null;
  state: SyncState;
  exchangeStatus: ExchangeStatus;
}

export function isSyncAllowed({ syncOn, disclaimerAcceptedAt }: Settings): boolean {
  return syncOn && disclaimerAcceptedAt !== null;
}

export function getSyncStatus(inputs: SyncStatusInputs): SyncStatus {
  const { hasBackend, settings, credentials, state, exchangeStatus } = inputs;
  if (!hasBackend) return 'unavailable';
  if (!isSyncAllowed(settings)) return 'off';
  if (exchangeStatus === 'syncing') return 'syncing';
  if (state.isSuspended || (credentials?.identity && !credentials.device.isLinked)) {
    return 'notLinked';
  }
  const hasUnsentChanges = state.editedPreferenceNames.length > 0 || state.pendingNote !== null;
  return exchangeStatus === 'upToDate' && hasUnsentChanges ? 'syncing' : exchangeStatus;
}
