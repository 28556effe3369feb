import { isBeyond } from '../plan';
import { type Decision, type Refusal, type TradeInput, carriedOver, withRecords } from './command';
import { fitsStorage, openAfter } from './fill-rules';
import type { CountedFill } from './fill-slots';
import { invalidPlan } from './plan-commands';
import type { NewRecord } from './records';
import { isSameJson } from './same-json';
import { nextInSlot } from './slots';
import type { Trade } from './trade';

export type FillChange = Partial<NewRecord<'fill'>>;

/** The next record in a fill's slot. */
export function changedFill(
  trade: Trade | undefined,
  { fill, slot }: CountedFill,
  change: FillChange,
): NewRecord<'fill'> {
  const corrects = trade?.state === 'closed' || undefined;
  return { ...carriedOver(fill), ...nextInSlot(slot), oneTap: undefined, corrects, ...change };
}

export function fillIfChanged(
  trade: Trade | undefined,
  counted: CountedFill,
  change: FillChange,
): NewRecord[] {
  const fields = Object.keys(change) as (keyof FillChange)[];
  const isSame = fields.every((field) => isSameJson(change[field], counted.fill[field]));
  return isSame ? [] : [changedFill(trade, counted, change)];
}

function isStopPastTarget({ state, direction, stop, targets }: Trade): boolean {
  return (
    state === 'active' && targets.some(({ hitAt, price }) => !hitAt && !isBeyond(direction, price, stop!))
  );
}

function refusalOf(input: TradeInput, records: NewRecord[]): Refusal | null {
  const before = input.trade;
  const after = withRecords(input, records);
  if (!after) return { code: 'invalidValue' };
  const { trade, counted } = after;
  if (before.basis === 'stop' && trade.basis === 'none')
    return invalidPlan({ field: 'stop', code: 'stopWrongSide' });
  if (isStopPastTarget(trade) && !isStopPastTarget(before)) return { code: 'stopPastReopenedTarget' };
  if (!fitsStorage(trade.openQuantity)) return { code: 'amountTooLarge' };

  // Fills that a merge left out of balance do not add up until the last of them is mended.
  const isMending = before.executions.some(({ quantity, recordedQuantity }) => quantity !== recordedQuantity);
  if (isMending || counted.fills.length === 0) return null;
  const open = openAfter(
    counted.fills.map(({ fill }) => fill),
    counted.restating,
  );
  if (open === null) return { code: 'exitBeforeUnits' };
  if (before.state === 'active') return open === '0' ? { code: 'wouldEmptyPosition' } : null;
  return open === '0' ? null : { code: 'mustNetToZero', openQuantity: open };
}

/** The records, if they leave an active trade open, a closed one flat, and nothing sold before it was bought. */
export function ifStillSound(input: TradeInput, records: NewRecord[]): Decision {
  return (records.length > 0 && refusalOf(input, records)) || records;
}
