import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planProblems, sizePlan, splitAcrossTargets } from '.';
import { EXAMPLE_PLAN } from '../testing';
import cases from './sizing-cases.json';

const oneTarget = (price) => [{ price, weightPct: '100' }];
const weighted = (...weights) => weights.map((weightPct, place) => ({ price: `${54 + place}`, weightPct }));
const sized = (plan) => sizePlan({ ...EXAMPLE_PLAN, ...plan });
const problems = (plan) => planProblems({ ...EXAMPLE_PLAN, ...plan });

describe('sizing', () => {
  it('gives the exact answer for every seeded case', () => {
    expect(cases.length).toBeGreaterThan(100);
    for (const { plan, sized: expected } of cases) {
      expect(sizePlan(plan)).toMatchObject({ ...expected, plannedRR: expect.closeTo(expected.plannedRR, 9) });
    }
  });

  it.each([
    [
      { entry: '50', stop: '48' },
      { riskAmount: '100', quantity: '50', plannedRR: 2.8 },
    ],
    [
      { entry: '10.30', stop: '10.10' },
      { perUnitRisk: '0.2', quantity: '500' },
    ],
    [
      { entry: '100', stop: '99.80' },
      { quantity: '500', positionValue: '50000', accountMultiple: 5 },
    ],
    [
      { entry: '900', stop: '840' },
      { quantity: '1', riskAmount: '100', atRisk: '60' },
    ],
    [{ assetClass: 'crypto', entry: '0.00001234', stop: '0.000011' }, { quantity: '74626865.6716' }],
  ])('sizes %j', (plan, expected) => expect(sized(plan)).toMatchObject(expected));

  it('gives a tied step to the nearer target, in whatever order they are listed', () => {
    const targets = weighted('50', '50').reverse();
    expect(sized({ stop: '41', targets }).targetQuantities).toEqual(['5', '6']);
  });
});

describe('the split across targets', () => {
  it.each([
    ['50', '60 40', '30 20'],
    ['7', '25 25 25 25', '2 2 2 1'],
    ['11', '50 50', '6 5'],
    ['10', '13 14 73', '1 1 8'],
    ['1', '50 30 20', '1 0 0'],
    ['45', '30 20', '27 18'],
    ['1.5', '50 30 20', '0.75 0.45 0.3'],
  ])('splits %s by %s', (quantity, weights, split) => {
    expect(splitAcrossTargets(quantity, weights.split(' '), 'stock').join(' ')).toBe(split);
  });

  it('matches handing out the steps one at a time', () => {
    const weightLists = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(fc.nat(60), weightLists, (steps, weights) => {
        const held = weights.map(() => 0);
        for (let step = 0; step < steps; step++) {
          const claims = weights.map((weight, place) => weight / (2 * held[place] + 1));
          held[claims.indexOf(Math.max(...claims))]++;
        }
        expect(splitAcrossTargets(`${steps}`, weights.map(String), 'stock')).toEqual(held.map(String));
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe('what blocks a plan', () => {
  it.each([
    { targets: weighted('33.4', '33.3', '33.3') },
    { ticker: ' brk.b ', riskPct: '10' },
    { entry: '100', stop: '99.8', targets: oneTarget('101'), riskPct: '0.1' },
    { direction: 'short', stop: '52', targets: oneTarget('46') },
  ])('accepts %j', (plan) => expect(problems(plan)).toEqual([]));

  it.each([
    [{ targets: weighted('60', '30') }, { code: 'weightsTotal', total: '90' }],
    [{ targets: weighted('100', '0') }, { field: 'targetWeight', code: 'notPositive', index: 1 }],
    [{ targets: weighted('99.999', '0.001') }, { code: 'weightTooPrecise', index: 0 }],
    [{ targets: [] }, { code: 'targetCount' }],
    [{ targets: weighted('50', '10', '10', '10', '10', '10') }, { code: 'targetCount' }],
    [{ targets: oneTarget('50') }, { code: 'targetWrongSide', index: 0 }],
    [{ direction: 'short', targets: oneTarget('46') }, { code: 'stopWrongSide' }],
    [{ stop: '50.0' }, { code: 'stopAtEntry' }],
    [{ stop: '0' }, { field: 'stop', code: 'notPositive' }],
    [{ entry: null }, { field: 'entry', code: 'required' }],
    [{ riskPct: '0.09' }, { code: 'riskOutOfRange' }],
    [{ riskPct: '10.01' }, { code: 'riskOutOfRange' }],
    [{ ticker: '  ' }, { field: 'ticker', code: 'required' }],
    [{ ticker: 'A'.repeat(21) }, { code: 'tickerInvalid' }],
    [{ thesis: 'x'.repeat(10_001) }, { code: 'thesisTooLong' }],
    [{ stop: '49.999999999999999999' }, { code: 'quantityTooLarge' }],
    [
      { accountSize: '2000', riskPct: '0.5', entry: '900', stop: '860', targets: oneTarget('990') },
      { code: 'quantityZero', neededRiskPct: '2' },
    ],
  ])('refuses case %#', (plan, problem) => expect(problems(plan)[0]).toMatchObject(problem));
});
