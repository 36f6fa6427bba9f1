import type {
  PurchaseResult,
  PurchaseStore,
  StoreProduct,
  StoreSubscription,
} from '../../src/services/purchaseStore';
import { createEmitter } from '../../src/services/subscription';

export interface FakePurchaseStore extends PurchaseStore {
  availability: 'available' | 'unavailable' | 'unresponsive';
  products: StoreProduct[];
  /** What the store lists on this device. */
  subscriptions: StoreSubscription[];
  /** What the store lists only after Restore. */
  restorableSubscriptions: StoreSubscription[];
  /** How the user and the store respond to a purchase. */
  purchaseResult: PurchaseResult | 'failed' | 'unanswered';
  purchaseRequests: { productId: string; windowId: string }[];
  hasUnfinishedPurchase: boolean;
  /** Lists a paid, renewing yearly subscription, unless `overrides` say otherwise, and reports it. */
  deliverSubscription(overrides?: Partial<StoreSubscription>): void;
}

const createPendingPromise = (): Promise<never> => new Promise(() => undefined);

export function createFakePurchaseStore(): FakePurchaseStore {
  const updates = createEmitter();

  async function connect(): Promise<void> {
    if (store.availability === 'unresponsive') await createPendingPromise();
    if (store.availability === 'unavailable') throw new Error('Fake store is unavailable');
  }

  const store: FakePurchaseStore = {
    availability: 'available',
    products: [
      { id: 'pro_monthly', displayPrice: '$2.99', price: 2.99 },
      { id: 'pro_yearly', displayPrice: '$19.99', price: 19.99 },
    ],
    subscriptions: [],
    restorableSubscriptions: [],
    purchaseResult: 'purchased',
    purchaseRequests: [],
    hasUnfinishedPurchase: false,
    subscribe: updates.subscribe,
    deliverSubscription(overrides) {
      store.subscriptions = [
        {
          productId: 'pro_yearly',
          state: 'paid',
          willRenew: true,
          expiresAtMs: null,
          gracePeriodEndsAtMs: null,
          ...overrides,
        },
      ];
      store.hasUnfinishedPurchase = true;
      updates.emit();
    },
    async fetchProducts(productIds) {
      await connect();
      return store.products.filter(({ id }) => productIds.includes(id));
    },
    async listSubscriptions(productIds) {
      await connect();
      return store.subscriptions.filter(({ productId }) => productIds.includes(productId));
    },
    async requestPurchase(productId, windowId) {
      await connect();
      store.purchaseRequests.push({ productId, windowId });
      const result = store.purchaseResult;
      if (result === 'unanswered') return createPendingPromise();
      if (result === 'failed') throw new Error(`Fake purchase failed: productId=${productId}`);
      if (result === 'purchased') store.deliverSubscription({ productId });
      return result;
    },
    async finishPurchases() {
      await connect();
      store.hasUnfinishedPurchase = false;
    },
    async restorePurchases() {
      await connect();
      store.subscriptions.push(...store.restorableSubscriptions.splice(0));
      return 'synced';
    },
  };
  return store;
}
