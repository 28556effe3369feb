import { describe, expect, it, vi } from 'vitest';
import { type SyncOwner, downloadEverything } from '@/api/account/account-sync';
import { server, signedIn, syncEach } from './direct-device';
import { feedIds, takeBackup } from './server';

const idsOnServer = async (device) => [...(await device.onServer()).keys()].sort();

describe.each(['keepingSessions', 'unannounced'] as const)('a server that goes back, %s,', (how) => {
  it('loses nothing and republishes nothing, though another device has moved its counter on', async () => {
    const [a, b] = [await signedIn('a'), await signedIn('b')];
    for (const id of ['withdrawn', 'public']) await a.plan(id).then(() => a.publish(id));
    await syncEach(a, b);
    const restore = await takeBackup(server);
    await a.journal.withdraw('withdrawn');
    await a.plan('later');
    await a.journal.sharedValues.set('size', '5000');
    await a.sync();

    await restore(how);
    for (const id of ['b1', 'b2', 'b3', 'b4']) await b.plan(id);
    await syncEach(b, a, b, a);
    expect(await idsOnServer(a)).toEqual(['b1', 'b2', 'b3', 'b4', 'later', 'public', 'withdrawn']);
    expect([a.journal.listings.size, b.journal.listings.size, b.journal.sharedValues.get('size')]).toEqual([
      7,
      7,
      '5000',
    ]);
    expect([await feedIds(server), a.journal.listings.get('public').summary.isPublic]).toEqual([[], false]);

    await a.publish('public');
    await a.sync();
    expect(await feedIds(server)).toEqual(['public']);
  });

  it('has the user told that their setups are private', async () => {
    const device = await signedIn();
    const restore = await takeBackup(server);
    await device.plan('t1').then(() => device.publish('t1'));
    await device.sync();
    await restore(how);
    const owner: Omit<SyncOwner, 'onStatus'> = {
      call: device.accounts.call,
      change() {},
      onRestored: vi.fn(),
    };
    await downloadEverything(device.accounts.device, device.accounts.account, owner);
    expect(owner.onRestored).toHaveBeenCalledOnce();
  });
});

it('a rollback to before a restore does not bring that time’s setups back', async () => {
  const device = await signedIn();
  await device.plan('t1').then(() => device.publish('t1'));
  await device.sync();
  const other = await signedIn('b', 'second');
  await other.plan('t2').then(() => other.publish('t2'));
  await other.sync();
  const restore = await takeBackup(server);
  await restore('keepingSessions');
  await device.sync();
  await restore('unannounced');
  await device.sync();
  expect(await feedIds(server)).toEqual([]);
});

it('a rollback between two pushes that are out at once is noticed', async () => {
  const device = await signedIn();
  const restore = await takeBackup(server);
  for (let count = 0; count < 201; count++) await device.plan(`t${count}`);
  let rolledBack;
  device.link.intercept = ({ url }, forward) => {
    if (url !== '/sync/push') return undefined;
    if (rolledBack) return rolledBack.then(forward);
    return (rolledBack = forward().then((reply) => restore('unannounced').then(() => reply)));
  };
  await device.sync();
  expect(await idsOnServer(device)).toHaveLength(201);
});
