import { type Decimal, MAX_DECIMALS, exact, roundTo } from '../amounts';
import { compareText, oldestFirst } from './envelope';
import type { Records } from './read-records';
import { ENTRY_SLOT, type ExecutionKind, type Fill, isSized } from './records';
import { type Slot, slotsOf, valuesOf } from './slots';
import { countedSplits } from './split-slots';
import { Restating } from './splits';

/** One execution: the record that counts in a slot, under the id of the slot's first record. */
export interface CountedFill {
  id: string;
  slot: Slot<Fill>;
  fill: Fill;
  /** As traded. It is the recorded quantity, unless a merge made the exits differ from the position. */
  quantity: Decimal;
}

export interface CountedFills {
  slots: Slot<Fill>[];
  /** The entry, then by time. Empty before Activate. */
  fills: CountedFill[];
  /** The exit that closed the trade, if it is closed. */
  closing: CountedFill | null;
  restating: Restating;
}

export function addsUnits({ kind }: { kind: ExecutionKind }): boolean {
  return kind === 'entry' || kind === 'scaleIn';
}

type Timed = Pick<Fill, 'at' | 'kind' | 'order'>;

const placeInInstant = (fill: Timed): number =>
  fill.order ?? (addsUnits(fill) ? -1 : Number.MAX_SAFE_INTEGER);

/** At one instant, units are added before they are sold, unless the fills say otherwise. */
export function inTimeOrder(a: Timed, b: Timed): number {
  return compareText(a.at, b.at) || placeInInstant(a) - placeInInstant(b);
}

/** Only where the fold would otherwise put the fills of one instant in an order that changes what an exit booked. */
export function ordersOf(fills: readonly { adds: boolean; at: string }[]): (number | undefined)[] {
  const mixed = new Set(
    fills
      .filter(({ adds, at }, index) => adds && fills[index - 1]?.at === at && !fills[index - 1]!.adds)
      .map(({ at }) => at),
  );
  return fills.map(({ at }, index) => (mixed.has(at) ? index : undefined));
}

function counted(slot: Slot<Fill>, evenIfRemoved: boolean): CountedFill | null {
  const fill =
    slot.winner.removed && evenIfRemoved ? slot.records.filter(({ removed }) => !removed).pop() : slot.winner;
  return fill && !fill.removed ? { id: slot.records[0]!.id, slot, fill, quantity: fill.quantity } : null;
}

/** Limits each exit to what the earlier ones left. The closing exit takes any rest. Returns whether none is open. */
function balance(
  fills: readonly CountedFill[],
  closing: CountedFill | undefined,
  restating: Restating,
): boolean {
  const unitsOf = ({ quantity, fill }: CountedFill) => restating.units(quantity, fill.at);
  let open = exact('0');
  for (const each of fills) if (addsUnits(each.fill)) open = open.plus(unitsOf(each));
  for (const exit of fills) {
    if (addsUnits(exit.fill)) continue;
    const left = open.minus(unitsOf(exit));
    const isDust = restating.isNeeded && roundTo(left, MAX_DECIMALS) === '0';
    const isOversold = left.isNegative() && !left.isZero() && !isDust;
    if (isOversold) exit.quantity = restating.tradedUnits(open, exit.fill.at);
    open = isOversold || isDust ? exact('0') : left;
  }
  if (open.isZero()) return true;
  if (closing) closing.quantity = restating.tradedUnits(unitsOf(closing).plus(open), closing.fill.at);
  return closing !== undefined;
}

export function lastExitOf(fills: readonly CountedFill[]): CountedFill | null {
  return fills.filter(({ fill, quantity }) => !addsUnits(fill) && quantity !== '0').pop() ?? null;
}

export function closingSlotOf({ closed }: Records): string | undefined {
  return (closed.filter(({ replaces }) => replaces).pop() ?? closed[0])?.slot;
}

/** Income and splits need a position, and a trade with no plan has nothing to return to. */
export function needsEntry({ plan, income, split }: Records): boolean {
  return !isSized(plan[plan.length - 1]!) || valuesOf(income).length + valuesOf(split).length > 0;
}

const NO_SPLITS = new Restating([]);

export function countFills(records: Records): CountedFills {
  const slots = slotsOf(records.fill);
  const closingSlot = closingSlotOf(records);

  // Closed is one-way, and no fill stands without its entry: another device's removal undoes neither.
  const later: CountedFill[] = [];
  let entrySlot: Slot<Fill> | undefined;
  for (const slot of slots) {
    const name = slot.winner.slot;
    if (name === ENTRY_SLOT) entrySlot = slot;
    const fill = name === ENTRY_SLOT ? null : counted(slot, name === closingSlot);
    if (fill) later.push(fill);
  }
  later.sort((a, b) => inTimeOrder(a.fill, b.fill) || oldestFirst(a.slot.records[0]!, b.slot.records[0]!));
  const entry =
    entrySlot && counted(entrySlot, entrySlot.winner.removed && (later.length > 0 || needsEntry(records)));
  if (!entry) return { slots, fills: [], closing: null, restating: NO_SPLITS };

  const fills = [entry, ...later];
  const restating = records.split.length > 0 ? new Restating(countedSplits(records.split)) : NO_SPLITS;
  const marked = later.find(({ fill }) => fill.slot === closingSlot && !addsUnits(fill));
  const isFlat = balance(fills, marked, restating);
  return { slots, fills, closing: marked ?? (isFlat ? lastExitOf(fills) : null), restating };
}
