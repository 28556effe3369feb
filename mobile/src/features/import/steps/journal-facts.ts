import {
  DAY_MS,
  type FileReading,
  type JournalFacts,
  type Trade,
  type TradeLog,
  foldTrade,
  isErased,
  isReadable,
  laneOfTradeId,
  reachOf,
  tickerStem,
} from '@journal/core';
import { type Journal, inPages, isLive } from '@/storage/journal';
import { ERASED_PREFIX, idInKey } from '@/storage/journal/keys';
import * as ledger from './ledger';
import type { Progress } from './task';

const TRADES_AT_ONCE = 100;
/** A trade that ended this long before a file's first row is no concern of that file. */
const MARGIN_MS = 7 * DAY_MS;

/** Reads what a file's rows could touch, and no other trade. */
export async function readJournalFacts(
  journal: Journal,
  reading: FileReading,
  progress: Progress,
): Promise<JournalFacts> {
  const deleted = new Set<string>();
  const [waiting, order, withdrawn] = await Promise.all([
    ledger.waiting.read(journal),
    ledger.order.read(journal),
    ledger.withdrawn.read(journal),
    journal.store.scan(ERASED_PREFIX, (page) => page.forEach(([key]) => deleted.add(idInKey(key)))),
    journal.loadEverything(),
  ]);
  const { stems, lanes } = reachOf(reading.movements, waiting);
  const earliest = (reading.span?.from ?? 0) - MARGIN_MS;
  const live = new Set<string>();
  const ids: string[] = [];
  for (const [id, listing] of journal.listings) {
    const { summary } = listing;
    (isLive(listing) ? live : deleted).add(id);
    const isNear = summary && (summary.endedAt ?? Infinity) >= earliest;
    const isInReach = isNear && (stems.has(tickerStem(summary.ticker)) || lanes.has(laneOfTradeId(id) ?? ''));
    if (isInReach || !isLive(listing)) ids.push(id);
  }
  for (const id of withdrawn) deleted.delete(id);

  const held = new Map<string, { log: TradeLog; trade: Trade }>();
  const deletedLogs = new Map<string, TradeLog>();
  const readPage = async (page: string[]) => {
    for (const stored of await journal.read(page)) {
      if (!stored || isErased(stored.log) || !isReadable(stored.log)) continue;
      const { log } = stored;
      if (live.has(log.id)) held.set(log.id, { log, trade: foldTrade(log) });
      else deletedLogs.set(log.id, log);
    }
  };
  await inPages(ids, readPage, progress, TRADES_AT_ONCE);
  return {
    held,
    deletedLogs,
    waiting,
    order,
    has: (id) => live.has(id),
    isDeleted: (id) => deleted.has(id) && !live.has(id),
  };
}
