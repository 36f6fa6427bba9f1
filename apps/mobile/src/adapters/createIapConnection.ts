import type * as ExpoIap from 'expo-iap';

import type { PurchaseStore } from '../services/purchaseStore';
import { createEmitter } from '../services/subscription';

export type IapLibrary = typeof ExpoIap;

/** The part of `PurchaseStore` that is the same for both stores. */
interface IapConnection extends Pick<PurchaseStore, 'restorePurchases' | 'subscribe'> {
  /** Loads and connects the library on first use. A failed attempt is repeated on the next call. */
  connect: () => Promise<IapLibrary>;
}

/** One connection serves all windows and is never ended, which is why `useIAP` is not used. */
export function createIapConnection(): IapConnection {
  const updates = createEmitter();
  let connection: Promise<IapLibrary> | null = null;

  async function openConnection(): Promise<IapLibrary> {
    const iap = await import('expo-iap');
    // Unfinished purchases are delivered while connecting, so the listener comes first.
    const listener = iap.purchaseUpdatedListener(() => updates.emit());
    try {
      if (!(await iap.initConnection())) throw new Error('initConnection returned false');
      return iap;
    } catch (error) {
      listener.remove();
      throw error;
    }
  }

  function connect(): Promise<IapLibrary> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    connect,
    subscribe: updates.subscribe,
    async restorePurchases() {
      const iap = await connect();
      try {
        await iap.restorePurchases();
        return 'synced';
      } catch (error) {
        if (iap.isUserCancelledError(error)) return 'cancelled';
        throw error;
      }
    },
  };
}
