import { API_LIMITS, activate, closeTrade, foldTrade, holdsAll, publish, serverCopyOf } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { after, padded, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

const LARGE = 3_000_000;
const close = closeTrade({ price: '54', note: 'Done' });

describe.each(engines)('the limits of a push on %s', (engine) => {
  async function start() {
    const server = await testServer(engine, { RATE_LIMIT: '0' });
    const [owner, viewer] = [await signIn(server, 'owner'), await signIn(server, 'viewer')];
    return { server, owner, feed: async () => (await viewer.call('GET', '/feed?scope=all')).body.setups };
  }

  it('bound the reply to stale copies of large trades, which are all merged when sent again', async () => {
    const { owner } = await start();
    const stale = ['a', 'b', 'c'].map((id) => planned(id));
    const large = stale.map((log) => padded(log, LARGE));
    for (const log of large) await owner.push(log);

    const first = await owner.push(...stale, planned('new'));
    expect(JSON.stringify(first).length).toBeLessThan(API_LIMITS.mergeBytes);
    expect(first).toMatchObject({
      accepted: [{ id: 'a' }, { id: 'b' }, { id: 'new' }],
      refused: [{ id: 'c', code: 'send_again' }],
      receipt: null,
    });
    const [{ missing }] = (await owner.push(stale[2])).accepted;
    expect(holdsAll(serverCopyOf(stale[2], missing), large[2])).toBe(true);

    const repeated = await owner.push(...Array(API_LIMITS.pushTrades).fill(stale[0]));
    expect(repeated.accepted).toHaveLength(2);
  });

  it('withdraw the setup of a trade that can no longer be stored, so it is not shown as active for good', async () => {
    const { owner, feed } = await start();
    const active = after(planned('t'), activate(), publish(owner.epoch));
    await owner.push(active);
    const reply = await owner.push(padded(after(active, close), API_LIMITS.tradeBytes));
    expect(reply.refused).toMatchObject([{ code: 'trade_too_large' }]);
    expect(await feed()).toEqual([]);
    expect(foldTrade((await owner.pull()).trades[0]).isPublic).toBe(false);
  });

  it('let a full account close the trades that it has', async () => {
    const { server, owner, feed } = await start();
    const active = after(planned('t'), activate(), publish(owner.epoch));
    await owner.push(active);
    await server.db.updateTable('users').set({ stored_bytes: API_LIMITS.accountBytes }).execute();
    const reply = await owner.push(planned('more'), after(active, close));
    expect(reply.refused).toMatchObject([{ id: 'more', code: 'account_full' }]);
    expect(await feed()).toMatchObject([{ state: 'closed' }]);
  });

  it('refuse JSON of too many or too deep values, whatever its text looks like', async () => {
    const { owner } = await start();
    const statusWith = async (extra) => {
      const trades = [{ id: 't', records: [{ ...planned('t').records[0], extra }] }];
      return (await owner.call('POST', '/sync/push', { epoch: owner.epoch, trades })).status;
    };
    expect(await statusWith(JSON.parse('['.repeat(100) + ']'.repeat(100)))).toBe(413);
    expect(await statusWith(Array(API_LIMITS.pushItems).fill(0))).toBe(413);
    const named = (count) => Array.from({ length: count }, (_, at) => ({ [`field${at}`]: 0 }));
    expect(await statusWith(named(API_LIMITS.pushLayouts))).toBe(413);
    expect(await statusWith(named(API_LIMITS.pushLayouts - 200))).toBe(200);
    expect(await statusWith(['\\', '"[{,'.repeat(API_LIMITS.pushItems)])).toBe(200);
  });

  it('leave out a shared value that passes the limit, and take the rest', async () => {
    const { owner } = await start();
    const updatedAt = '2026-03-03T12:00:00.000Z';
    const small = { key: 'nul\0', updatedAt, value: 'half\ud83d' };
    const values = [{ key: 'large', updatedAt, value: 'x'.repeat(API_LIMITS.sharedValueBytes) }, small];
    const { body } = await owner.call('POST', '/sync/push', { epoch: owner.epoch, trades: [], values });
    expect([body.values, (await owner.pull()).values]).toEqual([[small], [small]]);
  });
});
