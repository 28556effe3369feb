import { dayFromIso } from '@journal/core';
import { closedSummary } from '@journal/core/testing';
import { expect, test } from 'vitest';
import { filterTrades, isWholeTicker, searchTrades, withMatchShown, wordPatterns } from './filter-trades';

const NO_FILTER = { outcome: null, period: 'all', trades: {} };
const trades = [
  closedSummary('200', '2026-05-17T19:16:00Z', { ticker: 'MSFT', setup: 'Breakout', tags: ['Earnings'] }),
  closedSummary('-0.001', '2026-05-17T15:59:59Z', { ticker: 'MS' }),
  closedSummary('0', '2026-05-10T12:00:00Z', {
    ticker: 'BTC-USD',
    notes: 'Range break\nI waited for three days, and it seems (too) slow',
  }),
  closedSummary('0', '2026-05-09T12:00:00Z', { ticker: 'NVDA', state: 'cancelled', realizedPnl: null }),
];
const tickersOf = (list) => list.map(({ ticker }) => ticker);
const filtered = (filter, timeZone = 'UTC') =>
  tickersOf(filterTrades(trades, { ...NO_FILTER, ...filter }, dayFromIso('2026-05-17'), timeZone));
const search = (typed) => searchTrades(trades, typed, isWholeTicker(trades, typed));

test('part of a ticker finds every match, and a whole ticker only itself', () => {
  expect(tickersOf(search('usd').trades)).toEqual(['BTC-USD']);
  expect(search(' ms ')).toEqual({ trades: [trades[1]], mentions: 2 });
  expect(tickersOf(searchTrades(trades, 'ms', false).trades)).toEqual(['MSFT', 'MS', 'BTC-USD']);
});

test('every word must be in the ticker, the notes or a label, and is taken literally', () => {
  expect(tickersOf(search('BREAK').trades)).toEqual(['MSFT', 'BTC-USD']);
  expect(tickersOf(search('earn msf').trades)).toEqual(['MSFT']);
  expect(tickersOf(search('(too').trades)).toEqual(['BTC-USD']);
  expect(search('.*').trades).toEqual([]);
});

test('a row shows the part of the notes that matched', () => {
  const excerpt = (typed) => withMatchShown(trades[2], wordPatterns(typed)).excerpt;
  expect(excerpt('range')).toBe('Range break');
  expect(excerpt('slow')).toBe('…it seems (too) slow');
  expect(excerpt('btc')).toBe('');
});

test('an outcome follows the exact P&L, and a cancelled trade has none', () => {
  expect(filtered({ outcome: 'win' })).toEqual(['MSFT']);
  expect(filtered({ outcome: 'loss' })).toEqual(['MS']);
  expect(filtered({ outcome: 'breakeven' })).toEqual(['BTC-USD']);
});

test("a range takes in both of its days, by the device's calendar", () => {
  const range = (from, to) => ({ period: { from, to } });
  expect(filtered(range('2026-05-17', '2026-05-17'))).toEqual(['MSFT', 'MS']);
  expect(filtered(range('2026-05-17', '2026-05-17'), 'Asia/Singapore')).toEqual(['MS']);
  expect(filtered(range('2026-05-18', null), 'Asia/Singapore')).toEqual(['MSFT']);
  expect(filtered(range(null, '2026-05-10'))).toEqual(['BTC-USD', 'NVDA']);
  expect(filtered({ period: 'week', trades: { setup: null } })).toEqual(['MS']);
});
