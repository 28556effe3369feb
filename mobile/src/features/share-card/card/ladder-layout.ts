import { ladderGeometry, type Direction, type PlacedLevel } from '@journal/core';
import { INNER_WIDTH } from './shapes';
import { textWidth } from './text-width';
import type { Rung } from './trade-wording';

export type PlacedRung = Rung & PlacedLevel;

export interface LabelType {
  /** Two lines, the name over the value, where there is room for them. */
  stacked: boolean;
  height: number;
  nameSize: number;
  valueSize: number;
}

export interface LadderLayout {
  rungs: PlacedRung[];
  /** The bands take the left, the labels the right, and leader lines the gap between. */
  plotWidth: number;
  labelWidth: number;
  label: LabelType;
  /** That of the widest value, so that what stands beside the values lines up. */
  valueWidth: number;
}

export const LEADER_WIDTH = 14;
export const LABEL_PADDING = 7;
export const LABEL_GAP = 5;
export const TICK_SIZE = 10;
const MAX_LABEL_WIDTH = 190;

const LABEL_TYPES: readonly LabelType[] = [
  { stacked: true, height: 41, nameSize: 10, valueSize: 16 },
  { stacked: true, height: 34, nameSize: 9, valueSize: 13.5 },
  { stacked: false, height: 22, nameSize: 9.5, valueSize: 12 },
];

function textWidthOf(rung: Rung, { stacked, nameSize, valueSize }: LabelType, valueWidth: number): number {
  const tick = rung.hit ? TICK_SIZE + LABEL_GAP : 0;
  const name = textWidth(stacked ? rung.name : rung.shortName, nameSize) + tick;
  const aside = rung.aside ? textWidth(rung.aside, nameSize) + LABEL_GAP : 0;
  if (stacked) return Math.max(name, textWidth(rung.value, valueSize) + aside);
  return name + 2 * LABEL_GAP + aside + valueWidth;
}

export function ladderLayout(direction: Direction, rungs: Rung[], height: number): LadderLayout {
  const slot = height / rungs.length;
  const roomy = LABEL_TYPES.find((type) => type.height <= slot);
  const type = roomy ?? { ...LABEL_TYPES[LABEL_TYPES.length - 1]!, height: Math.min(22, slot) };

  const valueWidth = Math.max(...rungs.map((rung) => textWidth(rung.value, type.valueSize)));
  const needed = Math.max(...rungs.map((rung) => textWidthOf(rung, type, valueWidth)));
  const scale = Math.min(1, (MAX_LABEL_WIDTH - 2 * LABEL_PADDING) / needed);
  const labelWidth = needed * scale + 2 * LABEL_PADDING;
  // The rungs come best first, which is bottom first on a short, and equal levels keep their order.
  const topDown = direction === 'long' ? rungs : [...rungs].reverse();
  const levels = topDown.map((rung) => ({ ...rung, labelHeight: type.height }));
  return {
    rungs: ladderGeometry(direction, levels, height).levels,
    plotWidth: INNER_WIDTH - LEADER_WIDTH - labelWidth,
    labelWidth,
    valueWidth: valueWidth * scale,
    label: { ...type, nameSize: type.nameSize * scale, valueSize: type.valueSize * scale },
  };
}
