import { type Habits, type TradeSummary, habitsFrom } from '@journal/core';
import type { Journal, JournalState } from '@/storage/journal';
import { useJournalState } from '@/storage/journal-hooks';

type Trades = readonly TradeSummary[];

let latest: { open: Trades; finished: Trades; habits: Habits } | undefined;

function habitsIn({ open, finished }: JournalState): Habits {
  if (latest?.open !== open || latest.finished !== finished) {
    latest = { open, finished, habits: habitsFrom([...open, ...finished]) };
  }
  return latest.habits;
}

/** The currencies, asset classes and rates last used, among the trades that have been read so far. */
export function habitsOf(journal: Journal): Habits {
  return habitsIn(journal.state.getState());
}

export function useHabits(): Habits {
  return useJournalState(habitsIn);
}
