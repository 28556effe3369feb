import { type Decimal, exact, fromSteps, toDecimal, wholeSteps } from '../amounts';
import { type AssetClass, WEIGHT_PLACES } from './plan';

/** Decimals of the smallest size step: one share, or 0.0001 of a coin. */
const STEP_PLACES: Record<AssetClass, number> = { stock: 0, crypto: 4 };

const FRACTION_PLACES = 4;

export function stepPlacesOf(assetClass: AssetClass, isFractional: boolean): number {
  return isFractional ? FRACTION_PLACES : STEP_PLACES[assetClass];
}

/**
 * Sainte-Laguë: as if each step in turn went to the highest weight ÷ (2 × steps held + 1), ties to the
 * earlier. The rounded quotas are a point on that path, at most a few steps from the end.
 */
function apportion(steps: bigint, weights: readonly bigint[]): bigint[] {
  const total = weights.reduce((sum, weight) => sum + weight, 0n);
  const shares = weights.map((weight) => ({ weight, held: (2n * steps * weight + total) / (2n * total) }));
  let missing = steps - shares.reduce((sum, share) => sum + share.held, 0n);

  for (; missing > 0n; missing--) {
    const strongest = shares.reduce((best, share) =>
      share.weight * (2n * best.held + 1n) > best.weight * (2n * share.held + 1n) ? share : best,
    );
    strongest.held++;
  }
  for (; missing < 0n; missing++) {
    const weakest = shares
      .filter((share) => share.held > 0n)
      .reduce((worst, share) =>
        share.weight * (2n * worst.held - 1n) <= worst.weight * (2n * share.held - 1n) ? share : worst,
      );
    weakest.held--;
  }
  return shares.map((share) => share.held);
}

/**
 * Shares a quantity among targets, given nearest first, by their weights in whole steps.
 * A fractional quantity has steps of 0.0001. Less than a step, which only a typed fill can leave, goes to the last.
 */
export function splitAcrossTargets(
  quantity: Decimal,
  weights: readonly Decimal[],
  assetClass: AssetClass,
  fractionalShares = false,
): Decimal[] {
  if (weights.length === 0) return [];
  const places = stepPlacesOf(assetClass, fractionalShares || !exact(quantity).isInteger());
  const steps = apportion(
    wholeSteps(quantity, places),
    weights.map((weight) => wholeSteps(weight, WEIGHT_PLACES)),
  );
  let left = exact(quantity);
  return steps.map((held, index) => {
    const slice = index === steps.length - 1 ? left : exact(fromSteps(held, places));
    left = left.minus(slice);
    return toDecimal(slice);
  });
}
