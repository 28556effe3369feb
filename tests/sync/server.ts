import type { FeedPage, Session, TradeLog } from '@journal/core';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import axios from 'axios';
import { accountForEmail } from '../../api/src/account/accounts';
import { startSession } from '../../api/src/auth/sessions';
import { markRestored, startNewEpoch } from '../../api/src/db/backups';
import { tradeIdOf } from '../../api/src/db/trade-key';
import { type Server, createServer } from '../../api/src/server';
import { readSettings } from '../../api/src/settings';

/** Never looked up: requests are handed to the server in this process. */
export const SERVER_URL = 'https://journal.test';

export function memoryServer(): Promise<Server> {
  const settings = readSettings({ RATE_LIMIT: '0', LOG_LEVEL: 'error' });
  return createServer({ ...settings, sqliteFile: ':memory:' });
}

export async function sessionFor(server: Server, user: string): Promise<Session> {
  return startSession(server, await accountForEmail(server, `${user}@example.com`));
}

/** The server's answer to a request that the app's client made. */
export async function answer(server: Server, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const reply = await server.app.inject({
    method: config.method as 'get',
    url: axios.getUri({ url: config.url, params: config.params }),
    headers: config.headers.toJSON(true) as Record<string, string>,
    payload: config.data,
  });
  const headers = reply.headers as AxiosResponse['headers'];
  return { status: reply.statusCode, statusText: '', headers, data: reply.body, config };
}

export async function logsOnServer({ db }: Server, userId: string): Promise<Map<string, TradeLog>> {
  const rows = await db
    .selectFrom('trades')
    .select(['id', 'records'])
    .where('owner_id', '=', userId)
    .execute();
  return new Map(
    rows.map(({ id, records }) => [tradeIdOf(id), { id: tradeIdOf(id), records: JSON.parse(records) }]),
  );
}

export async function epochOf({ db }: Server, userId: string): Promise<string> {
  return (await db.selectFrom('users').select('epoch').where('id', '=', userId).executeTakeFirstOrThrow())
    .epoch;
}

/** The ids of the setups that the Feed is built from. */
export async function setupIds({ db }: Server): Promise<string[]> {
  return (await db.selectFrom('setups').select('trade_id').execute()).map(({ trade_id }) =>
    tradeIdOf(trade_id),
  );
}

/** The ids of the setups on the first page of a stranger's Feed. */
export async function feedIds(server: Server): Promise<string[]> {
  const { token } = await sessionFor(server, 'stranger');
  const reply = await server.app.inject({
    url: '/feed?scope=all',
    headers: { authorization: `Bearer ${token}` },
  });
  return reply.json<FeedPage>().setups.map(({ tradeId }) => tradeId);
}

export type Restore = (options: { keepsSessions: boolean }) => Promise<void>;

/** Copies the accounts' trades, and returns a way to put the server back to that. */
export async function takeBackup({ db }: Server): Promise<Restore> {
  const users = await db.selectFrom('users').selectAll().execute();
  const trades = await db.selectFrom('trades').selectAll().execute();
  return async ({ keepsSessions }) => {
    await db.deleteFrom('trades').execute();
    if (trades.length > 0) await db.insertInto('trades').values(trades).execute();
    for (const { id, rev, stored_bytes } of users) {
      await db.updateTable('users').set({ rev, stored_bytes }).where('id', '=', id).execute();
    }
    await (keepsSessions ? startNewEpoch(db) : markRestored(db));
  };
}
