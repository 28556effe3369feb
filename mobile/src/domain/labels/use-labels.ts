import { isSameJson } from '@journal/core';
import type { JournalState } from '@/storage/journal';
import { useFinishedTrades, useJournalState } from '@/storage/journal-hooks';
import { type LabelKind, type LabelUse, labelUses } from './label-uses';

const latest: Partial<Record<LabelKind, Pick<JournalState, 'open' | 'finished'> & { uses: LabelUse[] }>> = {};

/** The same array until a label or its count changes, so that a tap on an open trade redraws no chips. */
function steadyUses({ open, finished }: JournalState, kind: LabelKind): LabelUse[] {
  const last = latest[kind];
  if (last?.open === open && last.finished === finished) return last.uses;
  const counted = labelUses([finished, open], kind);
  const uses = last && isSameJson(last.uses, counted) ? last.uses : counted;
  latest[kind] = { open, finished, uses };
  return uses;
}

/** The journal's setups or tags, the most used first; null while it is being read. */
export function useLabels(kind: LabelKind): readonly LabelUse[] | null {
  const isLoaded = useFinishedTrades() !== null;
  return useJournalState((state) => (isLoaded ? steadyUses(state, kind) : null));
}
