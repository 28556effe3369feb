import {
  type Decimal,
  MAX_DECIMALS,
  type Money,
  SMALLEST_AMOUNT,
  exact,
  roundUpTo,
  toDecimal,
  toMoney,
} from '../amounts';
import { nearestFirst, perUnitRisk, plannedRR } from './levels';
import type { SizablePlan } from './plan';
import { isRiskPctInRange } from './settings';
import { splitAcrossTargets, stepPlacesOf } from './split';

export type SizingInput = Omit<SizablePlan, 'targets' | 'direction'>;

export interface PositionSize {
  /** 1R: the budget, or what a chosen quantity loses at the stop. */
  riskAmount: Money;
  riskPct: Decimal;
  perUnitRisk: Money;
  quantity: Decimal;
  /** What the floored quantity loses at the stop. */
  atRisk: Money;
  positionValue: Money;
  /** Position value ÷ account size. */
  accountMultiple: number;
}

export interface SizedPlan extends PositionSize {
  plannedRR: number;
  /** In the order in which the targets were given. */
  targetQuantities: Decimal[];
}

export function riskBudget(accountSize: Decimal, riskPct: Decimal): Money {
  return toDecimal(exact(accountSize).times(riskPct).shiftedBy(-2));
}

/** To four digits, and never 0. */
export function riskPctOf(riskAmount: Money, accountSize: Decimal): Decimal {
  const percent = exact(riskAmount).times(100).div(accountSize).precision(4);
  return percent.isZero() ? SMALLEST_AMOUNT : roundUpTo(percent, MAX_DECIMALS);
}

/** Unrounded, unlike `riskPctOf`, so that 10.0004% does not pass as 10%. */
export function isRiskInRange(riskAmount: Money, accountSize: Decimal): boolean {
  return isRiskPctInRange(toDecimal(exact(riskAmount).times(100).div(accountSize)));
}

const stepPlacesIn = (plan: SizingInput): number =>
  stepPlacesOf(plan.assetClass, plan.fractionalShares ?? false);
const unitRiskIn = (plan: SizingInput): Money => toMoney(perUnitRisk(plan), plan.rate ?? '1');

/** Needs no targets. The entry and the stop must differ. */
export function sizePosition(plan: SizingInput): PositionSize {
  const budget = riskBudget(plan.accountSize, plan.riskPct);
  const unitRisk = unitRiskIn(plan);
  const places = stepPlacesIn(plan);
  const quantity = plan.quantity
    ? exact(plan.quantity)
    : exact(budget).shiftedBy(places).idiv(unitRisk).shiftedBy(-places);
  const atRisk = toDecimal(quantity.times(unitRisk));
  const positionValue = toMoney(quantity.times(plan.entry), plan.rate ?? '1');
  return {
    riskAmount: plan.quantity ? atRisk : budget,
    riskPct: plan.quantity ? riskPctOf(atRisk, plan.accountSize) : toDecimal(exact(plan.riskPct)),
    perUnitRisk: unitRisk,
    quantity: toDecimal(quantity),
    atRisk,
    positionValue,
    accountMultiple: exact(positionValue).div(plan.accountSize).toNumber(),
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
  splitAcrossTargets(size.quantity, weights, plan.assetClass, plan.fractionalShares).forEach(
    (slice, place) => {
      targetQuantities[ladder[place]!.index] = slice;
    },
  );
  return { ...size, plannedRR: plannedRR(plan), targetQuantities };
}

/** The risk %, rounded up to two decimals, at which the plan affords one step. */
export function riskPctForOneStep(plan: SizingInput): Decimal {
  const stepRisk = exact(unitRiskIn(plan)).shiftedBy(-stepPlacesIn(plan));
  return roundUpTo(stepRisk.times(100).div(plan.accountSize), 2);
}
