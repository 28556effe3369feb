import { type Plan, planProblems, startingRate } from '@journal/core';
import { createStore } from 'zustand';
import { newId } from '@/platform/new-id';
import { settings } from '@/storage/settings';

/** Levels to start a plan from. They need not be valid, and are sized with the user's own settings. */
export interface PlanSeed
  extends
    Pick<Plan, 'ticker' | 'assetClass' | 'direction' | 'entry' | 'stop' | 'targets'>,
    Partial<Pick<Plan, 'thesis' | 'clonedFromId'>> {
  /** Null where it is not known, and the Editor asks. */
  priceCurrency: string | null;
}

/** Null where the seed has to stay a draft: it needs a rate, say, or its stop has trailed past the entry. */
export function planFromSeed({ priceCurrency, thesis = '', ...seed }: PlanSeed): Plan | null {
  if (priceCurrency === null) return null;
  const { accountSize, currency, defaultRiskPct: riskPct, fractionalShares } = settings.get();
  const rate = startingRate({ priceCurrency, currency });
  const plan = { ...seed, thesis, accountSize, currency, riskPct, fractionalShares, priceCurrency, rate };
  return planProblems(plan).length === 0 ? plan : null;
}

const handover = createStore(() => ({ token: '', seed: null as PlanSeed | null }));

/**
 * Gives the route of an Editor that is filled from `seed` and shows its problems at once:
 * `router.push(handOverPlan(seed))`. Nothing enters the journal until the user saves.
 */
export function handOverPlan(seed: PlanSeed) {
  const token = newId();
  handover.setState({ token, seed });
  return { pathname: '/editor', params: { draft: token } } as const;
}

/** Null after a restart, by when the Editor has kept the draft itself. */
export function handedOverPlan(token: string): PlanSeed | null {
  const held = handover.getState();
  return held.token === token ? held.seed : null;
}
