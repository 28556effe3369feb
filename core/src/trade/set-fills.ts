import type { Decimal, Money, Price } from '../amounts';
import { type CommandInput, type Decision, type Refusal, isRefusal } from './command';
import { compareText } from './envelope';
import { type FillChange, changedFill, fillIfChanged } from './fill-changes';
import { type FillAmounts, amountsOf, closeNoteOf, fitsStorage, isForeign, openAfter } from './fill-rules';
import { type CountedFill, closingSlotOf, ordersOf } from './fill-slots';
import { typedTime } from './fill-times';
import {
  ENTRY_SLOT,
  type ExecutionKind,
  type NewRecord,
  type PlannedTarget,
  type Terms,
  ownSlot,
  targetSlot,
} from './records';
import { nextInSlot, slotNamed } from './slots';
import type { Restating } from './splits';

/** One fill of a whole list, as traded. */
export interface FillEdit {
  /** The execution that it stands for. Left out for a new one. */
  id?: string;
  /** An importer's key for the row that it came from. */
  ref?: string;
  adds: boolean;
  price: Price;
  quantity: Decimal;
  fee?: Money;
  rate?: Decimal;
  at: string;
  /** The target that a new exit hit. */
  target?: PlannedTarget;
}

interface Wanted extends FillAmounts, Pick<FillEdit, 'ref' | 'adds' | 'at' | 'target'> {
  held: CountedFill | undefined;
}

function wantedFill(edit: FillEdit, { folded, now }: CommandInput, terms: Terms): Wanted | Refusal {
  const held = edit.id === undefined ? undefined : folded?.counted.fills.find(({ id }) => id === edit.id);
  if (edit.id !== undefined && !held) return { code: 'fillMissing' };
  const amounts = amountsOf(
    { ...edit, rate: edit.rate ?? held?.fill.rate ?? folded?.trade.latestRate },
    {
      adds: edit.adds,
      mayBeEmpty: (held?.fill.target ?? edit.target) !== undefined,
      needsRate: isForeign(terms),
    },
  );
  if (isRefusal(amounts)) return amounts;
  const at = edit.at === held?.fill.at ? edit.at : typedTime(edit.at, now);
  return isRefusal(at)
    ? at
    : {
        ...amounts,
        at,
        adds: edit.adds,
        ref: edit.ref ?? held?.fill.ref,
        target: edit.adds ? undefined : (held?.fill.target ?? edit.target),
        held,
      };
}

function kindOf({ adds, target }: Wanted, isFirst: boolean, closes: boolean): ExecutionKind {
  if (adds) return isFirst ? 'entry' : 'scaleIn';
  if (target) return 'targetExit';
  return closes ? 'close' : 'partialExit';
}

export interface WholeFills {
  fills: readonly FillEdit[];
  terms: Terms;
  restating: Restating;
  /** Required if the fills leave nothing open. */
  closeNote: string | undefined;
}

/** The records that make a trade's fills exactly these. A closed trade must stay flat. */
export function setFills(input: CommandInput, { fills, terms, restating, closeNote }: WholeFills): Decision {
  const { trade, records, counted } = input.folded ?? {};
  const read = fills.map((edit) => wantedFill(edit, input, terms));
  const refusal = read.find(isRefusal);
  if (refusal) return refusal;
  const wanted = (read as Wanted[]).sort((a, b) => compareText(a.at, b.at));
  if (!wanted[0]?.adds) return { code: wanted[0] ? 'exitBeforeUnits' : 'fillRequired' };

  const moves = wanted.map((fill, order) => ({ ...fill, order, kind: kindOf(fill, order === 0, false) }));
  const open = openAfter(moves, restating);
  if (open === null) return { code: 'exitBeforeUnits' };
  if (!fitsStorage(open)) return { code: 'amountTooLarge' };
  if (open !== '0' && trade?.state === 'closed') return { code: 'mustNetToZero', openQuantity: open };
  const closing = open === '0' ? wanted.filter(({ quantity }) => quantity !== '0').pop() : undefined;
  const note = closing && closeNoteOf(closeNote);
  if (isRefusal(note)) return note;

  const unclaimed = new Map(counted?.fills.map((each) => [each.fill.slot, each]));
  const orders = ordersOf(wanted);
  const written: NewRecord[] = [];
  wanted.forEach((fill, index) => {
    const { held, adds, ...values } = fill;
    const kind = kindOf(fill, index === 0, fill === closing);
    const keepsSlot =
      held && held.fill.slot !== ENTRY_SLOT && unclaimed.has(held.fill.slot) && !(adds && held.fill.target);
    const slot =
      index === 0
        ? ENTRY_SLOT
        : keepsSlot
          ? held.fill.slot
          : fill.target
            ? targetSlot(fill.target.id)
            : ownSlot(fill.ref ?? input.newId());
    const change = {
      ...values,
      kind,
      order: orders[index],
      note: fill === closing ? note : undefined,
    } satisfies FillChange;
    const whole = index === 0 ? { ...change, terms } : change;

    const current = unclaimed.get(slot);
    unclaimed.delete(slot);
    if (current) written.push(...fillIfChanged(trade, current, whole));
    else {
      const next = nextInSlot(records && slotNamed(records.fill, slot));
      written.push({
        type: 'fill',
        slot,
        ...next,
        removed: false,
        corrects: trade?.state === 'closed' || undefined,
        ...whole,
      });
    }
    const marked = records && closingSlotOf(records);
    if (fill === closing && slot !== marked)
      written.push({ type: 'closed', slot, replaces: marked ? true : undefined });
  });
  return [
    ...written,
    ...Array.from(unclaimed.values(), (left) => changedFill(trade, left, { removed: true })),
  ];
}
