import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ladderGeometry } from './geometry';

const levelsAt = (...rs) => rs.map((r) => ({ r, labelHeight: 20 }));
const placed = ({ levels }) => levels.map(({ r, y, labelY }) => [r, Math.round(y), Math.round(labelY)]);

test('a long has its targets on top, to scale', () => {
  expect(placed(ladderGeometry('long', levelsAt(-1, 0, 2, 4), 270))).toEqual([
    [4, 10, 10],
    [2, 110, 110],
    [0, 210, 210],
    [-1, 260, 260],
  ]);
});

test('a short is the mirror image', () => {
  expect(placed(ladderGeometry('short', levelsAt(-1, 0, 2, 4), 270))).toEqual([
    [-1, 10, 10],
    [0, 60, 60],
    [2, 160, 160],
    [4, 260, 260],
  ]);
});

test('labels of one level part evenly around it', () => {
  const [, upper, lower] = placed(ladderGeometry('long', levelsAt(4, 2, 2, -1), 270));
  expect([upper, lower]).toEqual([
    [2, 110, 100],
    [2, 110, 120],
  ]);
});

test('labels never overlap or leave the ladder, and levels stay to scale', () => {
  const level = fc.record({
    r: fc.oneof(fc.integer({ min: -2, max: 3 }), fc.double({ min: -5, max: 1e6, noNaN: true })),
    labelHeight: fc.integer({ min: 10, max: 140 }),
  });
  const property = fc.property(
    fc.constantFrom('long', 'short'),
    fc.array(level, { minLength: 1, maxLength: 10 }),
    fc.integer({ min: 0, max: 900 }),
    (direction, given, wanted) => {
      const { height, levels } = ladderGeometry(direction, given, wanted);
      const [first, last] = [levels[0], levels[levels.length - 1]];
      let filled = 0;
      for (const { r, y, labelY, labelHeight } of levels) {
        expect(labelY - labelHeight / 2).toBeGreaterThanOrEqual(filled - 1e-6);
        filled = labelY + labelHeight / 2;
        expect(y).toBeGreaterThanOrEqual(0);
        expect(y).toBeLessThanOrEqual(height);
        if (first.r === last.r) continue;
        expect((y - first.y) / (last.y - first.y)).toBeCloseTo((r - first.r) / (last.r - first.r));
      }
      expect(filled).toBeLessThanOrEqual(height + 1e-6);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test("room for a label's buttons is kept beneath it, and the label stays on its level", () => {
  const target = { r: 2, labelHeight: 40, footHeight: 50 };
  const stop = { r: -1, labelHeight: 40, footHeight: 50 };
  const { height, levels } = ladderGeometry('long', [target, { r: 1.9, labelHeight: 40 }, stop], 300);
  expect(height).toBe(300);
  expect(levels.map(({ labelY }) => labelY)).toEqual([20, 110, 230]);
  expect([levels[0].y, levels[2].y]).toEqual([20, 230]);
});
