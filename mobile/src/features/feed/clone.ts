import { type PublicSetup, savePlan } from '@journal/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { toast } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';
import { newId } from '@/platform/new-id';
import { currentJournal } from '@/storage/current-journal';
import { type PlanSeed, handOverPlan } from '@/domain/drafts/plan-handover';
import { settings } from '@/storage/settings';

/** Saves a setup as a private plan, sized by the user's own settings, and opens the Editor. It needs no server. */
export async function cloneSetup(setup: PublicSetup, format: Format): Promise<void> {
  const { ticker, assetClass, direction, entry, stop, tradeId: clonedFromId } = setup;
  const targets = setup.targets.map(({ price, weightPct }) => ({ price, weightPct }));
  const seed: PlanSeed = { ticker, assetClass, direction, entry, stop, targets, clonedFromId };
  const { accountSize, currency, defaultRiskPct: riskPct } = settings.get();

  const id = newId();
  const result = await currentJournal().run(
    id,
    savePlan({ ...seed, accountSize, currency, riskPct, thesis: '' }),
  );
  if (result.ok) {
    router.push({ pathname: '/editor', params: { edit: id } });
    toast(t`Added to your plans, at your own size`);
  } else if (result.refusal.code === 'invalidPlan') {
    // Its stop has trailed past the entry, say, or one share is more than this account may risk.
    router.push(handOverPlan(seed));
  } else {
    toast({ kind: 'error', message: wordRefusal(result.refusal, setup, format) });
  }
}
