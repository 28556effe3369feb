import type { z } from 'zod';
import { type LadderTemplate, ladderTemplateSchema } from '../ladder';
import { type Trade, type TradeLog, foldTrade } from '../trade';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type RefuseField,
  type TradeInFile,
} from './backup-error';
import { deriveRecords } from './derive-records';
import {
  type BackupSettings,
  type FileTrade,
  fileSettingsSchema,
  fileTradeSchema,
  reasonFor,
} from './file-schema';
import { specFieldsOf, withoutPublishing } from './write-backup';

export interface Backup {
  settings: BackupSettings;
  templates: LadderTemplate[];
  trades: Trade[];
  /** The records of each trade, in the same order. */
  logs: TradeLog[];
  /** Damaged entries that the exporting device kept. They stay in the file. */
  unreadableCount: number;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function refusalsAt(trade: TradeInFile | null): RefuseField {
  return (field, reason) => {
    throw new BackupError({ code: 'invalid', trade, field, reason });
  };
}

function parsed<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  root: string,
  refuse: RefuseField,
): Output {
  const result = schema.safeParse(value, { error: reasonFor });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const field = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`)).join('');
  return refuse((root + field).replace(/^\./, '') || 'the entry', message);
}

function isCutOff(json: string, reason: string): boolean {
  if (!json.startsWith('{')) return false;
  const position = /position (\d+)/.exec(reason)?.[1];
  return position ? Number(position) >= json.length : !json.endsWith('}') || /end of/i.test(reason);
}

function parseJson(text: string): unknown {
  if (text.length > MAX_BACKUP_BYTES) throw new BackupError({ code: 'tooLarge' });
  const json = text.trim();
  if (json === '') throw new BackupError({ code: 'empty' });
  try {
    return JSON.parse(json);
  } catch (error) {
    const reason = (error as Error).message;
    throw new BackupError(isCutOff(json, reason) ? { code: 'cutOff' } : { code: 'notJson', reason });
  }
}

/** The first field, if any, in which `listed` says something that `derived` does not. */
function disagreement(listed: unknown, derived: unknown, path: string): string | undefined {
  if (listed === undefined || listed === null) return undefined;
  if (!isObject(listed) || !isObject(derived)) return listed === derived ? undefined : path;
  if (Array.isArray(listed) && listed.length !== derived.length) return path;
  for (const key of Object.keys(listed)) {
    const step = Array.isArray(listed) ? `${path}[${key}]` : `${path}${path && '.'}${key}`;
    const found = disagreement(listed[key], derived[key], step);
    if (found) return found;
  }
  return undefined;
}

function tradeFrom(
  listed: FileTrade,
  currency: string,
  refuse: RefuseField,
): { log: TradeLog; trade: Trade } {
  const { records, ...fields } = listed;
  const log = withoutPublishing({
    id: listed.id,
    records: records ?? deriveRecords(listed, currency, refuse),
  });
  const trade = foldTrade(log);

  // The records are what is imported, so an edit to the fields beside them would be lost without a word.
  const edited = records && disagreement(fields, specFieldsOf(trade), '');
  if (edited) refuse(edited, 'differs from the trade\'s "records"; remove those to import the edited fields');
  return { log, trade };
}

function placeInFile(entry: unknown, index: number): TradeInFile {
  const text = (value: unknown): string | null => (typeof value === 'string' ? value.slice(0, 64) : null);
  const { id, ticker } = isObject(entry) ? entry : { id: null, ticker: null };
  return { position: index + 1, id: text(id), ticker: text(ticker) };
}

/** Reads a backup, yielding the share of trades done so that a screen can stay alive. Throws a `BackupError`. */
export function* readBackupInSteps(text: string): Generator<number, Backup> {
  const file = parseJson(text);
  if (!isObject(file) || file.format !== BACKUP_FORMAT) throw new BackupError({ code: 'notABackup' });
  const refuse: RefuseField = refusalsAt(null);
  const version = typeof file.version === 'string' ? Number(file.version) : file.version;
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new BackupError({ code: 'newerVersion', version });
  if (version !== BACKUP_VERSION) refuse('version', `must be ${BACKUP_VERSION}`);

  const settings = parsed(fileSettingsSchema, file.settings, 'settings', refuse);
  const templates = parsed(ladderTemplateSchema.array(), file.templates ?? [], 'templates', refuse);
  const entries: unknown[] = Array.isArray(file.trades) ? file.trades : refuse('trades', 'must be a list');
  const unreadableCount = Array.isArray(file.unreadable) ? file.unreadable.length : 0;
  const backup: Backup = { settings, templates, trades: [], logs: [], unreadableCount };
  const ids = new Set<string>();

  for (const [index, entry] of entries.entries()) {
    const refuseTrade = refusalsAt(placeInFile(entry, index));
    const listed = parsed(fileTradeSchema, entry, '', refuseTrade);
    if (ids.has(listed.id)) refuseTrade('id', 'is used by an earlier trade');
    ids.add(listed.id);
    if (listed.deleted) continue;

    const { log, trade } = tradeFrom(listed, settings.currency, refuseTrade);
    backup.logs.push(log);
    backup.trades.push(trade);
    yield index / entries.length;
  }
  return backup;
}

/** Reads a whole backup file, or throws a `BackupError` that names the cause. */
export function readBackup(text: string): Backup {
  const steps = readBackupInSteps(text);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Adds what a file has and the device lacks. A file never replaces a record that is already held. */
export function recordsNewTo(held: TradeLog, imported: TradeLog): TradeLog {
  const ids = new Set(held.records.map((record) => record.id));
  return { id: held.id, records: imported.records.filter((record) => !ids.has(record.id)) };
}
