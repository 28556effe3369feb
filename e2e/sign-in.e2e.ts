import { backupOf, plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import { openMailbox } from '../api/src/testing/mailbox';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectGone,
  expectText,
  expectVisible,
  tab,
} from './support';
import {
  NO_RATE_LIMIT,
  dialog,
  enterPrintedCode,
  expectSynced,
  openSignIn,
  setHandle,
  signIn,
  syncNow,
} from './support/account';
import { addAuthenticator } from './support/authenticator';
import { test } from './support/test';

const journal = backupOf(plannedTrade());
const env = NO_RATE_LIMIT;

async function expectPlans(page, expected) {
  await page.bringToFront();
  await tab(page, 'Plans').click();
  await expectVisible(
    expected ? byId(page, 'trade-row').filter({ hasText: expected }) : byText(page, 'No plans yet'),
  );
}

async function signOut(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expectGone(button(page, 'Sign out'));
}

/** Opens the passkey page from `opener`, and presses `choice` there with an authenticator that holds `passkeys`. */
async function onPasskeyPage(page, opener, choice, passkeys) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await button(popup, choice).waitFor();
  const { devtools, authenticatorId } = await addAuthenticator(popup);
  for (const credential of passkeys)
    await devtools.send('WebAuthn.addCredential', { authenticatorId, credential });
  devtools.on('WebAuthn.credentialAdded', ({ credential }) => passkeys.push(credential));
  await Promise.all([popup.waitForEvent('close'), button(popup, choice).click({ noWaitAfter: true })]);
}

test('a code sent by mail outlasts a restart, signs in, returns to Settings and starts the first sync', async ({
  serve,
  openApp,
}) => {
  const mailbox = await openMailbox();
  const server = await serve({ env: { ...env, SMTP_URL: mailbox.url } });
  for (const phone of [{ journal }, {}]) {
    const { page } = await openApp({ server, ...phone });
    await openSignIn(page);
    await byId(page, 'sign-in-email').fill('not an address');
    await button(page, 'Send code').click();
    await expectVisible(byText(page, /^Enter an e-mail address/));
    await expectAccessible(page);
    await byId(page, 'sign-in-email').fill(' Trader@Example.com ');
    await button(page, 'Send code').click();

    await byId(page, 'sign-in-code').waitFor();
    // As when the system ends the app while its user fetches the code.
    await page.goto(phone.journal ? '/' : '/sign-in');
    await expectVisible(byText(page, /^Sent to trader@example\.com/));
    const code = mailbox.lastCode();
    await byId(page, 'sign-in-code').fill(code === '000000' ? '000001' : '000000');
    await button(page, 'Sign in').click();
    await expectVisible(byText(page, /^That code is wrong/));
    await byId(page, 'sign-in-code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await button(page, 'Sign in').click();
    if (phone.journal) await button(dialog(page), 'Add to my account').click();

    await expectSynced(page);
    expect(new URL(page.url()).pathname).toBe('/settings');
    await expectAccessible(page);
    await expectPlans(page, 'AAPL');
  }
});

test('a closed server says so, and a long wait is given as it is', async ({ serve, openApp }) => {
  const server = await serve({ env: { ...env, SIGN_UP: 'closed' } });
  const { page } = await openApp({ server, path: '/sign-in' });
  await expectVisible(byText(page, /^This server takes no new accounts/));
  await enterPrintedCode(page, server, 'new@example.com');
  await expectVisible(byText(page, /^This server does not let you make an account/));

  for (let asked = 0; asked < 5; asked++) {
    await page.request.post('/auth/email-code', { data: { email: 'new@example.com' } });
  }
  await button(page, 'Change e-mail').click();
  await button(page, 'Send code').click();
  await expectVisible(byText(page, /^Too many tries\. Try again in (59|60) minutes/));
});

test('a passkey makes an account, which signs in on another device and adds an address', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env });
  const passkeys = [];
  const { page } = await openApp({ server, journal });
  await openSignIn(page);
  await onPasskeyPage(page, button(page, 'Use a passkey'), 'Cancel', passkeys);
  await onPasskeyPage(page, button(page, 'Use a passkey'), 'Create a new account', passkeys);
  await button(dialog(page), 'Add to my account').click();
  await button(byId(page, 'toast'), 'Add e-mail').click();
  await expectVisible(byId(page, 'add-email-screen'));
  await button(page, 'Back').click();
  await expectSynced(page);

  const other = (await openApp({ server })).page;
  await openSignIn(other);
  await onPasskeyPage(other, button(other, 'Use a passkey'), 'Use my passkey', passkeys);
  await expectSynced(other);
  await expectPlans(other, 'AAPL');

  await button(page, 'Add an e-mail address').click();
  await expectAccessible(page);
  await enterPrintedCode(page, server, 'later@example.com', 'Add address');
  await expectVisible(byText(page, /^later@example\.com on /));
  await expectGone(byId(page, 'add-email-offer'));
  await signOut(other);
  await signIn(other, server, 'later@example.com');
  await expectPlans(other, 'AAPL');
});

test('a passkey added to an e-mail account signs in to that account', async ({ serve, openApp }) => {
  const server = await serve({ env });
  const passkeys = [];
  const { page } = await openApp({ server });
  await signIn(page, server, 'trader@example.com');
  await onPasskeyPage(page, button(page, /^Add a passkey/), 'Create a passkey', passkeys);
  await expectVisible(byText(page, '1 added'));
  await signOut(page);
  await openSignIn(page);
  await onPasskeyPage(page, button(page, 'Use a passkey'), 'Use my passkey', passkeys);
  await expectVisible(byText(page, /^trader@example\.com on /));
});

test('each account has its own journal, and trades kept apart can be opened again', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env });
  const { page } = await openApp({ server, journal });
  await signIn(page, server, 'first@example.com', 'Keep apart');
  await setHandle(page, 'Taken');
  await expectGone(byId(page, 'handle'));
  await expectPlans(page, null);
  await signOut(page);
  await button(page, /^Open the trades kept apart/).click();
  await expectPlans(page, 'AAPL');

  await signIn(page, server, 'first@example.com', 'Add to my account');
  await signOut(page);
  await expectPlans(page, 'AAPL');
  await signIn(page, server, 'second@example.com');
  await expectPlans(page, null);
  await tab(page, 'Settings').click();
  await setHandle(page, '@taken');
  await expectVisible(byText(page, 'Another trader has that handle.'));
});

test('a 401 returns to Sign-in, with the journal intact', async ({ serve, openApp }) => {
  const server = await serve({ env });
  const { page } = await openApp({ server, journal });
  const pushed = page.waitForRequest(/\/sync\/push/);
  await signIn(page, server, 'trader@example.com', 'Add to my account');
  const { authorization } = await (await pushed).allHeaders();
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });

  await byId(page, 'sync-status').click();
  await expectVisible(byText(page, 'Your session has ended'));
  await enterPrintedCode(page, server, 'trader@example.com');
  await expectSynced(page);
  await expectPlans(page, 'AAPL');
});

test('deleting local data signs every tab out, and deletes nothing on the server', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env });
  const { page, context } = await openApp({ server, journal });
  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  // A tab that starts while a code is awaited opens on the code step.
  await expectVisible(byId(secondTab, 'settings-screen'));
  await page.bringToFront();
  await signIn(page, server, 'trader@example.com', 'Add to my account');
  await expectSynced(secondTab);

  await button(page, 'Delete all local data').click();
  await button(dialog(page), 'Delete everything').click();
  await expectGone(button(secondTab, 'Sign out'));
  await expectPlans(secondTab, null);
  await expectPlans(page, null);

  await signIn(page, server, 'trader@example.com');
  await expectPlans(page, 'AAPL');
  await expectPlans(secondTab, 'AAPL');
});

test('deleting the account empties the server, and leaves the trades on the device', async ({
  serve,
  openApp,
}) => {
  const server = await serve({ env });
  const { page } = await openApp({ server, journal });
  await signIn(page, server, 'trader@example.com', 'Add to my account');
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await expectText(byId(page, 'toast'), /Account deleted/);
  await expectPlans(page, 'AAPL');

  const other = (await openApp({ server })).page;
  await signIn(other, server, 'trader@example.com');
  await syncNow(other);
  await expectPlans(other, null);
});
