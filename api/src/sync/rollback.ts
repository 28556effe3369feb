import { API_LIMITS, CHECKPOINTS_HEADER } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { startNewEpoch } from '../db/backups';
import type { Database } from '../db/database';
import { type Checkpoint, openCheckpoint } from './checkpoint';

const NOTICED =
  'A device has seen later data than this database holds, so it was rolled back. ' +
  'Every setup is now private, and devices will upload what is missing.';

/** Whether the database lacks a restore, an account or a write that it had when it gave this checkpoint. */
async function wasLost(
  db: Database,
  { userId, createdAt, epoch, restoredAt, id }: Checkpoint,
): Promise<boolean> {
  const { restored_at, signUp, user, write } = await db
    .selectFrom('installation')
    .leftJoin('sign_ups', (join) => join.on('sign_ups.created_at', '=', createdAt))
    .leftJoin('users', (join) => join.on('users.id', '=', userId).on('users.epoch', '=', epoch))
    .leftJoin('checkpoints', (join) =>
      join.on('checkpoints.owner_id', '=', userId).on('checkpoints.id', '=', id),
    )
    .select(['restored_at', 'sign_ups.created_at as signUp', 'users.id as user', 'checkpoints.id as write'])
    .executeTakeFirstOrThrow();
  // One from before the last restore tells of nothing that the restore has not dealt with.
  if (restoredAt !== restored_at) return restoredAt > restored_at;
  return signUp === null || (user !== null && id !== '' && write === null);
}

/** For every account: the rollback also undid the withdrawals of those who will never call again. */
function treatAsRestored({ db, now }: ServerContext, lost: Checkpoint): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    // The row lock queues the devices that notice at once, so that only the first starts an epoch.
    await transaction
      .updateTable('installation')
      .set((eb) => ({ restored_at: eb.ref('restored_at') }))
      .execute();
    if (!(await wasLost(transaction, lost))) return false;
    await startNewEpoch(transaction, Math.max(now(), lost.restoredAt + 1));
    return true;
  });
}

/** Add it before the session is checked: a rollback may have lost the caller's session too. */
export function noticeRollbacks(scope: FastifyInstance, context: ServerContext): void {
  const { db } = context;
  scope.addHook('preParsing', async ({ headers }) => {
    const shown = headers[CHECKPOINTS_HEADER];
    if (!shown) return;
    const { id_secret } = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
    for (const sealed of String(shown).split(',', API_LIMITS.checkpoints)) {
      const checkpoint = openCheckpoint(id_secret, sealed.trim());
      if (!checkpoint || !(await wasLost(db, checkpoint))) continue;
      if (await treatAsRestored(context, checkpoint)) context.print(NOTICED);
    }
  });
}
