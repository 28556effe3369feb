import { API_LIMITS, type PullQuery } from '@journal/core';
import type { Database } from '../db/database';
import { valuesChangedBetween } from './shared-values';
import { staleEpoch } from './stale-epoch';
import { readSyncState, replyHead } from './sync-state';

/** Returns a PullReply as JSON. The logs were checked when stored, and go out without being parsed again. */
export async function pull(db: Database, userId: string, { since, epoch, skip }: PullQuery): Promise<string> {
  const user = await readSyncState(db, userId);
  if ((epoch && epoch !== user.epoch) || since > user.rev) throw staleEpoch(user.epoch);

  // A trade that changes while this runs moves past `user.rev`, so the next pull finds it.
  let changes = db
    .selectFrom('trades')
    .where('owner_id', '=', userId)
    .where('rev', '>', since)
    .orderBy('rev');
  for (const receipt of skip ? skip.split(',') : []) {
    const [first = 0, last = 0] = receipt.split('-').map(Number);
    changes = changes.where((eb) => eb.not(eb.between('rev', first, last)));
  }

  const sizes = await changes
    .where('rev', '<=', user.rev)
    .select(['rev', 'bytes'])
    .limit(API_LIMITS.pullTrades + 1)
    .execute();
  const count = pageLength(sizes);
  const hasMore = count < sizes.length;
  const rev = hasMore ? sizes[count - 1]!.rev : user.rev;

  const rows = count > 0 ? await changes.where('rev', '<=', rev).select(['id', 'records']).execute() : [];
  const trades = rows.map(({ id, records }) => `{"id":"${id}","records":${records}}`);
  const values = await valuesChangedBetween(db, userId, since, user.rev);
  const head = JSON.stringify({ ...replyHead(user), rev, hasMore, values });
  return `${head.slice(0, -1)},"trades":[${trades.join(',')}]}`;
}

function pageLength(sizes: { bytes: number }[]): number {
  let count = 0;
  for (
    let bytes = 0;
    count < Math.min(sizes.length, API_LIMITS.pullTrades) && bytes < API_LIMITS.pullBytes;
  ) {
    bytes += sizes[count++]!.bytes;
  }
  return count;
}
