import {
  getRawNonce,
  syncValueSchemas,
  type SyncValues,
} from '@dental-photo-journal/sync-protocol';

import { createEmitter } from '../../src/services/subscription';
import {
  SyncError,
  type SyncBackend,
  type SyncChangeListener,
  type SyncErrorReason,
  type SyncRequest,
} from '../../src/services/syncBackend';

/** What the server would hold. Two fakes that share it are two devices on one server. */
export interface FakeSyncTables {
  valuesByAccountId: Map<string, Partial<SyncValues>>;
  accountIdsByToken: Map<string, string>;
}

export interface FakeSyncBackend extends SyncBackend {
  tables: FakeSyncTables;
  /** Every attempted request, such as `{ name: 'set prefs', deviceToken, body }`. */
  requests: { name: string; deviceToken: string; body?: object }[];
  /** While set, every request rejects with this reason. */
  failureReason: SyncErrorReason | null;
  /** Awaited while a request is in transit, to delay it or to act in the meantime. */
  onRequest: ((name: string, signal: AbortSignal) => Promise<void> | void) | null;
}

export function createFakeSyncBackend(
  tables: FakeSyncTables = { valuesByAccountId: new Map(), accountIdsByToken: new Map() },
): FakeSyncBackend {
  const { valuesByAccountId, accountIdsByToken } = tables;
  const changes = createEmitter<Parameters<SyncChangeListener>>();

  async function transmit(name: string, request: SyncRequest, body?: object): Promise<void> {
    const { deviceToken, signal } = request;
    if (!signal.aborted) {
      backend.requests.push({ name, deviceToken, body });
      await backend.onRequest?.(name, signal);
    }
    if (signal.aborted) throw new SyncError('unreachable');
    if (backend.failureReason) throw new SyncError(backend.failureReason);
  }

  function getAccount({ deviceToken }: SyncRequest): { id: string; values: Partial<SyncValues> } {
    const id = accountIdsByToken.get(deviceToken) ?? '';
    const values = valuesByAccountId.get(id);
    if (!values) throw new SyncError('unauthorized');
    return { id, values };
  }

  function assignAccount(deviceToken: string, accountId: string): void {
    accountIdsByToken.set(deviceToken, accountId);
    if (!valuesByAccountId.has(accountId)) valuesByAccountId.set(accountId, {});
  }

  const backend: FakeSyncBackend = {
    tables,
    requests: [],
    failureReason: null,
    onRequest: null,
    store: {
      async get(key, request) {
        await transmit(`get ${key}`, request);
        return getAccount(request).values[key] ?? null;
      },
      async set(key, value, request) {
        await transmit(`set ${key}`, request, value);
        if (!syncValueSchemas[key].safeParse(value).success) throw new SyncError('invalidValue');
        getAccount(request).values[key] = value;
        changes.emit(key, value);
      },
      async remove(key, request) {
        await transmit(`remove ${key}`, request);
        Reflect.deleteProperty(getAccount(request).values, key);
        changes.emit(key, null);
      },
      subscribe: changes.subscribe,
    },
    async registerDevice(request) {
      await transmit('registerDevice', request);
      const { deviceToken } = request;
      if (!accountIdsByToken.has(deviceToken)) assignAccount(deviceToken, deviceToken);
    },
    async linkDevice(link, request) {
      await transmit('linkDevice', request, link);
      getAccount(request);
      const { userId, rawNonce } = JSON.parse(link.idToken) as Record<string, string>;
      if (rawNonce !== getRawNonce(request.deviceToken)) throw new SyncError('unauthorized');
      valuesByAccountId.delete(request.deviceToken);
      assignAccount(request.deviceToken, `${link.provider}:${userId}`);
    },
    async unlinkDevice(request) {
      await transmit('unlinkDevice', request);
      getAccount(request);
      valuesByAccountId.delete(request.deviceToken);
      accountIdsByToken.delete(request.deviceToken);
    },
    async deleteAccount(request) {
      await transmit('deleteAccount', request);
      const { id } = getAccount(request);
      valuesByAccountId.delete(id);
      for (const [deviceToken, accountId] of accountIdsByToken) {
        if (accountId === id) accountIdsByToken.delete(deviceToken);
      }
    },
  };
  return backend;
}
