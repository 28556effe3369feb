import {
  type Decimal,
  type LadderShape,
  MAX_TARGETS,
  type Settings,
  type Trade,
  amountAsTyped,
  assetClassSchema,
  directionSchema,
  parseAmount,
} from '@journal/core';
import { z } from 'zod';
import type { PlanSeed } from '@/domain/drafts/plan-handover';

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

/** The form. Amounts are text, so that a half-typed decimal survives. */
export const editorValuesSchema = z.object({
  ticker: z.string(),
  assetClass: assetClassSchema,
  direction: directionSchema,
  entry: z.string(),
  stop: z.string(),
  riskPct: z.string(),
  targets: z.array(editorTargetSchema).min(1).max(MAX_TARGETS),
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
    direction: 'long',
    entry: '',
    stop: '',
    riskPct: amountAsTyped(settings.defaultRiskPct, locale),
    targets: shape ? targetsFromShape(shape, [], locale) : [emptyTarget([], '100')],
    thesis: '',
    clonedFromId: null,
    resized: false,
    isPublic: null,
  };
}

export function valuesFromSeed(seed: PlanSeed, riskPct: Decimal, locale: string): EditorValues {
  const typed = (value: Decimal): string => amountAsTyped(value, locale);
  const targets = seed.targets.slice(0, MAX_TARGETS).map(({ id, price, weightPct }, key) => ({
    key,
    id,
    price: typed(price),
    r: null,
    weight: typed(weightPct),
  }));
  return {
    ticker: seed.ticker,
    assetClass: seed.assetClass,
    direction: seed.direction,
    entry: typed(seed.entry),
    stop: typed(seed.stop),
    riskPct: typed(riskPct),
    targets: targets.length > 0 ? targets : [emptyTarget([], '100')],
    thesis: seed.thesis ?? '',
    clonedFromId: seed.clonedFromId ?? null,
    resized: false,
    isPublic: null,
  };
}

/** The plan as it was made, before any stop or target was moved. */
export function duplicateSeed(trade: Trade): PlanSeed {
  const { ticker, assetClass, direction, entry, initialStop, thesis } = trade;
  const targets = trade.plannedTargets.map(({ price, weightPct }) => ({ price, weightPct }));
  return { ticker, assetClass, direction, entry, stop: initialStop, targets, thesis };
}

/** "1.250" is a different number in another locale, so a kept draft is retyped when the device's changes. */
export function retyped(values: EditorValues, from: string, to: string): EditorValues {
  if (from === to) return values;
  const retype = (text: string): string => {
    const amount = parseAmount(text, from);
    return amount === null ? text : amountAsTyped(amount, to);
  };
  return {
    ...values,
    entry: retype(values.entry),
    stop: retype(values.stop),
    riskPct: retype(values.riskPct),
    targets: values.targets.map((target) => ({
      ...target,
      price: retype(target.price),
      r: target.r && retype(target.r),
      weight: retype(target.weight),
    })),
  };
}
