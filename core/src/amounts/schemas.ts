import { z } from 'zod';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS, exact, toDecimal } from './decimal';
import { readAmountIn } from './read-amount';

const PLAIN_DECIMAL = `must be a plain decimal of at most ${MAX_WHOLE_DIGITS} whole digits and ${MAX_DECIMALS} decimals`;

/** An amount that people enter, in the one spelling that is stored and sent. */
export const amountSchema = z.string().regex(/^(?:0|[1-9]\d{0,14})(?:\.\d{0,17}[1-9])?$/, PLAIN_DECIMAL);

export const positiveAmountSchema = amountSchema.refine((value) => value !== '0', 'must be above 0');

/** A fee may be a rebate, and income a cost. */
export const signedAmountSchema = z
  .string()
  .regex(/^(?:-(?!0$))?(?:0|[1-9]\d{0,14})(?:\.\d{0,17}[1-9])?$/, PLAIN_DECIMAL);

/** A product of amounts, such as the risk amount, may have more decimals than either. */
export const derivedAmountSchema = z
  .string()
  .regex(/^(?:0|[1-9]\d{0,59})(?:\.\d{0,59}[1-9])?$/, 'must be a plain decimal')
  .refine((value) => value !== '0', 'must be above 0');

// In a file a point is a decimal mark; a lone comma before three digits could be either.
const FILE_MARKS = { decimalMark: '.', groupMark: '' };

function inStoredSpelling(value: unknown, context: z.RefinementCtx): unknown {
  if (typeof value === 'number' && Number.isFinite(value)) return toDecimal(exact(value));
  if (typeof value !== 'string' || value.length > 100) return value;
  if (/^-?\d+(?:\.\d+)?$/.test(value)) return toDecimal(exact(value));
  if (/^-?\d(?:\.\d+)?e[-+]?\d{1,2}$/i.test(value)) return toDecimal(exact(value));

  const unsigned = value.replace(/^\s*[-−]/, '');
  const reading = readAmountIn(unsigned, FILE_MARKS);
  if (reading.ok) return unsigned === value ? reading.value : toDecimal(exact(reading.value).negated());
  if (reading.problem === 'ambiguous')
    context.addIssue(`could be ${reading.asDecimal} or ${reading.asThousands}`);
  return value;
}

/** Lets a schema take JSON numbers, and amounts as people type them ("$1,234.50"), too. */
export function lenientAmount<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess((value, context) => {
    const amount = inStoredSpelling(value, context);
    if (typeof amount === 'string' && /^-\d/.test(amount) && !schema.validate('-1'))
      context.addIssue('must not be negative');
    return amount;
  }, schema);
}

export const currencySchema = z.string().regex(/^[A-Z]{3,5}$/, 'must be a currency code of 3 to 5 letters');
