import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';
import { eventually, expectText } from './assertions';
import { button, byId, tab } from './locators';
import type { Server } from './server';

/** For `serve`: many sign-ins from one address would otherwise meet the limit on them. */
export const NO_RATE_LIMIT = { RATE_LIMIT: '0' };

export const dialog = (page: Page): Locator => page.getByRole('alertdialog');

export const syncSwitch = (page: Page): Locator => page.getByRole('switch', { name: 'Sync', exact: true });

/** On the Sign-in screen of a server with no mail, which prints the code. */
export async function enterPrintedCode(
  page: Page,
  server: Server,
  email: string,
  submit = 'Sign in',
): Promise<void> {
  const printedBefore = server.output().length;
  await byId(page, 'sign-in-email').fill(email);
  await button(page, 'Send code').click();
  const code = await eventually(() => {
    const printed = /\b\d{6}\b/.exec(server.output().slice(printedBefore));
    assert.ok(printed, 'No code was printed');
    return printed[0];
  });
  await byId(page, 'sign-in-code').fill(code);
  await button(page, submit).click();
}

export async function openSignIn(page: Page): Promise<void> {
  await tab(page, 'Settings').click();
  await syncSwitch(page).click();
}

export function expectSynced(page: Page): Promise<void> {
  return expectText(byId(page, 'sync-status'), /Up to date/);
}

/** From any tab. `answer` is the button to press where the device has trades of its own. */
export async function signIn(page: Page, server: Server, email: string, answer?: string): Promise<void> {
  await openSignIn(page);
  await enterPrintedCode(page, server, email);
  if (answer) await button(dialog(page), answer).click();
  await expectSynced(page);
}

/** Leaves the app on the Settings tab. */
export async function syncNow(page: Page): Promise<void> {
  await tab(page, 'Settings').click();
  const pulled = page.waitForResponse(/\/sync\/pull/);
  await byId(page, 'sync-status').click();
  await pulled;
  await expectSynced(page);
}

export async function setHandle(page: Page, handle: string): Promise<void> {
  await button(page, /^Public handle/).click();
  await byId(page, 'handle').fill(handle);
  await button(page, 'Save').click();
}

/** Opens the Feed tab on "All public", freshly loaded. */
export async function openAllPublic(page: Page): Promise<void> {
  await tab(page, 'Feed').click();
  await page.getByRole('radio', { name: 'All public' }).click();
  const loaded = page.waitForResponse(/\/feed\?scope=all/);
  await button(page, 'Refresh').click();
  await loaded;
}

/** All that the page has in localStorage and IndexedDB, as one text. */
export async function storedText(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins).replaceAll('\\', '');
}
