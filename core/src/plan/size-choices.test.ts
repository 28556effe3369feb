import { describe, expect, it } from 'vitest';
import {
  NO_FEE,
  accountSizeAfter,
  canChooseQuantity,
  closedSinceSizing,
  defaultSettings,
  feeUnder,
  flooredQuantityToCount,
  planProblems,
  quantityFittingAccount,
  quantityForValue,
  sizePlan,
  usualFeeOn,
} from '.';
import { EXAMPLE_PLAN } from '../testing';

const plan = (change) => ({ ...EXAMPLE_PLAN, ...change });

describe('a chosen size', () => {
  const tight = plan({ accountSize: '6000', entry: '592.1', stop: '591.4' });

  it('sets the risk amount, and the risk % follows', () => {
    expect(sizePlan(tight).quantity).toBe('85');
    expect(sizePlan({ ...tight, quantity: '10' })).toMatchObject({
      riskAmount: '7',
      atRisk: '7',
      riskPct: '0.1167',
    });
  });

  it.each([
    ['4', false],
    ['5', true],
    ['500', true],
    ['500.0001', false],
    ['0', false],
  ])('of %s keeps the risk within 0.1% to 10%: %s', (quantity, isAllowed) => {
    expect(canChooseQuantity(EXAMPLE_PLAN, quantity)).toBe(isAllowed);
    expect(planProblems(plan({ quantity })).length === 0).toBe(isAllowed);
  });

  it.each([
    [{}, '1020', '20'],
    [{ fractionalShares: true }, '1020', '20.4'],
    [{ assetClass: 'crypto', entry: '60000' }, '1000', '0.0166'],
    [{ entry: '4082', rate: '0.01' }, '1000', '24'],
    [{}, '49.99', '0'],
  ])('from a value is rounded down: %j, %s buys %s', (change, value, quantity) => {
    expect(quantityForValue(plan(change), value)).toBe(quantity);
  });

  it('fits the account', () => {
    expect(quantityFittingAccount(plan({ entry: '100', stop: '99.8' }))).toBe('100');
    expect(quantityFittingAccount(tight)).toBe('10');
    expect(quantityFittingAccount(EXAMPLE_PLAN)).toBeNull();
  });

  it('is not offered as a fit where it would risk under 0.1%', () => {
    expect(quantityFittingAccount(plan({ entry: '100', stop: '99.95' }))).toBeNull();
  });

  it('is offered where flooring leaves over 10% of the budget unused', () => {
    const dear = plan({ entry: '900', stop: '840' });
    expect(flooredQuantityToCount(dear)).toBe('1');
    expect(sizePlan({ ...dear, quantity: '1' }).riskAmount).toBe('60');
    expect(flooredQuantityToCount({ ...dear, quantity: '1' })).toBeNull();
    expect(flooredQuantityToCount(plan({ entry: '900', stop: '810' }))).toBeNull();
  });
});

describe('fractional shares', () => {
  const small = plan({ accountSize: '2000', entry: '605.27', stop: '580' });

  it('floor a stock to 0.0001, and only when switched on', () => {
    expect(sizePlan(small).quantity).toBe('0');
    expect(sizePlan({ ...small, fractionalShares: true }).quantity).toBe('0.7914');
  });

  it('split a fractional quantity whatever the setting', () => {
    const targets = ['50', '30', '20'].map((weightPct, place) => ({ price: `${52 + place}`, weightPct }));
    expect(sizePlan(plan({ quantity: '1.5', targets })).targetQuantities).toEqual(['0.75', '0.45', '0.3']);
  });
});

describe('the usual fee', () => {
  const rule = { perFill: '1', perUnit: '0.005', pctOfValue: '0.1' };

  it('adds its three parts', () => {
    expect(feeUnder(rule, { price: '50', quantity: '50' })).toBe('3.75');
    expect(feeUnder(NO_FEE, { price: '50', quantity: '50' })).toBe('0');
  });

  it("takes its percentage of the value in the account's currency", () => {
    expect(feeUnder(rule, { price: '4000', quantity: '100', rate: '0.01' })).toBe('5.5');
  });

  it("is that of the asset class, and only on a trade in the account's currency", () => {
    const settings = { ...defaultSettings('USD'), stockFee: rule };
    const feeOn = (assetClass, currency) => usualFeeOn({ assetClass, currency }, settings);
    expect([feeOn('stock', 'USD'), feeOn('crypto', 'USD'), feeOn('stock', 'JPY')]).toEqual([
      rule,
      NO_FEE,
      NO_FEE,
    ]);
  });

  it('is not charged where nothing is traded', () => {
    expect(feeUnder(rule, { price: '50', quantity: '0' })).toBe('0');
  });
});

describe('the account size', () => {
  const closed = (realizedPnl, day, change) => ({
    state: 'closed',
    currency: 'USD',
    realizedPnl,
    endedAt: Date.parse(day),
    ...change,
  });
  const trades = [
    closed('200', '2026-03-01'),
    closed('-50.25', '2026-03-05'),
    closed('0.1', '2026-03-06'),
    closed('900', '2026-03-06', { currency: 'EUR' }),
    closed(null, '2026-03-06', { state: 'cancelled' }),
  ];

  it('is told what has closed in its currency since it was set', () => {
    const since = (accountSizeSetAt) => closedSinceSizing(trades, { currency: 'USD', accountSizeSetAt });
    expect(since('2026-03-02T00:00:00Z')).toEqual({ count: 2, pnl: '-50.15' });
    expect(since(null)).toEqual({ count: 3, pnl: '149.85' });
  });

  it('takes a signed change that leaves something', () => {
    expect(accountSizeAfter('10000', '-50.155', 2)).toBe('9949.84');
    expect(accountSizeAfter('10000', '-10000')).toBeNull();
    expect(accountSizeAfter('999999999999999', '1')).toBeNull();
  });
});
