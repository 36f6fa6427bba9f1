import { DEVICE_TOKEN_BYTES, type LinkRequest } from '@dental-photo-journal/sync-protocol';

import type { RandomSource } from '../../services/randomSource';
import { isSyncError, type SyncRequest } from '../../services/syncBackend';
import { DEFAULT_SETTINGS } from '../settings/settings';
import type { CredentialStore, SyncDevice } from './credentials';
import { listChangedPreferences } from './preferences';
import type { SyncContext } from './syncContext';

export function generateDeviceToken(randomSource: RandomSource): string {
  const bytes = randomSource.generateBytes(DEVICE_TOKEN_BYTES);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function registerDevice(
  { backend, credentials }: SyncContext,
  request: SyncRequest,
): Promise<void> {
  await backend.registerDevice(request);
  await credentials.updateDevice({ token: request.deviceToken, isLinked: false });
}

export async function linkDevice(
  context: SyncContext,
  link: LinkRequest,
  request: SyncRequest,
): Promise<void> {
  const { backend, credentials, preferences, state } = context;
  // An upload may have registered another token since the nonce was derived from this one.
  const { token } = (await credentials.load()).device;
  if (token !== request.deviceToken) await retireDeviceToken(credentials, 'unlinkDevice');
  // A queued deletion that ran later would erase the account that is linked here.
  await sendQueuedRequests(context, request.signal);
  await registerDevice(context, request);
  await backend.linkDevice(link, request);
  // The account has not seen this device's choices. Its untouched defaults are not choices.
  state.recordEdit(listChangedPreferences(DEFAULT_SETTINGS, preferences.getLocal()));
  await credentials.updateDevice({ isLinked: true });
}

/** Drops the device's token and queues its last request. The next upload registers a new token. */
export async function retireDeviceToken(
  credentials: CredentialStore,
  method: SyncDevice['queuedRequests'][number]['method'],
): Promise<void> {
  const { token, queuedRequests } = (await credentials.load()).device;
  if (token === null) return;
  await credentials.updateDevice({
    token: null,
    isLinked: false,
    queuedRequests: [...queuedRequests, { method, deviceToken: token }],
  });
}

/** Sends the queued requests in order. Rejects at the first failure, and keeps the rest queued. */
export async function sendQueuedRequests(
  { backend, credentials }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const { queuedRequests } = (await credentials.load()).device;
  for (const [index, { method, deviceToken }] of queuedRequests.entries()) {
    try {
      await backend[method]({ deviceToken, signal });
    } catch (error) {
      const isAlreadyDone = isSyncError(error, 'unauthorized') || isSyncError(error, 'notFound');
      if (!isAlreadyDone) throw error;
    }
    await credentials.updateDevice({ queuedRequests: queuedRequests.slice(index + 1) });
  }
}
