import type { KeyValueStore } from '../../src/services/keyValueStore';
import { createEmitter } from '../../src/services/subscription';

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  const changes = createEmitter<[string]>();
  return {
    getString: (key) => values.get(key) ?? null,
    setString(key, value) {
      values.set(key, value);
      changes.emit(key);
    },
    remove(key) {
      if (values.delete(key)) changes.emit(key);
    },
    listKeys: () => [...values.keys()],
    subscribe: changes.subscribe,
  };
}
