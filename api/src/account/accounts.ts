import { createHmac, randomBytes } from 'node:crypto';
import type { Account } from '@journal/core';
import { randomToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError, signedOut } from '../http/errors';

const ID_BYTES = 16;

export const randomHandle = (): string => `trader_${randomBytes(5).toString('hex')}`;

export const newEpoch = (): string => randomToken(9);

const handleColumns = (handle: string) => ({ handle, handle_key: handle.toLowerCase() });

/** Makes an account and returns its id. Does nothing if an account has that id. */
export async function createAccount(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  {
    id = randomToken(ID_BYTES),
    email,
    handle = randomHandle(),
  }: { id?: string; email?: string; handle?: string },
): Promise<string> {
  await db
    .insertInto('users')
    .values({
      id,
      email: email ?? null,
      ...handleColumns(handle),
      epoch: newEpoch(),
      rev: 0,
      stored_bytes: 0,
      created_at: now(),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return id;
}

/**
 * The id follows from the address, under this server's secret. So an account that is newer than a restored
 * backup comes back as the same account, and its devices upload their journal again.
 */
export async function accountForEmail(context: ServerContext, email: string): Promise<string> {
  const { id_secret } = await context.db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const id = createHmac('sha256', id_secret).update(email).digest().toString('base64url', 0, ID_BYTES);
  return createAccount(context, { id, email });
}

export function readAccount(db: Database, userId: string): Promise<Account> {
  return db
    .selectFrom('users')
    .select(['id as userId', 'handle', 'email', 'epoch'])
    .select((eb) =>
      eb
        .selectFrom('passkeys')
        .select(eb.fn.countAll<number>().as('count'))
        .where('user_id', '=', userId)
        .$asScalar()
        .$notNull()
        .as('passkeyCount'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
}

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

export async function setHandle(db: Database, userId: string, handle: string): Promise<void> {
  try {
    await db.updateTable('users').set(handleColumns(handle)).where('id', '=', userId).execute();
  } catch (error) {
    if (!UNIQUE_VIOLATIONS.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new ApiError('handle_taken', 'Another trader has that handle.', { field: 'handle' });
  }
}
