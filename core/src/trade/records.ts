import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  derivedAmountSchema,
  positiveAmountSchema,
  signedAmountSchema,
} from '../amounts';
import { MAX_TARGETS, MAX_THESIS_LENGTH, assetClassSchema, directionSchema, tickerSchema } from '../plan';
import { type RecordEnvelope, idSchema, instantSchema } from './envelope';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_REVIEW_LENGTH = 10_000;
export const MAX_LABEL_LENGTH = 40;

export const ENTRY_SLOT = 'entry';
export const CLOSE_SLOT = 'close';
export const targetSlot = (targetId: string): string => `target:${targetId}`;
export const ownSlot = (fillId: string): string => `fill:${fillId}`;

export const executionKindSchema = z.enum(['entry', 'scaleIn', 'partialExit', 'targetExit', 'close']);
export type ExecutionKind = z.infer<typeof executionKindSchema>;

const ids = z.array(idSchema);
const slotSchema = z.string().min(1).max(200);

/** On any record: the edits, each as `ID FIELD`, that its author saw and overrode or dismissed. */
const settling = { settles: z.array(z.string()).optional() };

/** Stored levels are in the units of the entry, before any split, and so may have more decimals than were typed. */
const levelSchema = derivedAmountSchema;

const plannedTargetSchema = z.object({
  id: idSchema,
  price: levelSchema,
  weightPct: z.string().regex(/^(?:100|[1-9]\d?(?:\.\d?[1-9])?|0\.\d?[1-9])$/, 'must be from 0.01 to 100'),
});
export type PlannedTarget = z.infer<typeof plannedTargetSchema>;

/** A trade with no plan has only the fields that are required here, and perhaps a stop and targets. */
const termFields = z.object({
  ticker: tickerSchema,
  assetClass: assetClassSchema,
  direction: directionSchema,
  currency: currencySchema,
  priceCurrency: currencySchema.optional(),
  rate: positiveAmountSchema.optional(),
  accountSize: derivedAmountSchema.optional(),
  riskPct: positiveAmountSchema.optional(),
  riskAmount: derivedAmountSchema.optional(),
  quantity: positiveAmountSchema.optional(),
  sizedBy: z.enum(['risk', 'quantity']).optional(),
  fractionalShares: z.boolean().optional(),
  entry: positiveAmountSchema.optional(),
  initialStop: levelSchema.optional(),
  targets: z.array(plannedTargetSchema).min(1).max(MAX_TARGETS).optional(),
});
export type TermFields = z.infer<typeof termFields>;
export const TERM_FIELDS = termFields.keyof().options;

const SIZED_FIELDS = [
  'accountSize',
  'riskPct',
  'riskAmount',
  'quantity',
  'entry',
  'initialStop',
  'targets',
] as const;
export type SizedTerms = TermFields & Required<Pick<TermFields, (typeof SIZED_FIELDS)[number]>>;

export function isSized(terms: TermFields): terms is SizedTerms {
  return terms.entry !== undefined;
}

const isWholePlan = (terms: TermFields): boolean =>
  !isSized(terms) || (terms.entry !== terms.initialStop && SIZED_FIELDS.every((field) => terms[field]));
const PART_OF_A_PLAN = { path: ['entry'], message: 'needs a size, targets and a stop at another price' };

const planVersionSchema = termFields
  .extend({
    type: z.literal('plan'),
    ...settling,
    /** The version that was edited. In format 1, a second id names a lost edit that this one settles. */
    basedOn: ids.max(2),
    /** The fields that its author changed. Format 1 does not say. */
    changed: z.array(z.string()).optional(),
    /** The `fixedAt` of the Activate that its author had seen, or null. Format 1 does not say. */
    activation: instantSchema.nullable().optional(),
    /** By the author's clock, which `updatedAt` may be far ahead of. */
    at: instantSchema.optional(),
    stop: levelSchema.optional(),
    thesis: z.string().max(MAX_THESIS_LENGTH).optional(),
    /** The version that holds the thesis, so that moving a stop does not copy it. */
    thesisIn: idSchema.optional(),
    coinId: z.string().max(100).nullable(),
    clonedFromId: z.string().max(200).nullable(),
    createdAt: instantSchema,
    cancelledAt: instantSchema.nullable(),
    deleted: z.boolean(),
  })
  .refine(isWholePlan, PART_OF_A_PLAN);

/** What Activate fixes. It rides on the entry, so that no stale plan edit can change a result. */
const termsSchema = termFields.extend({ fixedAt: instantSchema }).refine(isWholePlan, PART_OF_A_PLAN);
export type Terms = z.infer<typeof termsSchema>;

/** A slot holds one value, such as the entry. Correcting or removing it appends a record to the same slot. */
const slotted = {
  ...settling,
  slot: slotSchema,
  counter: z.int().min(0),
  removed: z.boolean(),
  /** The slot's records that this one replaces. In format 1 those are all with a lower counter. */
  saw: ids.optional(),
};

const fillSchema = z
  .object({
    type: z.literal('fill'),
    ...slotted,
    kind: executionKindSchema,
    /** The price and the quantity are as traded, before any later split. */
    price: amountSchema,
    quantity: amountSchema,
    fee: signedAmountSchema,
    rate: positiveAmountSchema.optional(),
    at: instantSchema,
    /** Among the fills of one instant, which is all that a file with no times gives. */
    order: z.int().optional(),
    /** An importer's key for the row that it came from. */
    ref: idSchema.optional(),
    /** None of its values was typed. */
    oneTap: z.boolean().optional(),
    /** Written while the trade was closed. */
    corrects: z.boolean().optional(),
    terms: termsSchema.optional(),
    /** The target as it was when hit, and its place on the ladder, which no later plan version changes. */
    target: plannedTargetSchema.extend({ place: z.int().min(0).optional() }).optional(),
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

export const RECORD_SCHEMAS = {
  plan: planVersionSchema,
  fill: fillSchema,
  income: z.object({
    type: z.literal('income'),
    ...slotted,
    amount: signedAmountSchema,
    at: instantSchema,
    label: z.string().max(MAX_LABEL_LENGTH).optional(),
    ref: idSchema.optional(),
  }),
  split: z.object({
    type: z.literal('split'),
    ...slotted,
    newUnits: positiveAmountSchema,
    oldUnits: positiveAmountSchema,
    at: instantSchema,
    /** On one that was typed, the slots of the other splits that its author saw. */
    besides: z.array(slotSchema).optional(),
  }),
  /** The setup, the review, the reason for cancelling or one tag. None competes with a plan edit. */
  annotation: z.object({
    type: z.literal('annotation'),
    ...slotted,
    text: z.string().max(MAX_REVIEW_LENGTH),
  }),
  /** The oldest names the closing exit, until a correction names another with `replaces`. */
  closed: z.object({
    type: z.literal('closed'),
    ...settling,
    slot: slotSchema,
    replaces: z.boolean().optional(),
  }),
  /** Undoes other records, which are kept and no longer count. */
  retraction: z.object({ type: z.literal('retraction'), ...settling, ids }),
  /** Carries `settles` where nothing else changes. */
  dismissal: z.object({ type: z.literal('dismissal'), ...settling }),
  published: z.object({
    type: z.literal('published'),
    ...settling,
    epoch: z.string().min(1).max(100),
    seenHides: ids,
  }),
  hidden: z.object({ type: z.literal('hidden'), ...settling }),
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

/** What a command returns: a record that has no id or `updatedAt` yet. */
export type NewRecord<Type extends RecordType = RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;
export type TradeRecord<Type extends RecordType = RecordType> = NewRecord<Type> & RecordEnvelope;
export type PlanVersion = TradeRecord<'plan'>;
export type Fill = TradeRecord<'fill'>;
export type SlottedType = 'fill' | 'income' | 'split' | 'annotation';
