import {
  API_LIMITS,
  type PushReply,
  type TradeLog,
  holdsAll,
  isPublicIn,
  mergeLogs,
  pushReplySchema,
} from '@journal/core';
import { z } from 'zod';
import { ApiError, hasCode } from '../api-error';
import { type Link, SYNC_TIMEOUT_MS } from './link';
import { withServerCopy } from './receive';

export const PUSH_PAGE = 200;
/** Pages under way at once, so that the device, the network and the server do not wait for each other. */
const LANES = 3;
/** Under the 1 MB that many proxies allow. */
const REQUEST_CHARACTERS = 900_000;

/** Picks what of a trade to send. */
export type Excerpt = (log: TradeLog) => TradeLog;

/** Stores that these trades were sent before they are, so that deleting one now leaves a record of it. */
async function markSent(link: Link, ids: readonly string[], excerpt: Excerpt): Promise<TradeLog[]> {
  const logs: TradeLog[] = [];
  const absent: string[] = [];
  await link.update(ids, (held, id) => {
    if (!held) return void absent.push(id);
    const log = excerpt(held.log);
    logs.push(log);
    const mayBePublic = held.sync.mayBePublic || isPublicIn(log, link.epoch);
    if (held.sync.sent && mayBePublic === Boolean(held.sync.mayBePublic)) return undefined;
    return { log: held.log, sync: { ...held.sync, sent: true, mayBePublic } };
  });
  // Reading a damaged trade lists it as unreadable, and so no longer as waiting.
  if (absent.length > 0) await link.journal.read(absent);
  return logs;
}

async function storeReply(link: Link, sent: readonly TradeLog[], reply: PushReply): Promise<void> {
  const logs = new Map(sent.map((log) => [log.id, log]));
  const accepted = new Map(reply.accepted.map(({ id, missing }) => [id, missing]));
  const refused = new Map(reply.refused.map(({ id, code }) => [id, code]));
  if (sent.some(({ id }) => !accepted.has(id) && !refused.has(id))) throw new ApiError('bad_reply');

  await link.update(
    [...logs.keys()],
    (held, id) => {
      const log = logs.get(id)!;
      const missing = accepted.get(id);
      if (missing) return withServerCopy(link, held, mergeLogs(log, { id, records: missing }), reply.receipt);
      if (!held) return undefined;
      // One that has changed meanwhile is sent again instead. A withdrawal counts even in a refused trade.
      const refusal = holdsAll(log, held.log) ? refused.get(id)! : null;
      const mayBePublic = held.sync.mayBePublic && isPublicIn(log, link.epoch);
      return { log: held.log, sync: { ...held.sync, refusal, mayBePublic } };
    },
    logs,
  );
  for (const [id, code] of refused) link.report(new ApiError(code), id);
}

/** A trade too large to travel can still be withdrawn. */
async function refuseUnsent(link: Link, log: TradeLog): Promise<void> {
  if (link.journal.listings.get(log.id)?.sync.mayBePublic && !isPublicIn(log, link.epoch)) {
    await link
      .call({ method: 'DELETE', path: `/setups/${encodeURIComponent(log.id)}`, reply: z.unknown() })
      .catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      });
  }
  const refused = [{ id: log.id, code: 'trade_too_large' as const, message: '' }];
  await storeReply(link, [log], { epoch: link.epoch, accepted: [], refused, receipt: null });
}

/** Null where they are too large for one request. */
async function post(link: Link, trades: readonly TradeLog[]): Promise<PushReply | null> {
  return link
    .call({
      method: 'POST',
      path: '/sync/push',
      body: { epoch: link.epoch, trades },
      maxCharacters: trades.length > 1 ? REQUEST_CHARACTERS : API_LIMITS.tradeBytes,
      reply: pushReplySchema,
      timeoutMs: SYNC_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      if (hasCode(error, 'too_large')) return null;
      throw error;
    });
}

async function send(link: Link, logs: readonly TradeLog[]): Promise<string[]> {
  const reply = await post(link, logs);
  if (reply) {
    await storeReply(link, logs, reply);
    return reply.receipt ? [reply.receipt] : [];
  }
  if (logs.length === 1) return refuseUnsent(link, logs[0]!).then(() => []);
  const half = Math.ceil(logs.length / 2);
  return [...(await send(link, logs.slice(0, half))), ...(await send(link, logs.slice(half)))];
}

/** Sends trades in this order, a page at a time, and returns the receipts of the replies that were stored. */
export async function pushTrades(
  link: Link,
  ids: readonly string[],
  excerpt: Excerpt = (log) => log,
): Promise<string[]> {
  const receipts: string[] = [];
  const failures: unknown[] = [];
  let next = 0;
  async function sendPages(): Promise<void> {
    while (next < ids.length && failures.length === 0) {
      const logs = await markSent(link, ids.slice(next, (next += PUSH_PAGE)), excerpt);
      if (logs.length > 0) receipts.push(...(await send(link, logs)));
    }
  }
  await Promise.all(Array.from({ length: LANES }, () => sendPages().catch((error) => failures.push(error))));
  if (failures.length > 0) throw failures[0];
  return receipts;
}
