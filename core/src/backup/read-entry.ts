import { z } from 'zod';
import {
  RECORD_FORMAT,
  RECORD_SCHEMAS,
  type RecordEnvelope,
  type Trade,
  type TradeLog,
  foldTrade,
  isInFuture,
  isReadable,
  tradeRecordsSchema,
} from '../trade';
import { isKnownType, isUnderstood, vouchFor } from '../trade/read-records';
import { BACKUP_VERSION, type TradeInFile } from './backup-error';
import { deriveRecords } from './derive-records';
import { bySchema, isObject, listOf, objectOf, refuse } from './field-readers';
import { id, readTradeFields } from './file-fields';
import { handEditIn } from './hand-edits';
import { withoutPublishing } from './write-backup';

export interface ImportedLog extends TradeLog {
  /** Set where the file gave the trade by its fields alone, so that these records know nothing of any that are held. */
  derivedFrom?: TradeInFile;
}

export interface ReadEntry {
  log: ImportedLog;
  /** Null where only a later version can read it. */
  trade: Trade | null;
}

export interface EntryContext {
  version: number;
  currency: string;
  /** Where given, a trade given by its fields is refused if it is dated after this. */
  now: string | undefined;
}

const readEnvelopes = objectOf({ id, records: bySchema(tradeRecordsSchema) });
const checkKnownRecords = objectOf({
  records: listOf((record) => {
    const { type } = record as RecordEnvelope;
    return bySchema<unknown>(isKnownType(type) ? RECORD_SCHEMAS[type] : z.unknown())(record);
  }, Infinity),
});

function fromRecords(entry: Record<string, unknown>, { version }: EntryContext): ReadEntry {
  const log = withoutPublishing(readEnvelopes(entry));
  if (isReadable(log)) {
    const trade = foldTrade(log);
    const edited = handEditIn(entry, log, trade, version < BACKUP_VERSION);
    if (edited)
      refuse(edited, 'differs from the trade\'s "records"; remove those to import the edited fields');
    return { log, trade };
  }
  const isLater = entry.needsUpdate === true || log.records.some(({ needs = 1 }) => needs > RECORD_FORMAT);
  if (isLater && log.records.length > 0) return { log, trade: null };
  if (!log.records.every(isUnderstood)) checkKnownRecords(entry);
  return refuse('records', 'must include a plan version');
}

function fromFields(entry: unknown, position: number, { currency, now }: EntryContext): ReadEntry | null {
  const listed = readTradeFields(entry);
  if (listed.deleted) return null;
  for (const field of now ? (['executions', 'income', 'splits'] as const) : []) {
    const index = listed[field]?.findIndex(({ at }) => at > now! && isInFuture(at, now!)) ?? -1;
    if (index >= 0) refuse(`${field}[${index}].at`, 'is in the future');
  }
  const records = deriveRecords(listed, currency);
  vouchFor(records);
  const log = { id: listed.id, records, derivedFrom: { position, id: listed.id, ticker: listed.ticker } };
  return { log, trade: foldTrade(log) };
}

/** Null for a deleted trade. Throws a `FieldProblem`. */
export function readEntry(entry: unknown, position: number, context: EntryContext): ReadEntry | null {
  if (!isObject(entry) || entry.records === undefined || entry.records === null)
    return fromFields(entry, position, context);
  return entry.deleted === true ? null : fromRecords(entry, context);
}
