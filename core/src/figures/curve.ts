import { type ClosedResult, closedWithin } from './result';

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
