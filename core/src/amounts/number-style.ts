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
  minorDigits: number;
}

const numberStyles = new Map<string, NumberStyle>();
const currencyStyles = new Map<string, CurrencyStyle>();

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

function sample(value: number, locale: string, options: Intl.NumberFormatOptions = {}): string {
  const format = new Intl.NumberFormat(locale, { ...options, numberingSystem: 'latn' });
  return withLatinDigits(format.format(value));
}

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
    numberStyles.set(locale, style);
  }
  return style;
}

export function currencyStyle(currency: string, locale: string): CurrencyStyle {
  const key = `${currency} ${locale}`;
  let style = currencyStyles.get(key);
  if (!style) {
    const text = sample(1, locale, { style: 'currency', currency });
    const [, prefix = '', zeros = '', suffix = ''] = /^(\D*)1(?:\D(0+))?(\D*)$/.exec(text) ?? [];
    style = { prefix, suffix, symbol: (prefix + suffix).trim() || currency, minorDigits: zeros.length };
    currencyStyles.set(key, style);
  }
  return style;
}
