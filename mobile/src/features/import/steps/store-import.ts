import {
  type ImportPlan,
  type ImportedChange,
  type JournalFacts,
  type TradeLog,
  mergeLogs,
} from '@journal/core';
import { type Journal, changedLocally, inPages } from '@/storage/journal';
import { workSlices } from '@/storage/journal/work-slices';
import * as ledger from './ledger';
import type { Progress } from './task';
import { TRADES_A_WRITE, undoImport } from './undo-import';

/** Storing failed, and not all that had been stored could be taken back. */
export class StoppedPartWay extends Error {}

type Entry = Omit<ledger.PastImport, 'id' | 'at'>;

/**
 * Runs an import so that it can be undone. What undo needs is stored first, so that even one cut short by a
 * crash can be taken back. If `store` fails or is cancelled, it is taken back at once.
 */
export async function undoably(
  journal: Journal,
  entry: Entry,
  trace: ledger.ImportTrace,
  store: () => Promise<void>,
): Promise<void> {
  const id = journal.commandContext().newId();
  const list = async () => {
    const others = (await ledger.pastImports.read(journal)).filter((past) => past.id !== id);
    await ledger.pastImports.write(journal, [{ ...entry, id, at: journal.commandContext().now }, ...others]);
  };
  await ledger.traceOf(id).write(journal, trace);
  await list();
  try {
    await store();
    const added = new Set(trace.added);
    const withdrawn = (await ledger.withdrawn.read(journal)).filter((each) => !added.has(each));
    await ledger.withdrawn.write(journal, [...withdrawn, ...trace.removed.map((log) => log.id)]);
    await list();
  } catch (error) {
    await undoImport(journal, id).catch(() => Promise.reject(new StoppedPartWay()));
    throw error;
  }
}

function traceOfPlan({ changes, waiting }: ImportPlan, facts: JournalFacts): ledger.ImportTrace {
  const trace: ledger.ImportTrace = { ...ledger.NO_TRACE, added: [], changed: {}, removed: [] };
  for (const { kind, id, before, after } of changes) {
    if (!before) trace.added.push(id);
    else if (kind === 'removed') trace.removed.push(before.log);
    else
      trace.changed[id] = after()
        .log.records.slice(before.log.records.length)
        .map((record) => record.id);
  }
  const [was, is] = [facts.waiting, waiting].map((rows) => new Set(rows.map(({ key }) => key)));
  trace.waitingAdded = waiting.flatMap(({ key }) => (was!.has(key) ? [] : key!));
  trace.waitingRemoved = facts.waiting.filter(({ key }) => !is!.has(key));
  return trace;
}

/** How many of the file's rows would be kept for the day that another file completes them. */
export const newlyWaiting = (plan: ImportPlan, facts: JournalFacts): number =>
  traceOfPlan({ ...plan, changes: [] }, facts).waitingAdded.length;

export const importedCount = ({ changes }: ImportPlan): number =>
  changes.filter(({ kind }) => kind !== 'removed').length;

interface PlannedImport {
  fileName: string;
  source: string;
  plan: ImportPlan;
  facts: JournalFacts;
  released: readonly string[];
}

/** Stores all of a plan, or rejects and leaves the journal as it was. */
export async function storePlan(
  journal: Journal,
  { plan, facts, released, ...names }: PlannedImport,
  progress: Progress,
): Promise<void> {
  const releasedBefore = await ledger.released.read(journal);
  const trace = {
    ...traceOfPlan(plan, facts),
    released: released.filter((ticker) => !releasedBefore.includes(ticker)),
  };
  const pauseIfDue = workSlices();
  const storePage = async (changes: ImportedChange[]) => {
    const logs = new Map<string, TradeLog>();
    for (const { id, after } of changes) {
      logs.set(id, after().log);
      await pauseIfDue();
    }
    // Merged, since sync or another tab may have changed a trade while the preview was open.
    await journal.update([...logs.keys()], (held, id) => ({
      log: held ? mergeLogs(held.log, logs.get(id)!) : logs.get(id)!,
      sync: changedLocally(held?.sync),
    }));
  };
  await undoably(journal, { ...names, tradeCount: importedCount(plan) }, trace, async () => {
    await inPages(plan.changes, storePage, progress, TRADES_A_WRITE);
    await ledger.waiting.write(journal, plan.waiting);
    await ledger.order.write(journal, plan.order);
    await ledger.released.write(journal, [...released]);
    // The last moment at which Cancel can be noticed.
    progress(1);
  });
}
