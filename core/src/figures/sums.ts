import { MAX_TARGETS } from '../plan';
import { type Addends, type Sums, sumsFrom, tallyIn } from './addends';
import { groupIdLimit } from './group-ids';
import { R_BINS } from './r-bins';
import type { ClosedResult } from './result';
import type { Tally } from './totals';

/** Trades of one kind count in the same figures, so they are added up together. */
interface Kind {
  sign: number;
  hasPlannedRR: boolean;
  isPlanned: boolean;
}

// Each kind is there twice. Trades that slipped have long addends, and would slow every addition to a shared sum.
const KINDS: readonly Kind[] = [-1, 0, 1].flatMap((sign) =>
  [false, true].flatMap((hasPlannedRR) =>
    [false, false, true, true].map((isPlanned) => ({ sign, hasPlannedRR, isPlanned })),
  ),
);

/** A trade's place in `KINDS`. */
export function kindOf({ sign, plannedRR, accountShare, slips }: ClosedResult): number {
  return 8 * (sign + 1) + (plannedRR === null ? 0 : 4) + (accountShare === null ? 0 : 2) + (slips ? 1 : 0);
}

export interface Keyed<Key> {
  key: Key;
  tally: Tally;
}

/** All that a period's figures need which does not depend on the order of its trades. */
export interface PeriodSums {
  all: Sums;
  /** The sums of the trades of some kinds. */
  over: (counts: (kind: Kind) => boolean) => Sums;
  byStretch: Tally[];
  /** One for each ticker, asset class and direction together, under its first trade. */
  byMarket: Keyed<ClosedResult>[];
  /** A name is spelled as on its first trade. */
  bySetup: Keyed<string | null>[];
  byTag: Keyed<string>[];
  rHistogram: number[];
  /** How many trades had each `ladder`. */
  ladderCounts: number[];
}

/** One sort of group: its tallies by id, a way to open one, and the groups in the order opened. */
function ledger<Key>() {
  const byId = Array<Tally | null>(groupIdLimit()).fill(null);
  const opened: { id: number; key: Key }[] = [];
  const open = (id: number, key: Key): Tally => {
    opened.push({ id, key });
    return 0n;
  };
  const groups = (): Keyed<Key>[] => opened.map(({ id, key }) => ({ key, tally: byId[id]! }));
  return [byId, open, groups] as const;
}

const addUp = (addends: readonly Addends[]): Addends => addends.reduce((sum, more) => sum + more, 0n);

/** Adds up a period that is given in stretches, such as its months, reading each trade once. */
export function sumsOf(stretches: readonly (readonly ClosedResult[])[]): PeriodSums {
  const byKind = KINDS.map(() => 0n);
  const [byMarket, openMarket, markets] = ledger<ClosedResult>();
  const [bySetup, openSetup, setups] = ledger<string | null>();
  const [byTag, openTag, tags] = ledger<string>();
  const rHistogram = R_BINS.map(() => 0);
  const ladderCounts = Array<number>(2 ** (MAX_TARGETS + 1)).fill(0);
  let before = 0n;
  const byStretch = stretches.map((results) => {
    for (let index = 0, { length } = results; index < length; index++) {
      const result = results[index]!;
      const { tally, marketId, setupId, tagIds, rBin } = result;
      byKind[result.kind]! += result.addends;
      byMarket[marketId] = (byMarket[marketId] ?? openMarket(marketId, result)) + tally;
      bySetup[setupId] = (bySetup[setupId] ?? openSetup(setupId, result.setup)) + tally;
      for (let place = tagIds.length; place-- > 0;) {
        const tagId = tagIds[place]!;
        byTag[tagId] = (byTag[tagId] ?? openTag(tagId, result.tags[place]!)) + tally;
      }
      if (rBin !== null) rHistogram[rBin]!++;
      ladderCounts[result.ladder]!++;
    }
    const soFar = tallyIn(addUp(byKind));
    const tally = soFar - before;
    before = soFar;
    return tally;
  });
  return {
    all: sumsFrom(addUp(byKind)),
    over: (counts) => sumsFrom(addUp(byKind.filter((_, kind) => counts(KINDS[kind]!)))),
    byStretch,
    byMarket: markets(),
    bySetup: setups(),
    byTag: tags(),
    rHistogram,
    ladderCounts,
  };
}
