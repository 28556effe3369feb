import { expect, it } from 'vitest';
import { MAX_CACHE_CHARACTERS, deserializeCache, serializeCache } from './query-cache';

const textOf = (...states) =>
  serializeCache(
    { mutations: [], queries: states.map((state) => ({ queryKey: [], queryHash: '', state })) },
    '2',
  );
const stored = (...states) => deserializeCache(textOf(...states), '2').queries.map(({ state }) => state);

it('keeps the data of a query whose refresh failed', () => {
  expect(stored({ data: [1], dataUpdatedAt: 1, status: 'error', error: new Error('offline') })).toMatchObject(
    [{ data: [1], status: 'success', error: null }],
  );
});

it('keeps the newest replies that fit', () => {
  const data = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);
  const kept = stored(...[1, 3, 2].map((dataUpdatedAt) => ({ data, dataUpdatedAt })));
  expect(kept.map(({ dataUpdatedAt }) => dataUpdatedAt)).toEqual([3, 2]);
});

it('drops another version’s replies, and a damaged cache', () => {
  const text = textOf({ data: [1], dataUpdatedAt: 1 });
  expect(deserializeCache(text, '3').queries).toEqual([]);
  expect(deserializeCache(text.slice(0, -5), '2').queries).toEqual([]);
});
