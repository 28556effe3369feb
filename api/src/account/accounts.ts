import { randomBytes } from 'node:crypto';
import type { Account } from '@journal/core';
import { randomToken } from '../auth/secrets';
import { signUpClosed } from '../auth/sign-up';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError, signedOut } from '../http/errors';
import { randomAccountId, readAccountIds } from './account-ids';

export const randomHandle = (): string => `trader_${randomBytes(5).toString('hex')}`;

export const newEpoch = (): string => randomToken(9);

const handleColumns = (handle: string) => ({ handle, handle_key: handle.toLowerCase() });

/** Makes an account and returns its id. Does nothing if an account has that id or address. */
export async function createAccount(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  {
    id = randomAccountId(),
    email,
    handle = randomHandle(),
  }: { id?: string; email?: string; handle?: string },
): Promise<string> {
  const created_at = now();
  // First, since an account without it would be taken for one that a rollback lost.
  await db
    .insertInto('sign_ups')
    .values({ created_at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('users')
    .values({
      id,
      email: email ?? null,
      ...handleColumns(handle),
      epoch: newEpoch(),
      rev: 0,
      stored_bytes: 0,
      created_at,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

/**
 * The account of an address, made now if there is none. Call it only once the caller has proved the address:
 * before that, its refusal would tell a stranger who has an account.
 */
export async function accountForEmail(
  context: ServerContext,
  email: string,
  { mayCreate = true, recoveryKey = '' } = {},
): Promise<string> {
  const { db } = context;
  const users = db.selectFrom('users').select('id');
  const holder = await users.where('email', '=', email).executeTakeFirst();
  if (holder) return holder.id;

  const ids = await readAccountIds(db);
  const formerId = ids.inRecoveryKey(recoveryKey, email);
  if (formerId && (await setEmailIfNone(db, formerId, email))) return formerId;
  if (!mayCreate) throw signUpClosed();

  const isFormerIdFree = formerId && !(await users.where('id', '=', formerId).executeTakeFirst());
  await createAccount(context, { id: isFormerIdFree ? formerId : ids.ofEmail(email), email });
  // A racing request may have made it first.
  return (await users.where('email', '=', email).executeTakeFirstOrThrow()).id;
}

export async function readAccount(db: Database, userId: string): Promise<Account> {
  const { created_at, ...row } = await db
    .selectFrom('users')
    .select(['id as userId', 'handle', 'email', 'epoch', 'created_at'])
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
  const account = { ...row, createdAt: new Date(created_at).toISOString() };
  const { email } = account;
  const ids = await readAccountIds(db);
  const needsKey = email !== null && ids.ofEmail(email) !== userId;
  return needsKey ? { ...account, recoveryKey: ids.recoveryKey(userId, email) } : account;
}

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

const ifTaken = (refusal: ApiError) => (error: NodeJS.ErrnoException) => {
  throw UNIQUE_VIOLATIONS.includes(error.code ?? '') ? refusal : error;
};

export async function setHandle(db: Database, userId: string, handle: string): Promise<void> {
  await db
    .updateTable('users')
    .set(handleColumns(handle))
    .where('id', '=', userId)
    .execute()
    .catch(ifTaken(new ApiError('handle_taken', 'Another trader has that handle.', { field: 'handle' })));
}

/** False if the account has another address, or is gone. The caller must have proved the address. */
export async function setEmailIfNone(db: Database, userId: string, email: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ email })
    .where('id', '=', userId)
    .where((eb) => eb('email', 'is', null).or('email', '=', email))
    .executeTakeFirstOrThrow()
    .catch(ifTaken(new ApiError('email_taken', 'Another account has that address.', { field: 'email' })));
  return numUpdatedRows > 0;
}
