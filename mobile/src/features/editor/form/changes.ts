import { type Plan, normalizeTicker, parseAmount } from '@journal/core';
import { givenTarget } from '@/domain/ladder/typed-target';
import type { EditorValues } from './editor-values';

/** What the user changes as one thing, and the values that hold it. */
const PARTS = {
  ticker: ['ticker'],
  assetClass: ['assetClass'],
  direction: ['direction'],
  currency: ['priceCurrency', 'rate'],
  entry: ['entry'],
  stop: ['stop'],
  size: ['riskPct', 'quantity'],
  targets: ['targets'],
  setup: ['setup'],
  thesis: ['thesis'],
} as const satisfies Record<string, readonly (keyof EditorValues)[]>;

export type Part = keyof typeof PARTS;
const ALL_PARTS = Object.keys(PARTS) as Part[];

/** The same for two spellings of one value, such as 50 and 50.00. */
function meaningOf(part: Part, values: EditorValues, locale: string): unknown {
  const amount = (text: string): string => parseAmount(text, locale) ?? text;
  const { rate, priceCurrency } = values;
  switch (part) {
    case 'ticker':
      return normalizeTicker(values.ticker);
    case 'currency':
      return [
        priceCurrency,
        rate?.priceCurrency === priceCurrency && rate.text && [amount(rate.text), rate.isInverse],
      ];
    case 'entry':
    case 'stop':
      return amount(values[part]);
    case 'size':
      return values.quantity === null ? amount(values.riskPct) : [values.quantity];
    case 'targets':
      return values.targets.map((target) => {
        const { price, r, weightPct } = givenTarget(target, locale);
        return [price ?? target.price, r ?? target.r, weightPct ?? target.weight];
      });
    case 'thesis':
      return values.thesis.trim();
    default:
      return values[part];
  }
}

export function changedParts(before: EditorValues, after: EditorValues, locale: string): Part[] {
  const text = (part: Part, values: EditorValues) => JSON.stringify(meaningOf(part, values, locale));
  return ALL_PARTS.filter((part) => text(part, before) !== text(part, after));
}

/** On a saved plan, another account, size step or audience is a change too. */
export function differsFrom(
  base: EditorValues,
  values: EditorValues,
  isEdit: boolean,
  locale: string,
): boolean {
  const changesTerms = values.resized || values.fractionalShares !== null || values.isPublic !== null;
  return (isEdit && changesTerms) || changedParts(base, values, locale).length > 0;
}

export function valuesOfParts(parts: readonly Part[], values: EditorValues): Partial<EditorValues> {
  return Object.fromEntries(parts.flatMap((part) => PARTS[part].map((name) => [name, values[name]])));
}

/**
 * Sorts what changed in the saved plan since the form started from `base`: `taken` parts can follow it, and
 * `contested` ones the user has changed to something else.
 */
export function changesMeanwhile(
  { base, values, saved }: Record<'base' | 'values' | 'saved', EditorValues>,
  locale: string,
): { taken: Part[]; contested: Part[] } {
  const theirs = changedParts(base, saved, locale);
  const mine = changedParts(base, values, locale);
  const differing = changedParts(values, saved, locale);
  const isContested = (part: Part) => mine.includes(part) && differing.includes(part);
  return { taken: theirs.filter((part) => !isContested(part)), contested: theirs.filter(isContested) };
}

/** The fields of the plan that the user changed. */
export function planChange(plan: Plan, values: EditorValues, parts: readonly Part[]): Partial<Plan> {
  const fields: (keyof Plan)[] = parts.flatMap((part) => (part === 'setup' ? [] : PARTS[part]));
  if (values.resized) fields.push('accountSize', 'currency', 'rate', 'fractionalShares');
  if (values.fractionalShares !== null) fields.push('fractionalShares');
  return Object.fromEntries(fields.map((field) => [field, plan[field]]));
}
