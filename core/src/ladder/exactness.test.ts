import { expect, test } from 'vitest';
import { checkPlan, randomPlan, seededRandom } from '../testing';

test.each([1, 2, 3, 4])('seed %i: sizes, splits, outcomes and hits agree with exact fractions', (seed) => {
  const random = seededRandom(seed);
  const tradedKinds = new Set();
  for (let count = 0; count < 250; count++) {
    const plan = randomPlan(random);
    const { wasTraded, failedClaims } = checkPlan(plan, random);
    expect(failedClaims, JSON.stringify(plan)).toEqual([]);
    if (wasTraded) tradedKinds.add(`${plan.direction} ${plan.assetClass} ${plan.targets.length}`);
  }
  expect(tradedKinds.size).toBe(2 * 2 * 5);
});

test('the random plans reach from 1e-11 to 1e6', () => {
  const random = seededRandom(1);
  const prices = Array.from({ length: 5000 }, () => Number(randomPlan(random).stop));
  expect(Math.min(...prices)).toBe(1e-11);
  expect(Math.max(...prices)).toBeGreaterThan(990_000);
  expect(Math.max(...prices)).toBeLessThanOrEqual(1e6);
});
