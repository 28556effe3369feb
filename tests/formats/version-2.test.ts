// The fixtures hold what version 2 wrote. Every later version must open them, so never edit them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHECKPOINTS_HEADER, closeTrade, foldTrade, isDeleted, isErased, readBackup } from '@journal/core';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { readOwner } from '@/api/account/journal-ownership';
import { openLink, readEpoch } from '@/api/sync/link';
import { Journal, importTrades } from '@/storage/journal';
import { memoryStore } from '@/storage/journal/memory-store';
import { chosenSettingsOf } from '@/storage/stored-settings';
import { templatesOf } from '@/storage/stored-templates';
import { sweepExpired } from '../../api/src/db/sweep';
import { DAY } from '../../api/src/durations';
import { caller, signIn, traderAt } from '../../api/src/testing/client';
import { testDatabase, testServer } from '../../api/src/testing/test-server';

const fixture = (name) => readFileSync(new URL(`../../fixtures/v2/${name}`, import.meta.url), 'utf8');
const device = JSON.parse(fixture('device.json'));
const { account } = JSON.parse(device.preferences.account);

const SETTINGS = {
  accountSize: '12500.5',
  accountSizeSetAt: '2026-03-02T12:00:00.000Z',
  currency: 'EUR',
  defaultRiskPct: '0.75',
  fractionalShares: true,
  stockFee: { perFill: '1', perUnit: '0.005', pctOfValue: '0' },
  cryptoFee: { perFill: '0', perUnit: '0', pctOfValue: '0.1' },
};
const TEMPLATES = [
  {
    name: 'Two steps',
    shape: [
      { r: '1.5', weightPct: '60' },
      { r: '3', weightPct: '40' },
    ],
    isDefault: true,
  },
];
const TRADES = [
  {
    id: 'foreign',
    state: 'closed',
    currency: 'EUR',
    priceCurrency: 'USD',
    riskAmount: '90',
    // (30 × 54 + 20 × 56) × 0.92 − 50 × 50 × 0.9, less a fee of 1, plus a dividend of 12.
    realizedPnl: '281.8',
    thesis: 'Base breakout 📈\nZweite Zeile: „über“',
    stopMoves: [{ to: '48.5' }, { to: '49' }],
    setup: 'Breakout',
    tags: ['Chased'],
    review: 'Held to the plan',
    replaced: [],
  },
  { id: 'split', state: 'active', entry: '225', stop: '215', openQuantity: '10', openPnlAtStop: '-100' },
  // 10 × 100 + 4 × 99 − 4 × 97 − 10 × 95, plus a rebate of 0.5, less a cost of 2.5.
  { id: 'imported', state: 'closed', direction: 'short', realizedPnl: '56', rMultiple: null },
  {
    id: 'contested',
    state: 'closed',
    realizedPnl: '-150',
    closeNote: 'Stopped out',
    replaced: [{ kind: 'fill', fill: { price: '53', note: 'Took it early' } }],
  },
  { id: 'settled', state: 'closed', thesis: 'Newer', stop: '48', replaced: [] },
  { id: 'undone', state: 'active', assetClass: 'crypto', stop: '48', stopMoves: [], openQuantity: '50' },
  { id: 'cancelled', state: 'cancelled', cancelReason: 'Gapped over the entry' },
];
const LATER_RECORD = { type: 'unknown', needs: 999, kept: { as: 'it came' } };

function expectTrades(logs) {
  const named = (wanted) => logs.find(({ id }) => id === wanted);
  expect(TRADES.map(({ id }) => foldTrade(named(id)))).toMatchObject(TRADES);
  expect(named('later').records[1]).toMatchObject(LATER_RECORD);
}

let idsGiven = 0;
async function journalOf(entries = {}) {
  const clock = { now: () => account.createdAt, newId: () => `new-${++idsGiven}` };
  const journal = new Journal(memoryStore(new Map(Object.entries(entries))), clock);
  await journal.loadEverything();
  return journal;
}

async function expectJournal(journal) {
  const { open, finished, needsUpdate, unreadableCount } = journal.state.getState();
  const idsIn = (list) => list.map(({ id }) => id).sort();
  expect([idsIn(open), idsIn(finished), idsIn(needsUpdate), unreadableCount]).toEqual([
    ['split', 'undone', 'unsent'],
    ['cancelled', 'contested', 'foreign', 'imported', 'settled'],
    ['later'],
    0,
  ]);
  expectTrades((await journal.read(idsIn([...open, ...finished, ...needsUpdate]))).map(({ log }) => log));
}

describe('a version 2 device store', () => {
  const stored = () => journalOf(device.journals[account.journalName]);

  it('opens each trade, and carries on with one that was split', async () => {
    const journal = await stored();
    await expectJournal(journal);
    const { trade } = await journal.run('split', closeTrade({ price: '230', note: 'Done' }));
    expect(trade.realizedPnl).toBe('50');
  });

  it('has its settings and templates', async () => {
    const journal = await stored();
    expect([chosenSettingsOf(journal), templatesOf(journal)]).toEqual([SETTINGS, TEMPLATES]);
  });

  it('says whose each journal is, and how far it has synced', async () => {
    const journal = await stored();
    expect(await readOwner(journal)).toMatchObject({ userId: account.userId, email: 'author@example.com' });
    expect(await readOwner(await journalOf(device.journals.journal))).toBeNull();
    expect(await readEpoch(journal)).toBe(account.epoch);
    expect(await openLink({ journal }, account.epoch).readCursor()).toBe(12);
    expect([[...journal.dirtyIds], journal.sharedValues.waiting()]).toEqual([['unsent'], []]);
  });
});

it('restores a version 2 backup file', async () => {
  const { settings, templates, logs } = readBackup(fixture('backup.json'));
  expect([settings, templates]).toEqual([{ ...SETTINGS, theme: 'dark' }, TEMPLATES]);
  const journal = await journalOf();
  await importTrades(journal, logs);
  await expectJournal(journal);
});

describe('a version 2 database', () => {
  async function serve() {
    const env = await testDatabase('SQLite');
    new Sqlite(join(env.DATA_DIR, 'journal.sqlite')).exec(fixture('server.sql')).close();
    const server = await testServer('SQLite', env);
    server.skipAhead(Date.parse(account.createdAt) + DAY - Date.now());
    const resume = async (token) => {
      const { body } = await caller(server, { authorization: `Bearer ${token}` })('GET', '/account');
      return traderAt(server, { ...body, token });
    };
    return { server, author: await resume('author-token'), reader: await resume('reader-token') };
  }

  it('has its accounts, trades, shared values, setups, follows and prices', async () => {
    const { server, author, reader } = await serve();
    expect(author).toMatchObject({ handle: 'author', passkeyCount: 1, createdAt: account.createdAt });
    expect((await signIn(server, 'author')).userId).toBe(account.userId);
    const { trades, values } = await author.pull();
    expectTrades(trades);
    expect(values).toContainEqual(expect.objectContaining({ key: 'setting:accountSize', value: '12500.5' }));
    expect((await reader.call('GET', '/feed?scope=followed')).body.setups).toMatchObject([
      { ticker: 'NVDA', entry: '225', stop: '215', priceCurrency: 'USD', plannedRR: 3 },
    ]);
    const { points } = (await reader.call('GET', '/charts?days=365&ticker=NVDA&assetClass=stock')).body;
    expect(points.map(({ close }) => close)).toEqual([224.5, 226.25]);
  });

  it('erases its deleted trade when that is due', async () => {
    const { server, author } = await serve();
    const idsThat = async (matches) =>
      (await author.pull()).trades
        .filter(matches)
        .map(({ id }) => id)
        .sort();
    expect([await idsThat(isDeleted), await idsThat(isErased)]).toEqual([['deleted'], ['erased']]);
    server.skipAhead(30 * DAY);
    await sweepExpired(server);
    expect(await idsThat(isErased)).toEqual(['deleted', 'erased']);
  });

  it('learns from the device’s checkpoint that it was copied before the last withdrawal', async () => {
    const { server, reader } = await serve();
    const checkpoint = device.journals[account.journalName]['meta:sync-checkpoints'];
    await caller(server, { [CHECKPOINTS_HEADER]: checkpoint })('GET', '/sync/pull');
    expect((await reader.call('GET', '/feed?scope=followed')).body.setups).toEqual([]);
  });
});
