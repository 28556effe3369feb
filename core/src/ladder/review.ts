import { type Money, ratioOf, sumOf, toDecimal, toMoney } from '../amounts';
import { gainPerUnit, splitAcrossTargets } from '../plan';
import { type Execution, type PlannedTrade, addsUnits, pnlOfExits, unrounded } from '../trade';
import { type Lot, fillOfTarget } from './live';
import type { PlanResult } from './outcomes';

/** A lot and what it books before fees. */
export interface BookedLot extends Lot {
  pnl: Money;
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
  /** Partial exits and the close. With the targets' fills, less fees and with income, they add up to the trade's P&L. */
  otherExits: (Execution & BookedLot)[];
  /** Every planned target hit at its price. */
  planned: PlanResult;
}

/** The plan as Activate fixed it, beside what came of it. */
export function reviewTrade(trade: PlannedTrade): TradeReview {
  const weights = trade.plannedTargets.map((target) => target.weightPct);
  const slices = splitAcrossTargets(trade.quantity, weights, trade.assetClass, trade.fractionalShares);
  const plans = new Map(
    trade.plannedTargets.map(({ id, price }, index): [string, BookedLot] => {
      const quantity = slices[index]!;
      const gain = gainPerUnit(trade.direction, unrounded(trade, trade.entry), unrounded(trade, price));
      const pnl = toMoney(gain.times(quantity), trade.rate);
      return [id, { price, quantity, pnl }];
    }),
  );
  const plannedPnl = toDecimal(sumOf([...plans.values()].map(({ pnl }) => pnl)));
  const booked = pnlOfExits(trade);
  const ids = new Set([...trade.targets.map(({ id }) => id), ...plans.keys()]);
  return {
    targets: [...ids].map((id) => {
      const fill = fillOfTarget(trade, id);
      return {
        id,
        order: trade.targets.find((target) => target.id === id)?.order ?? null,
        planned: plans.get(id) ?? null,
        filled: fill ? { price: fill.price, quantity: fill.quantity, pnl: booked.get(fill.id)! } : null,
      };
    }),
    otherExits: trade.executions
      .filter((fill) => !addsUnits(fill) && fill.targetId === null)
      .map((fill) => ({ ...fill, pnl: booked.get(fill.id)! })),
    planned: { pnl: plannedPnl, r: ratioOf(plannedPnl, trade.riskAmount) },
  };
}
