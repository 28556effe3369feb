import { useEffect } from 'react';
import { currentJournal, useJournal } from '@/storage/current-journal';
import { forgetDraftsOfDeleted } from './draft-store';

function sweep(): void {
  const journal = currentJournal();
  if (journal.state.getState().loaded === 'everything') forgetDraftsOfDeleted((id) => journal.has(id));
}

/** Drops the drafts of deleted trades, whether they were deleted here or on another device. */
export function DraftSweeper(): null {
  const { state } = useJournal();
  useEffect(() => {
    sweep();
    return state.subscribe(sweep);
  }, [state]);
  return null;
}
