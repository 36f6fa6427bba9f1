import type { KeyValueStore } from '../../services/keyValueStore';
import { readSettingsIfValid, SETTINGS_KEY } from '../settings/settingsStore';
import { removeFeatureKeys, writePendingDeletion } from './pendingDeletion';

/**
 * The first half of Delete All for stored data that does not open: removes the keys that can keep
 * the app from launching. The next launch finds the pending flag and deletes the rest.
 */
export function discardUnreadableData(keyValueStore: KeyValueStore): void {
  // When the user's choice cannot be read, off is the safe one.
  const syncOn = readSettingsIfValid(keyValueStore)?.syncOn ?? false;
  writePendingDeletion(keyValueStore, { shouldRemoveModels: false });
  removeFeatureKeys(keyValueStore);
  keyValueStore.setString(SETTINGS_KEY, JSON.stringify({ syncOn }));
}
