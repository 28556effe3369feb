import path from 'node:path';
import { act, fireEvent, getMockContext, screen } from 'expo-router/testing-library';
import { Accounts } from '@/api/account/accounts';
import { openKeyValueStore } from '@/platform/key-value-store';
import { journalNamed } from '@/storage/device-journals';
import { savedTemplates } from '@/storage/saved-templates';
import { changeSettings, isAccountSizeChosen, settings } from '@/storage/settings';
import { currentJournal } from '@/storage/current-journal';
import { renderApp } from './support/render-app';

jest.mock('@/platform/key-value-store', () => {
  const actual = jest.requireActual('@/platform/key-value-store');
  return { ...actual, openKeyValueStore: jest.fn(actual.openKeyValueStore) };
});
const startSync = jest.spyOn(Accounts.prototype, 'start');

test('importing every screen opens no journal and starts no sync', () => {
  const routes = getMockContext(path.join(__dirname, '../src/app'));
  routes.keys().forEach((route) => routes(route));
  expect(openKeyValueStore).not.toHaveBeenCalled();
  expect(startSync).not.toHaveBeenCalled();
});

test('a start that storage refuses says so, and can be tried again', async () => {
  const scan = jest.spyOn(journalNamed('journal').store, 'scan').mockRejectedValue(new Error('Refused'));
  await renderApp();
  await screen.findByText('The journal could not be opened');
  expect(startSync).not.toHaveBeenCalled();

  scan.mockRestore();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  await screen.findByText('No plans yet');
  expect(screen).toHavePathname('/');
  expect(startSync).toHaveBeenCalledTimes(1);
});

test('a stored setting that is not understood leaves its neighbours, and is itself kept', async () => {
  expect(isAccountSizeChosen()).toBe(false);
  await changeSettings({ accountSize: '25000', defaultRiskPct: '2' });
  await currentJournal().sharedValues.set('setting:defaultRiskPct', { byAssetClass: {} });
  await changeSettings({ currency: 'EUR' });

  expect(settings.get()).toMatchObject({ accountSize: '25000', currency: 'EUR', defaultRiskPct: '1' });
  expect(isAccountSizeChosen()).toBe(true);
  expect(currentJournal().sharedValues.get('setting:defaultRiskPct')).toEqual({ byAssetClass: {} });
});

test('templates keep their order, and one from a newer app outlives a change to the others', async () => {
  const template = (name, isDefault = false) => ({ name, shape: [{ r: '2', weightPct: '100' }], isDefault });
  await currentJournal().sharedValues.set('template:later', { name: 'Later', curve: 'log' });
  await savedTemplates.set([template('Zig'), template('Mid'), template('Ace', true)]);
  await savedTemplates.set([template('Zig', true), template('Ace')]);

  expect(savedTemplates.get()).toEqual([template('Zig', true), template('Ace')]);
  expect(currentJournal().sharedValues.get('template:later')).toEqual({ name: 'Later', curve: 'log' });
});
