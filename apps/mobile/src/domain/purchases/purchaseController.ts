import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod/mini';

import type { PurchaseResult } from '../../services/purchaseStore';
import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue } from '../storage/storedValue';
import { findEntitlement, type Entitlement } from './findEntitlement';
import { listProPlans, PRO_PRODUCT_IDS, type ProPlan } from './proPlans';

type PurchaseContext = Pick<
  DomainContext,
  'appLifecycle' | 'clock' | 'keyValueStore' | 'networkMonitor' | 'purchaseStore' | 'settings'
>;

export type PurchaseOutcome = PurchaseResult | 'failed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed';

/** Whether Pro is on is the setting `proActive`, which outlasts a store that cannot be reached. */
export interface PurchaseSnapshot {
  /** Null until the store has answered in this launch. */
  entitlement: Entitlement | null;
  hasExpired: boolean;
  /** A purchase awaits approval or payment. */
  isPending: boolean;
  /** The request whose store prompt is open, in any window. */
  openRequest: 'purchase' | 'restore' | null;
}

export interface PurchaseController extends SnapshotSource<PurchaseSnapshot> {
  /** Loads the store library and follows the store from then on. Repeated calls do nothing. */
  start: () => void;
  /** Rejects when the store is unavailable or sells no plan. */
  fetchPlans: () => Promise<ProPlan[]>;
  buyPlan: (productId: string, windowId: string) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
  /** Call after the settings were reset: Pro is then read again from the store. */
  reset: () => void;
}

/** How long the store's list can lag behind a purchase before its absence counts as a lapse. */
const LISTING_TIMEOUT_MS = millisecondsInHour;

const INITIAL_SNAPSHOT: PurchaseSnapshot = {
  entitlement: null,
  hasExpired: false,
  isPending: false,
  openRequest: null,
};

export function createPurchaseController(context: PurchaseContext): PurchaseController {
  const { appLifecycle, clock, keyValueStore, networkMonitor, purchaseStore, settings } = context;
  const storedExpiry = createStoredValue(keyValueStore, 'hasProExpired', z.boolean());
  const store = createSnapshotStore({ ...INITIAL_SNAPSHOT, hasExpired: !!storedExpiry.read() });
  let isStarted = false;
  let wasPendingListed = false;
  /** Increases with each grant, so that a query from before it cannot revoke it. */
  let grantCount = 0;
  /** Until this time, a purchase that the store has confirmed but not listed keeps Pro on. */
  let listingDeadlineMs = 0;

  const getCurrentTimeMs = (): number => clock.getCurrentTime().getTime();
  /** Offline, the store answers from a cache that lacks the latest purchase or renewal. */
  const isOffline = (): boolean => (networkMonitor.getConnectionType() ?? 'offline') === 'offline';

  function updateSnapshot(changes: Partial<PurchaseSnapshot>): void {
    store.setSnapshot({ ...store.getSnapshot(), ...changes });
  }

  function grantPro(entitlement: Entitlement | null): void {
    grantCount += 1;
    if (!settings.getSnapshot().proActive) settings.update({ proActive: true });
    storedExpiry.remove();
    updateSnapshot({ entitlement, hasExpired: false, isPending: false });
  }

  function revokePro(): void {
    if (isOffline() || getCurrentTimeMs() < listingDeadlineMs) return;
    if (!settings.getSnapshot().proActive) return;
    settings.update({ proActive: false });
    storedExpiry.write(true);
    updateSnapshot({ entitlement: null, hasExpired: true });
  }

  /** Returns whether the store lists an entitlement. When it rejects, nothing has changed. */
  async function refreshEntitlement(): Promise<boolean> {
    const initialGrantCount = grantCount;
    const subscriptions = await purchaseStore.listSubscriptions(PRO_PRODUCT_IDS);
    const entitlement = findEntitlement(subscriptions, getCurrentTimeMs());
    if (entitlement) {
      listingDeadlineMs = 0;
      grantPro(entitlement);
      // A purchase that stays unfinished is found again by the next refresh.
      await Promise.allSettled([purchaseStore.finishPurchases()]);
      return true;
    }
    if (grantCount === initialGrantCount) revokePro();
    // The App Store lists no pending purchase, so only one that was listed can disappear.
    const isPendingListed = subscriptions.some(({ state }) => state === 'pending');
    if (isPendingListed || wasPendingListed) updateSnapshot({ isPending: isPendingListed });
    wasPendingListed = isPendingListed;
    return false;
  }

  function refreshInBackground(): void {
    void Promise.allSettled([refreshEntitlement()]);
  }

  async function runRequest<Outcome>(
    openRequest: 'purchase' | 'restore',
    request: () => Promise<Outcome>,
  ): Promise<Outcome | 'cancelled' | 'failed'> {
    if (store.getSnapshot().openRequest) return 'cancelled';
    updateSnapshot({ openRequest });
    try {
      return await request();
    } catch {
      return 'failed';
    } finally {
      updateSnapshot({ openRequest: null });
    }
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    start() {
      if (isStarted) return;
      isStarted = true;
      purchaseStore.subscribe(refreshInBackground);
      appLifecycle.subscribe((state) => state === 'active' && refreshInBackground());
      networkMonitor.subscribe((type) => type !== 'offline' && refreshInBackground());
      refreshInBackground();
    },
    async fetchPlans() {
      const plans = listProPlans(await purchaseStore.fetchProducts(PRO_PRODUCT_IDS));
      if (plans.length > 0) return plans;
      throw new Error(`The store returned no product: productIds=${PRO_PRODUCT_IDS.join()}`);
    },
    buyPlan: (productId, windowId) =>
      runRequest('purchase', async () => {
        const result = await purchaseStore.requestPurchase(productId, windowId);
        if (result === 'pending') updateSnapshot({ isPending: true });
        if (result === 'purchased') {
          // The user has paid, even if the store's list is slow to show it or cannot be read.
          listingDeadlineMs = getCurrentTimeMs() + LISTING_TIMEOUT_MS;
          grantPro(null);
          await Promise.allSettled([refreshEntitlement()]);
        }
        return result;
      }),
    restorePurchases: () =>
      runRequest('restore', async () => {
        if ((await purchaseStore.restorePurchases()) === 'cancelled') return 'cancelled';
        if (await refreshEntitlement()) return 'restored';
        return isOffline() ? 'failed' : 'nothingToRestore';
      }),
    reset() {
      store.setSnapshot(INITIAL_SNAPSHOT);
      refreshInBackground();
    },
  };
}
