import {
  type Decimal,
  compareDecimals,
  decimalPlaces,
  fitsDigitLimits,
  signOf,
  sumOf,
  toDecimal,
} from '../amounts';
import { isBeyond } from './levels';
import {
  type Direction,
  MAX_TARGETS,
  MAX_THESIS_LENGTH,
  type PlanDraft,
  type TargetDraft,
  WEIGHT_PLACES,
} from './plan';
import { isRiskPctInRange } from './settings';
import { isRiskInRange, riskPctForOneStep, sizePosition } from './sizing';
import { type TickerCode, tickerProblem } from './ticker';

type AmountCode = 'required' | 'notPositive';

export type PlanProblem =
  | { field: 'ticker'; code: TickerCode }
  | { field: 'thesis'; code: 'thesisTooLong' }
  | { field: 'accountSize' | 'entry' | 'rate'; code: AmountCode }
  | { field: 'riskPct'; code: 'required' | 'riskOutOfRange' }
  | { field: 'stop'; code: AmountCode | 'stopAtEntry' | 'stopWrongSide' | 'stopPastTarget' }
  | { field: 'quantity'; code: 'quantityZero'; neededRiskPct: Decimal }
  | { field: 'quantity'; code: 'quantityTooLarge' | 'notPositive' }
  | { field: 'targets'; code: 'targetCount' | 'hitTargetChanged' }
  | { field: 'targets'; code: 'weightsTotal'; total: Decimal }
  | { field: 'targetPrice'; code: AmountCode | 'targetWrongSide'; index: number }
  | { field: 'targetWeight'; code: AmountCode | 'weightTooPrecise'; index: number };

export function isPositive(value: Decimal | null): value is Decimal {
  return value !== null && signOf(value) > 0;
}

export function amountCode(value: Decimal | null): AmountCode {
  return value === null ? 'required' : 'notPositive';
}

export function thesisProblems(thesis: string): PlanProblem[] {
  return thesis.length > MAX_THESIS_LENGTH ? [{ field: 'thesis', code: 'thesisTooLong' }] : [];
}

export function targetProblems(
  direction: Direction,
  entry: Decimal | null,
  targets: readonly TargetDraft[],
): PlanProblem[] {
  if (targets.length < 1 || targets.length > MAX_TARGETS) return [{ field: 'targets', code: 'targetCount' }];

  const problems: PlanProblem[] = [];
  targets.forEach(({ price, weightPct }, index) => {
    if (!isPositive(price)) problems.push({ field: 'targetPrice', code: amountCode(price), index });
    else if (isPositive(entry) && !isBeyond(direction, price, entry)) {
      problems.push({ field: 'targetPrice', code: 'targetWrongSide', index });
    }
    if (!isPositive(weightPct)) problems.push({ field: 'targetWeight', code: amountCode(weightPct), index });
    else if (decimalPlaces(weightPct) > WEIGHT_PLACES) {
      problems.push({ field: 'targetWeight', code: 'weightTooPrecise', index });
    }
  });
  const total = toDecimal(sumOf(targets.map((target) => target.weightPct ?? '0')));
  if (total !== '100') problems.push({ field: 'targets', code: 'weightsTotal', total });
  return problems;
}

/** The price order of a plan: the stop on the losing side of the entry, and the targets on the other. */
export function levelProblems({
  direction,
  entry,
  stop,
  targets,
}: Pick<PlanDraft, 'direction' | 'entry' | 'stop' | 'targets'>): PlanProblem[] {
  const problems: PlanProblem[] = [];
  if (!isPositive(entry)) problems.push({ field: 'entry', code: amountCode(entry) });
  if (!isPositive(stop)) problems.push({ field: 'stop', code: amountCode(stop) });
  else if (isPositive(entry) && !isBeyond(direction, entry, stop)) {
    problems.push({
      field: 'stop',
      code: compareDecimals(stop, entry) === 0 ? 'stopAtEntry' : 'stopWrongSide',
    });
  }
  return [...problems, ...targetProblems(direction, entry, targets)];
}

const RISK_OUT_OF_RANGE: PlanProblem = { field: 'riskPct', code: 'riskOutOfRange' };

function sizeProblems(draft: PlanDraft): PlanProblem[] {
  const { accountSize, direction, entry, stop, rate = null, quantity: chosen = null } = draft;
  if (!isPositive(accountSize)) return [{ field: 'accountSize', code: amountCode(accountSize) }];
  if (chosen === null) {
    if (draft.riskPct === null) return [{ field: 'riskPct', code: 'required' }];
    if (!isRiskPctInRange(draft.riskPct)) return [RISK_OUT_OF_RANGE];
  } else if (!isPositive(chosen)) return [{ field: 'quantity', code: 'notPositive' }];
  const isForeign = (draft.priceCurrency ?? draft.currency) !== draft.currency;
  if (isForeign && !isPositive(rate)) return [{ field: 'rate', code: amountCode(rate) }];
  if (!isPositive(entry) || !isPositive(stop) || !isBeyond(direction, entry, stop)) return [];

  const plan = {
    ...draft,
    accountSize,
    riskPct: draft.riskPct ?? '0',
    entry,
    stop,
    rate: isForeign ? rate : null,
  };
  const { quantity, riskAmount } = sizePosition(plan);
  if (quantity === '0') {
    return [{ field: 'quantity', code: 'quantityZero', neededRiskPct: riskPctForOneStep(plan) }];
  }
  if (!fitsDigitLimits(quantity)) return [{ field: 'quantity', code: 'quantityTooLarge' }];
  return isRiskInRange(riskAmount, accountSize) ? [] : [RISK_OUT_OF_RANGE];
}

export function tickerProblems(typed: string): PlanProblem[] {
  const code = tickerProblem(typed);
  return code ? [{ field: 'ticker', code }] : [];
}

/** Everything that blocks Save. */
export function planProblems(draft: PlanDraft): PlanProblem[] {
  return [
    ...tickerProblems(draft.ticker),
    ...levelProblems(draft),
    ...sizeProblems(draft),
    ...thesisProblems(draft.thesis),
  ];
}
