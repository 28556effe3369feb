import { publish } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { issueGrant } from '../auth/passkey-grants';
import { sha256 } from '../auth/secrets';
import { DAY } from '../durations';
import { caller, signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { after, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

const OWNER_COLUMNS = {
  users: 'id',
  sessions: 'user_id',
  passkeys: 'user_id',
  trades: 'owner_id',
  setups: 'author_id',
  follows: 'follower_id',
};
const codeVerifier = 'v'.repeat(43);

function rowsOf({ db }, { userId }) {
  return Promise.all(
    Object.entries(OWNER_COLUMNS).map(([table, column]) =>
      db.selectFrom(table).selectAll().where(column, '=', userId).execute(),
    ),
  );
}

async function passkeyGrant(server, id) {
  const proof = { kind: 'add', passkey: { id, public_key: 'key', counter: 0 } };
  return { code: await issueGrant(server, sha256(codeVerifier), proof), codeVerifier };
}

/** What another user might send to each signed-in route, aimed at the owner wherever it can be aimed. */
const ATTEMPTS = {
  'GET /account': ({ owner }) => [`/account?userId=${owner.userId}`, 200],
  'PUT /account/handle': () => ['/account/handle', 409, { handle: 'OWNER' }],
  'POST /account/passkeys': async ({ server }) => [
    '/account/passkeys',
    400,
    await passkeyGrant(server, 'owned'),
  ],
  'POST /sync/push': ({ owner, other }) => [
    '/sync/push',
    200,
    { epoch: other.epoch, ownerId: owner.userId, trades: [planned('open'), planned('secret')] },
  ],
  'GET /sync/pull': ({ owner }) => [`/sync/pull?since=0&ownerId=${owner.userId}`, 200],
  'PUT /setups/{tradeId}': () => ['/setups/secret', 404],
  'DELETE /setups/{tradeId}': () => ['/setups/open', 404],
  'GET /feed': () => ['/feed?scope=all', 200],
  'GET /traders/{handle}': () => ['/traders/owner', 200],
  'POST /follows/{handle}': () => ['/follows/owner', 204],
  'DELETE /follows/{handle}': () => ['/follows/third', 204],
  'GET /follows': ({ owner }) => [`/follows?userId=${owner.userId}`, 200],
  'GET /traders/by-id/{id}': ({ owner }) => [`/traders/by-id/${owner.userId}`, 200],
  'POST /follows/by-id/{id}': ({ owner }) => [`/follows/by-id/${owner.userId}`, 204],
  'DELETE /follows/by-id/{id}': ({ owner }) => [`/follows/by-id/${owner.userId}`, 204],
  'POST /account/email': ({ owner }) => ['/account/email', 400, { email: owner.email, code: '123456' }],
  'POST /auth/sign-out': () => ['/auth/sign-out', 204],
  'DELETE /account': () => ['/account', 204],
};

it('every route but sign-in, charts and health needs the token, and is tried below', async () => {
  const { paths } = (await caller(await testServer('SQLite'))('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      security,
    })),
  );
  const namesOf = (isGuarded) =>
    routes.filter(({ security }) => !!security === isGuarded).map(({ name }) => name);
  expect(namesOf(true).sort()).toEqual(Object.keys(ATTEMPTS).sort());
  expect(namesOf(false).filter((name) => !/ \/(auth\/|charts$|healthz$)/.test(name))).toEqual([]);
});

describe.each(engines)('accounts on %s', (engine) => {
  async function start() {
    const server = await testServer(engine);
    const [owner, other] = [await signIn(server, 'owner'), await signIn(server, 'other')];
    await signIn(server, 'third');
    const secrets = { accountSize: '77700', thesis: 'MARKER' };
    await owner.push(
      planned('secret', { ...secrets, ticker: 'MARKER' }),
      after(planned('open', secrets), publish(owner.epoch)),
    );
    await owner.call('POST', '/follows/third');
    await owner.call('POST', '/account/passkeys', await passkeyGrant(server, 'owned'));
    return { server, owner, other };
  }

  it.each(Object.keys(ATTEMPTS))(
    "%s: no token gets in, and another's reads and changes nothing",
    async (route) => {
      const scene = await start();
      const { server, owner, other } = scene;
      const [method] = route.split(' ');
      const [url, status, body] = await ATTEMPTS[route](scene);
      const before = await rowsOf(server, owner);

      for (const headers of [
        {},
        { authorization: 'Bearer wrong' },
        { authorization: `Bearer ${sha256(owner.token)}` },
      ]) {
        expect((await caller(server, headers)(method, url, body)).status).toBe(401);
      }
      const reply = await other.call(method, url, body);
      expect(reply.status).toBe(status);
      expect(JSON.stringify(reply.body ?? '')).not.toMatch(/MARKER|"77700"|owner@/);
      expect(await rowsOf(server, owner)).toEqual(before);
    },
  );

  it('gives a handle to one account whatever its case, and lets its owner recase it', async () => {
    const { owner, other } = await start();
    const rename = (trader, handle) => trader.call('PUT', '/account/handle', { handle });
    expect((await rename(owner, ' @OWNER ')).body.handle).toBe('OWNER');
    const race = await Promise.all([rename(owner, 'Wanted'), rename(other, 'wanted')]);
    expect(race.map(({ body }) => body.error?.code).sort()).toEqual(['handle_taken', undefined]);
    for (const handle of ['ab', 'x'.repeat(21), 'two words', 'оwner', 'a@example.com']) {
      expect((await rename(other, handle)).body.error).toMatchObject({
        code: 'invalid_request',
        field: 'handle',
      });
    }
  });

  it('signs out one device alone, and ends a session that goes unused', async () => {
    const { server, owner, other } = await start();
    const tablet = await signIn(server, 'owner');
    const statusOf = async (trader) => (await trader.call('GET', '/account')).status;
    await owner.call('POST', '/auth/sign-out');
    expect(await statusOf(owner)).toBe(401);

    for (let visit = 0; visit < 2; visit++) {
      server.skipAhead(100 * DAY);
      expect(await statusOf(tablet)).toBe(200);
    }
    expect(await statusOf(other)).toBe(401);
  });

  it('erases everything with the account, and starts the address afresh', async () => {
    const { server, owner, other } = await start();
    await other.call('POST', '/follows/owner');
    expect((await rowsOf(server, owner)).every((rows) => rows.length > 0)).toBe(true);

    await owner.call('DELETE', '/account');
    expect((await rowsOf(server, owner)).flat()).toEqual([]);
    expect(await server.db.selectFrom('follows').selectAll().execute()).toEqual([]);
    expect((await signIn(server, 'owner')).epoch).not.toBe(owner.epoch);
  });
});
