import { z } from 'zod';

export const MAX_TICKER_LENGTH = 20;

/** What may be stored. It is looser than `tickerProblem`, so that every stored trade still opens. */
export const tickerSchema = z
  .string()
  .min(1, 'must not be empty')
  .max(MAX_TICKER_LENGTH, `must be at most ${MAX_TICKER_LENGTH} characters`)
  .regex(/^[^\u0000-\u001f\u007f]*$/, 'must be on one line');

const PLAIN_ASCII = /^[ -~]*$/;
// Controls and direction overrides, marks that stack, line breaks, and letters that draw nothing.
const HIDDEN = /[\p{Cc}\p{Cf}\p{Cs}\p{M}\p{Zl}\p{Zp}\u115f\u1160\u2800\u3164\uffa0]/gu;

export function normalizeTicker(typed: string): string {
  return typed.trim().toUpperCase().normalize('NFC');
}

/** A stored ticker as it is safe to show: with U+202E before it, "LPAA" would read as "AAPL". */
export function harmlessTicker(stored: string): string {
  if (PLAIN_ASCII.test(stored)) return stored;
  return stored.normalize('NFC').replace(HIDDEN, '').trim() || '?';
}

export type TickerCode = 'required' | 'tickerInvalid' | 'tickerHidden';

/** Why a newly typed ticker is refused. */
export function tickerProblem(typed: string): TickerCode | null {
  const ticker = normalizeTicker(typed);
  if (ticker === '') return 'required';
  if (!tickerSchema.safeParse(ticker).success) return 'tickerInvalid';
  return harmlessTicker(ticker) === ticker ? null : 'tickerHidden';
}
