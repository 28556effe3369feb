import type { Decimal } from '../amounts';
import type { ClosedResult } from './result';
import { type Units, fromUnits } from './units';

/** What a group of trades in one currency adds up to. */
export interface Totals {
  tradeCount: number;
  wins: number;
  winRate: number | null;
  realizedPnl: Decimal;
  /** The trades that have an R multiple, which are all that `totalR` and `avgRealizedR` cover. */
  tradesWithR: number;
  totalR: number | null;
  avgRealizedR: number | null;
}

/** Totals while they are being added. */
export interface Tally {
  count: number;
  wins: number;
  withoutR: number;
  pnl: Units;
  r: number;
}

export const emptyTally = (): Tally => ({ count: 0, wins: 0, withoutR: 0, pnl: 0n, r: 0 });

export function addTally(sum: Tally, more: Tally): void {
  sum.count += more.count;
  sum.wins += more.wins;
  sum.withoutR += more.withoutR;
  sum.pnl += more.pnl;
  sum.r += more.r;
}

export const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

/** R multiples are floats, so 0.1 + 0.2 − 0.3 leaves dust that would show as a gain. */
export const withoutDust = (r: number): number => (Math.abs(r) < 1e-10 ? 0 : r);

export function totalsFrom({ count, wins, withoutR, pnl, r }: Tally): Totals {
  const tradesWithR = count - withoutR;
  const totalR = withoutDust(r);
  return {
    tradeCount: count,
    wins,
    winRate: ratio(wins, count),
    realizedPnl: fromUnits(pnl),
    tradesWithR,
    totalR: tradesWithR > 0 ? totalR : null,
    avgRealizedR: ratio(totalR, tradesWithR),
  };
}

/** The results must share a currency. */
export function totalsOf(results: readonly ClosedResult[]): Totals {
  const tally = emptyTally();
  for (const { sign, pnl, r } of results) {
    tally.count++;
    if (sign > 0) tally.wins++;
    tally.pnl += pnl;
    if (r === null) tally.withoutR++;
    else tally.r += r;
  }
  return totalsFrom(tally);
}

/** The currencies that some trades are in, the most used first. */
export function currenciesOf(trades: readonly { currency: string }[]): string[] {
  const counts = new Map<string, number>();
  for (const { currency } of trades) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b)! - counts.get(a)! || (a < b ? -1 : 1));
}

/** One total for each currency, the most used first: currencies are never added together. */
export function totalsByCurrency(results: readonly ClosedResult[]): (Totals & { currency: string })[] {
  return currenciesOf(results).map((currency) => ({
    currency,
    ...totalsOf(results.filter((result) => result.currency === currency)),
  }));
}
