import {
  type Trade,
  type TradeLog,
  type TradeSummary,
  foldTrade,
  summarizeTrade,
  tradeRecordsSchema,
  tradeSummarySchema,
} from '@journal/core';
import { z } from 'zod';

/*
 * A trade is one value of two JSON lines: a header, then its records. Lists and figures read only the
 * header, whose summary is a cache: one from another SUMMARY_VERSION is derived again from the records.
 */
const STORE_VERSION = 1;
const SUMMARY_VERSION = 1;

const syncStateSchema = z.object({
  rev: z.string().nullable(),
  /** Holds records that the server has not confirmed. */
  dirty: z.boolean(),
  /** Was put in a push, answered or not, or came from the server. Until then, deleting erases it. */
  sent: z.boolean(),
  /** Why the server last refused it. */
  refusal: z.string().nullable(),
  /** The server shows it to others, or may after a push that got no reply. */
  mayBePublic: z.boolean().optional(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const NEVER_SENT: SyncState = { rev: null, dirty: true, sent: false, refusal: null };

/** A trade that was refused gets another try once it changes. */
export const changedLocally = (sync = NEVER_SENT): SyncState => ({ ...sync, dirty: true, refusal: null });

export interface StoredTrade {
  log: TradeLog;
  sync: SyncState;
}

/** What is kept in memory of every trade. The summary of a deleted one is null. */
export interface TradeListing {
  summary: TradeSummary | null;
  sync: SyncState;
}

const headerSchema = z.object({
  version: z.literal(STORE_VERSION),
  /** Of the second line, so that a cut-off value is noticed without parsing it. */
  length: z.number(),
  sync: syncStateSchema,
  summaryVersion: z.number(),
  summary: z.unknown(),
});

export function listingOf(trade: Trade, sync: SyncState): TradeListing {
  return { summary: trade.deleted ? null : summarizeTrade(trade), sync };
}

/** The line that a log was read from, so that changing only a trade's sync state is cheap. */
const linesRead = new WeakMap<TradeLog, string>();

export function encodeTrade(log: TradeLog, { sync, summary }: TradeListing): string {
  const records = linesRead.get(log) ?? JSON.stringify(log.records);
  const header = {
    version: STORE_VERSION,
    length: records.length,
    sync,
    summaryVersion: SUMMARY_VERSION,
    summary,
  };
  return `${JSON.stringify(header)}\n${records}`;
}

function readHeader(text: string): z.infer<typeof headerSchema> {
  return headerSchema.parse(JSON.parse(text.slice(0, text.indexOf('\n'))));
}

const recordsLine = (text: string): string => text.slice(text.indexOf('\n') + 1);

/** Null if the value is damaged, or from a newer version of the app. `lastRead` is reused if it is current. */
export function decodeTrade(id: string, text: string, lastRead?: TradeLog): StoredTrade | null {
  try {
    const line = recordsLine(text);
    const isCurrent = lastRead && linesRead.get(lastRead) === line;
    const log = isCurrent ? lastRead : { id, records: tradeRecordsSchema.parse(JSON.parse(line)) };
    linesRead.set(log, line);
    return { log, sync: readHeader(text).sync };
  } catch {
    return null;
  }
}

export function cachedListing(id: string, text: string): TradeListing | null {
  try {
    const { length, sync, summaryVersion, summary: cached } = readHeader(text);
    if (summaryVersion !== SUMMARY_VERSION || length !== text.length - text.indexOf('\n') - 1) return null;
    const summary = cached === null ? null : tradeSummarySchema.parse(cached);
    return summary && summary.id !== id ? null : { summary, sync };
  } catch {
    return null;
  }
}

export function decodeListing(id: string, text: string): TradeListing | null {
  const cached = cachedListing(id, text);
  if (cached) return cached;
  const stored = decodeTrade(id, text);
  return stored && listingOf(foldTrade(stored.log), stored.sync);
}
