import { type Decimal, type Exact, exact, sumOf } from '../amounts';
import type { Direction, PlanLevels, WeightedTarget } from './plan';

/** What one unit gains when the price goes from one level to another; negative for a loss. */
export function gainPerUnit(direction: Direction, from: Decimal | Exact, to: Decimal | Exact): Exact {
  return direction === 'long' ? exact(to).minus(from) : exact(from).minus(to);
}

export function isBeyond(direction: Direction, price: Decimal, level: Decimal): boolean {
  return gainPerUnit(direction, level, price).gt(0);
}

export function perUnitRisk({ entry, stop }: Pick<PlanLevels, 'entry' | 'stop'>): Exact {
  return exact(entry).minus(stop).abs();
}

/** A price in R: the entry is 0 and the stop is −1. For a trade, pass its `initialStop` as the stop. */
export function levelInR(plan: Omit<PlanLevels, 'targets'>, price: Decimal): number {
  const gain = gainPerUnit(plan.direction, plan.entry, price);
  return gain.isZero() ? 0 : gain.div(perUnitRisk(plan)).toNumber();
}

export function plannedRR(plan: Omit<PlanLevels, 'direction'>): number {
  const reward = sumOf(
    plan.targets.map((target) => exact(target.price).minus(plan.entry).abs().times(target.weightPct)),
  );
  return reward.div(perUnitRisk(plan).times(100)).toNumber();
}

export function nearestFirst<Target extends Pick<WeightedTarget, 'price'>>(
  direction: Direction,
  targets: readonly Target[],
): Target[] {
  return [...targets].sort((a, b) => gainPerUnit(direction, b.price, a.price).comparedTo(0) ?? 0);
}
