import type { Decimal } from '../amounts';
import { type AssetClass, type Direction, MAX_TARGETS } from '../plan';
import { type Trade, type TradeSummary, summarizeTrade } from '../trade';
import { type Addends, addendsOf } from './addends';
import { makeBooks } from './books';
import type { TimeSpan } from './calendar-days';
import { type GroupIds, groupIdsOf } from './group-ids';
import { rBinOf } from './r-bins';
import { kindOf } from './sums';
import { type Tally, tallyOfTrade } from './totals';
import { type Units, fromUnits, toUnits } from './units';

/** An amount of one trade, as money and as a multiple of what that trade set out to risk. */
export interface Measured {
  money: Units;
  r: number;
}

/** Where a trade's fills left its own levels. Each part is signed, and null where it is nothing. */
export interface Slips {
  entry: Measured | null;
  targets: Measured | null;
  pastStop: Measured | null;
  /** What it lost beyond its risk amount, before fees. */
  pastRisk: Measured | null;
  stopWidened: boolean;
}

/** What the figures need of one closed trade, with all text already read into numbers. */
export interface ClosedResult extends GroupIds {
  id: string;
  ticker: string;
  assetClass: AssetClass;
  direction: Direction;
  currency: string;
  setup: string | null;
  tags: readonly string[];
  /** Epoch milliseconds. */
  closedAt: number;
  heldMs: number;
  /** 1 for a win, −1 for a loss, 0 for a breakeven. */
  sign: -1 | 0 | 1;
  pnl: Units;
  /** Only for drawing and ranking. */
  roughPnl: number;
  /** Null for a trade with no stop, as are `rBin` and `feesInR`. */
  r: number | null;
  rBin: number | null;
  plannedRR: number | null;
  /** P&L ÷ the account size that the trade was sized from. Null for a trade with no plan. */
  accountShare: number | null;
  /** Null where it paid none. */
  fees: Units | null;
  feesInR: number | null;
  /** A bit for each planned target, set if it was hit, with the nearest lowest, and then a 1 that marks the end. */
  ladder: number;
  /** Null where the trade kept to its levels, as most do. */
  slips: Slips | null;
  /** What it adds to each of its groups. */
  tally: Tally;
  /** What it adds to a period's sums, and the kind of trade that it is added up with. */
  addends: Addends;
  kind: number;
}

export const wasPlanned = (result: ClosedResult): boolean => result.accountShare !== null;
export const hadTarget = (ladder: number, place: number): boolean => ladder >> (place + 1) > 0;
export const hitTarget = (ladder: number, place: number): boolean =>
  hadTarget(ladder, place) && ((ladder >> place) & 1) === 1;

function slipsOf(trade: TradeSummary, beforeFees: Units): Slips | null {
  const { executionCost: cost, riskAmount, rMultiple } = trade;
  if (riskAmount === null) return null;
  const measure = (amount: Decimal = '0'): Measured | null =>
    amount === '0' ? null : { money: toUnits(amount), r: Number(amount) / Number(riskAmount) };
  // A rebate can leave R above −1 although the loss before fees is past it.
  const excess = rMultiple! <= -1 || trade.fees.startsWith('-') ? beforeFees + toUnits(riskAmount) : 0n;
  const slips = {
    entry: measure(cost?.entry),
    targets: measure(cost?.targets),
    pastStop: measure(cost?.pastStop),
    pastRisk: excess < 0n ? measure(fromUnits(excess)) : null,
    stopWidened: cost !== null && trade.stopWidened,
  };
  return (slips.entry ?? slips.targets ?? slips.pastStop ?? slips.pastRisk) || slips.stopWidened
    ? slips
    : null;
}

/** Null unless the trade is closed. */
export function closedResult(trade: TradeSummary): ClosedResult | null {
  if (trade.state !== 'closed') return null;
  const { rMultiple: r, riskAmount, accountSize } = trade;
  const pnl = toUnits(trade.realizedPnl!);
  const fees = toUnits(trade.fees);
  const roughPnl = Number(trade.realizedPnl);
  const { marketId, setupId, tagIds } = groupIdsOf(trade);
  // Merging two devices' hits can leave more targets than a plan may have.
  const hits = accountSize === null ? [] : trade.targetHits.slice(0, MAX_TARGETS);
  // The fields that every period reads come first, so that they are fetched from memory together.
  const result: ClosedResult = {
    closedAt: trade.endedAt!,
    currency: trade.currency,
    sign: pnl > 0n ? 1 : pnl < 0n ? -1 : 0,
    pnl,
    roughPnl,
    r,
    tally: tallyOfTrade(pnl, r),
    addends: 0n,
    kind: 0,
    marketId,
    setupId,
    tagIds,
    rBin: r === null ? null : rBinOf(r),
    ladder: hits.reduceRight((bits, hit) => bits * 2 + Number(hit), 1),
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    direction: trade.direction,
    setup: trade.setup,
    tags: trade.tags,
    heldMs: trade.endedAt! - trade.activatedAt!,
    plannedRR: trade.plannedRR,
    accountShare: accountSize === null ? null : roughPnl / Number(accountSize),
    fees: fees === 0n ? null : fees,
    feesInR: riskAmount === null ? null : Number(trade.fees) / Number(riskAmount),
    slips: slipsOf(trade, pnl + fees),
  };
  result.kind = kindOf(result);
  result.addends = addendsOf(result);
  return result;
}

/** Oldest close first. Ties go to the trade opened first and then by id, so that any input has one order. */
export function byClose(a: ClosedResult, b: ClosedResult): number {
  return a.closedAt - b.closedAt || b.heldMs - a.heldMs || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** One result for each closed trade, oldest close first, with their books made. */
export function closedResults(trades: readonly Trade[]): ClosedResult[] {
  // Results that are made in the order in which they will be read lie together in memory, and are read faster.
  const results = trades
    .filter((trade) => trade.state === 'closed' && !trade.deleted)
    .map((trade) => summarizeTrade(trade))
    .sort((a, b) => a.endedAt! - b.endedAt!)
    .map((summary) => closedResult(summary)!)
    .sort(byClose);
  Array.from(makeBooks(results));
  return results;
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
