import type { FeedPage, Session, SharedValue, TradeLog } from '@journal/core';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import axios from 'axios';
import { accountForEmail } from '../../api/src/account/accounts';
import { startSession } from '../../api/src/auth/sessions';
import { markRestored, startNewEpoch } from '../../api/src/db/backups';
import { tradeIdOf } from '../../api/src/db/trade-key';
import type { Database } from '../../api/src/db/database';
import { type Server, createServer } from '../../api/src/server';
import { type Environment, readSettings } from '../../api/src/settings';

/** Never looked up: requests are handed to the server in this process. */
export const SERVER_URL = 'https://journal.test';

export interface ClockedServer extends Server {
  /** Set `time` to stop the server's clock there. */
  clock: { time?: number };
  printed: string[];
}

/** On SQLite in memory, unless `env` has a DATABASE_URL. */
export async function memoryServer(env: Environment = {}): Promise<ClockedServer> {
  const settings = readSettings({ RATE_LIMIT: '0', LOG_LEVEL: 'error', ...env });
  const clock: ClockedServer['clock'] = {};
  const printed: string[] = [];
  const server = await createServer(
    { ...settings, sqliteFile: ':memory:' },
    { now: () => clock.time ?? Date.now(), print: (line) => printed.push(line) },
  );
  return { ...server, clock, printed };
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

export async function valuesOnServer({ db }: Server, userId: string): Promise<SharedValue[]> {
  const row = await db
    .selectFrom('shared_values')
    .select('entries')
    .where('owner_id', '=', userId)
    .executeTakeFirst();
  return JSON.parse(row?.entries ?? '[]');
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

/** `unannounced` is a disk snapshot or a copied file. The other two are told to the server. */
export type Restore = (how: 'unannounced' | 'keepingSessions' | 'endingSessions') => Promise<void>;

const ACCOUNT_TABLES = ['trades', 'shared_values', 'checkpoints', 'setups'] as const;

/** Copies all that the accounts hold, and returns a way to put the server back to that. */
export async function takeBackup({ db, now }: Server): Promise<Restore> {
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const users = await db.selectFrom('users').selectAll().execute();
  const rows = await Promise.all(ACCOUNT_TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  async function putBack(into: Database): Promise<void> {
    await into.updateTable('installation').set(installation).execute();
    for (const user of users) await into.updateTable('users').set(user).where('id', '=', user.id).execute();
    for (const [at, table] of ACCOUNT_TABLES.entries()) {
      await into.deleteFrom(table).execute();
      if (rows[at]!.length > 0) await into.insertInto(table).values(rows[at]!).execute();
    }
  }
  return async (how) => {
    await db.transaction().execute(putBack);
    if (how !== 'unannounced') await (how === 'keepingSessions' ? startNewEpoch : markRestored)(db, now());
  };
}
