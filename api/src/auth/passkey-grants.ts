import { API_LIMITS, type PasskeyGrant } from '@journal/core';
import { createAccount, readAccount } from '../account/accounts';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { MINUTE } from '../durations';
import { ApiError } from '../http/errors';
import { randomToken, sha256 } from './secrets';
import { signUpClosed } from './sign-up';
import { ticketKind } from './tickets';

export type NewPasskey = Omit<Tables['passkeys'], 'user_id'>;

/** What the passkey page established. Nothing comes of it until the app that opened the page redeems it. */
export type Proof =
  | { kind: 'sign-in'; userId: string }
  | { kind: 'sign-up'; passkey: NewPasskey; handle: string }
  | { kind: 'add'; passkey: NewPasskey };

const grants = ticketKind<{ codeChallenge: string; proof: Proof }>('passkey-grant', 2 * MINUTE);

export const passkeyRefused = (message = 'The passkey was not accepted. Try again.'): ApiError =>
  new ApiError('sign_in_failed', message);

/** Returns the one-time code that the page hands to the app. */
export async function issueGrant(
  context: ServerContext,
  codeChallenge: string,
  proof: Proof,
): Promise<string> {
  const code = randomToken();
  await grants.issue(context, code, { codeChallenge, proof });
  return code;
}

async function redeemGrant(context: ServerContext, { code, codeVerifier }: PasskeyGrant): Promise<Proof> {
  const grant = await grants.redeem(context, code);
  if (grant?.codeChallenge !== sha256(codeVerifier)) throw passkeyRefused();
  return grant.proof;
}

/** The account that the grant signs in to, made now if the passkey is new. */
export async function accountForGrant(
  context: ServerContext,
  grant: PasskeyGrant,
  { mayCreate }: { mayCreate: boolean },
): Promise<string> {
  const proof = await redeemGrant(context, grant);
  if (proof.kind === 'add') throw passkeyRefused();
  if (proof.kind === 'sign-in') return proof.userId;
  if (!mayCreate) throw signUpClosed();
  return context.db.transaction().execute(async (db) => {
    const userId = await createAccount({ ...context, db }, { handle: proof.handle });
    await storePasskey(db, userId, proof.passkey);
    return userId;
  });
}

export async function addPasskey(context: ServerContext, userId: string, grant: PasskeyGrant): Promise<void> {
  const proof = await redeemGrant(context, grant);
  if (proof.kind !== 'add') throw passkeyRefused();
  const { passkeyCount } = await readAccount(context.db, userId);
  if (passkeyCount >= API_LIMITS.passkeys) {
    throw new ApiError('limit_reached', `An account can have ${API_LIMITS.passkeys} passkeys.`);
  }
  await storePasskey(context.db, userId, proof.passkey);
}

/** The authenticator chooses the id, so one that is already known must never replace its owner's key. */
async function storePasskey(db: Database, userId: string, passkey: NewPasskey): Promise<void> {
  await db
    .insertInto('passkeys')
    .values({ ...passkey, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => passkeyRefused());
}
