import { type Decimal, exact, toDecimal } from '../amounts';
import { isPositive } from '../plan';
import type { Refusal } from './command';
import { inTimeOrder } from './fill-slots';
import { addsUnits } from './position';
import { type Fill, MAX_NOTE_LENGTH } from './records';

export interface FillDetails {
  price: Decimal;
  quantity: Decimal;
  fee?: Decimal;
  /** Leave out for "now". */
  at?: string;
}

export type FillValues = Pick<Fill, 'price' | 'quantity' | 'fee' | 'at'>;

export function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'code' in value;
}

export function amountsOf(
  { price, quantity, fee = '0' }: FillDetails,
  { mayBeEmpty = false } = {},
): Omit<FillValues, 'at'> | Refusal {
  if (!isPositive(price)) return { code: 'priceNotPositive' };
  if (!mayBeEmpty && !isPositive(quantity)) return { code: 'quantityNotPositive' };
  return { price: toDecimal(exact(price)), quantity: toDecimal(exact(quantity)), fee: toDecimal(exact(fee)) };
}

export function typedTime(at: string, now: string): string | Refusal {
  const instant = new Date(at).toISOString();
  return instant > now ? { code: 'timeInFuture' } : instant;
}

const minuteOf = (instant: string): string => instant.slice(0, 16);

/** Pickers drop the seconds, so a time in the limit's own minute is taken as the limit. */
export function notBefore(
  at: string,
  limit: string,
  code: 'timeBeforeEntry' | 'timeBeforeLastFill',
): string | Refusal {
  if (at >= limit) return at;
  return minuteOf(at) === minuteOf(limit) ? limit : { code, limit };
}

export function closeNoteOf(typed: string | undefined): string | Refusal {
  const note = typed?.trim() ?? '';
  if (!/[^\s\u200b-\u200f\u2060\u2800\u3164]/.test(note)) return { code: 'noteRequired' };
  return note.length > MAX_NOTE_LENGTH ? { code: 'noteTooLong' } : note;
}

/** Follows the fills through time. Returns what is open at the end, or null if it ever goes below 0. */
export function openAfter(fills: readonly Pick<Fill, 'kind' | 'quantity' | 'at'>[]): Decimal | null {
  const entryFirst = (fill: Pick<Fill, 'kind'>): number => Number(fill.kind !== 'entry');
  let open = exact(0);
  for (const fill of [...fills].sort((a, b) => entryFirst(a) - entryFirst(b) || inTimeOrder(a, b))) {
    open = addsUnits(fill) ? open.plus(fill.quantity) : open.minus(fill.quantity);
    if (open.lt(0)) return null;
  }
  return toDecimal(open);
}
