import { text as textOf } from 'node:stream/consumers';
import {
  activate,
  closeTrade,
  defaultSettings,
  deleteTrade,
  markHit,
  publish,
  readBackup,
  savePlan,
  scaleIn,
} from '@journal/core';
import { EXAMPLE_PLAN, generateJournal } from '@journal/core/testing';
import { describe, expect, it, vi } from 'vitest';
import { Journal, exportBackup, importTrades, previewImport } from '.';
import { memoryStore } from './memory-store';

const NOW = '2026-06-01T00:00:00.000Z';
const close = closeTrade({ price: '54', note: 'Done' });
let idsGiven = 0;

async function launch(store = memoryStore()) {
  const journal = new Journal(store, { now: () => NOW, newId: () => `r${++idsGiven}` });
  await journal.loadEverything();
  return journal;
}

async function withTrades(store = memoryStore()) {
  const journal = await launch(store);
  await journal.run('planned', savePlan(EXAMPLE_PLAN));
  await journal.run('active', savePlan(EXAMPLE_PLAN), activate());
  await journal.run('closed', savePlan(EXAMPLE_PLAN), activate(), close);
  return journal;
}

function listed(journal) {
  const { open, finished, unreadableCount } = journal.state.getState();
  return { open: open.map(({ id }) => id), finished: finished.map(({ id }) => id), unreadableCount };
}

const backupOf = (journal) => textOf(exportBackup(journal, { settings: defaultSettings(null) }));
const counts = (preview) =>
  Object.fromEntries(Object.entries(preview).map(([kind, logs]) => [kind, logs.length]));

describe('the journal', () => {
  it('opens the open trades first, and the same journal after a restart', async () => {
    const store = memoryStore();
    const before = await withTrades(store);
    const after = new Journal(store, { now: () => NOW, newId: () => 'unused' });
    await after.loadOpenTrades();
    expect(listed(after)).toEqual({ open: ['active', 'planned'], finished: [], unreadableCount: 0 });
    await after.loadEverything();
    expect(after.state.getState()).toEqual(before.state.getState());
  });

  it('reads a trade again after a failed read, and does not call it damaged', async () => {
    const journal = await launch((await withTrades()).store);
    vi.spyOn(journal.store, 'get').mockRejectedValueOnce(new Error('The connection was lost'));
    const statusOnOpening = () =>
      new Promise((resolve) => journal.watch('active', () => resolve(journal.view('active').status)));
    expect(await statusOnOpening()).toBe('readFailed');
    expect(listed(journal).unreadableCount).toBe(0);
    expect(await statusOnOpening()).toBe('ready');
  });

  it('leaves other trades’ summaries and the other list untouched by a write', async () => {
    const journal = await withTrades();
    const before = journal.state.getState();
    await journal.run('active', markHit('g1'));
    expect(journal.state.getState().finished).toBe(before.finished);
    expect(journal.state.getState().open[1]).toBe(before.open[1]);
  });

  it('shows nothing that it could not store', async () => {
    const store = memoryStore();
    const journal = await withTrades(store);
    const before = [journal.state.getState(), journal.view('active'), new Map(store.entries)];
    store.isFull = true;
    expect(await journal.run('active', close)).toEqual({ ok: false, refusal: { code: 'storageFailed' } });
    expect([journal.state.getState(), journal.view('active'), store.entries]).toEqual(before);
  });

  it('stores all of several commands, or none', async () => {
    const journal = await withTrades();
    expect((await journal.run('planned', activate(), markHit('missing'))).ok).toBe(false);
    expect(journal.view('planned').trade.state).toBe('planned');
  });

  it('loses no write when two tabs change one trade', async () => {
    const store = memoryStore();
    const [first, second] = [await withTrades(store), await launch(store)];
    await Promise.all(
      [first, second].map((tab) => tab.run('active', scaleIn({ price: '51', quantity: '5' }))),
    );
    expect(second.view('active').trade.openQuantity).toBe('60');
  });

  it('erases a deleted trade that was never sent, and keeps one that was for the server', async () => {
    const store = memoryStore();
    const journal = await withTrades(store);
    await journal.update(['closed'], (held) => ({
      ...held,
      sync: { ...held.sync, sent: true, dirty: false },
    }));
    await journal.run('active', deleteTrade());
    await journal.run('closed', deleteTrade());
    expect([store.entries.has('trade:active'), store.entries.has('trade:closed')]).toEqual([false, true]);
    expect([...journal.dirtyIds].sort()).toEqual(['closed', 'planned']);
    expect(listed(await launch(store))).toMatchObject({ open: ['planned'], finished: [] });
  });

  it('derives a summary again when the stored one is out of date', async () => {
    const store = memoryStore();
    await withTrades(store);
    const stale = store.entries
      .get('trade:closed')
      .replace(/"summaryVersion":\d+/, '"summaryVersion":0')
      .replace('"200"', '"1"');
    store.entries.set('trade:closed', stale);
    expect((await launch(store)).state.getState().finished[0].realizedPnl).toBe('200');
  });
});

describe('a damaged trade', () => {
  it.each([
    (text) => text.slice(0, -20),
    (text) => text.replace(/"version":\d+/, '"version":99'),
    () => 'not json',
  ])('is kept, reported and exported while the rest opens, case %#', async (damage) => {
    const store = memoryStore();
    const good = readBackup(await backupOf(await withTrades(store)));
    const text = damage(store.entries.get('trade:active'));
    store.entries.set('trade:active', text);

    const journal = await launch(store);
    expect(listed(journal)).toEqual({ open: ['planned'], finished: ['closed'], unreadableCount: 1 });
    expect((await journal.run('active', deleteTrade())).ok).toBe(false);
    expect(JSON.parse(await backupOf(journal)).unreadable).toEqual([{ key: 'trade:active', text }]);

    await importTrades(journal, good.logs);
    expect(listed(await launch(store))).toMatchObject({ open: ['active', 'planned'], unreadableCount: 1 });
    expect(JSON.parse(await backupOf(journal)).unreadable).toMatchObject([{ text }]);
  });
});

describe('export and import', () => {
  it('give the same journal back, all of it private', async () => {
    const journal = await withTrades();
    await importTrades(
      journal,
      readBackup(generateJournal({ closed: 450, active: 5, cancelled: 5, now: NOW })).logs,
    );
    const { open, finished } = journal.state.getState();
    await journal.run('active', publish('e1'));
    const text = await backupOf(journal);

    await journal.wipe();
    expect(listed(journal)).toMatchObject({ open: [], finished: [] });
    await importTrades(journal, readBackup(text).logs);
    expect(journal.state.getState()).toMatchObject({ open, finished });
    expect(finished.map(({ endedAt }) => endedAt)).toEqual(
      finished.map(({ endedAt }) => endedAt).sort((a, b) => b - a),
    );
  });

  it('change nothing the second time, and never undo newer work', async () => {
    const store = memoryStore();
    const journal = await withTrades(store);
    const { logs } = readBackup(await backupOf(journal));
    await journal.run('active', close);
    const before = new Map(store.entries);
    expect(counts(await previewImport(journal, logs))).toEqual({
      added: 0,
      updated: 0,
      unchanged: 3,
      deleted: 0,
    });
    await importTrades(journal, logs);
    expect(store.entries).toEqual(before);
  });

  it('tell deleted trades apart, and bring them back when asked', async () => {
    const journal = await withTrades();
    const { logs } = readBackup(await backupOf(journal));
    await journal.update(['closed'], (held) => ({ ...held, sync: { ...held.sync, sent: true } }));
    await journal.run('closed', deleteTrade());
    await journal.run('planned', deleteTrade());

    const preview = await previewImport(journal, logs);
    expect(counts(preview)).toEqual({ added: 0, updated: 0, unchanged: 1, deleted: 2 });
    await importTrades(journal, preview.deleted);
    expect(listed(journal)).toMatchObject({ open: ['active', 'planned'], finished: ['closed'] });
  });
});
