import { type Decimal, exact, sumOf, toDecimal } from '../amounts';

/** A weight that is missing or unreadable is null, and counts as nothing. */
export type TypedWeights = readonly (Decimal | null)[];

const HUNDREDTHS = 10_000;

export function weightsTotal(weights: TypedWeights): Decimal {
  return toDecimal(sumOf(weights.map((weight) => weight ?? '0')));
}

/** Negative when the weights are over 100. */
export function weightLeft(weights: TypedWeights): Decimal {
  return toDecimal(exact(100).minus(weightsTotal(weights)));
}

/** The odd hundredths go to the first: 33.34, 33.33, 33.33. */
export function evenWeights(count: number): Decimal[] {
  const each = Math.floor(HUNDREDTHS / count);
  return Array.from({ length: count }, (_, index) =>
    toDecimal(exact(each + (index < HUNDREDTHS % count ? 1 : 0)).shiftedBy(-2)),
  );
}

/** The weight that brings the total to 100 at this target, or null where the others leave nothing. */
export function restOfWeight(weights: TypedWeights, index: number): Decimal | null {
  const rest = weightLeft(weights.filter((_, other) => other !== index));
  return exact(rest).gt(0) ? rest : null;
}
