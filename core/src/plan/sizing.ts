import { type Decimal, exact, roundUpTo, toDecimal } from '../amounts';
import { nearestFirst, perUnitRisk, plannedRR } from './levels';
import type { SizablePlan } from './plan';
import { STEP_PLACES, splitAcrossTargets } from './split';

export type SizingInput = Omit<SizablePlan, 'targets' | 'direction'>;

export interface PositionSize {
  /** The budget, which is 1R. */
  riskAmount: Decimal;
  perUnitRisk: Decimal;
  quantity: Decimal;
  /** What the floored quantity loses at the stop. */
  atRisk: Decimal;
  positionValue: Decimal;
  /** Position value ÷ account size. */
  accountMultiple: number;
}

export interface SizedPlan extends PositionSize {
  plannedRR: number;
  /** In the order in which the targets were given. */
  targetQuantities: Decimal[];
}

export function riskBudget(accountSize: Decimal, riskPct: Decimal): Decimal {
  return toDecimal(exact(accountSize).times(riskPct).shiftedBy(-2));
}

/** Needs no targets. The entry and the stop must differ. */
export function sizePosition(plan: SizingInput): PositionSize {
  const riskAmount = riskBudget(plan.accountSize, plan.riskPct);
  const unitRisk = perUnitRisk(plan);
  const places = STEP_PLACES[plan.assetClass];
  const quantity = exact(riskAmount).shiftedBy(places).idiv(unitRisk).shiftedBy(-places);
  const positionValue = quantity.times(plan.entry);
  return {
    riskAmount,
    perUnitRisk: toDecimal(unitRisk),
    quantity: toDecimal(quantity),
    atRisk: toDecimal(quantity.times(unitRisk)),
    positionValue: toDecimal(positionValue),
    accountMultiple: positionValue.div(plan.accountSize).toNumber(),
  };
}

export function sizePlan(plan: SizablePlan): SizedPlan {
  const size = sizePosition(plan);
  const ladder = nearestFirst(
    plan.direction,
    plan.targets.map((target, index) => ({ ...target, index })),
  );
  const weights = ladder.map((target) => target.weightPct);
  const targetQuantities: Decimal[] = [];
  splitAcrossTargets(size.quantity, weights, plan.assetClass).forEach((slice, place) => {
    targetQuantities[ladder[place]!.index] = slice;
  });
  return { ...size, plannedRR: plannedRR(plan), targetQuantities };
}

/** The risk %, rounded up to two decimals, at which the plan affords one step. */
export function riskPctForOneStep(plan: SizingInput): Decimal {
  const stepRisk = perUnitRisk(plan).shiftedBy(-STEP_PLACES[plan.assetClass]);
  return roundUpTo(stepRisk.times(100).div(plan.accountSize), 2);
}
