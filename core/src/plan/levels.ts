import { type Decimal, type Exact, compareDecimals, exact, ratioOf, sumOf, toDecimal } from '../amounts';
import type { Direction, PlanLevels, WeightedTarget } from './plan';

/** What one unit gains when the price goes from one level to another; negative for a loss. */
export function gainPerUnit(direction: Direction, from: Decimal | Exact, to: Decimal | Exact): Exact {
  return direction === 'long' ? exact(to).minus(exact(from)) : exact(from).minus(exact(to));
}

/** Positive where `price` is the better of the two for this direction. */
function comparePrices(direction: Direction, price: Decimal, other: Decimal): number {
  return direction === 'long' ? compareDecimals(price, other) : compareDecimals(other, price);
}

export function isBeyond(direction: Direction, price: Decimal, level: Decimal): boolean {
  return comparePrices(direction, price, level) > 0;
}

export function perUnitRisk({ entry, stop }: Pick<PlanLevels, 'entry' | 'stop'>): Exact {
  return exact(entry).minus(exact(stop)).abs();
}

/** A price in R: the entry is 0 and the stop is −1. For a trade, pass its `initialStop` as the stop. */
export function levelInR(plan: Omit<PlanLevels, 'targets'>, price: Decimal): number {
  return ratioOf(toDecimal(gainPerUnit(plan.direction, plan.entry, price)), toDecimal(perUnitRisk(plan)));
}

export function plannedRR(plan: Omit<PlanLevels, 'direction'>): number {
  const entry = exact(plan.entry);
  const reward = sumOf(
    plan.targets.map(({ price, weightPct }) => exact(price).minus(entry).abs().times(exact(weightPct))),
  );
  return ratioOf(toDecimal(reward), toDecimal(perUnitRisk(plan).times(exact('100'))));
}

export function nearestFirst<Target extends Pick<WeightedTarget, 'price'>>(
  direction: Direction,
  targets: readonly Target[],
): Target[] {
  return [...targets].sort((a, b) => comparePrices(direction, a.price, b.price));
}
