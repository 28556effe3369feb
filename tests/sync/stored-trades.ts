import type { Journal, StoredTrade } from '@/storage/journal';
import { TRADE_PREFIX, idInKey } from '@/storage/journal/keys';
import { decodeTrade } from '@/storage/journal/stored-trade';

// The simulation looks far more often than anything changes.
const decoded = new WeakMap<Journal, Map<string, { text: string; trade: StoredTrade | null }>>();

/** Read from the store itself, so that looking changes nothing in the journal. */
export async function storedTrades(journal: Journal): Promise<StoredTrade[]> {
  const known = decoded.get(journal) ?? new Map();
  decoded.set(journal, known);
  const trades: StoredTrade[] = [];
  await journal.store.scan(TRADE_PREFIX, (page) => {
    for (const [key, text] of page) {
      if (known.get(key)?.text !== text) known.set(key, { text, trade: decodeTrade(idInKey(key), text) });
      if (known.get(key).trade) trades.push(known.get(key).trade);
    }
  });
  return trades;
}
