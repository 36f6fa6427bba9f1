import type { Unsubscribe } from './subscription';

/** Unencrypted, and removed values stay in its file: never store the user's text here. */
export interface KeyValueStore {
  getString(key: string): string | null;
  setString(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  subscribe(listener: (key: string) => void): Unsubscribe;
}
