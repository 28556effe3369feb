import { describe, expect, test } from 'vitest';
import { levelInR, sizePlan } from '../plan';
import { EXAMPLE_PLAN } from '../testing';
import {
  MAX_TEMPLATES,
  STARTER_SHAPES,
  evenWeights,
  ladderShapeOf,
  movePct,
  planOutcomes,
  previewPlan,
  priceFromR,
  restOfWeight,
  steppedWeight,
  templateProblem,
  weightLeft,
  weightsTotal,
  withDefaultTemplate,
} from '.';

describe('a price from R', () => {
  test.each([
    ['long', '50', '48', '2', '54'],
    ['short', '80', '84', '1.5', '74'],
    ['long', '10.3', '10.17', '1.5', '10.5'],
    ['long', '1.0825', '1.08', '2.5', '1.0888'],
    ['long', '0.00001234', '0.000011', '1.25', '0.00001402'],
    ['short', '10', '15', '2', null],
    ['long', '2', '1', '999999999999999', null],
  ])('%s from %s, stop %s: %sR is %s', (direction, entry, stop, r, price) => {
    expect(priceFromR({ direction, entry, stop }, r)).toBe(price);
  });

  test('has the R of the rounded price', () => {
    const levels = { direction: 'long', entry: '10.3', stop: '10.17' };
    expect(levelInR(levels, priceFromR(levels, '1.5'))).toBeCloseTo(1.538, 3);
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

  test.each([
    ['33.33', 1, '35'],
    ['33.33', -1, '30'],
    ['50', -1, '45'],
    [null, 1, '5'],
    ['5', -1, null],
    ['100', 1, null],
    ['250', -1, '100'],
  ])('%s stepped by %i is %s', (weight, way, next) => {
    expect(steppedWeight(weight, way)).toBe(next);
  });
});

describe('outcomes', () => {
  const outcomesOf = (change) => {
    const plan = { ...EXAMPLE_PLAN, ...change };
    return planOutcomes(plan, sizePlan(plan));
  };

  test('of the example plan', () => {
    expect(outcomesOf({})).toEqual({
      targetPnls: ['120', '160'],
      stoppedAtOnce: { pnl: '-100', r: -1 },
      stoppedAfter: [{ index: 0, stopUnmoved: { pnl: '80', r: 0.8 }, stopAtEntry: { pnl: '120', r: 1.2 } }],
      allHit: { pnl: '280', r: 2.8 },
      breakEvenWinRate: 100 / 380,
    });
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
});

describe('templates', () => {
  const named = (name, isDefault = false) => ({ name, shape: STARTER_SHAPES[0], isDefault });

  test('the starters total 100', () => {
    for (const shape of STARTER_SHAPES) expect(weightsTotal(shape.map((rung) => rung.weightPct))).toBe('100');
  });

  test("a plan's shape is nearest first", () => {
    expect(ladderShapeOf({ ...EXAMPLE_PLAN, targets: [...EXAMPLE_PLAN.targets].reverse() })).toEqual([
      { r: '2', weightPct: '60' },
      { r: '4', weightPct: '40' },
    ]);
    expect(ladderShapeOf({ ...EXAMPLE_PLAN, targets: [{ price: '50.001', weightPct: '100' }] })).toBeNull();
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
