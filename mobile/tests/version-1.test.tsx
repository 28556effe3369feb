import path from 'node:path';
import { getMockContext, screen } from 'expo-router/testing-library';
import { currentJournal, loadJournal } from '@/storage/current-journal';
import { definePreference } from '@/storage/preferences';
import device from '../../fixtures/v1/device.json';
import { renderApp } from './support/render-app';

// Preferences are read as their modules load, so the fixture's must be stored before that.
jest.mock('@/storage/preferences', () => {
  const actual = jest.requireActual('@/storage/preferences');
  const { preferences } = require('../../fixtures/v1/device.json');
  for (const [key, text] of Object.entries(preferences)) actual.preferenceStorage.set(key, text);
  return { ...actual, definePreference: jest.fn(actual.definePreference) };
});

test('a version 1 device opens its account’s journal, and keeps every preference', async () => {
  await currentJournal().store.update([], () => Object.entries(device.journals['journal-a1']));
  loadJournal();
  await renderApp('/');
  expect(await screen.findByText('MSFT')).toBeOnTheScreen();
  expect(screen.getByText('SHIB')).toBeOnTheScreen();

  // The other screens define their preferences when they are first opened.
  const routes = getMockContext(path.join(__dirname, '../src/app'));
  routes.keys().forEach((route) => routes(route));
  const { calls, results } = definePreference.mock;
  const read = Object.fromEntries(calls.map(([key], at) => [key, results[at].value.get()]));
  expect(read.settings).toEqual({
    accountSize: '12500.5',
    currency: 'EUR',
    defaultRiskPct: '0.75',
    theme: 'dark',
  });
  expect(read['current-journal']).toBe('journal-a1');
  for (const [key, text] of Object.entries(device.preferences))
    expect(read).toHaveProperty([key], JSON.parse(text));
});
