import { type Decimal, MAX_DECIMALS } from '../amounts';

/**
 * Money as a whole number of the smallest step that a price times a quantity times a rate can have. Adding
 * these is exact, and without a JIT it is many times faster than adding bignumber.js values.
 */
export type Units = bigint;

const PLACES = 3 * MAX_DECIMALS;
const POWERS_OF_TEN = Array.from({ length: PLACES + 1 }, (_, zeros) => BigInt(`1${'0'.repeat(zeros)}`));

export function toUnits(amount: Decimal): Units {
  if (amount === '0') return 0n;
  const point = amount.indexOf('.');
  if (point < 0) return BigInt(amount) * POWERS_OF_TEN[PLACES]!;
  const fraction = amount.slice(point + 1, point + 1 + PLACES);
  return BigInt(amount.slice(0, point) + fraction) * POWERS_OF_TEN[PLACES - fraction.length]!;
}

/** Most amounts end within a few decimals, and writing out and trimming the zeros after those is slow. */
const USUAL_PLACES = [2, 12, PLACES];

export function fromUnits(units: Units): Decimal {
  if (units < 0n) return `-${fromUnits(-units)}`;
  const places = USUAL_PLACES.find((count) => units % POWERS_OF_TEN[PLACES - count]! === 0n)!;
  const digits = (units / POWERS_OF_TEN[PLACES - places]!).toString().padStart(places + 1, '0');
  const point = digits.length - places;
  let end = digits.length;
  while (end > point && digits[end - 1] === '0') end--;
  return end > point ? `${digits.slice(0, point)}.${digits.slice(point, end)}` : digits.slice(0, point);
}
