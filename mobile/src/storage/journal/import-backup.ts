import {
  type Backup,
  type TradeLog,
  applyCommand,
  foldTrade,
  mergeLogs,
  readBackupInSteps,
  recordsNewTo,
  undeleteTrade,
} from '@journal/core';
import { letScreenDraw } from '@/platform/key-value';
import type { Journal } from './journal';
import { ERASED_PREFIX } from './keys';
import { inPages } from './pages';
import { NEVER_SENT, changedLocally } from './stored-trade';

type OnProgress = (share: number) => void;

const WORK_SLICE_MS = 40;

/** `readBackup` without freezing the screen. Rejects with a `BackupError`. */
export async function readBackupFile(text: string, onProgress?: OnProgress): Promise<Backup> {
  const steps = readBackupInSteps(text);
  for (let pauseAt = Date.now() + WORK_SLICE_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    onProgress?.(step.value);
    await letScreenDraw();
    pauseAt = Date.now() + WORK_SLICE_MS;
  }
}

/** A file's trades, by what importing them would do. */
export type ImportPreview = Record<'added' | 'updated' | 'unchanged' | 'deleted', TradeLog[]>;

export async function previewImport(journal: Journal, logs: readonly TradeLog[]): Promise<ImportPreview> {
  const preview: ImportPreview = { added: [], updated: [], unchanged: [], deleted: [] };
  await inPages(logs, async (page) => {
    const ids = page.map(({ id }) => id);
    const [stored, erased] = await Promise.all([
      journal.read(ids),
      journal.store.get(ids.map((id) => ERASED_PREFIX + id)),
    ]);
    page.forEach((log, at) => {
      const held = stored[at]?.log;
      if (!held) preview[erased[at] ? 'deleted' : 'added'].push(log);
      else if (foldTrade(held).deleted) preview.deleted.push(log);
      else preview[recordsNewTo(held, log).records.length > 0 ? 'updated' : 'unchanged'].push(log);
    });
  });
  return preview;
}

/**
 * Merges trades in, and brings back any of them that was deleted: pass a preview's `deleted` only once
 * the user has agreed. If storing fails part-way it rejects, and importing again finishes the job.
 */
export async function importTrades(
  journal: Journal,
  logs: readonly TradeLog[],
  onProgress?: OnProgress,
): Promise<void> {
  await inPages(
    logs,
    (page) => {
      const byId = new Map(page.map((log) => [log.id, log]));
      return journal.update([...byId.keys()], (held, id) => {
        const imported = byId.get(id)!;
        if (!held) return { log: imported, sync: NEVER_SENT };
        const merged = mergeLogs(held.log, recordsNewTo(held.log, imported));
        const revived = applyCommand(merged, undeleteTrade(), journal.commandContext());
        const log = revived.ok ? revived.log : merged;
        return log === held.log ? undefined : { log, sync: changedLocally(held.sync) };
      });
    },
    onProgress,
  );
}
