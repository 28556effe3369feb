import { compareDecimals, exact, toDecimal } from '../amounts';
import { type Command, type Decision, type Refusal, type TradeInput, isRefusal, whenIn } from './command';
import {
  type FillDetails,
  amountsOf,
  closeNoteOf,
  fitsStorage,
  isForeign,
  openAfter,
  termsForEntry,
} from './fill-rules';
import { addsUnits } from './fill-slots';
import { latestOf, timeOfNewEvent } from './fill-times';
import { termsOf } from './plan-versions';
import { CLOSE_SLOT, ENTRY_SLOT, type Fill, type NewRecord, ownSlot, targetSlot } from './records';
import { nextInSlot, slotNamed } from './slots';
import { hasPlan } from './trade';

type FillPlace = Pick<Fill, 'slot' | 'kind' | 'target' | 'oneTap'>;

export interface ExitDetails extends FillDetails {
  /** Required when the exit takes the last unit. */
  note?: string;
}

export interface SizeAnswer {
  /** Where the entry is far from the planned quantity: true if 1R follows it, false if the rest comes later. */
  isWholePosition?: boolean;
}

/** Names a fill before it is made, so that sending it twice records it once. */
interface Once {
  fillId?: string;
}

function oneTapIn({ price, quantity, fee, rate, at, note }: Partial<ExitDetails>): true | undefined {
  return [price, quantity, fee, rate, at, note].every((typed) => typed === undefined) || undefined;
}

function newFill(input: TradeInput, place: FillPlace, details: FillDetails): NewRecord<'fill'> | Refusal {
  const { trade, records } = input;
  const amounts = amountsOf(
    { ...details, rate: details.rate ?? trade.latestRate },
    { adds: addsUnits(place), mayBeEmpty: place.kind === 'targetExit', needsRate: isForeign(trade) },
  );
  if (isRefusal(amounts)) return amounts;
  const at = timeOfNewEvent(input, details.at);
  if (isRefusal(at)) return at;
  // A new fill is typed in today's units, which did not exist before the split.
  const split = latestOf(trade.splits);
  if (split && at < split.at) return { code: 'timeBeforeSplit', limit: split.at };
  return {
    type: 'fill',
    ...place,
    ...nextInSlot(slotNamed(records.fill, place.slot)),
    removed: false,
    ...amounts,
    at,
  };
}

function exit(input: TradeInput, place: FillPlace, details: ExitDetails): Decision {
  const { trade, counted } = input;
  const { openQuantity } = trade;
  const excess = compareDecimals(details.quantity, openQuantity);
  if (excess > 0) return { code: 'exitTooLarge', openQuantity };

  const closes = excess === 0;
  const fill = newFill(input, closes && !place.target ? { slot: CLOSE_SLOT, kind: 'close' } : place, details);
  if (isRefusal(fill)) return fill;
  if (!closes) {
    // Only a typed time can put an exit before its units; a merge that did so must not block every exit.
    const fills = [...counted.fills.map((each) => ({ ...each.fill, quantity: each.quantity })), fill];
    const isTooEarly = details.at !== undefined && openAfter(fills, counted.restating) === null;
    return isTooEarly ? { code: 'exitBeforeUnits' } : [fill];
  }
  const { at: limit } = latestOf(trade.executions)!;
  if (fill.at < limit) return { code: 'timeBeforeLastFill', limit };
  const note = closeNoteOf(details.note);
  if (isRefusal(note)) return note;
  return [
    { ...fill, note },
    { type: 'closed', slot: fill.slot },
  ];
}

function once({ fillId }: Once, record: (input: TradeInput, slot: string) => Decision): Command {
  return whenIn(['active'], (input) => {
    const slot = ownSlot(fillId ?? input.newId());
    return input.records.fill.some((fill) => fill.slot === slot) ? [] : record(input, slot);
  });
}

/** With no details, fills the planned quantity at the planned entry, now. */
export function activate(details: Partial<FillDetails> & SizeAnswer = {}): Command {
  return whenIn(['planned'], (input) => {
    if (!hasPlan(input.trade)) return { code: 'planRequired' };
    const { price = input.trade.entry, quantity = input.trade.quantity } = details;
    const place = { slot: ENTRY_SLOT, kind: 'entry', oneTap: oneTapIn(details) } as const;
    const fill = newFill(input, place, { ...details, price, quantity });
    if (isRefusal(fill)) return fill;
    const terms = termsForEntry(termsOf(input.plan.fixed), fill.quantity, details.isWholePosition);
    return isRefusal(terms) ? terms : [{ ...fill, terms: { ...terms, fixedAt: input.updatedAt } }];
  });
}

export function scaleIn(details: FillDetails & Once): Command {
  return once(details, (input, slot) => {
    const fill = newFill(input, { slot, kind: 'scaleIn' }, details);
    if (isRefusal(fill)) return fill;
    // The whole position must fit in the one exit that closes it.
    const open = toDecimal(exact(input.trade.openQuantity).plus(fill.quantity));
    return fitsStorage(open) ? [fill] : { code: 'amountTooLarge' };
  });
}

export function partialExit(details: ExitDetails & Once): Command {
  return once(details, (input, slot) => exit(input, { slot, kind: 'partialExit' }, details));
}

/** Sells the target's units, at its price unless another is given. */
export function markHit(targetId: string, details: Partial<Omit<ExitDetails, 'quantity'>> = {}): Command {
  return whenIn(['active'], (input) => {
    const shown = input.trade.targets.find(({ id }) => id === targetId);
    if (!shown) return { code: 'targetMissing' };
    if (shown.hitAt) return { code: 'targetAlreadyHit' };
    const target = { ...input.plan.targets.find(({ id }) => id === targetId)!, place: shown.order };
    const place = {
      slot: targetSlot(targetId),
      kind: 'targetExit',
      target,
      oneTap: oneTapIn(details),
    } as const;
    return exit(input, place, { ...details, price: details.price ?? shown.price, quantity: shown.quantity });
  });
}

export function closeTrade(details: Omit<ExitDetails, 'quantity'>): Command {
  return whenIn(['active'], (input) =>
    exit(input, { slot: CLOSE_SLOT, kind: 'close' }, { ...details, quantity: input.trade.openQuantity }),
  );
}
