import { expect, test } from 'vitest';
import { closedAs, seededRandom } from '../testing';
import { PAGE_SIZE, bookOf } from './books';
import { byClose, dashboardFigures, makeBooks } from '.';

const NOW = Date.parse('2026-11-20T09:30:00Z');
const HOUR = 3_600_000;
const ALL = { period: 'all', now: new Date(NOW).toISOString(), timeZone: 'Asia/Tokyo', currency: 'USD' };

function bookedResults(count, currencies) {
  const random = seededRandom(count);
  const pick = (choices) => choices[Math.floor(random.next() * choices.length)];
  const results = Array.from({ length: count }, (_, place) =>
    closedAs(pick(['-100.01', '0', '37.000000001', '200']), new Date(NOW - place * 3 * HOUR).toISOString(), {
      id: `t${place}`,
      currency: pick(currencies),
      ticker: pick(['AAPL', 'BTC', `T${place}`]),
      direction: pick(['long', 'short']),
      setup: pick([null, 'Breakout', 'breakout', `Setup ${place >> 8}`]),
      tags: pick([[], ['Chased'], ['Earnings', 'chased']]),
      fees: pick(['0', '1.25']),
      stopWidened: pick([false, true]),
      targetHits: pick([[true], [true, false]]),
    }),
  ).sort(byClose);
  Array.from(makeBooks(results));
  return results;
}

/** No books were made for this order. */
const tradeByTrade = (results, options) => dashboardFigures([...results].reverse(), options);

test.each([
  [3, ['USD']],
  [2 * PAGE_SIZE, ['USD']],
  [4 * PAGE_SIZE + 1, ['USD', 'USD', 'USD', 'EUR']],
])('%i results give the same figures by pages as trade by trade', (count, currencies) => {
  const results = bookedResults(count, currencies);
  expect(bookOf([...results], 'USD').ordered.length).toBeGreaterThan(count / 2);
  expect(bookOf([...results].reverse(), 'USD')).toBeUndefined();
  for (const change of [
    ...['all', '30d', '1y', { year: 2020 }, { year: 2025 }].map((period) => ({ period })),
    { period: { from: '2026-04-01', to: '2026-04-20' } },
    { period: { from: '2025-09-01', to: '2026-10-01' } },
    { currency: 'EUR' },
    { filter: { direction: 'long' } },
  ]) {
    const options = { ...ALL, ...change };
    expect(dashboardFigures(results, options), JSON.stringify(change)).toEqual(
      tradeByTrade(results, options),
    );
  }
});

test('a list that is changed after its books were made is added up afresh', () => {
  const results = bookedResults(PAGE_SIZE + 5, ['USD']);
  results[9] = closedAs('1000000', new Date(results[9].closedAt).toISOString());
  expect(dashboardFigures(results, ALL)).toEqual(tradeByTrade(results, ALL));
  results.pop();
  expect(dashboardFigures(results, ALL).tradeCount).toBe(PAGE_SIZE + 4);
});
