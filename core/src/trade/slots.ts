import { compareText, oldestFirst } from './envelope';
import type { SlottedType, TradeRecord } from './records';

type Slotted = TradeRecord<SlottedType>;

export interface Slot<Record extends Slotted> {
  /** The weakest first. The first one's id names the slot's value to screens and files. */
  records: Record[];
  /** The record that counts, which may be a removal. */
  winner: Record;
  /** Records that lost to it, and that no later record has replaced. */
  rivals: Record[];
}

function weakestFirst(a: Slotted, b: Slotted): number {
  return a.type === 'fill' ? a.counter - b.counter || compareText(a.id, b.id) : oldestFirst(a, b);
}

/** Typed values beat a one-tap default, and a removal takes away only what its author saw. */
function rankOf(record: Slotted): number {
  if (record.saw && record.removed) return 0;
  return record.type === 'fill' && record.oneTap ? 1 : 2;
}

function resolve<Record extends Slotted>(records: Record[]): Slot<Record> {
  if (records.length === 1) return { records, winner: records[0]!, rivals: [] };
  records.sort(weakestFirst);
  const seen = new Set(records.flatMap(({ saw }) => saw ?? []));
  const lastOfFormat1 = records.filter(({ saw }) => !saw).pop();
  const rivals = records
    .filter(({ id, saw, counter }) => !seen.has(id) && (saw || counter === lastOfFormat1!.counter))
    .sort((a, b) => rankOf(a) - rankOf(b) || weakestFirst(a, b));
  return { records, winner: rivals.pop() ?? records[records.length - 1]!, rivals };
}

export function slotsOf<Record extends Slotted>(records: readonly Record[]): Slot<Record>[] {
  if (records.length === 0) return [];
  const bySlot = new Map<string, Record[]>();
  for (const record of records) {
    const held = bySlot.get(record.slot);
    if (held) held.push(record);
    else bySlot.set(record.slot, [record]);
  }
  return Array.from(bySlot.values(), resolve);
}

export function slotNamed<Record extends Slotted>(
  records: readonly Record[],
  name: string,
): Slot<Record> | undefined {
  return slotsOf(records.filter(({ slot }) => slot === name))[0];
}

/** The value of each slot that has one. */
export function valuesOf<Record extends Slotted>(records: readonly Record[]): Record[] {
  return slotsOf(records)
    .map(({ winner }) => winner)
    .filter(({ removed }) => !removed);
}

/** What a user could tell two records of one slot apart by. */
function typedValues(record: Slotted, withTime: boolean): string {
  if (record.removed) return 'removed';
  if (record.type === 'annotation') return JSON.stringify(record.text);
  if (record.type === 'income') return JSON.stringify([record.amount, record.at, record.label]);
  if (record.type === 'split') return JSON.stringify([record.newUnits, record.oldUnits]);
  const { price, quantity, fee, rate, note, at, terms } = record;
  const plan = terms && [terms.ticker, terms.direction, terms.initialStop, terms.riskAmount, terms.targets];
  return JSON.stringify([price, quantity, fee, rate, note, withTime && at, plan]);
}

function ancestorsOf({ records }: Slot<Slotted>, record: Slotted): Set<string> {
  const found = new Set(record.saw);
  for (const id of found)
    records.find((each) => each.id === id)?.saw?.forEach((earlier) => found.add(earlier));
  return found;
}

/** The rivals that say something else than the winner, which the user is shown. */
export function losersOf<Record extends Slotted>(slot: Slot<Record>): Record[] {
  return slot.rivals.filter((rival) => {
    // The time of a tap was chosen by nobody, and format 1 does not say which times were.
    const withTime = rival.saw !== undefined && rankOf(rival) === 2;
    if (typedValues(rival, withTime) === typedValues(slot.winner, withTime)) return false;
    if (!rival.removed) return true;
    // Undoing one's own fill says nothing about another device's.
    const corrected = ancestorsOf(slot, slot.winner);
    return [...ancestorsOf(slot, rival)].some((id) => corrected.has(id));
  });
}

/** The fields that make a new record the next in its slot. A loser stays in view unless it is the one `settling`. */
export function nextInSlot(
  slot: Slot<Slotted> | undefined,
  settling?: string,
): { counter: number; saw: string[] } {
  if (!slot) return { counter: 0, saw: [] };
  const losers = losersOf(slot).filter(({ id }) => id !== settling);
  return {
    counter: Math.max(...slot.records.map(({ counter }) => counter)) + 1,
    saw: [slot.winner, ...slot.rivals.filter((rival) => !losers.includes(rival))].map(({ id }) => id),
  };
}
