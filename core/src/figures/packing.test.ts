import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromFixedPoint, packing, toFixedPoint } from './packing';

test('the sum of packed values unpacks to the sum of each lane, whatever the signs', () => {
  const { pack, unpack } = packing({ low: 8, middle: 16, high: 8 });
  const small = fc.bigInt(-12n, 12n);
  const rows = fc.array(fc.record({ low: small, middle: fc.bigInt(-3000n, 3000n), high: small }), {
    maxLength: 10,
  });
  fc.assert(
    fc.property(rows, (values) => {
      const sum = (read) => values.reduce((total, row) => total + read(row), 0n);
      expect(unpack(sum(pack))).toEqual({
        low: sum(({ low }) => low),
        middle: sum(({ middle }) => middle),
        high: sum(({ high }) => high),
      });
    }),
    { seed: 14 },
  );
});

test('ratios add up without drift', () => {
  expect(fromFixedPoint(toFixedPoint(0.1) + toFixedPoint(0.2) + toFixedPoint(-0.3))).toBe(0);
  expect(fromFixedPoint(toFixedPoint(-1.4) + toFixedPoint(-0.41))).toBe(-1.81);
});
