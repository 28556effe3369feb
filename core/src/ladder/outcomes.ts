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
  /** What each target books, in the order in which they were given. */
  targetPnls: Decimal[];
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
  const targetPnls = plan.targets.map(({ price }, index) =>
    toDecimal(gainPerUnit(plan.direction, plan.entry, price).times(sized.targetQuantities[index]!)),
  );
  const targets = plan.targets.map(({ price }, index) => ({ price, index }));
  const stoppedAfter: StoppedAfterTarget[] = [];
  let booked = exact(0);
  let open = exact(sized.quantity);
  for (const { index } of nearestFirst(plan.direction, targets)) {
    booked = booked.plus(targetPnls[index]!);
    open = open.minus(sized.targetQuantities[index]!);
    if (open.isZero()) break;
    const stopUnmoved = result(booked.minus(open.times(sized.perUnitRisk)));
    stoppedAfter.push({ index, stopUnmoved, stopAtEntry: result(booked) });
  }
  const loss = exact(sized.atRisk);
  return {
    targetPnls,
    stoppedAtOnce: result(loss.negated()),
    stoppedAfter,
    allHit: result(booked),
    breakEvenWinRate: loss.div(loss.plus(booked)).toNumber(),
  };
}
