import {
  RECORD_FORMAT,
  type Trade,
  type TradeLog,
  type TradeSketch,
  type TradeSummary,
  foldTrade,
  isErased,
  isReadable,
  sketchOf,
  summarizeTrade,
  tradeRecordsSchema,
  tradeSummarySchema,
} from '@journal/core';
import { z } from 'zod';

/*
 * A trade is one value of two JSON lines: a header, then its records. Lists and figures read only the
 * header, whose summary is a cache: one from another SUMMARY_VERSION or RECORD_FORMAT is derived again.
 */
const STORE_VERSION = 2;
const SUMMARY_VERSION = 2;

const syncStateSchema = z.object({
  /** The account's revision when the server last confirmed a change to it. */
  confirmedRev: z.number().nullable(),
  /** Holds records that the server has not confirmed. */
  dirty: z.boolean(),
  /** The server may have it. Until then, and unless it is among the offered trades, deleting erases it. */
  sent: z.boolean(),
  /** Why the server last refused it. */
  refusal: z.string().nullable(),
  /** The server shows it to others, or may after a push that got no reply. */
  mayBePublic: z.boolean().optional(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** Version 1's `rev` held a revision or a receipt, and a receipt ends with one. */
const version1SyncSchema = syncStateSchema
  .omit({ confirmedRev: true })
  .extend({ rev: z.string().nullable() })
  .transform(({ rev, ...sync }): SyncState => ({
    confirmedRev: Number(rev?.split('-').pop()) || null,
    ...sync,
  }));

export const NEVER_SENT: SyncState = { confirmedRev: null, dirty: true, sent: false, refusal: null };

/** A trade that was refused gets another try once it changes. */
export const changedLocally = (sync = NEVER_SENT): SyncState => ({ ...sync, dirty: true, refusal: null });

export interface StoredTrade {
  log: TradeLog;
  sync: SyncState;
}

const sketchSchema = z.object({ id: z.string(), ticker: z.string().nullable(), isPublic: z.boolean() });

/** What is kept in memory of every trade. A deleted one has neither summary nor sketch. */
export interface TradeListing {
  summary: TradeSummary | null;
  /** In place of the summary, where only a newer version of the app can read the trade. */
  sketch?: TradeSketch;
  sync: SyncState;
}

export const isLive = ({ summary, sketch }: TradeListing): boolean =>
  summary !== null || sketch !== undefined;

export const isShownAsPublic = ({ summary, sketch }: TradeListing): boolean =>
  (summary ?? sketch)?.isPublic === true;

const headerSchema = z.discriminatedUnion('version', [
  z.object({ version: z.literal(1), sync: version1SyncSchema }),
  z.object({ version: z.literal(STORE_VERSION), sync: syncStateSchema }),
]);

const currentHeaderSchema = z.object({
  version: z.literal(STORE_VERSION),
  /** Of the second line, so that a cut-off value is noticed without parsing it. */
  length: z.number(),
  sync: syncStateSchema,
  summaryVersion: z.literal(SUMMARY_VERSION),
  recordFormat: z.literal(RECORD_FORMAT),
  summary: tradeSummarySchema.nullable(),
  sketch: sketchSchema.optional(),
});

type Derived = Omit<TradeListing, 'sync'> & { trade?: Trade };
const derivedFrom = new WeakMap<TradeLog, Derived>();

function deriveAfresh(log: TradeLog): Derived {
  if (isErased(log)) return { summary: null };
  if (!isReadable(log)) return { summary: null, sketch: sketchOf(log) };
  const trade = foldTrade(log);
  return { summary: trade.deleted ? null : summarizeTrade(trade), trade };
}

/** Does the slow part of storing a log beforehand. */
export function deriveAhead(log: TradeLog): void {
  if (!derivedFrom.has(log)) derivedFrom.set(log, deriveAfresh(log));
}

/** `trade` is there if the records could be folded. */
export function derive({ log, sync }: StoredTrade): { listing: TradeListing; trade?: Trade } {
  deriveAhead(log);
  const { trade, ...listed } = derivedFrom.get(log)!;
  return { listing: { ...listed, sync }, trade };
}

/** The line that a log was read from, so that changing only a trade's sync state is cheap. */
const linesRead = new WeakMap<TradeLog, string>();

export function encodeTrade(log: TradeLog, { sync, summary, sketch }: TradeListing): string {
  const records = linesRead.get(log) ?? JSON.stringify(log.records);
  const header: z.infer<typeof currentHeaderSchema> = {
    version: STORE_VERSION,
    length: records.length,
    sync,
    summaryVersion: SUMMARY_VERSION,
    recordFormat: RECORD_FORMAT,
    summary,
    sketch,
  };
  return `${JSON.stringify(header)}\n${records}`;
}

let lastHeader: { text: string; json: unknown } | undefined;

/** A write reads one value's header twice running: for its sync state, and then for its summary. */
function headerJson(text: string): unknown {
  if (lastHeader?.text !== text) lastHeader = { text, json: JSON.parse(text.slice(0, text.indexOf('\n'))) };
  return lastHeader.json;
}

const recordsLine = (text: string): string => text.slice(text.indexOf('\n') + 1);

/** Null if the value is damaged, or from a newer store. `lastRead` is reused if it is current. */
export function decodeTrade(id: string, text: string, lastRead?: TradeLog): StoredTrade | null {
  try {
    const line = recordsLine(text);
    const isCurrent = lastRead && linesRead.get(lastRead) === line;
    const log = isCurrent ? lastRead : { id, records: tradeRecordsSchema.parse(JSON.parse(line)) };
    linesRead.set(log, line);
    return { log, sync: headerSchema.parse(headerJson(text)).sync };
  } catch {
    return null;
  }
}

/** Null where the listing has to be derived from the records. */
export function cachedListing(id: string, text: string): TradeListing | null {
  try {
    const json = headerJson(text);
    // Asked first, since a schema's refusal is slow, and after an update it would refuse every trade.
    if ((json as { summaryVersion?: unknown }).summaryVersion !== SUMMARY_VERSION) return null;
    const { length, sync, summary, sketch } = currentHeaderSchema.parse(json);
    const isWhole = length === text.length - text.indexOf('\n') - 1 && ((summary ?? sketch)?.id ?? id) === id;
    return isWhole ? { summary, sync, ...(sketch && { sketch }) } : null;
  } catch {
    return null;
  }
}

export function decodeListing(id: string, text: string): TradeListing | null {
  const cached = cachedListing(id, text);
  if (cached) return cached;
  const stored = decodeTrade(id, text);
  return stored && derive(stored).listing;
}
