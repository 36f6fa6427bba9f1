import type { Purchase, SubscriptionOffer } from 'expo-iap';

import type { PurchaseResult, PurchaseStore, StoreSubscription } from '../services/purchaseStore';
import { createIapConnection, type IapLibrary } from './createIapConnection';

export function createPlayStoreAdapter(): PurchaseStore {
  const { connect, ...commonMethods } = createIapConnection();

  return {
    ...commonMethods,
    async fetchProducts(productIds) {
      const basePlans = await fetchBasePlans(await connect(), productIds);
      return [...basePlans].map(([id, { displayPrice, price }]) => ({ id, displayPrice, price }));
    },
    // Unlike `getActiveSubscriptions`, this query tells a pending payment from a completed one.
    async listSubscriptions(productIds) {
      const iap = await connect();
      const purchases = await iap.getAvailablePurchases();
      return purchases
        .filter(({ productId }) => productIds.includes(productId))
        .map(toSubscription);
    },
    async requestPurchase(productId) {
      const iap = await connect();
      const offerToken = (await fetchBasePlans(iap, [productId])).get(productId)?.offerTokenAndroid;
      if (!offerToken) throw new Error(`Google Play returned no base plan: productId=${productId}`);
      return runBillingFlow(iap, productId, offerToken);
    },
    async finishPurchases() {
      const iap = await connect();
      for (const purchase of await iap.getAvailablePurchases()) {
        const isAcknowledged =
          'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
        if (purchase.purchaseState === 'purchased' && !isAcknowledged) {
          await iap.finishTransaction({ purchase, isConsumable: false });
        }
      }
    },
  };
}

/** By product id. A base plan has one pricing phase; a trial or a discount adds one before it. */
async function fetchBasePlans(
  iap: IapLibrary,
  productIds: string[],
): Promise<Map<string, SubscriptionOffer>> {
  const basePlans = new Map<string, SubscriptionOffer>();
  for (const product of (await iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? []) {
    const basePlan = product.subscriptionOffers?.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (basePlan) basePlans.set(product.id, basePlan);
  }
  return basePlans;
}

function toSubscription({ productId, purchaseState, isAutoRenewing }: Purchase): StoreSubscription {
  const states = { purchased: 'paid', pending: 'pending', unknown: 'unpaid' } as const;
  return {
    productId,
    state: states[purchaseState],
    willRenew: isAutoRenewing,
    expiresAtMs: null,
    gracePeriodEndsAtMs: null,
  };
}

/** The outcome arrives on the listeners. The request itself rejects when the flow cannot start. */
async function runBillingFlow(
  iap: IapLibrary,
  sku: string,
  offerToken: string,
): Promise<PurchaseResult> {
  const listeners: { remove: () => void }[] = [];
  try {
    return await new Promise<PurchaseResult>((resolve, reject) => {
      listeners.push(
        iap.purchaseUpdatedListener(({ productId, purchaseState }) => {
          if (productId === sku) resolve(purchaseState === 'purchased' ? 'purchased' : 'pending');
        }),
        iap.purchaseErrorListener(reject),
      );
      const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
      iap.requestPurchase({ type: 'subs', request: { google } }).catch(reject);
    });
  } catch (error) {
    if (iap.isUserCancelledError(error)) return 'cancelled';
    throw error;
  } finally {
    for (const listener of listeners) listener.remove();
  }
}
