import {
  type BackupContents,
  BackupError,
  BackupStream,
  type ImportedLog,
  MAX_BACKUP_BYTES,
  isDeleted,
  isErased,
  mergeImported,
} from '@journal/core';
import type { IncomingFile } from '@/platform/file-types';
import type { Journal } from './journal';
import { ERASED_PREFIX } from './keys';
import { inPages } from './pages';
import { NEVER_SENT, changedLocally } from './stored-trade';
import { workSlices } from './work-slices';

type OnProgress = (share: number) => void;

/** About eight trades. */
const STEP_BYTES = 8 * 1024;

/** Reads a backup without freezing the screen. Rejects with a `BackupError`. */
export async function readBackupFile(
  file: Pick<IncomingFile, 'size' | 'chunks'>,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError({ code: 'tooLarge' });
  const stream = new BackupStream({ now: new Date().toISOString() });
  const decoder = new TextDecoder();
  const pauseIfDue = workSlices();
  let done = 0;
  for await (const chunk of file.chunks()) {
    for (let start = 0; start < chunk.length; start += STEP_BYTES) {
      stream.push(decoder.decode(chunk.subarray(start, start + STEP_BYTES), { stream: true }));
      await pauseIfDue();
    }
    done += chunk.length;
    onProgress?.(done / file.size);
  }
  return stream.finish();
}

/** A file's trades, by what importing them would do. */
export type SortedBackupTrades = Record<'added' | 'updated' | 'unchanged' | 'deleted', ImportedLog[]>;

/** Rejects with a `BackupError` if a trade's edited fields cannot be applied to the one that is held. */
export async function previewImport(
  journal: Journal,
  logs: readonly ImportedLog[],
  onProgress?: OnProgress,
): Promise<SortedBackupTrades> {
  const preview: SortedBackupTrades = { added: [], updated: [], unchanged: [], deleted: [] };
  const pauseIfDue = workSlices();
  const sortPage = async (page: ImportedLog[]): Promise<void> => {
    const ids = page.map(({ id }) => id);
    const [stored, erased] = await Promise.all([
      journal.read(ids),
      journal.store.get(ids.map((id) => ERASED_PREFIX + id)),
    ]);
    for (const [at, log] of page.entries()) {
      const held = stored[at]?.log;
      if (!held || isErased(held)) preview[held || erased[at] ? 'deleted' : 'added'].push(log);
      else {
        const changes = mergeImported(held, log, journal.commandContext()) !== held;
        preview[isDeleted(held) ? 'deleted' : changes ? 'updated' : 'unchanged'].push(log);
        await pauseIfDue();
      }
    }
  };
  await inPages(logs, sortPage, onProgress);
  return preview;
}

/**
 * Merges trades in, and brings back any of them that was deleted: pass a preview's `deleted` only once
 * the user has agreed. If storing fails part-way it rejects, and importing again finishes the job.
 */
export async function importTrades(
  journal: Journal,
  logs: readonly ImportedLog[],
  onProgress?: OnProgress,
): Promise<void> {
  await inPages(
    logs,
    (page) => {
      const byId = new Map(page.map((log) => [log.id, log]));
      return journal.update([...byId.keys()], (held, id) => {
        const imported = byId.get(id)!;
        if (!held) return { log: { id, records: imported.records }, sync: NEVER_SENT };
        const log = mergeImported(held.log, imported, journal.commandContext());
        return log === held.log ? undefined : { log, sync: changedLocally(held.sync) };
      });
    },
    onProgress,
  );
}
