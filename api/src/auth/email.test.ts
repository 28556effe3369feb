import { EMAIL_CODE } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { sweepExpired } from '../db/sweep';
import { DAY, HOUR, MINUTE } from '../durations';
import { caller, signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { openMailbox } from '../testing/mailbox';
import { testServer } from '../testing/test-server';
import { requiresTls } from './mail';

const email = 'trader@example.com';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const ask = (server, address = email) => caller(server)('POST', '/auth/email-code', { email: address });
const verify = (server, code, address = email) =>
  caller(server)('POST', '/auth/verify', { email: address, code });

async function printedCode(server) {
  await ask(server);
  return server.printed.at(-1).slice(-EMAIL_CODE.digits);
}

describe.each(engines)('e-mail sign-in on %s', (engine) => {
  it('mails a code that signs in once, however the address and code are typed', async () => {
    const mailbox = await openMailbox();
    const server = await testServer(engine, { SMTP_URL: mailbox.url });
    expect((await ask(server, ' Trader@Example.com ')).body).toEqual({ delivery: 'mail' });
    expect(mailbox.messages).toMatchObject([{ to: [email] }]);

    const code = mailbox.lastCode();
    const { body: session } = await verify(server, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(session).toMatchObject({
      email,
      passkeyCount: 0,
      handle: expect.stringMatching(/^trader_[0-9a-f]{10}$/),
    });
    expect((await verify(server, code)).body.error.code).toBe('sign_in_failed');

    expect((await ask(server)).body).toEqual({ delivery: 'mail' });
    expect((await verify(server, mailbox.lastCode())).body).toEqual({
      ...session,
      token: expect.any(String),
    });
    expect(server.printed).toEqual([]);
  });

  it('takes no code that is expired, replaced or meant for another address', async () => {
    const server = await testServer(engine);
    const expired = await printedCode(server);
    server.skipAhead(EMAIL_CODE.minutes * MINUTE);
    expect((await verify(server, expired)).status).toBe(400);

    const replaced = await printedCode(server);
    const current = await printedCode(server);
    expect((await verify(server, replaced)).status).toBe(400);
    expect((await verify(server, current, 'other@example.com')).status).toBe(400);
    expect((await verify(server, current)).status).toBe(200);
  });

  it('shares codes and tries between instances, and lets one of two racers in', async () => {
    const first = await testServer(engine);
    const servers = [first, await testServer(engine, first.env)];
    const guess = (count, code) =>
      Promise.all(Array.from({ length: count }, (_, index) => verify(servers[index % 2], code)));

    const spent = await printedCode(first);
    await guess(EMAIL_CODE.tries, otherThan(spent));
    expect((await verify(first, spent)).status).toBe(400);

    const fresh = await printedCode(first);
    await guess(EMAIL_CODE.tries - 2, otherThan(fresh));
    expect((await guess(2, fresh)).map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('bounds the codes sent to an address in an hour, and the guesses at it in a day', async () => {
    const server = await testServer(engine, { RATE_LIMIT: '0' });
    for (let round = 0; round < 5; round++) {
      const wrong = otherThan(await printedCode(server));
      for (let tries = 0; tries < EMAIL_CODE.tries; tries++) await verify(server, wrong);
    }
    const refusal = await ask(server);
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(3000);

    server.skipAhead(HOUR);
    expect((await verify(server, await printedCode(server))).status).toBe(429);
    server.skipAhead(DAY);
    expect((await verify(server, await printedCode(server))).status).toBe(200);
  });

  it('answers alike whether or not the address has an account', async () => {
    const server = await testServer(engine);
    await signIn(server, 'known');
    const answers = [];
    for (const address of ['known@example.com', 'unknown@example.com']) {
      const replies = [await verify(server, '123456', address), await ask(server, address)];
      answers.push(replies.map(({ status, body }) => [status, body]));
    }
    expect(answers[0]).toEqual(answers[1]);
  });

  it('stores neither codes nor tokens, and sweeps what has lapsed', async () => {
    const server = await testServer(engine, { RATE_LIMIT: '0' });
    const { token } = (await verify(server, await printedCode(server))).body;
    const code = await printedCode(server);
    const read = () =>
      Promise.all(
        ['tickets', 'sessions', 'counters'].map((table) => server.db.selectFrom(table).selectAll().execute()),
      );
    await sweepExpired(server);
    const rows = (await read()).flat();
    expect(rows).toHaveLength(3);
    const stored = JSON.stringify(rows.map((row) => ({ ...row, expires_at: null })));
    for (const secret of [token, code, email]) expect(stored).not.toContain(secret);

    server.skipAhead(200 * DAY);
    await sweepExpired(server);
    expect(await read()).toEqual([[], [], []]);
  });
});

describe('delivery', () => {
  it.each([
    ['listens on every address', { HOST: '0.0.0.0' }, {}],
    ['has a public address', { PUBLIC_URL: 'https://journal.example.com' }, {}],
    ['trusts a proxy', { TRUST_PROXY: 'loopback' }, {}],
    ['is reached through a proxy', {}, { 'x-forwarded-for': '203.0.113.9' }],
    ['is reached by another name', {}, { host: 'journal.example.com' }],
  ])('is off, with no SMTP_URL, when the server %s', async (_, env, headers) => {
    for (const demo of [false, true]) {
      const server = await testServer('SQLite', env, { demo });
      const call = caller(server, headers);
      expect((await call('GET', '/auth/methods')).body.email).toBe('off');
      expect((await call('POST', '/auth/email-code', { email })).body.error).toEqual({
        code: 'email_unavailable',
        message: expect.stringContaining('SMTP_URL'),
      });
      expect(server.printed.join()).not.toContain('Sign-in code');
    }
  });

  it('requires TLS of a relay on another machine, and sends nothing without it', async () => {
    expect(requiresTls('smtp://mail.example.com:587')).toBe(true);
    expect(requiresTls('smtp://mail.example.com?requireTLS=false')).toBe(false);
    const mailbox = await openMailbox();
    const server = await testServer('SQLite', { SMTP_URL: `${mailbox.url}?requireTLS=true` });
    expect((await ask(server)).body.error.code).toBe('email_failed');
    expect(mailbox.messages).toEqual([]);
  });

  it('says when the mail server is down, and logs neither address nor code', async () => {
    const mailbox = await openMailbox();
    await mailbox.close();
    const server = await testServer('SQLite', { SMTP_URL: mailbox.url });
    expect((await ask(server)).body.error.code).toBe('email_failed');
    expect(server.printed).toEqual([expect.stringContaining('SMTP_URL')]);
    expect(server.printed[0]).not.toMatch(/example\.com|code is/);
  });

  it.each(['refuse', 'hang before greeting', 'hang on the message'])(
    'says so when the mail server does "%s", and costs the user neither their code nor their hour',
    async (behaviour) => {
      const mailbox = await openMailbox();
      const patient = await testServer('SQLite', { SMTP_URL: mailbox.url });
      const server = await testServer('SQLite', { ...patient.env, MAIL_TIMEOUT_MS: '300' });
      await ask(patient);

      mailbox.behaviour = behaviour;
      for (const { status, body } of await Promise.all([
        ask(server),
        ask(server),
        ask(server),
        ask(server),
      ])) {
        expect([status, body.error.code]).toEqual([503, 'email_failed']);
      }
      expect(server.printed.join()).not.toMatch(/example\.com|code is/);
      expect((await ask(server)).body.error.code).toBe('email_failed');
      expect((await verify(server, mailbox.lastCode())).status).toBe(200);
    },
  );

  it.each(['trader', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (address) => {
      expect((await ask(await testServer('SQLite'), address)).body.error.field).toBe('email');
    },
  );
});
