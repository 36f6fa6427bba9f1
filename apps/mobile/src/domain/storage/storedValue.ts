import * as z from 'zod/mini';

import type { KeyValueStore } from '../../services/keyValueStore';

/** One validated JSON value in the key-value store. */
export interface StoredValue<Value> {
  /** Returns null when absent. Throws when invalid, so that a default never replaces it. */
  read(): Value | null;
  write(value: Value): void;
  remove(): void;
}

export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<Value>,
): StoredValue<Value> {
  return {
    read() {
      const json = keyValueStore.getString(key);
      if (json === null) return null;
      try {
        return z.parse(schema, JSON.parse(json));
      } catch (error) {
        throw new Error(`Stored value is invalid: key=${key}`, { cause: error });
      }
    },
    write: (value) => keyValueStore.setString(key, JSON.stringify(value)),
    remove: () => keyValueStore.remove(key),
  };
}
