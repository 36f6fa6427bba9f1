import type { ContinueNote } from '@dental-photo-journal/sync-protocol';

import type { Identity } from '../../services/signInProvider';
import { SyncError } from '../../services/syncBackend';
import type { DomainContext } from '../domainContext';
import { createSerialQueue } from '../operations/serialQueue';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createAccountManager, type SignInResult } from './accountManager';
import { createContinueNote } from './continueNote';
import { createCredentialStore } from './credentials';
import { createExchangeRunner, type Exchange } from './exchangeRunner';
import { downloadValues, removeValues, uploadChanges } from './exchangeValues';
import { createPreferenceTracker } from './preferenceTracker';
import { createSyncStateStore, type SyncState } from './syncState';
import { getSyncStatus, isSyncAllowed, type SyncStatus } from './syncStatus';

export interface SyncSnapshot {
  status: SyncStatus;
  identity: Identity | null;
  continueOffer: ContinueNote | null;
  sentValues: SyncState['sentValues'];
}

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

export function createSyncController(context: SyncControllerContext): SyncController {
  const { appLifecycle, networkMonitor, randomSource, settings, signInProvider } = context;
  const backend = context.syncBackend;
  const credentials = createCredentialStore(context);
  const preferences = createPreferenceTracker(settings);
  const state = createSyncStateStore(context.keyValueStore);
  const syncContext = backend && { backend, credentials, preferences, randomSource, state };
  // All keychain and server work goes through this queue, so no two tasks interleave.
  const queue = createSerialQueue();
  const runner = createExchangeRunner(context, syncContext, queue);

  let previousSettings = settings.getSnapshot();
  let continueOffer: ContinueNote | null = null;

  const createSnapshot = (): SyncSnapshot => ({
    status: getSyncStatus({
      hasBackend: backend !== null,
      settings: settings.getSnapshot(),
      credentials: credentials.getSnapshot(),
      state: state.getSnapshot(),
      exchangeStatus: runner.getSnapshot(),
    }),
    identity: credentials.getSnapshot()?.identity ?? null,
    continueOffer,
    sentValues: state.getSnapshot().sentValues,
  });
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore(createSnapshot());
  const publishSnapshot = (): void => setSnapshot(createSnapshot());

  const exchangeAllValues: Exchange = async (taskContext, signal) => {
    continueOffer = await downloadValues(taskContext, signal);
    await uploadChanges(taskContext, signal);
  };

  const account = createAccountManager(context, {
    credentials,
    queue,
    runner,
    state,
    exchangeAllValues,
    onLeaveAccount() {
      continueOffer = null;
    },
  });

  async function syncNow(): Promise<void> {
    runner.retryQueuedRequests();
    await runner.runExchange(exchangeAllValues);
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
      runner.scheduleUpload();
    }
    if (hasNavigated && isSyncAllowed(current) && !state.getSnapshot().isSuspended) {
      dismissContinueOffer();
      state.update({ pendingNote: createContinueNote(context, current.lastTab) });
      runner.scheduleUpload();
    }
    if (isSyncAllowed(current) && !wasAllowed) {
      state.update({ isSuspended: false });
      void syncNow();
    }
    if (!isSyncAllowed(current) && wasAllowed) {
      runner.abortExchanges();
      continueOffer = null;
      if (state.getSnapshot().pendingNote) state.update({ pendingNote: null });
      runner.retryQueuedRequests();
    }
    publishSnapshot();
  }

  function start(): void {
    // A pending Delete All may have reset the settings since this controller was created.
    preferences.takeEditedNames();
    previousSettings = settings.getSnapshot();
    publishSnapshot();

    credentials.subscribe(publishSnapshot);
    state.subscribe(publishSnapshot);
    runner.subscribe(publishSnapshot);
    settings.subscribe(handleSettingsChange);
    backend?.store.subscribe((key, value) => {
      state.update({ sentValues: { ...state.getSnapshot().sentValues, [key]: value } });
    });
    networkMonitor.subscribe((connectionType) => {
      if (connectionType !== 'offline' && runner.getSnapshot() === 'offline') void syncNow();
    });
    appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active') void syncNow();
      // Timers do not fire in the background, and the user may be reaching for the other device.
      if (lifecycleState === 'background') runner.flushUpload();
    });

    // When the check fails the user stays signed in, and it runs again at the next launch.
    const checkRevocation = (): void => void account.signOutIfRevoked().catch(() => undefined);
    signInProvider.subscribeToRevocation(checkRevocation);
    checkRevocation();
    void syncNow();
  }

  return {
    getSnapshot,
    subscribe,
    start,
    syncNow,
    signIn: account.signIn,
    signOut: account.signOut,
    dismissContinueOffer,
    async removeSyncedValues() {
      if (!(await runner.runExchange(removeValues))) throw new SyncError('unreachable');
    },
    reset: account.deleteAccount,
  };
}
