import { defaultSettings, deleteTrade } from '@journal/core';
import { describe, expect, it, vi } from 'vitest';
import { NO_ACCOUNTS } from '@/api/account/account-state';
import { journalsKeptApart, liveTradeIds } from '@/api/account/journal-ownership';
import { chosenSettingsOf, replaceSettings, settingEntries, settingsIn } from '@/storage/stored-settings';
import { newDevice, server, signedIn, syncEach, unreachable } from './direct-device';
import { settle } from './faulty-network';
import { SERVER_URL, sessionFor } from './server';

/** Signs in and syncs. Returns the questions that were put, each of which got `answer`. */
async function signInAs(device, user, answer = 'join') {
  const ask = vi.fn(async () => answer);
  await device.signIn(SERVER_URL, await sessionFor(server, user), ask);
  await device.sync();
  return ask.mock.calls.flat();
}
const idsOnServer = async (device) => [...(await device.onServer()).keys()].sort();
const choose = (device, change) => device.journal.sharedValues.setAll(settingEntries(change, 'USD'));

describe('a plan made while signed out', () => {
  async function leftBehind() {
    const device = await signedIn();
    await device.plan('own, unsent');
    await device.accounts.signOut();
    await device.plan('loose');
    return device;
  }

  it('joins the next user who agrees, and never reaches the last', async () => {
    const device = await leftBehind();
    expect(await signInAs(device, 'second')).toEqual([{ source: 'signedOut', count: 1 }]);
    expect(await idsOnServer(device)).toEqual(['loose']);
    await device.accounts.signOut();
    expect(await signInAs(device, 'first')).toEqual([]);
    expect(await idsOnServer(device)).toEqual(['own, unsent']);
  });

  it('is asked about by the journal’s owner too, and stays on the device if kept apart', async () => {
    const device = await leftBehind();
    expect(await signInAs(device, 'first', 'keepApart')).toEqual([{ source: 'signedOut', count: 1 }]);
    expect(await idsOnServer(device)).toEqual(['own, unsent']);
    expect(await journalsKeptApart(device.accounts.device)).toMatchObject([{ count: 1 }]);
  });

  it('in another tab, while the question is open, is asked about at the next sign-in', async () => {
    const device = await leftBehind();
    const session = await sessionFor(server, 'second');
    await device.signIn(SERVER_URL, session, () => device.plan('late').then(() => 'join'));
    await device.accounts.signOut();
    expect(await signInAs(device, 'first', 'keepApart')).toEqual([{ source: 'signedOut', count: 1 }]);
    expect(await idsOnServer(device)).toEqual(['own, unsent']);
  });
});

it('with the preferences cleared, a journal is never offered to another account as the device’s own', async () => {
  const device = await signedIn();
  await device.plan('unsent');
  await choose(device, { accountSize: '25000' });
  device.accounts.device.state.set(NO_ACCOUNTS);
  device.launch();
  await settle();

  expect(await signInAs(device, 'second')).toEqual([]);
  expect([await idsOnServer(device), chosenSettingsOf(device.journal)]).toEqual([[], {}]);
  await device.accounts.signOut();
  await signInAs(device, 'first');
  expect(await idsOnServer(device)).toEqual(['unsent']);
});

describe('Delete account', () => {
  it('does not go ahead while its download fails, and then keeps what only the server had', async () => {
    const [device, other] = [await signedIn('a'), await signedIn('b')];
    for (const id of ['t1', 't2', 't3']) await other.plan(id);
    await other.sync();
    device.link.intercept = ({ url }) => (url === '/sync/pull' ? unreachable() : undefined);
    expect(await device.accounts.deleteAccount(async () => false)).toBe(false);
    expect(await idsOnServer(device)).toEqual(['t1', 't2', 't3']);

    device.link.intercept = null;
    expect(await device.accounts.deleteAccount(async () => false)).toBe(true);
    expect((await liveTradeIds(device.journal)).sort()).toEqual(['t1', 't2', 't3']);
  });

  it.each([
    ['keepApart', []],
    ['join', ['kept']],
  ])('has a second device ask before a new account gets anything: %s', async (answer, uploaded) => {
    const [device, other] = [await signedIn('a'), await signedIn('b')];
    for (const id of ['kept', 'deleted']) await other.plan(id);
    await other.sync();
    await other.journal.run('deleted', deleteTrade());
    await other.sync();
    await device.accounts.deleteAccount(async () => false);
    await other.sync();
    expect(other.accounts.account.expired).toBe(true);

    server.clock.time = Date.now() + 1000;
    expect(await signInAs(other, 'first', answer)).toEqual([{ source: 'formerAccount', count: 1 }]);
    expect(await idsOnServer(other)).toEqual(uploaded);
  });
});

describe('a backup’s settings', () => {
  const { theme: _theme, ...untouched } = defaultSettings('USD');

  it('that nobody chose do not become choices', async () => {
    const { journal } = newDevice();
    await replaceSettings(journal, untouched, 'USD');
    expect(chosenSettingsOf(journal)).toEqual({});
  });

  it('restored on a new device give way to the account’s, and fill in what it lacks', async () => {
    const [device, fresh] = [await signedIn('a'), newDevice('b')];
    await choose(device, { accountSize: '31000', defaultRiskPct: '2' });
    await device.sync();
    await replaceSettings(
      fresh.journal,
      { ...untouched, accountSize: '25000', fractionalShares: true },
      'USD',
    );
    expect(settingsIn(fresh.journal, 'USD').accountSize).toBe('25000');

    await signInAs(fresh, 'first');
    await device.sync();
    for (const { journal } of [device, fresh]) {
      expect(settingsIn(journal, 'USD')).toMatchObject({
        accountSize: '31000',
        defaultRiskPct: '2',
        fractionalShares: true,
      });
    }
  });

  it('replace those that were chosen, defaults too, on every device', async () => {
    const [device, other] = [await signedIn('a'), await signedIn('b')];
    await choose(device, { accountSize: '31000', defaultRiskPct: '2', currency: 'GBP' });
    const restored = { ...untouched, accountSize: '25000' };
    await replaceSettings(device.journal, restored, 'USD');
    await syncEach(device, other);
    expect(settingsIn(other.journal, 'EUR')).toMatchObject(restored);
  });
});
