import { expect, test } from 'vitest';
import { judgeTrade } from '../testing';

test('rates, sizes, fees, adds after exits, splits and corrections agree with exact fractions', () => {
  const wrong = Array.from({ length: 400 }, (_, seed) => ({ seed, claims: judgeTrade(seed) }));
  expect(wrong.filter(({ claims }) => claims.length > 0)).toEqual([]);
});
