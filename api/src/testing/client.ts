import type { PullReply, PushReply, Session, TradeLog } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import { accountForEmail, setHandle } from '../account/accounts';
import { startSession } from '../auth/sessions';
import type { ServerContext } from '../context';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Reply<Body> {
  status: number;
  body: Body;
  headers: Record<string, unknown>;
}

export type Call = <Body = any>(method: Method, url: string, body?: unknown) => Promise<Reply<Body>>;

/** Calls a server in this process, or one at an address. */
export function caller(
  target: { app: FastifyInstance } | string,
  headers: Record<string, string> = {},
): Call {
  return async (method, url, payload) => {
    const request = {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(payload),
    };
    if (typeof target === 'string') {
      const reply = await fetch(target + url, request);
      return {
        status: reply.status,
        body: parse(await reply.text()),
        headers: Object.fromEntries(reply.headers),
      };
    }
    const reply = await target.app.inject({ ...request, url });
    return { status: reply.statusCode, body: parse(reply.body), headers: reply.headers };
  };
}

const parse = (text: string) => (text ? JSON.parse(text) : undefined);

export interface Trader extends Session {
  call: Call;
  push: (...trades: TradeLog[]) => Promise<PushReply>;
  pull: (query?: string) => Promise<PullReply>;
}

/** A session's calls, of which `push` and `pull` throw when refused. */
export function traderAt(target: Parameters<typeof caller>[0], session: Session): Trader {
  const call = caller(target, { authorization: `Bearer ${session.token}` });
  async function succeed<Body>(...request: Parameters<Call>): Promise<Body> {
    const { status, body } = await call<Body>(...request);
    if (status !== 200) throw new Error(`${request[1]} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return {
    ...session,
    call,
    push: (...trades) => succeed('POST', '/sync/push', { epoch: session.epoch, trades }),
    pull: (query = '') => succeed('GET', `/sync/pull?${query}`),
  };
}

/** Signs HANDLE@example.com in, under that handle, without the round trip for a code. */
export async function signIn(
  server: ServerContext & { app: FastifyInstance },
  handle: string,
): Promise<Trader> {
  const userId = await accountForEmail(server, `${handle.toLowerCase()}@example.com`);
  await setHandle(server.db, userId, handle);
  return traderAt(server, await startSession(server, userId));
}
