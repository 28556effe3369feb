import type { Decimal } from '../amounts';
import type { PlanProblem } from '../plan';
import { foldTrade } from './fold';
import { MAX_RECORDS_PER_TRADE, type TradeLog, type TradeRecord, tradeRecordSchema } from './records';
import type { Trade, TradeState } from './trade';

export type Refusal =
  | { code: 'invalidPlan'; problems: PlanProblem[] }
  | { code: 'wrongState'; state: TradeState }
  | { code: 'exitTooLarge'; openQuantity: Decimal }
  | { code: 'timeBeforeEntry' | 'timeBeforeLastFill' | 'entryAfterFill'; limit: string }
  | {
      code:
        | 'tradeMissing'
        | 'targetMissing'
        | 'targetAlreadyHit'
        | 'fillMissing'
        | 'editMissing'
        | 'priceNotPositive'
        | 'quantityNotPositive'
        | 'timeInFuture'
        | 'noteRequired'
        | 'noteTooLong'
        /** The change would leave nothing open, which only an exit with its note may do. */
        | 'wouldEmptyPosition'
        /** At some moment more would have been sold than bought. */
        | 'exitBeforeUnits'
        /** The entry while other fills stand, or the closing exit. */
        | 'fillRequired'
        | 'tooManyRecords';
    };

/** Core has no clock and no randomness: the caller lends both. */
export interface CommandContext {
  now: string;
  newId: () => string;
}

type Unstamped<Record> = Record extends TradeRecord ? Omit<Record, 'id' | 'updatedAt'> : never;
export type NewRecord = Unstamped<TradeRecord>;

export interface CommandInput extends CommandContext {
  log: TradeLog;
  /** Null while the log is empty. */
  trade: Trade | null;
  /** The `updatedAt` that the new records will get. */
  updatedAt: string;
}

/** Returns the records to append (none where it is already done), or why it cannot be done. */
export type Command = (input: CommandInput) => NewRecord[] | Refusal;

export type CommandResult = { ok: true; log: TradeLog; trade: Trade } | { ok: false; refusal: Refusal };

export function emptyLog(id: string): TradeLog {
  return { id, records: [] };
}

/** Never earlier than the trade's newest record, so that a slow clock's edit still counts. */
function nextUpdatedAt(log: TradeLog, now: string): string {
  const newest = log.records.reduce((max, record) => (record.updatedAt > max ? record.updatedAt : max), '');
  return now > newest ? now : new Date(Date.parse(newest) + 1).toISOString();
}

/** Runs a command without storing anything, so it also serves to preview one. `log` comes back itself if unchanged. */
export function applyCommand(log: TradeLog, command: Command, context: CommandContext): CommandResult {
  const trade = log.records.length > 0 ? foldTrade(log) : null;
  const updatedAt = nextUpdatedAt(log, context.now);
  const outcome = command({ ...context, log, trade, updatedAt });
  if (!Array.isArray(outcome)) return { ok: false, refusal: outcome };
  if (trade && outcome.length === 0) return { ok: true, log, trade };

  // Withdrawing and deleting must always work.
  if (log.records.length >= MAX_RECORDS_PER_TRADE && !outcome.some((record) => record.type === 'hidden')) {
    return { ok: false, refusal: { code: 'tooManyRecords' } };
  }
  // Parsed here so that nothing is ever stored that could not be read back.
  const added = outcome.map((record) =>
    tradeRecordSchema.parse({ ...record, id: context.newId(), updatedAt }),
  );
  const next = { id: log.id, records: [...log.records, ...added] };
  return { ok: true, log: next, trade: foldTrade(next) };
}

export type TradeInput = CommandInput & { trade: Trade };

export const ANY_STATE: readonly TradeState[] = ['planned', 'active', 'closed', 'cancelled'];

/** A command on an existing trade that is in one of these states. */
export function whenIn(
  states: readonly TradeState[],
  command: (input: TradeInput) => NewRecord[] | Refusal,
): Command {
  return ({ trade, ...input }) => {
    if (!trade || trade.deleted) return { code: 'tradeMissing' };
    return states.includes(trade.state)
      ? command({ ...input, trade })
      : { code: 'wrongState', state: trade.state };
  };
}
