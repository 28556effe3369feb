import type { Decimal } from '../amounts';
import {
  type PlanDraft,
  type PlanProblem,
  type PositionSize,
  type SizablePlan,
  type SizedPlan,
  type SizingInput,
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
  /** What `size` was worked out from. */
  sizing: SizingInput | null;
  /** Needs no targets. Its quantity may be 0. */
  size: PositionSize | null;
  /** Needs all but the ticker and the thesis. */
  whole: { plan: SizablePlan; sized: SizedPlan } | null;
}

type TypedLevels = Pick<PlanDraft, 'direction' | 'entry' | 'stop'> & Pick<RiskLevels, 'assetClass'>;

export function riskLevelsOf({ direction, entry, stop, assetClass }: TypedLevels): RiskLevels | null {
  return isPositive(entry) && isPositive(stop) && isBeyond(direction, entry, stop)
    ? { direction, entry, stop, assetClass }
    : null;
}

export function previewPlan(draft: PlanDraft): PlanPreview {
  const problems = planProblems(draft);
  const levels = riskLevelsOf(draft);
  const isChosen = (draft.quantity ?? null) !== null;
  const nothing = { problems, levels, riskAmount: null, sizing: null, size: null, whole: null };
  // A chosen size is shown even with its risk % out of range, so that the user sees by how much.
  const leavesNoBudget = ({ field, code }: PlanProblem): boolean =>
    field === 'accountSize' ||
    (isChosen ? field === 'quantity' && code === 'notPositive' : field === 'riskPct');
  if (problems.some(leavesNoBudget)) return nothing;

  // Each amount that a step below reads has just been found present and valid.
  const plan = draft as SizablePlan;
  if (!levels || problems.some(({ field }) => field === 'rate')) {
    return { ...nothing, riskAmount: isChosen ? null : riskBudget(plan.accountSize, plan.riskPct) };
  }
  const isWhole = problems.every(({ field }) => field === 'ticker' || field === 'thesis');
  const whole = isWhole ? { plan, sized: sizePlan(plan) } : null;
  const size = whole?.sized ?? sizePosition(plan);
  return { problems, levels, riskAmount: size.riskAmount, sizing: plan, size, whole };
}

/** Whether the other direction puts the stop and every one of these targets on its right side. */
export function fitsOtherDirection(
  { direction, entry, stop }: TypedLevels,
  targetPrices: readonly (Decimal | null)[],
): boolean {
  if (!isPositive(entry)) return false;
  return (
    (!isPositive(stop) || isBeyond(direction, stop, entry)) &&
    targetPrices.every((price) => !isPositive(price) || isBeyond(direction, entry, price))
  );
}
