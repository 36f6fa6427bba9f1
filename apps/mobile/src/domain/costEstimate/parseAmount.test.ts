import fc from 'fast-check';

import { createAmountFormatter } from './createAmountFormatter';
import { CURRENCY_CODES, getCurrencyExponent } from './currencies';
import { parseAmount } from './parseAmount';

test.each([
  ['2,55', 'EUR', 'nl-BE', 255],
  ['2.55', 'EUR', 'nl-BE', 255],
  ['19.99', 'USD', 'en-US', 1999],
  ['$1,200', 'USD', 'en-US', 120000],
  [' 200 ', 'USD', 'en-US', 20000],
  ['1\u202f234,56', 'EUR', 'fr-FR', 123456],
  ['1200', 'JPY', 'en-US', 1200],
  ['1.250', 'KWD', 'en-US', 1250],
  ['1,250', 'KWD', 'en-US', 1250000],
  ['0', 'USD', 'en-US', 0],
  ['.5', 'USD', 'en-US', 50],
  ['$.50', 'USD', 'en-US', 50],
  ['200.', 'USD', 'en-US', 20000],
  ['1.234,56', 'USD', 'en-US', 123456],
  ['US$ 1,200.00', 'USD', 'en-US', 120000],
  ['$200 usd', 'USD', 'en-US', 20000],
  ['200 dollars', 'USD', 'en-US', 20000],
  ['200,00 $ CA', 'CAD', 'fr-CA', 20000],
  ['1.200', 'EUR', 'de-DE', 120000],
  ['1.200,- €', 'EUR', 'de-DE', 120000],
  ['12€50', 'EUR', 'fr-FR', 1250],
  ['Fr. 1’250.–', 'CHF', 'de-CH', 125000],
  ["1'250.50", 'CHF', 'de-CH', 125050],
  ['₹1,23,456.78', 'INR', 'en-IN', 12345678],
  ['Rs.500/-', 'INR', 'en-IN', 50000],
  ['१२,५००', 'INR', 'hi-IN', 1250000],
  ['\u200f١٬٢٣٤٫٥٠ ج.م.\u200f', 'EGP', 'ar-EG', 123450],
  ['۱۲۵۰۰', 'IRR', 'fa-IR', 1250000],
  ['１２，０００円', 'JPY', 'ja-JP', 12000],
  ['1200.00', 'JPY', 'en-US', 1200],
  ['Rp1.500.000', 'IDR', 'id-ID', 150000000],
  ['12 500 Ft', 'HUF', 'hu-HU', 1250000],
  ['1 200:-', 'SEK', 'sv-SE', 120000],
  ['1250 kr,-', 'NOK', 'nb-NO', 125000],
  ['S/.150', 'PEN', 'es-PE', 15000],
  ['999,999,999', 'USD', 'en-US', 99999999900],
])('"%s" in %s and %s is %d minor units', (text, currency, locale, amountMinor) => {
  expect(parseAmount(text, currency, locale)).toEqual({ amountMinor });
});

test.each([
  ['', 'USD', 'en-US', 'empty'],
  [' \u200e', 'USD', 'en-US', 'empty'],
  ['-5', 'USD', 'en-US', 'negative'],
  ['−5', 'USD', 'en-US', 'negative'],
  ['($5.00)', 'USD', 'en-US', 'negative'],
  ['abc', 'USD', 'en-US', 'notANumber'],
  ['5k', 'USD', 'en-US', 'notANumber'],
  ['1e3', 'USD', 'en-US', 'notANumber'],
  ['10²', 'USD', 'en-US', 'notANumber'],
  ['100-200', 'USD', 'en-US', 'notANumber'],
  ['50%', 'USD', 'en-US', 'notANumber'],
  ['€50', 'USD', 'en-US', 'currencyMismatch'],
  ['50 EUR', 'USD', 'en-US', 'currencyMismatch'],
  ['US$50', 'CAD', 'en-CA', 'currencyMismatch'],
  ['1.2.3', 'USD', 'en-US', 'invalidSeparators'],
  ['12 50', 'USD', 'en-US', 'invalidSeparators'],
  ['1,2,00', 'USD', 'en-US', 'invalidSeparators'],
  ['100\n200', 'USD', 'en-US', 'notANumber'],
  ['1,0000', 'USD', 'en-US', 'ambiguousSeparator'],
  ['1.999', 'USD', 'en-US', 'ambiguousSeparator'],
  ['1.000', 'USD', 'en-US', 'ambiguousSeparator'],
  ['1,200', 'EUR', 'de-DE', 'ambiguousSeparator'],
  ['1.250', 'KWD', 'fr-FR', 'ambiguousSeparator'],
  ['0.999', 'USD', 'en-US', 'tooManyDecimals'],
  ['12.5', 'JPY', 'ja-JP', 'tooManyDecimals'],
  ['999999999.01', 'USD', 'en-US', 'tooLarge'],
  ['9'.repeat(400), 'USD', 'en-US', 'tooLarge'],
])('"%s" in %s and %s is refused as %s', (text, currency, locale, errorCode) => {
  expect(parseAmount(text, currency, locale)).toEqual({ errorCode });
});

const LOCALES =
  `en-US en-GB en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CA fr-CH nl-BE es-ES es-MX pt-BR pt-PT
  it-IT sv-SE pl-PL ru-RU hu-HU tr-TR ja-JP ko-KR zh-CN id-ID he-IL ar-EG ar-MA fa-IR bn-BD mr-IN my-MM`.split(
    /\s+/,
  );

const amountArbitrary = fc.constantFrom(...CURRENCY_CODES).chain((currency) =>
  fc.record({
    currency: fc.constant(currency),
    amountMinor: fc.oneof(
      fc.nat(2_000_000),
      fc.integer({ min: 0, max: 999_999_999 * 10 ** getCurrencyExponent(currency) }),
    ),
  }),
);

test.each(LOCALES)('parsing a formatted amount returns it in %s', (locale) => {
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.constantFrom('formatAmount', 'formatInput'),
      ({ currency, amountMinor }, format) => {
        const text = createAmountFormatter(currency, locale)[format](amountMinor);
        expect({ text, ...parseAmount(text, currency, locale) }).toEqual({ text, amountMinor });
      },
    ),
  );
});

test('any text gives an error code or a whole, non-negative amount', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159.,' -$e٣") }), (text) => {
      const { amountMinor = 0 } = parseAmount(text, 'USD', 'en-US');
      expect(Number.isSafeInteger(amountMinor) && amountMinor >= 0).toBe(true);
    }),
  );
});
