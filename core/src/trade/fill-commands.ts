import { exact } from '../amounts';
import { type Command, type NewRecord, type Refusal, type TradeInput, whenIn } from './command';
import {
  type FillDetails,
  amountsOf,
  closeNoteOf,
  isRefusal,
  notBefore,
  openAfter,
  typedTime,
} from './fill-rules';
import { nextCounter } from './fill-slots';
import { termsOf } from './plan-commands';
import { CLOSE_SLOT, ENTRY_SLOT, type Fill, ownSlot, recordsOf, targetSlot } from './records';
import type { Trade } from './trade';

type FillPlace = Pick<Fill, 'slot' | 'kind' | 'target'>;

export interface ExitDetails extends FillDetails {
  /** Required when the exit takes the last unit. */
  note?: string;
}

/** Names a fill before it is made, so that sending it twice records it once. */
interface Once {
  fillId?: string;
}

function lastFillTime(trade: Trade): string {
  return trade.executions.reduce((latest, { at }) => (at > latest ? at : latest), '');
}

function timeOf({ trade, now }: TradeInput, typed: string | undefined, closes: boolean): string | Refusal {
  const last = lastFillTime(trade);
  if (typed === undefined) return now > last ? now : last;

  const at = typedTime(typed, now);
  if (isRefusal(at)) return at;
  const sinceEntry = notBefore(at, trade.activatedAt ?? '', 'timeBeforeEntry');
  return closes && !isRefusal(sinceEntry) ? notBefore(at, last, 'timeBeforeLastFill') : sinceEntry;
}

function newFill(input: TradeInput, place: FillPlace, details: FillDetails, closes = false) {
  const amounts = amountsOf(details, { mayBeEmpty: place.kind === 'targetExit' });
  if (isRefusal(amounts)) return amounts;
  const at = timeOf(input, details.at, closes);
  if (isRefusal(at)) return at;
  const counter = nextCounter(input.log, place.slot);
  return { type: 'fill', ...place, counter, removed: false, ...amounts, at } as const;
}

function exit(input: TradeInput, place: FillPlace, details: ExitDetails): NewRecord[] | Refusal {
  const { openQuantity, executions } = input.trade;
  if (exact(details.quantity).gt(openQuantity)) return { code: 'exitTooLarge', openQuantity };

  const closes = exact(details.quantity).eq(openQuantity);
  const fill = newFill(
    input,
    closes && !place.target ? { slot: CLOSE_SLOT, kind: 'close' } : place,
    details,
    closes,
  );
  if (isRefusal(fill)) return fill;
  if (!closes) {
    // Only a typed time can put an exit before its units; a merge that did so must not block every exit.
    const isTooEarly = details.at !== undefined && openAfter([...executions, fill]) === null;
    return isTooEarly ? { code: 'exitBeforeUnits' } : [fill];
  }
  const note = closeNoteOf(details.note);
  if (isRefusal(note)) return note;
  return [
    { ...fill, note },
    { type: 'closed', slot: fill.slot },
  ];
}

function once({ fillId }: Once, record: (input: TradeInput, slot: string) => NewRecord[] | Refusal): Command {
  return whenIn(['active'], (input) => {
    const slot = ownSlot(fillId ?? input.newId());
    return recordsOf(input.log, 'fill').some((fill) => fill.slot === slot) ? [] : record(input, slot);
  });
}

/** With no details, fills the planned quantity at the planned entry, now. */
export function activate(details: Partial<FillDetails> = {}): Command {
  return whenIn(['planned'], (input) => {
    const { price = input.trade.entry, quantity = input.trade.quantity } = details;
    const fill = newFill(input, { slot: ENTRY_SLOT, kind: 'entry' }, { ...details, price, quantity });
    return isRefusal(fill)
      ? fill
      : [{ ...fill, terms: { ...termsOf(input.trade), fixedAt: input.updatedAt } }];
  });
}

export function scaleIn(details: FillDetails & Once): Command {
  return once(details, (input, slot) => {
    const fill = newFill(input, { slot, kind: 'scaleIn' }, details);
    return isRefusal(fill) ? fill : [fill];
  });
}

export function partialExit(details: ExitDetails & Once): Command {
  return once(details, (input, slot) => exit(input, { slot, kind: 'partialExit' }, details));
}

/** Sells the target's units, at its price unless another is given. */
export function markHit(targetId: string, details: Partial<Omit<ExitDetails, 'quantity'>> = {}): Command {
  return whenIn(['active'], (input) => {
    const found = input.trade.targets.find(({ id }) => id === targetId);
    if (!found) return { code: 'targetMissing' };
    if (found.hitAt) return { code: 'targetAlreadyHit' };
    const { id, price, weightPct, quantity } = found;
    const place = { slot: targetSlot(id), kind: 'targetExit', target: { id, price, weightPct } } as const;
    return exit(input, place, { ...details, price: details.price ?? price, quantity });
  });
}

export function closeTrade(details: Omit<ExitDetails, 'quantity'>): Command {
  return whenIn(['active'], (input) =>
    exit(input, { slot: CLOSE_SLOT, kind: 'close' }, { ...details, quantity: input.trade.openQuantity }),
  );
}
