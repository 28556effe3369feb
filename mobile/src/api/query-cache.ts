import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { Journal } from '@/storage/journal';

const CACHE_META = 'queries';
/** The cache is read at launch, which a larger one would slow. */
export const MAX_CACHE_CHARACTERS = 1_500_000;

const isKept = ({ state, meta }: { state: { data: unknown }; meta?: Record<string, unknown> }): boolean =>
  state.data !== undefined && meta?.persist !== false;

/** Keeps the newest replies that fit. A failed refresh is forgotten, and its data kept. */
function serialize(client: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      promise: undefined,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The persister needs storage that answers at once, so the journal's copy is read before it is made. */
async function persisterIn(journal: Journal): Promise<Persister> {
  const { generation } = journal;
  const stored = await journal.readMeta(CACHE_META).catch(() => undefined);
  function write(text: string | null): void {
    // A save that was waiting must not put anything back into a journal that has been wiped.
    if (journal.generation !== generation) return;
    // On a full disk the old copy goes, since it may hold what had to be forgotten.
    journal
      .writeMeta(CACHE_META, text)
      .catch(() => journal.writeMeta(CACHE_META, null))
      .catch(() => undefined);
  }
  return createSyncStoragePersister({
    storage: {
      getItem: () => stored ?? null,
      setItem: (_, text) => write(text),
      removeItem: () => write(null),
    },
    serialize,
    throttleTime: 0,
  });
}

export interface KeptCache {
  restored: Promise<void>;
  stop: () => void;
}

/**
 * Fills the client from the journal's stored replies, and stores them again at each change, until it is stopped.
 * Replies were checked against the schemas of the version that cached them, so another's are dropped.
 */
export function keepCacheIn(journal: Journal, queryClient: QueryClient, appVersion: string): KeptCache {
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;

  async function restore(): Promise<void> {
    const options = { queryClient, persister: await persisterIn(journal), buster: appVersion };
    if (isStopped) return;
    // Not at every event, as the library's own subscription would: opening any trade would rewrite the whole cache.
    unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isFetched = event.type === 'updated' && event.action.type === 'success';
      if ((isFetched || event.type === 'removed') && isKept(event.query))
        void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } });
    });
    // The library removes a damaged cache, and then throws.
    await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  }

  return {
    restored: restore(),
    stop() {
      isStopped = true;
      unsubscribe?.();
    },
  };
}
