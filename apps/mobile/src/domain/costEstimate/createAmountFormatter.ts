import { getCurrencyExponent } from './currencies';

export interface AmountFormatter {
  /** "$1,200.00" */
  formatAmount: (amountMinor: number) => string;
  /** "1200.00": the initial text of an input field. */
  formatInput: (amountMinor: number) => string;
}

/** Constructing a number format is slow on Hermes, so keep the result while `currency` is unchanged. */
export function createAmountFormatter(currency: string, locale: string): AmountFormatter {
  const exponent = getCurrencyExponent(currency);
  const digitOptions = { minimumFractionDigits: exponent, maximumFractionDigits: exponent };
  const amountFormat = new Intl.NumberFormat(locale, {
    ...digitOptions,
    style: 'currency',
    currency,
  });
  const inputFormat = new Intl.NumberFormat(locale, { ...digitOptions, useGrouping: false });
  return {
    formatAmount: (amountMinor) => amountFormat.format(amountMinor / 10 ** exponent),
    formatInput: (amountMinor) => inputFormat.format(amountMinor / 10 ** exponent),
  };
}
