import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { closeTrade, foldTrade, pullReplySchema } from '@journal/core';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { caller, signIn, traderAt } from '../testing/client';
import { after } from '../testing/logs';
import { testDatabase, testServer } from '../testing/test-server';

async function version1Database(statement = '') {
  const env = await testDatabase('SQLite');
  const dump = readFileSync(new URL('../../../fixtures/v1/server.sql', import.meta.url), 'utf8');
  new Sqlite(join(env.DATA_DIR, 'journal.sqlite')).exec(dump + statement).close();
  return env;
}

it('opens a version 1 database, with its sessions, trades, setups and follows', async () => {
  const server = await testServer('SQLite', await version1Database());
  server.skipAhead(Date.parse('2026-03-11T12:00:00Z') - Date.now());
  const resume = async (token) => {
    const { body } = await caller(server, { authorization: `Bearer ${token}` })('GET', '/account');
    return traderAt(server, { ...body, token });
  };
  const [author, reader] = [await resume('author-token'), await resume('reader-token')];
  expect(author).toMatchObject({ handle: 'author', email: 'author@example.com', passkeyCount: 1 });
  expect((await signIn(server, 'author')).userId).toBe(author.userId);

  const { trades, rev } = pullReplySchema.parse(await author.pull());
  expect(trades.map(foldTrade)).toMatchObject([
    { id: 'closed', state: 'closed', realizedPnl: '280', thesis: 'A private thesis', isPublic: false },
    { id: 'public', state: 'active', openQuantity: '20', isPublic: true },
    { id: 'deleted', deleted: true },
  ]);
  const followed = async () => (await reader.call('GET', '/feed?scope=followed')).body.setups;
  expect(await followed()).toMatchObject([
    { ticker: 'MSFT', stop: '50', updatedAt: '2026-03-10T12:00:00.000Z' },
  ]);

  await author.push(after(trades[1], closeTrade({ price: '55', note: 'Done' })));
  expect((await author.pull(`since=${rev}`)).trades).toHaveLength(1);
  expect(await followed()).toMatchObject([{ state: 'closed' }]);
});

it('serves the closes in a version 1 database', async () => {
  const call = caller(await testServer('SQLite', await version1Database()));
  const closes = async (query) => (await call('GET', `/charts?days=30&${query}`)).body.points;
  expect(await closes('ticker=MSFT&assetClass=stock')).toEqual([
    { t: Date.parse('2026-03-06'), close: 50.25 },
    { t: Date.parse('2026-03-09'), close: 52 },
    { t: Date.parse('2026-03-10'), close: 54.125 },
  ]);
  expect(await closes('ticker=SHIB&assetClass=crypto')).toEqual([
    { t: Date.parse('2026-03-10'), close: 0.00001234 },
  ]);
});

it('refuses a database that a newer version has changed', async () => {
  const env = await version1Database("insert into kysely_migration values ('9999-future', '2099-01-01');");
  await expect(testServer('SQLite', env)).rejects.toThrow(/newer version/);
});
