import type { Decimal } from '../amounts';
import type { PlanProblem } from '../plan';
import { MAX_RECORDS_PER_TRADE, TRADE_LIMITS, type TradeLog, nextUpdatedAt } from './envelope';
import { type Folded, foldRecords } from './fold';
import { type PlanEdit, replacedPlanEdits } from './plan-edits';
import { isUnderstood, readRecords } from './read-records';
import type { NewRecord, TradeRecord } from './records';
import type { Trade, TradeState } from './trade';

export type Refusal =
  | { code: 'invalidPlan'; problems: PlanProblem[] }
  | { code: 'wrongState'; state: TradeState }
  | { code: 'exitTooLarge' | 'mustNetToZero'; openQuantity: Decimal }
  | { code: 'timeBeforeEntry' | 'timeBeforeLastFill' | 'timeBeforeSplit' | 'entryAfterFill'; limit: string }
  /** A fill was dated by a wrong clock, and nothing can come after it until it is corrected. */
  | { code: 'fillInFuture'; executionId: string; at: string }
  /** The entry is far from the planned quantity: is it the whole position? */
  | { code: 'sizeQuestion'; planned: Decimal }
  | { code: 'changedMeanwhile'; fields: (keyof Trade)[] }
  | {
      code:
        | 'tradeMissing'
        | 'updateRequired'
        | 'planRequired'
        | 'stopRequired'
        /** The trade has a plan, whose stop stands. */
        | 'hasPlan'
        /** The fills are of another direction or currency than the trade. */
        | 'otherTrade'
        | 'targetMissing'
        | 'targetAlreadyHit'
        | 'stopPastReopenedTarget'
        | 'fillMissing'
        | 'editMissing'
        | 'priceNotPositive'
        | 'quantityNotPositive'
        | 'rateRequired'
        | 'amountRequired'
        | 'amountTooLarge'
        | 'splitInvalid'
        | 'timeInvalid'
        | 'timeInFuture'
        | 'timeTooEarly'
        | 'noteRequired'
        | 'noteTooLong'
        | 'labelTooLong'
        | 'reviewTooLong'
        | 'tooManyTags'
        /** The change would leave nothing open, which only an exit with its note may do. */
        | 'wouldEmptyPosition'
        /** At some moment more would have been sold than bought. */
        | 'exitBeforeUnits'
        /** The entry while other fills stand, or the closing exit. */
        | 'fillRequired'
        | 'tooManyRecords'
        /** A value that could not be read back, and that no other refusal names. */
        | 'invalidValue';
    };

export function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'code' in value;
}

/** Core has no clock and no randomness: the caller lends both. */
export interface CommandContext {
  now: string;
  newId: () => string;
}

export interface CommandInput extends CommandContext {
  log: TradeLog;
  /** Null while the log is empty. */
  folded: Folded | null;
  /** The `updatedAt` that the new records will get. */
  updatedAt: string;
}

/** The records to append (none where it is already done), or why it cannot be done. */
export type Decision = NewRecord[] | Refusal;
export type Command = (input: CommandInput) => Decision;

export type CommandResult =
  { ok: true; log: TradeLog; trade: Trade; added: string[] } | { ok: false; refusal: Refusal };

const refused = (refusal: Refusal): CommandResult => ({ ok: false, refusal });

export function folding(log: TradeLog): Folded | null {
  const records = readRecords(log);
  return records && foldRecords(log, records);
}

/** A trade at any limit can still be closed, cancelled, deleted and withdrawn. */
function endsTrade(added: readonly TradeRecord[]): boolean {
  const isEnding = (record: TradeRecord): boolean =>
    record.type === 'hidden' ||
    record.type === 'closed' ||
    (record.type === 'plan' && record.cancelledAt !== null);
  return added.length <= 2 && added.some(isEnding);
}

function isOverLimit({ records }: TradeLog): boolean {
  return records.length > MAX_RECORDS_PER_TRADE || JSON.stringify(records).length > TRADE_LIMITS.editBytes;
}

/**
 * Activate or an Undo can bring in another device's entry or hit, and with it other levels, which its author
 * never meant. Only undoing Activate is meant to take edits back: those that were made since.
 */
function isMeantToOverride(
  { version, field }: PlanEdit,
  before: Trade,
  added: readonly TradeRecord[],
): boolean {
  const fill = added.find((record) => record.type === 'fill');
  if (!fill) return true;
  if (fill.removed) return fill.kind === 'entry' && version.activation !== null;
  return before.state !== 'planned' || field !== 'targets';
}

/** The edits that were in force before a command and are not after it. Its author saw them, so they were not lost. */
function overriddenEdits(before: Folded, after: Folded, added: readonly TradeRecord[]): string[] {
  if (after.trade.replaced.length === 0) return [];
  const alreadyReplaced = new Set(replacedPlanEdits(before.records, before.plan).map(({ key }) => key));
  return replacedPlanEdits(after.records, after.plan)
    .filter((edit) => !alreadyReplaced.has(edit.key) && isMeantToOverride(edit, before.trade, added))
    .map(({ key }) => key);
}

/** Runs a command without storing anything, so it also serves to preview one. `log` comes back itself if unchanged. */
export function applyCommand(log: TradeLog, command: Command, context: CommandContext): CommandResult {
  const folded = folding(log);
  if (!folded && log.records.length > 0) return refused({ code: 'updateRequired' });
  const updatedAt = nextUpdatedAt(log, context.now);
  const decision = command({ ...context, log, folded, updatedAt });
  if (!Array.isArray(decision)) return refused(decision);
  if (folded && decision.length === 0) return { ok: true, log, trade: folded.trade, added: [] };

  // Through JSON, so that what is checked and folded here is what will be read back.
  const stamped = decision.map((record) => ({ ...record, id: context.newId(), updatedAt }));
  const added: TradeRecord[] = JSON.parse(JSON.stringify(stamped));
  if (!added.every(isUnderstood)) return refused({ code: 'invalidValue' });
  let next = { id: log.id, records: [...log.records, ...added] };
  if (!endsTrade(added) && isOverLimit(next)) return refused({ code: 'tooManyRecords' });

  let result = folding(next);
  if (!result) return refused({ code: 'tradeMissing' });
  const overridden = folded ? overriddenEdits(folded, result, added) : [];
  if (overridden.length > 0) {
    const [first, ...rest] = added as [TradeRecord, ...TradeRecord[]];
    const settling = { ...first, settles: [...(first.settles ?? []), ...overridden] };
    next = { id: log.id, records: [...log.records, settling, ...rest] };
    result = folding(next)!;
  }
  return { ok: true, log: next, trade: result.trade, added: added.map(({ id }) => id) };
}

export type TradeInput = CommandInput & Folded;

export const ANY_STATE: readonly TradeState[] = ['planned', 'active', 'closed', 'cancelled'];

/** A command on an existing trade that is in one of these states. */
export function whenIn(states: readonly TradeState[], command: (input: TradeInput) => Decision): Command {
  return (input) => {
    const { folded } = input;
    if (!folded || folded.trade.deleted) return { code: 'tradeMissing' };
    const { state } = folded.trade;
    return states.includes(state) ? command({ ...input, ...folded }) : { code: 'wrongState', state };
  };
}

/** The records of all the decisions, or the first refusal. */
export function allOf(decisions: readonly Decision[]): Decision {
  return decisions.find(isRefusal) ?? (decisions as NewRecord[][]).flat();
}

/** The trade as some records would leave it, for a command to check before it returns them. */
export function withRecords(input: CommandInput, records: readonly NewRecord[]): Folded | null {
  const { log, updatedAt } = input;
  const added = records.map((record, index) => ({ ...record, id: `~${index}`, updatedAt }));
  return folding({ id: log.id, records: [...log.records, ...added] });
}

/** A copy of a record to append again. It keeps every field that this version does not know. */
export function carriedOver<Record extends TradeRecord>(record: Record): Record {
  return { ...record, settles: undefined };
}
