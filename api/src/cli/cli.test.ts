import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { hide, publish } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { caller, signIn, traderAt } from '../testing/client';
import { runCommand, serveInProcess } from '../testing/command-line';
import { engines } from '../testing/databases';
import { after, planned } from '../testing/logs';
import { testDatabase, testServer } from '../testing/test-server';

const idsOf = (trades) => trades.map((trade) => trade.id);
const failure = (text) => ({ code: 1, output: expect.stringContaining(text) });

describe.each(engines)('on %s', (engine) => {
  it('a server killed during pushes keeps all that it acknowledged, and no half of a push', async () => {
    const setUp = await testServer(engine, { RATE_LIMIT: '0' });
    const owner = await signIn(setUp, 'owner');
    await setUp.close();
    const batches = Array.from({ length: 40 }, (_, batch) =>
      Array.from({ length: 20 }, (_, index) => after(planned(`${batch}-${index}`), publish(owner.epoch))),
    );

    const doomed = await serveInProcess(setUp.env);
    const acknowledged = [];
    const queue = [...batches];
    async function pushUntilKilled() {
      for (let batch = queue.shift(); batch; batch = queue.shift()) {
        await traderAt(doomed.url, owner).push(...batch);
        if (acknowledged.push(batch) === 8) await doomed.kill('SIGKILL');
      }
    }
    await Promise.allSettled([pushUntilKilled(), pushUntilKilled(), pushUntilKilled(), pushUntilKilled()]);
    expect(acknowledged.length).toBeGreaterThanOrEqual(8);
    expect(acknowledged.length).toBeLessThan(batches.length);

    const restarted = await testServer(engine, setUp.env);
    const { trades } = await traderAt(restarted, owner).pull();
    expect(idsOf(trades)).toEqual(expect.arrayContaining(idsOf(acknowledged.flat())));
    expect(trades.length % 20).toBe(0);
    expect(await restarted.db.selectFrom('setups').select('trade_id').execute()).toHaveLength(trades.length);
  });

  it('restore --in-place withdraws every setup and signs everyone out', async () => {
    const server = await testServer(engine);
    const owner = await signIn(server, 'owner');
    await owner.push(after(planned('t'), publish(owner.epoch)));
    expect(await runCommand(['restore', '--in-place'], server.env)).toMatchObject({ code: 0 });
    expect((await owner.call('GET', '/account')).status).toBe(401);
    expect(await server.db.selectFrom('setups').selectAll().execute()).toEqual([]);
  });
});

it.runIf(engines.includes('PostgreSQL'))(
  'instances that start together on an empty PostgreSQL all serve',
  async () => {
    const env = await testDatabase('PostgreSQL');
    const servers = await Promise.all([1, 2, 3].map(() => testServer('PostgreSQL', env)));
    expect(await servers[0].db.selectFrom('installation').selectAll().execute()).toHaveLength(1);
    expect(await runCommand(['backup', 'file'], env)).toEqual(failure('pg_dump'));
  },
);

it('serves by default, names a port that is taken, and stops cleanly', async () => {
  const env = await testDatabase('SQLite');
  const server = await serveInProcess(env);
  // Like a browser's spare connection, which must not hold up the stop.
  connect(Number(new URL(server.url).port), 'localhost').on('error', () => {});
  expect(server.url).toMatch(/^http:\/\/localhost:\d+$/);
  expect((await caller(server.url)('GET', '/healthz')).status).toBe(200);
  expect(await runCommand([], { ...env, PORT: new URL(server.url).port })).toEqual(failure('Set PORT'));
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(readdirSync(env.DATA_DIR)).toEqual(['journal.sqlite']);
});

it.each([
  [['serv'], 'Unknown command "serv"'],
  [['--demos'], "'--demos'"],
  [['backup'], 'Name one file'],
  [['backup', 'copy'], 'There is no database'],
])('refuses %j in one message', async (args, text) => {
  const result = await runCommand(args, await testDatabase('SQLite'));
  expect(result).toEqual(failure(text));
  expect(result.output).not.toContain('    at ');
});

describe('backup and restore', () => {
  it('bring back the trades of the backup, under the same accounts, with nothing public', async () => {
    const server = await testServer('SQLite');
    const { env } = server;
    const file = join(env.DATA_DIR, 'backups', 'monday.sqlite');
    const owner = await signIn(server, 'owner');
    const trade = after(planned('old'), publish(owner.epoch));
    await owner.push(trade);
    expect(await runCommand(['backup', file], env)).toMatchObject({ code: 0 });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(await runCommand(['backup', file], env)).toEqual(failure('exists already'));

    await owner.push(after(trade, hide()), planned('new'));
    const newcomer = await signIn(server, 'newcomer');
    expect(await runCommand(['restore', file], env)).toEqual(failure('Stop the server'));
    await server.close();
    expect(await runCommand(['restore', file], env)).toEqual({
      code: 0,
      output: expect.stringContaining('is kept as'),
    });

    const restored = await testServer('SQLite', env);
    expect((await traderAt(restored, owner).call('GET', '/account')).status).toBe(401);
    const [ownerAgain, newcomerAgain] = [await signIn(restored, 'owner'), await signIn(restored, 'newcomer')];
    expect([ownerAgain.userId, newcomerAgain.userId]).toEqual([owner.userId, newcomer.userId]);
    expect(ownerAgain.epoch).not.toBe(owner.epoch);
    expect((await ownerAgain.pull()).trades).toEqual([trade]);
    expect((await newcomerAgain.call('GET', '/feed?scope=all')).body.setups).toEqual([]);
  });

  it('change nothing when the file is no backup, and replace a damaged database', async () => {
    const server = await testServer('SQLite');
    const { env } = server;
    const at = (name) => join(env.DATA_DIR, name);
    const owner = await signIn(server, 'owner');
    await owner.push(planned('t'));
    await server.close();

    for (const text of ['', '{"format":"trade-planning-journal"}']) {
      writeFileSync(at('wrong'), text);
      expect(await runCommand(['restore', at('wrong')], env)).toEqual(failure('Cannot restore'));
    }
    expect(readdirSync(env.DATA_DIR)).toEqual(['journal.sqlite', 'wrong']);

    await runCommand(['backup', at('good')], env);
    writeFileSync(at('journal.sqlite'), 'damaged'.repeat(1000));
    expect(await runCommand(['restore', at('good')], env)).toMatchObject({ code: 0 });
    const ownerAgain = await signIn(await testServer('SQLite', env), 'owner');
    expect(idsOf((await ownerAgain.pull()).trades)).toEqual(['t']);
  });
});
