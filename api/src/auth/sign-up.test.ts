import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { PASSKEY_PAGE_PATH } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../account/accounts';
import { caller, signIn, traderAt } from '../testing/client';
import { serveInProcess } from '../testing/command-line';
import { engines } from '../testing/databases';
import { openMailbox } from '../testing/mailbox';
import { testDatabase, testServer } from '../testing/test-server';
import { issueGrant } from './passkey-grants';
import { sha256 } from './secrets';
import { startSession } from './sessions';

const PUBLIC_URL = 'https://journal.example.com';

async function start(engine, env = {}, headers = {}) {
  const mailbox = await openMailbox();
  const server = await testServer(engine, { SMTP_URL: mailbox.url, RATE_LIMIT: '0', ...env });
  const call = caller(server, headers);
  async function proofOf(email) {
    await call('POST', '/auth/email-code', { email });
    return { email, code: mailbox.lastCode() };
  }
  const verify = async (email, more) => call('POST', '/auth/verify', { ...(await proofOf(email)), ...more });
  const passkeyAccount = async () =>
    traderAt(server, await startSession(server, await createAccount(server, {})));
  return { server, call, proofOf, verify, passkeyAccount };
}

describe.each(engines)('SIGN_UP on %s', (engine) => {
  it.each([
    ['unset, on its own machine', {}, {}, 'open'],
    ['unset, on every address', { HOST: '0.0.0.0' }, {}, 'closed'],
    ['unset, with a public address', { PUBLIC_URL }, {}, 'closed'],
    ['unset, through a proxy that no setting names', {}, { 'x-forwarded-for': '203.0.113.9' }, 'closed'],
    ['unset, from a public page through a proxy that adds no header', {}, { origin: PUBLIC_URL }, 'closed'],
    ['unset, from a page on its own machine', {}, { origin: 'http://localhost:8081' }, 'open'],
    ['open', { PUBLIC_URL, SIGN_UP: ' Open' }, {}, 'open'],
    ['closed', { SIGN_UP: 'closed' }, {}, 'closed'],
  ])('%s', async (_, env, headers, policy) => {
    const { server, call, verify } = await start(engine, env, headers);
    const { userId } = await signIn(server, 'known');
    expect((await call('GET', '/auth/methods')).body.signUp).toBe(policy);
    expect((await verify('known@example.com')).body.userId).toBe(userId);
    expect((await verify('new@example.com')).status).toBe(policy === 'open' ? 200 : 403);
    expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(
      policy === 'open' ? 2 : 1,
    );
  });

  it('admits the listed addresses and domains, and no lookalike', async () => {
    const { verify } = await start(engine, { SIGN_UP: 'Ana@example.com, example.org,@example.net,' });
    const admitted = ['ana@example.com', 'b@example.org', 'C@Example.net'];
    const refused = [
      'diana@example.com',
      'b@notexample.org',
      'b@sub.example.org',
      'b@example.org.example.com',
    ];
    for (const email of admitted) expect((await verify(email)).status).toBe(200);
    for (const email of refused) expect((await verify(email)).body.error.code).toBe('sign_up_closed');
  });

  it('tells nobody but the owner of an address whether it has an account', async () => {
    const { server, call } = await start(engine, { SIGN_UP: 'listed@example.com' });
    await signIn(server, 'known');
    const answers = [];
    for (const email of ['known@example.com', 'listed@example.com', 'stranger@example.com']) {
      const guess = await call('POST', '/auth/verify', { email, code: '123456' });
      const asked = await call('POST', '/auth/email-code', { email });
      answers.push([guess.status, guess.body, asked.status, asked.body]);
    }
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
  });

  it.each(['closed', 'example.com'])('%s makes no account from a passkey, at any step', async (SIGN_UP) => {
    const { server, call } = await start(engine, { SIGN_UP });
    const codeVerifier = 'v'.repeat(43);
    const query = {
      redirect_uri: 'tradeplanningjournal://sign-in',
      state: '',
      code_challenge: sha256(codeVerifier),
    };
    const page = await server.app.inject({ url: PASSKEY_PAGE_PATH, query });
    expect(page.body).toContain('Use my passkey');
    expect(page.body).not.toContain('Create a new account');
    expect((await call('POST', '/auth/passkey/begin', { kind: 'sign-up', query })).status).toBe(403);

    const passkey = { id: 'credential', public_key: 'key', counter: 0 };
    const code = await issueGrant(server, query.code_challenge, {
      kind: 'sign-up',
      passkey,
      handle: 'newcomer',
    });
    expect((await call('POST', '/auth/passkey', { code, codeVerifier })).status).toBe(403);
  });
});

it('with no SIGN_UP, makes no account through a proxy that adds no header but speaks HTTP/1.0', async () => {
  const { hostname, port } = new URL(await (await testServer('SQLite')).listen());
  const proxy = connect(Number(port), hostname);
  proxy.write(`GET /auth/methods HTTP/1.0\r\nHost: 127.0.0.1:${port}\r\n\r\n`);
  expect(await text(proxy)).toContain('"signUp":"closed"');
});

it('a public server with no SIGN_UP says at start how to admit accounts', async () => {
  const server = await serveInProcess({ ...(await testDatabase('SQLite')), PUBLIC_URL });
  await expect.poll(server.output).toMatch(/Only existing accounts can sign in.*SIGN_UP/);
});

describe.each(engines)('adding an e-mail address on %s', (engine) => {
  const email = 'later@example.com';

  it('takes its code, and then signs in to the same account where no new one may be made', async () => {
    const { proofOf, verify, passkeyAccount } = await start(engine, { SIGN_UP: 'closed' });
    const owner = await passkeyAccount();
    const add = (proof) => owner.call('POST', '/account/email', proof);
    const { code } = await proofOf('other@example.com');
    expect((await add({ email, code })).body.error.code).toBe('sign_in_failed');
    expect((await add(await proofOf(email))).body).toMatchObject({ userId: owner.userId, email });
    expect((await verify(email)).body.userId).toBe(owner.userId);
    expect((await add(await proofOf('other@example.com'))).body.error.code).toBe('limit_reached');
  });

  it("never takes another account's", async () => {
    const { server, proofOf, verify, passkeyAccount } = await start(engine);
    const [holder, other] = [await signIn(server, 'holder'), await passkeyAccount()];
    const refusal = await other.call('POST', '/account/email', await proofOf(holder.email));
    expect(refusal.body.error.code).toBe('email_taken');
    expect((await verify(holder.email)).body.userId).toBe(holder.userId);
  });

  it.each([
    ['the address', (db) => db.updateTable('users').set({ email: null })],
    ['the account', (db) => db.deleteFrom('users')],
  ])('leads back to the same id after a restore from before %s', async (_, forget) => {
    const { server, proofOf, verify, passkeyAccount } = await start(engine);
    const owner = await passkeyAccount();
    const { recoveryKey } = (await owner.call('POST', '/account/email', await proofOf(email))).body;
    await forget(server.db).execute();

    for (const [address, key] of [
      ['other@example.com', recoveryKey],
      ['third@example.com', `${owner.userId}.made-up`],
    ]) {
      const { status, body } = await verify(address, { recoveryKey: key });
      expect([status, body.userId === owner.userId]).toEqual([200, false]);
    }
    expect((await verify(email, { recoveryKey })).body).toMatchObject({
      userId: owner.userId,
      email,
      recoveryKey,
    });
  });
});
