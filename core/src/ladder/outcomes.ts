import {
  type Decimal,
  type Exact,
  type Money,
  type Price,
  exact,
  sumOf,
  toDecimal,
  toMoney,
} from '../amounts';
import {
  type FeeRule,
  NO_FEE,
  type SizablePlan,
  type SizedPlan,
  feeUnder,
  gainPerUnit,
  nearestFirst,
} from '../plan';

export interface PlanResult {
  pnl: Money;
  r: number;
}

export interface StoppedAfterTarget {
  /** The last target hit, as its place in the plan's `targets`. */
  index: number;
  stopUnmoved: PlanResult;
  stopAtEntry: PlanResult;
}

/** What the plan books on each path, after the usual fee, with every fill at its planned price. */
export interface PlanOutcomes {
  /** What each target books before fees, in the order in which they were given. */
  targetPnls: Money[];
  stoppedAtOnce: PlanResult;
  /** Nearest first, for each target that leaves units open. */
  stoppedAfter: StoppedAfterTarget[];
  allHit: PlanResult;
  allHitFees: Money;
  /** From 0 to 1, were every trade stopped at once or to hit all its targets. Null where fees make both a loss. */
  breakEvenWinRate: number | null;
}

/** The plan must be valid, and `sized` its `sizePlan`. */
export function planOutcomes(plan: SizablePlan, sized: SizedPlan, usualFee: FeeRule = NO_FEE): PlanOutcomes {
  const rate = plan.rate ?? '1';
  const result = (pnl: Exact): PlanResult => ({
    pnl: toDecimal(pnl),
    r: pnl.isZero() ? 0 : pnl.div(sized.riskAmount).toNumber(),
  });
  const gainAt = (price: Price, quantity: Decimal): Money =>
    toMoney(gainPerUnit(plan.direction, plan.entry, price).times(quantity), rate);
  const bookedAt = (price: Price, quantity: Decimal): Exact =>
    exact(gainAt(price, quantity)).minus(feeUnder(usualFee, { price, quantity, rate }));

  const targets = plan.targets.map(({ price }, index) => ({
    price,
    index,
    units: sized.targetQuantities[index]!,
  }));
  const targetPnls = targets.map(({ price, units }) => gainAt(price, units));
  let booked = bookedAt(plan.entry, sized.quantity);
  let open = sized.quantity;
  const loss = booked.plus(bookedAt(plan.stop, open));
  const stoppedAfter: StoppedAfterTarget[] = [];
  for (const { index, price, units } of nearestFirst(plan.direction, targets)) {
    booked = booked.plus(bookedAt(price, units));
    open = toDecimal(exact(open).minus(units));
    if (open === '0') break;
    stoppedAfter.push({
      index,
      stopUnmoved: result(booked.plus(bookedAt(plan.stop, open))),
      stopAtEntry: result(booked.plus(bookedAt(plan.entry, open))),
    });
  }
  return {
    targetPnls,
    stoppedAtOnce: result(loss),
    stoppedAfter,
    allHit: result(booked),
    allHitFees: toDecimal(sumOf(targetPnls).minus(booked)),
    breakEvenWinRate: booked.lt(0) ? null : loss.div(loss.minus(booked)).toNumber(),
  };
}
