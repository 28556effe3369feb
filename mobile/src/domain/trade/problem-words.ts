import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REVIEW_LENGTH,
  MAX_TAGS,
  MAX_WHOLE_DIGITS,
  signOf,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { type Subject, wordPlanProblem } from '@/domain/plan/problem-words';
import type { Format } from '@/i18n/use-format';
import type { JournalRefusal } from '@/storage/journal';

export function wordTooLong(limit: number, format: Format): string {
  const most = format.count(limit);
  return t`Use at most ${most} characters`;
}

/** Why a command changed nothing. */
export function wordRefusal(refusal: JournalRefusal, subject: Subject, format: Format): string {
  const limit = 'limit' in refusal ? format.dateTime(refusal.limit) : '';
  // With every digit, since it is what has to be typed.
  const open = 'openQuantity' in refusal ? format.price(refusal.openQuantity.replace('-', ''), null) : '';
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
    case 'exitTooLarge':
      return t`You can't exit more than the open quantity of ${open}`;
    case 'mustNetToZero':
      return signOf(refusal.openQuantity) > 0
        ? t`That would leave ${open} open. A closed trade's exits must equal its entries`
        : t`That would exit ${open} too many. A closed trade's exits must equal its entries`;
    case 'timeBeforeEntry':
      return t`The time can't be before the entry, on ${limit}`;
    case 'timeBeforeLastFill':
      return t`The last exit can't be before the latest fill, on ${limit}`;
    case 'timeBeforeSplit':
      return t`The time can't be before the split, on ${limit}`;
    case 'entryAfterFill':
      return t`The entry can't be after the next fill, on ${limit}`;
    case 'timeInFuture':
      return t`The time can't be in the future`;
    case 'timeInvalid':
      return t`Enter the whole date and time`;
    case 'timeTooEarly':
      return t`Check the year: it can't be before 1900`;
    case 'fillInFuture': {
      const day = format.date(refusal.at);
      return t`This trade has an entry dated ${day}, which is in the future. Correct that date first`;
    }
    case 'sizeQuestion': {
      const planned = format.quantity(refusal.planned);
      return t`That is far from the planned quantity of ${planned}. Say whether it is the whole position`;
    }
    case 'changedMeanwhile':
      return t`This trade was changed elsewhere while you were typing`;
    case 'tradeMissing':
      return t`This trade has been deleted`;
    case 'updateRequired':
      return t`Update the app to change this trade`;
    case 'planRequired':
      return t`Only a trade that was planned here can do that`;
    case 'stopRequired':
      return t`Add this trade's stop first`;
    case 'hasPlan':
      return t`This trade has a plan, whose initial stop stands`;
    case 'otherTrade':
      return t`That is in another direction or currency than this trade`;
    case 'targetMissing':
      return t`That target is no longer in the plan`;
    case 'targetAlreadyHit':
      return t`That target is already marked as hit`;
    case 'stopPastReopenedTarget':
      return t`That would reopen a target that the stop has passed. Move the stop back first`;
    case 'fillMissing':
      return t`That entry has been removed`;
    case 'editMissing':
      return t`That change is no longer the latest`;
    case 'priceNotPositive':
      return t`A price must be above 0`;
    case 'quantityNotPositive':
      return t`The quantity must be above 0`;
    case 'rateRequired':
      return t`Enter the exchange rate`;
    case 'amountRequired':
      return t`The amount must be above 0`;
    case 'amountTooLarge':
      return t`That makes an amount of over ${MAX_WHOLE_DIGITS} digits, which is too large`;
    case 'splitInvalid':
      return t`A split needs two different numbers above 0`;
    case 'noteRequired':
      return t`Add a note saying why you closed`;
    case 'noteTooLong':
      return wordTooLong(MAX_NOTE_LENGTH, format);
    case 'labelTooLong':
      return wordTooLong(MAX_LABEL_LENGTH, format);
    case 'reviewTooLong':
      return wordTooLong(MAX_REVIEW_LENGTH, format);
    case 'tooManyTags':
      return t`A trade can have up to ${MAX_TAGS} tags`;
    case 'wouldEmptyPosition':
      return t`That would leave nothing open. Use Close to end the trade`;
    case 'exitBeforeUnits':
      return t`That would exit more than was open at the time`;
    case 'fillRequired':
      return t`The rest of the trade depends on that fill. Correct it instead`;
    case 'storageFailed':
      return t`Could not save that. Free some storage and try again.`;
    case 'tooManyRecords':
      return t`This trade has reached its limit of changes. It can still be closed or deleted`;
    case 'invalidValue':
      return t`One of these values can't be stored. Check each for a typing mistake`;
  }
}
