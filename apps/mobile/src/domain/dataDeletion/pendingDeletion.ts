import type { KeyValueStore } from '../../services/keyValueStore';
import { SETTINGS_KEY } from '../settings/settingsStore';

const PENDING_DELETION_KEY = 'pendingDeletion';

export interface DeletionOptions {
  shouldRemoveModels: boolean;
}

export function readPendingDeletion(keyValueStore: KeyValueStore): DeletionOptions | null {
  const scope = keyValueStore.getString(PENDING_DELETION_KEY);
  return scope === null ? null : { shouldRemoveModels: scope === 'withModels' };
}

export function writePendingDeletion(keyValueStore: KeyValueStore, options: DeletionOptions): void {
  keyValueStore.setString(
    PENDING_DELETION_KEY,
    options.shouldRemoveModels ? 'withModels' : 'withoutModels',
  );
}

export function clearPendingDeletion(keyValueStore: KeyValueStore): void {
  keyValueStore.remove(PENDING_DELETION_KEY);
}

/** Removes every key but the settings and the pending flag, so that no feature can be forgotten. */
export function removeFeatureKeys(keyValueStore: KeyValueStore): void {
  for (const key of keyValueStore.listKeys()) {
    if (key !== SETTINGS_KEY && key !== PENDING_DELETION_KEY) keyValueStore.remove(key);
  }
}
