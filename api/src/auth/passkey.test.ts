import { PASSKEY_PAGE_PATH } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../durations';
import { caller, signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { testServer } from '../testing/test-server';
import { issueGrant } from './passkey-grants';

// WebAuthn itself runs in e2e/passkey-page.e2e.ts. The PKCE pair is the example of RFC 7636.
const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const codeChallenge = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const passkey = { id: 'credential', public_key: 'key', counter: 0 };
const PUBLIC_URL = 'https://journal.example.com';

const queryFor = (redirect_uri) => ({
  redirect_uri,
  state: '<script>state</script>',
  code_challenge: codeChallenge,
});
const openPage = (server, returnTo, headers = {}) =>
  server.app.inject({ url: PASSKEY_PAGE_PATH, query: queryFor(returnTo), headers });

describe('the passkey page', () => {
  it.each([
    ['tradeplanningjournal://sign-in', 200],
    [`${PUBLIC_URL}/settings`, 200],
    ['https://app.example.com/sign-in', 200],
    [`${PUBLIC_URL}/sign-in/`, 400],
    [`${PUBLIC_URL}/sign-in?next=1`, 400],
    [`${PUBLIC_URL}.example.net/sign-in`, 400],
    ['http://localhost:8081/sign-in', 400],
    ['javascript://localhost/sign-in', 400],
  ])('answers a return to %s with %i, and echoes nothing', async (returnTo, status) => {
    const server = await testServer('SQLite', { PUBLIC_URL, APP_ORIGINS: 'https://app.example.com' });
    const page = await openPage(server, returnTo);
    expect(page.statusCode).toBe(status);
    expect(page.body.includes('<script>')).toBe(status === 200);
    expect(page.body).not.toContain('state</script>');
  });

  it('on a private server, returns to any local port and moves from 127.0.0.1 to localhost', async () => {
    const server = await testServer('SQLite');
    const returnTo = 'http://localhost:8081/sign-in';
    expect((await openPage(server, returnTo)).statusCode).toBe(200);
    const moved = await openPage(server, returnTo, { host: '127.0.0.1:8080' });
    expect(moved.headers.location).toMatch(/^http:\/\/localhost:8080\/auth\/passkey\/page\?/);
  });

  it.each([
    { HOST: '0.0.0.0' },
    { PUBLIC_URL: 'http://journal.example.com' },
    { PUBLIC_URL: 'https://192.0.2.1' },
  ])('says that passkeys are off under %j', async (env) => {
    const server = await testServer('SQLite', env);
    const call = caller(server, { host: 'journal.example.com' });
    expect((await call('GET', '/auth/methods')).body.passkey).toBe(false);
    const page = await openPage(server, 'tradeplanningjournal://sign-in', { host: 'journal.example.com' });
    expect(page.body).toContain('PUBLIC_URL');
  });

  it('works on localhost when the server also listens to the network', async () => {
    const server = await testServer('SQLite', { HOST: '0.0.0.0' });
    expect((await openPage(server, 'http://localhost/sign-in', { host: 'localhost' })).statusCode).toBe(200);
  });

  it('refuses a credential that is not one', async () => {
    const call = caller(await testServer('SQLite'));
    for (const kind of ['sign-in', 'sign-up']) {
      const query = queryFor('tradeplanningjournal://sign-in');
      const { challenge } = (await call('POST', '/auth/passkey/begin', { kind, query })).body;
      const reply = await call('POST', '/auth/passkey/finish', { challenge, credential: { id: 'x' } });
      expect(reply.body.error.code).toBe('sign_in_failed');
    }
  });
});

describe.each(engines)("the page's code on %s", (engine) => {
  it('works once, for two minutes, and only with its verifier', async () => {
    const server = await testServer(engine);
    const { userId } = await signIn(server, 'owner');
    const grant = () => issueGrant(server, codeChallenge, { kind: 'sign-in', userId });
    const redeem = (code, verifier = codeVerifier) =>
      caller(server)('POST', '/auth/passkey', { code, codeVerifier: verifier });

    const code = await grant();
    expect((await redeem(code)).body.userId).toBe(userId);
    expect((await redeem(code)).status).toBe(400);
    expect((await redeem(await grant(), 'x'.repeat(43))).status).toBe(400);
    const late = await grant();
    server.skipAhead(2 * MINUTE);
    expect((await redeem(late)).status).toBe(400);
  });

  it("never takes over another account's passkey, nor serves another purpose", async () => {
    const server = await testServer(engine);
    const [owner, other] = [await signIn(server, 'owner'), await signIn(server, 'other')];
    const redeem = async ({ call }, path, proof) =>
      call('POST', path, { code: await issueGrant(server, codeChallenge, proof), codeVerifier });

    expect((await redeem(owner, '/account/passkeys', { kind: 'add', passkey })).body.passkeyCount).toBe(1);
    for (const [path, proof] of [
      ['/account/passkeys', { kind: 'add', passkey }],
      ['/auth/passkey', { kind: 'sign-up', passkey, handle: 'newcomer' }],
      ['/auth/passkey', { kind: 'add', passkey: { ...passkey, id: 'new' } }],
      ['/account/passkeys', { kind: 'sign-in', userId: owner.userId }],
    ]) {
      expect((await redeem(other, path, proof)).body.error.code).toBe('sign_in_failed');
    }
    expect(await server.db.selectFrom('passkeys').select('user_id').execute()).toEqual([
      { user_id: owner.userId },
    ]);
    expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(2);
  });
});
