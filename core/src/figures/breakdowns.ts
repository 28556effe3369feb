import type { AssetClass, Direction } from '../plan';
import type { ClosedResult } from './result';
import type { Keyed, PeriodSums } from './sums';
import { type Tally, type Totals, totalsFrom } from './totals';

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

/** P&L is a tally's highest lane, so it decides the order. */
function ranked<Key>(groups: Keyed<Key>[]): Group<Key>[] {
  return groups
    .sort((a, b) => (a.tally > b.tally ? -1 : a.tally < b.tally ? 1 : 0))
    .map(({ key, tally }) => Object.assign(totalsFrom(tally), { key }));
}

function marketsBy<Field extends 'ticker' | 'assetClass' | 'direction'>(
  markets: readonly Keyed<ClosedResult>[],
  field: Field,
): Group<ClosedResult[Field]>[] {
  const tallies = new Map<ClosedResult[Field], Tally>();
  for (const { key: example, tally } of markets)
    tallies.set(example[field], (tallies.get(example[field]) ?? 0n) + tally);
  return ranked(Array.from(tallies, ([key, tally]) => ({ key, tally })));
}

export function breakdownsOf({ byMarket, bySetup, byTag }: PeriodSums): Breakdowns {
  return {
    byDirection: marketsBy(byMarket, 'direction'),
    byAssetClass: marketsBy(byMarket, 'assetClass'),
    byTicker: marketsBy(byMarket, 'ticker'),
    bySetup: ranked(bySetup),
    byTag: ranked(byTag),
  };
}
