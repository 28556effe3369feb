import { type TradeSummary, labelKey } from '@journal/core';

export type LabelKind = 'setup' | 'tag';

/** A setup or tag, which exists for as long as a trade carries it. */
export interface LabelUse {
  key: string;
  /** Its most common spelling. */
  name: string;
  count: number;
}

type Labelled = Pick<TradeSummary, 'setup' | 'tags'>;

export function labelsOn({ setup, tags }: Labelled, kind: LabelKind): readonly string[] {
  if (kind === 'tag') return tags;
  return setup === null ? [] : [setup];
}

export function includesLabel(names: readonly string[], name: string): boolean {
  const key = labelKey(name);
  return names.some((other) => labelKey(other) === key);
}

// The journal keeps a list until one of its trades changes, so saving a plan does not recount History.
const spellingsByList = {
  setup: new WeakMap<readonly Labelled[], Map<string, number>>(),
  tag: new WeakMap<readonly Labelled[], Map<string, number>>(),
};

function spellingsIn(trades: readonly Labelled[], kind: LabelKind): Map<string, number> {
  const known = spellingsByList[kind].get(trades);
  if (known) return known;
  const counts = new Map<string, number>();
  for (const trade of trades) {
    for (const name of labelsOn(trade, kind)) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  spellingsByList[kind].set(trades, counts);
  return counts;
}

/** The labels of some lists of trades, the most used first. Spellings that differ only in case are one. */
export function labelUses(lists: readonly (readonly Labelled[])[], kind: LabelKind): LabelUse[] {
  const uses = new Map<string, LabelUse>();
  const spellings = lists.flatMap((trades) => [...spellingsIn(trades, kind)]);
  for (const [name, count] of spellings.sort((a, b) => b[1] - a[1])) {
    const key = labelKey(name);
    const use = uses.get(key) ?? { key, name, count: 0 };
    use.count += count;
    uses.set(key, use);
  }
  return [...uses.values()].sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));
}

/** The labels that contain the typed text, with those that start with it first. */
export function labelsMatching(uses: readonly LabelUse[], typed: string): LabelUse[] {
  const wanted = labelKey(typed);
  return uses
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => Number(b.key.startsWith(wanted)) - Number(a.key.startsWith(wanted)));
}
