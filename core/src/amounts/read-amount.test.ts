import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { amountAsTyped, exact, formatQuantity, parseAmount, readAmount, toDecimal } from '.';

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
