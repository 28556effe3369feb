import { type TradeLog, isErased } from '@journal/core';
import { randomToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { tradeKey } from '../db/trade-key';
import { setupFields, storeSetups } from '../feed/projection';
import { storeValues } from './shared-values';
import { type SyncState, readSyncState } from './sync-state';
import { inTurn } from './taking-turns';
import { TradeWriter } from './trade-writer';

type Context = Pick<ServerContext, 'db' | 'now'>;

export interface Changed<Result> {
  result: Result;
  /** This change wrote the revisions after `before.rev`, up to `after.rev`. */
  before: SyncState;
  after: SyncState;
}

/**
 * The one way that trades are written. Trades, revisions and public setups commit together or not at all.
 * `change` runs outside the transaction, which on SQLite would hold up every other request, and so runs
 * again if another instance wrote meanwhile.
 */
export function changeTrades<Result>(
  context: Context,
  userId: string,
  ids: readonly string[],
  change: (writer: TradeWriter) => Result | Promise<Result>,
): Promise<Changed<Result>> {
  return inTurn(userId, async () => {
    for (;;) {
      const before = await readSyncState(context.db, userId);
      const writer = await TradeWriter.open(context.db, before, ids);
      const result = await change(writer);
      const after = await commit(context, writer);
      if (after) return { result, before, after };
    }
  });
}

/** Null if the account has moved on from what the writer read. */
async function commit({ db, now }: Context, writer: TradeWriter): Promise<SyncState | null> {
  const { state, changed, changedValues } = writer;
  if (changed.size === 0 && !changedValues) {
    const { rev, epoch } = await readSyncState(db, state.id);
    return rev === state.rev && epoch === state.epoch ? state : null;
  }

  const setups: Parameters<typeof storeSetups>[2] = [];
  for (const { log } of changed.values()) {
    await writer.pause();
    setups.push({ tradeId: log.id, fields: setupFields(log, state.epoch) });
  }
  await writer.pause();

  const moved = {
    rev: state.rev + changed.size + (changedValues ? 1 : 0),
    stored_bytes: writer.storedBytes,
    checkpoint_id: randomToken(9),
  };
  return db.transaction().execute(async (transaction) => {
    // First, because its row lock queues this user's writes on every instance: revisions commit in order,
    // and no pull can step over one that is still on its way.
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set(moved)
      .where((eb) => eb.and({ id: state.id, rev: state.rev, epoch: state.epoch }))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return null;

    await transaction
      .insertInto('checkpoints')
      .values({ owner_id: state.id, id: moved.checkpoint_id })
      .execute();
    if (changedValues) await storeValues(transaction, state.id, moved.rev, changedValues);
    if (changed.size > 0) await storeTrades(transaction, writer, now());
    await storeSetups(transaction, state.id, setups, now());
    return { ...state, ...moved };
  });
}

/** Every deletion comes with a hide mark, which is far cheaper to look for than folding each trade. */
const mayBeDeleted = (log: TradeLog): boolean =>
  log.records.some(({ type }) => type === 'hidden') && !isErased(log);

async function storeTrades(db: Database, { state, changed }: TradeWriter, time: number): Promise<void> {
  const rows = [...changed.values()].map(({ log, json, bytes }, index) => ({
    owner_id: state.id,
    id: tradeKey(log.id),
    rev: state.rev + 1 + index,
    bytes,
    records: json,
    maybe_deleted_at: mayBeDeleted(log) ? time : null,
  }));
  await db
    .insertInto('trades')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['owner_id', 'id']).doUpdateSet((eb) => ({
        rev: eb.ref('excluded.rev'),
        bytes: eb.ref('excluded.bytes'),
        records: eb.ref('excluded.records'),
        maybe_deleted_at: eb.ref('excluded.maybe_deleted_at'),
      })),
    )
    .execute();
}
