import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EXAMPLE_PLAN } from '../testing';
import { stripGeometry } from './strip';

const places = ({ levels }) => Object.fromEntries(levels.map(({ key, at }) => [key, at]));

test('the levels are to scale, and the band narrows as targets take their share', () => {
  const strip = stripGeometry(EXAMPLE_PLAN, 300, () => 40);
  expect(places(strip)).toEqual({ stop: 0, entry: 0.2, 'target-0': 0.6, 'target-1': 1 });
  expect(strip.bands.map(({ kind, held }) => [kind, held])).toEqual([
    ['reward', 1],
    ['reward', 0.4],
    ['risk', 1],
  ]);
  expect(strip.labels.map(({ price }) => price)).toEqual(['48', '50', '54', '58']);
});

test('a short gains to the right too, and a stop past the entry leaves no risk band', () => {
  const short = { direction: 'short', entry: '80', stop: '78', targets: [{ price: '72', weightPct: '100' }] };
  const strip = stripGeometry(short, 300, () => 40);
  expect(places(strip)).toEqual({ entry: 0, stop: 0.25, 'target-0': 1 });
  expect(strip.bands.map(({ kind }) => kind)).toEqual(['reward']);
});

test('labels stay inside the strip and never overlap, and the stop keeps its own', () => {
  const prices = fc.array(fc.integer({ min: 101, max: 400 }), { maxLength: 5 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99 }),
      prices,
      fc.integer({ min: 30, max: 200 }),
      (stop, targets, width) => {
        const plan = {
          direction: 'long',
          entry: '100',
          stop: `${stop}`,
          targets: targets.map((price) => ({ price: `${price}`, weightPct: '20' })),
        };
        const { labels } = stripGeometry(plan, 256, () => width);
        const edges = [0, ...labels.flatMap(({ left }) => [left, left + width]), 256];
        edges.slice(1).forEach((edge, before) => expect(edge).toBeGreaterThanOrEqual(edges[before] - 1e-6));
        expect(labels[0].kind).toBe('stop');
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
