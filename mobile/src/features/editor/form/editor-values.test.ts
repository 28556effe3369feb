import { activate, adjustTrade, defaultSettings } from '@journal/core';
import { EXAMPLE_PLAN, plannedTrade } from '@journal/core/testing';
import { expect, test } from 'vitest';
import { retyping } from '@/domain/drafts/retype';
import { changedParts, changesMeanwhile, planChange } from './changes';
import {
  blankValues,
  editorValuesSchema,
  retyped,
  valuesFromSeed,
  valuesToDuplicate,
  valuesToEdit,
} from './editor-values';
import { planToSave, readValues } from './read-values';

const settings = defaultSettings('USD');
const SEED = { ...EXAMPLE_PLAN, priceCurrency: 'USD' };
const saved = (values, account = settings, locale = 'en-US') =>
  planToSave(readValues(values, account, locale));
const seeded = (change, locale = 'en-US') => valuesFromSeed({ ...SEED, ...change }, settings, locale);

test.each(['en-US', 'de-DE', 'fr-FR', 'hi-IN'])(
  'a plan comes back from the form unchanged in %s',
  (locale) => {
    const change = { entry: '1.125', stop: '1.105', clonedFromId: 'other' };
    expect(saved(seeded(change, locale), settings, locale)).toMatchObject({ ...SEED, ...change });
  },
);

test('a draft kept in one locale means the same in another', () => {
  const german = { ...seeded({}, 'de-DE'), entry: '1,250', stop: '1,125', riskPct: '0,5' };
  expect(saved(retyped(german, retyping('de-DE', 'en-US')))).toMatchObject({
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
  const pricesAt = (stop) => saved({ ...seeded(), targets, stop }).targets.map(({ price }) => price);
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
  expect(saved(valuesToDuplicate(trade, settings, 'en-US'))).toMatchObject({
    ...EXAMPLE_PLAN,
    clonedFromId: null,
    targets: EXAMPLE_PLAN.targets.map(({ price, weightPct }) => ({ price, weightPct, id: undefined })),
  });
});

test('a duplicate in another currency needs a rate of its own, while an edit keeps its rate', () => {
  const { trade } = plannedTrade({ priceCurrency: 'EUR', rate: '1.1' });
  expect(saved(valuesToDuplicate(trade, settings, 'en-US'))).toBeNull();
  expect(saved(valuesToEdit(trade, settings, 'en-US'))).toMatchObject({ priceCurrency: 'EUR', rate: '1.1' });
});

test('a handed-over plan with a trailed stop can be kept as a draft, but not saved', () => {
  const values = seeded({ stop: '51', clonedFromId: 'other' });
  expect(editorValuesSchema.parse(JSON.parse(JSON.stringify(values))).clonedFromId).toBe('other');
  expect(saved(values)).toBeNull();
});

test("a draft's prices and rate are never taken for another currency's", () => {
  const rate = { text: '7.8', isInverse: true, priceCurrency: 'HKD', currency: 'USD' };
  const inHkd = { ...seeded({ priceCurrency: 'HKD' }), rate };
  const euros = { ...settings, currency: 'EUR' };
  expect(saved(inHkd)).toMatchObject({ rate: '0.128205128205128205' });
  expect(saved({ ...inHkd, priceCurrency: 'JPY' })).toBeNull();
  expect(saved(inHkd, euros)).toBeNull();
  expect(saved(seeded(), euros)).toBeNull();
  expect(saved({ ...seeded(), priceCurrency: null })).toBeNull();
});

test('another spelling of a value is no change', () => {
  const respelt = { ...seeded(), ticker: ` ${SEED.ticker.toLowerCase()}`, entry: '$50', riskPct: '1.0%' };
  expect(changedParts(seeded(), respelt, 'en-US')).toEqual([]);
  expect(changedParts(blankValues(settings, null, 'en-US'), seeded(), 'en-US')).toContain('entry');
});

test("another device's edit is taken in, unless the user changed the same part to something else", () => {
  const base = seeded();
  const values = { ...base, entry: '51', stop: '47' };
  const theirs = seeded({ entry: '51', stop: '46', thesis: 'Theirs' });
  expect(changesMeanwhile({ base, values, saved: theirs }, 'en-US')).toEqual({
    taken: ['entry', 'thesis'],
    contested: ['stop'],
  });
});

test('an edit saves only the parts that the user changed', () => {
  const values = { ...seeded(), stop: '47' };
  expect(planChange(saved(values), values, changedParts(seeded(), values, 'en-US'))).toEqual({ stop: '47' });
});
