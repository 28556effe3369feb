import { ERASE_AFTER_DAYS, erase, isDeleted, isReadable } from '@journal/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { tradeIdOf } from '../db/trade-key';
import { DAY } from '../durations';
import { changeTrades } from './change-trades';

const BATCH = 200;

interface DueTrade {
  owner_id: string;
  id: string;
  rev: number;
}

/** Reduces to its id each trade whose deletion arrived long enough ago. Devices learn of it by pulling. */
export async function eraseDeletedTrades(context: ServerContext): Promise<void> {
  const { db, now, settings } = context;
  const nextDue = db
    .selectFrom('trades')
    .select(['owner_id', 'id', 'rev'])
    .where('maybe_deleted_at', '<=', now() - ERASE_AFTER_DAYS * DAY)
    .limit(BATCH);
  let hasErased = false;
  for (let due = await nextDue.execute(); due.length > 0; due = await nextDue.execute()) {
    const ownerId = due[0]!.owner_id;
    const own = due.filter(({ owner_id }) => owner_id === ownerId);
    if (await examine(context, ownerId, own)) hasErased = true;
  }
  // The write-ahead log would keep the erased pages until it happened to be written over.
  if (hasErased && !settings.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Erases those that are deleted and takes the others off the list. Returns whether it erased any. */
async function examine(context: ServerContext, ownerId: string, due: DueTrade[]): Promise<boolean> {
  const ids = due.map(({ id }) => tradeIdOf(id));
  const { result, before, after } = await changeTrades(context, ownerId, ids, async (writer) => {
    const revs = { alive: [] as number[], unreadable: [] as number[] };
    for (const [at, { rev }] of due.entries()) {
      await writer.pause();
      const log = writer.entryOf(ids[at]!)?.rev === rev && writer.read(ids[at]!);
      if (!log) continue;
      if (isDeleted(log)) writer.write(erase(log));
      else revs[isReadable(log) ? 'alive' : 'unreadable'].push(rev);
    }
    return revs;
  });

  // One that this server cannot read is looked at again later, by when it may have been updated.
  for (const [revs, time] of [
    [result.alive, null],
    [result.unreadable, context.now()],
  ] as const) {
    if (revs.length === 0) continue;
    await context.db
      .updateTable('trades')
      .set({ maybe_deleted_at: time })
      .where('owner_id', '=', ownerId)
      .where('rev', 'in', revs)
      .execute();
  }
  return after.rev > before.rev;
}
