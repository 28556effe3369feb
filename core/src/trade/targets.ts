import { type Decimal, compareDecimals } from '../amounts';
import { splitAcrossTargets } from '../plan';
import { type CountedFills, addsUnits } from './fill-slots';
import type { PlanInForce } from './plan-in-force';
import type { Target } from './trade';

const NO_PLACE = -1;

/** The ladder: the plan's targets, with each hit one as it was when hit. The open ones share `unitsToSplit`. */
export function targetsOf(
  tradeId: string,
  plan: PlanInForce,
  counted: CountedFills,
  unitsToSplit: Decimal,
): Target[] {
  const { direction, assetClass, fractionalShares } = plan.fixed;
  const { fills, restating } = counted;
  const hits = fills.filter(({ fill }) => fill.target);

  const all: Target[] = plan.targets
    .filter(({ id }) => !hits.some(({ fill }) => fill.target!.id === id))
    .map(({ id, price, weightPct }) => ({
      id,
      price,
      weightPct,
      hitAt: null,
      quantity: '0',
      tradeId,
      order: NO_PLACE,
    }));
  for (const { fill, quantity } of hits) {
    const { id, price, weightPct, place = NO_PLACE } = fill.target!;
    all.push({
      id,
      price,
      weightPct,
      hitAt: fill.at,
      quantity: restating.quantity(quantity, fill.at),
      tradeId,
      order: place,
    });
  }
  const planned = (target: Target): number => plan.targets.findIndex(({ id }) => id === target.id);
  all.sort(
    (a, b) => compareDecimals(a.price, b.price) * (direction === 'long' ? 1 : -1) || planned(a) - planned(b),
  );

  // A hit target keeps its place, so that moving another past it does not rename it.
  const targets = all.filter(({ order }) => order === NO_PLACE);
  const placed = all.filter(({ order }) => order !== NO_PLACE).sort((a, b) => a.order - b.order);
  for (const target of placed) targets.splice(target.order, 0, target);
  targets.forEach((target, order) => {
    target.order = order;
    target.price = restating.price(target.price);
  });
  if (unitsToSplit === '0') return targets;

  // What is left of a fractional position may be whole, and must still be shared as it was planned.
  const isFractional =
    fractionalShares ||
    fills.some(
      ({ fill, quantity }) => addsUnits(fill) && restating.quantity(quantity, fill.at).includes('.'),
    );
  const open = targets.filter(({ hitAt }) => hitAt === null);
  const weights = open.map(({ weightPct }) => weightPct);
  splitAcrossTargets(unitsToSplit, weights, assetClass, isFractional).forEach((slice, index) => {
    open[index]!.quantity = slice;
  });
  return targets;
}
