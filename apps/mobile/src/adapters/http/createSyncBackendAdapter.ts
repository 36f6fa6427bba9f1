import { syncPaths, syncValueSchemas } from '@dental-photo-journal/sync-protocol';
import * as z from 'zod/mini';

import { createEmitter } from '../../services/subscription';
import {
  SyncError,
  type SyncBackend,
  type SyncChangeListener,
  type SyncErrorReason,
  type SyncRequest,
} from '../../services/syncBackend';

const REQUEST_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const ERROR_REASONS_BY_STATUS: Partial<Record<number, SyncErrorReason>> = {
  400: 'invalidValue',
  401: 'unauthorized',
  404: 'notFound',
  413: 'quotaExceeded',
  429: 'quotaExceeded',
};

/** Throws unless `serverUrl` uses HTTPS or is a loopback address. */
export function createSyncBackendAdapter(
  serverUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): SyncBackend {
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(`The sync server's URL must use HTTPS: serverUrl=${serverUrl}`);
  }
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const changes = createEmitter<Parameters<SyncChangeListener>>();

  /** Resolves with the response's JSON for a GET, and otherwise with null. */
  async function sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    path: string,
    { deviceToken, signal }: SyncRequest,
    body?: object,
  ): Promise<unknown> {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        credentials: 'omit',
        signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
        headers: {
          authorization: `Bearer ${deviceToken}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      });
      if (method === 'GET' && response.status === 200) return await response.json();
      // Any other success status comes from something else, such as a captive portal.
      if (response.status === 204) return null;
      throw new SyncError(ERROR_REASONS_BY_STATUS[response.status] ?? 'unreachable');
    } catch (error) {
      throw error instanceof SyncError ? error : new SyncError('unreachable', { cause: error });
    }
  }

  return {
    store: {
      async get(key, request) {
        const body = await sendRequest('GET', syncPaths[key], request);
        const { value } = parseValue(z.object({ value: z.unknown() }), body);
        return value === null ? null : parseValue(syncValueSchemas[key], value);
      },
      async set(key, value, request) {
        // Validating here keeps a field that the server would refuse from leaving the device.
        await sendRequest('PUT', syncPaths[key], request, parseValue(syncValueSchemas[key], value));
        changes.emit(key, value);
      },
      async remove(key, request) {
        await sendRequest('DELETE', syncPaths[key], request);
        changes.emit(key, null);
      },
      subscribe: changes.subscribe,
    },
    async registerDevice(request) {
      await sendRequest('PUT', syncPaths.device, request, {});
    },
    async linkDevice(link, request) {
      await sendRequest('PUT', syncPaths.link, request, link);
    },
    async unlinkDevice(request) {
      await sendRequest('DELETE', syncPaths.device, request);
    },
    async deleteAccount(request) {
      await sendRequest('DELETE', syncPaths.account, request);
    },
  };
}

function parseValue<Value>(schema: z.ZodMiniType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new SyncError('invalidValue', { cause: result.error });
  return result.data;
}
