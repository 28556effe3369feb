import rateLimit, { type FastifyRateLimitStoreCtor, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { MINUTE } from '../durations';
import { ApiError } from './errors';
import { hidesItsClient } from './exposure';

export function rateLimited(waitMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new ApiError('rate_limited', `Too many requests. Try again in ${retryAfterSeconds} s.`, {
    retryAfterSeconds,
  });
}

/** Counts one hit in the database, in one statement, so that instances and racing requests share a count. */
export async function countHit(
  { db, now }: ServerContext,
  key: string,
  windowMs: number,
): Promise<{ current: number; ttl: number }> {
  const time = now();
  const counter = await db
    .insertInto('counters')
    .values({ key, hits: 1, expires_at: time + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const ifLapsed = eb.case().when('counters.expires_at', '<=', time);
        return {
          hits: ifLapsed
            .then(eb.ref('excluded.hits'))
            .else(eb('counters.hits', '+', 1))
            .end(),
          expires_at: ifLapsed.then(eb.ref('excluded.expires_at')).else(eb.ref('counters.expires_at')).end(),
        };
      }),
    )
    .returning(['hits', 'expires_at'])
    .executeTakeFirstOrThrow();
  return { current: counter.hits, ttl: counter.expires_at - time };
}

/** For a route's `config`: a limit that is tighter than the general one, and scales with it. */
export function signInRateLimit({ settings }: ServerContext): { rateLimit: { max: number } } {
  return { rateLimit: { max: Math.ceil(settings.rateLimit / 30) } };
}

/** Limits every route by client address. A route sets a tighter limit of its own with `config.rateLimit`. */
export async function limitRates(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { rateLimit: max, databaseUrl } = context.settings;
  if (max === 0) return;
  await app.register(rateLimit, {
    max,
    timeWindow: MINUTE,
    keyGenerator: clientNamer(context),
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
    // SQLite has one process, which can count in memory and spare each request a write to disk.
    store: databaseUrl ? sharedStore(context, 'all') : undefined,
  });
}

/**
 * Names whose limit a request counts against. Behind a proxy that is not trusted everyone has the proxy's address,
 * so there each account counts apart: one busy user would otherwise stop everyone's sync.
 */
function clientNamer(context: ServerContext): (request: FastifyRequest) => Promise<string> {
  let hasWarned = false;
  return async (request) => {
    const address = normalizeIP(request.ip);
    if (!hidesItsClient(request)) return address;
    if (!hasWarned) context.print(untrustedProxyWarning(request.ip));
    hasWarned = true;
    const session = await findSession(context, request);
    return session ? `${address} ${session.user_id}` : address;
  };
}

const untrustedProxyWarning = (address: string): string =>
  `A request from ${address} seems to come through a proxy, with no client address that this server trusts, so everyone ` +
  'behind it shares one rate limit for sign-in and charts. If that is your proxy, add its address to ' +
  'TRUST_PROXY and have it set X-Forwarded-For.';

function sharedStore(context: ServerContext, scope: string): FastifyRateLimitStoreCtor {
  return class {
    incr(
      address: string,
      done: (error: Error | null, count?: { current: number; ttl: number }) => void,
      windowMs = MINUTE,
    ) {
      countHit(context, `${scope} ${address}`, windowMs).then((count) => done(null, count), done);
    }

    child(options: object) {
      const { routeInfo } = options as { routeInfo: { url: string } };
      return new (sharedStore(context, routeInfo.url))({});
    }
  };
}
