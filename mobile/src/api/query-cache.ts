import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** A browser gives the cache and the preferences 5 MB between them, and the preferences must always fit. */
export const MAX_CACHE_CHARACTERS = 1_500_000;

/** Keeps the newest replies that fit. A failed refresh is forgotten, and its data kept. */
export function serializeCache({ clientState, ...stamp }: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      promise: undefined,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}
