import type { StoreSubscription } from '../../services/purchaseStore';

export interface Entitlement {
  productId: string;
  /** In `gracePeriod` a renewal has failed and the store is still trying to collect it. */
  status: 'renewing' | 'ending' | 'gracePeriod';
  /** When it renews or ends, if the store says. */
  periodEndsAtMs: number | null;
}

/** The subscription that grants Pro at `currentTimeMs`, if there is one. */
export function findEntitlement(
  subscriptions: readonly StoreSubscription[],
  currentTimeMs: number,
): Entitlement | null {
  const paid = subscriptions.find(({ state }) => state === 'paid');
  if (paid) {
    const status = paid.willRenew ? 'renewing' : 'ending';
    return { productId: paid.productId, status, periodEndsAtMs: paid.expiresAtMs };
  }
  const overdue = subscriptions.find(
    ({ gracePeriodEndsAtMs }) =>
      gracePeriodEndsAtMs !== null && gracePeriodEndsAtMs > currentTimeMs,
  );
  if (!overdue) return null;
  const { productId, gracePeriodEndsAtMs } = overdue;
  return { productId, status: 'gracePeriod', periodEndsAtMs: gracePeriodEndsAtMs };
}
