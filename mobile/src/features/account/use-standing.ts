import { useShallow } from 'zustand/react/shallow';
import { type Standing, standingOf } from '@/api/sync/standing';
import { useJournal } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';

/** How the open journal stands with the server, kept current. */
export function useStanding(): Standing {
  const journal = useJournal();
  return useJournalState(useShallow(() => standingOf(journal)));
}
