import { type Decimal, type Exact, exact, toDecimal } from '../amounts';
import { type SizablePlan, type SizedPlan, gainPerUnit, nearestFirst } from '../plan';

export interface PlanResult {
  pnl: Decimal;
  r: number;
}

export interface StoppedAfterTarget {
  /** The last target hit, as its place in the plan's `targets`. */
  index: number;
  stopUnmoved: PlanResult;
  stopAtEntry: PlanResult;
}

/** What the plan books on each path, before fees, with every fill at its planned price. */
export interface PlanOutcomes {
  stoppedAtOnce: PlanResult;
  /** Nearest first, for each target that leaves units open. */
  stoppedAfter: StoppedAfterTarget[];
  allHit: PlanResult;
  /** From 0 to 1, were every trade either stopped at once or to hit all its targets. */
  breakEvenWinRate: number;
}

/** The plan must be valid, and `sized` its `sizePlan`. */
export function planOutcomes(plan: SizablePlan, sized: SizedPlan): PlanOutcomes {
  const result = (pnl: Exact): PlanResult => ({
    pnl: toDecimal(pnl),
    r: pnl.isZero() ? 0 : pnl.div(sized.riskAmount).toNumber(),
  });
  const targets = plan.targets.map(({ price }, index) => ({ price, index }));
  const stoppedAfter: StoppedAfterTarget[] = [];
  let booked = exact(0);
  let open = exact(sized.quantity);
  for (const { price, index } of nearestFirst(plan.direction, targets)) {
    const units = sized.targetQuantities[index]!;
    booked = booked.plus(gainPerUnit(plan.direction, plan.entry, price).times(units));
    open = open.minus(units);
    if (open.isZero()) break;
    const stopUnmoved = result(booked.minus(open.times(sized.perUnitRisk)));
    stoppedAfter.push({ index, stopUnmoved, stopAtEntry: result(booked) });
  }
  const loss = exact(sized.atRisk);
  return {
    stoppedAtOnce: result(loss.negated()),
    stoppedAfter,
    allHit: result(booked),
    breakEvenWinRate: loss.div(loss.plus(booked)).toNumber(),
  };
}
