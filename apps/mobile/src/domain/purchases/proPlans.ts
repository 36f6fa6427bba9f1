import type { StoreProduct } from '../../services/purchaseStore';

/** In display order. The ids must match the subscriptions in both stores. */
export const PRO_PRODUCTS = [
  { productId: 'pro_yearly', name: 'Yearly', period: 'year', monthCount: 12 },
  { productId: 'pro_monthly', name: 'Monthly', period: 'month', monthCount: 1 },
] as const;

export const PRO_PRODUCT_IDS: string[] = PRO_PRODUCTS.map(({ productId }) => productId);

export interface ProPlan {
  productId: string;
  name: string;
  /** "$19.99 a year". */
  priceText: string;
  /** Against paying monthly, rounded down. Null when the plan saves nothing. */
  savingsPct: number | null;
}

/** The plans that the store sells, with its prices. */
export function listProPlans(storeProducts: readonly StoreProduct[]): ProPlan[] {
  const offers = PRO_PRODUCTS.flatMap((product) => {
    const storeProduct = storeProducts.find(({ id }) => id === product.productId);
    return storeProduct ? [{ ...product, ...storeProduct }] : [];
  });
  const monthlyPrice = offers.find(({ monthCount }) => monthCount === 1)?.price;

  return offers.map(({ productId, name, period, monthCount, displayPrice, price }) => {
    const savingsPct =
      price && monthlyPrice ? Math.floor(100 - (100 * price) / (monthlyPrice * monthCount)) : 0;
    return {
      productId,
      name,
      priceText: `${displayPrice} a ${period}`,
      savingsPct: savingsPct > 0 ? savingsPct : null,
    };
  });
}
