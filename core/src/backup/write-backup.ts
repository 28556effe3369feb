import type { LadderTemplate } from '../ladder';
import type { Settings } from '../plan';
import { type TradeLog, foldTrade, isReadable, sketchOf } from '../trade';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup-error';
import { entryFieldsOf } from './entry-fields';

export interface SyncFields {
  ownerId: string | null;
  rev: string | null;
  dirty: boolean;
}

/** A stored value that could not be read, exported as it stands. */
export interface UnreadableEntry {
  key: string;
  text: string;
}

/** A file can never make a trade public, so it carries no publish marks. */
export function withoutPublishing(log: TradeLog): TradeLog {
  return { id: log.id, records: log.records.filter((record) => record.type !== 'published') };
}

const NEVER_SYNCED: SyncFields = { ownerId: null, rev: null, dirty: true };

/** One trade of a backup, as JSON: its fields for readers, and its records for a whole restore. Null if it is deleted. */
export function backupEntry(log: TradeLog, sync: SyncFields = NEVER_SYNCED): string | null {
  const trade = isReadable(log) ? foldTrade(log) : null;
  if (trade?.deleted) return null;
  const fields = trade
    ? entryFieldsOf(log, trade)
    : { id: log.id, ticker: sketchOf(log).ticker, needsUpdate: true };
  return JSON.stringify({ ...fields, ...sync, records: withoutPublishing(log).records });
}

export interface BackupHead {
  settings: Settings;
  templates?: readonly LadderTemplate[];
  exportedAt: string;
}

/** Writes a backup a piece at a time, so that a large journal is never in memory at once. */
export class BackupWriter {
  private separator = '';

  start({ exportedAt, settings, templates = [] }: BackupHead): string {
    const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings, templates };
    return `${JSON.stringify(head).slice(0, -1)},"trades":[`;
  }

  /** Takes what `backupEntry` returns. */
  add(entry: string | null): string {
    if (entry === null) return '';
    const text = `${this.separator}\n${entry}`;
    this.separator = ',';
    return text;
  }

  end(unreadable: readonly UnreadableEntry[] = []): string {
    return `\n],"unreadable":${JSON.stringify(unreadable)}}\n`;
  }
}

export function writeBackup({
  entries,
  ...head
}: BackupHead & { entries: readonly (string | null)[] }): string {
  const writer = new BackupWriter();
  return writer.start(head) + entries.map((entry) => writer.add(entry)).join('') + writer.end();
}
