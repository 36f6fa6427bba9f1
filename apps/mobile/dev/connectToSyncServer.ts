import { createSyncBackendAdapter } from '../src/adapters/http/createSyncBackendAdapter';
import type { SyncBackend } from '../src/services/syncBackend';
import type { FakeSignInProvider } from './fakes/createFakeSignInProvider';

/** Returns the HTTP backend, and makes `signInProvider` use ID tokens that the dev server accepts. */
export function connectToSyncServer(
  serverUrl: string,
  signInProvider: FakeSignInProvider,
): SyncBackend {
  signInProvider.createIdToken = async (subject, rawNonce) => {
    const query = new URLSearchParams({ subject, rawNonce });
    const response = await fetch(`${serverUrl}/dev/id-token?${query.toString()}`);
    return response.text();
  };
  return createSyncBackendAdapter(serverUrl);
}
