import type { AssetClass, Direction } from '../plan';
import {
  type Day,
  type Month,
  type TimeSpan,
  type TimeZone,
  dayAt,
  dayStart,
  firstDayOfMonth,
  monthOfDay,
} from './calendar-days';
import { type ClosedResult, firstClosedFrom } from './result';
import { type Tally, type Totals, emptyTally, totalsFrom, totalsOf } from './totals';

export type Group<Key> = Totals & { key: Key };
export type DatedGroup<Key> = Group<Key> & { span: TimeSpan };

export interface Breakdowns {
  byDirection: Group<Direction>[];
  byAssetClass: Group<AssetClass>[];
  byTicker: Group<string>[];
}

/** The trades that share a ticker, an asset class and a direction. */
type Market = Tally &
  Pick<ClosedResult, 'ticker' | 'assetClass' | 'direction'> & { next: Market | undefined };

/** Adds each trade once, to its market. The few markets of one ticker are chained, which saves building a key. */
function marketsOf(results: readonly ClosedResult[]): Market[] {
  const markets: Market[] = [];
  const chains = new Map<string, Market>();
  for (let index = 0, { length } = results; index < length; index++) {
    const { ticker, assetClass, direction, sign, pnl, r } = results[index]!;
    let market = chains.get(ticker);
    while (market && (market.direction !== direction || market.assetClass !== assetClass))
      market = market.next;
    if (!market) {
      market = { count: 0, wins: 0, pnl: 0n, r: 0, ticker, assetClass, direction, next: chains.get(ticker) };
      chains.set(ticker, market);
      markets.push(market);
    }
    market.count++;
    if (sign > 0) market.wins++;
    market.pnl += pnl;
    market.r += r;
  }
  return markets;
}

/** The highest P&L first. */
function groupsBy<Field extends 'ticker' | 'assetClass' | 'direction'>(
  markets: readonly Market[],
  field: Field,
): Group<Market[Field]>[] {
  const tallies = new Map<Market[Field], Tally>();
  for (const market of markets) {
    const tally = tallies.get(market[field]) ?? emptyTally();
    tallies.set(market[field], tally);
    tally.count += market.count;
    tally.wins += market.wins;
    tally.pnl += market.pnl;
    tally.r += market.r;
  }
  return Array.from(tallies, ([key, tally]) => ({ key, tally }))
    .sort((a, b) => (a.tally.pnl > b.tally.pnl ? -1 : a.tally.pnl < b.tally.pnl ? 1 : 0))
    .map(({ key, tally }) => ({ key, ...totalsFrom(tally) }));
}

export function breakdownsOf(results: readonly ClosedResult[]): Breakdowns {
  const markets = marketsOf(results);
  return {
    byDirection: groupsBy(markets, 'direction'),
    byAssetClass: groupsBy(markets, 'assetClass'),
    byTicker: groupsBy(markets, 'ticker'),
  };
}

/** Cuts results that are in order into numbered stretches of time, leaving out those with no close. */
function totalsOverTime(
  ordered: readonly ClosedResult[],
  keyAt: (time: number) => number,
  startOf: (key: number) => number,
): DatedGroup<number>[] {
  const groups: DatedGroup<number>[] = [];
  let key = ordered[0] ? keyAt(ordered[0].closedAt) : 0;
  for (let first = 0; first < ordered.length;) {
    const span = { from: startOf(key), to: startOf(key + 1) };
    const end = firstClosedFrom(ordered, span.to);
    if (end > first) groups.push({ key, span, ...totalsOf(ordered.slice(first, end)) });
    // After an empty stretch, jump to the next close.
    key = end > first ? key + 1 : Math.max(key + 1, keyAt(ordered[first]!.closedAt));
    first = end;
  }
  return groups;
}

export function monthlyTotals(ordered: readonly ClosedResult[], timeZone?: TimeZone): DatedGroup<Month>[] {
  return totalsOverTime(
    ordered,
    (time) => monthOfDay(dayAt(time, timeZone)),
    (month) => dayStart(firstDayOfMonth(month), timeZone),
  );
}

export function dailyTotals(ordered: readonly ClosedResult[], timeZone?: TimeZone): DatedGroup<Day>[] {
  return totalsOverTime(
    ordered,
    (time) => dayAt(time, timeZone),
    (day) => dayStart(day, timeZone),
  );
}
