import {
  type AssetClass,
  type Direction,
  MAX_RISK_PCT,
  MAX_TARGETS,
  MAX_THESIS_LENGTH,
  MAX_TICKER_LENGTH,
  MAX_WHOLE_DIGITS,
  MIN_RISK_PCT,
  type PlanProblem,
  isRiskPctInRange,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';

/** The plan or trade that a message is about. */
export interface Subject {
  direction: Direction;
  assetClass: AssetClass;
  fractionalShares?: boolean;
}

function wordMissing(field: PlanProblem['field']): string {
  if (field === 'ticker') return t`Enter a ticker`;
  if (field === 'accountSize') return t`Enter the account size`;
  if (field === 'entry') return t`Enter the entry price`;
  if (field === 'stop') return t`Enter the stop price`;
  if (field === 'rate') return t`Enter the exchange rate`;
  if (field === 'riskPct') return t`Enter the percentage to risk`;
  return field === 'targetWeight' ? t`Enter a weight` : t`Enter a price or an R multiple`;
}

function wordNotPositive(field: PlanProblem['field']): string {
  if (field === 'accountSize') return t`The account size must be above 0`;
  if (field === 'rate') return t`The rate must be above 0`;
  if (field === 'quantity') return t`The quantity must be above 0`;
  return field === 'targetWeight' ? t`A weight must be above 0` : t`A price must be above 0`;
}

function wordQuantityZero(neededRiskPct: string, subject: Subject, format: Format): string {
  const needed = format.percent(neededRiskPct);
  const step = format.quantity('0.0001');
  const cause =
    subject.assetClass === 'crypto'
      ? t`Quantity is 0: ${step} of a coin needs ${needed} risk`
      : subject.fractionalShares
        ? t`Quantity is 0: ${step} of a share needs ${needed} risk`
        : t`Quantity is 0: one share needs ${needed} risk`;
  const limit = format.percent(MAX_RISK_PCT);
  return isRiskPctInRange(neededRiskPct) ? cause : t`${cause}, and the limit is ${limit}`;
}

export function wordRiskRange(format: Format): string {
  const [least, most] = [format.percent(MIN_RISK_PCT), format.percent(MAX_RISK_PCT)];
  return t`Risk must be between ${least} and ${most}`;
}

export function wordPlanProblem(problem: PlanProblem, subject: Subject, format: Format): string {
  const isLong = subject.direction === 'long';
  switch (problem.code) {
    case 'required':
      return wordMissing(problem.field);
    case 'notPositive':
      return wordNotPositive(problem.field);
    case 'tickerInvalid':
      return t`Use at most ${MAX_TICKER_LENGTH} characters, on one line`;
    case 'tickerHidden':
      return t`This ticker holds an invisible or stacked character. Clear it and type it again`;
    case 'thesisTooLong': {
      const limit = format.count(MAX_THESIS_LENGTH);
      return t`Use at most ${limit} characters`;
    }
    case 'riskOutOfRange':
      return wordRiskRange(format);
    case 'stopAtEntry':
      return t`The stop must differ from the entry`;
    case 'stopWrongSide':
      return isLong ? t`A long's stop must be below the entry` : t`A short's stop must be above the entry`;
    case 'stopPastTarget':
      return isLong
        ? t`The stop must stay below the nearest open target`
        : t`The stop must stay above the nearest open target`;
    case 'targetWrongSide':
      return isLong
        ? t`A long's target must be above the entry`
        : t`A short's target must be below the entry`;
    case 'quantityZero':
      return wordQuantityZero(problem.neededRiskPct, subject, format);
    case 'quantityTooLarge':
      return t`The stop is so near the entry that the quantity has over ${MAX_WHOLE_DIGITS} digits`;
    case 'targetCount':
      return t`A plan has 1 to ${MAX_TARGETS} targets`;
    case 'hitTargetChanged':
      return t`A target that was hit cannot be changed`;
    case 'weightsTotal':
      return t`Weights must total 100%`;
    case 'weightTooPrecise':
      return t`A weight has at most two decimals`;
  }
}
