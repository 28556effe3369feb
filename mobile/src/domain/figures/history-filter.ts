import { periodSchema, tradeFilterSchema } from '@journal/core';
import { z } from 'zod';
import { defineJournalPreference } from '@/storage/journal-preferences';

const historyFilterSchema = z.object({
  outcome: z.enum(['win', 'loss', 'breakeven']).nullable(),
  period: periodSchema,
  trades: tradeFilterSchema,
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const NO_FILTER: HistoryFilter = { outcome: null, period: 'all', trades: {} };

export const historyFilter = defineJournalPreference('history-filter', historyFilterSchema, NO_FILTER);

export const changeHistoryFilter = (change: Partial<HistoryFilter>): Promise<void> =>
  historyFilter.set({ ...historyFilter.get(), ...change });
