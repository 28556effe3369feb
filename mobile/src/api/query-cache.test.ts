import { expect, it } from 'vitest';
import { MAX_CACHE_CHARACTERS, serializeCache } from './query-cache';

const stored = (...states) => {
  const queries = states.map((state) => ({ state }));
  const text = serializeCache({ buster: '1', timestamp: 0, clientState: { mutations: [], queries } });
  return JSON.parse(text).clientState.queries.map(({ state }) => state);
};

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
