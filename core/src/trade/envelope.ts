import { z } from 'zod';

/** The newest record format that this version can fold. */
export const RECORD_FORMAT = 2;

const MEGABYTE = 1024 * 1024;
export const TRADE_LIMITS = {
  /** Of a trade's records, in characters of JSON. Past it a trade can still be closed, cancelled and withdrawn. */
  editBytes: MEGABYTE,
  /** What the server takes: room for text of three bytes a character, or for two devices' full logs. */
  bytes: 4 * MEGABYTE,
} as const;

/** Far above a real trade, whose every edit and fill is one record. */
export const MAX_RECORDS_PER_TRADE = 5000;
const MAX_ID_LENGTH = 64;

export const idSchema = z
  .string()
  .min(1, 'must not be empty')
  .max(MAX_ID_LENGTH, `must be at most ${MAX_ID_LENGTH} characters`);

/** One spelling, `2026-03-02T14:00:00.000Z`, so that times compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

const envelopeFields = z.object({
  id: idSchema,
  type: z.string().min(1).max(MAX_ID_LENGTH),
  updatedAt: instantSchema,
  /** The format without which a version would work out a wrong result from this record's trade. */
  needs: z.int().min(1).optional(),
});

/** All that storing and merging need of a record. The rest is kept as it came, known or not. */
export type RecordEnvelope = z.infer<typeof envelopeFields>;

// An object schema returns a copy, with its keys in another order or missing, and the copy could outrank the record.
export const envelopeSchema = z
  .unknown()
  .check((context) => {
    if (envelopeFields.validate(context.value)) return;
    for (const { path, message } of envelopeFields.safeParse(context.value).error?.issues ?? []) {
      context.issues.push({ code: 'custom', input: context.value, path, message });
    }
  })
  .describe('A record: `id`, `type` and `updatedAt`, and any other fields') as z.ZodType<RecordEnvelope>;

export const tradeRecordsSchema = z.array(envelopeSchema).min(1, 'must not be empty');

/** A trade as it is stored and synced: a set of immutable records. */
export const tradeLogSchema = z.object({ id: idSchema, records: tradeRecordsSchema });
export type TradeLog = z.infer<typeof tradeLogSchema>;

export function emptyLog(id: string): TradeLog {
  return { id, records: [] };
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function oldestFirst(a: RecordEnvelope, b: RecordEnvelope): number {
  return compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id);
}

/** Never earlier than the trade's newest record, so that a slow clock's edit still counts. */
export function nextUpdatedAt(log: TradeLog, now: string): string {
  const newest = log.records.reduce((max, record) => (record.updatedAt > max ? record.updatedAt : max), '');
  if (now > newest) return now;
  const next = new Date(Date.parse(newest) + 1).toISOString();
  // After the year 9999 a time has another spelling, which no version could read.
  return next > newest ? next : newest;
}
