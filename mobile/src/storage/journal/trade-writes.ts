import { type Trade, type TradeLog, foldTrade } from '@journal/core';
import type { KeyWrite } from '@/platform/key-value';
import { DAMAGED_PREFIX, ERASED_PREFIX, OPEN_PREFIX, tradeKey } from './keys';
import {
  type StoredTrade,
  type TradeListing,
  cachedListing,
  decodeTrade,
  encodeTrade,
  listingOf,
} from './stored-trade';
import { isOpen } from './trade-index';

/**
 * Returns the trade as it should be stored, nothing to leave it as it is, or `'remove'` to leave no trace
 * of it, as once it has moved to another journal. `held` is null for a new one.
 */
export type TradeChange = (held: StoredTrade | null, id: string) => StoredTrade | 'remove' | undefined;

export interface TradeWrite {
  id: string;
  writes: KeyWrite[];
  /** Null where the trade is erased. It is folded only if that was needed. */
  result: { stored: StoredTrade; trade?: Trade; listing: TradeListing } | null;
  setsDamageAside: boolean;
}

/**
 * The writes that one change needs. MMKV has no transactions, so they are ordered to be safe if cut short:
 * what protects or points to the trade comes before it, and tidying comes after.
 */
export function planTradeWrite(
  id: string,
  text: string | undefined,
  change: TradeChange,
  newId: () => string,
  lastRead?: TradeLog,
): TradeWrite | null {
  const held = text === undefined ? null : decodeTrade(id, text, lastRead);
  const stored = change(held, id);
  if (!stored || stored === held) return null;
  if (stored === 'remove') {
    const writes: KeyWrite[] = [
      [tradeKey(id), null],
      [OPEN_PREFIX + id, null],
    ];
    return held && { id, writes, result: null, setsDamageAside: false };
  }

  // Where only the sync state changes, the summary and the other keys stand.
  const cached = stored.log === held?.log && stored.sync.sent && cachedListing(id, text!);
  if (cached) {
    const listing = { summary: cached.summary, sync: stored.sync };
    const writes: KeyWrite[] = [[tradeKey(id), encodeTrade(stored.log, listing)]];
    return { id, writes, result: { stored, listing }, setsDamageAside: false };
  }

  const trade = foldTrade(stored.log);
  const setsDamageAside = text !== undefined && !held;
  const writes: KeyWrite[] = setsDamageAside ? [[`${DAMAGED_PREFIX}${id}:${newId()}`, text]] : [];
  if (trade.deleted && !stored.sync.sent) {
    writes.push([tradeKey(id), null], [OPEN_PREFIX + id, null], [ERASED_PREFIX + id, '1']);
    return { id, writes, result: null, setsDamageAside };
  }

  const listing = listingOf(trade, stored.sync);
  if (isOpen(listing.summary)) writes.push([OPEN_PREFIX + id, '1']);
  writes.push([tradeKey(id), encodeTrade(stored.log, listing)]);
  if (!isOpen(listing.summary) && text !== undefined) writes.push([OPEN_PREFIX + id, null]);
  return { id, writes, result: { stored, trade, listing }, setsDamageAside };
}
