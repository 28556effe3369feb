import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../durations';
import { caller, signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

const health = async (server) => (await caller(server)('GET', '/healthz')).status;

describe('/healthz', () => {
  it.each(engines)('fails on %s for as long as the database can be read but not written', async (engine) => {
    const server = await testServer(engine);
    const setReadOnly = (value) =>
      sql
        .raw(
          engine === 'SQLite'
            ? `pragma query_only = ${value}`
            : `set default_transaction_read_only = ${value}`,
        )
        .execute(server.db);
    expect(await health(server)).toBe(200);
    await setReadOnly('on');
    expect(await health(server)).toBe(503);
    expect(server.printed.join()).toContain('did not take a write');
    await setReadOnly('off');
    expect(await health(server)).toBe(200);
  });

  it('fails for a minute after a full disk has refused a write, though a small one still fits', async () => {
    const server = await testServer('SQLite');
    const trader = await signIn(server, 'trader');
    await sql`pragma max_page_count = 1`.execute(server.db);
    expect(await health(server)).toBe(200);

    const large = planned('t', { thesis: 'x'.repeat(10_000) });
    await expect(trader.push(large)).rejects.toThrow('500');
    expect(await health(server)).toBe(503);
    server.skipAhead(MINUTE + 1);
    expect(await health(server)).toBe(200);
  });
});

describe.each(engines)('a proxy in front of %s', (engine) => {
  const through = (server, { token }) =>
    caller(server, { 'x-forwarded-for': '192.0.2.1', authorization: `Bearer ${token}` });

  it.each(['', '10.0.0.1'])(
    'that TRUST_PROXY=%j misses is named once, and users keep their own limits',
    async (TRUST_PROXY) => {
      const server = await testServer(engine, { RATE_LIMIT: '1', TRUST_PROXY });
      const [busy, quiet] = [await signIn(server, 'busy'), await signIn(server, 'quiet')];
      const statuses = [];
      for (const session of [busy, busy, quiet, { token: 'made-up' }, { token: 'also-made-up' }]) {
        statuses.push((await through(server, session)('GET', '/account')).status);
      }
      expect(statuses).toEqual([200, 429, 200, 401, 429]);
      expect(server.printed).toEqual([expect.stringMatching(/127\.0\.0\.1.*TRUST_PROXY/)]);
    },
  );

  it('that is trusted draws no warning', async () => {
    const server = await testServer(engine, { TRUST_PROXY: 'loopback' });
    expect((await through(server, await signIn(server, 'trader'))('GET', '/account')).status).toBe(200);
    expect(server.printed).toEqual([]);
  });
});
