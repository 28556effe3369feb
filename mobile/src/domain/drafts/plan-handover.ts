import type { Plan } from '@journal/core';
import { createStore } from 'zustand';

/** Levels to start a plan from. They need not be valid, and the Editor sizes them with the user's own settings. */
export type PlanSeed = Pick<Plan, 'ticker' | 'assetClass' | 'direction' | 'entry' | 'stop' | 'targets'> &
  Partial<Pick<Plan, 'thesis' | 'clonedFromId'>>;

const handover = createStore(() => ({ token: '', seed: null as PlanSeed | null }));

/**
 * Gives the route of an Editor that is filled from `seed` and shows its problems at once:
 * `router.push(handOverPlan(seed))`. Nothing enters the journal until the user saves.
 */
export function handOverPlan(seed: PlanSeed) {
  const token = Date.now().toString(36);
  handover.setState({ token, seed });
  return { pathname: '/editor', params: { draft: token } } as const;
}

/** Null after a restart, by when the Editor has kept the draft itself. */
export function handedOverPlan(token: string): PlanSeed | null {
  const held = handover.getState();
  return held.token === token ? held.seed : null;
}
