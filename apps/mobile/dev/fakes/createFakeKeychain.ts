import type { Keychain, KeychainItemName } from '../../src/services/keychain';

export interface FakeKeychain extends Keychain {
  items: Map<KeychainItemName, string>;
  /** While true every call rejects, as before the device's first unlock. */
  isLocked: boolean;
}

export function createFakeKeychain(): FakeKeychain {
  function getUnlockedItems(): FakeKeychain['items'] {
    if (keychain.isLocked) throw new Error('The keychain is locked');
    return keychain.items;
  }

  const keychain: FakeKeychain = {
    items: new Map(),
    isLocked: false,
    getItem: async (name) => getUnlockedItems().get(name) ?? null,
    setItem: async (name, value) => void getUnlockedItems().set(name, value),
    removeItem: async (name) => void getUnlockedItems().delete(name),
  };
  return keychain;
}
