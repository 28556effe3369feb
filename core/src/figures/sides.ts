import type { ClosedResult } from './result';
import { type Tally, addTally, emptyTally } from './totals';
import type { Units } from './units';

/** The sums of the trades with one outcome. */
export interface Side extends Tally {
  heldMs: number;
  /** The result furthest from zero. */
  furthest: Units;
  furthestR: number;
}

export interface Sides {
  won: Side;
  lost: Side;
  even: Tally;
}

/** Sums wins and losses in one pass and in plain variables, which an interpreter reads fastest. */
export function sidesOf(results: readonly ClosedResult[]): Sides {
  let [wins, wonWithoutR, wonR, wonMs, bestR] = [0, 0, 0, 0, 0];
  let [losses, lostWithoutR, lostR, lostMs, worstR] = [0, 0, 0, 0, 0];
  let [won, best, lost, worst] = [0n, 0n, 0n, 0n];
  const even = emptyTally();
  for (let index = 0, { length } = results; index < length; index++) {
    const { sign, pnl, r, heldMs } = results[index]!;
    if (sign > 0) {
      wins++;
      won += pnl;
      wonMs += heldMs;
      if (pnl > best) best = pnl;
      if (r === null) wonWithoutR++;
      else {
        wonR += r;
        if (r > bestR) bestR = r;
      }
    } else if (sign < 0) {
      losses++;
      lost += pnl;
      lostMs += heldMs;
      if (pnl < worst) worst = pnl;
      if (r === null) lostWithoutR++;
      else {
        lostR += r;
        if (r < worstR) worstR = r;
      }
    } else {
      even.count++;
      if (r === null) even.withoutR++;
    }
  }
  return {
    won: { count: wins, wins, withoutR: wonWithoutR, pnl: won, r: wonR, heldMs: wonMs, furthest: best, furthestR: bestR },
    lost: { count: losses, wins: 0, withoutR: lostWithoutR, pnl: lost, r: lostR, heldMs: lostMs, furthest: worst, furthestR: worstR },
    even,
  };
}

/** The sides of several stretches as one, so that a period reuses the sums of its months. */
export function joinSides(stretches: readonly Sides[]): Sides {
  const sum = sidesOf([]);
  for (const { won, lost, even } of stretches) {
    addTally(sum.won, won);
    addTally(sum.lost, lost);
    addTally(sum.even, even);
    sum.won.heldMs += won.heldMs;
    sum.lost.heldMs += lost.heldMs;
    if (won.furthest > sum.won.furthest) sum.won.furthest = won.furthest;
    if (lost.furthest < sum.lost.furthest) sum.lost.furthest = lost.furthest;
    if (won.furthestR > sum.won.furthestR) sum.won.furthestR = won.furthestR;
    if (lost.furthestR < sum.lost.furthestR) sum.lost.furthestR = lost.furthestR;
  }
  return sum;
}

export function tallyOfSides({ won, lost, even }: Sides): Tally {
  const tally = { ...even };
  addTally(tally, won);
  addTally(tally, lost);
  return tally;
}
