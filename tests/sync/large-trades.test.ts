import { API_LIMITS, TRADE_LIMITS, activate, adjustTrade, closeTrade, foldTrade } from '@journal/core';
import { expect, it } from 'vitest';
import { changedLocally } from '@/storage/journal';
import { padded } from '../../api/src/testing/logs';
import { replyOf, server, signedIn, syncEach } from './direct-device';
import { feedIds } from './server';

const close = closeTrade({ price: '54', note: 'Done' });

const grow = (device, id, bytes) =>
  device.journal.update([id], (held) => ({ log: padded(held.log, bytes), sync: changedLocally(held.sync) }));

async function withPublicTrade() {
  const device = await signedIn();
  await device.plan('large');
  await device.journal.run('large', activate());
  await device.publish('large');
  await device.sync();
  return device;
}

it('a trade that takes no more edits is still closed, and the Feed shows that', async () => {
  const device = await withPublicTrade();
  await grow(device, 'large', TRADE_LIMITS.editBytes);
  expect((await device.journal.run('large', adjustTrade({ stop: '49' }))).ok).toBe(false);
  await device.journal.run('large', close);
  await device.sync();
  expect(foldTrade((await device.onServer()).get('large'))).toMatchObject({
    state: 'closed',
    isPublic: true,
  });
});

it.each([
  ['the server', API_LIMITS.tradeBytes, null],
  ['any request', API_LIMITS.pushBytes, null],
  ['a proxy', 50_000, ({ data }) => (data?.length > 50_000 ? replyOf(413, '<h1>Too large</h1>') : undefined)],
])(
  'a trade too large for %s is flagged, leaves the Feed and is still closed, and the rest syncs',
  async (_, bytes, proxy) => {
    const device = await withPublicTrade();
    device.link.intercept = proxy;
    await grow(device, 'large', bytes);
    expect((await device.journal.run('large', close)).ok).toBe(true);
    await device.plan('small');
    await device.sync();

    expect(device.journal.listings.get('large')).toMatchObject({
      summary: { state: 'closed', isPublic: false },
      sync: { dirty: true, refusal: 'trade_too_large', mayBePublic: false },
    });
    expect([await feedIds(server), device.syncOf('small').dirty, device.timers.size]).toEqual([[], false, 0]);
    expect(device.reports).toEqual([['trade_too_large', 'large']]);
  },
);

it('stale copies of more large trades than one reply holds are merged in one round', async () => {
  const [a, b] = [await signedIn('a'), await signedIn('b')];
  const ids = ['t1', 't2', 't3'];
  for (const id of ids) await a.plan(id);
  await syncEach(a, b);
  for (const id of ids) {
    await grow(a, id, 3_000_000);
    await b.journal.run(id, activate());
  }
  await syncEach(a, b);
  expect([b.journal.dirtyIds.size, b.reports]).toEqual([0, []]);
  expect((await b.journal.read(ids)).map(({ log }) => log.records.length)).toEqual([3, 3, 3]);
});
