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
import { type CountedFill, countFills, nextCounter } from './fill-slots';
import { type Fill, recordsOf } from './records';
import type { Trade } from './trade';

/** A closed trade is read-only, except to mend what a merge flagged. */
export function canCorrectFills(trade: Pick<Trade, 'state' | 'flags'>): boolean {
  return trade.state === 'active' || trade.flags.length > 0;
}

function whenCorrectable(command: (input: TradeInput) => NewRecord[] | Refusal): Command {
  return whenIn(['active', 'closed'], (input) =>
    canCorrectFills(input.trade) ? command(input) : { code: 'wrongState', state: input.trade.state },
  );
}

function onFill(
  executionId: string,
  command: (input: TradeInput, fill: Fill, others: Fill[]) => NewRecord[] | Refusal,
): Command {
  return whenCorrectable((input) => {
    const { fills } = countFills(input.log);
    const found = fills.find(({ first }) => first.id === executionId);
    if (!found) return { code: 'fillMissing' };
    const others = fills.filter((other) => other !== found).map(({ fill }) => fill);
    return command(input, found.fill, others);
  });
}

function corrected({ log }: TradeInput, fill: Fill, change: Partial<Fill>): Fill {
  return { ...fill, ...change, counter: nextCounter(log, fill.slot) };
}

/** A flagged trade is exempt: its fills do not add up until the last of them is mended. */
function balanceRefusal({ trade }: TradeInput, fills: readonly Fill[]): Refusal | null {
  if (trade.state !== 'active') return null;
  const open = openAfter(fills);
  if (open === null) return { code: 'exitBeforeUnits' };
  return open === '0' ? { code: 'wouldEmptyPosition' } : null;
}

function correctedTime(
  { trade, now }: TradeInput,
  fill: Fill,
  others: Fill[],
  typed: string,
): string | Refusal {
  const at = typedTime(typed, now);
  if (isRefusal(at)) return at;
  if (fill.kind !== 'entry') return notBefore(at, trade.activatedAt ?? '', 'timeBeforeEntry');
  const next = others[0];
  return next && at > next.at ? { code: 'entryAfterFill', limit: next.at } : at;
}

export function correctFill(executionId: string, change: Partial<FillDetails>): Command {
  return onFill(executionId, (input, fill, others) => {
    const { price = fill.price, quantity = fill.quantity, fee = fill.fee } = change;
    const amounts = amountsOf({ price, quantity, fee }, { mayBeEmpty: fill.quantity === '0' });
    if (isRefusal(amounts)) return amounts;
    const keepsTime = change.at === undefined || change.at === fill.at;
    const at = keepsTime ? fill.at : correctedTime(input, fill, others, change.at!);
    if (isRefusal(at)) return at;
    if (JSON.stringify({ ...fill, ...amounts, at }) === JSON.stringify(fill)) return [];

    const record = corrected(input, fill, { ...amounts, at });
    return balanceRefusal(input, [...others, record]) ?? [record];
  });
}

/** Undoes a fill. Removing the entry, while it is the only fill, returns the trade to planned. */
export function removeFill(executionId: string): Command {
  return onFill(executionId, (input, fill, others) => {
    const removal = [corrected(input, fill, { removed: true })];
    if (fill.kind === 'entry') return others.length > 0 ? { code: 'fillRequired' } : removal;
    if (fill.slot === recordsOf(input.log, 'closed')[0]?.slot) return { code: 'fillRequired' };
    return balanceRefusal(input, others) ?? removal;
  });
}

/** Records the quantities that the fold settled on after a merge, which clears those flags. */
export function keepMergedQuantities(): Command {
  return whenCorrectable((input) => {
    const { fills, closing } = countFills(input.log);
    const settle = (counted: CountedFill): Fill =>
      corrected(input, counted.fill, {
        quantity: counted.quantity,
        removed: counted.quantity === '0' && counted !== closing,
      });
    return fills.filter(({ fill, quantity }) => quantity !== fill.quantity).map(settle);
  });
}

/** For a trade that was closed by two devices' exits adding up, and so has no note. */
export function addCloseNote(typed: string): Command {
  return whenIn(['closed'], (input) => {
    if (input.trade.closeNote !== null) return { code: 'wrongState', state: 'closed' };
    const note = closeNoteOf(typed);
    if (isRefusal(note)) return note;
    const { fill } = countFills(input.log).closing!;
    return [corrected(input, fill, { note }), { type: 'closed', slot: fill.slot }];
  });
}
