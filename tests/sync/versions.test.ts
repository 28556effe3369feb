import { PROTOCOL_HEADER, activate, adjustTrade, closeTrade } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { server, signedIn, syncEach } from './direct-device';
import { writeFromFuture } from './future';
import { feedIds } from './server';

const recordsText = async (device, id) => JSON.stringify((await device.journal.read([id]))[0].log.records);
const failureOf = (device) => device.accounts.status.getState().error?.code;

/** Changes each reply's body on its way to the device. */
const rewriting = (change) => async (_, forward) => {
  const reply = await forward();
  return { ...reply, data: JSON.stringify(change(JSON.parse(reply.data))) };
};

describe('a trade from a later version', () => {
  it('with new fields and types reaches a fresh device byte for byte, and keeps them through an edit', async () => {
    const later = await signedIn('later');
    await later.plan('t1');
    await later.journal.run('t1', activate());
    await writeFromFuture(later.journal, 't1', 'newField');
    await writeFromFuture(later.journal, 't1', 'newType');
    await later.sync();

    const fresh = await signedIn('fresh');
    expect(await recordsText(fresh, 't1')).toBe(await recordsText(later, 't1'));
    await fresh.journal.run('t1', adjustTrade({ stop: '49' }));
    await fresh.sync();
    expect((await fresh.onServer()).get('t1').records.at(-1)).toMatchObject({
      stop: '49',
      conviction: { of: [5, null, 'ü'] },
    });
  });

  it('that needs a later format is stored, kept out of the Feed and the figures, and can be withdrawn', async () => {
    const [later, device] = [await signedIn('later'), await signedIn('a')];
    for (const id of ['t1', 't2']) await later.plan(id);
    await later.journal.run('t1', activate(), closeTrade({ price: '54', note: 'Done' }));
    await later.publish('t1');
    await syncEach(later, device);
    await writeFromFuture(later.journal, 't1', 'newFormat');
    await syncEach(later, device);
    expect(await feedIds(server)).toEqual([]);

    device.launch();
    await device.journal.loadEverything();
    const sketch = { id: 't1', ticker: 'AAPL', isPublic: true };
    expect(device.journal.state.getState()).toMatchObject({
      open: [{ id: 't2' }],
      finished: [],
      needsUpdate: [sketch],
      unreadableCount: 0,
    });
    await device.journal.loadView('t1');
    expect(device.journal.view('t1')).toMatchObject({ status: 'needsUpdate', sketch });
    expect((await device.journal.run('t1', activate())).refusal).toEqual({ code: 'updateRequired' });

    await device.journal.withdraw('t1');
    await syncEach(device, later);
    expect(later.journal.state.getState().needsUpdate).toEqual([{ ...sketch, isPublic: false }]);
  });
});

describe('a reply', () => {
  it('is read item by item, though a download that skipped one does not count as finished', async () => {
    const [other, device] = [await signedIn('b'), await signedIn('a')];
    await other.plan('t1');
    await other.journal.sharedValues.set('size', '5000');
    await other.sync();
    device.link.intercept = rewriting((body) => ({
      ...body,
      trades: [{ id: 7 }, ...body.trades],
      values: [null, ...body.values],
    }));
    await device.sync();
    expect([[...device.journal.listings.keys()], device.journal.sharedValues.get('size')]).toEqual([
      ['t1'],
      '5000',
    ]);
    expect(device.reports).toEqual([['bad_reply', undefined]]);

    let wasAsked = false;
    await device.accounts.deleteAccount(async () => !(wasAsked = true));
    expect([wasAsked, (await device.onServer()).size]).toEqual([true, 1]);
  });

  it('may refuse a trade for a reason that the app has never heard of', async () => {
    const device = await signedIn();
    for (const id of ['t1', 't2']) await device.plan(id);
    device.link.intercept = rewriting((body) =>
      body.accepted
        ? { ...body, accepted: body.accepted.slice(1), refused: [{ id: 't1', code: 'on_hold' }] }
        : { ...body, trades: [] },
    );
    await device.sync();
    expect([device.syncOf('t1').refusal, device.syncOf('t2').dirty]).toEqual(['on_hold', false]);
  });
});

describe('another protocol version', () => {
  it.each([
    ['1', 'app_outdated'],
    ['3', 'server_outdated'],
    [false, undefined],
  ])('%s in the request gives %s, and never stops a withdrawal', async (version, code) => {
    const device = await signedIn();
    await device.plan('t1');
    await device.publish('t1');
    await device.sync();
    device.link.intercept = ({ headers }) => void headers.set(PROTOCOL_HEADER, version);
    await device.plan('t2');
    await device.sync();
    expect([failureOf(device), device.syncOf('t2').dirty]).toEqual([code, code !== undefined]);

    await device.journal.withdraw('t1');
    await device.sync();
    expect(await feedIds(server)).toEqual([]);
  });

  it('in a release 1 server’s reply says to update the server, and nothing counts as synced', async () => {
    const device = await signedIn();
    await device.plan('t1');
    device.link.intercept = rewriting(({ epoch, accepted, refused, receipt }) => ({
      epoch,
      accepted,
      refused,
      receipt,
    }));
    await device.sync();
    expect([failureOf(device), device.syncOf('t1').dirty]).toEqual(['server_outdated', true]);
  });
});
