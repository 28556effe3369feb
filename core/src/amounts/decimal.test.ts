import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exact, fromSteps, toDecimal, trimZeros, wholeSteps } from './decimal';

test.for([
  ['12', 2, 1200n],
  ['0.00001234', 8, 1234n],
  ['1.239', 2, 123n],
  ['-0.5', 1, -5n],
  ['7.9', 0, 7n],
])('%s at %i places is %s whole steps', ([amount, places, steps]) => {
  expect(wholeSteps(amount, places)).toBe(steps);
});

test.each([
  ['007.2500', '7.25'],
  ['100', '100'],
  ['100.', '100'],
  ['100.00', '100'],
  ['000', '0'],
  ['.50', '0.5'],
  ['.0', '0'],
  ['.', '0'],
  ['0.010', '0.01'],
])('%s without its spare zeros is %s', (written, trimmed) => {
  expect(trimZeros(written)).toBe(trimmed);
});

test('steps and amounts convert both ways without loss', () => {
  const steps = fc.bigInt({ min: -(10n ** 33n), max: 10n ** 33n });
  fc.assert(
    fc.property(steps, fc.integer({ min: 0, max: 18 }), (count, places) => {
      const amount = fromSteps(count, places);
      expect(amount).toBe(toDecimal(exact(String(count)).shiftedBy(-places)));
      expect(wholeSteps(amount, places)).toBe(count);
    }),
    { seed: 1 },
  );
});
