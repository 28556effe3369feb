import { type AssetClass, type Direction, MAX_TARGETS } from '../plan';
import { type Trade, type TradeSummary, summarizeTrade } from '../trade';
import type { TimeSpan } from './calendar-days';
import { rBinOf } from './r-bins';
import { type Units, toUnits } from './units';

/** What the figures need of one closed trade, with all text already read into numbers. */
export interface ClosedResult {
  id: string;
  ticker: string;
  assetClass: AssetClass;
  direction: Direction;
  currency: string;
  /** Epoch milliseconds. */
  closedAt: number;
  heldMs: number;
  /** 1 for a win, −1 for a loss, 0 for a breakeven. */
  sign: -1 | 0 | 1;
  pnl: Units;
  /** Only for drawing. */
  roughPnl: number;
  r: number;
  rBin: number;
  plannedRR: number;
  fees: Units;
  feesInR: number;
  /** A bit for each target, set if it was hit, with the nearest lowest, and then a 1 that marks the end. */
  ladder: number;
  lostPastRisk: boolean;
  stopWidened: boolean;
}

export const hadTarget = (ladder: number, place: number): boolean => ladder >> (place + 1) > 0;
export const hitTarget = (ladder: number, place: number): boolean =>
  hadTarget(ladder, place) && ((ladder >> place) & 1) === 1;

/** Null unless the trade is closed. */
export function closedResult(trade: TradeSummary): ClosedResult | null {
  if (trade.state !== 'closed') return null;
  const pnl = toUnits(trade.realizedPnl!);
  const fees = trade.fees === '0' ? 0n : toUnits(trade.fees);
  const sign = pnl > 0n ? 1 : pnl < 0n ? -1 : 0;
  const r = trade.rMultiple!;
  return {
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    direction: trade.direction,
    currency: trade.currency,
    closedAt: trade.endedAt!,
    heldMs: trade.endedAt! - trade.activatedAt!,
    sign,
    pnl,
    roughPnl: Number(trade.realizedPnl),
    r,
    rBin: rBinOf(r),
    plannedRR: trade.plannedRR,
    fees,
    feesInR: Number(trade.fees) / Number(trade.riskAmount),
    // Merging two devices' hits can leave more targets than a plan may have.
    ladder: trade.targetHits.slice(0, MAX_TARGETS).reduceRight((bits, hit) => bits * 2 + Number(hit), 1),
    lostPastRisk: r <= -1 && -(pnl + fees) > toUnits(trade.riskAmount),
    stopWidened: trade.stopWidened,
  };
}

/** Oldest close first. Ties go to the trade opened first and then by id, so that any input has one order. */
export function byClose(a: ClosedResult, b: ClosedResult): number {
  return a.closedAt - b.closedAt || b.heldMs - a.heldMs || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** One result for each closed trade, oldest close first. */
export function closedResults(trades: readonly Trade[]): ClosedResult[] {
  const results: ClosedResult[] = [];
  for (const trade of trades) {
    const result = trade.deleted ? null : closedResult(summarizeTrade(trade));
    if (result) results.push(result);
  }
  return results.sort(byClose);
}

/** The results of one currency and span, oldest close first. It sorts only if they are out of order. */
export function selectResults(
  results: readonly ClosedResult[],
  currency: string,
  { from, to }: TimeSpan,
): ClosedResult[] {
  const selected: ClosedResult[] = [];
  let count = 0;
  let latest = -Infinity;
  let inOrder = true;
  for (let index = 0, { length } = results; index < length; index++) {
    const result = results[index]!;
    const { closedAt } = result;
    if (closedAt < from || closedAt >= to || result.currency !== currency) continue;
    if (closedAt <= latest && byClose(selected[count - 1]!, result) > 0) inOrder = false;
    latest = closedAt;
    selected[count++] = result;
  }
  return inOrder ? selected : selected.sort(byClose);
}

/** In results that are in order, the place of the first that closed at or after `time`. */
export function firstClosedFrom(ordered: readonly ClosedResult[], time: number): number {
  let low = 0;
  for (let high = ordered.length; low < high;) {
    const middle = (low + high) >> 1;
    if (ordered[middle]!.closedAt < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function closedWithin(ordered: readonly ClosedResult[], { from, to }: TimeSpan): ClosedResult[] {
  return ordered.slice(firstClosedFrom(ordered, from), firstClosedFrom(ordered, to));
}
