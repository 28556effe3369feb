import { expect, it } from 'vitest';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatR,
  formatRatio,
  formatShortMoney,
  roundAverage,
  roundRatio,
} from '.';

it('rounds money half away from zero, to the minor unit', () => {
  expect(formatMoney('1.005', 'USD', 'en-US')).toBe('$1.01');
  expect(formatMoney('-1.005', 'USD', 'en-US')).toBe('−$1.01');
  expect(formatMoney('1234.5', 'JPY', 'en-US')).toBe('¥1,235');
  expect(formatMoney('1234.5', 'EUR', 'de-DE')).toBe('1.234,50\u00a0€');
  expect(formatMoney('12345678.9', 'INR', 'en-IN')).toBe('₹1,23,45,678.90');
  expect(formatMoney('1.2345', 'KWD', 'en-US')).toBe('KWD\u00a01.235');
});

it('keeps the digits that a float would lose', () => {
  expect(formatMoney('999999999999999.99', 'USD', 'en-US')).toBe('$999,999,999,999,999.99');
  expect(formatPrice('0.00000001234', 'USD', 'en-US')).toBe('$0.00000001234');
  expect(formatPrice('50', 'USD', 'en-US')).toBe('$50.00');
});

it('signs gains and losses, and leaves zero bare', () => {
  const signed = (value) => formatMoney(value, 'USD', 'en-US', { signed: true });
  expect(['200', '-100', '0', '-0.001'].map(signed)).toEqual(['+$200.00', '−$100.00', '$0.00', '−$0.00']);
});

it('shows R and ratios with one or two decimals', () => {
  expect([2, 1.569, 1.005, 1e-9].map((r) => formatR(r, 'en-US'))).toEqual(['2.0R', '1.57R', '1.01R', '0.0R']);
  expect(formatRatio(8 / 3, 'de-DE')).toBe('2,67');
  expect([formatPercent('33.34', 'en-US'), formatPercent(46.9697, 'en-US', { places: 1 })]).toEqual([
    '33.34%',
    '47%',
  ]);
});

it('shows a dash for what cannot be computed', () => {
  const shown = [formatMoney(null, 'USD', 'en-US'), formatR(NaN, 'en-US'), formatPercent(Infinity, 'en-US')];
  expect(shown).toEqual(['—', '—', '—']);
});

it('shortens money to three digits', () => {
  const short = (value) => formatShortMoney(value, 'USD', 'en-US');
  expect(['0.25', '-1250', '999999', '3400000000'].map(short)).toEqual(['$0.25', '−$1.25K', '$1M', '$3.4B']);
});

it('writes pence, stablecoins and coins, which Intl does not know', () => {
  expect(['4082', '132.5'].map((price) => formatPrice(price, 'GBX', 'en-GB'))).toEqual(['4,082p', '132.5p']);
  expect(formatMoney('-1234.505', 'USDT', 'de-DE')).toBe('−1.234,51\u00a0USDT');
  expect(formatPrice('0.00001234', 'FDUSD', 'en-US')).toBe('0.00001234\u00a0FDUSD');
  expect(formatMoney('0.00123456789', 'BTC', 'en-US')).toBe('0.00123457\u00a0BTC');
  expect(formatShortMoney('0.001234', 'BTC', 'en-US')).toBe('0.00123\u00a0BTC');
});

it('rounds a mean of floats as the exact mean would round', () => {
  expect(formatR((-1.4 + -0.41) / 2, 'en-US')).toBe('−0.91R');
  expect(formatPercent(1.005 * 100, 'en-US', { places: 0 })).toBe('101%');
});

it('writes a loss too small to show the same, whether or not it was rounded first', () => {
  const shown = [-0.004, Number(roundRatio(-0.004)), 0.004].map((r) => formatR(r, 'en-US', { signed: true }));
  expect(shown).toEqual(['0.0R', '0.0R', '0.0R']);
});

it.each([
  ['55.68421052631', ['50', '62'], '55.684'],
  ['4082.33333333', ['4082.25', '4082.5'], '4082.33'],
  ['123456.6666666', ['123456', '123457'], '123457'],
  ['0.0000123333333', ['0.000012', '0.000013'], '0.000012333'],
])('shows the average %s of %j as %s', (average, prices, shown) => {
  expect(roundAverage(average, prices)).toBe(shown);
});

it('keeps the digits of a quantity, unless a split made them endless', () => {
  const quantities = ['1234.1234567891', '16.666666666666666667', '123456789012345.6789'];
  expect(quantities.map((quantity) => formatQuantity(quantity, 'en-US'))).toEqual([
    '1,234.1234567891',
    '16.66666667',
    '123,456,789,012,345.6789',
  ]);
});
