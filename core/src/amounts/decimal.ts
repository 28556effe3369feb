import BigNumber from 'bignumber.js';

/** An exact amount as plain text: digits, an optional sign and point, never an exponent. */
export type Decimal = string;

export type Exact = BigNumber;

// Only averages and ratios divide; 40 places is far below any digit that is shown.
const ExactNumber = BigNumber.clone({ DECIMAL_PLACES: 40, ROUNDING_MODE: BigNumber.ROUND_HALF_UP });

export const MAX_WHOLE_DIGITS = 15;
export const MAX_DECIMALS = 18;
export const SMALLEST_AMOUNT = `0.${'1'.padStart(MAX_DECIMALS, '0')}`;

// Without a JIT, reading a decimal costs more than any sum with it, and one trade reads the same few many times.
const recentlyRead = new Map<Decimal, Exact>();
const RECENT_LIMIT = 1000;

export function exact(value: Decimal | number | Exact): Exact {
  if (typeof value !== 'string') return typeof value === 'number' ? new ExactNumber(value) : value;
  let read = recentlyRead.get(value);
  if (!read) {
    if (recentlyRead.size >= RECENT_LIMIT) recentlyRead.clear();
    recentlyRead.set(value, (read = new ExactNumber(value)));
  }
  return read;
}

export function toDecimal(value: Exact): Decimal {
  return value.isZero() ? '0' : value.toFixed();
}

export function sumOf(values: Iterable<Decimal | Exact>): Exact {
  let total = exact('0');
  for (const value of values) total = total.plus(exact(value));
  return total;
}

/** Rounds half away from zero. */
export function roundTo(value: Decimal | number | Exact, places: number): Decimal {
  return toDecimal(exact(value).decimalPlaces(places, BigNumber.ROUND_HALF_UP));
}

export function roundUpTo(value: Exact, places: number): Decimal {
  return toDecimal(value.decimalPlaces(places, BigNumber.ROUND_CEIL));
}

export function decimalPlaces(value: Decimal): number {
  const point = value.indexOf('.');
  return point < 0 ? 0 : value.length - point - 1;
}

/** How many whole steps of 10^−places an amount holds. Without a JIT, sums of these are several times quicker. */
export function wholeSteps(value: Decimal, places: number): bigint {
  const point = value.indexOf('.');
  if (point < 0) return BigInt(value.padEnd(value.length + places, '0'));
  return BigInt(value.slice(0, point) + value.slice(point + 1, point + 1 + places).padEnd(places, '0'));
}

export function signOf(value: Decimal): -1 | 0 | 1 {
  if (!/[1-9]/.test(value)) return 0;
  return value.startsWith('-') ? -1 : 1;
}

/** Drops the leading and trailing zeros of an unsigned amount, so that equal amounts are equal text. */
export function trimZeros(value: string): Decimal {
  const point = value.includes('.') ? value.indexOf('.') : value.length;
  let [start, end] = [0, value.length];
  while (start < point - 1 && value[start] === '0') start++;
  while (end > point && (value[end - 1] === '0' || end - 1 === point)) end--;
  return point === 0 ? `0${value.slice(0, end)}` : value.slice(start, end);
}

/** The amount that some steps of 10^−places come to. */
export function fromSteps(steps: bigint, places: number): Decimal {
  if (steps < 0n) return `-${fromSteps(-steps, places)}`;
  const digits = String(steps).padStart(places + 1, '0');
  const point = digits.length - places;
  return trimZeros(`${digits.slice(0, point)}.${digits.slice(point)}`);
}

export function fitsDigitLimits(value: Decimal): boolean {
  const places = decimalPlaces(value);
  return places <= MAX_DECIMALS && value.length - (places ? places + 1 : 0) <= MAX_WHOLE_DIGITS;
}

/** Negative, 0 or positive. Floats keep the order of any two amounts that they tell apart, and are far quicker. */
export function compareDecimals(a: Decimal, b: Decimal): number {
  return a === b ? 0 : Number(a) - Number(b) || (exact(a).comparedTo(b) ?? 0);
}

/** The float nearest to a ÷ b. Dividing two whole floats gives it too, without a long division. */
export function ratioOf(a: Decimal, b: Decimal): number {
  const places = Math.max(decimalPlaces(a), decimalPlaces(b));
  const [top, bottom] = [Number(`${a}e${places}`), Number(`${b}e${places}`)];
  if (top === 0) return 0;
  return Number.isSafeInteger(top) && Number.isSafeInteger(bottom)
    ? top / bottom
    : exact(a).div(b).toNumber();
}
