import {
  type CurrencyPair,
  type Decimal,
  type LadderShape,
  MAX_TARGETS,
  type PlannedTrade,
  type Settings,
  type Trade,
  amountAsTyped,
  assetClassSchema,
  directionSchema,
  hasPlan,
  isRiskPctInRange,
} from '@journal/core';
import { z } from 'zod';
import { type TypedRate, typedRateOf, typedRateSchema } from '@/domain/currency/typed-rate';
import type { Retype } from '@/domain/drafts/retype';
import type { PlanSeed } from '@/domain/drafts/plan-handover';
import { retypedTarget } from '@/domain/ladder/typed-target';

const editorTargetSchema = z.object({
  /** Tells the rows apart while they are added and removed. */
  key: z.int(),
  /** Set for a target that is already saved. */
  id: z.string().optional(),
  price: z.string(),
  r: z.string().nullable(),
  weight: z.string(),
});
export type EditorTarget = z.infer<typeof editorTargetSchema>;

/** The form. Amounts are text, so that a half-typed decimal survives. The defaults open older drafts. */
export const editorValuesSchema = z.object({
  ticker: z.string(),
  assetClass: assetClassSchema,
  /** Null until it is known. */
  priceCurrency: z.string().nullable().default(null),
  /** Which of the two the user has not chosen, and so are suggested again as the ticker is typed. */
  followsTicker: z
    .object({ assetClass: z.boolean(), priceCurrency: z.boolean() })
    .default({ assetClass: false, priceCurrency: true }),
  /** With the currencies that it was typed for, so that it never counts for others. */
  rate: typedRateSchema.extend({ priceCurrency: z.string(), currency: z.string() }).nullable().default(null),
  direction: directionSchema,
  entry: z.string(),
  stop: z.string(),
  riskPct: z.string(),
  /** A size that the user chose, as a decimal. `riskPct` is then set aside. */
  quantity: z.string().nullable().default(null),
  /** Null follows the plan being edited, or else Settings. */
  fractionalShares: z.boolean().nullable().default(null),
  targets: z.array(editorTargetSchema).min(1).max(MAX_TARGETS),
  setup: z.string().nullable().default(null),
  thesis: z.string(),
  clonedFromId: z.string().nullable(),
  /** An edited plan keeps its own account until this is set. */
  resized: z.boolean(),
  /** Null until the toggle is touched, so that an old draft never publishes a trade that was since hidden. */
  isPublic: z.boolean().nullable(),
});
export type EditorValues = z.infer<typeof editorValuesSchema>;

export function emptyTarget(others: readonly EditorTarget[], weight: string): EditorTarget {
  return { key: Math.max(-1, ...others.map(({ key }) => key)) + 1, price: '', r: null, weight };
}

/** Each place keeps the id that it had, so that a hit recorded on another device still finds its target. */
export function targetsFromShape(
  shape: LadderShape,
  replaced: readonly EditorTarget[],
  locale: string,
): EditorTarget[] {
  return shape.map(({ r, weightPct }, place) => ({
    key: place,
    id: replaced[place]?.id,
    price: '',
    r: amountAsTyped(r, locale),
    weight: amountAsTyped(weightPct, locale),
  }));
}

export function blankValues(settings: Settings, shape: LadderShape | null, locale: string): EditorValues {
  return {
    ticker: '',
    assetClass: 'stock',
    priceCurrency: null,
    followsTicker: { assetClass: true, priceCurrency: true },
    rate: null,
    direction: 'long',
    entry: '',
    stop: '',
    riskPct: amountAsTyped(settings.defaultRiskPct, locale),
    quantity: null,
    fractionalShares: null,
    targets: shape ? targetsFromShape(shape, [], locale) : [emptyTarget([], '100')],
    setup: null,
    thesis: '',
    clonedFromId: null,
    resized: false,
    isPublic: null,
  };
}

type Seed = Omit<PlanSeed, 'entry' | 'stop'> & Record<'entry' | 'stop', Decimal | null>;

export function valuesFromSeed(seed: Seed, settings: Settings, locale: string): EditorValues {
  const blank = blankValues(settings, null, locale);
  const { ticker, assetClass, priceCurrency, direction, thesis = '', clonedFromId = null } = seed;
  const typedPrice = (price: Decimal | null): string =>
    price === null ? '' : amountAsTyped(price, locale, priceCurrency ?? undefined);
  const targets = seed.targets.slice(0, MAX_TARGETS).map(({ id, price, weightPct }, key) => ({
    key,
    id,
    price: typedPrice(price),
    r: null,
    weight: amountAsTyped(weightPct, locale),
  }));
  return {
    ...blank,
    ...{ ticker, assetClass, priceCurrency, direction, thesis, clonedFromId },
    // Respelling a clone's ticker as one's own broker does must not relabel its author's prices.
    followsTicker: clonedFromId ? { assetClass: false, priceCurrency: false } : blank.followsTicker,
    entry: typedPrice(seed.entry),
    stop: typedPrice(seed.stop),
    targets: targets.length > 0 ? targets : blank.targets,
  };
}

/** A risk % that only followed a quantity is not one to size from. */
function ownRisk(trade: Trade, locale: string): Partial<EditorValues> {
  return hasPlan(trade) && trade.sizedBy === 'risk' && isRiskPctInRange(trade.riskPct)
    ? { riskPct: amountAsTyped(trade.riskPct, locale) }
    : {};
}

export function valuesToEdit(trade: PlannedTrade, settings: Settings, locale: string): EditorValues {
  const pair = { priceCurrency: trade.priceCurrency, currency: trade.currency };
  return {
    ...valuesFromSeed(trade, settings, locale),
    ...ownRisk(trade, locale),
    followsTicker: { assetClass: false, priceCurrency: false },
    rate: { ...typedRateOf(trade.rate, pair, locale), ...pair },
    quantity: trade.sizedBy === 'quantity' ? trade.quantity : null,
    setup: trade.setup,
  };
}

/** The plan as it was made, before any stop or target was moved. Its rate and size are of another day. */
export function valuesToDuplicate(trade: Trade, settings: Settings, locale: string): EditorValues {
  const { ticker, assetClass, priceCurrency, direction, thesis, setup } = trade;
  const seed = {
    ...{ ticker, assetClass, priceCurrency, direction, thesis },
    entry: trade.entry ?? trade.executions[0]?.price ?? null,
    stop: trade.initialStop,
    targets: trade.plannedTargets.map(({ price, weightPct }) => ({ price, weightPct })),
  };
  return { ...valuesFromSeed(seed, settings, locale), ...ownRisk(trade, locale), setup };
}

/** The rate field's text for these currencies. */
export function rateIn(rate: EditorValues['rate'], pair: CurrencyPair, locale: string): TypedRate {
  const isForPair = rate?.priceCurrency === pair.priceCurrency && rate.currency === pair.currency;
  return isForPair ? rate : typedRateOf(null, pair, locale);
}

export function retyped(values: EditorValues, retype: Retype): EditorValues {
  return {
    ...values,
    entry: retype(values.entry),
    stop: retype(values.stop),
    riskPct: retype(values.riskPct),
    rate: values.rate && { ...values.rate, text: retype(values.rate.text) },
    targets: values.targets.map((target) => retypedTarget(target, retype)),
  };
}
