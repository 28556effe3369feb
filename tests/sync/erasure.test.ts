import { activate, annotate, deleteTrade, foldTrade, isErased } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { importTrades, previewImport } from '@/storage/journal';
import { sweepExpired } from '../../api/src/db/sweep';
import { DAY } from '../../api/src/durations';
import { server, signedIn, syncEach } from './direct-device';
import { writeFromFuture } from './future';
import { feedIds, takeBackup } from './server';
import { IMPORT } from './trading';

async function letPass(days, ...devices) {
  server.clock.time = server.now() + days * DAY;
  for (const device of devices) device.now = server.now;
  await sweepExpired(server);
}

const holdsSecret = async (device) =>
  JSON.stringify([[...device.journal.store.entries], [...(await device.onServer())]]).includes('A secret');
const tradeOn = async (device, id) => foldTrade((await device.journal.read([id]))[0].log);

/** A public trade that `away` has seen, and that `home` then deleted. */
async function deletedWhileAway() {
  const [home, away] = [await signedIn('home'), await signedIn('away')];
  await home.plan('t1', { thesis: 'A secret' });
  await home.publish('t1');
  await syncEach(home, away);
  await home.journal.run('t1', deleteTrade());
  await home.sync();
  return { home, away };
}

describe('a deleted trade', () => {
  it('is reduced to its id after 30 days, on the server and on each device', async () => {
    const { home, away } = await deletedWhileAway();
    await letPass(29);
    expect(isErased((await home.onServer()).get('t1'))).toBe(false);
    await letPass(1);
    await syncEach(home, away);
    expect([await holdsSecret(home), await holdsSecret(away)]).toEqual([false, false]);
    expect(away.journal.state.getState()).toMatchObject({ open: [], needsUpdate: [], dirtyCount: 0 });
    expect(await away.journal.read(['t1'])).toEqual([null]);
    const { stored_bytes } = await server.db.selectFrom('users').selectAll().executeTakeFirst();
    expect(stored_bytes).toBeLessThan(120);
  });

  it('does not come back with a stale copy, or with a backup of the server from before the deletion', async () => {
    const [home, away] = [await signedIn('home'), await signedIn('away')];
    await home.plan('t1', { thesis: 'A secret' });
    await syncEach(home, away);
    const restore = await takeBackup(server);
    await home.journal.run('t1', deleteTrade());
    await home.sync();
    await letPass(30);
    await home.sync();
    await restore('keepingSessions');
    await syncEach(home, away, home);
    expect([await holdsSecret(home), await holdsSecret(away)]).toEqual([false, false]);
  });

  it('is kept, private, by a device that holds newer work on it', async () => {
    const { home, away } = await deletedWhileAway();
    await letPass(40, away);
    await away.journal.run('t1', activate({ price: '50.4', quantity: '50' }));
    await syncEach(home, away, home);
    for (const device of [home, away]) {
      expect(await tradeOn(device, 't1')).toMatchObject({
        state: 'active',
        averageEntry: '50.4',
        isPublic: false,
      });
    }
    expect(await feedIds(server)).toEqual([]);
    await away.publish('t1');
    await away.sync();
    expect(await feedIds(server)).toEqual(['t1']);
  });

  it('can be brought back from a backup file, which asks first', async () => {
    const { home, away } = await deletedWhileAway();
    const { log } = (await away.journal.read(['t1']))[0];
    await letPass(30);
    await home.sync();
    expect((await previewImport(home.journal, [log])).deleted).toHaveLength(1);
    await importTrades(home.journal, [log]);
    await syncEach(home, away);
    expect(await tradeOn(away, 't1')).toMatchObject({ thesis: 'A secret', deleted: false, isPublic: false });
  });

  it('is imported again under its id, once however many devices do it, and without its old notes', async () => {
    const [home, away] = [await signedIn('home'), await signedIn('away')];
    await home.journal.run('row', IMPORT.command, annotate({ review: 'A secret' }));
    await syncEach(home, away);
    await home.journal.run('row', deleteTrade());
    await home.sync();
    await letPass(30, home);
    await home.sync();
    const fresh = await signedIn('fresh');
    for (const device of [home, fresh]) await device.journal.run('row', IMPORT.command);
    await syncEach(home, fresh, away, home);

    for (const device of [home, fresh, away]) {
      expect(device.journal.state.getState().finished).toMatchObject([{ id: 'row', realizedPnl: '10' }]);
      expect(await holdsSecret(device)).toBe(false);
    }
  });
});

it('nothing is erased that is only private, or that the server cannot read', async () => {
  const device = await signedIn();
  for (const id of ['private', 'later']) await device.plan(id);
  await writeFromFuture(device.journal, 'later', 'newFormat');
  for (const id of ['private', 'later']) await device.journal.withdraw(id);
  await device.sync();
  const before = await device.onServer();
  await letPass(60);
  expect(await device.onServer()).toEqual(before);
});
