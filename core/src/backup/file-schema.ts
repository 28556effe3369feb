import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  derivedAmountSchema,
  lenientAmount,
  positiveAmountSchema,
} from '../amounts';
import {
  MAX_THESIS_LENGTH,
  assetClassSchema,
  directionSchema,
  normalizeTicker,
  riskPctSchema,
  settingsSchema,
  themeSchema,
  tickerSchema,
} from '../plan';
import {
  MAX_NOTE_LENGTH,
  MAX_RECORDS_PER_TRADE,
  executionKindSchema,
  idSchema,
  tradeRecordsSchema,
  tradeStateSchema,
} from '../trade';

const bare = (word: string): string => word.toLowerCase().replace(/[\s_-]/g, '');

/** Takes the choices in any letter case: "LONG", "Scale in". */
function anyCase<Schema extends z.ZodEnum>(schema: Schema) {
  const choices = new Map(schema.options.map((choice) => [bare(String(choice)), choice]));
  return z.preprocess(
    (value) => (typeof value === 'string' ? (choices.get(bare(value)) ?? value) : value),
    schema,
  );
}

const ZONED_TIME =
  /^((?:19|2\d)\d\d-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(\.\d+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)$/;
const calendarDate = z.iso.date();

// Without a zone, a time could fall on either of two days; that is refused rather than guessed.
const time = z.string().transform((text, context) => {
  const [, date, minutes, seconds = ':00', fraction = '.', zoneHours, zoneMinutes = '00'] =
    ZONED_TIME.exec(text.trim().toUpperCase()) ?? [];
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const instant = new Date(`${date}T${minutes}${seconds}${fraction.padEnd(4, '0').slice(0, 4)}${zone}`);
  if (calendarDate.validate(date) && !Number.isNaN(instant.getTime())) return instant.toISOString();
  context.addIssue('must be a date and time with its zone, such as 2026-03-02T15:00:00Z');
  return z.NEVER;
});

const id = z.preprocess((value) => (Number.isSafeInteger(value) ? String(value) : value), idSchema);
const positive = lenientAmount(positiveAmountSchema);
const currency = z.string().trim().toUpperCase().pipe(currencySchema);
const atMost = (length: number) => z.string().trim().max(length, `must be at most ${length} characters`);
const TOO_MANY = `must have at most ${MAX_RECORDS_PER_TRADE} entries`;

export const fileSettingsSchema = settingsSchema
  .partial({ accountSizeSetAt: true, fractionalShares: true, stockFee: true, cryptoFee: true })
  .extend({ currency, theme: anyCase(themeSchema).optional() });
export type BackupSettings = z.infer<typeof fileSettingsSchema>;

const fileTargetSchema = z.object({
  id,
  price: positive,
  weightPct: positive,
  hitAt: time.nullish(),
});

const fileExecutionSchema = z.object({
  id,
  kind: anyCase(executionKindSchema),
  price: positive,
  quantity: lenientAmount(amountSchema),
  fee: lenientAmount(amountSchema).nullish(),
  targetId: id.nullish(),
  at: time,
});
export type FileExecution = z.infer<typeof fileExecutionSchema>;

export const fileTradeSchema = z.object({
  id,
  ticker: z.string().transform(normalizeTicker).pipe(tickerSchema),
  assetClass: anyCase(assetClassSchema),
  coinId: atMost(100).nullish(),
  direction: anyCase(directionSchema),
  state: anyCase(tradeStateSchema),
  currency: currency.nullish(),
  accountSize: lenientAmount(derivedAmountSchema).nullish(),
  entry: positive,
  stop: positive,
  initialStop: positive.nullish(),
  riskPct: lenientAmount(riskPctSchema),
  riskAmount: lenientAmount(derivedAmountSchema),
  quantity: positive,
  thesis: atMost(MAX_THESIS_LENGTH).nullish(),
  closeNote: atMost(MAX_NOTE_LENGTH).nullish(),
  clonedFromId: atMost(200).nullish(),
  createdAt: time,
  updatedAt: time,
  cancelledAt: time.nullish(),
  deleted: z.boolean().nullish(),
  targets: z.array(fileTargetSchema).max(MAX_RECORDS_PER_TRADE, TOO_MANY),
  executions: z.array(fileExecutionSchema).max(MAX_RECORDS_PER_TRADE, TOO_MANY).nullish(),
  records: tradeRecordsSchema.nullish(),
});
export type FileTrade = z.infer<typeof fileTradeSchema>;

/** Words zod's own findings to follow a field's name. */
export function reasonFor(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return 'is missing';
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  if (issue.code !== 'invalid_type') return undefined;
  const kinds: Record<string, string> = { string: 'text', array: 'a list', object: 'an object' };
  return `must be ${kinds[issue.expected] ?? `a ${issue.expected}`}`;
}
