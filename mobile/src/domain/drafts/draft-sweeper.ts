import { useEffect } from 'react';
import { useJournal } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';
import { forgetDraftsOf, tradesWithDrafts } from './draft-store';

/** Drops the drafts of deleted trades, whether they were deleted here or on another device. */
export function DraftSweeper(): null {
  const journal = useJournal();
  const open = useJournalState((state) => (state.loaded === 'everything' ? state.open : null));
  const finished = useJournalState((state) => state.finished);
  useEffect(() => {
    if (!open) return;
    for (const id of tradesWithDrafts()) {
      const isIt = (trade: { id: string }): boolean => trade.id === id;
      if (!open.some(isIt) && !finished.some(isIt)) forgetDraftsOf(id);
    }
  }, [journal, open, finished]);
  return null;
}
