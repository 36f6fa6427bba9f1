import { getRawNonce, type ContinueNote } from '@dental-photo-journal/sync-protocol';

import type { Identity } from '../../services/signInProvider';
import { SyncError } from '../../services/syncBackend';
import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createContinueNote } from './continueNote';
import { createCredentialStore, mergeIdentity } from './credentials';
import {
  generateDeviceToken,
  linkDevice,
  retireDeviceToken,
  sendQueuedRequests,
} from './deviceToken';
import { downloadValues, removeValues, uploadChanges } from './exchangeValues';
import { createPreferenceTracker } from './preferenceTracker';
import { createSerialQueue } from './serialQueue';
import type { SyncContext } from './syncContext';
import { createSyncStateStore, type SyncState } from './syncState';
import { getSyncStatus, isSyncAllowed, type ExchangeStatus, type SyncStatus } from './syncStatus';

export const UPLOAD_DEBOUNCE_MS = 2000;

export interface SyncSnapshot {
  status: SyncStatus;
  identity: Identity | null;
  continueOffer: ContinueNote | null;
  sentValues: SyncState['sentValues'];
}

type SignInResult = 'linked' | 'notLinked' | 'cancelled';

export interface SyncController extends SnapshotSource<SyncSnapshot> {
  /** Call once at launch. It returns at once and syncs in the background. */
  start(): void;
  syncNow(): Promise<void>;
  /** Also links a signed-in device again. Rejects only if the provider or the keychain fails. */
  signIn(): Promise<SignInResult>;
  signOut(): Promise<void>;
  dismissContinueOffer(): void;
  /** Removes both values from the server. Rejects if the server was not reached. */
  removeSyncedValues(): Promise<void>;
  /**
   * For Delete All, before settings are reset. Aborts and awaits pending writes, removes Identity
   * and the token, and queues the account's deletion in the keychain, where it outlives the reset.
   */
  reset(): Promise<void>;
}

type SyncControllerContext = Pick<
  DomainContext,
  | 'appLifecycle'
  | 'clock'
  | 'database'
  | 'documentFiles'
  | 'keychain'
  | 'keyValueStore'
  | 'networkMonitor'
  | 'randomSource'
  | 'settings'
  | 'signInProvider'
  | 'syncBackend'
>;

type ServerTask = (syncContext: SyncContext, signal: AbortSignal) => Promise<void>;

export function createSyncController(context: SyncControllerContext): SyncController {
  const { appLifecycle, networkMonitor, randomSource, settings, signInProvider } = context;
  const backend = context.syncBackend;
  const credentials = createCredentialStore(context);
  const preferences = createPreferenceTracker(settings);
  const state = createSyncStateStore(context.keyValueStore);
  const syncContext = backend && { backend, credentials, preferences, randomSource, state };
  // All keychain and server work goes through this queue, so no two tasks interleave.
  const queue = createSerialQueue();

  let previousSettings = settings.getSnapshot();
  let exchangeStatus: ExchangeStatus = 'upToDate';
  let continueOffer: ContinueNote | null = null;
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  let resetCount = 0;

  const createSnapshot = (): SyncSnapshot => ({
    status: getSyncStatus({
      hasBackend: backend !== null,
      settings: settings.getSnapshot(),
      credentials: credentials.getSnapshot(),
      state: state.getSnapshot(),
      exchangeStatus,
    }),
    identity: credentials.getSnapshot()?.identity ?? null,
    continueOffer,
    sentValues: state.getSnapshot().sentValues,
  });
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore(createSnapshot());
  const publishSnapshot = (): void => setSnapshot(createSnapshot());

  function setExchangeStatus(status: ExchangeStatus): void {
    exchangeStatus = status;
    publishSnapshot();
  }

  /** Resolves with whether `task` ran to its end. After a failure local values stay pending. */
  function runExchange(task: ServerTask): Promise<boolean> {
    return queue.run(async (signal) => {
      if (!syncContext || signal.aborted || !isSyncAllowed(settings.getSnapshot())) return false;
      if (networkMonitor.getConnectionType() === 'offline') {
        setExchangeStatus('offline');
        return false;
      }
      setExchangeStatus('syncing');
      try {
        await task(syncContext, signal);
        setExchangeStatus('upToDate');
        return true;
      } catch {
        setExchangeStatus('failed');
        return false;
      }
    });
  }

  /** The only requests that are allowed with sync off. Those that fail stay queued. */
  function retryQueuedRequests(): void {
    if (!syncContext) return;
    queue.run((signal) => sendQueuedRequests(syncContext, signal)).catch(() => undefined);
  }

  const exchangeAllValues: ServerTask = async (taskContext, signal) => {
    continueOffer = await downloadValues(taskContext, signal);
    await uploadChanges(taskContext, signal);
  };

  async function syncNow(): Promise<void> {
    retryQueuedRequests();
    await runExchange(exchangeAllValues);
  }

  function cancelScheduledUpload(): void {
    clearTimeout(uploadTimer);
    uploadTimer = undefined;
  }

  function uploadNow(): void {
    cancelScheduledUpload();
    void runExchange(uploadChanges);
  }

  function scheduleUpload(): void {
    cancelScheduledUpload();
    if (!backend || !isSyncAllowed(settings.getSnapshot())) return;
    uploadTimer = setTimeout(uploadNow, UPLOAD_DEBOUNCE_MS);
  }

  function abortExchanges(): void {
    cancelScheduledUpload();
    queue.abortAll();
  }

  function dismissContinueOffer(): void {
    if (continueOffer === null) return;
    const { updatedAt } = continueOffer;
    continueOffer = null;
    state.update({ dismissedNoteUpdatedAt: updatedAt });
  }

  function handleSettingsChange(): void {
    const current = settings.getSnapshot();
    const wasAllowed = isSyncAllowed(previousSettings);
    const hasNavigated = current.lastTab !== previousSettings.lastTab;
    const editedNames = preferences.takeEditedNames();
    previousSettings = current;

    // Delete All's return to the default settings is not an edit.
    if (editedNames.length > 0 && current.disclaimerAcceptedAt !== null) {
      state.recordEdit(editedNames);
      scheduleUpload();
    }
    if (hasNavigated && isSyncAllowed(current) && !state.getSnapshot().isSuspended) {
      dismissContinueOffer();
      state.update({ pendingNote: createContinueNote(context, current.lastTab) });
      scheduleUpload();
    }
    if (isSyncAllowed(current) && !wasAllowed) {
      state.update({ isSuspended: false });
      void syncNow();
    }
    if (!isSyncAllowed(current) && wasAllowed) {
      abortExchanges();
      continueOffer = null;
      if (state.getSnapshot().pendingNote) state.update({ pendingNote: null });
      retryQueuedRequests();
    }
    publishSnapshot();
  }

  async function signIn(): Promise<SignInResult> {
    const initialResetCount = resetCount;
    const { device } = credentials.getSnapshot() ?? (await queue.run(credentials.load));
    const deviceToken = device.token ?? generateDeviceToken(randomSource);
    const credential = await signInProvider.signIn(getRawNonce(deviceToken));
    if (credential === null || resetCount !== initialResetCount) return 'cancelled';

    abortExchanges();
    await queue.run(async () => {
      const { identity } = await credentials.load();
      await credentials.setIdentity(mergeIdentity(identity, credential.identity));
    });
    if (resetCount !== initialResetCount) return 'cancelled';

    settings.update({ syncOn: true });
    const link = { provider: signInProvider.name, idToken: credential.idToken };
    await runExchange(async (taskContext, signal) => {
      await linkDevice(taskContext, link, { deviceToken, signal });
      await exchangeAllValues(taskContext, signal);
    });
    return credentials.getSnapshot()?.device.isLinked ? 'linked' : 'notLinked';
  }

  async function leaveAccount(method: 'unlinkDevice' | 'deleteAccount'): Promise<void> {
    abortExchanges();
    await queue.run(async () => {
      await retireDeviceToken(credentials, method);
      await credentials.setIdentity(null);
      continueOffer = null;
      exchangeStatus = 'upToDate';
      if (method === 'deleteAccount') state.reset();
      else state.forgetAccount();
    });
    retryQueuedRequests();
  }

  async function signOutIfRevoked(): Promise<void> {
    const { identity } = await queue.run(credentials.load);
    if (identity && (await signInProvider.isCredentialRevoked(identity.userId))) {
      await leaveAccount('unlinkDevice');
    }
  }

  function start(): void {
    // A pending Delete All may have reset the settings since this controller was created.
    preferences.takeEditedNames();
    previousSettings = settings.getSnapshot();
    publishSnapshot();

    credentials.subscribe(publishSnapshot);
    state.subscribe(publishSnapshot);
    settings.subscribe(handleSettingsChange);
    backend?.store.subscribe((key, value) => {
      state.update({ sentValues: { ...state.getSnapshot().sentValues, [key]: value } });
    });
    networkMonitor.subscribe((connectionType) => {
      if (connectionType !== 'offline' && exchangeStatus === 'offline') void syncNow();
    });
    appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active') void syncNow();
      // Timers do not fire in the background, and the user may be reaching for the other device.
      if (lifecycleState === 'background' && uploadTimer !== undefined) uploadNow();
    });

    // When the check fails the user stays signed in, and it runs again at the next launch.
    const checkRevocation = (): void => void signOutIfRevoked().catch(() => undefined);
    signInProvider.subscribeToRevocation(checkRevocation);
    checkRevocation();
    void syncNow();
  }

  return {
    getSnapshot,
    subscribe,
    start,
    syncNow,
    signIn,
    signOut: () => leaveAccount('unlinkDevice'),
    dismissContinueOffer,
    async removeSyncedValues() {
      if (!(await runExchange(removeValues))) throw new SyncError('unreachable');
    },
    reset() {
      resetCount += 1;
      return leaveAccount('deleteAccount');
    },
  };
}
