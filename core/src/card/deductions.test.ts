import { describe, expect, test } from 'vitest';
import { plannedTrade } from '../testing';
import { activate, cancelPlan, closeTrade, markHit, partialExit, publish } from '../trade';
import { shareCardContent, tradeCardDeductions } from '.';

const closeAt = (price) => [activate(), closeTrade({ price, note: 'Done' })];

function deductions(commands, shown, plan = {}) {
  const { trade } = plannedTrade(plan).run(...commands);
  const toggles = {
    showPrices: shown.includes('prices'),
    showPnl: shown.includes('pnl'),
    showQuantity: shown.includes('quantity'),
  };
  return tradeCardDeductions(trade, shareCardContent(trade, toggles));
}

const FEED = { code: 'pricesInFeed' };
const VALUE = { code: 'valueFromMarketPrice', positionValue: '2500' };
const SIZE = { code: 'sizeFromPricesAndQuantity', positionValue: '2500', risked: '100' };
const RESULT = { code: 'riskFromResult', risked: '100' };
const HITS = { code: 'riskFromHits', risked: '100' };
const QUANTITY = { code: 'sizeFromPricesAndPnl', risked: '100', quantity: '50', positionValue: '2500' };
const LEVELS = { code: 'levelsFromQuantityAndPnl', risked: '100', stopDistance: '2' };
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
