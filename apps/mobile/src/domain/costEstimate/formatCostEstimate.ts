import {
  calculateCostEstimate,
  type CostEstimate,
  type InsuranceLimits,
} from './calculateCostEstimate';
import type { CostList } from './costRepository';
import type { AmountFormatter } from './createAmountFormatter';

export const ESTIMATE_NOTICE = 'An estimate from your own figures, not a quote.';

/** The lines that add up to the out-of-pocket total; none when no limit is entered. */
export function listBreakdownLines(
  estimate: CostEstimate,
  limits: InsuranceLimits,
): { label: string; amountMinor: number }[] {
  const limitLines = [
    ...(limits.deductibleLeftMinor === null
      ? []
      : [{ label: 'Added by your deductible', amountMinor: estimate.deductibleEffectMinor }]),
    ...(limits.benefitLeftMinor === null
      ? []
      : [{ label: 'Over your yearly benefit', amountMinor: estimate.overBenefitMinor }]),
  ];
  return limitLines.length === 0
    ? []
    : [
        { label: 'Your share of treatments', amountMinor: estimate.coinsuranceMinor },
        ...limitLines,
      ];
}

/** Formats the list for the share sheet. */
export function formatCostEstimate(
  { items, plan }: CostList,
  { formatAmount }: AmountFormatter,
): string {
  const estimate = calculateCostEstimate(items, plan);
  const itemLines = items.map(
    ({ name, costMinor, coveragePct, isIncluded }) =>
      `• ${name}: ${formatAmount(costMinor)}, ${coveragePct}% covered${isIncluded ? '' : ' (left out)'}`,
  );
  return [
    `What-if cost (${plan.currency})`,
    '',
    ...itemLines,
    '',
    `Total: ${formatAmount(estimate.totalMinor)}`,
    `Insurance pays: ${formatAmount(estimate.insurerMinor)}`,
    `Estimated out-of-pocket: ${formatAmount(estimate.outOfPocketMinor)}`,
    ...listBreakdownLines(estimate, plan).map(
      ({ label, amountMinor }) => `   ${label}: ${formatAmount(amountMinor)}`,
    ),
    '',
    ...(plan.benefitLeftMinor === null ? ['Assumes no yearly limit.'] : []),
    ESTIMATE_NOTICE,
  ].join('\n');
}
