import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { QueryClient, dehydrate } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { buildSettings } from '@/platform/build-settings';
import { hasCode } from './api-error';
import './online';
import { serializeCache } from './query-cache';

const storage = createMMKV({ id: 'query-cache' });
const CACHE_KEY = 'queries';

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

// Replies were checked against the schemas of the version that cached them.
const buster = buildSettings.appVersion ?? '';

const dehydrateOptions = {
  shouldDehydrateQuery: ({ state, meta }: { state: { data: unknown }; meta?: Record<string, unknown> }) =>
    state.data !== undefined && meta?.persist !== false,
};

const persistOptions = {
  persister: createSyncStoragePersister({
    storage: {
      getItem: (key) => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => void storage.remove(key),
    },
    key: CACHE_KEY,
    serialize: serializeCache,
    throttleTime: 250,
  }),
  maxAge: Infinity,
  buster,
  dehydrateOptions,
};

/** Every query's last data outlives a restart, unless it has `meta: { persist: false }`. */
export function QueryProvider({ children }: { children: ReactNode }) {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Forgets cached replies, all of them or those under a key, on disk at once. */
export function forgetQueries(queryKey?: readonly string[]): void {
  queryClient.removeQueries({ queryKey });
  const clientState = dehydrate(queryClient, dehydrateOptions);
  try {
    storage.set(CACHE_KEY, serializeCache({ buster, timestamp: Date.now(), clientState }));
  } catch {
    // On a full disk, the rest goes too.
    storage.remove(CACHE_KEY);
  }
}
