import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exact, sumOf, toDecimal } from '../amounts';
import { closedAs } from '../testing';
import { dashboardFigures, periodResults, totalsOverTime } from '.';

const NOW = Date.parse('2026-11-20T09:30:00Z');
const HALF_DAY = 43_200_000;
const RUNS = { seed: 4, numRuns: 150 };

const amount = fc
  .tuple(fc.bigInt(-(10n ** 20n), 10n ** 20n), fc.constantFrom(0, 2, 12, 36))
  .map(([digits, places]) => toDecimal(exact(digits.toString()).shiftedBy(-places)));
const trade = fc.record({
  pnl: fc.oneof(amount, fc.constantFrom('0', '-100', '200')),
  age: fc.oneof(fc.nat(800), fc.nat(6)),
  ticker: fc.constantFrom('AAPL', 'BTC', '__proto__'),
  assetClass: fc.constantFrom('stock', 'crypto'),
  direction: fc.constantFrom('long', 'short'),
  currency: fc.constantFrom('USD', 'USD', 'EUR'),
  riskAmount: fc.constantFrom('0.01', '100', '333.33'),
  setup: fc.constantFrom(null, 'Breakout', 'breakout', '__proto__'),
  tags: fc.subarray(['Chased', 'Earnings', 'constructor']),
  fees: fc.constantFrom('0', '1.25', '-0.5'),
  stopWidened: fc.boolean(),
  executionCost: fc.record({
    entry: amount,
    targets: fc.constant('0'),
    pastStop: fc.constantFrom('0', '-25'),
  }),
  targetHits: fc.array(fc.boolean(), { minLength: 1, maxLength: 5 }),
});
const trades = fc.array(trade, { maxLength: 40, size: 'max' });
const options = fc.record({
  period: fc.constantFrom(
    '30d',
    '90d',
    '1y',
    'all',
    'week',
    'month',
    { year: 2026 },
    { from: '2026-02-10', to: null },
  ),
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'),
  now: fc.constant(new Date(NOW).toISOString()),
  currency: fc.constant('USD'),
});

const resultsOf = (list) =>
  list.map(({ pnl, age, ...changes }, index) =>
    closedAs(pnl, new Date(NOW - age * HALF_DAY).toISOString(), { ...changes, id: `t${index}` }),
  );

test('the order of the trades changes nothing', () => {
  const twoOrders = trades
    .map(resultsOf)
    .chain((results) =>
      fc.tuple(fc.constant(results), fc.shuffledSubarray(results, { minLength: results.length })),
    );
  fc.assert(
    fc.property(twoOrders, options, ([results, shuffled], chosen) => {
      expect(dashboardFigures(Object.freeze(shuffled), chosen)).toEqual(dashboardFigures(results, chosen));
    }),
    RUNS,
  );
});

test('breakdowns, months, calendar and curve each sum to realized P&L', () => {
  fc.assert(
    fc.property(trades.map(resultsOf), options, (results, chosen) => {
      const figures = dashboardFigures(results, chosen);
      const ordered = periodResults(results, chosen);
      const days = totalsOverTime(ordered, 'day', chosen.timeZone);
      for (const groups of [
        figures.byDirection,
        figures.byAssetClass,
        figures.byTicker,
        figures.bySetup,
        figures.months,
        totalsOverTime(ordered, 'week', chosen.timeZone),
        days,
      ]) {
        expect(toDecimal(sumOf(groups.map((group) => group.realizedPnl)))).toBe(figures.realizedPnl ?? '0');
        expect(groups.reduce((count, group) => count + group.tradeCount, 0)).toBe(figures.tradeCount);
      }
      const turnover = Number(figures.grossWins) - Number(figures.grossLosses);
      expect(Math.abs(figures.curve.levels.at(-1) - Number(figures.realizedPnl))).toBeLessThanOrEqual(
        turnover * 1e-12,
      );
      expect(figures.rHistogram.reduce((sum, count) => sum + count)).toBe(figures.tradeCount);
    }),
    RUNS,
  );
});

test('P&L and drawdown agree with their definitions, worked out slowly', () => {
  fc.assert(
    fc.property(trades, options, (list, chosen) => {
      const counted = list.filter(({ currency }) => currency === 'USD');
      const sumSince = (age) => sumOf(counted.filter((one) => one.age >= age).map(({ pnl }) => pnl));
      const ages = [Infinity, ...counted.map(({ age }) => age)].sort((a, b) => b - a);
      const levels = ages.map(sumSince);
      const falls = levels.flatMap((peak, place) => levels.slice(place).map((level) => peak.minus(level)));
      const figures = dashboardFigures(resultsOf(list), { ...chosen, period: 'all' });
      expect(figures.realizedPnl ?? '0').toBe(toDecimal(sumSince(0)));
      expect(figures.maxDrawdown ?? '0').toBe(toDecimal(falls.reduce((a, b) => (a.gt(b) ? a : b))));
    }),
    RUNS,
  );
});

test('a filter gives the same figures as a journal of only those trades', () => {
  const filters = fc.record(
    {
      setup: fc.constantFrom(null, 'BREAKOUT'),
      tag: fc.constantFrom(null, 'chased'),
      direction: fc.constant('long'),
      assetClass: fc.constant('stock'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(trades.map(resultsOf), options, filters, (results, chosen, filter) => {
      const only = results.filter(({ setup, tags, direction, assetClass }) => {
        const has = {
          setup: setup && setup.toUpperCase(),
          tag: tags.length === 0 ? null : tags.includes('Chased') && 'chased',
          direction,
          assetClass,
        };
        return Object.entries(filter).every(([field, wanted]) => has[field] === wanted);
      });
      expect(dashboardFigures(results, { ...chosen, filter })).toEqual(dashboardFigures(only, chosen));
    }),
    RUNS,
  );
});

test('adding trades with no plan changes no figure of R or of plans', () => {
  const noPlan = {
    riskAmount: null,
    rMultiple: null,
    plannedRR: null,
    accountSize: null,
    executionCost: null,
    targetHits: [],
  };
  const names =
    `inR avgRealizedR avgPlannedRR sqn isSmallSample rHistogram planCapture targetHits lossesPastRisk
    lossesPastRiskCost stopsWidened stopsWidenedCost executionCost returnOnAccount`.split(/\s+/);
  const inR = (figures) => [
    names.map((name) => figures[name]),
    Object.fromEntries(
      figures.byTag.filter((row) => row.tradesWithR).map((row) => [row.key, row.avgRealizedR]),
    ),
  ];
  fc.assert(
    fc.property(trades, trades, options, (planned, others, chosen) => {
      const mixed = resultsOf([...planned, ...others.map((other) => ({ ...other, ...noPlan }))]);
      expect(inR(dashboardFigures(mixed, chosen))).toEqual(inR(dashboardFigures(resultsOf(planned), chosen)));
    }),
    RUNS,
  );
});

test('no figure is NaN or infinite', () => {
  fc.assert(
    fc.property(trades.map(resultsOf), options, (results, chosen) => {
      const faults = [];
      JSON.stringify(dashboardFigures(results, chosen), (key, value) => {
        if (/^-?(NaN|Infinity)$/.test(String(typeof value === 'object' ? '' : value))) faults.push(key);
        return value;
      });
      expect(faults).toEqual([]);
    }),
    RUNS,
  );
});
