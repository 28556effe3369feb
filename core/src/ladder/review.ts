import { type Decimal, sumOf, toDecimal } from '../amounts';
import { gainPerUnit, splitAcrossTargets } from '../plan';
import { type Execution, type Trade, addsUnits } from '../trade';
import { type Lot, exitPnl, fillOfTarget, resultOf } from './live';
import type { PlanResult } from './outcomes';

/** A lot and what it books before fees. */
export interface BookedLot extends Lot {
  pnl: Decimal;
}

export interface TargetReview {
  id: string;
  /** Its place on the last ladder, from 0. Null if it was removed. */
  order: number | null;
  /** As it stood at Activate. Null if it was added later. */
  planned: BookedLot | null;
  /** Null if it was not hit. */
  filled: BookedLot | null;
}

export interface TradeReview {
  targets: TargetReview[];
  /** Partial exits and the close. With the targets' fills, less fees, they add up to the trade's P&L. */
  otherExits: (Execution & BookedLot)[];
  /** Every planned target hit at its price. */
  planned: PlanResult;
}

/** The plan as Activate fixed it, beside what came of it. */
export function reviewTrade(trade: Trade): TradeReview {
  const weights = trade.plannedTargets.map((target) => target.weightPct);
  const slices = splitAcrossTargets(trade.quantity, weights, trade.assetClass);
  const plans = new Map(
    trade.plannedTargets.map(({ id, price }, index): [string, BookedLot] => {
      const quantity = slices[index]!;
      const pnl = toDecimal(gainPerUnit(trade.direction, trade.entry, price).times(quantity));
      return [id, { price, quantity, pnl }];
    }),
  );
  const ids = new Set([...trade.targets.map(({ id }) => id), ...plans.keys()]);
  return {
    targets: [...ids].map((id) => {
      const fill = fillOfTarget(trade, id);
      return {
        id,
        order: trade.targets.find((target) => target.id === id)?.order ?? null,
        planned: plans.get(id) ?? null,
        filled: fill ? { price: fill.price, quantity: fill.quantity, pnl: exitPnl(trade, fill) } : null,
      };
    }),
    otherExits: trade.executions
      .filter((fill) => !addsUnits(fill) && fill.targetId === null)
      .map((fill) => ({ ...fill, pnl: exitPnl(trade, fill) })),
    planned: resultOf(trade, toDecimal(sumOf([...plans.values()].map(({ pnl }) => pnl)))),
  };
}
