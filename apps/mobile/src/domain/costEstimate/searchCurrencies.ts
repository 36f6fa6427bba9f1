import currencyNames from '../../content/currencyNames.json';
import { CURRENCY_CODES } from './currencies';

export interface CurrencyOption {
  code: string;
  name: string;
}

/** English names from Unicode CLDR, bundled because Hermes has no `Intl.DisplayNames`. */
const NAME_BY_CODE: Readonly<Record<string, string>> = currencyNames;

/** Matches `query` against codes and names. `preferredCodes` come first, then the rest by code. */
export function searchCurrencies(
  query: string,
  preferredCodes: readonly string[],
): CurrencyOption[] {
  const normalizedQuery = query.trim().toLowerCase();
  return [...new Set([...preferredCodes, ...CURRENCY_CODES])]
    .map((code) => ({ code, name: NAME_BY_CODE[code] ?? code }))
    .filter(({ code, name }) => `${code} ${name}`.toLowerCase().includes(normalizedQuery));
}
