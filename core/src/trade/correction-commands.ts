import type { Price } from '../amounts';
import { isBeyond, isPositive } from '../plan';
import { type Command, type Decision, type Refusal, type TradeInput, isRefusal, whenIn } from './command';
import { changedFill, fillIfChanged, ifStillSound } from './fill-changes';
import type { SizeAnswer } from './fill-commands';
import { type FillDetails, amountsOf, closeNoteOf, isForeign, termsForEntry } from './fill-rules';
import { type CountedFill, addsUnits, closingSlotOf, needsEntry } from './fill-slots';
import { afterSameMinute, typedTime } from './fill-times';
import { invalidPlan } from './plan-commands';
import { hasPlan } from './trade';

const WITH_FILLS = ['active', 'closed'] as const;

function onFill(executionId: string, command: (input: TradeInput, found: CountedFill) => Decision): Command {
  return whenIn(WITH_FILLS, (input) => {
    const found = input.counted.fills.find(({ id }) => id === executionId);
    return found ? command(input, found) : { code: 'fillMissing' };
  });
}

function correctedTime({ counted, now }: TradeInput, found: CountedFill, typed: string): string | Refusal {
  const time = typedTime(typed, now);
  if (isRefusal(time)) return time;
  const fills = counted.fills.map(({ fill }) => fill);
  const at = afterSameMinute(time, fills.slice(0, counted.fills.indexOf(found)));
  const [entry, next] = fills;
  if (found.fill !== entry) return at < entry!.at ? { code: 'timeBeforeEntry', limit: entry!.at } : at;
  return next && at > next.at ? { code: 'entryAfterFill', limit: next.at } : at;
}

/** The price and the quantity are as traded, before any later split. */
export function correctFill(executionId: string, change: Partial<FillDetails> & SizeAnswer): Command {
  return onFill(executionId, (input, found) => {
    const { fill } = found;
    const { price = fill.price, quantity = fill.quantity, fee = fill.fee, rate = fill.rate } = change;
    const amounts = amountsOf(
      { price, quantity, fee, rate },
      { adds: addsUnits(fill), mayBeEmpty: fill.quantity === '0', needsRate: isForeign(input.trade) },
    );
    if (isRefusal(amounts)) return amounts;
    const at =
      change.at === undefined || change.at === fill.at ? fill.at : correctedTime(input, found, change.at);
    if (isRefusal(at)) return at;

    const isResized = fill.terms && amounts.quantity !== fill.quantity;
    const terms = isResized
      ? termsForEntry(fill.terms!, amounts.quantity, change.isWholePosition)
      : fill.terms;
    const corrected = (fixed: typeof fill.terms): Decision =>
      ifStillSound(input, fillIfChanged(input.trade, found, { ...amounts, at, terms: fixed }));
    if (!isRefusal(terms)) return corrected(terms);
    // A correction that cannot be made at all is refused before anything is asked about it.
    const unanswered = corrected(fill.terms);
    return isRefusal(unanswered) ? unanswered : terms;
  });
}

/** Undoes a fill. Removing the entry, while the trade has nothing else, returns it to planned. */
export function removeFill(executionId: string): Command {
  return onFill(executionId, (input, found) => {
    const { records, counted, trade } = input;
    const isRequired =
      found.fill.kind === 'entry'
        ? counted.fills.length > 1 || needsEntry(records)
        : found.fill.slot === closingSlotOf(records);
    return isRequired
      ? { code: 'fillRequired' }
      : ifStillSound(input, [changedFill(trade, found, { removed: true })]);
  });
}

/** Records the quantities that the fold settled on after a merge, which clears those flags. */
export function keepMergedQuantities(): Command {
  return whenIn(WITH_FILLS, ({ counted: { fills, closing }, trade }) =>
    fills
      .filter(({ fill, quantity }) => quantity !== fill.quantity)
      .map((each) =>
        changedFill(trade, each, {
          quantity: each.quantity,
          removed: each.quantity === '0' && each !== closing,
        }),
      ),
  );
}

/** For a trade that was closed by two devices' exits adding up, and so has no note. */
export function addCloseNote(typed: string): Command {
  return whenIn(['closed'], ({ trade, counted }) => {
    if (trade.closeNote !== null) return { code: 'wrongState', state: 'closed' };
    const note = closeNoteOf(typed);
    if (isRefusal(note)) return note;
    const closing = counted.closing!;
    return [
      changedFill(trade, closing, { note, corrects: undefined }),
      { type: 'closed', slot: closing.fill.slot },
    ];
  });
}

/** Gives a trade with no plan the stop that it was entered with, and so its R. `stop` is in today's units. */
export function giveStop(stop: Price): Command {
  return whenIn(WITH_FILLS, ({ trade, counted }) => {
    if (hasPlan(trade)) return { code: 'hasPlan' };
    if (!isPositive(stop)) return invalidPlan({ field: 'stop', code: 'notPositive' });
    const entry = counted.fills[0]!;
    const initialStop = counted.restating.storedLevel(stop);
    if (!isBeyond(trade.direction, entry.fill.price, initialStop)) {
      return invalidPlan({
        field: 'stop',
        code: initialStop === entry.fill.price ? 'stopAtEntry' : 'stopWrongSide',
      });
    }
    // Adding what was never known corrects nothing.
    return fillIfChanged(trade.basis === 'stop' ? trade : undefined, entry, {
      terms: { ...entry.fill.terms!, initialStop },
    });
  });
}
