import { closedSummary } from '@journal/core/testing';
import { expect, test, vi } from 'vitest';
import { resultsOf } from './closed-results';

vi.mock('@/storage/journal-hooks', () => ({}));

test('closing one trade computes only that trade’s result', () => {
  const earlier = closedSummary('200', '2026-06-10T15:00:00Z');
  const cancelled = closedSummary('0', '2026-06-11T15:00:00Z', { state: 'cancelled' });
  const [kept] = resultsOf([cancelled, earlier]);
  const results = resultsOf([closedSummary('-100', '2026-06-12T15:00:00Z'), cancelled, earlier]);
  expect(results.map((result) => result.r)).toEqual([-1, 2]);
  expect(results[1]).toBe(kept);
});
