import type { Session } from '@journal/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readAccount } from '../account/accounts';
import type { ServerContext } from '../context';
import type { Tables } from '../db/tables';
import { DAY } from '../durations';
import { signedOut } from '../http/errors';
import { randomToken, sha256 } from './secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`, from the token and nothing else. */
    userId: string;
    tokenHash: string;
  }
}

/** A session ends when it has gone unused for this long. */
const IDLE_LIFETIME = 180 * DAY;

export async function startSession({ db, now }: ServerContext, userId: string): Promise<Session> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId, expires_at: now() + IDLE_LIFETIME })
    .execute();
  return { token, ...(await readAccount(db, userId)) };
}

/** The live session that the request's bearer token names, if any. */
export async function findSession(
  { db, now }: ServerContext,
  { headers }: FastifyRequest,
): Promise<Tables['sessions'] | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) return undefined;
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', sha256(token))
    .where('expires_at', '>', now())
    .executeTakeFirst();
}

/** Makes every route of this scope need the bearer token. */
export function requireSession(scope: FastifyInstance, context: ServerContext): void {
  const { db, now } = context;
  scope.decorateRequest('userId', '');
  scope.decorateRequest('tokenHash', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  // After the rate limit has counted the request, and before its body is read.
  scope.addHook('preParsing', async (request) => {
    const session = await findSession(context, request);
    if (!session) throw signedOut();
    const tokenHash = session.token_hash;

    const renewed = now() + IDLE_LIFETIME;
    if (renewed - session.expires_at > DAY) {
      await db
        .updateTable('sessions')
        .set({ expires_at: renewed })
        .where('token_hash', '=', tokenHash)
        .execute();
    }
    request.userId = session.user_id;
    request.tokenHash = tokenHash;
  });
}
