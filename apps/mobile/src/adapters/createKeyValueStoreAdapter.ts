import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services/keyValueStore';

export function createKeyValueStoreAdapter(): KeyValueStore {
  // Not encrypted: a key that stays on the device would make a restored backup unreadable.
  const storage = createMMKV({
    id: 'journal',
    // By default a checksum error discards every key, which turns app lock off and sync on.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: (key) => storage.getString(key) ?? null,
    setString: (key, value) => storage.set(key, value),
    remove: (key) => storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    subscribe(listener) {
      const subscription = storage.addOnValueChangedListener(listener);
      return () => subscription.remove();
    },
  };
}
