import type { Decimal } from '../amounts';
import type { ClosedResult } from './result';
import { type Units, fromUnits } from './units';

/** What a group of trades in one currency adds up to. */
export interface Totals {
  tradeCount: number;
  wins: number;
  realizedPnl: Decimal;
  totalR: number;
}

/** Totals while they are being added. */
export interface Tally {
  count: number;
  wins: number;
  pnl: Units;
  r: number;
}

export const emptyTally = (): Tally => ({ count: 0, wins: 0, pnl: 0n, r: 0 });

/** R multiples are floats, so 0.1 + 0.2 − 0.3 leaves dust that would show as a gain. */
export const withoutDust = (r: number): number => (Math.abs(r) < 1e-10 ? 0 : r);

export function totalsFrom({ count, wins, pnl, r }: Tally): Totals {
  return { tradeCount: count, wins, realizedPnl: fromUnits(pnl), totalR: withoutDust(r) };
}

/** The results must share a currency. */
export function totalsOf(results: readonly ClosedResult[]): Totals {
  const count = results.length;
  let wins = 0;
  let pnl = 0n;
  let r = 0;
  for (let index = 0; index < count; index++) {
    const result = results[index]!;
    if (result.sign > 0) wins++;
    pnl += result.pnl;
    r += result.r;
  }
  return totalsFrom({ count, wins, pnl, r });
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
