import { CURRENCY_CODES } from './currencies';
import { normalizeNumericText } from './normalizeNumericText';

/** Currency codes, and the symbols and words that people write for them, lowercase without dots. */
const MARKERS_BY_CODES: Record<string, string> = {
  'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD':
    '$ dollar dollars bucks',
  'MXN ARS CLP COP CUP DOP UYU': '$ peso pesos',
  'GBP EGP FKP GIP LBP SHP SSP SYP': '£ pound pounds quid',
  'INR PKR LKR NPR MUR SCR': 'rs re rupee rupees रु',
  'SEK NOK DKK ISK': 'kr kronor kroner krona krone',
  'CHF XAF XOF XPF': 'fr sfr franc francs franken',
  'SAR QAR OMR YER IRR': 'ریال ريال riyal riyals rial rials',
  'KWD BHD JOD IQD TND DZD LYD': 'دينار dinar dinars',
  'AED MAD': 'درهم dh dhs dirham dirhams',
  EUR: '€ euro euros евро ευρώ',
  JPY: '¥ 円 yen',
  CNY: '¥ 元 块 rmb yuan',
  TWD: 'nt$ 元',
  HKD: '元',
  KRW: '₩ 원 won',
  INR: '₹',
  BRL: 'r$ $ real reais',
  CAD: 'cdn$ can$ cdn',
  MXN: 'mex$',
  DOP: 'rd$',
  RUB: '₽ р руб',
  UAH: '₴ грн',
  PLN: 'zł zl',
  CZK: 'kč kc',
  HUF: 'ft forint',
  RON: 'lei',
  TRY: '₺ tl lira',
  ILS: '₪ nis שח ש"ח ש״ח',
  THB: '฿ บาท baht',
  VND: '₫ đ vnđ dong',
  PHP: '₱ p peso pesos',
  IDR: 'rp rupiah',
  MYR: 'rm',
  BDT: '৳ tk taka টাকা',
  NGN: '₦ n naira',
  KES: 'ksh kshs sh',
  ZAR: 'r rand',
  PEN: 's/ soles',
  KWD: 'kd دك',
  BHD: 'bd دب',
  JOD: 'jd دا',
  SAR: 'sr رس',
  AED: 'دإ',
  EGP: 'le جم جنيه',
};

const CURRENCY_SYMBOL = /[$£¥฿\u20a0-\u20c1]/;

/** Tells whether `marker`, the text beside a number, denotes `currency`, another one or none. */
export function classifyCurrencyMarker(
  marker: string,
  currency: string,
  locale: string,
): 'expected' | 'other' | 'unknown' {
  const compactMarker = compactText(marker);
  if (
    compactMarker === '' ||
    isCommonMarker(compactMarker, currency) ||
    isLocalizedMarker(compactMarker, currency, locale)
  ) {
    return 'expected';
  }
  const isOtherCurrency =
    CURRENCY_CODES.includes(compactMarker.toUpperCase()) ||
    Object.values(MARKERS_BY_CODES).some((markers) => markers.split(' ').includes(compactMarker)) ||
    (compactMarker.length <= 4 && CURRENCY_SYMBOL.test(compactMarker));
  return isOtherCurrency ? 'other' : 'unknown';
}

/** Accepts a symbol qualified by the currency's code or its start, as in "US$", "C$" and "$CA". */
function isCommonMarker(marker: string, currency: string): boolean {
  const code = currency.toLowerCase();
  const qualifiers = ['', code, code.slice(0, 2), code.slice(0, 1)];
  const symbols = Object.entries(MARKERS_BY_CODES).flatMap(([codes, markers]) =>
    codes.includes(currency) ? markers.split(' ') : [],
  );
  return (
    marker === code ||
    symbols.some((symbol) =>
      qualifiers.some(
        (qualifier) => marker === qualifier + symbol || marker === symbol + qualifier,
      ),
    )
  );
}

function isLocalizedMarker(marker: string, currency: string, locale: string): boolean {
  return (['symbol', 'narrowSymbol', 'name'] as const).some((currencyDisplay) => {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay });
    return compactText(normalizeNumericText(format.format(5)).replace(/[\d,٫]/g, '')) === marker;
  });
}

function compactText(text: string): string {
  return text.toLowerCase().replace(/[ .]/g, '');
}
