import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHECKPOINTS_HEADER, deleteTrade, hide, publish } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { sweepExpired } from '../db/sweep';
import { DAY } from '../durations';
import { caller, signIn, traderAt } from '../testing/client';
import { engines } from '../testing/databases';
import { after, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

const pullShowing = (server, { token, epoch }, checkpoint) =>
  caller(server, { authorization: `Bearer ${token}`, [CHECKPOINTS_HEADER]: checkpoint })(
    'GET',
    `/sync/pull?epoch=${epoch}`,
  );
const setupCount = async ({ db }) => (await db.selectFrom('setups').select('trade_id').execute()).length;

it('notices a copied file at the first call from a device that saw more, once the counter has caught up', async () => {
  let server = await testServer('SQLite');
  const file = join(server.env.DATA_DIR, 'journal.sqlite');
  async function whileStopped(change) {
    await server.close();
    change();
    server = await testServer('SQLite', server.env);
  }
  const [owner, other] = [await signIn(server, 'owner'), await signIn(server, 'other')];
  const logs = [owner, other].map(({ epoch }) => after(planned('t'), publish(epoch)));
  const early = await owner.push(logs[0]);
  await other.push(logs[1]);
  await whileStopped(() => copyFileSync(file, `${file}.copy`));

  const late = await traderAt(server, owner).push(after(logs[0], hide()));
  await traderAt(server, other).push(after(logs[1], hide()));
  const sessionSinceLost = await signIn(server, 'owner');
  await whileStopped(() => copyFileSync(`${file}.copy`, file));

  const caughtUp = await traderAt(server, owner).push(planned('a'), planned('b'));
  expect(caughtUp.rev).toBeGreaterThan(late.rev);
  expect((await pullShowing(server, owner, early.checkpoint)).status).toBe(200);
  expect(await setupCount(server)).toBe(2);

  expect((await pullShowing(server, sessionSinceLost, late.checkpoint)).status).toBe(401);
  expect(await setupCount(server)).toBe(0);
  expect(server.printed.filter((line) => line.includes('rolled back'))).toHaveLength(1);

  const { error } = (await pullShowing(server, owner, late.checkpoint)).body;
  expect(error.code).toBe('stale_epoch');
  expect((await pullShowing(server, { ...owner, epoch: error.epoch }, late.checkpoint)).status).toBe(200);
});

it('leaves nothing of an erased trade in the database’s files', async () => {
  const server = await testServer('SQLite');
  await (await signIn(server, 'owner')).push(after(planned('t', { thesis: 'A secret' }), deleteTrade()));
  const file = join(server.env.DATA_DIR, 'journal.sqlite');
  const isOnDisk = () => [file, `${file}-wal`].some((path) => readFileSync(path).includes('A secret'));
  expect(isOnDisk()).toBe(true);
  server.skipAhead(30 * DAY);
  await sweepExpired(server);
  expect(isOnDisk()).toBe(false);
});

describe.each(engines)('a checkpoint on %s', (engine) => {
  it('proves nothing if it is made up, or from an account that was deleted', async () => {
    const server = await testServer(engine);
    const [owner, other] = [await signIn(server, 'owner'), await signIn(server, 'other')];
    await other.push(after(planned('t'), publish(other.epoch)));
    const { checkpoint } = await owner.push(planned('t'));
    const altered = [1, 3, 4].map((part) => checkpoint.split('.').with(part, '999').join('.'));
    expect((await pullShowing(server, owner, [...altered, 'nonsense'].join())).status).toBe(200);

    await owner.call('DELETE', '/account');
    expect((await pullShowing(server, await signIn(server, 'owner'), checkpoint)).status).toBe(200);
    expect(await setupCount(server)).toBe(1);
  });

  it('reveals, once, a rollback that lost its whole account', async () => {
    const server = await testServer(engine);
    const other = await signIn(server, 'other');
    await other.push(after(planned('t'), publish(other.epoch)));
    server.skipAhead(1000);
    const newcomer = await signIn(server, 'newcomer');
    const { checkpoint } = await newcomer.pull();
    await server.db.deleteFrom('users').where('id', '=', newcomer.userId).execute();
    await server.db.deleteFrom('sign_ups').where('created_at', '=', Date.parse(newcomer.createdAt)).execute();

    for (let call = 0; call < 2; call++)
      expect((await pullShowing(server, newcomer, checkpoint)).status).toBe(401);
    expect(await setupCount(server)).toBe(0);
    expect(server.printed.filter((line) => line.includes('rolled back'))).toHaveLength(1);
  });

  it('starts one new epoch when many devices show a lost one at once', async () => {
    const server = await testServer(engine);
    const traders = await Promise.all(['one', 'two', 'three'].map((handle) => signIn(server, handle)));
    const pushed = await Promise.all(traders.map((trader) => trader.push(planned('t'))));
    await server.db.deleteFrom('checkpoints').execute();
    const replies = await Promise.all(
      traders.map((trader, at) => pullShowing(server, trader, pushed[at].checkpoint)),
    );
    expect(replies.map(({ status }) => status)).toEqual([409, 409, 409]);
    expect(new Set(replies.map(({ body }) => body.error.epoch)).size).toBe(1);
  });
});
