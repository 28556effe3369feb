import { type ClosedResult, closedWithin } from './result';
import { withoutDust } from './totals';
import type { Units } from './units';

/** The places on the curve between which it fell furthest. */
export interface Fall {
  peak: number;
  trough: number;
}

/**
 * Cumulative results, as columns with one place for each instant at which trades closed. Place 0 is the zero
 * that the curve starts from. Money's levels are rounded for drawing; exact sums come from `totalsOf`.
 */
export interface Curve {
  times: number[];
  levels: number[];
  fall: Fall | null;
}

interface Walk<Amount> {
  curve: Curve;
  /** The depth of the fall. */
  drawdown: Amount;
}

const column = (first: number, places: number): number[] => Array<number>(places + 1).fill(first, 0, 1);

/** With no start given, a curve starts when its first trade was opened. */
function startOf(first: ClosedResult | undefined, startsAt: number | null): number {
  return startsAt ?? (first ? first.closedAt - first.heldMs : 0);
}

/** Follows the fall as it goes: keeping each exact level for a later search would double the time. */
export function walkMoney(ordered: readonly ClosedResult[], startsAt: number | null): Walk<Units> {
  const { length } = ordered;
  const times = column(startOf(ordered[0], startsAt), length);
  const levels = column(0, length);
  let fall: Fall | null = null;
  // `floor` is the depth of the deepest fall so far, as the level that a deeper one must go below.
  let [belowPeak, floor] = [0n, 0n];
  let [level, place, peak] = [0, 0, 0];
  for (let index = 0, result = ordered[0]; result; ) {
    const { closedAt } = result;
    do {
      belowPeak += result.pnl;
      level += result.roughPnl;
      result = ++index < length ? ordered[index] : undefined;
    } while (result && result.closedAt === closedAt);
    times[++place] = closedAt;
    levels[place] = level;
    if (belowPeak >= 0n) {
      belowPeak = 0n;
      peak = place;
    } else if (belowPeak < floor) {
      floor = belowPeak;
      fall = { peak, trough: place };
    }
  }
  times.length = levels.length = place + 1;
  return { curve: { times, levels, fall }, drawdown: -floor };
}

/** The same walk over the trades that have an R multiple. */
export function walkR(withR: readonly ClosedResult[], startsAt: number | null): Walk<number> {
  const { length } = withR;
  const times = column(startOf(withR[0], startsAt), length);
  const levels = column(0, length);
  let fall: Fall | null = null;
  let [level, high, depth, place, peak] = [0, 0, 0, 0, 0];
  for (let index = 0, result = withR[0]; result; ) {
    const { closedAt } = result;
    do {
      level += result.r!;
      result = ++index < length ? withR[index] : undefined;
    } while (result && result.closedAt === closedAt);
    times[++place] = closedAt;
    levels[place] = level;
    if (level >= high) {
      high = level;
      peak = place;
    } else if (high - level > depth) {
      depth = high - level;
      fall = { peak, trough: place };
    }
  }
  times.length = levels.length = place + 1;
  const drawdown = withoutDust(depth);
  return { curve: { times, levels, fall: drawdown > 0 ? fall : null }, drawdown };
}

/** The trades that take the curve from one place to a later one. */
export function tradesAlong(
  ordered: readonly ClosedResult[],
  { times }: Curve,
  from: number,
  to: number,
): ClosedResult[] {
  const after = (place: number): number => (place > 0 ? times[place]! + 1 : -Infinity);
  return closedWithin(ordered, { from: after(from), to: after(to) });
}
