import type { Direction } from '../plan';

/** A level needs no price, so the Share Card can be drawn without knowing one. */
export interface LadderLevel {
  /** The entry is 0 and the initial stop is −1. */
  r: number;
  labelHeight: number;
  /** Room to keep free beneath the label, for its buttons. */
  footHeight?: number;
}

export interface PlacedLevel {
  /** The level itself, to scale, from the top. */
  y: number;
  /** The middle of its label: as near to `y` as the other labels allow. */
  labelY: number;
}

export interface LadderGeometry<Level> {
  /** The height asked for, or more where the labels need it. */
  height: number;
  /** From the top down, which is from the highest price to the lowest. */
  levels: (Level & PlacedLevel)[];
}

/** Labels that touch, and so move as one. */
interface Cluster {
  count: number;
  totalShift: number;
}

const shiftOf = ({ count, totalShift }: Cluster): number => totalShift / count;

/**
 * Starts from the labels packed against the top and shifts each down towards its level. Shifts that never
 * decrease cannot overlap, and pooling neighbours that would gives the least total movement.
 */
export function spreadLabels(
  levels: readonly (Omit<LadderLevel, 'r'> & { y: number })[],
  spare: number,
): number[] {
  const clusters: Cluster[] = [];
  let filled = 0;
  const packed = levels.map(({ y, labelHeight, footHeight = 0 }) => {
    const middle = filled + labelHeight / 2;
    filled += labelHeight + footHeight;
    const cluster = { count: 1, totalShift: y - middle };
    while (clusters.length > 0 && shiftOf(clusters[clusters.length - 1]!) > shiftOf(cluster)) {
      const above = clusters.pop()!;
      cluster.count += above.count;
      cluster.totalShift += above.totalShift;
    }
    clusters.push(cluster);
    return middle;
  });
  return clusters
    .flatMap((cluster) => Array<number>(cluster.count).fill(Math.max(0, Math.min(spare, shiftOf(cluster)))))
    .map((shift, index) => packed[index]! + shift);
}

/** Places levels to scale, with higher prices above: a short's stop is on top. Equal levels keep their order. */
export function ladderGeometry<Level extends LadderLevel>(
  direction: Direction,
  levels: readonly Level[],
  wantedHeight: number,
): LadderGeometry<Level> {
  const depthOf = ({ r }: Level): number => (direction === 'long' ? -r : r);
  const ordered = [...levels].sort((a, b) => depthOf(a) - depthOf(b));
  const labelsHeight = ordered.reduce((sum, level) => sum + level.labelHeight + (level.footHeight ?? 0), 0);
  const height = Math.max(wantedHeight, labelsHeight);
  const [first, last] = [ordered[0], ordered[ordered.length - 1]];
  if (!first || !last) return { height, levels: [] };

  const top = first.labelHeight / 2;
  const length = height - top - last.labelHeight / 2 - (last.footHeight ?? 0);
  const span = depthOf(last) - depthOf(first);
  const scaled = ordered.map((level) => ({
    ...level,
    y: top + length * (span === 0 ? 0.5 : (depthOf(level) - depthOf(first)) / span),
  }));
  const labelYs = spreadLabels(scaled, height - labelsHeight);
  return { height, levels: scaled.map((level, index) => ({ ...level, labelY: labelYs[index]! })) };
}
