import { z } from 'zod';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS, exact, toDecimal, trimZeros } from './decimal';

/** An amount that people enter, in the one spelling that is stored and sent. */
export const amountSchema = z
  .string()
  .regex(
    /^(?:0|[1-9]\d{0,14})(?:\.\d{0,17}[1-9])?$/,
    `must be a plain decimal of at most ${MAX_WHOLE_DIGITS} whole digits and ${MAX_DECIMALS} decimals`,
  );

export const positiveAmountSchema = amountSchema.refine((value) => value !== '0', 'must be above 0');

/** A product of amounts, such as the risk amount, may have more decimals than either. */
export const derivedAmountSchema = z
  .string()
  .regex(/^(?:0|[1-9]\d{0,39})(?:\.\d{0,39}[1-9])?$/, 'must be a plain decimal')
  .refine((value) => value !== '0', 'must be above 0');

function inStoredSpelling(value: unknown): unknown {
  if (typeof value === 'number' && Number.isFinite(value)) return toDecimal(exact(value));
  return typeof value === 'string' && /^\d*\.?\d+$/.test(value.trim()) ? trimZeros(value.trim()) : value;
}

/** Lets a schema take JSON numbers and padded decimals ("50.00") too. */
export function lenientAmount<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess(inStoredSpelling, schema);
}

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'must be a three-letter currency code');
