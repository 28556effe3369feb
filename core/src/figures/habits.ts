import { MAX_TARGETS } from '../plan';
import { ratio } from './outcomes';
import { R_BINS } from './r-bins';
import { type ClosedResult, hadTarget, hitTarget } from './result';
import type { Units } from './units';

export interface TargetHits {
  /** The trades that had a target in this place, and those that hit it. */
  had: number;
  hit: number;
  rate: number | null;
}

export interface Habits {
  /** One count for each of `R_BINS`. */
  rHistogram: number[];
  /** The sample standard deviation of R. Null under two trades. */
  rDeviation: number | null;
  /** Nearest first. */
  targetHits: TargetHits[];
  lossesPastRisk: number;
  stopsWidened: number;
  fees: Units;
  feesInR: number;
}

function targetHitsOf(ladderCounts: readonly number[]): TargetHits[] {
  return Array.from({ length: MAX_TARGETS }, (_, place) => {
    let had = 0;
    let hit = 0;
    ladderCounts.forEach((count, ladder) => {
      if (hadTarget(ladder, place)) had += count;
      if (hitTarget(ladder, place)) hit += count;
    });
    return { had, hit, rate: ratio(hit, had) };
  });
}

export function habitsOf(results: readonly ClosedResult[], meanR: number): Habits {
  const { length } = results;
  const rHistogram = R_BINS.map(() => 0);
  const ladderCounts = Array<number>(2 ** (MAX_TARGETS + 1)).fill(0);
  let squares = 0;
  let lossesPastRisk = 0;
  let stopsWidened = 0;
  let fees = 0n;
  let feesInR = 0;
  for (let index = 0; index < length; index++) {
    const result = results[index]!;
    const distance = result.r - meanR;
    squares += distance * distance;
    rHistogram[result.rBin]!++;
    ladderCounts[result.ladder]!++;
    if (result.lostPastRisk) lossesPastRisk++;
    if (result.stopWidened) stopsWidened++;
    if (result.feesInR) {
      fees += result.fees;
      feesInR += result.feesInR;
    }
  }
  // The float mean of equal values can miss them by a hair, which would pass for a tiny deviation.
  const allEqual = results.every((result) => result.r === results[0]!.r);
  return {
    rHistogram,
    rDeviation: length < 2 ? null : allEqual ? 0 : Math.sqrt(squares / (length - 1)),
    targetHits: targetHitsOf(ladderCounts),
    lossesPastRisk,
    stopsWidened,
    fees,
    feesInR,
  };
}

/** A run of trades with one outcome, as a stretch of the period's trades. */
export interface Streak {
  first: number;
  length: number;
}

export interface Streaks {
  longestWins: Streak | null;
  longestLosses: Streak | null;
  /** Null when the last trade broke even. */
  current: (Streak & { outcome: 'win' | 'loss' }) | null;
}

/** Of equally long runs, the latest is kept. */
export function streaksOf(ordered: readonly ClosedResult[]): Streaks {
  const streaks: Streaks = { longestWins: null, longestLosses: null, current: null };
  let mostWins = 1;
  let mostLosses = 1;
  let runSign = 0;
  let run = 0;
  for (let index = 0, { length } = ordered; index < length; index++) {
    const { sign } = ordered[index]!;
    run = sign === runSign ? run + 1 : 1;
    runSign = sign;
    if (sign > 0 && run >= mostWins)
      streaks.longestWins = { first: index + 1 - run, length: (mostWins = run) };
    if (sign < 0 && run >= mostLosses)
      streaks.longestLosses = { first: index + 1 - run, length: (mostLosses = run) };
  }
  if (runSign !== 0)
    streaks.current = { first: ordered.length - run, length: run, outcome: runSign > 0 ? 'win' : 'loss' };
  return streaks;
}
