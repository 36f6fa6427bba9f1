import type { Services } from '../../services/services';
import { readSettingsIfValid, SETTINGS_KEY } from '../settings/settingsStore';
import { removeFeatureKeys, writePendingDeletion } from './pendingDeletion';

/**
 * The first half of Delete All for stored data that does not open: removes whatever can keep the
 * app from launching. The next launch finds the pending flag and deletes the rest.
 */
export function discardUnreadableData({
  databaseDriver,
  keyValueStore,
}: Pick<Services, 'databaseDriver' | 'keyValueStore'>): void {
  // When the user's choice cannot be read, off is the safe one.
  const syncOn = readSettingsIfValid(keyValueStore)?.syncOn ?? false;
  writePendingDeletion(keyValueStore, { shouldRemoveModels: false });
  databaseDriver.deleteFiles();
  removeFeatureKeys(keyValueStore);
  keyValueStore.setString(SETTINGS_KEY, JSON.stringify({ syncOn }));
}
