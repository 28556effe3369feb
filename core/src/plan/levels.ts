import {
  type Decimal,
  type Exact,
  compareDecimals,
  decimalPlaces,
  exact,
  ratioOf,
  toDecimal,
  wholeSteps,
} from '../amounts';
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

export function plannedRR({ entry, stop, targets }: Omit<PlanLevels, 'direction'>): number {
  let places = Math.max(decimalPlaces(entry), decimalPlaces(stop));
  for (const { price, weightPct } of targets)
    places = Math.max(places, decimalPlaces(price), decimalPlaces(weightPct));
  const from = wholeSteps(entry, places);
  const distanceTo = (price: Decimal): bigint => {
    const move = wholeSteps(price, places) - from;
    return move < 0n ? -move : move;
  };
  let reward = 0n;
  for (const { price, weightPct } of targets) reward += distanceTo(price) * wholeSteps(weightPct, places);
  return ratioOf(String(reward), String(distanceTo(stop) * wholeSteps('100', places)));
}

export function nearestFirst<Target extends Pick<WeightedTarget, 'price'>>(
  direction: Direction,
  targets: readonly Target[],
): Target[] {
  return [...targets].sort((a, b) => comparePrices(direction, a.price, b.price));
}
