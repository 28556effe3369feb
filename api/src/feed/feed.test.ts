import {
  API_LIMITS,
  activate,
  adjustTrade,
  closeTrade,
  hide,
  markHit,
  publish,
  scaleIn,
} from '@journal/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { caller, signIn } from '../testing/client';
import { engines } from '../testing/databases';
import { after, planned } from '../testing/logs';
import { testServer } from '../testing/test-server';

async function allPages(viewer, path) {
  const setups = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.call('GET', `${path}${cursor && `&cursor=${cursor}`}`);
    if (body.next) expect(body.setups).toHaveLength(API_LIMITS.feedPage);
    setups.push(...body.setups);
    cursor = body.next;
  }
  return setups;
}

const everyone = (viewer) => allPages(viewer, '/feed?scope=all');

describe.each(engines)('the Feed on %s', (engine) => {
  async function start() {
    const server = await testServer(engine, { RATE_LIMIT: '0' });
    return { server, author: await signIn(server, 'Author'), viewer: await signIn(server, 'viewer') };
  }

  it('acceptance 11: a synced trade is private until it is published, and again once hidden', async () => {
    const { author, viewer } = await start();
    await viewer.call('POST', '/follows/author');
    const counts = async () => {
      const lists = ['/feed?scope=all', '/feed?scope=followed', '/traders/author?'].map((path) =>
        allPages(viewer, path),
      );
      return (await Promise.all(lists)).map((setups) => setups.length);
    };
    let trade = planned('t');
    for (const [commands, count] of [
      [[], 0],
      [[publish(author.epoch)], 1],
      [[hide()], 0],
    ]) {
      trade = after(trade, ...commands);
      await author.push(trade);
      expect(await counts()).toEqual([count, count, count]);
    }
  });

  it('holds exactly the public fields, in the reply and in the table', async () => {
    const { server, author, viewer } = await start();
    const plan = planned('t', { accountSize: '77700', thesis: 'private thesis' });
    const closing = closeTrade({ price: '53.21', fee: '1.11', note: 'private note' });
    await author.push(after(plan, activate(), markHit('g1'), closing, publish(author.epoch)));

    const fields = {
      ticker: 'AAPL',
      assetClass: 'stock',
      direction: 'long',
      priceCurrency: 'USD',
      plannedRR: 2.8,
      entry: '50',
      stop: '48',
      targets: [
        { price: '54', weightPct: '60', hit: true },
        { price: '58', weightPct: '40', hit: false },
      ],
      state: 'closed',
    };
    expect(await everyone(viewer)).toEqual([
      {
        ...fields,
        tradeId: 't',
        authorId: author.userId,
        authorHandle: 'Author',
        updatedAt: expect.any(String),
      },
    ]);
    const row = await server.db.selectFrom('setups').select('fields').executeTakeFirst();
    expect(JSON.parse(row.fields)).toEqual(fields);
    expect(await everyone(author)).toEqual([]);
  });

  it("dates a setup by the server's clock, at its last public change", async () => {
    const { server, author, viewer } = await start();
    const trade = after(planned('t'), activate(), publish(author.epoch));
    await author.push(trade);
    const [before] = await everyone(viewer);

    server.skipAhead(3_600_000);
    const privately = after(
      trade,
      adjustTrade({ thesis: 'second thoughts' }),
      scaleIn({ price: '51', quantity: '5' }),
    );
    await author.push(privately);
    expect(await everyone(viewer)).toEqual([before]);

    await author.push(after(privately, adjustTrade({ stop: '51' })));
    const [moved] = await everyone(viewer);
    expect(moved.stop).toBe('51');
    expect(Date.parse(moved.updatedAt) - Date.parse(before.updatedAt)).toBeGreaterThanOrEqual(3_600_000);
  });

  it('pages every list newest first, with nothing skipped or repeated', async () => {
    const { server, viewer } = await start();
    const authors = [];
    for (let index = 0; index < 50; index++) authors.push(await signIn(server, `author${index}`));
    const followed = authors.filter((_, index) => index % 5 !== 4);
    for (const { handle } of followed) await viewer.call('POST', `/follows/${handle}`);

    // Bursts longer than a page, between single setups from more authors than a page holds.
    const picks = fc.sample(fc.nat(49), { seed: 6, numRuns: 120 });
    let total = 0;
    for (const [turn, pick] of picks.entries()) {
      const author = authors[turn % 40 === 20 ? 0 : pick];
      const size = turn % 40 === 20 ? 45 : 1;
      await author.push(
        ...Array.from({ length: size }, () => after(planned(`t${total++}`), publish(author.epoch))),
      );
    }

    const all = await everyone(viewer);
    expect(new Set(all.map((setup) => setup.tradeId)).size).toBe(total);
    const times = all.map((setup) => setup.updatedAt);
    expect(times).toEqual([...times].sort().reverse());
    const by = (traders) => all.filter((setup) => traders.some(({ userId }) => userId === setup.authorId));
    expect(await allPages(viewer, '/feed?scope=followed')).toEqual(by(followed));
    expect(await allPages(viewer, '/traders/author0?')).toEqual(by([authors[0]]));
  });

  it('follows and unfollows by handle in any case, and keeps the follow through a new handle', async () => {
    const { author, viewer } = await start();
    await author.push(after(planned('t'), publish(author.epoch)));
    expect((await viewer.call('GET', '/feed')).body.setups).toEqual([]);
    for (const handle of ['AUTHOR', '@author']) {
      expect((await viewer.call('POST', `/follows/${handle}`)).status).toBe(204);
    }

    await author.call('PUT', '/account/handle', { handle: 'Renamed' });
    expect((await viewer.call('GET', '/feed')).body.setups).toMatchObject([{ authorHandle: 'Renamed' }]);
    const profile = async () => (await viewer.call('GET', '/traders/renamed')).body.trader;
    expect(await profile()).toEqual({ id: author.userId, handle: 'Renamed', following: true });

    await viewer.call('DELETE', '/follows/renamed');
    expect((await profile()).following).toBe(false);
    expect((await viewer.call('GET', '/feed')).body.setups).toEqual([]);
  });

  it('finds a trader by id, even once another has taken their old handle', async () => {
    const { server, author, viewer } = await start();
    await author.call('PUT', '/account/handle', { handle: 'Renamed' });
    const successor = await signIn(server, 'successor');
    await successor.call('PUT', '/account/handle', { handle: 'Author' });
    const followed = async () => (await viewer.call('GET', '/follows')).body.traders;

    await viewer.call('POST', `/follows/by-id/${author.userId}`);
    const renamed = { id: author.userId, handle: 'Renamed' };
    expect((await viewer.call('GET', `/traders/by-id/${author.userId}`)).body.trader).toEqual({
      ...renamed,
      following: true,
    });
    await viewer.call('POST', '/follows/author');
    expect(await followed()).toEqual([{ id: successor.userId, handle: 'Author' }, renamed]);

    await viewer.call('DELETE', `/follows/by-id/${successor.userId}`);
    expect(await followed()).toEqual([renamed]);
    expect((await author.call('GET', '/follows')).body.traders).toEqual([]);
    expect((await viewer.call('GET', '/traders/by-id/nobody')).status).toBe(404);
    expect((await viewer.call('GET', '/traders/by-id/nul%00')).status).toBe(400);
  });

  it('refuses an unknown trader, oneself, a bad scope and a bad cursor', async () => {
    const { viewer } = await start();
    const errorOf = async (method, url) => (await viewer.call(method, url)).body.error;
    expect(await errorOf('GET', '/traders/nobody')).toMatchObject({ code: 'not_found' });
    expect(await errorOf('POST', '/follows/viewer')).toMatchObject({ field: 'handle' });
    expect(await errorOf('POST', '/follows/nul%00')).toMatchObject({ field: 'handle' });
    expect(await errorOf('GET', '/feed?scope=best')).toMatchObject({ field: 'scope' });
    expect(await errorOf('GET', '/feed?cursor=x')).toMatchObject({ field: 'cursor' });
  });
});

describe('the demo', () => {
  it('signs anyone in with the code that it returns, and shows only sample traders', async () => {
    const server = await testServer(
      'SQLite',
      { DATABASE_URL: 'postgres://localhost:1/never' },
      { demo: true },
    );
    expect(server.settings).toMatchObject({ databaseUrl: undefined, sqliteFile: ':memory:' });
    const email = 'visitor@example.com';
    const { demoCode } = (await caller(server)('POST', '/auth/email-code', { email })).body;
    const { token } = (await caller(server)('POST', '/auth/verify', { email, code: demoCode })).body;

    const setups = await everyone({ call: caller(server, { authorization: `Bearer ${token}` }) });
    expect(new Set(setups.map((setup) => setup.state))).toEqual(new Set(['planned', 'active', 'closed']));
    expect(setups.filter((setup) => !setup.authorHandle.startsWith('sample_'))).toEqual([]);
  });
});
