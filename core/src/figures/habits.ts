import { R_BINS } from './r-bins';
import type { ClosedResult } from './result';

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

export interface Habits {
  /** One count for each of `R_BINS`. */
  rHistogram: number[];
  /** The sample standard deviation of R. Null under two trades that have one. */
  rDeviation: number | null;
  streaks: Streaks;
}

/** How results scatter and follow each other. Of equally long runs, the latest is kept. */
export function habitsOf(ordered: readonly ClosedResult[], meanR: number): Habits {
  const { length } = ordered;
  const rHistogram = R_BINS.map(() => 0);
  const streaks: Streaks = { longestWins: null, longestLosses: null, current: null };
  let [squares, mostWins, mostLosses, runSign, run] = [0, 1, 1, 0, 0];
  for (let index = 0; index < length; index++) {
    const { sign, r, rBin } = ordered[index]!;
    if (r !== null) {
      const distance = r - meanR;
      squares += distance * distance;
      rHistogram[rBin!]!++;
    }
    run = sign === runSign ? run + 1 : 1;
    runSign = sign;
    if (run >= mostWins && sign > 0) streaks.longestWins = { first: index + 1 - run, length: (mostWins = run) };
    if (run >= mostLosses && sign < 0)
      streaks.longestLosses = { first: index + 1 - run, length: (mostLosses = run) };
  }
  if (runSign !== 0) streaks.current = { first: length - run, length: run, outcome: runSign > 0 ? 'win' : 'loss' };

  const count = rHistogram.reduce((sum, inBin) => sum + inBin);
  // The float mean of equal values can miss them by a hair, which would pass for a tiny deviation.
  const firstR = ordered.find(({ r }) => r !== null)?.r;
  const allEqual = ordered.every(({ r }) => r === null || r === firstR);
  return { rHistogram, rDeviation: count < 2 ? null : allEqual ? 0 : Math.sqrt(squares / (count - 1)), streaks };
}
