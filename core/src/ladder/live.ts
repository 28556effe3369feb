import { type Decimal, exact, sumOf, toDecimal } from '../amounts';
import { gainPerUnit, isBeyond, splitAcrossTargets } from '../plan';
import { type Execution, type Trade, addsUnits, adjustmentProblems } from '../trade';
import type { PlanResult } from './outcomes';
import type { RiskLevels } from './prices';

/** Some units at one price. */
export type Lot = Pick<Execution, 'price' | 'quantity'>;

/** What a trade's levels in R are measured from, wherever its stop has moved to. */
export function initialLevelsOf({ direction, entry, initialStop }: Trade): RiskLevels {
  return { direction, entry, stop: initialStop };
}

export function resultOf({ riskAmount }: Pick<Trade, 'riskAmount'>, pnl: Decimal): PlanResult {
  return { pnl, r: pnl === '0' ? 0 : exact(pnl).div(riskAmount).toNumber() };
}

/** What exiting a lot books before fees: from the unrounded mean entry, or before Activate from the planned one. */
export function exitPnl(trade: Trade, { price, quantity }: Lot): Decimal {
  const entries = trade.executions.filter(addsUnits);
  const cost =
    entries.length === 0
      ? exact(trade.entry).times(quantity)
      : sumOf(entries.map((fill) => exact(fill.price).times(fill.quantity)))
          .times(quantity)
          .div(trade.enteredQuantity);
  return toDecimal(gainPerUnit(trade.direction, cost, exact(price).times(quantity)));
}

export function fillOfTarget(trade: Trade, targetId: string): Execution | undefined {
  return trade.executions.find((fill) => fill.targetId === targetId);
}

export function takesLastUnit(trade: Trade, quantity: Decimal | null): boolean {
  return trade.state === 'active' && quantity !== null && exact(quantity).eq(trade.openQuantity);
}

/** A percentage of the open quantity, in the steps and with the rounding of a target of that weight. */
export function portionOfOpen(trade: Trade, percent: number): Decimal {
  const weights = percent === 100 ? ['100'] : [String(percent), String(100 - percent)];
  return splitAcrossTargets(trade.openQuantity, weights, trade.assetClass)[0]!;
}

/** The average entry, once a target is hit and while moving the stop there would tighten it. */
export function breakevenStop(trade: Trade): Decimal | null {
  const { averageEntry: stop } = trade;
  const isOffered =
    trade.state === 'active' &&
    stop !== null &&
    trade.targets.some((target) => target.hitAt !== null) &&
    isBeyond(trade.direction, stop, trade.stop) &&
    adjustmentProblems(trade, { stop }).length === 0;
  return isOffered ? stop : null;
}

/** In milliseconds, once the trade is closed. */
export function holdTimeOf({ activatedAt, closedAt }: Trade): number | null {
  return activatedAt && closedAt ? Math.max(0, Date.parse(closedAt) - Date.parse(activatedAt)) : null;
}
