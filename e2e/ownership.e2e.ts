import { activate, closeTrade } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  eventually,
  expectAccessible,
  expectGone,
  expectText,
  expectValue,
  expectVisible,
  tab,
} from './support';
import {
  NO_RATE_LIMIT,
  dialog,
  enterPrintedCode,
  expectSynced,
  openSignIn,
  signIn,
  storedText,
} from './support/account';
import { test } from './support/test';

async function signOut(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expectVisible(byId(page, 'journal-owner'));
}

/** All that the journals whose names start like this hold, as one text. */
async function storedIn(page, prefix) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const journals = origins[0].indexedDB.filter(({ name }) => name.startsWith(prefix));
  expect(journals).not.toEqual([]);
  return JSON.stringify(journals);
}

async function typePlan(page, ticker) {
  await page.goto('/editor');
  const plan = { ticker, entry: '50', stop: '48', 'target-price-0': '54' };
  for (const [field, text] of Object.entries(plan)) await byId(page, field).fill(text);
}

test('the next person gets nothing of the last, in any tab, and is asked about a plan made in between', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env: NO_RATE_LIMIT });
  const closed = plannedTrade().run(activate(), closeTrade({ price: '54', note: 'Done' }));
  const { page, context } = await openApp({ server, journal: backupOf(closed), path: '/history' });
  await button(page, 'Loss').click();
  await tab(page, 'Settings').click();
  await button(page, /^Account size/).click();
  await byId(page, 'account-size').fill('25000');
  await button(page, 'Save').click();
  await signIn(page, server, 'first@example.com', 'Add to my account');
  await expectText(byId(page, 'sync-status'), /Last synced/);

  const secondDevice = (await openApp({ server })).page;
  await signIn(secondDevice, server, 'first@example.com');
  await expectVisible(byText(secondDevice, '$25,000.00'));

  await signOut(page);
  await expectText(byId(page, 'journal-owner'), /belongs to first@example\.com/);
  await typePlan(page, 'LOOSE');
  await byId(page, 'save-plan').click();
  await expectText(byId(page, 'trade-state'), 'Planned');
  const otherTab = await context.newPage();
  await typePlan(otherTab, 'SECRET');
  await eventually(async () => expect(await storedText(otherTab)).toContain('SECRET'));

  await page.bringToFront();
  await page.goto('/history');
  await byId(page, 'history-ticker').fill('AAP');
  await openSignIn(page);
  await enterPrintedCode(page, server, 'second@example.com');
  await expectVisible(byText(page, 'Add the trade made while signed out to your account?'));
  await button(dialog(page), 'Add to my account').click();
  await expectSynced(page);
  await expectVisible(byText(page, '$10,000.00'));
  await tab(page, 'History').click();
  await expectVisible(byText(page, 'Closed trades will appear here.'));
  expect(await storedIn(page, 'journal-')).not.toMatch(/AAPL|history-filter|SECRET|setting:/);
  expect(
    await page.getByTestId('history-ticker').evaluateAll((fields) => fields.map(({ value }) => value)),
  ).not.toContain('AAP');
  await tab(page, 'Plans').click();
  await expectVisible(byText(page, 'LOOSE'));
  await expectValue(byId(otherTab, 'ticker'), '');
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'ticker'), '');
  await otherTab.close();

  await page.goto('/');
  await signOut(page);
  await signIn(page, server, 'first@example.com');
  await tab(page, 'History').click();
  await button(page, 'Loss').click();
  await expectVisible(byText(page, 'AAPL'));
  await tab(page, 'Plans').click();
  await expectGone(byText(page, 'LOOSE'));
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'ticker'), 'SECRET');
});

test('the status and Delete account say when the server cannot be read, and which side to update', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env: NO_RATE_LIMIT });
  const { page, context } = await openApp({ server });
  await signIn(page, server, 'trader@example.com');
  await context.setOffline(true);
  await expectText(byId(page, 'sync-status'), /Offline.*Last synced/);
  await context.setOffline(false);
  await expectSynced(page);

  const error = { code: 'app_outdated', message: 'Update the app.' };
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 426, json: { error } }));
  await byId(page, 'sync-status').click();
  await expectText(byId(page, 'version-mismatch'), /Update the app to sync/);
  await expectText(byId(page, 'sync-status'), /Not synced/);

  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await expectVisible(byText(page, 'Your trades could not be downloaded'));
  await button(dialog(page), 'Keep my account').click();
  await page.unrouteAll();
  await byId(page, 'sync-status').click();
  await expectSynced(page);
  await expectGone(byId(page, 'version-mismatch'));
});

test('a browser that may erase the journal leads to installing or sync, and says when it was exported', async ({
  openApp,
}) => {
  const asSafari = (page) =>
    page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }));
  const { page } = await openApp({ journal: backupOf(plannedTrade()), prepare: asSafari });
  await expectText(byId(page, 'keep-safe'), /7 days without a visit.*Not exported yet/);
  await byId(page, 'keep-safe').click();
  await expectVisible(byText(page, /Add to Home Screen.*export here and import there/));
  await expectAccessible(page);
  await Promise.all([page.waitForEvent('download'), button(page, /^Export a copy/).click()]);
  await expectText(button(page, /^Export a copy/), /Last exported/);

  await button(page, 'Remind me in a month').click();
  await expectGone(byId(page, 'keep-safe'));
  await page.goto('/settings');
  await expectVisible(byId(page, 'keep-safe'));

  const persistent = (page) => page.addInitScript(() => (navigator.storage.persisted = async () => true));
  const safe = (await openApp({ prepare: persistent })).page;
  await expectVisible(byText(safe, 'No plans yet'));
  expect(await byId(safe, 'keep-safe').count()).toBe(0);
});
