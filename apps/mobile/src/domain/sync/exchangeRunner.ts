import type { DomainContext } from '../domainContext';
import type { SerialQueue } from '../operations/serialQueue';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { sendQueuedRequests } from './deviceToken';
import { uploadChanges } from './exchangeValues';
import type { SyncContext } from './syncContext';
import { isSyncAllowed, type ExchangeStatus } from './syncStatus';

export const UPLOAD_DEBOUNCE_MS = 2000;

export type Exchange = (syncContext: SyncContext, signal: AbortSignal) => Promise<void>;

/** Decides whether and when requests are made. Its snapshot is the latest exchange's outcome. */
export interface ExchangeRunner extends SnapshotSource<ExchangeStatus> {
  /** Resolves with whether `exchange` ran to its end. After a failure local values stay pending. */
  runExchange(exchange: Exchange): Promise<boolean>;
  /** The only requests that are allowed with sync off. Those that fail stay queued. */
  retryQueuedRequests(): void;
  scheduleUpload(): void;
  /** Starts the scheduled upload now, if there is one. */
  flushUpload(): void;
  abortExchanges(): void;
  resetStatus(): void;
}

/** `syncContext` is null in a build without a sync server. */
export function createExchangeRunner(
  { networkMonitor, settings }: Pick<DomainContext, 'networkMonitor' | 'settings'>,
  syncContext: SyncContext | null,
  queue: SerialQueue,
): ExchangeRunner {
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<ExchangeStatus>('upToDate');
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;

  function runExchange(exchange: Exchange): Promise<boolean> {
    return queue.run(async (signal) => {
      if (!syncContext || signal.aborted || !isSyncAllowed(settings.getSnapshot())) return false;
      if (networkMonitor.getConnectionType() === 'offline') {
        setSnapshot('offline');
        return false;
      }
      setSnapshot('syncing');
      try {
        await exchange(syncContext, signal);
        setSnapshot('upToDate');
        return true;
      } catch {
        setSnapshot('failed');
        return false;
      }
    });
  }

  function cancelScheduledUpload(): void {
    clearTimeout(uploadTimer);
    uploadTimer = undefined;
  }

  function flushUpload(): void {
    if (uploadTimer === undefined) return;
    cancelScheduledUpload();
    void runExchange(uploadChanges);
  }

  return {
    getSnapshot,
    subscribe,
    runExchange,
    retryQueuedRequests() {
      if (!syncContext) return;
      queue.run((signal) => sendQueuedRequests(syncContext, signal)).catch(() => undefined);
    },
    scheduleUpload() {
      cancelScheduledUpload();
      if (!syncContext || !isSyncAllowed(settings.getSnapshot())) return;
      uploadTimer = setTimeout(flushUpload, UPLOAD_DEBOUNCE_MS);
    },
    flushUpload,
    abortExchanges() {
      cancelScheduledUpload();
      queue.abortAll();
    },
    resetStatus: () => setSnapshot('upToDate'),
  };
}
