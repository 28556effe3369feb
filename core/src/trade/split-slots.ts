import { exact } from '../amounts';
import { compareText } from './envelope';
import type { TradeRecord } from './records';
import { type Slot, slotsOf } from './slots';

type SplitRecord = TradeRecord<'split'>;

/** Longer than a device is likely to be offline, and shorter than the time between two equal splits of one stock. */
const ECHO_WITHIN_MS = 30 * 86_400_000;

/** By its day, so that two devices that record one split on that day write to one slot. */
export const splitSlot = (at: string): string => `split:${at.slice(0, 10)}`;

/** Whether a later split is the same one, typed on another day by a device that had not heard of it. */
function echoes(later: SplitRecord, first: SplitRecord): boolean {
  return (
    (later.besides ?? first.besides) !== undefined &&
    !later.besides?.includes(first.slot) &&
    !first.besides?.includes(later.slot) &&
    Date.parse(later.at) - Date.parse(first.at) <= ECHO_WITHIN_MS &&
    exact(later.newUnits).times(first.oldUnits).eq(exact(first.newUnits).times(later.oldUnits))
  );
}

/** The splits that count, by time, and those that only repeat one of them. */
export function splitSlotsOf(
  records: readonly SplitRecord[],
): Record<'counted' | 'echoes', Slot<SplitRecord>[]> {
  const sorted = { counted: [] as Slot<SplitRecord>[], echoes: [] as Slot<SplitRecord>[] };
  const live = slotsOf(records)
    .filter(({ winner }) => !winner.removed)
    .sort(({ winner: a }, { winner: b }) => compareText(a.at, b.at) || compareText(a.slot, b.slot));
  for (const slot of live) {
    const isEcho = sorted.counted.some(({ winner }) => echoes(slot.winner, winner));
    sorted[isEcho ? 'echoes' : 'counted'].push(slot);
  }
  return sorted;
}

export const countedSplits = (records: readonly SplitRecord[]): SplitRecord[] =>
  splitSlotsOf(records).counted.map(({ winner }) => winner);
