import type { DomainContext } from '../domainContext';
import { runIgnoringFailure } from '../operations/runIgnoringFailure';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createWakeLock } from '../operations/wakeLock';
import { createStoredValue } from '../storage/storedValue';
import { IDLE_ACTIVITY, type BackupActivity } from './backupActivity';
import { backupHistorySchema, type BackupHistory } from './backupReminder';

export interface BackupSnapshot {
  activity: BackupActivity;
  history: BackupHistory;
}

/** The current activity, kept in memory, and the backup history, which is persisted. */
export interface BackupStore extends SnapshotSource<BackupSnapshot> {
  /** Holds the wake lock while `activity` is running. */
  setActivity: (activity: BackupActivity) => void;
  recordBackup: (createdAt: Date) => void;
  dismissReminder: () => void;
  reset: () => void;
}

const EMPTY_HISTORY: BackupHistory = { savedAtMs: null, reminderDismissedAtMs: null };

export function createBackupStore({
  clock,
  keepAwake,
  keyValueStore,
}: Pick<DomainContext, 'clock' | 'keepAwake' | 'keyValueStore'>): BackupStore {
  const storedHistory = createStoredValue(keyValueStore, 'backupHistory', backupHistorySchema);
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<BackupSnapshot>({
    activity: IDLE_ACTIVITY,
    history: storedHistory.read() ?? EMPTY_HISTORY,
  });
  const wakeLock = createWakeLock(keepAwake, 'backup');

  function updateHistory(changes: Partial<BackupHistory>): void {
    const history = { ...getSnapshot().history, ...changes };
    storedHistory.write(history);
    setSnapshot({ ...getSnapshot(), history });
  }

  return {
    getSnapshot,
    subscribe,
    setActivity(activity) {
      setSnapshot({ ...getSnapshot(), activity });
      wakeLock.setIsHeld(activity.status === 'running');
    },
    recordBackup(createdAt) {
      const savedAtMs = Math.min(createdAt.getTime(), clock.getCurrentTime().getTime());
      // The backup is saved either way; at worst the reminder comes early.
      void runIgnoringFailure(() => updateHistory({ savedAtMs }));
    },
    dismissReminder: () =>
      updateHistory({ reminderDismissedAtMs: clock.getCurrentTime().getTime() }),
    reset: () => setSnapshot({ activity: IDLE_ACTIVITY, history: EMPTY_HISTORY }),
  };
}
