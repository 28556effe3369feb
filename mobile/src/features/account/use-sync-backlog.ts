import { useShallow } from 'zustand/react/shallow';
import { type SyncBacklog, backlogOf } from '@/api/sync/backlog';
import { useJournal } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';

/** How the open journal stands with the server, kept current. */
export function useSyncBacklog(): SyncBacklog {
  const journal = useJournal();
  return useJournalState(useShallow(() => backlogOf(journal)));
}
