import type { Decimal } from '../amounts';
import { LANES, fromFixedPoint, packing, toFixedPoint } from './packing';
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

/** Totals while they are being added, packed so that the sum of two tallies is the tally of both. */
export type Tally = bigint;

export const TALLY = packing({
  count: LANES.count,
  wins: LANES.count,
  withR: LANES.count,
  r: LANES.ratio,
  pnl: LANES.money,
});

export function tallyOfTrade(pnl: Units, r: number | null): Tally {
  return TALLY.pack({
    count: 1n,
    wins: pnl > 0n ? 1n : 0n,
    withR: r === null ? 0n : 1n,
    r: toFixedPoint(r),
    pnl,
  });
}

export const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

/** R multiples are rounded, so ⅓ + ⅓ − ⅔ leaves dust that would show as a gain. */
export const withoutDust = (r: number): number => (Math.abs(r) < 1e-10 ? 0 : r);

export function totalsFrom(tally: Tally): Totals {
  const { count, wins, withR, r, pnl } = TALLY.unpack(tally);
  const tradesWithR = Number(withR);
  const totalR = withoutDust(fromFixedPoint(r));
  return {
    tradeCount: Number(count),
    wins: Number(wins),
    winRate: ratio(Number(wins), Number(count)),
    realizedPnl: fromUnits(pnl),
    tradesWithR,
    totalR: tradesWithR > 0 ? totalR : null,
    avgRealizedR: ratio(totalR, tradesWithR),
  };
}

/** The results must share a currency. */
export function totalsOf(results: readonly ClosedResult[]): Totals {
  let tally = 0n;
  for (let index = 0, { length } = results; index < length; index++) tally += results[index]!.tally;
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
  const tallies = new Map<string, Tally>();
  for (let index = 0, { length } = results; index < length;) {
    // Most neighbours share a currency, so a run of them takes one look-up.
    const { currency } = results[index]!;
    let sum = tallies.get(currency) ?? 0n;
    for (; index < length && results[index]!.currency === currency; index++) sum += results[index]!.tally;
    tallies.set(currency, sum);
  }
  return Array.from(tallies, ([currency, tally]) => ({ currency, ...totalsFrom(tally) })).sort(
    (a, b) => b.tradeCount - a.tradeCount || (a.currency < b.currency ? -1 : 1),
  );
}
