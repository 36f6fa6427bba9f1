import * as z from 'zod/mini';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue } from '../storage/storedValue';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export const SETTINGS_KEY = 'settings';

export interface SettingsStore extends SnapshotSource<Settings> {
  update(changes: Partial<Settings>): void;
}

/** Throws when the stored settings are invalid. */
export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const storedSettings = createStoredValue(keyValueStore, SETTINGS_KEY, z.partial(settingsSchema));
  const readSettings = (): Settings => ({ ...DEFAULT_SETTINGS, ...storedSettings.read() });
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore(readSettings());

  keyValueStore.subscribe((key) => {
    if (key === SETTINGS_KEY) setSnapshot(readSettings());
  });

  return {
    getSnapshot,
    subscribe,
    update: (changes) => storedSettings.write({ ...storedSettings.read(), ...changes }),
  };
}
