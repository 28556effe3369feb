import {
  type Decimal,
  MAX_DECIMALS,
  type Money,
  type Price,
  exact,
  fitsDigitLimits,
  roundTo,
  signOf,
  toDecimal,
  toMoney,
} from '../amounts';
import { type FeeRule, feeUnder, perUnitRisk, riskPctOf } from '../plan';
import type { Refusal } from './command';
import { addsUnits, inTimeOrder } from './fill-slots';
import { type Fill, MAX_NOTE_LENGTH, type TermFields, isSized } from './records';
import type { Restating } from './splits';

export interface FillDetails {
  price: Price;
  quantity: Decimal;
  /** Negative for a rebate. */
  fee?: Money;
  rate?: Decimal;
  /** Leave out for "now". */
  at?: string;
  /** Gives the fee where none was typed. */
  usualFee?: FeeRule;
}

export type FillAmounts = Pick<Fill, 'price' | 'quantity' | 'fee' | 'rate'>;

/** In the one spelling that is stored. */
export const tidy = (value: Decimal): Decimal => toDecimal(exact(value));

export const fitsStorage = (value: Decimal): boolean => fitsDigitLimits(value.replace('-', ''));

export const isForeign = ({
  currency,
  priceCurrency = currency,
}: Pick<TermFields, 'currency' | 'priceCurrency'>): boolean => priceCurrency !== currency;

interface FillKind {
  adds: boolean;
  /** A target with no units can be hit. */
  mayBeEmpty?: boolean;
  needsRate: boolean;
}

export function amountsOf(
  details: FillDetails,
  { adds, mayBeEmpty, needsRate }: FillKind,
): FillAmounts | Refusal {
  const [price, quantity] = [tidy(details.price), tidy(details.quantity)];
  // An exit at 0 is a write-off.
  if (signOf(price) < (adds ? 1 : 0)) return { code: 'priceNotPositive' };
  if (signOf(quantity) < (mayBeEmpty ? 0 : 1)) return { code: 'quantityNotPositive' };
  const rate = needsRate ? tidy(details.rate ?? '0') : undefined;
  if (rate && signOf(rate) < 1) return { code: 'rateRequired' };

  const usualFee = details.usualFee ? feeUnder(details.usualFee, { price, quantity, rate }) : '0';
  const fee = details.fee === undefined ? usualFee : tidy(details.fee);
  return [price, quantity, fee, rate ?? '1'].every(fitsStorage)
    ? { price, quantity, fee, rate }
    : { code: 'amountTooLarge' };
}

export function closeNoteOf(typed: string | undefined): string | Refusal {
  const note = typed?.trim() ?? '';
  if (!/[^\s\u200b-\u200f\u2060\u2800\u3164]/.test(note)) return { code: 'noteRequired' };
  return note.length > MAX_NOTE_LENGTH ? { code: 'noteTooLong' } : note;
}

type Moved = Pick<Fill, 'kind' | 'quantity' | 'at' | 'order'>;

/** Follows the fills through time. Returns what is open at the end, or null if it ever goes below 0. */
export function openAfter(fills: readonly Moved[], restating: Restating): Decimal | null {
  const entryFirst = (fill: Moved): number => Number(fill.kind !== 'entry');
  let open = exact('0');
  for (const fill of [...fills].sort((a, b) => entryFirst(a) - entryFirst(b) || inTimeOrder(a, b))) {
    const units = restating.units(fill.quantity, fill.at);
    open = addsUnits(fill) ? open.plus(units) : open.minus(units);
    if (open.isNegative() && roundTo(open, MAX_DECIMALS) !== '0') return null;
  }
  return roundTo(open, MAX_DECIMALS);
}

const SIZE_TOLERANCE = '0.1';

export function isFarFromPlan(planned: Decimal, quantity: Decimal): boolean {
  return exact(quantity).minus(planned).abs().gt(exact(planned).times(SIZE_TOLERANCE));
}

/**
 * The terms under an entry of this quantity. If that is the whole position 1R follows it, or else a full
 * stop-out would read as a fraction of 1R.
 */
export function termsForEntry<Terms extends TermFields>(
  terms: Terms,
  quantity: Decimal,
  isWholePosition: boolean | undefined,
): Terms | Refusal {
  if (!isSized(terms) || !isFarFromPlan(terms.quantity, quantity) || isWholePosition === false) return terms;
  if (!isWholePosition) return { code: 'sizeQuestion', planned: terms.quantity };
  const distance = perUnitRisk({ entry: terms.entry, stop: terms.initialStop });
  const riskAmount = toMoney(distance.times(quantity), terms.rate ?? '1');
  return {
    ...terms,
    quantity,
    riskAmount,
    riskPct: riskPctOf(riskAmount, terms.accountSize),
    sizedBy: 'quantity',
  };
}
