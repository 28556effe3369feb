import { type Decimal, MAX_DECIMALS, decimalPlaces, fromSteps, wholeSteps } from '../amounts';

/**
 * Money as a whole number of the smallest step that a price times a quantity times a rate can have. Adding
 * these is exact, and without a JIT it is many times faster than adding bignumber.js values.
 */
export type Units = bigint;

const PLACES = 3 * MAX_DECIMALS;
const POWERS_OF_TEN = Array.from({ length: PLACES + 1 }, (_, zeros) => BigInt(`1${'0'.repeat(zeros)}`));

export function toUnits(amount: Decimal): Units {
  const places = Math.min(PLACES, decimalPlaces(amount));
  return wholeSteps(amount, places) * POWERS_OF_TEN[PLACES - places]!;
}

/** Most amounts end within a few decimals, and writing out and trimming the zeros after those is slow. */
const USUAL_PLACES = [2, 12, PLACES];

export function fromUnits(units: Units): Decimal {
  const places = USUAL_PLACES.find((count) => units % POWERS_OF_TEN[PLACES - count]! === 0n)!;
  return fromSteps(units / POWERS_OF_TEN[PLACES - places]!, places);
}
