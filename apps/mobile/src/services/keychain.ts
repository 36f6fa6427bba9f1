export const KEYCHAIN_ITEM_NAMES = ['identity', 'syncDevice'] as const;
export type KeychainItemName = (typeof KEYCHAIN_ITEM_NAMES)[number];

/** Encrypted storage that is tied to this device and is left out of its backups. */
export interface Keychain {
  /** Resolves with null when the item is absent, and rejects when it cannot be read for now. */
  getItem(name: KeychainItemName): Promise<string | null>;
  setItem(name: KeychainItemName, value: string): Promise<void>;
  removeItem(name: KeychainItemName): Promise<void>;
}
