import { API_LIMITS, type TradeLog } from '@journal/core';
import type { ServerContext } from '../context';
import { tradeIdOf, tradeKey } from '../db/trade-key';
import { projectSetups } from '../feed/projection';
import { signedOut } from '../http/errors';

/** Some of one user's trades, inside the transaction that will store their changes. */
export interface TradeWriter {
  epoch: string;
  /** The revisions set aside for these trades. */
  revs: { first: number; last: number };
  read: (id: string) => TradeLog | undefined;
  /** Takes the log, or names the limit that it would pass. */
  write: (log: TradeLog) => 'trade_too_large' | 'account_full' | undefined;
  /** For a log that only adds a hide mark: no limit may keep a setup public. */
  writeWithdrawal: (log: TradeLog) => void;
}

interface Entry {
  log: TradeLog;
  json: string;
  bytes: number;
}

function entryOf(log: TradeLog): Entry {
  const json = JSON.stringify(log.records);
  return { log, json, bytes: Buffer.byteLength(json) };
}

/** The one way that trades are written. Trades, revisions and public setups commit together or not at all. */
export function changeTrades<Result>(
  context: Pick<ServerContext, 'db' | 'now'>,
  userId: string,
  ids: string[],
  change: (writer: TradeWriter) => Result,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    // First, because its row lock queues this user's writes on every instance: revisions commit in order,
    // and no pull can step over one that is still on its way.
    const user = await db
      .updateTable('users')
      .set((eb) => ({ rev: eb('rev', '+', ids.length) }))
      .where('id', '=', userId)
      .returning(['id', 'rev', 'epoch', 'stored_bytes'])
      .executeTakeFirstOrThrow(signedOut);
    const stored = db.selectFrom('trades').select(['id', 'records', 'bytes']).where('owner_id', '=', userId);
    const rows = ids.length > 0 ? await stored.where('id', 'in', ids.map(tradeKey)).execute() : [];

    const held = new Map<string, Entry>();
    for (const { id: key, records, bytes } of rows) {
      const id = tradeIdOf(key);
      held.set(id, { log: { id, records: JSON.parse(records) }, json: records, bytes });
    }
    const changed = new Map<string, Entry>();
    let storedBytes = user.stored_bytes;
    const totalWith = ({ log, bytes }: Entry): number => storedBytes + bytes - (held.get(log.id)?.bytes ?? 0);
    function keep(entry: Entry): undefined {
      storedBytes = totalWith(entry);
      held.set(entry.log.id, entry);
      changed.set(entry.log.id, entry);
    }

    const firstRev = user.rev - ids.length + 1;
    const result = change({
      epoch: user.epoch,
      revs: { first: firstRev, last: user.rev },
      read: (id) => held.get(id)?.log,
      write(log) {
        const entry = entryOf(log);
        if (entry.bytes > API_LIMITS.tradeBytes) return 'trade_too_large';
        return totalWith(entry) > API_LIMITS.accountBytes ? 'account_full' : keep(entry);
      },
      writeWithdrawal: (log) => keep(entryOf(log)),
    });
    if (changed.size === 0) return result;

    const entries = [...changed.values()];
    await db
      .insertInto('trades')
      .values(
        entries.map(({ log, json, bytes }, index) => ({
          owner_id: userId,
          id: tradeKey(log.id),
          rev: firstRev + index,
          bytes,
          records: json,
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'id']).doUpdateSet((eb) => ({
          rev: eb.ref('excluded.rev'),
          bytes: eb.ref('excluded.bytes'),
          records: eb.ref('excluded.records'),
        })),
      )
      .execute();
    await db.updateTable('users').set({ stored_bytes: storedBytes }).where('id', '=', userId).execute();
    await projectSetups(
      db,
      user,
      entries.map(({ log }) => log),
      context.now(),
    );
    return result;
  });
}
