import type { ServerContext } from '../context';

/** Frees the space of lapsed rows. Queries check expiry themselves, so nothing depends on when this runs. */
export async function sweepExpired({ db, now }: ServerContext): Promise<void> {
  for (const table of ['tickets', 'counters', 'sessions', 'price_checks'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
}
