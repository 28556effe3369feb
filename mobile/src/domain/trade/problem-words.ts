import {
  type AssetClass,
  type Direction,
  MAX_NOTE_LENGTH,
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
import type { JournalRefusal } from '@/storage/journal';

/** The plan or trade that a message is about. */
interface Subject {
  direction: Direction;
  assetClass: AssetClass;
}

function wordMissing(field: PlanProblem['field']): string {
  if (field === 'ticker') return t`Enter a ticker`;
  if (field === 'accountSize') return t`Enter the account size`;
  if (field === 'entry') return t`Enter the entry price`;
  if (field === 'stop') return t`Enter the stop price`;
  if (field === 'riskPct') return t`Enter the percentage to risk`;
  return field === 'targetWeight' ? t`Enter a weight` : t`Enter a price or an R multiple`;
}

function wordQuantityZero(neededRiskPct: string, assetClass: AssetClass, format: Format): string {
  const needed = format.percent(neededRiskPct);
  const step = format.quantity('0.0001');
  const cause =
    assetClass === 'stock'
      ? t`Quantity is 0: one share needs ${needed} risk`
      : t`Quantity is 0: ${step} of a coin needs ${needed} risk`;
  const limit = format.percent(MAX_RISK_PCT);
  return isRiskPctInRange(neededRiskPct) ? cause : t`${cause}, and the limit is ${limit}`;
}

export function wordPlanProblem(problem: PlanProblem, subject: Subject, format: Format): string {
  const isLong = subject.direction === 'long';
  switch (problem.code) {
    case 'required':
      return wordMissing(problem.field);
    case 'notPositive':
      if (problem.field === 'accountSize') return t`The account size must be above 0`;
      return problem.field === 'targetWeight' ? t`A weight must be above 0` : t`A price must be above 0`;
    case 'tickerInvalid':
      return t`Use at most ${MAX_TICKER_LENGTH} characters, on one line`;
    case 'thesisTooLong': {
      const limit = format.count(MAX_THESIS_LENGTH);
      return t`Use at most ${limit} characters`;
    }
    case 'riskOutOfRange': {
      const [least, most] = [format.percent(MIN_RISK_PCT), format.percent(MAX_RISK_PCT)];
      return t`Risk must be between ${least} and ${most}`;
    }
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
      return wordQuantityZero(problem.neededRiskPct, subject.assetClass, format);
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

/** Why a command changed nothing. */
export function wordRefusal(refusal: JournalRefusal, subject: Subject, format: Format): string {
  const limit = 'limit' in refusal ? format.dateTime(refusal.limit) : '';
  switch (refusal.code) {
    case 'invalidPlan':
      return wordPlanProblem(refusal.problems[0]!, subject, format);
    case 'wrongState':
      return {
        planned: t`This trade is not active yet`,
        active: t`This trade is already active`,
        closed: t`This trade is already closed`,
        cancelled: t`This trade was cancelled`,
      }[refusal.state];
    case 'exitTooLarge': {
      const open = format.quantity(refusal.openQuantity);
      return t`You can't exit more than the open quantity of ${open}`;
    }
    case 'timeBeforeEntry':
      return t`The time can't be before the entry, on ${limit}`;
    case 'timeBeforeLastFill':
      return t`The last exit can't be before the latest fill, on ${limit}`;
    case 'entryAfterFill':
      return t`The entry can't be after the next fill, on ${limit}`;
    case 'timeInFuture':
      return t`The time can't be in the future`;
    case 'tradeMissing':
      return t`This trade has been deleted`;
    case 'targetMissing':
      return t`That target is no longer in the plan`;
    case 'targetAlreadyHit':
      return t`That target is already marked as hit`;
    case 'fillMissing':
      return t`That fill has been removed`;
    case 'editMissing':
      return t`That edit is no longer there to restore`;
    case 'priceNotPositive':
      return t`A price must be above 0`;
    case 'quantityNotPositive':
      return t`The quantity must be above 0`;
    case 'noteRequired':
      return t`Add a note saying why you closed`;
    case 'noteTooLong': {
      const most = format.count(MAX_NOTE_LENGTH);
      return t`Keep the note to ${most} characters`;
    }
    case 'wouldEmptyPosition':
      return t`That would leave nothing open. Use Close to end the trade`;
    case 'exitBeforeUnits':
      return t`That would exit more than was open at the time`;
    case 'fillRequired':
      return t`The other fills depend on this one. Correct it instead`;
    case 'storageFailed':
      return t`Could not save that. Free some storage and try again.`;
    case 'tooManyRecords':
      return t`This trade has reached its limit of changes`;
  }
}
