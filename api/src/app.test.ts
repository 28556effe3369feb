import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { API_LIMITS } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';
import { caller, signIn } from './testing/client';
import { engines } from './testing/databases';
import { planned } from './testing/logs';
import { testDatabase, testServer } from './testing/test-server';

describe('settings', () => {
  it('default to loopback, and treat a blank as not set', () => {
    expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({ port: 8080, host: 'localhost' });
    expect(readSettings({ PORT: '0', PUBLIC_URL: 'https://Journal.example.com/' })).toMatchObject({
      port: 0,
      publicUrl: 'https://journal.example.com',
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://user:secret@localhost/db'],
    ['PUBLIC_URL', 'journal.example.com'],
    ['PUBLIC_URL', 'https://example.com/journal'],
    ['TRUST_PROXY', 'true'],
    ['SIGN_UP', 'opne'],
    ['SIGN_UP', 'open,example.com'],
    ['SIGN_UP', '*.example.com'],
    ['SMTP_URL', 'user:secret@localhost'],
    ['MAIL_TIMEOUT_MS', '0'],
  ])('name %s when it is %s, without repeating it', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: must(?!.*secret)`));
  });
});

describe('the web app', () => {
  const INLINE = 'document.title = "themed"';
  async function start() {
    const env = await testDatabase('SQLite');
    const WEB_DIR = join(env.DATA_DIR, 'web');
    const files = { 'index.html': `<script>${INLINE}</script>`, 'sw.js': '1', '_expo/static/entry.js': '2' };
    for (const [name, text] of Object.entries(files)) {
      mkdirSync(dirname(join(WEB_DIR, name)), { recursive: true });
      writeFileSync(join(WEB_DIR, name), text);
    }
    const { app } = await testServer('SQLite', { ...env, WEB_DIR, RATE_LIMIT: '2' });
    return (url, accept = '*/*') => app.inject({ url, headers: { accept } });
  }

  it('loads at every screen, the Feed included, and allows its own inline script alone', async () => {
    const get = await start();
    const hash = createHash('sha256').update(INLINE).digest('base64');
    for (const url of [
      '/',
      '/index.html',
      '/feed',
      '/feed?x=1',
      '/feed',
      '/trade/BRK.B',
      '/trader/someone',
    ]) {
      const page = await get(url, 'text/html,*/*;q=0.8');
      expect([page.statusCode, page.headers['cache-control']]).toEqual([200, 'no-cache']);
      expect(page.headers['content-security-policy']).toContain(`script-src 'self' 'sha256-${hash}';`);
    }
    expect((await get('/feed', 'application/json')).statusCode).toBe(401);
  });

  it('caches fingerprinted files alone, and serves nothing outside the build', async () => {
    const get = await start();
    expect((await get('/_expo/static/entry.js')).headers['cache-control']).toContain('immutable');
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
    expect((await get('/healthz')).headers['cache-control']).toBe('no-store');
    expect((await get('/_expo/static/old.js')).json().error.code).toBe('not_found');
    expect((await get('/..%2fjournal.sqlite')).json()).toHaveProperty('error');
  });
});

describe('refusals', () => {
  it.each([
    ['broken JSON', { url: '/auth/verify', body: '{"email":' }, 'invalid_request'],
    [
      'deep nesting',
      { url: '/auth/verify', body: '['.repeat(30_000) + ']'.repeat(30_000) },
      'invalid_request',
    ],
    ['a large body', { url: '/auth/verify', body: `"${'x'.repeat(API_LIMITS.bodyBytes)}"` }, 'too_large'],
    ['a broken URL', { url: '/follows/%zz' }, 'invalid_request'],
    ['an unknown route', { url: '/nowhere' }, 'not_found'],
  ])('put %s in the one envelope', async (_, request, code) => {
    const { app } = await testServer('SQLite');
    const reply = await app.inject({
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      ...request,
    });
    expect(reply.json().error).toMatchObject({ code, message: expect.any(String) });
  });

  it('keep other sites from a private server, but not from a public one', async () => {
    const allowed = async (env, origin) => {
      const { app } = await testServer('SQLite', env);
      const headers = { origin, 'access-control-request-method': 'DELETE' };
      return (await app.inject({ method: 'OPTIONS', url: '/account', headers })).headers[
        'access-control-allow-origin'
      ];
    };
    expect(await allowed({}, 'https://example.com')).toBeUndefined();
    expect(await allowed({}, 'http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed({ HOST: '0.0.0.0' }, 'https://example.com')).toBe('https://example.com');
  });
});

describe.each(engines)('on %s', (engine) => {
  const statuses = async (calls) => {
    const replies = [];
    for (const call of calls) replies.push((await call('GET', '/account')).status);
    return replies;
  };

  it('limits each address, signed in or not, and never the health check', async () => {
    const server = await testServer(engine, { RATE_LIMIT: '2' });
    const other = engine === 'PostgreSQL' ? await testServer(engine, server.env) : server;
    expect(await statuses([caller(server), caller(other), caller(server)])).toEqual([401, 401, 429]);
    const refusal = await caller(other)('GET', '/account');
    expect(refusal.body.error.code).toBe('rate_limited');
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
    expect((await caller(server)('GET', '/healthz')).status).toBe(200);
  });

  it('limits sign-in more tightly', async () => {
    const call = caller(await testServer(engine, { RATE_LIMIT: '30' }));
    expect((await call('POST', '/auth/email-code', { email: 'a@example.com' })).status).toBe(200);
    expect((await call('POST', '/auth/email-code', { email: 'b@example.com' })).status).toBe(429);
    expect((await call('GET', '/auth/methods')).status).toBe(200);
  });

  it('believes a forwarded address only from a trusted proxy', async () => {
    for (const [TRUST_PROXY, expected] of [
      ['', [401, 429, 429]],
      ['loopback', [401, 401, 429]],
    ]) {
      const server = await testServer(engine, { RATE_LIMIT: '1', TRUST_PROXY });
      const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
      expect(await statuses(clients.map((client) => caller(server, { 'x-forwarded-for': client })))).toEqual(
        expected,
      );
    }
  });

  it('logs no price, note, id, address or token, even of a request that fails', async () => {
    const server = await testServer(engine, { LOG_LEVEL: 'info' });
    const owner = await signIn(server, 'MARKER');
    const trade = planned('MARKER', { ticker: 'MARKER', thesis: 'MARKER', entry: '50.4321' });
    await owner.push(trade);
    await owner.call('PUT', '/setups/MARKER?note=MARKER');
    await owner.call('GET', '/nowhere/MARKER');
    await server.db.updateTable('trades').set({ records: 'MARKER 50.4321' }).execute();

    const failure = await owner.call('POST', '/sync/push', { epoch: owner.epoch, trades: [trade] });
    expect(failure.body).toEqual({
      error: { code: 'internal', message: expect.not.stringContaining('MARKER') },
    });
    const log = server.printed.join('\n');
    expect(log).toMatch(/SyntaxError.*\/sync\/push/);
    expect(log).not.toMatch(/MARKER|50\.4321/i);
    expect(log).not.toContain(owner.token);
  });
});
