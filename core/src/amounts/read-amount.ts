import { type Decimal, fitsDigitLimits, trimZeros } from './decimal';
import { type NumberMarks, currencyStyle, numberStyle, withLatinDigits } from './number-style';

export type AmountProblem =
  | { problem: 'empty' | 'notANumber' | 'negative' | 'tooManyDigits' }
  | { problem: 'ambiguous'; asDecimal: Decimal; asThousands: Decimal };

export type AmountReading = { ok: true; value: Decimal } | ({ ok: false } & AmountProblem);

const MAX_TYPED_LENGTH = 100;
const CURRENCY_SIGN = '(?:[A-Z]{0,3}[$¥£]|[¢¤฿\\u20a0-\\u20c0\\uffe0\\uffe1\\uffe5\\uffe6円元])';
const DECORATED = new RegExp(`^(?:${CURRENCY_SIGN} ?(.*)|% ?(.*)|(.*?) ?(?:${CURRENCY_SIGN}|%))$`);
const GROUPED_WHOLE = /^[1-9]\d{0,2}(?:_\d{3})+$|^[1-9]\d?(?:_\d{2})+_\d{3}$/;
const EITHER_READING = /^[1-9]\d{0,2}[.,]\d{3}$/;
const AS_STORED = /^(?:0|[1-9]\d{0,8})(?:\.\d{0,7}[1-9])?$/;
const ARABIC_DECIMAL = '٫';

/** Leaves digits, `.`, `,`, the Arabic decimal mark, and a space for each mark that can only group. */
function withoutDecoration(text: string): string {
  const plain = withLatinDigits(text)
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\+/, '');
  const match = DECORATED.exec(plain);
  return (match ? (match[1] ?? match[2] ?? match[3] ?? '') : plain).replace(/['’٬]/g, ' ');
}

/** The last mark is the decimal one, unless it repeats. */
function decimalMarkOf(text: string): string | undefined {
  const marks = text.match(/[.,٫]/g) ?? [];
  const last = marks[marks.length - 1];
  return last === ARABIC_DECIMAL || marks.filter((mark) => mark === last).length === 1 ? last : undefined;
}

function readDigits(text: string, decimalMark: string | undefined): AmountReading {
  const point = decimalMark ? text.lastIndexOf(decimalMark) : text.length;
  const whole = text.slice(0, point);
  const fraction = text.slice(point + 1);
  const groupMarks = new Set(whole.match(/\D/g));
  const wholeIsValid =
    groupMarks.size === 0 || (groupMarks.size === 1 && GROUPED_WHOLE.test(whole.replace(/[., ]/g, '_')));
  if (!wholeIsValid || /\D/.test(fraction)) return { ok: false, problem: 'notANumber' };

  const value = trimZeros(`${whole.replace(/\D/g, '')}.${fraction}`);
  return fitsDigitLimits(value) ? { ok: true, value } : { ok: false, problem: 'tooManyDigits' };
}

/** As `readAmount`, for callers that know the marks rather than the locale. */
export function readAmountIn(typed: string, marks: NumberMarks): AmountReading {
  if (typed.trim() === '') return { ok: false, problem: 'empty' };
  if (typed.length > MAX_TYPED_LENGTH) return { ok: false, problem: 'tooManyDigits' };
  // The Editor reads a dozen fields for each keystroke, and most are already spelled as they are stored.
  if (AS_STORED.test(typed) && (marks.decimalMark === '.' || !EITHER_READING.test(typed)))
    return { ok: true, value: typed };
  const text = withoutDecoration(typed);
  if (/^[-−–]\D{0,4}\d/.test(text)) return { ok: false, problem: 'negative' };
  if (!/^[\d., ٫]+$/.test(text) || !/\d/.test(text)) return { ok: false, problem: 'notANumber' };

  const mark = decimalMarkOf(text);
  if (!EITHER_READING.test(text) || mark === marks.decimalMark) return readDigits(text, mark);
  if (mark === marks.groupMark) return readDigits(text, undefined);
  return {
    ok: false,
    problem: 'ambiguous',
    asDecimal: trimZeros(text.replace(',', '.')),
    asThousands: text.replace(/\D/, ''),
  };
}

/** Reads an amount as people type or paste it. It is the whole text or nothing: never a partial number. */
export function readAmount(typed: string, locale: string): AmountReading {
  return readAmountIn(typed, numberStyle(locale));
}

const LEADING_MINUS = /^(\s*[^\d\s.,+−–-]{0,4}\s?)[-−–－]/;

/** As `readAmount`, for an amount that may be below zero, such as a rebate. */
export function readSignedAmount(typed: string, locale: string): AmountReading {
  const unsigned = typed.replace(LEADING_MINUS, '$1');
  const reading = readAmount(unsigned, locale);
  if (unsigned === typed) return reading;
  const negated = (value: Decimal): Decimal => (value === '0' ? value : `-${value}`);
  if (reading.ok) return { ok: true, value: negated(reading.value) };
  if (reading.problem === 'negative') return { ok: false, problem: 'notANumber' };
  if (reading.problem !== 'ambiguous') return reading;
  return { ...reading, asDecimal: negated(reading.asDecimal), asThousands: negated(reading.asThousands) };
}

/** The text with its minus put on or taken off, for a keypad that has no such key. */
export function withSignFlipped(typed: string): string {
  const unsigned = typed.replace(LEADING_MINUS, '$1');
  return unsigned === typed ? `-${typed.replace(/^\s*\+/, '')}` : unsigned;
}

/**
 * A field's text after one key of a decimal pad. Its mark is always the decimal one, even where the locale would
 * take it for a thousands mark. Any other change, such as a paste, is left as it is.
 */
export function afterDecimalPadKey(before: string, after: string, locale: string): string {
  let at = 0;
  while (at < before.length && before[at] === after[at]) at++;
  const isMarkKey = /^[.,]$/.test(after[at] ?? '') && after.slice(at + 1) === before.slice(at);
  return isMarkKey ? before.slice(0, at) + numberStyle(locale).decimalMark + before.slice(at) : after;
}

export function parseAmount(typed: string, locale: string): Decimal | null {
  const reading = readAmount(typed, locale);
  return reading.ok ? reading.value : null;
}

/**
 * The text for an input field: no grouping, so that `readAmount` gives the same value back. With a currency, an
 * amount that has cents shows them all (132.40).
 */
export function amountAsTyped(value: Decimal, locale: string, currency?: string): string {
  const [whole = '', fraction] = value.split('.');
  if (fraction === undefined) return whole;
  const places = currency ? currencyStyle(currency, locale).paddedDigits : 0;
  return whole + numberStyle(locale).decimalMark + fraction.padEnd(places, '0');
}
