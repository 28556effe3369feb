import type { AssetClass, Direction } from '../plan';
import { labelKey } from '../trade';
import type { ClosedResult } from './result';
import { type Tally, type Totals, addTally, emptyTally, totalsFrom } from './totals';

export type Group<Key> = Totals & { key: Key };

/** Each has the highest P&L first. */
export interface Breakdowns {
  byDirection: Group<Direction>[];
  byAssetClass: Group<AssetClass>[];
  byTicker: Group<string>[];
  /** The key of the trades with no setup is null. */
  bySetup: Group<string | null>[];
  /** A trade counts under each of its tags, so these do not add up to the period. */
  byTag: Group<string>[];
}

/** The trades that share a ticker, an asset class and a direction. */
interface Market extends Pick<ClosedResult, 'ticker' | 'assetClass' | 'direction'> {
  tally: Tally;
  next: Market | undefined;
}

interface Tallies {
  markets: Market[];
  /** By spelling. */
  setups: Map<string | null, Tally>;
  tags: Map<string, Tally>;
}

/** The few markets of one ticker are chained, which saves building a key for each trade. */
function talliesOf(results: readonly ClosedResult[]): Tallies {
  const markets: Market[] = [];
  const chains = new Map<string, Market>();
  const setups = new Map<string | null, Tally>();
  const tagged = new Map<string, Tally>();
  for (let index = 0, { length } = results; index < length; index++) {
    const { ticker, assetClass, direction, setup, tags, sign, pnl, r } = results[index]!;
    let market = chains.get(ticker);
    while (market && (market.direction !== direction || market.assetClass !== assetClass))
      market = market.next;
    if (!market) {
      market = { ticker, assetClass, direction, tally: emptyTally(), next: chains.get(ticker) };
      chains.set(ticker, market);
      markets.push(market);
    }

    // Adds the trade to its market, then its setup, then each tag. A call for each would cost more than the sums.
    let tally: Tally | undefined = market.tally;
    for (let place = -1, tagCount = tags.length; ; place++) {
      tally.count++;
      if (sign > 0) tally.wins++;
      tally.pnl += pnl;
      if (r === null) tally.withoutR++;
      else tally.r += r;
      if (place === tagCount) break;
      if (place < 0) {
        tally = setups.get(setup);
        if (!tally) setups.set(setup, (tally = emptyTally()));
      } else {
        tally = tagged.get(tags[place]!);
        if (!tally) tagged.set(tags[place]!, (tally = emptyTally()));
      }
    }
  }
  return { markets, setups, tags: tagged };
}

/** Merges the tallies that `identify` finds alike, under the key of the one that comes first. */
function ranked<Key>(
  tallies: Iterable<readonly [Key, Tally]>,
  identify: (key: Key) => unknown = (key) => key,
): Group<Key>[] {
  const merged = new Map<unknown, { key: Key; sum: Tally }>();
  for (const [key, tally] of tallies) {
    const identity = identify(key);
    const group = merged.get(identity);
    if (group) addTally(group.sum, tally);
    else merged.set(identity, { key, sum: { ...tally } });
  }
  return [...merged.values()]
    .sort((a, b) => (a.sum.pnl > b.sum.pnl ? -1 : a.sum.pnl < b.sum.pnl ? 1 : 0))
    .map(({ key, sum }) => ({ key, ...totalsFrom(sum) }));
}

export function breakdownsOf(results: readonly ClosedResult[]): Breakdowns {
  const { markets, setups, tags } = talliesOf(results);
  return {
    byDirection: ranked(markets.map(({ direction, tally }) => [direction, tally])),
    byAssetClass: ranked(markets.map(({ assetClass, tally }) => [assetClass, tally])),
    byTicker: ranked(markets.map(({ ticker, tally }) => [ticker, tally])),
    bySetup: ranked(setups, (name) => name && labelKey(name)),
    byTag: ranked(tags, labelKey),
  };
}
