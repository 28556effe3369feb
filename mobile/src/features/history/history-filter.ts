import { storeOrWarn } from '@/components';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { type HistoryFilter, NO_FILTER, historyFilterSchema } from './filter-trades';

export const historyFilter = defineJournalPreference('history-filter', historyFilterSchema, NO_FILTER);

export function changeFilter(change: Partial<HistoryFilter>): void {
  void storeOrWarn(() => historyFilter.set({ ...historyFilter.get(), ...change }));
}
