import { isSameJson } from '@journal/core';
import type { JournalState } from '@/storage/journal';
import { useFinishedTrades, useJournalState } from '@/storage/journal-hooks';
import { type LabelKind, type LabelUse, labelUses, labelsOn } from './label-uses';

interface Counted {
  finished: JournalState['finished'];
  onOpen: string[];
  uses: LabelUse[];
}

const latest: Partial<Record<LabelKind, Counted>> = {};

/** The same array while the open trades carry the same labels, so that a tap on one of them redraws no chips. */
function steadyUses({ open, finished }: JournalState, kind: LabelKind): LabelUse[] {
  const onOpen = open.flatMap((trade) => labelsOn(trade, kind)).sort();
  const last = latest[kind];
  if (last?.finished === finished && isSameJson(last.onOpen, onOpen)) return last.uses;
  return (latest[kind] = { finished, onOpen, uses: labelUses([finished, open], kind) }).uses;
}

/** The journal's setups or tags, the most used first; null while it is being read. */
export function useLabels(kind: LabelKind): readonly LabelUse[] | null {
  const isLoaded = useFinishedTrades() !== null;
  return useJournalState((state) => (isLoaded ? steadyUses(state, kind) : null));
}
