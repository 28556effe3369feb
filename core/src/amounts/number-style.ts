/** How a locale writes numbers. Learnt from samples, since Hermes on iOS has no `formatToParts`. */
export interface NumberStyle {
  decimalMark: string;
  groupMark: string;
  /** Digits in each group above the thousands: 2 in India, 3 elsewhere. */
  upperGroupSize: number;
}

export interface CurrencyStyle {
  prefix: string;
  suffix: string;
  symbol: string;
  /** The decimals that money is rounded to. */
  minorDigits: number;
  /** The decimals that are shown even where they are zeros. */
  paddedDigits: number;
}

export type NumberMarks = Pick<NumberStyle, 'decimalMark' | 'groupMark'>;

/** Coins that other coins are priced in, of which a hundredth is still a large amount. */
const COINS = ['BTC', 'XBT', 'ETH', 'BNB', 'SOL'];

const numberStyles = new Map<string, NumberStyle>();
const currencyStyles = new Map<string, CurrencyStyle>();

const OWN_MARKS = /-x-marks-(\d+)-(\d+)$/;
const DIRECTION_MARKS = /[\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g;
// The zero of each script whose digits a phone's keypad may type.
const ZEROS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];
const OTHER_DIGITS = new RegExp(
  `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);

export function withLatinDigits(text: string): string {
  return text.replace(DIRECTION_MARKS, '').replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9)!);
  });
}

/** The tag without the device's marks, for `Intl`. */
export const languageOf = (locale: string): string => locale.replace(OWN_MARKS, '');

function sample(value: number, locale: string, options: Intl.NumberFormatOptions = {}): string {
  const format = new Intl.NumberFormat(languageOf(locale), { ...options, numberingSystem: 'latn' });
  return withLatinDigits(format.format(value));
}

const markOf = (code: string): string => (code === '0' ? '' : String.fromCharCode(Number(code)));

export function numberStyle(locale: string): NumberStyle {
  let style = numberStyles.get(locale);
  if (!style) {
    const text = sample(1234567890.5, locale);
    const marks = text.match(/\D+/g) ?? [];
    const groups = text.split(/\D+/);
    style = {
      decimalMark: marks[marks.length - 1] ?? '.',
      groupMark: marks.length > 1 ? marks[0]! : '',
      upperGroupSize: groups[1]?.length === 2 ? 2 : 3,
    };
    const own = OWN_MARKS.exec(locale);
    if (own) style = { ...style, decimalMark: markOf(own[1]!), groupMark: markOf(own[2]!) };
    numberStyles.set(locale, style);
  }
  return style;
}

/**
 * A locale tag that also carries the device's own marks, in a private-use subtag. An iPhone takes its language and
 * its marks from different settings, so English (UK) with a German region would otherwise read 2,345 as 2345.
 */
export function localeWithMarks(language: string, { decimalMark, groupMark }: NumberMarks): string {
  const usual = numberStyle(language);
  if (decimalMark === usual.decimalMark && groupMark === usual.groupMark) return language;
  return `${language}-x-marks-${decimalMark.charCodeAt(0)}-${groupMark.charCodeAt(0) || 0}`;
}

function isoCurrencyStyle(currency: string, locale: string): CurrencyStyle {
  const text = sample(1, locale, { style: 'currency', currency });
  const [, prefix = '', zeros = '', suffix = ''] = /^(\D*)1(?:\D(0+))?(\D*)$/.exec(text) ?? [];
  const symbol = (prefix + suffix).trim() || currency;
  return { prefix, suffix, symbol, minorDigits: zeros.length, paddedDigits: zeros.length };
}

/** `Intl` throws on a code of four or five letters, and would round pence and coins as if they were dollars. */
function unlistedCurrencyStyle(currency: string): CurrencyStyle | null {
  const named = {
    prefix: '',
    suffix: `\u00a0${currency}`,
    symbol: currency,
    minorDigits: 2,
    paddedDigits: 2,
  };
  if (currency === 'GBX') return { ...named, suffix: 'p', paddedDigits: 0 };
  if (COINS.includes(currency)) return { ...named, minorDigits: 8 };
  return currency.length === 3 ? null : named;
}

export function currencyStyle(currency: string, locale: string): CurrencyStyle {
  const key = `${currency} ${locale}`;
  let style = currencyStyles.get(key);
  if (!style) {
    style = unlistedCurrencyStyle(currency) ?? isoCurrencyStyle(currency, locale);
    currencyStyles.set(key, style);
  }
  return style;
}
