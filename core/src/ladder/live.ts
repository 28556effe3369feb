import { type Decimal, type Money, type Price, exact, ratioOf, toDecimal } from '../amounts';
import { type PositionSize, isBeyond, sizePosition, splitAcrossTargets } from '../plan';
import {
  type Doubt,
  type Execution,
  type PlannedTrade,
  type RiskedTrade,
  type Trade,
  adjustmentProblems,
  doubtAbout,
  exitGain,
  planOf,
  unrounded,
} from '../trade';
import type { RiskLevels } from './prices';

/** Some units at one price. */
export type Lot = Pick<Execution, 'price' | 'quantity'>;

/** What a trade's levels in R are measured from, wherever its stop has moved to. */
export function initialLevelsOf({ direction, entry, initialStop, assetClass }: RiskedTrade): RiskLevels {
  return { direction, entry, stop: initialStop, assetClass };
}

/** An amount in R, which a trade with no stop does not have. */
export function amountInR({ riskAmount }: Pick<Trade, 'riskAmount'>, amount: Money | null): number | null {
  return riskAmount === null || amount === null ? null : ratioOf(amount, riskAmount);
}

export function negated(amount: Money): Money {
  return toDecimal(exact(amount).negated());
}

/** What the planned quantity risks and costs at the planned levels. */
export function plannedSizeOf(trade: PlannedTrade): PositionSize {
  const [entry, stop] = [unrounded(trade, trade.entry), unrounded(trade, trade.initialStop)];
  return sizePosition({ ...planOf(trade), entry, stop, quantity: trade.quantity });
}

export function exitPnl(trade: RiskedTrade, lot: Lot): Money {
  return toDecimal(exitGain(trade, lot));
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
  return splitAcrossTargets(trade.openQuantity, weights, trade.assetClass, trade.fractionalShares)[0]!;
}

/** The cost of the open units, once a target is hit and while moving the stop there would tighten it. */
export function breakevenStop(trade: RiskedTrade): Price | null {
  const { averageCost: stop } = trade;
  const isOffered =
    stop !== null &&
    trade.targets.some((target) => target.hitAt !== null) &&
    isBeyond(trade.direction, stop, trade.stop) &&
    adjustmentProblems(trade, { stop }).length === 0;
  return isOffered ? stop : null;
}

export interface DoubtedPrice {
  price: Price;
  doubt: Doubt;
}

/**
 * The first fill that a change to a trade's fills makes look mistyped. One that looked so before, at the
 * same price, was queried then. `before` is null for a new trade.
 */
export function newlyDoubted(before: Trade | null, after: Trade): DoubtedPrice | null {
  const doubtIn = (trade: Trade, fill: Execution): Doubt | null =>
    fill.quantity === '0' ? null : doubtAbout(trade, { ...fill, replacing: fill.id });
  for (const fill of after.executions) {
    const doubt = doubtIn(after, fill);
    const earlier = before?.executions.find(({ id, price }) => id === fill.id && price === fill.price);
    if (doubt && !(before && earlier && doubtIn(before, earlier))) return { price: fill.price, doubt };
  }
  return null;
}

/** In milliseconds, once the trade is closed. */
export function holdTimeOf({ activatedAt, closedAt }: Trade): number | null {
  return activatedAt && closedAt ? Math.max(0, Date.parse(closedAt) - Date.parse(activatedAt)) : null;
}
