import { findTextLengthError } from '../text/findTextLengthError';
import { createAmountFormatter } from './createAmountFormatter';
import { getCurrencyExponent } from './currencies';
import { normalizeNumericText } from './normalizeNumericText';
import { type AmountErrorCode, parseAmount } from './parseAmount';

export const MAX_ITEM_NAME_LENGTH = 80;

/** A parsed form field, or the message that tells the user how to correct it. */
export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export function parseNameField(text: string): FieldResult<string> {
  const error =
    text.trim() === '' ? 'Name the treatment.' : findTextLengthError(text, MAX_ITEM_NAME_LENGTH);
  return error ? { error } : { value: text.trim() };
}

export function parseAmountField(
  text: string,
  currency: string,
  locale: string,
): FieldResult<number> {
  const result = parseAmount(text, currency, locale);
  return 'errorCode' in result
    ? { error: describeAmountError(result.errorCode, currency, locale) }
    : { value: result.amountMinor };
}

export function parseOptionalAmountField(
  text: string,
  currency: string,
  locale: string,
): FieldResult<number | null> {
  return text.trim() === '' ? { value: null } : parseAmountField(text, currency, locale);
}

/** An empty field means no coverage. */
export function parseCoverageField(text: string): FieldResult<number> {
  const digits = normalizeNumericText(text)
    .replace(/^[%٪] ?| ?[%٪]$/, '')
    .replace(/(\d)[.,٫]0{0,2}$/, '$1');
  return /^\d{0,3}$/.test(digits) && Number(digits) <= 100
    ? { value: Number(digits) }
    : { error: 'Enter a whole number from 0 to 100.' };
}

function describeAmountError(errorCode: AmountErrorCode, currency: string, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  const example = createAmountFormatter(currency, locale).formatInput(1250 * 10 ** exponent);
  const messageByErrorCode: Record<AmountErrorCode, string> = {
    empty: 'Enter an amount.',
    negative: 'An amount can’t be negative.',
    notANumber: `Enter one amount in numbers, like ${example}.`,
    currencyMismatch: `That looks like another currency. This list is in ${currency}.`,
    invalidSeparators: `A comma, period or space is out of place. Write it like ${example}.`,
    ambiguousSeparator: `That could mean thousands or decimals. Write it like ${example}.`,
    tooManyDecimals:
      exponent === 0
        ? `${currency} amounts have no decimals.`
        : `${currency} amounts have at most ${exponent} decimals.`,
    tooLarge: 'That’s too large. Enter less than a billion.',
  };
  return messageByErrorCode[errorCode];
}
