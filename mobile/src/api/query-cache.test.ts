import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Journal } from '@/storage/journal';
import { memoryStore } from '@/storage/journal/memory-store';
import { MAX_CACHE_CHARACTERS, keepCacheIn } from './query-cache';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launch(store = memoryStore(), appVersion = '2') {
  const journal = new Journal(store, { now: () => '2026-06-01T00:00:00.000Z', newId: () => 'unused' });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = keepCacheIn(journal, client, appVersion);
  await cache.restored;
  const fetch = (name, queryFn, meta?) => client.prefetchQuery({ queryKey: [name], queryFn, meta });
  return { store, journal, client, cache, fetch };
}

async function afterRestart(store, appVersion?) {
  await vi.runAllTimersAsync();
  const { client } = await launch(store, appVersion);
  const queries = client.getQueryCache().getAll();
  return Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey[0], state]));
}

it('keeps replies over a restart, one whose refresh failed too, but none that is marked', async () => {
  const { store, fetch } = await launch();
  await fetch('feed', () => [1]);
  await fetch('feed', () => Promise.reject(new Error('offline')));
  await fetch('methods', () => [2], { persist: false });
  await fetch('chart', () => [3]);
  expect(await afterRestart(store)).toEqual({
    feed: expect.objectContaining({ data: [1], status: 'success', error: null }),
    chart: expect.objectContaining({ data: [3] }),
  });
});

it('keeps the newest replies that fit', async () => {
  const { store, client } = await launch();
  const data = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);
  for (const updatedAt of [1, 3, 2]) client.setQueryData([`at ${updatedAt}`], data, { updatedAt });
  expect(Object.keys(await afterRestart(store))).toEqual(['at 3', 'at 2']);
});

it('drops another version’s replies, and a damaged cache', async () => {
  const { store, fetch } = await launch();
  await fetch('feed', () => [1]);
  await vi.runAllTimersAsync();
  const damaged = new Map([...store.entries].map(([key, text]) => [key, text.slice(0, -5)]));
  expect(await afterRestart(store, '3')).toEqual({});
  for (const level of ['error', 'warn']) vi.spyOn(console, level).mockImplementationOnce(() => {});
  expect(await afterRestart(memoryStore(damaged))).toEqual({});
});

it.each([false, true])('forgets a removed reply, where a full disk is %s', async (isFull) => {
  const { store, client, fetch } = await launch();
  await fetch('feed', () => [1]);
  await fetch('chart', () => [2]);
  await vi.runAllTimersAsync();
  const update = store.update;
  store.update = (keys, change) =>
    isFull && change([])[0][1] !== null ? Promise.reject(new Error('full')) : update(keys, change);
  client.removeQueries({ queryKey: ['feed'] });
  expect(Object.keys(await afterRestart(store))).toEqual(isFull ? [] : ['chart']);
});

it('stores nothing in a journal that was wiped while a save waited, or that is no longer open', async () => {
  const wiped = await launch();
  await wiped.fetch('feed', () => [1]);
  await wiped.journal.wipe();
  const left = await launch();
  left.cache.stop();
  await left.fetch('feed', () => ['the next user’s']);
  await vi.runAllTimersAsync();
  expect([wiped.store.entries.size, left.store.entries.size]).toEqual([0, 0]);
});
