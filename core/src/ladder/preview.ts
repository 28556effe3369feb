import type { Decimal } from '../amounts';
import {
  type PlanDraft,
  type PlanProblem,
  type PositionSize,
  type SizablePlan,
  type SizedPlan,
  isBeyond,
  isPositive,
  planProblems,
  riskBudget,
  sizePlan,
  sizePosition,
} from '../plan';
import type { RiskLevels } from './prices';

/** All that can be worked out from a plan being typed. Each part is null until what it needs is valid. */
export interface PlanPreview {
  problems: PlanProblem[];
  riskAmount: Decimal | null;
  levels: RiskLevels | null;
  /** Needs no targets. Its quantity may be 0. */
  size: PositionSize | null;
  /** Needs all but the ticker and the thesis. */
  whole: { plan: SizablePlan; sized: SizedPlan } | null;
}

export function riskLevelsOf({
  direction,
  entry,
  stop,
}: Pick<PlanDraft, 'direction' | 'entry' | 'stop'>): RiskLevels | null {
  return isPositive(entry) && isPositive(stop) && isBeyond(direction, entry, stop)
    ? { direction, entry, stop }
    : null;
}

export function previewPlan(draft: PlanDraft): PlanPreview {
  const problems = planProblems(draft);
  const levels = riskLevelsOf(draft);
  if (problems.some(({ field }) => field === 'accountSize' || field === 'riskPct')) {
    return { problems, levels, riskAmount: null, size: null, whole: null };
  }
  // Each amount that a step below reads has just been found present and valid.
  const plan = draft as SizablePlan;
  const isWhole = problems.every(({ field }) => field === 'ticker' || field === 'thesis');
  const whole = isWhole ? { plan, sized: sizePlan(plan) } : null;
  const size = whole?.sized ?? (levels && sizePosition(plan));
  return { problems, levels, riskAmount: riskBudget(plan.accountSize, plan.riskPct), size, whole };
}
