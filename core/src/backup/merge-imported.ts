import { type CommandContext, type TradeLog, applyCommand, mergeLogs, undeleteTrade } from '../trade';
import { folding } from '../trade/command';
import { BackupError } from './backup-error';
import type { ImportedLog } from './read-entry';
import { revisionsTo } from './revise-trade';

function revised(
  held: TradeLog,
  imported: ImportedLog,
  isCurrent: boolean,
  context: CommandContext,
): TradeLog {
  const file = folding(imported)!;
  return revisionsTo(file, isCurrent).reduce((log, command) => {
    const result = applyCommand(log, command, context);
    if (result.ok) return result.log;
    const reason =
      result.refusal.code === 'noteRequired'
        ? 'is missing, and is needed to close the trade that is in your journal'
        : 'cannot be applied to the trade in your journal, which has changed since. Export it again and edit that copy';
    const field = result.refusal.code === 'noteRequired' ? 'closeNote' : 'the entry';
    throw new BackupError({ code: 'invalid', trade: imported.derivedFrom!, field, reason });
  }, held);
}

/**
 * A held trade with what a file adds to it, brought back if it was deleted. It is `held` itself where the file adds
 * nothing. A file never replaces a record that is held. Throws a `BackupError` if its edits cannot be made.
 */
export function mergeImported(held: TradeLog, imported: ImportedLog, context: CommandContext): TradeLog {
  const revive = (log: TradeLog): TradeLog => {
    const result = applyCommand(log, undeleteTrade(), context);
    return result.ok ? result.log : log;
  };
  const before = imported.derivedFrom ? folding(held) : null;
  if (before) {
    const isCurrent = folding(imported)!.trade.updatedAt >= before.trade.updatedAt;
    return revised(revive(held), imported, isCurrent, context);
  }
  const ids = new Set(held.records.map(({ id }) => id));
  return revive(mergeLogs(held, { id: held.id, records: imported.records.filter(({ id }) => !ids.has(id)) }));
}
