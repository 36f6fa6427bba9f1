import type { SyncBackend } from '../../services/syncBackend';
import type { DomainContext } from '../domainContext';
import type { CredentialStore } from './credentials';
import type { PreferenceTracker } from './preferenceTracker';
import type { SyncStateStore } from './syncState';

/** What the functions that call the sync server depend on. */
export interface SyncContext extends Pick<DomainContext, 'randomSource'> {
  backend: SyncBackend;
  credentials: CredentialStore;
  preferences: PreferenceTracker;
  state: SyncStateStore;
}
