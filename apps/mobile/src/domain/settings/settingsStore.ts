import isDeepEqual from 'fast-deep-equal/es6';
import * as z from 'zod/mini';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export const SETTINGS_KEY = 'settings';

export interface SettingsStore extends SnapshotSource<Settings> {
  update(changes: Partial<Settings>): void;
  /** Returns every setting to its default, apart from `keptSettings`. */
  reset(keptSettings: Partial<Settings>): void;
}

/** Holds only the settings that were changed. */
function createStoredSettings(keyValueStore: KeyValueStore): StoredValue<Partial<Settings>> {
  return createStoredValue(keyValueStore, SETTINGS_KEY, z.partial(settingsSchema));
}

function readSettings(keyValueStore: KeyValueStore): Settings {
  return { ...DEFAULT_SETTINGS, ...createStoredSettings(keyValueStore).read() };
}

/** For recovery, which has to work with invalid settings too. */
export function readSettingsIfValid(keyValueStore: KeyValueStore): Settings | null {
  try {
    return readSettings(keyValueStore);
  } catch {
    return null;
  }
}

/** Throws when the stored settings are invalid. */
export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const storedSettings = createStoredSettings(keyValueStore);
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore(readSettings(keyValueStore));

  function refreshSnapshot(): void {
    const settings = readSettings(keyValueStore);
    if (!isDeepEqual(settings, getSnapshot())) setSnapshot(settings);
  }

  // MMKV can deliver its change event later, and callers read the snapshot right after a write.
  function writeSettings(settings: Partial<Settings>): void {
    storedSettings.write(settings);
    refreshSnapshot();
  }

  keyValueStore.subscribe((key) => {
    if (key === SETTINGS_KEY) refreshSnapshot();
  });

  return {
    getSnapshot,
    subscribe,
    update: (changes) => writeSettings({ ...storedSettings.read(), ...changes }),
    reset: writeSettings,
  };
}
