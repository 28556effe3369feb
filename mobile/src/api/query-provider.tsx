import { QueryClient, QueryClientProvider, dehydrate, hydrate } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { buildSettings } from '@/platform/build-settings';
import { currentJournal, openJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { hasCode } from './api-error';
import { deserializeCache, serializeCache } from './query-cache';

const CACHE_META = 'queries';
const SAVE_DELAY_MS = 250;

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

const appVersion = buildSettings.appVersion ?? '';

/** The journal whose replies the client holds, and how many times it had been wiped by then. */
let held: { journal: Journal; generation: number; restored: Promise<void> } | undefined;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

async function save(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const saving = held;
  await saving?.restored;
  if (!saving || saving !== held || saving.generation !== saving.journal.generation) return;
  const state = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  });
  const text = state.queries.length > 0 ? serializeCache(state, appVersion) : null;
  // On a full disk the old copy goes, since it may hold what had to be forgotten.
  await saving.journal
    .writeMeta(CACHE_META, text)
    .catch(() => saving.journal.writeMeta(CACHE_META, null))
    .catch(() => undefined);
}

/** Replies show what a person trades and whom they follow, so each journal has its own. */
function followJournal(): void {
  const journal = currentJournal();
  const { generation } = journal;
  if (held?.journal === journal && held.generation === generation) return;
  if (held?.journal !== journal) journal.state.subscribe(followJournal);
  queryClient.clear();
  const restored = journal.readMeta(CACHE_META).then(
    (text) => {
      if (held?.restored === restored) hydrate(queryClient, deserializeCache(text, appVersion));
    },
    () => undefined,
  );
  held = { journal, generation, restored };
}

/** Every query's last data outlives a restart, unless it has `meta: { persist: false }`. The journal must be open. */
export function startQueryCache(): Promise<void> {
  openJournal.subscribe(followJournal);
  followJournal();
  queryClient.getQueryCache().subscribe((event) => {
    const isFetched = event.type === 'updated' && event.action.type === 'success';
    if (isFetched || event.type === 'removed') saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return held!.restored;
}

export function QueryProvider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Forgets the cached replies under a key, on disk at once. */
export function forgetQueries(queryKey: readonly string[]): void {
  queryClient.removeQueries({ queryKey });
  void save();
}
