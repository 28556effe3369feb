import { type PublicSetup, savePlan } from '@journal/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { toast } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import { newId } from '@/platform/new-id';
import { currentJournal } from '@/storage/current-journal';
import { type PlanSeed, handOverPlan, planFromSeed } from '@/domain/drafts/plan-handover';

/** Saves a setup as a private plan, sized by the user's own settings, and opens the Editor. It needs no server. */
export async function cloneSetup(setup: PublicSetup, format: Format): Promise<void> {
  const { ticker, assetClass, direction, priceCurrency, entry, stop, tradeId: clonedFromId } = setup;
  const targets = setup.targets.map(({ price, weightPct }) => ({ price, weightPct }));
  const seed: PlanSeed = { ticker, assetClass, direction, priceCurrency, entry, stop, targets, clonedFromId };
  const plan = planFromSeed(seed);
  // It needs a rate, say, or its stop has trailed past the entry, or one share is more than this account may risk.
  if (!plan) return router.push(handOverPlan(seed));

  const id = newId();
  const result = await currentJournal().run(id, savePlan(plan));
  if (!result.ok) return toast({ kind: 'error', message: wordRefusal(result.refusal, plan, format) });
  router.push({ pathname: '/editor', params: { edit: id } });
  toast(t`Added to your plans, at your own size`);
}
