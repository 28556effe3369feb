// The fixtures hold what version 1 wrote. Every later version must open them, so never edit them.
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { closeTrade, emptyLog, foldTrade, readBackup } from '@journal/core';
import { describe, expect, it } from 'vitest';
import { openLink, readEpoch } from '@/api/sync/link';
import { Journal, exportBackup, importTrades, previewImport } from '.';
import { memoryStore } from './memory-store';
import { cachedListing } from './stored-trade';

const fixture = (name) => readFileSync(new URL(`../../../../fixtures/v1/${name}`, import.meta.url), 'utf8');

const SETTINGS = { accountSize: '12500.5', currency: 'EUR', defaultRiskPct: '0.75', theme: 'dark' };
const TRADES = [
  {
    id: 'planned',
    state: 'planned',
    ticker: 'SHIB',
    assetClass: 'crypto',
    currency: 'EUR',
    entry: '0.00001234',
    quantity: '74626865.6716',
    thesis: 'Range break 📈\nZweite Zeile: „über“',
    clonedFromId: 'theirs',
  },
  {
    id: 'active',
    state: 'active',
    stop: '51',
    initialStop: '48',
    averageEntry: '51',
    openQuantity: '24',
    realizedPnl: '107',
    executions: [
      { kind: 'entry', price: '50', quantity: '50', fee: '1' },
      { kind: 'scaleIn', price: '56', quantity: '10' },
      { kind: 'targetExit', price: '54', quantity: '36', targetId: 'g1' },
    ],
  },
  {
    id: 'closed',
    state: 'closed',
    realizedPnl: '280',
    rMultiple: 2.8,
    closeNote: 'Reached the last target',
    closedAt: '2026-03-03T05:00:00.000Z',
  },
  {
    id: 'short',
    state: 'closed',
    direction: 'short',
    realizedPnl: '156.9',
    fees: '3.1',
    closeNote: 'Covered before earnings',
    executions: [{ kind: 'entry' }, { kind: 'partialExit' }, { kind: 'close' }],
  },
  { id: 'cancelled', state: 'cancelled', ticker: '7203.T', cancelledAt: '2026-03-03T11:00:00.000Z' },
  {
    id: 'merged',
    state: 'closed',
    realizedPnl: '120',
    closeNote: null,
    flags: ['exitsClamped', 'noteMissing'],
  },
];
const IDS = TRADES.map(({ id }) => id);
const LISTS = { open: ['active', 'planned'], finished: ['merged', 'cancelled', 'short', 'closed'] };

let idsGiven = 0;
const journalOf = (entries = {}) =>
  new Journal(memoryStore(new Map(Object.entries(entries))), {
    now: () => '2026-06-01T00:00:00.000Z',
    newId: () => `new-${++idsGiven}`,
  });
const tradesOf = async (journal) => (await journal.read(IDS)).map(({ log }) => foldTrade(log));

function listsOf(journal) {
  const { open, finished } = journal.state.getState();
  return { open: open.map(({ id }) => id), finished: finished.map(({ id }) => id) };
}

describe('a version 1 device store', () => {
  const stored = () => journalOf(JSON.parse(fixture('device.json')).journals['journal-a1']);

  it('lists its open trades at launch, and then the rest', async () => {
    const journal = stored();
    await journal.loadOpenTrades();
    expect(listsOf(journal)).toEqual({ open: LISTS.open, finished: [] });
    await journal.loadEverything();
    expect(listsOf(journal)).toEqual(LISTS);
    expect(journal.state.getState().unreadableCount).toBe(2);
    expect(journal.listings.get('short').summary).toMatchObject({ ticker: 'BRK.B', realizedPnl: '156.9' });
  });

  it('is brought up to date once, with its records untouched, wherever that is cut short', async () => {
    const original = stored().store.entries;
    const recordLines = (entries) => IDS.map((id) => entries.get(`trade:${id}`).split('\n')[1]);
    for (let writesLeft = 0, isDone = false; !isDone; writesLeft++) {
      const cutShort = stored();
      const { entries } = cutShort.store;
      let writes = 0;
      Object.defineProperty(cutShort.store, 'isFull', { get: () => writes++ >= writesLeft });
      await cutShort.loadEverything();
      expect(listsOf(cutShort)).toEqual(LISTS);
      isDone = writes <= writesLeft;

      const next = journalOf(Object.fromEntries(entries));
      await next.loadEverything();
      expect(next.listings).toEqual(cutShort.listings);
      expect(recordLines(next.store.entries)).toEqual(recordLines(original));
      expect(IDS.filter((id) => !cachedListing(id, next.store.entries.get(`trade:${id}`)))).toEqual([]);
      expect(next.store.entries.get('trade:cut-off')).toBe(original.get('trade:cut-off'));
    }
  });

  it('opens each trade, and carries on with an active one', async () => {
    const journal = stored();
    const trades = await tradesOf(journal);
    expect(trades).toMatchObject(TRADES);
    expect(trades.filter(({ isPublic }) => isPublic)).toMatchObject([{ id: 'active' }]);
    const { trade } = await journal.run('active', closeTrade({ price: '55', note: 'Done' }));
    expect(trade.realizedPnl).toBe('203');
  });

  it('remembers how far it has synced, and what was deleted', async () => {
    const journal = stored();
    await journal.loadEverything();
    expect(await readEpoch(journal)).toBe('e1');
    expect(await openLink({ journal }, 'e1').readCursor()).toBe(4);
    expect([...journal.dirtyIds].sort()).toEqual(['cancelled', 'deleted', 'planned', 'short']);
    expect(journal.listings.get('active').sync).toMatchObject({
      confirmedRev: 3,
      sent: true,
      mayBePublic: true,
    });
    expect(journal.listings.get('short').sync.refusal).toBe('account_full');
    const { deleted } = await previewImport(journal, ['deleted', 'erased', 'other'].map(emptyLog));
    expect(deleted).toMatchObject([{ id: 'deleted' }, { id: 'erased' }]);
  });

  it('exports its trades, their owner and its damaged values', async () => {
    const { trades, unreadable } = JSON.parse(await text(exportBackup(stored(), { settings: SETTINGS })));
    expect(trades).toMatchObject(IDS.map((id) => ({ id, ownerId: 'u1' })));
    expect(unreadable).toMatchObject([{ key: 'trade:cut-off' }, { key: 'damaged:cancelled:r34' }]);
  });
});

it('restores a version 1 backup file, with every trade private', async () => {
  const { settings, templates, logs } = readBackup(fixture('backup.json'));
  expect(templates).toMatchObject([
    { name: 'Two steps', shape: [{ r: '1.5' }, { r: '3' }], isDefault: true },
  ]);
  expect(settings).toEqual(SETTINGS);
  const journal = journalOf();
  await importTrades(journal, logs);
  expect(listsOf(journal)).toEqual(LISTS);
  expect(await tradesOf(journal)).toMatchObject(TRADES.map((trade) => ({ ...trade, isPublic: false })));
});
