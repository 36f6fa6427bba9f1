import type { Unsubscribe } from './subscription';

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** In major units. Only for comparing products with each other. */
  price: number | null;
}

export interface StoreSubscription {
  productId: string;
  /** `unpaid` is past its paid period, or suspended. `pending` awaits its first payment. */
  state: 'paid' | 'unpaid' | 'pending';
  willRenew: boolean;
  /** Null on Android, which reports neither time and lists a grace period as paid. */
  expiresAtMs: number | null;
  gracePeriodEndsAtMs: number | null;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The platform's in-app subscriptions. Every request rejects when the store cannot answer. */
export interface PurchaseStore {
  /** Omits the products that the store does not know. */
  fetchProducts(productIds: string[]): Promise<StoreProduct[]>;
  listSubscriptions(productIds: string[]): Promise<StoreSubscription[]>;
  /** Shows the store's confirmation in the window `windowId`. */
  requestPurchase(productId: string, windowId: string): Promise<PurchaseResult>;
  /** Tells the store that paid purchases were delivered. Google Play refunds them otherwise. */
  finishPurchases(): Promise<void>;
  /** Can ask the user to sign in to the store, so call it only on a tap. */
  restorePurchases(): Promise<'synced' | 'cancelled'>;
  /** Reports that a purchase arrived or changed, at any time after the first request. */
  subscribe(listener: () => void): Unsubscribe;
}
