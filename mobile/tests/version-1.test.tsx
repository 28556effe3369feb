import { act, fireEvent, screen } from 'expo-router/testing-library';
import { readOwner } from '@/api/account/journal-ownership';
import { looseTradeIds } from '@/api/account/signed-out-trades';
import { accountState, accounts } from '@/api/current-account';
import { migrateFromRelease1 } from '@/features/launch/release-1';
import { journalNamed } from '@/storage/device-journals';
import { preferenceStorage } from '@/storage/preferences';
import { templatesOf } from '@/storage/saved-templates';
import { chosenSettingsOf, theme } from '@/storage/settings';
import device from '../../fixtures/v1/device.json';
import { renderApp } from './support/render-app';

/** Once no write is left, every one fails, as if the app had been killed there. */
const mockDisk = { writesLeft: Infinity };
jest.mock('react-native-mmkv', () => ({
  createMMKV(config) {
    const mmkv = jest.requireActual('react-native-mmkv').createMMKV(config);
    for (const method of ['set', 'remove']) {
      const write = mmkv[method];
      mmkv[method] = (...args) => {
        if (mockDisk.writesLeft-- <= 0) throw new Error('Killed');
        return write(...args);
      };
    }
    return mmkv;
  },
}));

const stored = (key) => JSON.parse(device.preferences[key]);
const [apart, own] = ['journal', 'journal-a1'].map(journalNamed);

async function installRelease1(changed = {}) {
  theme.reset();
  accountState.reset();
  const changedTexts = Object.entries(changed).map(([key, value]) => [key, JSON.stringify(value)]);
  for (const [key, text] of [...Object.entries(device.preferences), ...changedTexts])
    preferenceStorage().set(key, text);
  for (const [name, entries] of Object.entries(device.journals)) {
    await journalNamed(name).wipe();
    await journalNamed(name).store.update([], () => Object.entries(entries));
  }
}

async function expectMigratedWhole() {
  expect(chosenSettingsOf(own)).toEqual({ accountSize: '12500.5', currency: 'EUR', defaultRiskPct: '0.75' });
  expect(theme.get()).toBe('dark');
  expect(templatesOf(own)).toEqual(stored('ladder-templates'));
  expect(accounts.account).toEqual({ ...stored('accounts').account, journalName: 'journal-a1' });
  expect(await readOwner(own)).toMatchObject({ userId: 'u1', serverUrl: 'https://journal.example.com' });
  expect(await readOwner(apart)).toBeNull();

  const moved = [
    'editor-drafts',
    'dashboard-unit',
    'figures-period',
    'figures-currency',
    'feed-scope',
    'unreadable-seen',
  ];
  for (const key of moved) expect([key, own.localValues.get(key)]).toEqual([key, stored(key)]);
  expect(own.localValues.get('trade-drafts')).toEqual([
    { source: 'active', values: stored('trade-drafts')[0][1] },
  ]);

  const personal = [...moved, 'trade-drafts', 'settings', 'ladder-templates', 'accounts'];
  for (const [key, text] of Object.entries(device.preferences))
    expect([key, preferenceStorage().getString(key)]).toEqual([
      key,
      personal.includes(key) ? undefined : text,
    ]);
  for (const [name, entries] of Object.entries(device.journals))
    expect(await journalNamed(name).store.get(Object.keys(entries))).toEqual(Object.values(entries));
}

test('a migration that is cut short at any write is finished by the next start', async () => {
  let writes = 0;
  for (let isCutShort = true; isCutShort; writes++) {
    await installRelease1();
    mockDisk.writesLeft = writes;
    isCutShort = await migrateFromRelease1().then(
      () => false,
      () => true,
    );
    mockDisk.writesLeft = Infinity;
    await migrateFromRelease1();
    await expectMigratedWhole();
  }
  expect(writes).toBeGreaterThan(20);
});

test('an unreadable setting or template costs only itself, and a default does not become a choice', async () => {
  await installRelease1({
    settings: { accountSize: '25000', currency: 'euros!', defaultRiskPct: '1', theme: 'sepia' },
    'ladder-templates': [{ name: 'Broken' }, ...stored('ladder-templates')],
  });
  await migrateFromRelease1();
  expect(chosenSettingsOf(own)).toEqual({ accountSize: '25000', currency: 'USD' });
  expect(templatesOf(own)).toEqual(stored('ladder-templates'));
});

test('a draft follows its trade, and a signed-out journal’s unsent trades will be asked about', async () => {
  await installRelease1({
    accounts: { ...stored('accounts'), account: null },
    'trade-drafts': [['apart', { stop: '49' }]],
  });
  await migrateFromRelease1();
  expect(apart.localValues.get('trade-drafts')).toEqual([{ source: 'apart', values: { stop: '49' } }]);
  expect(own.localValues.get('trade-drafts')).toBeUndefined();
  await own.loadOpenTrades();
  expect(await looseTradeIds(own)).toContain('planned');
});

test('a release 1 device opens its account’s journal, with its draft', async () => {
  await installRelease1();
  await renderApp('/');
  expect(await screen.findByText('MSFT')).toBeOnTheScreen();
  expect(screen.getByText('SHIB')).toBeOnTheScreen();
  await expectMigratedWhole();

  await act(async () => fireEvent.press(screen.getByTestId('new-plan')));
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
});
