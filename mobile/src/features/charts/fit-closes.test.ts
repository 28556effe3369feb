import { DAY_MS, activate, recordSplit } from '@journal/core';
import { plannedTrade } from '@journal/core/testing';
import { describe, expect, it } from 'vitest';
import { adjustForSplits, sampleAround } from './fit-closes';

const ENTERED = Date.UTC(2026, 1, 2);
const series = (...closes) => closes.map((close, week) => ({ t: ENTERED + week * 7 * DAY_MS, close }));
const closesOf = (points) => points.map(({ close }) => close);
const levels = (entry, stop, target) => ({
  entry,
  stop,
  targets: [{ id: 'g1', price: target, weightPct: '100' }],
});

/** Bought at 890, and split two weeks later. */
const splitTrade = (newUnits, oldUnits) =>
  plannedTrade({ ...levels('890', '840', '990'), accountSize: '100000' }).run(
    activate({ at: new Date(ENTERED).toISOString() }),
    recordSplit({ newUnits, oldUnits, at: new Date(ENTERED + 14 * DAY_MS).toISOString() }),
  ).trade;

describe('after a split, closes are in the units of the levels', () => {
  it.each([
    ['adjusted by their source', [297, 300, 301, 310], [297, 300, 301, 310]],
    ['raw', [891, 900, 301, 310], [297, 300, 301, 310]],
    ['fetched before it', [891, 900], [297, 300]],
    ['adjusted, but ending before the date that was typed', [297, 300], [297, 300]],
    ['adjusted, with a real fall that week', [297, 300, 210, 200], [297, 300, 210, 200]],
  ])('when they are %s', (_, given, expected) => {
    expect(closesOf(adjustForSplits(series(...given), splitTrade('3', '1')))).toEqual(expected);
  });

  it('when it is a reverse split', () => {
    expect(closesOf(adjustForSplits(series(891, 900, 9100), splitTrade('1', '10')))).toEqual([
      8910, 9000, 9100,
    ]);
  });
});

it.each([
  ['50', '48', '54'],
  ['4082', '4000', '4300'],
  ['0.00001234', '0.000011', '0.000016'],
])('sample closes end at an entry of %s and keep within a few stops of it', (entry, stop, target) => {
  const { trade } = plannedTrade({ ...levels(entry, stop, target), assetClass: 'crypto' });
  const inR = closesOf(sampleAround(series(45, 55, 50), trade)).map(
    (close) => (close - entry) / (entry - stop),
  );
  expect(inR.map((r) => Math.sign(r) * Math.min(2, Math.floor(Math.abs(r))))).toEqual([-2, 2, 0]);
  expect(Math.max(...inR.map(Math.abs))).toBeLessThan(4);
});
