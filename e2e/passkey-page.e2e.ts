import { createHash, randomBytes } from 'node:crypto';
import { PASSKEY_PAGE_PATH } from '@journal/core';
import { expect } from 'vitest';
import { caller, traderAt } from '../api/src/testing/client';
import { button, eventually, expectAccessible, expectText } from './support';
import { addAuthenticator } from './support/authenticator';
import { test } from './support/test';

/** A device with a platform authenticator. The test plays the app's part: PKCE, and redeeming the code. */
async function openDevice(openApp, server, options = {}) {
  const { page } = await openApp({
    ...options,
    path: '/healthz',
    prepare: (page) => page.route('**/sign-in?*', (route) => route.fulfill({ body: 'Back in the app' })),
  });
  const { devtools, authenticatorId } = await addAuthenticator(page);

  async function press(name, query = {}) {
    const codeVerifier = randomBytes(32).toString('base64url');
    const code_challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const search = new URLSearchParams({
      redirect_uri: `${server.url}/sign-in`,
      state: 'a&b',
      code_challenge,
      ...query,
    });
    await page.goto(`${PASSKEY_PAGE_PATH}?${search}`);
    await expectAccessible(page);
    await button(page, name).click();
    return codeVerifier;
  }

  async function grantFrom(name, query = {}) {
    const codeVerifier = await press(name, query);
    await page.waitForURL('**/sign-in?*');
    const { state, ...result } = Object.fromEntries(new URL(page.url()).searchParams);
    expect(state).toBe('a&b');
    return { ...result, codeVerifier };
  }

  const authenticator = (method, params = {}) =>
    devtools.send(`WebAuthn.${method}`, { authenticatorId, ...params });
  return { page, press, grantFrom, authenticator };
}

const redeem = async (server, grant) => (await caller(server.url)('POST', '/auth/passkey', grant)).body;

test('a passkey makes an account and signs in to it, until the account is deleted', async ({
  openApp,
  server,
}) => {
  const { page, press, grantFrom } = await openDevice(openApp, server);
  const created = await redeem(server, await grantFrom('Create a new account'));
  expect(created).toMatchObject({ email: null, passkeyCount: 1 });

  const again = await redeem(server, await grantFrom('Use my passkey'));
  expect(again).toEqual({ ...created, token: expect.not.stringMatching(created.token) });

  await traderAt(server.url, again).call('DELETE', '/account');
  await press('Use my passkey');
  await expectText(page.getByRole('alert'), 'That passkey belongs to no account on this server.');
});

test('a passkey added to an e-mail account signs in to that account', async ({ openApp, server }) => {
  const email = 'trader@example.com';
  await caller(server.url)('POST', '/auth/email-code', { email });
  const code = await eventually(() => /trader@example\.com: (\d+)/.exec(server.output())[1]);
  const { body: session } = await caller(server.url)('POST', '/auth/verify', { email, code });

  const { grantFrom } = await openDevice(openApp, server, { colorScheme: 'dark' });
  const grant = await grantFrom('Create a passkey', { mode: 'add', login_hint: session.handle });
  expect(
    (await traderAt(server.url, session).call('POST', '/account/passkeys', grant)).body.passkeyCount,
  ).toBe(1);
  expect(await redeem(server, await grantFrom('Use my passkey'))).toMatchObject({
    userId: session.userId,
    email,
  });
});

test('a copy of a passkey whose counter runs behind is refused', async ({ openApp, server }) => {
  const { page, press, grantFrom, authenticator } = await openDevice(openApp, server);
  await redeem(server, await grantFrom('Create a new account'));
  const { credentials } = await authenticator('getCredentials');
  await grantFrom('Use my passkey');

  await authenticator('clearCredentials');
  await authenticator('addCredential', { credential: credentials[0] });
  await press('Use my passkey');
  await expectText(page.getByRole('alert'), 'The passkey was not accepted. Try again.');
});

test('with no passkey the page says so, and Cancel returns to the app', async ({ openApp, server }) => {
  const { page, press, grantFrom } = await openDevice(openApp, server, { width: 320 });
  await press('Use my passkey');
  await expectText(page.getByRole('alert'), 'No passkey was used. You can try again.');
  expect(await grantFrom('Cancel')).toMatchObject({ error: 'access_denied' });
});
