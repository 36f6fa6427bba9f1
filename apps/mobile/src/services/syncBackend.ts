import type { LinkRequest, SyncKey, SyncValues } from '@dental-photo-journal/sync-protocol';

import type { Unsubscribe } from './subscription';

export interface SyncRequest {
  deviceToken: string;
  signal: AbortSignal;
}

export type SyncChangeListener = (key: SyncKey, value: SyncValues[SyncKey] | null) => void;

/** The values of the account to which `deviceToken` belongs. */
export interface SyncStore {
  get<Key extends SyncKey>(key: Key, request: SyncRequest): Promise<SyncValues[Key] | null>;
  set<Key extends SyncKey>(key: Key, value: SyncValues[Key], request: SyncRequest): Promise<void>;
  remove(key: SyncKey, request: SyncRequest): Promise<void>;
  /**
   * Reports each `set` and `remove` that the server has acknowledged. The server pushes nothing,
   * so another device's change is seen by the next `get`.
   */
  subscribe(listener: SyncChangeListener): Unsubscribe;
}

/** Every request rejects with `SyncError`. */
export interface SyncBackend {
  store: SyncStore;
  /** Creates an anonymous account, unless `deviceToken` is already registered. */
  registerDevice(request: SyncRequest): Promise<void>;
  linkDevice(link: LinkRequest, request: SyncRequest): Promise<void>;
  unlinkDevice(request: SyncRequest): Promise<void>;
  deleteAccount(request: SyncRequest): Promise<void>;
}

export type SyncErrorReason =
  'unreachable' | 'quotaExceeded' | 'unauthorized' | 'notFound' | 'invalidValue';

export class SyncError extends Error {
  override readonly name = 'SyncError';

  constructor(
    readonly reason: SyncErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Sync request failed: reason=${reason}`, options);
  }
}

export function isSyncError(error: unknown, reason: SyncErrorReason): boolean {
  return error instanceof SyncError && error.reason === reason;
}
