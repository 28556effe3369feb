import type { Session } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import { readAccount } from '../account/accounts';
import type { ServerContext } from '../context';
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

/** Makes every route of this scope need the bearer token. */
export function requireSession(scope: FastifyInstance, { db, now }: ServerContext): void {
  scope.decorateRequest('userId', '');
  scope.decorateRequest('tokenHash', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  // After the rate limit has counted the request, and before its body is read.
  scope.addHook('preParsing', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    const tokenHash = sha256(token);
    const session = await db
      .selectFrom('sessions')
      .select(['user_id', 'expires_at'])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now())
      .executeTakeFirst();
    if (!session) throw signedOut();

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
