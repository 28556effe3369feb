import { type Decimal, exact, sumOf, toDecimal } from '../amounts';
import { addsUnits } from './position';
import { ENTRY_SLOT, type Fill, type TradeLog, compareText, oldestFirst, recordsOf } from './records';

/** One execution: the record that counts in a slot, under the id of the slot's first record. */
export interface CountedFill {
  first: Fill;
  fill: Fill;
  /** The recorded quantity, unless a merge made the exits differ from the position. */
  quantity: Decimal;
}

export interface CountedFills {
  /** The entry, then by time. Empty before Activate. */
  fills: CountedFill[];
  /** The exit that closed the trade, if it is closed. */
  closing: CountedFill | null;
}

function fillsBySlot(log: TradeLog): Map<string, Fill[]> {
  const slots = new Map<string, Fill[]>();
  const lowestFirst = recordsOf(log, 'fill').sort((a, b) => a.counter - b.counter || compareText(a.id, b.id));
  for (const fill of lowestFirst) slots.set(fill.slot, [...(slots.get(fill.slot) ?? []), fill]);
  return slots;
}

export function nextCounter(log: TradeLog, slot: string): number {
  return (fillsBySlot(log).get(slot)?.pop()?.counter ?? -1) + 1;
}

function counted(records: readonly Fill[] = [], { evenIfRemoved = false }): CountedFill | null {
  const candidates = evenIfRemoved ? records.filter((record) => !record.removed) : records;
  const fill = candidates[candidates.length - 1];
  return fill && !fill.removed ? { first: records[0]!, fill, quantity: fill.quantity } : null;
}

/** At one instant, units are added before they are sold. */
export function inTimeOrder(a: Pick<Fill, 'at' | 'kind'>, b: Pick<Fill, 'at' | 'kind'>): number {
  return compareText(a.at, b.at) || Number(addsUnits(b)) - Number(addsUnits(a));
}

/** Limits each exit to what the earlier ones left, and returns what is then still open. */
function clampExits(fills: readonly CountedFill[]): Decimal {
  let open = sumOf(fills.filter(({ fill }) => addsUnits(fill)).map(({ quantity }) => quantity));
  for (const exit of fills) {
    if (addsUnits(exit.fill)) continue;
    if (open.lt(exit.quantity)) exit.quantity = toDecimal(open);
    open = open.minus(exit.quantity);
  }
  return toDecimal(open);
}

export function lastExitOf(fills: readonly CountedFill[]): CountedFill | null {
  return fills.filter(({ fill, quantity }) => !addsUnits(fill) && quantity !== '0').pop() ?? null;
}

export function countFills(log: TradeLog): CountedFills {
  const slots = fillsBySlot(log);
  const closingSlot = recordsOf(log, 'closed')[0]?.slot;

  // Closed is one-way, and no fill stands without its entry: another device's removal undoes neither.
  const later = [...slots]
    .filter(([slot]) => slot !== ENTRY_SLOT)
    .flatMap(([slot, records]) => counted(records, { evenIfRemoved: slot === closingSlot }) ?? [])
    .sort((a, b) => inTimeOrder(a.fill, b.fill) || oldestFirst(a.first, b.first));
  const entry = counted(slots.get(ENTRY_SLOT), { evenIfRemoved: later.length > 0 });
  if (!entry) return { fills: [], closing: null };

  const fills = [entry, ...later];
  const open = clampExits(fills);
  const closing = later.find(({ fill }) => fill.slot === closingSlot && !addsUnits(fill));
  if (!closing) return { fills, closing: open === '0' ? lastExitOf(fills) : null };
  if (open !== '0') closing.quantity = toDecimal(exact(closing.quantity).plus(open));
  return { fills, closing };
}
