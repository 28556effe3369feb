import { text } from 'node:stream/consumers';
import { API_LIMITS, activate, defaultSettings, deleteTrade, isDeleted } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { exportBackup } from '@/storage/journal';
import { tradeKey } from '@/storage/journal/keys';
import { holdReply, newDevice, replyOf, server, signedIn, unreachable } from './direct-device';
import { settle } from './faulty-network';
import { SERVER_URL, feedIds, sessionFor } from './server';

describe('signing in', () => {
  it('is the first call that a device ever makes', async () => {
    const device = newDevice();
    await device.plan('t1');
    device.fireTimers();
    await device.sync();
    expect(await device.accounts.sendPending('device')).toEqual({ unsynced: 0, public: 0 });
    await device.wipe();
    expect(device.link.requests).toEqual([]);
  });

  it('uploads nothing, and revokes the token, if the user backs out at the question', async () => {
    const device = newDevice();
    await device.plan('t1');
    expect(await device.signIn(SERVER_URL, await sessionFor(server, 'first'), null)).toBe(false);
    expect(device.accounts.account).toBeNull();
    expect(device.link.requests.map(({ url }) => url)).toEqual(['/auth/sign-out']);
  });

  it('treats the same user on another server as another account, and keeps each token to its server', async () => {
    const device = await signedIn();
    await device.plan('t1');
    await device.accounts.signOut();
    const session = await sessionFor(server, 'first');
    await device.signIn('https://other.test', session);
    await device.sync();

    expect(device.journal.listings.size).toBe(0);
    for (const { baseURL, headers } of device.link.requests) {
      expect(headers.Authorization === `Bearer ${session.token}`).toBe(baseURL === 'https://other.test');
    }
  });
});

describe('a push', () => {
  it('leaves a trade dirty if it changed while the request was out', async () => {
    const device = await signedIn();
    await device.plan('t1');
    const held = holdReply(device, '/sync/push');
    const syncing = device.sync();
    const release = await held;
    await device.journal.run('t1', activate());
    release();
    await syncing;
    expect(device.syncOf('t1').dirty).toBe(true);
    expect(device.timers.size).toBe(1);
  });

  it('counts as sent without a reply, so a later delete reaches the server', async () => {
    const device = await signedIn();
    await device.plan('t1');
    await device.publish('t1');
    device.link.intercept = (_, forward) => forward().then(unreachable);
    await device.sync();
    await device.journal.run('t1', deleteTrade());
    expect(await device.accounts.sendPending('account')).toEqual({ unsynced: 1, public: 1 });
    expect(await feedIds(server)).toEqual([]);
  });

  it('counts as sent across a restart, though the trade’s own value was never written again', async () => {
    const device = await signedIn();
    await device.plan('t1');
    device.link.intercept = (_, forward) => forward().then(unreachable);
    await device.sync();
    device.link.intercept = null;
    device.launch();
    await device.journal.run('t1', deleteTrade());
    await device.sync();
    expect(isDeleted((await device.onServer()).get('t1'))).toBe(true);
  });

  it('is not tried offline, so a trade made and deleted there leaves no trace', async () => {
    const device = await signedIn();
    device.link.isOnline = false;
    await device.plan('t1');
    await device.sync();
    await device.journal.run('t1', deleteTrade());
    expect(device.journal.listings.size).toBe(0);
  });

  it('is split to fit a proxy’s limit, and does not get its own trades back', async () => {
    const device = await signedIn();
    for (let count = 0; count < 450; count++) await device.plan(`t${count}`);
    const pulled = [];
    device.link.intercept = async ({ url, data }, forward) => {
      if (url === '/sync/push') return data.length > 20_000 ? replyOf(413, '<h1>Too large</h1>') : undefined;
      const reply = await forward();
      pulled.push(...JSON.parse(reply.data).trades);
      return reply;
    };
    await device.sync();
    expect([(await device.onServer()).size, device.journal.dirtyIds.size, pulled.length]).toEqual([
      450, 0, 0,
    ]);
  });

  it('retries what the server refused only when the user asks', async () => {
    const device = await signedIn();
    await server.db.updateTable('users').set({ stored_bytes: API_LIMITS.accountBytes }).execute();
    await device.plan('t1');
    await device.sync();
    await server.db.updateTable('users').set({ stored_bytes: 0 }).execute();
    await device.sync();
    expect(device.syncOf('t1')).toMatchObject({ dirty: true, refusal: 'account_full' });
    await device.sync({ thorough: true });
    expect(device.syncOf('t1')).toMatchObject({ dirty: false, refusal: null });
  });
});

describe('a late reply', () => {
  it.each([
    ['a wipe', (device) => device.wipe()],
    ['a wipe in another tab, which this one has not heard of', (device) => device.journal.store.clear()],
    ['a sign-out', (device) => device.accounts.signOut()],
  ])('is dropped after %s', async (_, interrupt) => {
    const [device, other] = [await signedIn('a'), await signedIn('b')];
    await other.plan('t1');
    await other.sync();
    const held = holdReply(device, '/sync/pull');
    const syncing = device.sync();
    const release = await held;
    await interrupt(device);
    const stored = () => [...device.stores.values()].map(({ entries }) => [...entries]);
    const before = stored();
    release();
    await syncing;
    expect(stored()).toEqual(before);
  });

  it('does not end a newer session with its 401', async () => {
    const device = await signedIn();
    await server.db.deleteFrom('sessions').execute();
    const held = holdReply(device, '/sync/pull');
    const syncing = device.sync();
    const release = await held;
    await device.accounts.signOut();
    await device.signIn(SERVER_URL, await sessionFor(server, 'first'));
    release();
    await syncing;
    expect(device.accounts.account.expired).toBe(false);
  });
});

describe('a failure', () => {
  const delays = (device) => [...device.timers].map(({ delayMs }) => delayMs);

  it('is retried ever less often, and not before the server allows', async () => {
    const device = await signedIn();
    device.link.intercept = () => replyOf(200, '<h1>Hotel Wi-Fi</h1>');
    const waits = [];
    for (let tries = 0; tries < 10; tries++) await device.sync().then(() => waits.push(...delays(device)));
    expect(waits.map((ms) => ms / 1000)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

    const error = { code: 'rate_limited', message: '' };
    device.link.intercept = () => replyOf(429, { error }, { 'retry-after': '900' });
    await device.sync();
    await device.plan('t1');
    expect(delays(device)).toEqual([900_000]);
  });

  it('to read a trade is mended from the server’s copy', async () => {
    const device = await signedIn();
    await device.plan('t1');
    await device.sync();
    await device.sync();
    device.stores.get('journal').entries.set(tradeKey('t1'), 'damaged');
    device.launch();
    await device.sync({ thorough: true });
    expect(device.journal.state.getState().open).toMatchObject([{ id: 't1' }]);
  });
});

it('turning sync off withdraws every device’s setups, and uploads nothing written since', async () => {
  const [device, other] = [await signedIn('a'), await signedIn('b')];
  for (const each of [device, other]) {
    await each.plan(each.name);
    await each.publish(each.name);
    await each.sync();
  }
  device.link.isOnline = false;
  await device.accounts.turnSyncOff();
  await device.plan('a', { thesis: 'Written with sync off' });
  await device.plan('new', { thesis: 'Written with sync off' });
  device.launch();
  await settle();
  expect([device.accounts.account.sync, (await feedIds(server)).sort()]).toEqual(['stopping', ['a', 'b']]);

  device.link.isOnline = true;
  await device.sync();
  expect([device.accounts.account.sync, await feedIds(server)]).toEqual(['off', []]);
  expect(JSON.stringify([...(await device.onServer())])).not.toContain('Written with sync off');
});

it('deleting the account keeps the trades, private and unsent, and erases the deleted ones', async () => {
  const device = await signedIn();
  for (const id of ['kept', 'deleted']) await device.plan(id);
  await device.publish('kept');
  await device.sync();
  await device.journal.run('deleted', deleteTrade());
  const exported = async () =>
    JSON.parse(await text(exportBackup(device.journal, { settings: defaultSettings(null) }))).trades;
  expect(await exported()).toMatchObject([{ ownerId: device.accounts.account.userId }]);
  await device.accounts.deleteAccount(async () => false);
  expect(await exported()).toMatchObject([{ ownerId: null }]);
  expect([...device.journal.listings.values()]).toMatchObject([
    { summary: { id: 'kept', isPublic: false }, sync: { sent: false } },
  ]);
  expect(await server.db.selectFrom('trades').select('id').execute()).toEqual([]);
});
