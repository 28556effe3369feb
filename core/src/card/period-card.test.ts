import { expect, test } from 'vitest';
import { dashboardFigures } from '../figures';
import { closedAs } from '../testing';
import { periodCardContent, periodCardDeductions } from '.';

const onDay = (day) => new Date(Date.UTC(2026, 0, day)).toISOString();

function cardOf(results, showPnl = false, currency = 'USD', scope = {}) {
  const options = { period: 'all', now: onDay(400), timeZone: 'UTC', currency, ...scope };
  return periodCardContent(dashboardFigures(results, options), options, { showPnl });
}

const RESULTS = [closedAs('200', onDay(1)), closedAs('-100', onDay(2)), closedAs('33.333', onDay(3))];

test('a period card holds R, counts and the order of the closes, and nothing else', () => {
  expect(cardOf(RESULTS)).toStrictEqual({
    kind: 'period',
    period: 'all',
    tradeCount: 3,
    inR: { total: 1.33, average: 0.44, tradeCount: 3 },
    winRatePct: 66.7,
    curve: { xs: [0, 1, 2, 3], ys: [0, 2, 1, 1.33] },
  });
});

test('other dates, sizes and currency give the same card', () => {
  const larger = { riskAmount: '100000', currency: 'JPY' };
  const results = [
    closedAs('200000', onDay(9), larger),
    closedAs('-100000', onDay(200), larger),
    closedAs('33333', onDay(201), larger),
  ];
  expect(cardOf(results, false, 'JPY')).toStrictEqual(cardOf(RESULTS));
});

test('the toggle adds only the P&L, which gives away the typical risk', () => {
  const card = cardOf(RESULTS.slice(0, 2), true);
  expect(card).toStrictEqual({ ...cardOf(RESULTS.slice(0, 2)), pnl: { amount: '100', currency: 'USD' } });
  expect(periodCardDeductions(card, RESULTS.slice(0, 2))).toEqual([
    { code: 'typicalRisk', risked: '100' },
    { code: 'accountFromRisk' },
  ]);
  expect(periodCardDeductions(cardOf(RESULTS), RESULTS)).toEqual([]);
});

test('a gain in R beside a loss in money gives no typical risk', () => {
  const results = [closedAs('200', onDay(1)), closedAs('-500', onDay(2), { riskAmount: '500' })];
  expect(periodCardDeductions(cardOf(results, true), results)).toEqual([{ code: 'scaleFromPnl' }]);
});

test('a long curve is thinned and keeps its peak and its end', () => {
  const pnlOf = (index) => ({ 1234: '90000', 1235: '-90000' })[index] ?? '1';
  const { curve, inR } = cardOf(
    Array.from({ length: 3000 }, (_, index) => closedAs(pnlOf(index), onDay(-3000 + index))),
  );
  expect(curve.ys.length).toBeLessThan(400);
  expect(Math.max(...curve.ys)).toBe(912.34);
  expect(curve.ys.at(-1)).toBe(inR.total);
});

test('a period with no closed trade has no card', () => {
  expect(cardOf([])).toBeNull();
});

test('unequal risks never give a made-up typical risk', () => {
  const results = [closedAs('204', onDay(1), { riskAmount: '200' }), closedAs('-100', onDay(2))];
  expect(periodCardDeductions(cardOf(results, true), results)).toEqual([{ code: 'scaleFromPnl' }]);
});

test('it says that it covers one currency or a filter, with no name and no date', () => {
  const results = [closedAs('200', onDay(5), { setup: 'Secret' })];
  const scope = {
    period: { from: '2026-01-01', to: '2026-01-12' },
    filter: { setup: 'Secret' },
    hasSeveralCurrencies: true,
  };
  const card = cardOf(results, false, 'USD', scope);
  expect(card).toMatchObject({ period: { days: 12 }, onlyCurrency: 'USD', isFiltered: true });
  expect(JSON.stringify(card)).not.toMatch(/secret|2026/i);
});

test('trades with no stop give a curve with no scale', () => {
  const noStop = {
    basis: 'none',
    rMultiple: null,
    riskAmount: null,
    plannedRR: null,
    accountSize: null,
    executionCost: null,
  };
  const card = cardOf([closedAs('2000', onDay(1), noStop), closedAs('-500', onDay(2), noStop)]);
  expect(card).toMatchObject({ profitFactor: 4, curve: { ys: [0, 1, 0.75] } });
  expect(card).not.toHaveProperty('inR');
});
