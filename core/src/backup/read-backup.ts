import type { LadderTemplate } from '../ladder';
import type { Trade } from '../trade';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError, type TradeInFile } from './backup-error';
import { FieldProblem, isObject, refuse } from './field-readers';
import { type BackupSettings, readHead } from './file-fields';
import { type EntryContext, type ImportedLog, type ReadEntry, readEntry } from './read-entry';

export interface BackupContents {
  settings: BackupSettings;
  templates: LadderTemplate[];
  /** The records of each trade, those that only a later version can read included. */
  logs: ImportedLog[];
  /** Damaged entries that the exporting device kept. They stay in the file. */
  unreadableCount: number;
}

export interface Backup extends BackupContents {
  trades: Trade[];
}

export interface BackupOptions {
  /** Where given, a trade that has no records is refused if it is dated in the future. */
  now?: string;
}

function asBackupError(error: unknown, trade: TradeInFile | null): unknown {
  if (!(error instanceof FieldProblem)) return error;
  return new BackupError({
    code: 'invalid',
    trade,
    field: error.path.slice(1) || 'the entry',
    reason: error.message,
  });
}

function isCutOff(json: string, reason: string): boolean {
  if (!json.startsWith('{')) return false;
  const position = /position (\d+)/.exec(reason)?.[1];
  return position ? Number(position) >= json.length : !json.endsWith('}') || /end of/i.test(reason);
}

export function parseJson(text: string): unknown {
  const json = text.trim();
  if (json === '') throw new BackupError({ code: 'empty' });
  try {
    return JSON.parse(json);
  } catch (error) {
    const reason = (error as Error).message;
    throw new BackupError(isCutOff(json, reason) ? { code: 'cutOff' } : { code: 'notJson', reason });
  }
}

function placeInFile(entry: unknown, index: number): TradeInFile {
  const text = (value: unknown): string | null => (typeof value === 'string' ? value.slice(0, 64) : null);
  const { id, ticker } = isObject(entry) ? entry : { id: null, ticker: null };
  return { position: index + 1, id: text(id), ticker: text(ticker) };
}

/** All of a file but its trades, which are left as they were parsed. */
export function readFileHead(file: unknown) {
  if (!isObject(file) || file.format !== BACKUP_FORMAT) throw new BackupError({ code: 'notABackup' });
  const version = Number(
    typeof file.version === 'string' || typeof file.version === 'number' ? file.version : NaN,
  );
  if (version > BACKUP_VERSION) throw new BackupError({ code: 'newerVersion', version });
  try {
    if (!Number.isInteger(version) || version < 1) refuse('version', `must be 1 or ${BACKUP_VERSION}`);
    const { settings, templates = [] } = readHead(file);
    const entries: unknown[] = Array.isArray(file.trades) ? file.trades : refuse('trades', 'must be a list');
    const unreadableCount = Array.isArray(file.unreadable) ? file.unreadable.length : 0;
    return { version, settings, templates, entries, unreadableCount };
  } catch (error) {
    throw asBackupError(error, null);
  }
}

/** Reads a file's trades in their order. Returns null for a deleted one. */
export function entryReader(context: EntryContext): (entry: unknown) => ReadEntry | null {
  const ids = new Set<string>();
  let index = -1;
  return (entry) => {
    index++;
    try {
      const read = readEntry(entry, index + 1, context);
      if (read && ids.has(read.log.id)) refuse('id', 'is used by an earlier trade');
      if (read) ids.add(read.log.id);
      return read;
    } catch (error) {
      throw asBackupError(error, placeInFile(entry, index));
    }
  };
}

/** Reads a whole backup file, or throws a `BackupError` that names the cause. */
export function readBackup(text: string, { now }: BackupOptions = {}): Backup {
  const { version, entries, ...head } = readFileHead(parseJson(text));
  const read = entryReader({ version, currency: head.settings.currency, now });
  const backup: Backup = { ...head, trades: [], logs: [] };
  for (const entry of entries) {
    const { log, trade } = read(entry) ?? {};
    if (log) backup.logs.push(log);
    if (trade) backup.trades.push(trade);
  }
  return backup;
}
