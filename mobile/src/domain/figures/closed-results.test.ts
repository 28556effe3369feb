import { closedSummary } from '@journal/core/testing';
import { expect, test, vi } from 'vitest';
import { isNearlyPrepared, prepareResults, resultsOf } from './closed-results';

vi.mock('@/storage/journal/work-slices', () => ({ workSlices: () => () => undefined }));

test('closing one trade computes only that trade’s result', () => {
  const earlier = closedSummary('200', '2026-06-10T15:00:00Z');
  const cancelled = closedSummary('0', '2026-06-11T15:00:00Z', { state: 'cancelled' });
  const [kept] = resultsOf([cancelled, earlier]);
  const results = resultsOf([closedSummary('-100', '2026-06-12T15:00:00Z'), cancelled, earlier]);
  expect(results.map((result) => result.r)).toEqual([-1, 2]);
  expect(results[1]).toBe(kept);
});

test.each([
  [true, 250],
  [false, 100],
])('results are prepared ahead only while they are wanted (%s)', async (isWanted, prepared) => {
  const read = new Set();
  const finished = Array.from({ length: 250 }, (_, place) => ({
    ...closedSummary('1', '2026-06-10T15:00:00Z'),
    get state() {
      read.add(place);
      return 'closed';
    },
  }));
  await prepareResults(finished, () => isWanted);
  expect(read.size).toBe(prepared);
  read.clear();
  expect(resultsOf(finished)).toHaveLength(250);
  expect(read.size).toBe(250 - prepared);
});

test('a screen works out a few new results as it draws, and waits for many', async () => {
  const closed = (count) => Array.from({ length: count }, () => closedSummary('1', '2026-06-10T15:00:00Z'));
  const imported = closed(201);
  expect(isNearlyPrepared(imported)).toBe(false);
  await prepareResults(imported, () => true);
  expect(isNearlyPrepared([...closed(200), ...imported])).toBe(true);
  expect(isNearlyPrepared([...closed(201), ...imported])).toBe(false);
});
