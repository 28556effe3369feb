import { useMemo } from 'react';
import { useFinishedTrades, useOpenTrades } from '@/storage/journal-hooks';
import { type LabelKind, type LabelUse, labelUses } from './label-uses';

/** The journal's setups or tags, the most used first; null while it is being read. */
export function useLabels(kind: LabelKind): readonly LabelUse[] | null {
  const open = useOpenTrades();
  const finished = useFinishedTrades();
  return useMemo(() => open && finished && labelUses([finished, open], kind), [open, finished, kind]);
}
