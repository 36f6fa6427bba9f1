import { getCurrencyExponent } from './currencies';
import { classifyCurrencyMarker } from './currencyMarkers';
import { normalizeNumericText } from './normalizeNumericText';

export type AmountErrorCode =
  | 'empty'
  | 'negative'
  | 'notANumber'
  | 'currencyMismatch'
  | 'invalidSeparators'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

type AmountError = { errorCode: AmountErrorCode };

const MAX_MAJOR_AMOUNT = 999_999_999;
const MAX_TEXT_LENGTH = 200;

/** Captures the text before, within and after the digits. A dot that ends "Rs." or "S/." is not a decimal point. */
const AMOUNT_PARTS = /^(\D*?)((?:(?<![a-z/\u0400-\u09ff])[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/i;
/** "200,-", "200.--", "200:-" and "200/-" mean no minor units. */
const EMPTY_FRACTION = /(\d(?: ?kr)?)(?:[.,:]| ?\/)(?:--?|=)(?=\D*$)/i;
/** A decimal left unfinished, as in "200.", or the period that ends a pasted sentence. */
const TRAILING_SEPARATOR = /(^\D*\d+|\d\d)[.,]$/;
/** "12€50" */
const INFIX_SYMBOL = /^([\d ]*\d) ?([€$£]) ?(\d\d)$/;
/** Groups of three, or Indian groups of two before the last three, with one kind of separator. */
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*|[1-9]\d?([.,' ])(?:\d{2}\2)+)\d{3}$/;

/** Parses an amount of `currency` as typed or pasted in `locale`, using integer arithmetic only. */
export function parseAmount(
  text: string,
  currency: string,
  locale: string,
): { amountMinor: number } | AmountError {
  if (text.trim().length > MAX_TEXT_LENGTH)
    return { errorCode: /^\d+$/.test(text) ? 'tooLarge' : 'notANumber' };

  // Several pasted cells or lines must not join into one space-grouped number.
  if (/\d\s*[\t\r\n]\s*\d/.test(text)) return { errorCode: 'notANumber' };

  const separators = listLocaleSeparators(currency, locale);
  const [{ decimal }] = separators;
  const normalizedText = normalizeNumericText(text)
    .replaceAll('٫', decimal)
    .replaceAll('٬', "'")
    .replace(EMPTY_FRACTION, '$1')
    .replace(TRAILING_SEPARATOR, '$1')
    .replace(INFIX_SYMBOL, `$1${decimal}$3$2`);
  if (normalizedText === '') return { errorCode: 'empty' };

  const [, prefix = '', numeral, suffix = ''] = AMOUNT_PARTS.exec(normalizedText) ?? [];
  if (numeral === undefined) return { errorCode: 'notANumber' };
  const affixError = findAffixError(prefix.replace(/^\+/, ''), suffix, currency, locale);
  if (affixError) return { errorCode: affixError };

  const exponent = getCurrencyExponent(currency);
  const digits = splitNumeral(numeral, separators, exponent);
  if ('errorCode' in digits) return digits;
  if (/[1-9]/.test(digits.fraction.slice(exponent))) return { errorCode: 'tooManyDecimals' };

  const amountMinor = Number(
    digits.integer + digits.fraction.slice(0, exponent).padEnd(exponent, '0'),
  );
  return amountMinor > MAX_MAJOR_AMOUNT * 10 ** exponent
    ? { errorCode: 'tooLarge' }
    : { amountMinor };
}

interface Separators {
  decimal: string;
  group: string;
}

/** Some locales punctuate money differently from other numbers: fr-CH has "1.50 CHF" but "1,5". */
function listLocaleSeparators(
  currency: string,
  locale: string,
): [money: Separators, plain: Separators] {
  const moneyOptions = {
    style: 'currency',
    currency,
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  } as const;
  return [
    readSeparators(new Intl.NumberFormat(locale, moneyOptions)),
    readSeparators(new Intl.NumberFormat(locale)),
  ];
}

/** Reads a formatted sample, because Hermes on iOS has no `formatToParts`. */
function readSeparators(format: Intl.NumberFormat): Separators {
  const sample = normalizeNumericText(format.format(1234567.5));
  const [, group = '', decimal = '.'] = /4(\D?)567([.,٫])5/.exec(sample) ?? [];
  // Arabic-script locales write "." and "," with Latin digits.
  return decimal === '٫' ? { decimal: '.', group: ',' } : { decimal, group };
}

function findAffixError(
  prefix: string,
  suffix: string,
  currency: string,
  locale: string,
): AmountErrorCode | null {
  if ((prefix + suffix).includes('-') || (prefix.includes('(') && suffix.includes(')')))
    return 'negative';
  if (/^[., ]*[.,]$/.test(prefix) || /^[.,]/.test(suffix)) return 'invalidSeparators';
  const markerKinds = [prefix, suffix].map((marker) =>
    classifyCurrencyMarker(marker, currency, locale),
  );
  if (markerKinds.includes('unknown')) return 'notANumber';
  return markerKinds.includes('other') ? 'currencyMismatch' : null;
}

function splitNumeral(
  numeral: string,
  separators: readonly Separators[],
  exponent: number,
): { integer: string; fraction: string } | AmountError {
  const [, integer = numeral, lastSeparator, fraction = ''] =
    /^(.*)([.,])(\d+)$/.exec(numeral) ?? [];
  const isLocaleGroup = separators.some(({ group }) => group === lastSeparator);
  const isLocaleDecimal = separators.some(({ decimal }) => decimal === lastSeparator);

  if (lastSeparator && GROUPED_INTEGER.test(numeral)) {
    // "1.250" is valid both as a grouped integer and as a decimal, so the locale decides.
    const isDecimalCandidate = !integer.includes(lastSeparator) && !isLocaleGroup;
    const hasThreeDecimals = exponent === 3;
    if (!isDecimalCandidate || (!isLocaleDecimal && !hasThreeDecimals))
      return { integer: numeral.replace(/\D/g, ''), fraction: '' };
    return isLocaleDecimal && hasThreeDecimals
      ? { integer, fraction }
      : { errorCode: 'ambiguousSeparator' };
  }

  const isValidInteger =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER.test(integer) && !(lastSeparator && integer.includes(lastSeparator)));
  if (!isValidInteger) return { errorCode: 'invalidSeparators' };
  // "1200,000" and "1,0000" could be mistyped groups as well as surplus decimal zeros.
  if (fraction.length > exponent && /^[1-9]\d*$/.test(integer) && isLocaleGroup)
    return { errorCode: 'ambiguousSeparator' };
  return { integer: integer.replace(/\D/g, ''), fraction };
}
