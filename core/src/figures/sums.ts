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

type Numbered<Key> = Keyed<Key> & { id: number };

/** What some trades add up to, in a form that can be added to that of the trades after them. */
export interface Subtotals {
  byKind: Addends[];
  /** One for each ticker, asset class and direction together, under its first trade. */
  byMarket: Numbered<ClosedResult>[];
  /** A name is spelled as on its first trade. */
  bySetup: Numbered<string | null>[];
  byTag: Numbered<string>[];
  rHistogram: number[];
  /** How many trades had each `ladder`. */
  ladderCounts: number[];
}

/** All that a period's figures need which does not depend on the order of its trades. */
export interface PeriodSums extends Subtotals {
  all: Sums;
  /** The sums of the trades of some kinds. */
  over: (counts: (kind: Kind) => boolean) => Sums;
  byStretch: Tally[];
}

/** One sort of group: its tallies by id, a way to open one, and the groups in the order opened. */
function ledger<Key>() {
  const byId = Array<Tally | null>(groupIdLimit()).fill(null);
  const opened: { id: number; key: Key }[] = [];
  const open = (id: number, key: Key): Tally => {
    opened.push({ id, key });
    return 0n;
  };
  const groups = (): Numbered<Key>[] => opened.map(({ id, key }) => ({ id, key, tally: byId[id]! }));
  return [byId, open, groups] as const;
}

const addUp = (addends: readonly Addends[]): Addends => addends.reduce((sum, more) => sum + more, 0n);

/** Adds up trades that are given in stretches, such as months, reading each trade once. */
export function subtotalsOf(
  stretches: readonly (readonly ClosedResult[])[],
): Subtotals & Pick<PeriodSums, 'byStretch'> {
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
    byKind,
    byStretch,
    byMarket: markets(),
    bySetup: setups(),
    byTag: tags(),
    rHistogram,
    ladderCounts,
  };
}

function joinGroups<Key>(lists: readonly Numbered<Key>[][]): Numbered<Key>[] {
  const [byId, open, groups] = ledger<Key>();
  for (const list of lists) {
    for (let place = 0, { length } = list; place < length; place++) {
      const { id, key, tally } = list[place]!;
      byId[id] = (byId[id] ?? open(id, key)) + tally;
    }
  }
  return groups();
}

const joinCounts = (lists: readonly number[][]): number[] =>
  lists.reduce((sums, counts) => sums.map((sum, place) => sum + counts[place]!));

/** The subtotals of one or more parts together, given oldest first. */
export function joinSubtotals(parts: readonly Subtotals[]): Subtotals {
  return {
    byKind: KINDS.map((_, kind) => addUp(parts.map(({ byKind }) => byKind[kind]!))),
    byMarket: joinGroups(parts.map(({ byMarket }) => byMarket)),
    bySetup: joinGroups(parts.map(({ bySetup }) => bySetup)),
    byTag: joinGroups(parts.map(({ byTag }) => byTag)),
    rHistogram: joinCounts(parts.map(({ rHistogram }) => rHistogram)),
    ladderCounts: joinCounts(parts.map(({ ladderCounts }) => ladderCounts)),
  };
}

export function periodSums(subtotals: Subtotals & Pick<PeriodSums, 'byStretch'>): PeriodSums {
  const { byKind } = subtotals;
  return {
    ...subtotals,
    all: sumsFrom(addUp(byKind)),
    over: (counts) => sumsFrom(addUp(byKind.filter((_, kind) => counts(KINDS[kind]!)))),
  };
}
