import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closedAs } from '../testing';
import { Rational } from '../testing/rational';
import { dashboardFigures } from '.';

// Each figure is worked out here from its definition, one at a time and in exact fractions.

const NOW = Date.parse('2026-11-20T09:30:00Z');
const DAY = 86_400_000;
const ALL = { period: 'all', now: new Date(NOW).toISOString(), timeZone: 'UTC', currency: 'USD' };
const { of } = Rational;
const ZERO = of('0');

const decimal = (wholeDigits, places) =>
  fc
    .tuple(
      fc.boolean(),
      fc.bigInt(10n ** BigInt(wholeDigits) / 10_000n, 10n ** BigInt(wholeDigits) - 1n),
      fc.bigInt(1n, 10n ** BigInt(places) - 1n),
    )
    .map(
      ([isLoss, whole, fraction]) => `${isLoss ? '-' : ''}${whole}.${String(fraction).padStart(places, '0')}`,
    );

/** A journal whose amounts and risks are of one order of size, so that its R multiples are believable. */
function journal(amount, risks) {
  const cost = fc.oneof(fc.constant('0'), amount);
  const trade = fc.record({
    pnl: fc.oneof({ arbitrary: amount, weight: 5 }, fc.constant('0')),
    age: fc.oneof(fc.nat(200), fc.nat(3)),
    basis: fc.constantFrom('plan', 'plan', 'stop', 'none'),
    risk: fc.constantFrom(...risks),
    plannedRR: fc.constantFrom(1.5, 2.8, 0.25),
    fees: cost,
    slips: fc.record({ entry: cost, targets: cost, pastStop: cost }),
    stopWidened: fc.boolean(),
    hits: fc.array(fc.boolean(), { minLength: 1, maxLength: 5 }),
    ticker: fc.constantFrom('AAPL', 'BTC', 'XOM'),
    direction: fc.constantFrom('long', 'short'),
    setup: fc.constantFrom(null, 'Breakout', 'Pullback'),
    tags: fc.subarray(['Chased', 'News', 'Tired']),
  });
  return fc.array(trade, { minLength: 1, maxLength: 30, size: 'max' });
}

function resultOf({ pnl, age, basis, risk, plannedRR, slips, hits, ...rest }, index) {
  const planned = { plannedRR, executionCost: slips, targetHits: hits };
  const unplanned = { plannedRR: null, accountSize: null, executionCost: null, targetHits: [] };
  return closedAs(pnl, new Date(NOW - age * DAY).toISOString(), {
    ...rest,
    ...(basis === 'plan' ? planned : unplanned),
    ...(basis === 'none' ? { riskAmount: null, rMultiple: null } : { riskAmount: risk }),
    id: `t${index}`,
  });
}

const sum = (trades, read) => trades.reduce((total, trade) => total.plus(read(trade)), ZERO);
const pnlOf = ({ pnl }) => of(pnl);
const signOf = (trade) => pnlOf(trade).compare(ZERO);
const inR = (read) => (trade) => read(trade).over(of(trade.risk));
const hasR = ({ basis }) => basis !== 'none';
const greatest = (values) => values.reduce((a, b) => (a.compare(b) >= 0 ? a : b));

function expectMoney(actual, expected) {
  expect(expected.equals(actual), actual).toBe(true);
}

function expectRatio(actual, expected) {
  expect(expected.isWithin(of('0.000000001'), actual.toFixed(12)), String(actual)).toBe(true);
}

function drawdownOf(trades, read) {
  const ages = [Infinity, ...trades.map(({ age }) => age)].sort((a, b) => b - a);
  const levels = ages.map((age) =>
    sum(
      trades.filter((trade) => trade.age >= age),
      read,
    ),
  );
  return greatest(levels.map((level, place) => greatest(levels.slice(0, place + 1)).minus(level)));
}

/** Checks the amounts that exist both in money and in R. `measure` turns a trade's money into the unit. */
function checkAmounts(figures, trades, measure, expectAmount) {
  const result = measure(pnlOf);
  const [wins, losses] = [1, -1].map((sign) => trades.filter((trade) => signOf(trade) === sign));
  expect(figures).toMatchObject({ tradeCount: trades.length, wins: wins.length, losses: losses.length });
  if (trades.length === 0) return;
  expectAmount(figures.realizedPnl, sum(trades, result));
  expectAmount(figures.grossWins, sum(wins, result));
  expectAmount(figures.grossLosses, sum(losses, result));
  expectAmount(
    figures.fees,
    sum(
      trades,
      measure(({ fees }) => of(fees)),
    ),
  );
  expectAmount(figures.maxDrawdown, drawdownOf(trades, result));
  if (wins.length > 0) expectAmount(figures.largestWin, greatest(wins.map(result)));
  if (losses.length > 0)
    expectAmount(figures.largestLoss, ZERO.minus(greatest(losses.map((trade) => ZERO.minus(result(trade))))));

  const beyondRisk = (trade) => pnlOf(trade).plus(of(trade.fees)).plus(of(trade.risk));
  const pastRisk = trades.filter((trade) => hasR(trade) && beyondRisk(trade).compare(ZERO) < 0);
  if (trades.some(hasR)) expectAmount(figures.lossesPastRiskCost, sum(pastRisk, measure(beyondRisk)));

  const planned = trades.filter(({ basis }) => basis === 'plan');
  if (planned.length === 0) return expect(figures.executionTotal).toBeNull();
  const slip = (part) => measure(({ slips }) => of(slips[part]));
  for (const part of ['entry', 'targets', 'pastStop'])
    expectAmount(figures.executionCost[part], sum(planned, slip(part)));
  expectAmount(
    figures.executionCost.fees,
    sum(
      planned,
      measure(({ fees }) => ZERO.minus(of(fees))),
    ),
  );
  expectAmount(
    figures.stopsWidenedCost,
    sum(
      planned.filter(({ stopWidened }) => stopWidened),
      slip('pastStop'),
    ),
  );
}

function checkGroups(rows, trades, keysOf) {
  expect(new Set(rows.map(({ key }) => key))).toEqual(new Set(trades.flatMap(keysOf)));
  for (const [place, row] of rows.entries()) {
    const members = trades.filter((trade) => keysOf(trade).includes(row.key));
    const withR = members.filter(hasR);
    const wins = members.filter((trade) => signOf(trade) > 0).length;
    expect(row).toMatchObject({ tradeCount: members.length, wins, tradesWithR: withR.length });
    expectMoney(row.realizedPnl, sum(members, pnlOf));
    if (withR.length > 0) expectRatio(row.avgRealizedR, sum(withR, inR(pnlOf)).over(of(`${withR.length}`)));
    if (place > 0 && !row.span)
      expect(of(row.realizedPnl).compare(of(rows[place - 1].realizedPnl))).toBeLessThan(1);
  }
}

function checkPlans(figures, planned) {
  const plannedRR = (trade) => of(`${trade.plannedRR}`);
  const winners = planned.filter((trade) => signOf(trade) > 0);
  expect(figures.stopsWidened).toBe(planned.filter(({ stopWidened }) => stopWidened).length);
  expect(figures.targetHits.map(({ had, hit }) => [had, hit])).toEqual(
    [0, 1, 2, 3, 4].map((place) => [
      planned.filter(({ hits }) => hits.length > place).length,
      planned.filter(({ hits }) => hits[place]).length,
    ]),
  );
  if (planned.length > 0)
    expectRatio(figures.avgPlannedRR, sum(planned, plannedRR).over(of(`${planned.length}`)));
  if (winners.length > 0)
    expectRatio(figures.planCapture, sum(winners, inR(pnlOf)).over(sum(winners, plannedRR)));
}

test.each([
  ['cents', journal(decimal(3, 2), ['100', '333.33', '7'])],
  ['the longest amounts', journal(decimal(45, 54), [`1${'0'.repeat(44)}`, `3${'0'.repeat(43)}`])],
])('every sum agrees with an exact calculation, on %s', (_, journals) => {
  fc.assert(
    fc.property(journals, (trades) => {
      const figures = dashboardFigures(trades.map(resultOf), ALL);
      checkAmounts(figures, trades, (read) => read, expectMoney);
      checkAmounts(figures.inR, trades.filter(hasR), inR, expectRatio);
      checkPlans(
        figures,
        trades.filter(({ basis }) => basis === 'plan'),
      );
      checkGroups(figures.byTicker, trades, ({ ticker }) => [ticker]);
      checkGroups(figures.byDirection, trades, ({ direction }) => [direction]);
      checkGroups(figures.bySetup, trades, ({ setup }) => [setup]);
      checkGroups(figures.byTag, trades, ({ tags }) => tags);
      checkGroups(figures.months, trades, ({ age }) => [2026 * 12 + new Date(NOW - age * DAY).getUTCMonth()]);
    }),
    { seed: 14, numRuns: 60 },
  );
});

test('an R multiple too large for its lane leaves the money exact', () => {
  const vast = '9'.repeat(45);
  const results = [vast, '-0.01'].map((pnl) =>
    closedAs(pnl, ALL.now, { riskAmount: '0.000000000000000001' }),
  );
  expect(dashboardFigures(results, ALL)).toMatchObject({ grossWins: vast, grossLosses: '-0.01', wins: 1 });
});
