import { expect, test } from 'vitest';
import { seededRandom } from '../testing';
import { plotSeries, roundTicks, thinSeries } from '.';

const BOX = { left: 10, top: 0, width: 100, height: 50 };

test('thinning 100,000 points keeps the peak and trough of every column', () => {
  const random = seededRandom(4);
  const xs = Array.from({ length: 100_000 }, (_, place) => place);
  let level = 0;
  const ys = xs.map(() => (level += random.between(-1, 1)) + (random.chance(0.001) ? 500 : 0));
  const extremes = (places) => {
    const columns = [];
    for (const place of places) {
      const column = Math.floor(place / (99_999 / 320));
      const [low, high] = columns[column] ?? [Infinity, -Infinity];
      columns[column] = [Math.min(low, ys[place]), Math.max(high, ys[place])];
    }
    return columns;
  };
  const kept = thinSeries({ xs, ys }, 320);
  expect(kept.length).toBeLessThanOrEqual(4 * 321);
  expect([kept[0], kept.at(-1)]).toEqual([0, 99_999]);
  expect(extremes(kept)).toEqual(extremes(xs));
});

test('x is to scale, and the area closes along the baseline', () => {
  const plot = plotSeries({ xs: [0, 1, 10], ys: [0, 40, -10] }, BOX, { baseline: 0 });
  expect(plot.line).toBe('M10,40L20,0L110,50');
  expect(plot.area).toBe('M10,40L20,0L110,50L110,40L10,40Z');
  expect([-50, 14, 16, 64, 66, 500].map(plot.placeAt)).toEqual([0, 0, 1, 1, 2, 2]);
});

test('the last value is held until the end that is asked for', () => {
  expect(plotSeries({ xs: [0, 5], ys: [0, -8] }, BOX, { until: 10 }).line).toBe('M10,0L60,50L110,50');
});

test('a stepped line stays level until the close that moves it', () => {
  const plot = plotSeries({ xs: [0, 29], ys: [0, 200] }, BOX, { until: 30, stepped: true });
  expect(plot.line).toBe('M10,50L106.7,50L106.7,0L110,0');
});

test('a flat line and a single instant stay in the box', () => {
  expect(plotSeries({ xs: [0, 5], ys: [3, 3] }, BOX).line).toBe('M10,25L110,25');
  expect(plotSeries({ xs: [5], ys: [3] }, BOX).line).toBe('M60,25');
});

test('ticks are round values within the range', () => {
  expect(roundTicks(-130, 480, 4)).toEqual([0, 200, 400]);
  expect(roundTicks(-0.31, 0, 4)).toEqual([-0.3, -0.2, -0.1, 0]);
  expect(roundTicks(0, 0, 4)).toEqual([0]);
});
