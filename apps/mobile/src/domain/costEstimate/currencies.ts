import * as isoCurrencies from 'dinero.js/currencies';

/** ISO 4217 funds and accounting units, in which nobody is billed. */
const NON_CIRCULATING_CODES = new Set([
  'BOV',
  'CHE',
  'CHW',
  'CLF',
  'COU',
  'MXV',
  'USN',
  'UYI',
  'UYW',
  'XAD',
]);
const DEFAULT_EXPONENT = 2;

const EXPONENT_BY_CODE = new Map<string, number>(
  Object.values(isoCurrencies)
    .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
    // MGA and MRU divide into fifths, which are written with two decimal digits.
    .map(({ code, base, exponent }) => [code, base === 10 ? exponent : DEFAULT_EXPONENT]),
);

export const CURRENCY_CODES: readonly string[] = [...EXPONENT_BY_CODE.keys()];

/**
 * The number of decimal digits in a stored amount, for both parsing and formatting. It comes from
 * ISO 4217 and not from `Intl`, whose value differs for HUF or IDR and can change with the OS.
 */
export function getCurrencyExponent(currency: string): number {
  return EXPONENT_BY_CODE.get(currency) ?? DEFAULT_EXPONENT;
}
