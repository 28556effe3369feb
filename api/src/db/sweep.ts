import type { ServerContext } from '../context';
import { eraseDeletedTrades } from '../sync/erase-deleted';

/** Erases old deleted trades, and frees the space of lapsed rows, whose expiry queries check for themselves. */
export async function sweepExpired(context: ServerContext): Promise<void> {
  const { db, now } = context;
  for (const table of ['tickets', 'counters', 'sessions', 'price_checks'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
  await eraseDeletedTrades(context);
}
