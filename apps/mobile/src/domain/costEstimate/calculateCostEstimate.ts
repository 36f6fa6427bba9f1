import { add, multiply } from 'dinero.js/bigint';

import { createMoney, type Money, roundToMinorUnits } from './money';

export interface InsuranceLimits {
  deductibleLeftMinor: number | null;
  benefitLeftMinor: number | null;
}

export interface CostPlan extends InsuranceLimits {
  currency: string;
}

interface PricedItem {
  id: string;
  costMinor: number;
  coveragePct: number;
  isIncluded: boolean;
}

/** `outOfPocketMinor` is the sum of `coinsuranceMinor`, `deductibleEffectMinor` and `overBenefitMinor`. */
export interface CostEstimate {
  totalMinor: number;
  outOfPocketMinor: number;
  insurerMinor: number;
  /** The user's share from the coverage percentages alone. */
  coinsuranceMinor: number;
  /** What the insurer would have paid on the amount that the deductible takes. */
  deductibleEffectMinor: number;
  overBenefitMinor: number;
  /** The included items' parts of `coinsuranceMinor`, which add up to it exactly. */
  shareMinorByItemId: ReadonlyMap<string, number>;
}

export function calculateCostEstimate(items: readonly PricedItem[], plan: CostPlan): CostEstimate {
  const { currency, deductibleLeftMinor, benefitLeftMinor } = plan;
  const includedItems = items.filter((item) => item.isIncluded);
  const totalMinor = includedItems.reduce((sum, item) => sum + item.costMinor, 0);

  // Each share is the step in the rounded running sum, so the sum is rounded only once.
  const shareMinorByItemId = new Map<string, number>();
  let coinsurance = createMoney(0, currency);
  let coinsuranceMinor = 0;
  for (const item of includedItems) {
    coinsurance = add(
      coinsurance,
      calculatePercentage(item.costMinor, 100 - item.coveragePct, currency),
    );
    const runningSumMinor = roundToMinorUnits(coinsurance, currency);
    shareMinorByItemId.set(item.id, runningSumMinor - coinsuranceMinor);
    coinsuranceMinor = runningSumMinor;
  }

  const deductibleEffect = calculateDeductibleEffect(
    includedItems,
    deductibleLeftMinor ?? 0,
    currency,
  );
  const uncappedShareMinor = roundToMinorUnits(add(coinsurance, deductibleEffect), currency);
  const insurerMinor = Math.min(totalMinor - uncappedShareMinor, benefitLeftMinor ?? Infinity);
  const outOfPocketMinor = totalMinor - insurerMinor;

  return {
    totalMinor,
    outOfPocketMinor,
    insurerMinor,
    coinsuranceMinor,
    deductibleEffectMinor: uncappedShareMinor - coinsuranceMinor,
    overBenefitMinor: outOfPocketMinor - uncappedShareMinor,
    shareMinorByItemId,
  };
}

/** Takes the deductible from the highest coverage first, which gives the more cautious estimate. */
function calculateDeductibleEffect(
  items: readonly PricedItem[],
  deductibleMinor: number,
  currency: string,
): Money {
  let effect = createMoney(0, currency);
  let remainingMinor = deductibleMinor;
  for (const item of [...items].sort((first, second) => second.coveragePct - first.coveragePct)) {
    if (remainingMinor === 0) break;
    const appliedMinor = Math.min(remainingMinor, item.costMinor);
    effect = add(effect, calculatePercentage(appliedMinor, item.coveragePct, currency));
    remainingMinor -= appliedMinor;
  }
  return effect;
}

function calculatePercentage(amountMinor: number, percent: number, currency: string): Money {
  return multiply(createMoney(amountMinor, currency), {
    amount: BigInt(percent),
    scale: BigInt(2),
  });
}
