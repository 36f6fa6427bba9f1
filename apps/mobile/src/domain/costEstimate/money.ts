import { type Dinero, dinero, halfUp, toSnapshot, transformScale } from 'dinero.js/bigint';

import { getCurrencyExponent } from './currencies';

/** Uses bigint, since a sum of amounts multiplied by percentages can exceed 2^53. */
export type Money = Dinero<bigint>;

export function createMoney(amountMinor: number, currency: string): Money {
  const exponent = BigInt(getCurrencyExponent(currency));
  return dinero({
    amount: BigInt(amountMinor),
    currency: { code: currency, base: BigInt(10), exponent },
  });
}

/** Rounds half up to the minor unit of `currency`. */
export function roundToMinorUnits(money: Money, currency: string): number {
  return Number(
    toSnapshot(transformScale(money, BigInt(getCurrencyExponent(currency)), halfUp)).amount,
  );
}

/** Keeps the major amount and applies no exchange rate: USD 200.00 becomes JPY 200. */
export function rescaleAmount(
  amountMinor: number,
  sourceCurrency: string,
  targetCurrency: string,
): number {
  return roundToMinorUnits(createMoney(amountMinor, sourceCurrency), targetCurrency);
}
