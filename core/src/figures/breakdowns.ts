import type { AssetClass, Direction } from '../plan';
import { groupIdLimit } from './group-ids';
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

type Keyed<Key> = { key: Key; tally: Tally };

/** One kind of group: its tallies by id, and in the order in which they were opened. */
function ledger<Key>() {
  const byId = Array<Tally | null>(groupIdLimit()).fill(null);
  const opened: Keyed<Key>[] = [];
  const open = (id: number, key: Key): Tally => {
    const tally = (byId[id] = emptyTally());
    opened.push({ key, tally });
    return tally;
  };
  return [byId, open, opened] as const;
}

/** The sum is written out three times, because without a JIT a call costs as much as the sum itself. */
function talliesOf(results: readonly ClosedResult[]) {
  const [marketsById, openMarket, markets] = ledger<ClosedResult>();
  const [setupsById, openSetup, setups] = ledger<string | null>();
  const [tagsById, openTag, tags] = ledger<string>();
  for (let index = 0, { length } = results; index < length; index++) {
    const result = results[index]!;
    const { pnl, r, tagIds } = result;
    const won = result.sign > 0;
    const market = marketsById[result.marketId] ?? openMarket(result.marketId, result);
    const setup = setupsById[result.setupId] ?? openSetup(result.setupId, result.setup);
    market.count++;
    setup.count++;
    market.pnl += pnl;
    setup.pnl += pnl;
    if (won) {
      market.wins++;
      setup.wins++;
    }
    if (r === null) {
      market.withoutR++;
      setup.withoutR++;
    } else {
      market.r += r;
      setup.r += r;
    }
    for (let place = tagIds.length; place-- > 0;) {
      const tag = tagsById[tagIds[place]!] ?? openTag(tagIds[place]!, result.tags[place]!);
      tag.count++;
      tag.pnl += pnl;
      if (won) tag.wins++;
      if (r === null) tag.withoutR++;
      else tag.r += r;
    }
  }
  return { markets, setups, tags };
}

function ranked<Key>(groups: Keyed<Key>[]): Group<Key>[] {
  return groups
    .sort(({ tally: a }, { tally: b }) => (a.pnl > b.pnl ? -1 : a.pnl < b.pnl ? 1 : 0))
    .map(({ key, tally }) => Object.assign(totalsFrom(tally), { key }));
}

function marketsBy<Field extends 'ticker' | 'assetClass' | 'direction'>(
  markets: readonly Keyed<ClosedResult>[],
  field: Field,
): Group<ClosedResult[Field]>[] {
  const groups = new Map<ClosedResult[Field], Keyed<ClosedResult[Field]>>();
  for (const { key: example, tally } of markets) {
    const key = example[field];
    if (!groups.has(key)) groups.set(key, { key, tally: emptyTally() });
    addTally(groups.get(key)!.tally, tally);
  }
  return ranked([...groups.values()]);
}

export function breakdownsOf(results: readonly ClosedResult[]): Breakdowns {
  const { markets, setups, tags } = talliesOf(results);
  return {
    byDirection: marketsBy(markets, 'direction'),
    byAssetClass: marketsBy(markets, 'assetClass'),
    byTicker: marketsBy(markets, 'ticker'),
    bySetup: ranked(setups),
    byTag: ranked(tags),
  };
}
