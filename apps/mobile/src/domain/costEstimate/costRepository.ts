import type { DatabaseReader } from '../../database/appDatabase';
import { costItems, costPlans } from '../../database/schema/costEstimate';
import type { DeviceLocale } from '../../services/deviceInfo';
import { findRecord } from '../undo/recordChanges';
import type { CostPlan } from './calculateCostEstimate';
import { rescaleAmount } from './money';

export type CostItem = typeof costItems.$inferSelect;

export interface CostList {
  plan: CostPlan;
  /** Oldest first, all in `plan.currency`. */
  items: CostItem[];
}

export const COST_PLAN_ID = 'current';

export function getDefaultCurrency(locale: DeviceLocale): string {
  return locale.currencyCode ?? 'USD';
}

/** `defaultCurrency` applies only until the first item, limit or currency is saved. */
export function getCostList(database: DatabaseReader, defaultCurrency: string): CostList {
  const storedItems = database
    .select()
    .from(costItems)
    .orderBy(costItems.createdAt, costItems.id)
    .all();
  const {
    currency = storedItems[0]?.currency ?? defaultCurrency,
    deductibleLeftMinor = null,
    benefitLeftMinor = null,
  } = findRecord(database, costPlans, COST_PLAN_ID) ?? {};
  // A restore or an undo can bring back an item saved before the currency changed.
  const items = storedItems.map((item) =>
    item.currency === currency
      ? item
      : { ...item, currency, costMinor: rescaleAmount(item.costMinor, item.currency, currency) },
  );
  return { plan: { currency, deductibleLeftMinor, benefitLeftMinor }, items };
}
