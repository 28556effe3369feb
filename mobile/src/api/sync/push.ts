import {
  API_LIMITS,
  type PushReading,
  type SharedValue,
  type TradeLog,
  holdsAll,
  isPublicIn,
  pushReading,
  serverCopyOf,
  withHideMark,
} from '@journal/core';
import { z } from 'zod';
import type { StoredTrade } from '@/storage/journal';
import { ApiError, hasCode } from '../api-error';
import type { Link } from './link';
import { withServerCopy } from './receive';

export const PUSH_PAGE = 200;
/** Pages under way at once, so that the device, the network and the server do not wait for each other. */
const LANES = 3;
/** Under the 1 MB that many proxies allow. */
const REQUEST_CHARACTERS = 900_000;

/** Picks what of a trade to send. */
export type Excerpt = (log: TradeLog) => TradeLog;

/** What a push may bring about is stored before it leaves, since its reply may never come. */
async function takeForSending(link: Link, ids: readonly string[], excerpt: Excerpt): Promise<TradeLog[]> {
  const logs: TradeLog[] = [];
  const absent: string[] = [];
  await link.offer(ids);
  await link.update(ids, (held, id) => {
    if (!held) return void absent.push(id);
    const log = excerpt(held.log);
    logs.push(log);
    if (held.sync.mayBePublic || !isPublicIn(log, link.epoch)) return undefined;
    return { log: held.log, sync: { ...held.sync, sent: true, mayBePublic: true } };
  });
  // Reading a damaged trade lists it as unreadable, and so no longer as waiting.
  if (absent.length > 0) await link.journal.read(absent);
  return logs;
}

/** The server withdraws the setup of a trade that it refuses, so that the Feed shows no state that has passed. */
function asRefused(
  { journal }: Link,
  held: StoredTrade,
  sent: TradeLog,
  code: string,
): StoredTrade | undefined {
  // One that has changed meanwhile is sent again instead.
  if (!holdsAll(sent, held.log) && isPublicIn(held.log)) return undefined;
  const log = isPublicIn(held.log) ? withHideMark(held.log, journal.commandContext()) : held.log;
  return {
    log,
    sync: { ...held.sync, sent: true, refusal: holdsAll(sent, held.log) ? code : null, mayBePublic: false },
  };
}

type Outcomes = Pick<PushReading, 'accepted' | 'refused' | 'rev'>;

/** Returns those of the trades that the reply does not settle. */
async function storeReply(link: Link, sent: readonly TradeLog[], reply: Outcomes): Promise<TradeLog[]> {
  const logs = new Map(sent.map((log) => [log.id, log]));
  const accepted = new Map(reply.accepted.map(({ id, missing }) => [id, missing]));
  const refused = new Map(
    reply.refused.flatMap(({ id, code }) => (code === 'send_again' ? [] : [[id, code]])),
  );
  const isSettled = (id: string): boolean => accepted.has(id) || refused.has(id);

  await link.update(
    [...logs.keys()].filter(isSettled),
    (held, id) => {
      const [log, missing] = [logs.get(id)!, accepted.get(id)];
      if (missing) return withServerCopy(link, held, serverCopyOf(log, missing), reply.rev);
      return held ? asRefused(link, held, log, refused.get(id)!) : undefined;
    },
    logs,
  );
  for (const [id, code] of refused) link.report(new ApiError(code), id);
  return sent.filter(({ id }) => !isSettled(id));
}

/** Withdraws a setup without sending its trade. */
export async function deleteSetup(link: Link, id: string): Promise<void> {
  await link
    .call({ method: 'DELETE', path: `/setups/${encodeURIComponent(id)}`, reply: z.unknown() })
    .catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error;
    });
}

/** For a trade too large to travel, does what the server does when it refuses one. */
async function refuseUnsent(link: Link, log: TradeLog): Promise<void> {
  if (link.journal.listings.get(log.id)?.sync.mayBePublic) await deleteSetup(link, log.id);
  await storeReply(link, [log], { accepted: [], refused: [{ id: log.id, code: 'trade_too_large' }], rev: 0 });
}

function post(
  link: Link,
  body: { trades: readonly TradeLog[]; values?: SharedValue[] },
): Promise<PushReading> {
  return link.exchange({
    method: 'POST',
    path: '/sync/push',
    body: { epoch: link.epoch, ...body },
    maxCharacters: body.trades.length > 1 ? REQUEST_CHARACTERS : API_LIMITS.pushBytes,
    reply: pushReading,
  });
}

async function send(link: Link, trades: readonly TradeLog[]): Promise<string[]> {
  const reply = await post(link, { trades }).catch((error: unknown) => {
    if (!hasCode(error, 'too_large')) throw error;
  });
  if (reply) {
    const rest = await storeReply(link, trades, reply);
    if (rest.length === trades.length) throw new ApiError('bad_reply');
    if (rest.length > 0) return send(link, rest);
    return reply.receipt ? [reply.receipt] : [];
  }
  if (trades.length === 1) return refuseUnsent(link, trades[0]!).then(() => []);
  const half = Math.ceil(trades.length / 2);
  return [...(await send(link, trades.slice(0, half))), ...(await send(link, trades.slice(half)))];
}

export async function pushValues(link: Link, waiting: readonly SharedValue[]): Promise<void> {
  for (let start = 0; start < waiting.length; start += API_LIMITS.pushValues) {
    const values = waiting.slice(start, start + API_LIMITS.pushValues);
    await link.receiveValues((await post(link, { trades: [], values })).values, values);
  }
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
      const logs = await takeForSending(link, ids.slice(next, (next += PUSH_PAGE)), excerpt);
      if (logs.length > 0) receipts.push(...(await send(link, logs)));
    }
  }
  await Promise.all(Array.from({ length: LANES }, () => sendPages().catch((error) => failures.push(error))));
  if (failures.length > 0) throw failures[0];
  return receipts;
}
