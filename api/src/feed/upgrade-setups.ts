import type { Database } from '../db/database';
import { tradeIdOf } from '../db/trade-key';
import { setupFields } from './projection';

/** 1: with the price currency and planned R:R. */
const SETUPS_FORMAT = 1;
/** Small, since each row brings its trade, which may be megabytes. */
const BATCH = 50;

/**
 * Rebuilds the setups that an earlier release stored, from their trades. Each keeps its place in the Feed.
 * If it is interrupted, the next start does it again.
 */
export async function upgradeSetups(db: Database): Promise<void> {
  const { setups_format } = await db
    .selectFrom('installation')
    .select('setups_format')
    .executeTakeFirstOrThrow();
  if (setups_format >= SETUPS_FORMAT) return;
  let after: string | undefined = '';
  while (after !== undefined) after = await upgradeBatch(db, after);
  await db.updateTable('installation').set({ setups_format: SETUPS_FORMAT }).execute();
}

/** Returns the position to go on from, if there were any rows. */
async function upgradeBatch(db: Database, after: string): Promise<string | undefined> {
  const rows = await db
    .selectFrom('setups')
    .innerJoin('users', 'users.id', 'author_id')
    .innerJoin('trades', (join) =>
      join.onRef('owner_id', '=', 'author_id').onRef('trades.id', '=', 'trade_id'),
    )
    .select(['position', 'trade_id', 'epoch', 'records'])
    .where('position', '>', after)
    .orderBy('position')
    .limit(BATCH)
    .execute();
  await db.transaction().execute(async (transaction) => {
    for (const { position, trade_id, epoch, records } of rows) {
      const fields = setupFields({ id: tradeIdOf(trade_id), records: JSON.parse(records) }, epoch);
      // By position, which any change moves: a setup that another instance has just written is left alone.
      await (
        fields
          ? transaction
              .updateTable('setups')
              .set({ fields: JSON.stringify(fields) })
              .where('position', '=', position)
          : transaction.deleteFrom('setups').where('position', '=', position)
      ).execute();
    }
  });
  return rows.at(-1)?.position;
}
