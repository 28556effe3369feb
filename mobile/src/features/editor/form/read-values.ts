import {
  type Plan,
  type PlanDraft,
  type PlanPreview,
  parseAmount,
  previewPlan,
  riskLevelsOf,
} from '@journal/core';
import { readTarget } from '@/domain/ladder/typed-target';
import type { EditorValues } from './editor-values';

export type Account = Pick<Plan, 'accountSize' | 'currency'>;

/** The form, and all that follows from it. */
export interface Reading extends PlanPreview {
  values: EditorValues;
  account: Account;
  draft: PlanDraft;
}

export function readValues(values: EditorValues, account: Account, locale: string): Reading {
  const { ticker, assetClass, direction, thesis } = values;
  const prices = { entry: parseAmount(values.entry, locale), stop: parseAmount(values.stop, locale) };
  const levels = riskLevelsOf({ direction, ...prices });
  const draft = {
    ...{ ticker, assetClass, direction, thesis, ...prices },
    accountSize: account.accountSize,
    riskPct: parseAmount(values.riskPct, locale),
    targets: values.targets.map((target) => readTarget(target, levels, locale)),
  };
  return { values, account, draft, ...previewPlan(draft) };
}

/** Null while anything blocks Save. */
export function planToSave({ values, account, whole, problems }: Reading): Plan | null {
  if (!whole || problems.length > 0) return null;
  return {
    ...whole.plan,
    ticker: values.ticker,
    thesis: values.thesis,
    currency: account.currency,
    clonedFromId: values.clonedFromId,
    targets: whole.plan.targets.map((target, index) => ({ ...target, id: values.targets[index]!.id })),
  };
}
