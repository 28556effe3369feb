import { describe, expect, test } from 'vitest';
import { plannedTrade, unplannedTrade } from '../testing';
import {
  activate,
  adjustTrade,
  cancelPlan,
  closeTrade,
  markHit,
  partialExit,
  publish,
  scaleIn,
} from '../trade';
import { shareCardContent, tradeCardDeductions } from '.';

const closeAt = (price) => [activate(), closeTrade({ price, note: 'Done' })];

function deductions(commands, shown, plan = {}) {
  const { trade } = plannedTrade(plan).run(...commands);
  const toggles = {
    showPrices: shown.includes('prices'),
    showPnl: shown.includes('pnl'),
    showQuantity: shown.includes('quantity'),
    showHits: shown.includes('hits'),
  };
  return tradeCardDeductions(trade, shareCardContent(trade, toggles));
}

const FEED = { code: 'pricesInFeed' };
const VALUE = { code: 'valueFromMarketPrice', positionValue: '2500' };
const SIZE = { code: 'sizeFromPricesAndQuantity', positionValue: '2500', risked: '100' };
const RESULT = { code: 'riskFromResult', risked: '100' };
const HITS = { code: 'riskFromHits', risked: '100' };
const QUANTITY = { code: 'sizeFromPricesAndPnl', risked: '100', quantity: '50', positionValue: '2500' };
const LEVELS = { code: 'levelsFromQuantityAndPnl', risked: '100', stopDistance: '2', priceCurrency: 'USD' };
const ACCOUNT = { code: 'accountFromRisk' };
const pnlOf = (pnl) => ({ code: 'pnlFromPricesAndQuantity', pnl });

const UNREALIZED = {
  nothing: [],
  prices: [],
  pnl: [],
  quantity: [VALUE],
  'prices, pnl': [],
  'prices, quantity': [SIZE, ACCOUNT],
  'pnl, quantity': [VALUE],
  'prices, pnl, quantity': [SIZE, ACCOUNT],
};

const realized = (source, pnl) => ({
  ...UNREALIZED,
  pnl: [source, ACCOUNT],
  'prices, pnl': [source, QUANTITY, ACCOUNT],
  'prices, quantity': [SIZE, pnlOf(pnl), ACCOUNT],
  'pnl, quantity': [VALUE, source, LEVELS, ACCOUNT],
});

const PARTLY_SOLD = {
  ...UNREALIZED,
  pnl: [{ code: 'scaleFromPnl' }],
  'prices, pnl': [QUANTITY, ACCOUNT],
  'pnl, quantity': [VALUE, LEVELS, ACCOUNT],
};

describe.each([
  ['planned', [], UNREALIZED],
  ['cancelled', [cancelPlan()], UNREALIZED],
  ['active', [activate()], UNREALIZED],
  ['partly sold', [activate(), partialExit({ price: '51', quantity: '5' })], PARTLY_SOLD],
  ['active with a hit', [activate(), markHit('g1')], realized(HITS, '120')],
  ['won', closeAt('54'), realized(RESULT, '200')],
  ['lost', closeAt('48'), realized(RESULT, '-100')],
  ['breakeven', closeAt('50'), { ...UNREALIZED, 'prices, quantity': [SIZE, pnlOf('0'), ACCOUNT] }],
])('a trade that is %s', (_, commands, expected) => {
  test.each(Object.entries(expected))('showing %s', (shown, found) => {
    expect(deductions(commands, shown)).toEqual(found);
  });

  test('is treated as showing its prices once it is public', () => {
    for (const shown of Object.keys(expected)) {
      const withPrices = deductions(commands, `prices, ${shown}`);
      expect(deductions([...commands, publish('epoch')], shown)).toEqual([FEED, ...withPrices]);
    }
  });
});

test('prices and quantity give what the floored position risks, not the budget', () => {
  const plan = { entry: '900', stop: '840', targets: [{ price: '1020', weightPct: '100' }] };
  expect(deductions([], 'prices, quantity', plan)[0]).toMatchObject({ positionValue: '900', risked: '60' });
});

test('a result drawn as 0.0R cannot be divided by', () => {
  expect(deductions(closeAt('50.002'), 'pnl')).toEqual([{ code: 'scaleFromPnl' }]);
});

test('after a scale-in the amounts are the trade’s own', () => {
  const commands = [activate(), scaleIn({ price: '52', quantity: '50' })];
  expect(deductions(commands, 'prices, quantity')[0]).toMatchObject({ positionValue: '5100', risked: '300' });
});

test('a widened stop counts in the most that was at risk, and a tightened one does not', () => {
  const risked = (stop) => deductions([activate(), adjustTrade({ stop })], 'prices, quantity')[0].risked;
  expect([risked('45'), risked('49')]).toEqual(['250', '100']);
});

test('a rate that moved against the trade counts in the most that was at risk', () => {
  const plan = { currency: 'EUR', priceCurrency: 'USD', rate: '0.8', accountSize: '8000' };
  const commands = [activate(), partialExit({ price: '51', quantity: '10', rate: '0.75' })];
  expect(deductions(commands, 'prices, quantity', plan)[0].risked).toBe('160');
});

test('a foreign trade’s amounts are in the account’s currency, and its distance in the price’s', () => {
  const plan = { currency: 'EUR', priceCurrency: 'USD', rate: '0.8', accountSize: '8000' };
  expect(deductions(closeAt('54'), 'pnl, quantity', plan)).toMatchObject([
    { positionValue: '2000' },
    { risked: '80' },
    { stopDistance: '2', priceCurrency: 'USD' },
    ACCOUNT,
  ]);
});

test('hits beside a smaller result expose a position of a few shares', () => {
  const plan = { entry: '900', stop: '840', targets: [{ id: 'g1', price: '1020', weightPct: '100' }] };
  const hit = [activate(), markHit('g1', { note: 'Done' })];
  expect([deductions(hit, 'hits', plan), deductions(hit, '', plan)]).toEqual([
    [{ code: 'fewSharesFromHits' }],
    [],
  ]);
  expect(deductions([activate(), markHit('g1'), closeTrade({ price: '48', note: 'Done' })], 'hits')).toEqual(
    [],
  );
});

test('with no stop, P&L and the percentage give the position, and nothing gives a risk', () => {
  const { trade } = unplannedTrade();
  const shown = (toggles) => tradeCardDeductions(trade, shareCardContent(trade, toggles));
  expect(shown({ showPnl: true })).toEqual([{ code: 'valueFromResult', positionValue: '2500' }]);
  expect(shown({ showPrices: true, showQuantity: true })).toEqual([{ ...SIZE, risked: null }, pnlOf('200')]);
});
