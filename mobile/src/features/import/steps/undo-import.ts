import {
  type Command,
  type TradeLog,
  applyCommand,
  deleteTrade,
  isErased,
  mergeLogs,
  retract,
  undeleteTrade,
} from '@journal/core';
import { type Journal, type TradeChange, changedLocally, inPages } from '@/storage/journal';
import * as ledger from './ledger';
import type { Progress } from './task';

export const TRADES_A_WRITE = 50;

/** How many of an import's trades are still there, and how many of those have changed since. */
export async function reviewImport(
  journal: Journal,
  past: ledger.PastImport,
): Promise<{ added: number; changed: number; edited: number }> {
  const [trace] = await Promise.all([ledger.traceOf(past.id).read(journal), journal.loadEverything()]);
  const [added, changed] = [trace.added, Object.keys(trace.changed)].map((ids) =>
    ids.filter((id) => journal.has(id)),
  );
  let edited = 0;
  await inPages([...added!, ...changed!], async (page) => {
    for (const stored of await journal.read(page)) {
      if (stored?.log.records.some(({ updatedAt }) => updatedAt > past.at)) edited++;
    }
  });
  return { added: added!.length, changed: changed!.length, edited };
}

function undoing(journal: Journal, trace: ledger.ImportTrace): TradeChange {
  const removed = new Map(trace.removed.map((log) => [log.id, log]));
  return (held, id) => {
    const copy = removed.get(id);
    const current = held && !isErased(held.log) ? held.log : undefined;
    const log: TradeLog | undefined = current && copy ? mergeLogs(current, copy) : (current ?? copy);
    if (!log) return undefined;
    // An import that stopped part-way has not written all that its trace lists.
    const written = trace.changed[id]?.filter((recordId) =>
      log.records.some((record) => record.id === recordId),
    );
    const command: Command = copy ? undeleteTrade() : written ? retract(written) : deleteTrade();
    const result = applyCommand(log, command, journal.commandContext());
    return result.ok && result.log !== held?.log
      ? { log: result.log, sync: changedLocally(held?.sync) }
      : undefined;
  };
}

/** Takes an import back as a whole. If storing fails it rejects, and can be run again. */
export async function undoImport(journal: Journal, importId: string, progress?: Progress): Promise<void> {
  const stored = ledger.traceOf(importId);
  const trace = await stored.read(journal);
  const ids = [...trace.added, ...Object.keys(trace.changed), ...trace.removed.map(({ id }) => id)];
  const change = undoing(journal, trace);
  // The trades go first, since that frees the room which the notes below may need.
  await inPages(ids, (page) => journal.update(page, change), progress, TRADES_A_WRITE);

  const gone = new Set(trace.waitingAdded);
  const back = new Set(trace.waitingRemoved.map(({ key }) => key));
  const waiting = (await ledger.waiting.read(journal)).filter(({ key }) => !gone.has(key!) && !back.has(key));
  await ledger.waiting.write(journal, [...waiting, ...trace.waitingRemoved]);
  const restored = new Set(trace.removed.map(({ id }) => id));
  const withdrawn = [...(await ledger.withdrawn.read(journal)), ...trace.added].filter(
    (id) => !restored.has(id),
  );
  await ledger.withdrawn.write(journal, [...new Set(withdrawn)]);
  await ledger.released.write(
    journal,
    (await ledger.released.read(journal)).filter((ticker) => !trace.released.includes(ticker)),
  );
  await ledger.pastImports.write(
    journal,
    (await ledger.pastImports.read(journal)).filter(({ id }) => id !== importId),
  );
  await stored.write(journal, null);
}
