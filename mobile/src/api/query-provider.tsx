import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { buildSettings } from '@/platform/build-settings';
import { currentJournal, openJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { hasCode } from './api-error';
import { type KeptCache, keepCacheIn } from './query-cache';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query fails at once with its cached data intact, rather than waiting unseen.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && hasCode(error, 'unreachable'),
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

/** The journal whose replies the client holds, and how many times it had been wiped by then. */
let held: { journal: Journal; generation: number; cache: KeptCache } | undefined;

/** Replies show what a person trades and whom they follow, so each journal has its own. */
function followJournal(): KeptCache {
  const journal = currentJournal();
  const { generation } = journal;
  if (held?.journal === journal && held.generation === generation) return held.cache;
  if (held?.journal !== journal) journal.state.subscribe(followJournal);
  held?.cache.stop();
  queryClient.clear();
  held = { journal, generation, cache: keepCacheIn(journal, queryClient, buildSettings.appVersion ?? '') };
  return held.cache;
}

/** Every query's last data outlives a restart, unless it has `meta: { persist: false }`. The journal must be open. */
export function startQueryCache(): Promise<void> {
  openJournal.subscribe(followJournal);
  return followJournal().restored;
}

export function QueryProvider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Forgets the replies under a key, those too that are still being read from the journal. */
export function forgetQueries(queryKey: readonly string[]): void {
  const forget = () => queryClient.removeQueries({ queryKey });
  forget();
  void held?.cache.restored.then(forget);
}
