import { API_LIMITS } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { holdReply, newDevice, server, signedIn, syncEach } from './direct-device';
import { settle } from './faulty-network';
import { SERVER_URL, sessionFor } from './server';

const valuesOf = ({ journal: { sharedValues } }) =>
  Object.fromEntries(sharedValues.keys().map((key) => [key, sharedValues.get(key)]));

describe('shared values', () => {
  it('merge key by key, removals too, and local ones never leave the device', async () => {
    const [a, b] = [await signedIn('a'), await signedIn('b')];
    await a.journal.sharedValues.setAll({ size: '5000', risk: '1', template: ['2R'] });
    await a.journal.localValues.set('draft', 'Half typed');
    await syncEach(a, b);
    await a.journal.sharedValues.setAll({ size: '6000', template: undefined });
    await b.journal.sharedValues.set('risk', '0.5');
    await syncEach(a, b, a);
    for (const device of [a, b]) expect(valuesOf(device)).toEqual({ size: '6000', risk: '0.5' });
    expect(a.link.requests.map(({ data }) => data).join()).not.toContain('Half typed');
  });

  it('let a slow clock’s later choice count, and any choice beat an undated one', async () => {
    const [a, slow, upgraded] = [await signedIn('a'), await signedIn('slow'), newDevice('upgraded')];
    slow.now = () => Date.UTC(2001, 0, 1);
    await a.journal.sharedValues.set('size', '5000');
    await syncEach(a, slow);
    await slow.journal.sharedValues.set('size', '7000');
    await upgraded.journal.sharedValues.adopt({ size: '9000', currency: 'EUR' });
    await upgraded.signIn(SERVER_URL, await sessionFor(server, 'first'));
    await syncEach(slow, upgraded, a);
    for (const device of [a, upgraded]) expect(valuesOf(device)).toEqual({ size: '7000', currency: 'EUR' });
  });

  it('wake the loop, and one that changes while a push is out is sent after it', async () => {
    const [a, b] = [await signedIn('a'), await signedIn('b')];
    await a.journal.sharedValues.set('size', '5000');
    const held = holdReply(a, '/sync/push');
    a.fireTimers();
    const release = await held;
    await a.journal.sharedValues.set('size', '6000');
    release();
    await syncEach(a, b);
    expect(valuesOf(b)).toEqual({ size: '6000' });
  });

  it('keep one that the server has no room for, without trying for ever', async () => {
    const device = await signedIn();
    await device.journal.sharedValues.setAll({
      large: 'x'.repeat(API_LIMITS.sharedValueBytes),
      size: '5000',
    });
    await device.sync();
    expect([device.timers.size, Object.keys(valuesOf(device))]).toEqual([0, ['large', 'size']]);
    expect(valuesOf(await signedIn('b'))).toEqual({ size: '5000' });
  });
});

it('a device in the foreground pulls once a minute, without saying that it is syncing', async () => {
  const [device, other] = [await signedIn('a'), await signedIn('b')];
  device.isInForeground = true;
  await device.sync();
  await other.plan('t1');
  await other.sync();
  expect([...device.timers].map(({ delayMs }) => delayMs)).toEqual([60_000]);

  const status = new Promise((resolve) => device.accounts.status.subscribe(resolve));
  device.fireTimers();
  expect(await status).toMatchObject({ phase: 'synced' });
  expect([device.journal.listings.size, device.timers.size]).toEqual([1, 1]);

  device.isInForeground = false;
  device.link.requests.length = 0;
  device.fireTimers();
  await settle();
  expect([device.link.requests, device.timers.size]).toEqual([[], 0]);
});
