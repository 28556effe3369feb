import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  afterDecimalPadKey,
  amountAsTyped,
  exact,
  formatMoney,
  formatQuantity,
  localeWithMarks,
  parseAmount,
  readAmount,
  readSignedAmount,
  toDecimal,
  withSignFlipped,
} from '.';

describe('typed amounts', () => {
  it.each([
    ['0,50', '0.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1\u202f234,567', '1234.567'],
    ["1'234.56", '1234.56'],
    ['1,23,456.78', '123456.78'],
    ['1.234.567', '1234567'],
    ['$1,234.50', '1234.5'],
    ['US$ 12', '12'],
    ['12,50 €', '12.5'],
    [' 60% ', '60'],
    ['１２３．４５', '123.45'],
    ['١٢٫٥', '12.5'],
    ['0,125', '0.125'],
    ['1234,567', '1234.567'],
    ['0.00001234', '0.00001234'],
  ])('reads %s the same in every locale', (typed, value) => {
    for (const locale of ['en-US', 'de-DE', 'fr-FR', 'de-CH']) expect(parseAmount(typed, locale)).toBe(value);
  });

  it('follows the locale where a mark could be either', () => {
    expect(['10,000', '1.250'].map((typed) => parseAmount(typed, 'en-US'))).toEqual(['10000', '1.25']);
    expect(['10,000', '1.250'].map((typed) => parseAmount(typed, 'de-DE'))).toEqual(['10', '1250']);
  });

  it('names both readings where the locale uses the mark for neither', () => {
    expect(readAmount('1.250', 'fr-FR')).toEqual({
      ok: false,
      problem: 'ambiguous',
      asDecimal: '1.25',
      asThousands: '1250',
    });
  });

  it.each([
    '1.2.3',
    '12abc',
    '1e5',
    '5²',
    '.',
    '$',
    '1 2',
    '12,34,5',
    '1,2.3',
    '1.234 567',
    '$5%',
    '1,234 567.5',
  ])('refuses %s rather than read a part of it', (typed) =>
    expect(readAmount(typed, 'en-US')).toEqual({ ok: false, problem: 'notANumber' }),
  );

  it.each([
    [' ', 'empty'],
    ['-5', 'negative'],
    ['−$5', 'negative'],
    ['1234567890123456', 'tooManyDigits'],
    ['0.1234567890123456789', 'tooManyDigits'],
    ['1'.repeat(1e6), 'tooManyDigits'],
  ])('names the problem %#', (typed, problem) => {
    expect(readAmount(typed, 'en-US')).toEqual({ ok: false, problem });
  });

  it('reads back whatever a field or a figure shows', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'es-ES', 'ja-JP');
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 15n - 1n), fc.nat(18), locales, (units, places, locale) => {
        const value = toDecimal(exact(String(units)).shiftedBy(-places));
        expect(parseAmount(amountAsTyped(value, locale), locale)).toBe(value);
        expect(parseAmount(formatQuantity(value, locale), locale)).toBe(value);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("the device's own marks", () => {
  const locale = localeWithMarks('en-GB', { decimalMark: ',', groupMark: '.' });

  it("outrank its language's", () => {
    expect(['2,345', '2.345'].map((typed) => parseAmount(typed, locale))).toEqual(['2.345', '2345']);
    expect(formatMoney('2345.5', 'GBP', locale)).toBe('£2.345,50');
    expect(formatQuantity('2345.5', localeWithMarks('en-GB', { decimalMark: ',', groupMark: '' }))).toBe(
      '2345,5',
    );
  });

  it('leave the tag alone where they agree with it', () => {
    expect(localeWithMarks('en-GB', { decimalMark: '.', groupMark: ',' })).toBe('en-GB');
  });
});

it.each([
  ['2', '2,', '2.'],
  ['2345', '2,345', '2.345'],
  ['', '2,345', '2,345'],
  ['1,234', '1,2345', '1,2345'],
  ['1,,2', '1,2', '1,2'],
])('takes the change from "%s" to "%s" on a decimal pad as "%s"', (before, after, text) => {
  expect(afterDecimalPadKey(before, after, 'en-GB')).toBe(text);
});

it('keeps the cents of a price in a field', () => {
  const typed = ['132.4', '50', '0.125'].map((price) => amountAsTyped(price, 'de-DE', 'EUR'));
  expect(typed).toEqual(['132,40', '50', '0,125']);
});

describe('signed amounts', () => {
  it.each([
    ['-1.50', '-1.5'],
    ['−$1,200.25', '-1200.25'],
    ['$-3', '-3'],
    ['-0', '0'],
    ['+4', '4'],
  ])('reads %s', (typed, value) => expect(readSignedAmount(typed, 'en-US')).toEqual({ ok: true, value }));

  it.each(['--1', '1-', '1-2', '+-1', 'a-1'])('refuses %s', (typed) => {
    expect(readSignedAmount(typed, 'en-US').ok).toBe(false);
  });

  it('keeps the sign in both readings of a mark', () => {
    expect(readSignedAmount('-1.250', 'fr-FR')).toMatchObject({ asDecimal: '-1.25', asThousands: '-1250' });
  });

  it('flips the sign', () => {
    expect(['', '-', '1.5', '−1.5', '+2'].map(withSignFlipped)).toEqual(['-', '', '-1.5', '1.5', '-2']);
  });
});
