import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exact, roundRatio, toDecimal } from '../amounts';
import { NO_FEE, levelInR, sizePlan } from '../plan';
import { EXAMPLE_PLAN } from '../testing';
import {
  MAX_TEMPLATES,
  STARTER_SHAPES,
  evenWeights,
  fitsOtherDirection,
  ladderShapeOf,
  movePct,
  planOutcomes,
  previewPlan,
  priceFromR,
  restOfWeight,
  templateProblem,
  weightLeft,
  weightsTotal,
  withDefaultTemplate,
} from '.';

describe('a price from R', () => {
  test.each([
    ['stock', 'long', '50', '48', '2', '54'],
    ['stock', 'short', '80', '84', '1.5', '74'],
    ['stock', 'long', '10.3', '10.17', '1.5', '10.5'],
    ['stock', 'long', '1.2', '1.17', '1.5', '1.25'],
    ['stock', 'long', '1.0825', '1.08', '2.5', '1.0888'],
    ['stock', 'long', '0.12', '0.11', '1.5', '0.135'],
    ['crypto', 'long', '1.2', '1.17', '1.5', '1.245'],
    ['crypto', 'long', '0.00001234', '0.000011', '1.25', '0.00001402'],
    ['crypto', 'short', '0.008', '0.009', '1.5', '0.0065'],
    ['crypto', 'short', '0.000012', '0.000013', '0.5', '0.0000115'],
    ['stock', 'short', '10', '15', '2', null],
    ['stock', 'long', '2', '1', '999999999999999', null],
  ])('a %s, %s from %s with its stop at %s: %sR is %s', (assetClass, direction, entry, stop, r, price) => {
    expect(priceFromR({ assetClass, direction, entry, stop }, r)).toBe(price);
  });

  test('a stock held to cents has the R of the rounded price', () => {
    const levels = { assetClass: 'stock', direction: 'long', entry: '10.3', stop: '10.17' };
    expect(levelInR(levels, priceFromR(levels, '1.5'))).toBeCloseTo(1.538, 3);
  });

  test('a coin at any price shows the R that was typed', () => {
    const whole = (min, max) => fc.integer({ min, max });
    const direction = fc.constantFrom('long', 'short');
    fc.assert(
      fc.property(
        direction,
        whole(1000, 99_999),
        whole(1, 99),
        whole(0, 12),
        whole(1, 1000),
        (direction, ticks, gap, places, hundredths) => {
          const at = (count) => toDecimal(exact(count).shiftedBy(-places));
          const levels = {
            assetClass: 'crypto',
            direction,
            entry: at(ticks),
            stop: at(direction === 'long' ? ticks - gap : ticks + gap),
          };
          const r = String(hundredths / 100);
          expect(roundRatio(levelInR(levels, priceFromR(levels, r)))).toBe(r);
        },
      ),
      { seed: 3, numRuns: 1000 },
    );
  });

  test('a move is signed by the price, not by the direction', () => {
    expect([movePct('50', '54'), movePct('80', '76')]).toEqual([8, -5]);
  });
});

describe('weights', () => {
  test('split evenly', () => {
    expect(evenWeights(3)).toEqual(['33.34', '33.33', '33.33']);
    for (const count of [1, 2, 3, 4, 5]) expect(weightsTotal(evenWeights(count))).toBe('100');
  });

  test('what is left, and giving it to one target', () => {
    expect(weightLeft(['33.4', '33.3', '33.3'])).toBe('0');
    expect(weightLeft(['60', null, '50'])).toBe('-10');
    expect(restOfWeight(['60', '30'], 1)).toBe('40');
    expect(restOfWeight(['60', '50'], 0)).toBe('50');
    expect(restOfWeight(['100', null], 1)).toBeNull();
  });
});

describe('outcomes', () => {
  const outcomesOf = (change, fee) => {
    const plan = { ...EXAMPLE_PLAN, ...change };
    return planOutcomes(plan, sizePlan(plan), fee);
  };

  test('of the example plan', () => {
    expect(outcomesOf({})).toEqual({
      targetPnls: ['120', '160'],
      stoppedAtOnce: { pnl: '-100', r: -1 },
      stoppedAfter: [{ index: 0, stopUnmoved: { pnl: '80', r: 0.8 }, stopAtEntry: { pnl: '120', r: 1.2 } }],
      allHit: { pnl: '280', r: 2.8 },
      allHitFees: '0',
      breakEvenWinRate: 100 / 380,
    });
  });

  test('count the usual fee on every fill', () => {
    expect(outcomesOf({}, { ...NO_FEE, perFill: '1' })).toMatchObject({
      targetPnls: ['120', '160'],
      stoppedAtOnce: { pnl: '-102', r: -1.02 },
      stoppedAfter: [{ stopUnmoved: { pnl: '77' }, stopAtEntry: { pnl: '117' } }],
      allHit: { pnl: '277' },
      allHitFees: '3',
    });
    expect(outcomesOf({}, { ...NO_FEE, perFill: '100' }).breakEvenWinRate).toBeNull();
  });

  test("are in the account's currency", () => {
    expect(outcomesOf({ rate: '150', accountSize: '1500000' })).toMatchObject({
      stoppedAtOnce: { pnl: '-15000', r: -1 },
      allHit: { pnl: '42000', r: 2.8 },
    });
  });

  test('of a chosen size lose 1R at the stop', () => {
    const plan = {
      accountSize: '6000',
      entry: '592.1',
      stop: '591.4',
      quantity: '10',
      targets: [{ price: '594', weightPct: '100' }],
    };
    expect(outcomesOf(plan).stoppedAtOnce).toEqual({ pnl: '-7', r: -1 });
  });

  test('follow the floored quantity, and end where the units do', () => {
    const targets = [
      { price: '1020', weightPct: '60' },
      { price: '1080', weightPct: '40' },
    ];
    expect(outcomesOf({ entry: '900', stop: '840', targets })).toMatchObject({
      stoppedAtOnce: { pnl: '-60', r: -0.6 },
      stoppedAfter: [],
      allHit: { pnl: '120', r: 1.2 },
    });
  });
});

describe('a half-typed plan', () => {
  const blank = { ...EXAMPLE_PLAN, ticker: '', targets: [{ price: null, weightPct: '100' }] };

  test('has its size before any target', () => {
    expect(previewPlan(blank)).toMatchObject({ riskAmount: '100', size: { quantity: '50' }, whole: null });
  });

  test.each([
    { stop: null },
    { stop: '50' },
    { stop: '52' },
    { entry: '0' },
    { riskPct: '11' },
    { riskPct: null },
  ])('has no size with %o', (change) => expect(previewPlan({ ...blank, ...change }).size).toBeNull());

  test('has a budget but no size until it has its rate', () => {
    expect(previewPlan({ ...blank, priceCurrency: 'HKD' })).toMatchObject({ riskAmount: '100', size: null });
  });

  test('shows a chosen size whose risk is out of range', () => {
    expect(previewPlan({ ...blank, quantity: '1000' }).size).toMatchObject({ riskPct: '20' });
  });

  test.each([
    ['52', ['46'], true],
    ['52', [null], true],
    [null, ['46'], true],
    ['52', ['54'], false],
    ['48', ['46'], false],
    ['52', ['46', '54'], false],
  ])('a long at 50 with stop %s and targets %j would be right as a short: %s', (stop, prices, fits) => {
    expect(fitsOtherDirection({ direction: 'long', entry: '50', stop }, prices)).toBe(fits);
  });
});

describe('templates', () => {
  const named = (name, isDefault = false) => ({ name, shape: STARTER_SHAPES[0], isDefault });

  test('the starters total 100', () => {
    for (const shape of STARTER_SHAPES) expect(weightsTotal(shape.map((rung) => rung.weightPct))).toBe('100');
  });

  const byPrice = (price, weightPct = '100') => ({ price, r: null, weightPct });
  const byR = (r, weightPct = '100') => ({ price: null, r, weightPct });

  test("a plan's shape is nearest first", () => {
    expect(ladderShapeOf([byPrice('58', '40'), byPrice('54', '60')], EXAMPLE_PLAN)).toEqual([
      { r: '2', weightPct: '60' },
      { r: '4', weightPct: '40' },
    ]);
  });

  test('keeps the R that was typed, though its price was rounded to cents', () => {
    const levels = { assetClass: 'stock', direction: 'long', entry: '1.2', stop: '1.17' };
    expect(ladderShapeOf([byR('1.5')], levels)).toEqual([{ r: '1.5', weightPct: '100' }]);
    expect(ladderShapeOf([byR('1.5')], null)).toEqual([{ r: '1.5', weightPct: '100' }]);
  });

  test.each([
    [[byPrice('54')], null, 'needsLevels'],
    [[byPrice(null)], null, 'targetInvalid'],
    [[byPrice('49')], EXAMPLE_PLAN, 'targetInvalid'],
    [[byPrice('50.001')], EXAMPLE_PLAN, 'targetInvalid'],
    [[byR('1', '60'), byR('2', '30')], EXAMPLE_PLAN, 'weightsInvalid'],
  ])('names why case %# cannot be saved', (targets, levels, reason) => {
    expect(ladderShapeOf(targets, levels)).toBe(reason);
  });

  test('names', () => {
    const full = Array.from({ length: MAX_TEMPLATES }, (_, index) => named(`T${index}`));
    expect(templateProblem([], '  ')).toBe('nameRequired');
    expect(templateProblem([], 'x'.repeat(31))).toBe('nameTooLong');
    expect(templateProblem([named('Swing')], ' swing ')).toBe('nameTaken');
    expect(templateProblem(full, 'One more')).toBe('tooManyTemplates');
    expect(templateProblem([named('Swing')], 'Runner')).toBeNull();
  });

  test('only one is the default', () => {
    expect(withDefaultTemplate([named('A', true), named('B')], 'B')).toEqual([named('A'), named('B', true)]);
  });
});
