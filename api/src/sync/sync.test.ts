import { setImmediate } from 'node:timers/promises';
import {
  API_LIMITS,
  activate,
  adjustTrade,
  closeTrade,
  deleteTrade,
  foldTrade,
  hide,
  holdsAll,
  markHit,
  mergeLogs,
  publish,
  pullReplySchema,
} from '@journal/core';
import { describe, expect, it } from 'vitest';
import { startNewEpoch } from '../db/backups';
import { signIn, traderAt } from '../testing/client';
import { engines } from '../testing/databases';
import { after, padded, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

const idsOf = (trades) => trades.map((trade) => trade.id);
const plans = (count, prefix = 't', changes = {}) =>
  Array.from({ length: count }, (_, index) => planned(`${prefix}${index}`, changes));

const setups = [
  ...engines.map((engine) => ({ name: engine, engine, instances: 1 })),
  ...engines.slice(1).map((engine) => ({ name: `two instances on one ${engine}`, engine, instances: 2 })),
];

describe.each(setups)('sync on $name', ({ engine, instances }) => {
  /** One account on two devices. With two instances, each device talks to its own. */
  async function start() {
    const server = await testServer(engine, { RATE_LIMIT: '0' });
    const other = instances === 2 ? await testServer(engine, server.env) : server;
    const phone = await signIn(server, 'owner');
    return { server, phone, tablet: traderAt(other, phone), viewer: await signIn(other, 'viewer') };
  }
  const feedOf = async (viewer) => (await viewer.call('GET', '/feed?scope=all')).body.setups;

  it('hands one device what another pushed, and then only what changed', async () => {
    const { phone, tablet } = await start();
    const [first, second] = plans(2);
    await phone.push(first, second);
    const pulled = pullReplySchema.parse(await tablet.pull());
    expect(pulled).toMatchObject({ epoch: phone.epoch, trades: [first, second], hasMore: false });

    const active = after(first, activate());
    await phone.push(active, second);
    const next = await tablet.pull(`since=${pulled.rev}`);
    expect(next.trades).toEqual([active]);
    expect((await tablet.pull(`since=${next.rev}`)).trades).toEqual([]);
  });

  it('merges two edits, and returns only the records that the sender lacked', async () => {
    const { phone, tablet } = await start();
    const shared = after(planned('t'), activate());
    const onPhone = after(shared, markHit('g1'));
    const onTablet = after(shared, markHit('g1'), adjustTrade({ stop: '50' }));

    expect((await phone.push(onPhone)).accepted).toEqual([{ id: 't', missing: [] }]);
    expect((await tablet.push(onTablet)).accepted).toEqual([{ id: 't', missing: onPhone.records.slice(-1) }]);

    const [stored] = (await phone.pull()).trades;
    expect(stored).toEqual(mergeLogs(onPhone, onTablet));
    expect(foldTrade(stored)).toMatchObject({ openQuantity: '20', stop: '50' });
  });

  it('is unmoved by a repeated or a late push', async () => {
    const { phone, tablet } = await start();
    const old = planned('t');
    const current = after(old, activate());
    await phone.push(current);
    const { rev } = await tablet.pull();
    await phone.push(current);
    await phone.push(old, old);
    expect((await tablet.pull(`since=${rev}`)).trades).toEqual([]);
    expect((await tablet.pull()).trades).toEqual([current]);
  });

  it("skips a device's own push by its receipt, but no later change to it", async () => {
    const { phone, tablet } = await start();
    await tablet.push(planned('before'));
    const mine = plans(3);
    const { receipt } = await phone.push(...mine);
    await tablet.push(after(mine[1], activate()));
    expect(idsOf((await phone.pull(`skip=${receipt}`)).trades)).toEqual(['before', 't1']);
  });

  it('pages a pull by count', async () => {
    const { phone, tablet } = await start();
    const batches = [plans(500, 'a'), plans(500, 'b'), plans(1, 'c')];
    for (const batch of batches) await phone.push(...batch);
    const first = await tablet.pull();
    const second = await tablet.pull(`since=${first.rev}`);
    expect([first.trades.length, first.hasMore, second.hasMore]).toEqual([
      API_LIMITS.pullTrades,
      true,
      false,
    ]);
    expect(idsOf([...first.trades, ...second.trades])).toEqual(idsOf(batches.flat()));
  });

  it('pages a pull by size', async () => {
    const { phone, tablet } = await start();
    const thesis = '€'.repeat(10_000);
    for (const prefix of ['a', 'b']) await phone.push(...plans(100, prefix, { thesis }));
    const first = await tablet.pull();
    const second = await tablet.pull(`since=${first.rev}`);
    expect(first.hasMore).toBe(true);
    expect(new Set(idsOf([...first.trades, ...second.trades])).size).toBe(200);
  });

  it('loses no record to racing pushes, and a pull alongside them steps over none', async () => {
    const { phone, tablet } = await start();
    const shared = after(planned('shared'), activate());
    const edits = Array.from({ length: 30 }, (_, index) =>
      after(shared, adjustTrade({ thesis: `v${index}` })),
    );
    let isDone = false;
    const pushing = Promise.all(
      edits.map((edit, index) => (index % 2 ? phone : tablet).push(edit, planned(`own${index}`))),
    ).finally(() => (isDone = true));

    const seen = new Map();
    for (let since = 0, isLast = false; !isLast;) {
      await setImmediate();
      isLast = isDone;
      const page = await tablet.pull(`since=${since}`);
      for (const trade of page.trades) seen.set(trade.id, trade);
      since = page.rev;
    }
    await pushing;
    expect(seen.size).toBe(31);
    expect(edits.filter((edit) => !holdsAll(seen.get('shared'), edit))).toEqual([]);
  });

  it('stores any id and text, whatever the database dislikes', async () => {
    const { phone, tablet, viewer } = await start();
    const ids = ['nul\0', 'half\ud83d', 'half\ud83e', `"'; drop table trades --\\`, 'a/b?c', '📈'.repeat(32)];
    const trades = ids.map((id) =>
      after(
        planned(id, { thesis: `${id}.` }),
        activate(),
        closeTrade({ price: '54', note: `${id}.` }),
        publish(phone.epoch),
      ),
    );
    await phone.push(...trades);
    expect((await tablet.pull()).trades).toEqual(trades);
    expect((await feedOf(viewer)).map((setup) => setup.tradeId).sort()).toEqual([...ids].sort());
    for (const id of ids.slice(3)) {
      expect((await phone.call('DELETE', `/setups/${encodeURIComponent(id)}`)).body.trade.id).toBe(id);
    }
  });

  it('refuses a bad trade by its field, and stores the rest', async () => {
    const { phone, tablet } = await start();
    const bad = { id: 'bad', records: [{ ...planned('bad').records[0], updatedAt: 'today' }] };
    const reply = await phone.push(planned('a'), bad, { id: 'x'.repeat(65), records: [] }, planned('b'));
    expect(idsOf(reply.accepted)).toEqual(['a', 'b']);
    expect(reply.refused).toMatchObject([
      { id: 'bad', code: 'invalid_trade', message: expect.stringMatching(/^records\.0\.updatedAt: /) },
      { code: 'invalid_trade', message: expect.stringMatching(/^id: /) },
    ]);
    expect(idsOf((await tablet.pull()).trades)).toEqual(['a', 'b']);
  });

  it('withdraws a setup even when its trade is refused', async () => {
    const { phone, viewer } = await start();
    const [large, invalid] = plans(2).map((log) => after(log, activate(), publish(phone.epoch)));
    await phone.push(large, invalid);
    const reply = await phone.push(padded(after(large, hide()), API_LIMITS.tradeBytes), {
      id: invalid.id,
      records: [null, ...after(invalid, hide()).records],
    });
    expect(reply.refused.map(({ code }) => code)).toEqual(['trade_too_large', 'invalid_trade']);
    expect(reply.receipt).toBeNull();
    expect(await feedOf(viewer)).toEqual([]);
  });

  it('refuses growth past the quota, but never a withdrawal', async () => {
    const { server, phone, viewer } = await start();
    await phone.push(after(planned('t'), publish(phone.epoch)));
    await server.db
      .updateTable('users')
      .set({ stored_bytes: 2 * API_LIMITS.accountBytes })
      .execute();
    expect((await phone.push(planned('more'))).refused).toMatchObject([{ code: 'account_full' }]);
    expect((await phone.call('DELETE', '/setups/t')).status).toBe(200);
    expect(await feedOf(viewer)).toEqual([]);
  });

  it('refuses too many trades or bytes with 413, and a malformed push with 400', async () => {
    const { phone } = await start();
    const refusalOf = async (body) => {
      const reply = await phone.call('POST', '/sync/push', { epoch: phone.epoch, ...body });
      return [reply.status, reply.body.error.field];
    };
    expect(await refusalOf({ trades: Array(API_LIMITS.pushTrades + 1).fill({}) })).toEqual([413, 'trades']);
    expect(await refusalOf({ trades: ['x'.repeat(API_LIMITS.pushBytes)] })).toEqual([413, undefined]);
    expect(await refusalOf({ trades: [{ records: [] }] })).toEqual([400, 'trades.0.id']);
    expect(await refusalOf({ trades: [], epoch: undefined })).toEqual([400, 'epoch']);
    expect((await phone.call('POST', '/sync/push')).status).toBe(400);
    expect((await phone.call('GET', '/sync/pull?since=-1')).body.error.field).toBe('since');
    expect(await phone.push()).toMatchObject({ accepted: [], refused: [], receipt: null });
  });

  it('after a restore, refuses the old epoch and counts none of its publish marks', async () => {
    const { server, phone, viewer } = await start();
    const trade = after(planned('t'), publish(phone.epoch));
    await phone.push(trade);
    await startNewEpoch(server.db);

    const refusal = await phone.call('POST', '/sync/push', { epoch: phone.epoch, trades: [planned('new')] });
    expect(refusal).toMatchObject({ status: 409, body: { error: { code: 'stale_epoch' } } });
    const { epoch } = refusal.body.error;
    expect((await phone.call('GET', `/sync/pull?epoch=${phone.epoch}`)).body.error.epoch).toBe(epoch);

    const renewed = traderAt(server, { ...phone, epoch });
    const active = after(trade, activate());
    await renewed.push(active);
    expect(idsOf((await renewed.pull()).trades)).toEqual(['t']);
    expect(await feedOf(viewer)).toEqual([]);
    await renewed.push(after(active, publish(epoch)));
    expect(await feedOf(viewer)).toHaveLength(1);
  });

  it('refuses a cursor from past its own history', async () => {
    const { phone } = await start();
    expect((await phone.call('GET', '/sync/pull?since=7')).body.error.code).toBe('stale_epoch');
  });

  it('syncs a deletion, and a later edit elsewhere brings the trade back private', async () => {
    const { phone, tablet, viewer } = await start();
    const trade = after(planned('t'), activate(), publish(phone.epoch));
    await phone.push(after(trade, deleteTrade()));
    const [deleted] = (await tablet.pull()).trades;
    expect(foldTrade(deleted).deleted).toBe(true);
    expect((await phone.call('PUT', '/setups/t')).status).toBe(404);

    const edit = after(trade, adjustTrade({ stop: '49' }));
    edit.records.at(-1).updatedAt = new Date(Date.now() + 60_000).toISOString();
    await tablet.push(edit);
    expect(foldTrade((await phone.pull()).trades[0])).toMatchObject({ deleted: false, isPublic: false });
    expect(await feedOf(viewer)).toEqual([]);
  });

  it('writes PUT and DELETE /setups as marks, which a stale device cannot undo', async () => {
    const { phone, tablet, viewer } = await start();
    await phone.push(planned('t'));
    const published = (await phone.call('PUT', '/setups/t')).body.trade;
    expect((await tablet.pull()).trades).toEqual([published]);
    expect(await feedOf(viewer)).toHaveLength(1);

    await phone.call('DELETE', '/setups/t');
    await tablet.push(after(published, activate()));
    expect(await feedOf(viewer)).toEqual([]);
  });
});
