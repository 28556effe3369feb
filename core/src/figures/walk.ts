import type { Decimal } from '../amounts';
import type { Curve, Fall } from './curve';
import type { ClosedResult } from './result';
import { withoutDust } from './totals';
import { fromUnits } from './units';

/** How results went, one after another. */
export interface Course<Amount> {
  curve: Curve;
  /** A positive amount. */
  maxDrawdown: Amount | null;
  largestWin: Amount | null;
  largestLoss: Amount | null;
}

/** A run of trades with one outcome, as a stretch of the period's trades. */
export interface Streak {
  first: number;
  length: number;
}

/** Of equally long runs, the latest is kept. */
export interface Streaks {
  longestWins: Streak | null;
  longestLosses: Streak | null;
  /** Null when the last trade broke even. */
  current: (Streak & { outcome: 'win' | 'loss' }) | null;
}

interface Walk {
  money: Course<Decimal>;
  inR: Course<number>;
  streaks: Streaks;
  /** Σ (R − mean R)². */
  squares: number;
}

/** Room for every close. With no start given, a curve starts when its first trade was opened. */
function emptyCurve(first: ClosedResult | undefined, startsAt: number | null, closes: number): Curve {
  const column = (start: number): number[] => Array<number>(closes + 1).fill(start, 0, 1);
  return {
    times: column(startsAt ?? (first ? first.closedAt - first.heldMs : 0)),
    levels: column(0),
    fall: null,
  };
}

function cutTo({ times, levels }: Curve, lastPlace: number, fall: Fall | null): Curve {
  times.length = levels.length = lastPlace + 1;
  return { times, levels, fall };
}

/**
 * All that depends on the order of the trades, in money and in R. It is one pass in plain variables because, without
 * a JIT, a pass for each figure takes twice as long. Money is compared exactly; rounded P&L only draws the curve and
 * rules out most trades as the largest.
 */
export function walkThrough(ordered: readonly ClosedResult[], startsAt: number | null, meanR: number): Walk {
  const { length } = ordered;
  const curve = emptyCurve(ordered[0], startsAt, length);
  const rCurve = emptyCurve(
    ordered.find(({ r }) => r !== null),
    startsAt,
    length,
  );
  const { times, levels } = curve;
  const { times: rTimes, levels: rLevels } = rCurve;
  const streaks: Streaks = { longestWins: null, longestLosses: null, current: null };
  let [runSign, run, mostWins, mostLosses] = [0, 0, 1, 1];
  let [belowPeak, furthestBelow, best, worst] = [0n, 0n, 0n, 0n];
  let [level, place, peak, roughBest, roughWorst] = [0, 0, 0, 0, 0];
  let [rLevel, rPlace, rPeak, rHigh, rDepth, bestR, worstR, squares] = [0, 0, 0, 0, 0, 0, 0, 0];
  let fall: Fall | null = null;
  let rFall: Fall | null = null;
  let hasNewR = false;

  for (let index = 0; index < length;) {
    const { closedAt, sign, pnl, roughPnl, r } = ordered[index++]!;
    run = sign === runSign ? run + 1 : 1;
    runSign = sign;
    if (sign > 0) {
      if (roughPnl >= roughBest && pnl > best) [best, roughBest] = [pnl, roughPnl];
      if (run >= mostWins) streaks.longestWins = { first: index - run, length: (mostWins = run) };
    } else if (sign < 0) {
      if (roughPnl <= roughWorst && pnl < worst) [worst, roughWorst] = [pnl, roughPnl];
      if (run >= mostLosses) streaks.longestLosses = { first: index - run, length: (mostLosses = run) };
    }
    belowPeak += pnl;
    level += roughPnl;
    if (r !== null) {
      const distance = r - meanR;
      squares += distance * distance;
      rLevel += r;
      hasNewR = true;
      if (r > bestR) bestR = r;
      else if (r < worstR) worstR = r;
    }

    // Closes at one instant are one step.
    if (index < length && ordered[index]!.closedAt === closedAt) continue;
    times[++place] = closedAt;
    levels[place] = level;
    if (belowPeak >= 0n) {
      belowPeak = 0n;
      peak = place;
    } else if (belowPeak < furthestBelow) {
      furthestBelow = belowPeak;
      fall = { peak, trough: place };
    }

    if (!hasNewR) continue;
    hasNewR = false;
    rTimes[++rPlace] = closedAt;
    rLevels[rPlace] = rLevel;
    if (rLevel >= rHigh) {
      rHigh = rLevel;
      rPeak = rPlace;
    } else if (rHigh - rLevel > rDepth) {
      rDepth = rHigh - rLevel;
      rFall = { peak: rPeak, trough: rPlace };
    }
  }

  if (runSign !== 0)
    streaks.current = { first: length - run, length: run, outcome: runSign > 0 ? 'win' : 'loss' };
  const drawdownInR = withoutDust(rDepth);
  return {
    money: {
      curve: cutTo(curve, place, fall),
      maxDrawdown: place > 0 ? fromUnits(-furthestBelow) : null,
      largestWin: best > 0n ? fromUnits(best) : null,
      largestLoss: worst < 0n ? fromUnits(worst) : null,
    },
    inR: {
      curve: cutTo(rCurve, rPlace, drawdownInR > 0 ? rFall : null),
      maxDrawdown: rPlace > 0 ? drawdownInR : null,
      largestWin: bestR > 0 ? bestR : null,
      largestLoss: worstR < 0 ? worstR : null,
    },
    streaks,
    squares,
  };
}
