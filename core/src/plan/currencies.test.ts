import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  habitsFrom,
  isQuotedInverse,
  lastQuote,
  planProblems,
  quoteOf,
  rateFromQuote,
  sizePlan,
  startingRate,
  suggestInstrument,
} from '.';
import { EXAMPLE_PLAN } from '../testing';

const pair = (priceCurrency, currency) => ({ priceCurrency, currency });
const direct = (amount) => ({ amount, isInverse: false });
const inverse = (amount) => ({ amount, isInverse: true });
const sized = (plan) => sizePlan({ ...EXAMPLE_PLAN, ...plan });

describe('sizing in another currency', () => {
  it('a dollar account, at 7.8 HKD to the dollar', () => {
    const rate = rateFromQuote(inverse('7.8'), pair('HKD', 'USD'));
    expect(rate).toBe('0.128205128205128205');
    expect(sized({ entry: '400', stop: '390', rate })).toMatchObject({ quantity: '78', riskAmount: '100' });
  });

  it('a pound account, in pence', () => {
    const rate = startingRate(pair('GBX', 'GBP'));
    expect(sized({ entry: '4082', stop: '4000', rate })).toMatchObject({
      quantity: '121',
      perUnitRisk: '0.82',
      positionValue: '4939.22',
    });
  });

  it('a yen account, at 150 to the dollar', () => {
    expect(sized({ accountSize: '1500000', rate: '150' })).toMatchObject({ quantity: '50', atRisk: '15000' });
  });

  it('needs a rate', () => {
    const problems = (rate) => planProblems({ ...EXAMPLE_PLAN, priceCurrency: 'HKD', rate });
    expect(problems(null)).toEqual([{ field: 'rate', code: 'required' }]);
    expect(problems('0')).toEqual([{ field: 'rate', code: 'notPositive' }]);
  });
});

describe('a rate', () => {
  it.each([
    ['USD', 'USD', '1'],
    ['GBX', 'GBP', '0.01'],
    ['USDT', 'USD', '1'],
    ['USD', 'USDC', '1'],
    ['USDT', 'EUR', null],
    ['GBX', 'USD', null],
  ])('from %s to %s starts as %s', (priceCurrency, currency, rate) => {
    expect(startingRate(pair(priceCurrency, currency))).toBe(rate);
  });

  it('is asked for the way round that people know it', () => {
    const pairs = [
      pair('HKD', 'USD'),
      pair('JPY', 'GBP'),
      pair('USD', 'JPY'),
      pair('USD', 'EUR'),
      pair('BTC', 'USD'),
    ];
    expect(pairs.map(isQuotedInverse)).toEqual([true, true, false, false, false]);
  });

  it('for pence is quoted in pounds', () => {
    expect(rateFromQuote(direct('1.27'), pair('GBX', 'USD'))).toBe('0.0127');
    expect(rateFromQuote(inverse('0.8'), pair('GBX', 'USD'))).toBe('0.0125');
  });

  it('has its inverse rounded down, and is null where it cannot be stored', () => {
    const rateOf = (quote) => rateFromQuote(quote, pair('EUR', 'USD'));
    expect(rateOf(inverse('1.5'))).toBe('0.666666666666666666');
    expect([direct('0'), inverse('0'), inverse('0.000000000000000001')].map(rateOf)).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('is shown again as a quote that gives the same rate, no longer than the one typed', () => {
    const amount = fc.integer({ min: 1, max: 9_999_999 }).map((steps) => String(steps / 10_000));
    const quotes = fc.record({ amount, isInverse: fc.boolean() });
    const digits = (quote) => quote.amount.replace('.', '').replace(/^0+|0+$/g, '').length;
    fc.assert(
      fc.property(quotes, fc.constantFrom(pair('HKD', 'USD'), pair('GBX', 'EUR')), (typed, currencies) => {
        const rate = rateFromQuote(typed, currencies);
        const shown = quoteOf(rate, currencies);
        expect(rateFromQuote(shown, currencies)).toBe(rate);
        expect(digits(shown)).toBeLessThanOrEqual(digits(typed));
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('a new plan', () => {
  const earlier = (ticker, assetClass, priceCurrency, at, change) => ({
    ...{ ticker, assetClass, priceCurrency, currency: 'EUR', namesPriceCurrency: true },
    ...{ createdAt: at, rate: '0.9', rateAt: at, ...change },
  });
  const suggested = (ticker, trades, known) =>
    Object.values(suggestInstrument(ticker, habitsFrom(trades), { currency: 'EUR', ...known }));

  it.each([
    ['VOD.L', 'stock', 'GBX'],
    ['7203.t', 'stock', 'JPY'],
    ['0700.HK', 'stock', 'HKD'],
    ['SHOP.TO', 'stock', 'CAD'],
    ['BTC/USDT', 'crypto', 'USDT'],
    ['BTC-USD', 'crypto', 'USD'],
    ['BRK.B', 'stock', null],
  ])('takes what %s shows', (ticker, ...instrument) => expect(suggested(ticker, [])).toEqual(instrument));

  it('takes after its ticker, else its suffix, else its asset class', () => {
    const trades = [
      earlier('BTC', 'crypto', 'USDT', 1),
      earlier('CSPX.L', 'stock', 'GBX', 2),
      earlier('CSPX.L', 'stock', 'USD', 3),
      earlier('NESN', 'stock', 'CHF', 4),
    ];
    expect(suggested(' btc', trades)).toEqual(['crypto', 'USDT']);
    expect(suggested('CSPX.L', trades)).toEqual(['stock', 'USD']);
    expect(suggested('VOD.L', trades)).toEqual(['stock', 'GBX']);
    expect(suggested('ROG', trades)).toEqual(['stock', 'CHF']);
    expect(suggested('SOL', trades, { assetClass: 'crypto' })).toEqual(['crypto', 'USDT']);
  });

  it('with nothing to go by, is in dollars only for a dollar account', () => {
    const unnamed = [earlier('AAPL', 'stock', 'EUR', 1, { namesPriceCurrency: false })];
    expect(suggested('AAPL', unnamed)).toEqual(['stock', null]);
    expect(suggested('AAPL', [], { currency: 'USD' })).toEqual(['stock', 'USD']);
  });

  it('is offered the rate last used for its currencies, with its date', () => {
    const habits = habitsFrom([
      earlier('AAPL', 'stock', 'USD', 1, { rate: '0.92', rateAt: 9 }),
      earlier('MSFT', 'stock', 'USD', 5),
      earlier('VOD.L', 'stock', 'GBX', 6, { rate: '0.0117' }),
    ]);
    expect(lastQuote(habits, pair('USD', 'EUR'))).toEqual({ ...direct('0.92'), at: 9 });
    expect(lastQuote(habits, pair('GBP', 'EUR'))).toEqual({ ...direct('1.17'), at: 6 });
    expect(lastQuote(habits, pair('HKD', 'EUR'))).toBeNull();
  });
});
