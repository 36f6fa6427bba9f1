import { continueNoteSchema, preferencesSchema } from '@dental-photo-journal/sync-protocol';
import * as z from 'zod/mini';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue } from '../storage/storedValue';
import { preferenceNameSchema, type PreferenceName } from './preferences';

const SYNC_STATE_KEY = 'syncState';

const syncStateSchema = z.object({
  /** Changed on this device and not yet acknowledged by the server. */
  editedPreferenceNames: z.array(preferenceNameSchema),
  pendingNote: z.nullable(continueNoteSchema),
  sentValues: z.object({
    prefs: z.nullable(preferencesSchema),
    continue: z.nullable(continueNoteSchema),
  }),
  /** Saved before the request, so that a note whose response was lost still counts as our own. */
  attemptedNoteUpdatedAt: z.nullable(z.string()),
  dismissedNoteUpdatedAt: z.nullable(z.string()),
  /** The server no longer knew the device's token. Nothing is uploaded until the next edit. */
  isSuspended: z.boolean(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

const INITIAL_SYNC_STATE: SyncState = {
  editedPreferenceNames: [],
  pendingNote: null,
  sentValues: { prefs: null, continue: null },
  attemptedNoteUpdatedAt: null,
  dismissedNoteUpdatedAt: null,
  isSuspended: false,
};

export interface SyncStateStore extends SnapshotSource<SyncState> {
  update(changes: Partial<SyncState>): void;
  recordEdit(names: readonly PreferenceName[]): void;
  clearSentValues(): void;
  /** For sign-out. Keeps unsent edits, and which notes the user has already seen. */
  clearAccount(): void;
  reset(): void;
}

export function createSyncStateStore(keyValueStore: KeyValueStore): SyncStateStore {
  const storedState = createStoredValue(keyValueStore, SYNC_STATE_KEY, syncStateSchema);
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore(
    storedState.read() ?? INITIAL_SYNC_STATE,
  );

  function update(changes: Partial<SyncState>): void {
    const state = { ...getSnapshot(), ...changes };
    storedState.write(state);
    setSnapshot(state);
  }

  return {
    getSnapshot,
    subscribe,
    update,
    recordEdit(names) {
      const editedNames = new Set([...getSnapshot().editedPreferenceNames, ...names]);
      update({ editedPreferenceNames: [...editedNames], isSuspended: false });
    },
    clearSentValues() {
      const { sentValues } = getSnapshot();
      if (sentValues.prefs || sentValues.continue) {
        update({ sentValues: INITIAL_SYNC_STATE.sentValues });
      }
    },
    clearAccount() {
      const { pendingNote, sentValues, isSuspended } = INITIAL_SYNC_STATE;
      update({ pendingNote, sentValues, isSuspended });
    },
    reset() {
      storedState.remove();
      setSnapshot(INITIAL_SYNC_STATE);
    },
  };
}
