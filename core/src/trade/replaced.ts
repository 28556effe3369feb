import type { Decimal, Money, Price } from '../amounts';
import { harmlessTicker } from '../plan';
import { type TextField, isTextField } from './annotations';
import { compareText } from './envelope';
import type { CountedFill, CountedFills } from './fill-slots';
import { type PlanChanges, replacedPlanEdits, typedFieldsOfVersion } from './plan-edits';
import type { PlanInForce } from './plan-in-force';
import type { Records } from './read-records';
import type { ExecutionKind, SlottedType, TradeRecord } from './records';
import { type Slot, losersOf, slotsOf } from './slots';

export interface ReplacedFill {
  kind: ExecutionKind;
  price: Price;
  quantity: Decimal;
  fee: Money;
  rate: Decimal;
  at: string;
  note: string | null;
  /** On an entry, the ticker and the stop that it fixed. */
  ticker: string | null;
  initialStop: Price | null;
}

/** Something that a user entered, and that lost to what another device did without seeing it. */
export type Replaced = { id: string; updatedAt: string } & (
  | { kind: 'plan'; changes: PlanChanges }
  | { kind: 'fill'; removed: boolean; fill: ReplacedFill }
  | { kind: 'income'; removed: boolean; amount: Money; at: string }
  | { kind: 'split'; removed: boolean; newUnits: Decimal; oldUnits: Decimal; at: string }
  | { kind: 'annotation'; field: TextField; text: string | null }
);

function describe(record: TradeRecord<SlottedType>): Replaced[] {
  const { id, updatedAt, removed } = record;
  switch (record.type) {
    case 'fill': {
      const { kind, price, quantity, fee, rate = '1', at, note = null, terms } = record;
      const fixed = {
        ticker: terms ? harmlessTicker(terms.ticker) : null,
        initialStop: terms?.initialStop ?? null,
      };
      const fill = { kind, price, quantity, fee, rate, at, note, ...fixed };
      return [{ kind: 'fill', id, updatedAt, removed, fill }];
    }
    case 'income':
      return [{ kind: 'income', id, updatedAt, removed, amount: record.amount, at: record.at }];
    case 'split': {
      const { newUnits, oldUnits, at } = record;
      return [{ kind: 'split', id, updatedAt, removed, newUnits, oldUnits, at }];
    }
    case 'annotation':
      // Two records of one tag differ only in its letter case, or in whether it is on, which the trade shows.
      return isTextField(record.slot)
        ? [{ kind: 'annotation', id, updatedAt, field: record.slot, text: removed ? null : record.text }]
        : [];
  }
}

/** Exits with which another device closed the trade in another way, such as by its last target. */
export function otherCloses({ fills, closing }: CountedFills): CountedFill[] {
  return fills.filter((each) => each !== closing && each.fill.note !== undefined);
}

export function everySlot(records: Records, { slots }: CountedFills): Slot<TradeRecord<SlottedType>>[] {
  return [...slots, ...slotsOf(records.income), ...slotsOf(records.split), ...slotsOf(records.annotation)];
}

function replacedVersions(records: Records, plan: PlanInForce, { restating }: CountedFills): Replaced[] {
  const edits = replacedPlanEdits(records, plan);
  return [...new Set(edits.map(({ version }) => version))].map((version) => {
    const stored = typedFieldsOfVersion(version, records);
    const shown: PlanChanges = {
      ...stored,
      entry: stored.entry && restating.price(stored.entry),
      stop: stored.stop && restating.price(stored.stop),
      targets: stored.targets?.map((target) => ({ ...target, price: restating.price(target.price) })),
    };
    const fields = edits.filter((edit) => edit.version === version).map(({ field }) => field);
    const changes = Object.fromEntries(fields.map((field) => [field, shown[field]]));
    return { kind: 'plan', id: version.id, updatedAt: version.updatedAt, changes };
  });
}

/** Oldest first. */
export function replacedIn(records: Records, counted: CountedFills, plan: PlanInForce): Replaced[] {
  const replaced = records.plan.length > 1 ? replacedVersions(records, plan, counted) : [];
  for (const slot of everySlot(records, counted)) {
    if (slot.rivals.length > 0) replaced.push(...losersOf(slot).flatMap(describe));
  }
  for (const { fill } of otherCloses(counted)) {
    if (!replaced.some(({ id }) => id === fill.id)) replaced.push(...describe(fill));
  }
  return replaced.sort((a, b) => compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id));
}
