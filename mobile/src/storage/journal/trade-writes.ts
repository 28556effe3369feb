import { type Trade, type TradeLog, isErased, lastErasure, mergeLogs } from '@journal/core';
import type { KeyWrite } from '@/platform/key-value';
import { DAMAGED_PREFIX, ERASED_PREFIX, OPEN_PREFIX, tradeKey } from './keys';
import {
  type StoredTrade,
  type TradeListing,
  cachedListing,
  decodeTrade,
  derive,
  encodeTrade,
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
  /** Null where the trade's value is removed. It is folded only if that was needed. */
  result: { stored: StoredTrade; trade?: Trade; listing: TradeListing } | null;
  setsDamageAside: boolean;
}

interface WriteOptions {
  newId: () => string;
  wasOffered: (id: string) => boolean;
  lastRead?: ReadonlyMap<string, TradeLog>;
  withErased?: boolean;
}

/** A trade that is made again under an erased id keeps the erasure mark, or sync would take it for a stale copy. */
function changeErased(change: TradeChange, erased: TradeLog): ReturnType<TradeChange> {
  const made = change(null, erased.id);
  return typeof made === 'object' ? { ...made, log: mergeLogs(made.log, erased) } : made;
}

/**
 * The writes that one change needs. MMKV has no transactions, so they are ordered to be safe if cut short:
 * what protects or points to the trade comes before it, and tidying comes after.
 */
export function planTradeWrite(
  id: string,
  text: string | undefined,
  change: TradeChange,
  { newId, wasOffered, lastRead, withErased }: WriteOptions,
): TradeWrite | null {
  const held = text === undefined ? null : decodeTrade(id, text, lastRead?.get(id));
  const stored =
    held && !withErased && isErased(held.log) ? changeErased(change, held.log) : change(held, id);
  if (!stored || stored === held) return null;
  if (stored === 'remove') return held && { id, writes: removal(id), result: null, setsDamageAside: false };

  // Where only the sync state changes, the summary and the other keys stand.
  const cached = stored.log === held?.log && stored.sync.sent && cachedListing(id, text!);
  if (cached) {
    const listing = { ...cached, sync: stored.sync };
    const writes: KeyWrite[] = [[tradeKey(id), encodeTrade(stored.log, listing)]];
    return { id, writes, result: { stored, listing }, setsDamageAside: false };
  }

  const setsDamageAside = text !== undefined && !held;
  const { writes, result } = writeAfresh(stored, text === undefined, wasOffered);
  if (setsDamageAside) writes.unshift([`${DAMAGED_PREFIX}${id}:${newId()}`, text]);
  return { id, writes, result, setsDamageAside };
}

const removal = (id: string): KeyWrite[] => [
  [tradeKey(id), null],
  [OPEN_PREFIX + id, null],
];

function writeAfresh(
  stored: StoredTrade,
  isNew: boolean,
  wasOffered: WriteOptions['wasOffered'],
): Pick<TradeWrite, 'writes' | 'result'> {
  const { log, sync } = stored;
  const { listing, trade } = derive(stored);
  const notedAsErased: KeyWrite = [ERASED_PREFIX + log.id, '1'];
  if (trade?.deleted && !sync.sent) {
    if (wasOffered(log.id)) return writeAfresh({ log, sync: { ...sync, sent: true } }, isNew, wasOffered);
    const earlier = lastErasure(log);
    if (earlier) return writeAfresh({ log: earlier, sync }, isNew, wasOffered);
    return { writes: [...removal(log.id), notedAsErased], result: null };
  }

  const writes: KeyWrite[] = isErased(log) ? [notedAsErased] : [];
  if (isOpen(listing.summary)) writes.push([OPEN_PREFIX + log.id, '1']);
  writes.push([tradeKey(log.id), encodeTrade(log, listing)]);
  if (!isOpen(listing.summary) && !isNew) writes.push([OPEN_PREFIX + log.id, null]);
  return { writes, result: { stored, trade, listing } };
}
