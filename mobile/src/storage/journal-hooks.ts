import type { TradeSummary } from '@journal/core';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { loadWholeJournal, useJournal } from './current-journal';
import type { JournalState, TradeView } from './journal';

export function useJournalState<Selected>(select: (state: JournalState) => Selected): Selected {
  return useStore(useJournal().state, select);
}

/** Planned and active trades, newest first; null while they are being read. */
export function useOpenTrades(): readonly TradeSummary[] | null {
  return useJournalState((state) => (state.loaded === 'nothing' ? null : state.open));
}

/** Closed and cancelled trades, latest first; null while they are being read. */
export function useFinishedTrades(): readonly TradeSummary[] | null {
  const journal = useJournal();
  useEffect(() => loadWholeJournal(journal), [journal]);
  return useJournalState((state) => (state.loaded === 'everything' ? state.finished : null));
}

/** One whole trade, kept current. Change it with `useJournal().run(id, command)`. */
export function useTrade(id: string): TradeView {
  const journal = useJournal();
  const subscribe = useCallback((onChange: () => void) => journal.watch(id, onChange), [journal, id]);
  return useSyncExternalStore(subscribe, () => journal.view(id));
}
