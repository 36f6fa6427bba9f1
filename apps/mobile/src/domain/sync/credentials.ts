import { deviceTokenSchema } from '@dental-photo-journal/sync-protocol';
import * as z from 'zod/mini';

import { KEYCHAIN_ITEM_NAMES, type KeychainItemName } from '../../services/keychain';
import type { Identity } from '../../services/signInProvider';
import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';

/** In the documents directory. Delete All keeps it. */
const INSTALL_MARKER_PATH = 'install-marker';

const identitySchema = z.object({
  userId: z.string(),
  name: z.nullable(z.string()),
  email: z.nullable(z.string()),
});

// One keychain item, so that dropping the token and queueing its last request is a single write.
const deviceSchema = z.object({
  token: z.nullable(deviceTokenSchema),
  /** Whether `token` belongs to the signed-in user's account and not to an anonymous one. */
  isLinked: z.boolean(),
  queuedRequests: z.array(
    z.object({ method: z.enum(['unlinkDevice', 'deleteAccount']), deviceToken: deviceTokenSchema }),
  ),
});

export type SyncDevice = z.infer<typeof deviceSchema>;

export interface Credentials {
  identity: Identity | null;
  device: SyncDevice;
}

const UNREGISTERED_DEVICE: SyncDevice = { token: null, isLinked: false, queuedRequests: [] };

/** The snapshot is null until the keychain has been read. Calls must not overlap. */
export interface CredentialStore extends SnapshotSource<Credentials | null> {
  load(): Promise<Credentials>;
  setIdentity(identity: Identity | null): Promise<void>;
  updateDevice(changes: Partial<SyncDevice>): Promise<void>;
}

export function createCredentialStore({
  keychain,
  documentFiles,
}: Pick<DomainContext, 'keychain' | 'documentFiles'>): CredentialStore {
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<Credentials | null>(null);

  /** iOS keeps keychain items when the app is uninstalled; the marker file goes with the app. */
  async function removeItemsOfPreviousInstall(): Promise<void> {
    if (documentFiles.hasFile(INSTALL_MARKER_PATH)) return;
    for (const name of KEYCHAIN_ITEM_NAMES) await keychain.removeItem(name);
    documentFiles.writeText(INSTALL_MARKER_PATH, '');
  }

  async function readItem<Value>(
    name: KeychainItemName,
    schema: z.ZodMiniType<Value>,
  ): Promise<Value | null> {
    const json = await keychain.getItem(name);
    try {
      return json === null ? null : z.parse(schema, JSON.parse(json));
    } catch {
      // Signing in again restores it, whereas an error here would block sign-in and Delete All.
      return null;
    }
  }

  async function load(): Promise<Credentials> {
    const loadedCredentials = getSnapshot();
    if (loadedCredentials) return loadedCredentials;
    await removeItemsOfPreviousInstall();
    const credentials = {
      identity: await readItem('identity', identitySchema),
      device: (await readItem('syncDevice', deviceSchema)) ?? UNREGISTERED_DEVICE,
    };
    setSnapshot(credentials);
    return credentials;
  }

  return {
    getSnapshot,
    subscribe,
    load,
    async setIdentity(identity) {
      const credentials = await load();
      if (identity) await keychain.setItem('identity', JSON.stringify(identity));
      else await keychain.removeItem('identity');
      setSnapshot({ ...credentials, identity });
    },
    async updateDevice(changes) {
      const credentials = await load();
      const device = { ...credentials.device, ...changes };
      const isEmpty = device.token === null && device.queuedRequests.length === 0;
      if (isEmpty) await keychain.removeItem('syncDevice');
      else await keychain.setItem('syncDevice', JSON.stringify(device));
      setSnapshot({ ...credentials, device });
    },
  };
}

/** Apple supplies the name and e-mail at the first sign-in only, so null never replaces them. */
export function mergeIdentity(stored: Identity | null, received: Identity): Identity {
  if (stored?.userId !== received.userId) return received;
  return { ...stored, name: received.name ?? stored.name, email: received.email ?? stored.email };
}
