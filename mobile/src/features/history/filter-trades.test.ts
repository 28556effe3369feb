import { closedSummary } from '@journal/core/testing';
import { expect, test } from 'vitest';
import { NO_FILTER, filterTrades } from './filter-trades';

const trades = [
  closedSummary('200', '2026-05-17T19:16:00Z', { ticker: 'MSFT' }),
  closedSummary('-0.001', '2026-05-17T15:59:59Z', { ticker: 'MS' }),
  closedSummary('0', '2026-05-10T12:00:00Z', { ticker: 'BTC-USD' }),
  closedSummary('0', '2026-05-09T12:00:00Z', { ticker: 'NVDA', state: 'cancelled', realizedPnl: null }),
];

const found = (filter, timeZone = 'UTC') =>
  filterTrades(trades, { ...NO_FILTER, ...filter }, timeZone).map(({ ticker }) => ticker);

test('part of a ticker finds every match, and a whole ticker only itself', () => {
  expect(found({ ticker: 'm' })).toEqual(['MSFT', 'MS']);
  expect(found({ ticker: ' ms ' })).toEqual(['MS']);
  expect(found({ ticker: 'usd' })).toEqual(['BTC-USD']);
  expect(found({ ticker: '.*' })).toEqual([]);
});

test('an outcome follows the exact P&L, and a cancelled trade has none', () => {
  expect(found({ outcome: 'win' })).toEqual(['MSFT']);
  expect(found({ outcome: 'loss' })).toEqual(['MS']);
  expect(found({ outcome: 'breakeven' })).toEqual(['BTC-USD']);
});

test("a range takes in both of its days, by the device's calendar", () => {
  expect(found({ from: '2026-05-17', to: '2026-05-17' })).toEqual(['MSFT', 'MS']);
  expect(found({ from: '2026-05-17', to: '2026-05-17' }, 'Asia/Singapore')).toEqual(['MS']);
  expect(found({ from: '2026-05-18' }, 'Asia/Singapore')).toEqual(['MSFT']);
  expect(found({ to: '2026-05-10' })).toEqual(['BTC-USD', 'NVDA']);
});
