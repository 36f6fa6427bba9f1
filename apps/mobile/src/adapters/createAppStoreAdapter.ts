import { getIosModule } from '../../modules/journal-platform';
import type { PurchaseStore } from '../services/purchaseStore';
import { createIapConnection } from './createIapConnection';

export function createAppStoreAdapter(): PurchaseStore {
  const { connect, ...commonMethods } = createIapConnection();

  return {
    ...commonMethods,
    async fetchProducts(productIds) {
      const iap = await connect();
      const products = (await iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
      return products.map(({ id, displayPrice, price = null }) => ({ id, displayPrice, price }));
    },
    async listSubscriptions(productIds) {
      const iap = await connect();
      const subscriptions = await iap.getActiveSubscriptions(productIds);
      return subscriptions.map(({ productId, isActive, expirationDateIOS, renewalInfoIOS }) => ({
        productId,
        state: isActive ? 'paid' : 'unpaid',
        willRenew: renewalInfoIOS?.willAutoRenew ?? true,
        expiresAtMs: expirationDateIOS ?? null,
        gracePeriodEndsAtMs: renewalInfoIOS?.gracePeriodExpirationDate ?? null,
      }));
    },
    // expo-iap would confirm in the first active scene, which on iPad can be another window.
    requestPurchase: (productId, windowId) => getIosModule().purchaseInWindow(productId, windowId),
    // Renewals and approved requests arrive unfinished.
    async finishPurchases() {
      const iap = await connect();
      for (const purchase of await iap.getPendingTransactionsIOS()) {
        await iap.finishTransaction({ purchase, isConsumable: false });
      }
    },
  };
}
