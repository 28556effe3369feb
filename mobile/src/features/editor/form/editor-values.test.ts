import { activate, adjustTrade, defaultSettings } from '@journal/core';
import { EXAMPLE_PLAN, plannedTrade } from '@journal/core/testing';
import { expect, test } from 'vitest';
import { blankValues, duplicateSeed, editorValuesSchema, retyped, valuesFromSeed } from './editor-values';
import { planToSave, readValues } from './read-values';

const settings = defaultSettings('USD');
const saved = (values, locale = 'en-US') => planToSave(readValues(values, settings, locale));

test.each(['en-US', 'de-DE', 'fr-FR', 'hi-IN'])(
  'a plan comes back from the form unchanged in %s',
  (locale) => {
    const plan = { ...EXAMPLE_PLAN, entry: '1.125', stop: '1.105', clonedFromId: 'other' };
    expect(saved(valuesFromSeed(plan, '1', locale), locale)).toEqual(plan);
  },
);

test('a draft kept in one locale means the same in another', () => {
  const german = { ...valuesFromSeed(EXAMPLE_PLAN, '0.5', 'de-DE'), entry: '1,250', stop: '1,125' };
  expect(saved(retyped(german, 'de-DE', 'en-US'))).toMatchObject({
    entry: '1.25',
    stop: '1.125',
    riskPct: '0.5',
  });
});

test('a target given in R follows the stop, and one given as a price stays', () => {
  const targets = [
    { key: 0, price: '', r: '2R', weight: '50' },
    { key: 1, price: '60', r: null, weight: '50%' },
  ];
  const values = { ...blankValues(settings, null, 'en-US'), ticker: 'A', entry: '50', targets };
  const pricesAt = (stop) => saved({ ...values, stop }).targets.map(({ price }) => price);
  expect([pricesAt('48'), pricesAt('47')]).toEqual([
    ['54', '60'],
    ['56', '60'],
  ]);
});

test('a duplicate is the plan as it was made, with targets of its own', () => {
  const targets = [{ id: 'g1', price: '70', weightPct: '100' }];
  const { trade } = plannedTrade({ clonedFromId: 'other' }).run(
    activate(),
    adjustTrade({ stop: '51', targets }),
  );
  expect(saved(valuesFromSeed(duplicateSeed(trade), '1', 'en-US'))).toEqual({
    ...EXAMPLE_PLAN,
    clonedFromId: null,
    targets: EXAMPLE_PLAN.targets.map(({ price, weightPct }) => ({ price, weightPct })),
  });
});

test('a handed-over plan with a trailed stop can be kept as a draft, but not saved', () => {
  const values = valuesFromSeed({ ...EXAMPLE_PLAN, stop: '51', clonedFromId: 'other' }, '1', 'en-US');
  expect(editorValuesSchema.parse(JSON.parse(JSON.stringify(values))).clonedFromId).toBe('other');
  expect(saved(values)).toBeNull();
});
