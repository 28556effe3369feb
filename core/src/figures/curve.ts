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
 * that the curve starts from. `pnl` is rounded for drawing; exact sums come from `totalsOf`.
 */
export interface Curve {
  times: number[];
  pnl: number[];
  r: number[];
  pnlFall: Fall | null;
  rFall: Fall | null;
}

interface Walk {
  curve: Curve;
  drawdown: Units;
  drawdownInR: number;
}

/** The same search serves exact money and R. */
function deepestFall<Level extends number | bigint>(levels: readonly Level[]): Fall | null {
  let fall: Fall | null = null;
  let depth: number | bigint = 0;
  let peak = 0;
  let high = levels[0]!;
  let low = high;
  for (let place = 1, { length } = levels; place < length; place++) {
    const level = levels[place]!;
    if (level >= high) {
      peak = place;
      high = low = level;
    } else if (level < low) {
      low = level;
      if (high - low > depth) {
        depth = high - low;
        fall = { peak, trough: place };
      }
    }
  }
  return fall;
}

export function walkCurve(ordered: readonly ClosedResult[], startsAt: number): Walk {
  const column = <Level>(first: Level) => Array<Level>(ordered.length + 1).fill(first, 0, 1);
  const times = column(startsAt);
  const exactLevels = column(0n);
  const pnlLevels = column(0);
  const rLevels = column(0);
  let exact = 0n;
  let pnl = 0;
  let r = 0;
  let place = 0;
  let latest = -Infinity;
  for (let index = 0, { length } = ordered; index < length; index++) {
    const result = ordered[index]!;
    const { closedAt } = result;
    if (closedAt > latest) times[++place] = latest = closedAt;
    exactLevels[place] = exact += result.pnl;
    pnlLevels[place] = pnl += result.roughPnl;
    rLevels[place] = r += result.r;
  }
  times.length = exactLevels.length = pnlLevels.length = rLevels.length = place + 1;

  const pnlFall = deepestFall(exactLevels);
  const rFall = deepestFall(rLevels);
  const drawdownInR = rFall ? withoutDust(rLevels[rFall.peak]! - rLevels[rFall.trough]!) : 0;
  return {
    curve: { times, pnl: pnlLevels, r: rLevels, pnlFall, rFall: drawdownInR > 0 ? rFall : null },
    drawdown: pnlFall ? exactLevels[pnlFall.peak]! - exactLevels[pnlFall.trough]! : 0n,
    drawdownInR,
  };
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
