import {
  type CurrencyPair,
  type Plan,
  type PlanDraft,
  type PlanPreview,
  type Settings,
  parseAmount,
  previewPlan,
  riskLevelsOf,
} from '@journal/core';
import { readRate } from '@/domain/currency/typed-rate';
import { readTarget } from '@/domain/ladder/typed-target';
import { type EditorValues, rateIn } from './editor-values';

/** What a plan is sized from: Settings, or what a saved plan kept of them. */
export type Account = Pick<Settings, 'accountSize' | 'currency' | 'fractionalShares'>;

/** The form, and all that follows from it. */
export interface Reading extends PlanPreview {
  values: EditorValues;
  account: Account;
  /** Until the price currency is known, the figures take it to be the account's. */
  pair: CurrencyPair;
  draft: PlanDraft;
}

export function readValues(values: EditorValues, account: Account, locale: string): Reading {
  const { ticker, assetClass, direction, thesis, quantity } = values;
  const pair = { priceCurrency: values.priceCurrency ?? account.currency, currency: account.currency };
  const prices = { entry: parseAmount(values.entry, locale), stop: parseAmount(values.stop, locale) };
  const levels = riskLevelsOf({ direction, assetClass, ...prices });
  const draft = {
    ...{ ticker, assetClass, direction, thesis, quantity, ...prices, ...pair },
    accountSize: account.accountSize,
    fractionalShares: values.fractionalShares ?? account.fractionalShares,
    rate: readRate(rateIn(values.rate, pair, locale), pair, locale),
    // A chosen quantity sets the risk % aside, whatever was left in its field.
    riskPct: parseAmount(values.riskPct, locale) ?? (quantity === null ? null : '0'),
    targets: values.targets.map((target) => readTarget(target, levels, locale)),
  };
  return { values, account, pair, draft, ...previewPlan(draft) };
}

/** Null while anything blocks Save. */
export function planToSave({ values, pair, whole, problems }: Reading): Plan | null {
  if (!whole || problems.length > 0 || values.priceCurrency === null) return null;
  return {
    ...whole.plan,
    ...pair,
    riskPct: whole.sized.riskPct,
    ticker: values.ticker,
    thesis: values.thesis,
    clonedFromId: values.clonedFromId,
    targets: whole.plan.targets.map((target, index) => ({ ...target, id: values.targets[index]!.id })),
  };
}
