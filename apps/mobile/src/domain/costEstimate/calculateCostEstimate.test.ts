import fc from 'fast-check';

import { calculateCostEstimate } from './calculateCostEstimate';

function calculateEstimate(costsAndCoverages, limits = {}) {
  const items = costsAndCoverages.map(([costMinor, coveragePct, isIncluded = true], index) => ({
    id: String(index),
    costMinor,
    coveragePct,
    isIncluded,
  }));
  return calculateCostEstimate(items, {
    currency: 'USD',
    deductibleLeftMinor: null,
    benefitLeftMinor: null,
    ...limits,
  });
}

test('2,000.00 at 50% with a deductible of 50 and 500 of benefit left costs 1,500.00', () => {
  expect(
    calculateEstimate([[200000, 50]], { deductibleLeftMinor: 5000, benefitLeftMinor: 50000 }),
  ).toMatchObject({
    outOfPocketMinor: 150000,
    coinsuranceMinor: 100000,
    deductibleEffectMinor: 2500,
    overBenefitMinor: 47500,
  });
});

test('2,000.00 at 50% with a deductible of 50 and no benefit limit costs 1,025.00', () => {
  expect(calculateEstimate([[200000, 50]], { deductibleLeftMinor: 5000 }).outOfPocketMinor).toBe(
    102500,
  );
});

test('the deductible is taken from the highest coverage first', () => {
  expect(
    calculateEstimate(
      [
        [10000, 50],
        [3000, 100],
      ],
      { deductibleLeftMinor: 5000 },
    ).deductibleEffectMinor,
  ).toBe(4000);
});

test('a benefit of zero leaves the whole cost to the user', () => {
  expect(calculateEstimate([[10000, 80]], { benefitLeftMinor: 0 }).outOfPocketMinor).toBe(10000);
});

test('the sum is rounded once, half up', () => {
  expect(
    calculateEstimate([
      [1, 50],
      [1, 50],
      [1, 50],
    ]).outOfPocketMinor,
  ).toBe(2);
});

test('an item that is switched out counts toward nothing', () => {
  expect(
    calculateEstimate([
      [10000, 50],
      [7000, 0, false],
    ]),
  ).toMatchObject({ totalMinor: 10000, outOfPocketMinor: 5000 });
});

const itemsArbitrary = fc.array(
  fc.tuple(fc.integer({ min: 0, max: 99_999_999_900 }), fc.nat(100), fc.boolean()),
);
const limitsArbitrary = fc.record({
  deductibleLeftMinor: fc.option(fc.nat()),
  benefitLeftMinor: fc.option(fc.nat()),
});
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('the user’s lines and the insurer’s share are non-negative and add up to the total', () => {
  fc.assert(
    fc.property(itemsArbitrary, limitsArbitrary, (items, limits) => {
      const estimate = calculateEstimate(items, limits);
      const userLines = [
        ...estimate.shareMinorByItemId.values(),
        estimate.deductibleEffectMinor,
        estimate.overBenefitMinor,
      ];
      expect(Math.min(...userLines, estimate.insurerMinor)).toBeGreaterThanOrEqual(0);
      expect(sumValues(userLines)).toBe(estimate.outOfPocketMinor);
      expect(sumValues(userLines) + estimate.insurerMinor).toBe(
        sumValues(items.map(([cost, , isIncluded]) => (isIncluded ? cost : 0))),
      );
    }),
  );
});

test('without limits the result is the sum of cost × (100 − coverage) / 100', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const hundredths = sumValues(
        items.map(([cost, coverage, isIncluded]) => (isIncluded ? cost * (100 - coverage) : 0)),
      );
      expect(calculateEstimate(items).outOfPocketMinor).toBe(
        Number((BigInt(hundredths) + 50n) / 100n),
      );
    }),
  );
});
