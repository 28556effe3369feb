import { type TradeFilter, labelKey } from '@journal/core';
import { storeOrWarn } from '@/components';
import { changeHistoryFilter, historyFilter } from '@/domain/figures/history-filter';
import { figuresFilter } from '@/domain/figures/period-figures';
import type { LabelKind } from '@/domain/labels/label-uses';

const KEPT_FILTERS = [
  figuresFilter,
  { get: () => historyFilter.get().trades, set: (trades: TradeFilter) => changeHistoryFilter({ trades }) },
];

/** A filter on a name that has gone would show nothing. Null drops it. Returns the way back, for Undo. */
export function followInFilters(kind: LabelKind, name: string, newName: string | null): () => void {
  const affected = KEPT_FILTERS.filter((kept) => labelKey(kept.get()[kind] ?? '') === labelKey(name));
  const setTo = (label: string | undefined) =>
    affected.forEach((kept) => void storeOrWarn(() => kept.set({ ...kept.get(), [kind]: label })));
  setTo(newName ?? undefined);
  return () => setTo(name);
}
