import { type Decimal, type Money, signOf } from '../amounts';
import { tidyLabel } from './annotations';
import {
  type Command,
  type Decision,
  type TradeInput,
  allOf,
  carriedOver,
  isRefusal,
  whenIn,
} from './command';
import { ifStillSound } from './fill-changes';
import { fitsStorage, tidy } from './fill-rules';
import { afterSameMinute, timeOfNewEvent, typedTime } from './fill-times';
import type { Records } from './read-records';
import { MAX_LABEL_LENGTH, type NewRecord, type TradeRecord } from './records';
import { isSameJson } from './same-json';
import { type Slot, nextInSlot, slotNamed, slotsOf } from './slots';
import { countedSplits, splitSlot, splitSlotsOf } from './split-slots';

export interface IncomeDetails {
  /** Negative for a cost. */
  amount: Money;
  at?: string;
  label?: string;
}

export interface SplitDetails {
  newUnits: Decimal;
  oldUnits: Decimal;
  at?: string;
}

type Event = 'income' | 'split';

export const incomeSlot = (key: string): string => `income:${key}`;

type Value<Type extends Event> = Omit<NewRecord<Type>, 'counter' | 'removed'>;

function putInSlot(
  records: readonly TradeRecord<Event>[],
  value: Value<'income'> | Value<'split'>,
): NewRecord[] {
  const slot = slotNamed(records, value.slot);
  const held = slot && carriedOver(slot.winner);
  const next = { ...held, ...value, removed: false };
  return isSameJson(next, held) ? [] : [{ ...next, ...nextInSlot(slot) } as NewRecord];
}

export function removalOf(slot: Slot<TradeRecord<Event>>): NewRecord[] {
  return slot.winner.removed ? [] : [{ ...carriedOver(slot.winner), ...nextInSlot(slot), removed: true }];
}

export function incomeIn(
  records: Records,
  slot: string,
  details: IncomeDetails & { ref?: string },
  now: string,
): Decision {
  const amount = tidy(details.amount);
  if (amount === '0') return { code: 'amountRequired' };
  if (!fitsStorage(amount)) return { code: 'amountTooLarge' };
  const label = tidyLabel(details.label ?? '') || undefined;
  if (label && label.length > MAX_LABEL_LENGTH) return { code: 'labelTooLong' };
  const at = typedTime(details.at ?? now, now);
  return isRefusal(at)
    ? at
    : putInSlot(records.income, { type: 'income', slot, amount, at, label, ref: details.ref });
}

/** `besides` is given for a split that the user typed. */
export function splitIn(records: Records, details: SplitDetails, at: string, besides?: string[]): Decision {
  const [newUnits, oldUnits] = [tidy(details.newUnits), tidy(details.oldUnits)];
  const isValid =
    newUnits !== oldUnits && [newUnits, oldUnits].every((units) => signOf(units) > 0 && fitsStorage(units));
  return isValid
    ? putInSlot(records.split, { type: 'split', slot: splitSlot(at), newUnits, oldUnits, at, besides })
    : { code: 'splitInvalid' };
}

/** Makes a trade's splits exactly these, none of them an echo of another. */
export function setSplits(records: Records, splits: readonly Required<SplitDetails>[]): Decision {
  const days = new Set(splits.map(({ at }) => splitSlot(at)));
  const dropped = slotsOf(records.split).filter(({ winner }) => !days.has(winner.slot));
  return allOf([...dropped.map(removalOf), ...splits.map((split) => splitIn(records, split, split.at))]);
}

const slotWithId = (records: readonly TradeRecord<Event>[], id: string | undefined) =>
  slotsOf(records).find((slot) => slot.records[0]!.id === id);

/** A dividend may be paid after the close. An `id` corrects that income, or names a new one so that it counts once. */
export function recordIncome({ id, ...details }: IncomeDetails & { id?: string }): Command {
  return whenIn(['active', 'closed'], ({ records, trade, now, newId }) => {
    const slot = slotWithId(records.income, id)?.winner.slot ?? incomeSlot(id ?? newId());
    const held = slotNamed(records.income, slot)?.winner;
    const limit = trade.activatedAt!;
    const typed = details.at === undefined || details.at === held?.at ? null : typedTime(details.at, now);
    if (typeof typed === 'string' && afterSameMinute(typed, [{ at: limit }]) < limit)
      return { code: 'timeBeforeEntry', limit };
    return incomeIn(records, slot, { ...details, at: details.at ?? held?.at, ref: held?.ref }, now);
  });
}

/** An echo would count again once the split that it repeats was changed or removed, so each such change ends it. */
function endOfEchoes({ split }: Records, exceptSlot?: string): NewRecord[] {
  return splitSlotsOf(split)
    .echoes.filter(({ winner }) => winner.slot !== exceptSlot)
    .flatMap(removalOf);
}

export function recordSplit(details: SplitDetails): Command {
  return whenIn(['active'], (input) => {
    const { records } = input;
    const at = timeOfNewEvent(input, details.at);
    if (isRefusal(at)) return at;
    const slot = splitSlot(at);
    const seen = countedSplits(records.split);
    // Recording the day's split again corrects its ratio, and must not move it past the fills since.
    const held = seen.find((each) => each.slot === slot);
    const besides = seen.filter((each) => each !== held).map((each) => each.slot);
    const decision = splitIn(records, details, held && !details.at ? held.at : at, besides);
    return isRefusal(decision) ? decision : ifStillSound(input, [...decision, ...endOfEchoes(records, slot)]);
  });
}

function removeEvent(input: TradeInput, type: Event, id: string, also: NewRecord[] = []): Decision {
  const slot = slotWithId(input.records[type], id);
  return slot ? ifStillSound(input, [...removalOf(slot), ...also]) : { code: 'fillMissing' };
}

export function removeIncome(id: string): Command {
  return whenIn(['active', 'closed'], (input) => removeEvent(input, 'income', id));
}

export function removeSplit(id: string): Command {
  return whenIn(['active', 'closed'], (input) => removeEvent(input, 'split', id, endOfEchoes(input.records)));
}
