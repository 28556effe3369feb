import { z } from 'zod';
import { amountSchema, currencySchema, derivedAmountSchema, positiveAmountSchema } from '../amounts';
import { MAX_TARGETS, MAX_THESIS_LENGTH, assetClassSchema, directionSchema, tickerSchema } from '../plan';

export const MAX_NOTE_LENGTH = 1000;
const MAX_ID_LENGTH = 64;
/** Far above a real trade, whose every edit and fill is one record. */
export const MAX_RECORDS_PER_TRADE = 5000;

export const ENTRY_SLOT = 'entry';
export const CLOSE_SLOT = 'close';
export const targetSlot = (targetId: string): string => `target:${targetId}`;
export const ownSlot = (fillId: string): string => `fill:${fillId}`;

export const idSchema = z
  .string()
  .min(1, 'must not be empty')
  .max(MAX_ID_LENGTH, `must be at most ${MAX_ID_LENGTH} characters`);

/** One spelling, `2026-03-02T14:00:00.000Z`, so that times compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const executionKindSchema = z.enum(['entry', 'scaleIn', 'partialExit', 'targetExit', 'close']);
export type ExecutionKind = z.infer<typeof executionKindSchema>;

const slotSchema = z.string().min(1).max(80);
const stamp = { id: idSchema, updatedAt: instantSchema };

const plannedTargetSchema = z.strictObject({
  id: idSchema,
  price: positiveAmountSchema,
  weightPct: z.string().regex(/^(?:100|[1-9]\d?(?:\.\d?[1-9])?|0\.\d?[1-9])$/, 'must be from 0.01 to 100'),
});
export type PlannedTarget = z.infer<typeof plannedTargetSchema>;

const terms = {
  ticker: tickerSchema,
  assetClass: assetClassSchema,
  direction: directionSchema,
  currency: currencySchema,
  accountSize: derivedAmountSchema,
  riskPct: positiveAmountSchema,
  riskAmount: derivedAmountSchema,
  quantity: positiveAmountSchema,
  entry: positiveAmountSchema,
  initialStop: positiveAmountSchema,
  targets: z.array(plannedTargetSchema).min(1).max(MAX_TARGETS),
};
const hasRisk = (levels: { entry: string; initialStop: string }): boolean =>
  levels.entry !== levels.initialStop;
const NO_RISK = { path: ['initialStop'], message: 'must differ from the entry' };

const planVersionSchema = z
  .strictObject({
    type: z.literal('plan'),
    ...stamp,
    /** The version that was edited, then any whose conflict this one settles. */
    basedOn: z.array(idSchema).max(2),
    ...terms,
    stop: positiveAmountSchema,
    thesis: z.string().max(MAX_THESIS_LENGTH),
    coinId: z.string().max(100).nullable(),
    clonedFromId: z.string().max(200).nullable(),
    createdAt: instantSchema,
    cancelledAt: instantSchema.nullable(),
    deleted: z.boolean(),
  })
  .refine(hasRisk, NO_RISK);
export type PlanVersion = z.infer<typeof planVersionSchema>;

/** What Activate fixes. It rides on the entry, so that no stale plan edit can change a result. */
const termsSchema = z.strictObject({ ...terms, fixedAt: instantSchema }).refine(hasRisk, NO_RISK);
export type Terms = z.infer<typeof termsSchema>;

const fillSchema = z
  .strictObject({
    type: z.literal('fill'),
    ...stamp,
    /** Of the records in one slot, the highest (counter, id) counts. */
    slot: slotSchema,
    counter: z.int().min(0),
    removed: z.boolean(),
    kind: executionKindSchema,
    price: positiveAmountSchema,
    quantity: amountSchema,
    fee: amountSchema,
    at: instantSchema,
    terms: termsSchema.optional(),
    /** The target as it was when hit, which no later plan version changes. */
    target: plannedTargetSchema.optional(),
    note: z.string().min(1).max(MAX_NOTE_LENGTH).optional(),
  })
  .refine((fill) => (fill.kind === 'entry') === (fill.slot === ENTRY_SLOT), {
    path: ['slot'],
    message: 'must be "entry" for the entry alone',
  })
  .refine((fill) => fill.kind !== 'entry' || (fill.terms !== undefined && fill.quantity !== '0'), {
    path: ['terms'],
    message: 'and a quantity are required on the entry',
  });
export type Fill = z.infer<typeof fillSchema>;

const publishedMarkSchema = z.strictObject({
  type: z.literal('published'),
  ...stamp,
  epoch: z.string().min(1).max(100),
  seenHides: z.array(idSchema).max(MAX_RECORDS_PER_TRADE),
});
const hiddenMarkSchema = z.strictObject({ type: z.literal('hidden'), ...stamp });
const closedMarkSchema = z.strictObject({ type: z.literal('closed'), ...stamp, slot: slotSchema });

export const tradeRecordSchema = z.discriminatedUnion('type', [
  planVersionSchema,
  fillSchema,
  publishedMarkSchema,
  hiddenMarkSchema,
  closedMarkSchema,
]);
export type TradeRecord = z.infer<typeof tradeRecordSchema>;

export const tradeRecordsSchema = z
  .array(tradeRecordSchema)
  .refine((records) => records.some((record) => record.type === 'plan'), 'must include a plan version');

/** A trade as it is stored and synced: a set of immutable records. */
export const tradeLogSchema = z.object({ id: idSchema, records: tradeRecordsSchema });
export type TradeLog = z.infer<typeof tradeLogSchema>;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function oldestFirst(a: TradeRecord, b: TradeRecord): number {
  return compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id);
}

/** The log's records of one type, oldest first. */
export function recordsOf<Type extends TradeRecord['type']>(
  log: TradeLog,
  type: Type,
): Extract<TradeRecord, { type: Type }>[] {
  return log.records
    .filter((record): record is Extract<TradeRecord, { type: Type }> => record.type === type)
    .sort(oldestFirst);
}
