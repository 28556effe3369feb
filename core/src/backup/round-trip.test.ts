import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { mergeImported, readBackup } from '.';
import { TradeScript, backupOf, plannedTrade, unplannedTrade } from '../testing';
import {
  activate,
  adjustTrade,
  annotate,
  closeTrade,
  correctFill,
  editPlan,
  foldTrade,
  giveStop,
  markHit,
  recordIncome,
  recordSplit,
} from '../trade';

const closed = () =>
  plannedTrade().run(
    activate(),
    markHit('g1'),
    adjustTrade({ stop: '49' }),
    adjustTrade({ stop: '50' }),
    closeTrade({ price: '55', note: 'Done' }),
  );
const RICH = {
  closed,
  planned: () => plannedTrade({ quantity: '12' }).run(annotate({ setup: 'Flag', addTags: ['Late'] })),
  foreign: () =>
    plannedTrade({ priceCurrency: 'GBX', currency: 'GBP', rate: '0.01' }).run(
      activate({ quantity: '3', isWholePosition: true }),
      recordSplit({ newUnits: '3', oldUnits: '1' }),
      adjustTrade({ stop: '16.5' }),
      markHit('g1'),
      recordIncome({ amount: '-2', label: 'Borrow' }),
    ),
  unplanned: () => unplannedTrade(),
  stopped: () => unplannedTrade({ isOpen: true }).run(giveStop('48'), adjustTrade({ stop: '49' })),
};

/** An export with its one trade edited, as JSON text. */
function edited(script, edit) {
  const file = JSON.parse(backupOf(script));
  edit(file.trades[0], file);
  return JSON.stringify(file);
}
const byHand = (script, edit = () => {}) =>
  readBackup(edited(script, (entry) => (delete entry.records, edit(entry)))).logs[0];

let ids = 0;
const context = { now: '2026-04-01T00:00:00.000Z', newId: () => `new-${ids++}` };

describe.each(Object.entries(RICH))('a %s trade', (_, make) => {
  it('comes back whole from its export', () =>
    expect(readBackup(backupOf(make())).trades).toEqual([make().trade]));

  it('has the same results from its fields alone, which change nothing in the journal that it came from', () => {
    const { log, trade } = make();
    const { state, basis, stop, openQuantity, realizedPnl, rMultiple, openPnlAtStop, tags } = trade;
    expect(foldTrade(byHand(make()))).toMatchObject({
      state,
      basis,
      stop,
      openQuantity,
      realizedPnl,
      rMultiple,
      openPnlAtStop,
      tags,
    });
    expect(mergeImported(log, byHand(make()), context)).toBe(log);
  });
});

describe('a trade that was corrected by hand', () => {
  function correct(entry) {
    Object.assign(entry.executions[2], { price: '56', fee: '2' });
    entry.closeNote = 'Mended';
  }

  it('takes the price, fee and note, keeps its stop history, and changes only once', () => {
    const file = byHand(closed(), correct);
    const log = mergeImported(closed().log, file, context);
    expect(foldTrade(log)).toMatchObject({
      realizedPnl: '238',
      closeNote: 'Mended',
      stopMoves: closed().trade.stopMoves,
      replaced: [],
    });
    expect(mergeImported(log, file, context)).toBe(log);
  });

  it('does not undo what was done in the app since the export', () => {
    const script = closed();
    script.run(correctFill(script.trade.executions[0].id, { price: '50.5' }));
    const { executions } = foldTrade(mergeImported(script.log, byHand(closed(), correct), context));
    expect(executions.map(({ price }) => price)).toEqual(['50.5', '54', '56']);
  });

  it('follows another program’s file from planned to closed', () => {
    const first = byHand(plannedTrade());
    const trade = foldTrade(mergeImported({ id: 't1', records: first.records }, byHand(closed()), context));
    expect(trade).toMatchObject({
      state: 'closed',
      realizedPnl: '220',
      stop: '50',
      targets: [{ quantity: '30' }, { hitAt: null }],
      replaced: [],
    });
  });

  it('is refused by name where its quantities no longer fit', () => {
    const start = plannedTrade().run(activate());
    const file = byHand(start, (entry) => (entry.executions[0].quantity = '49'));
    const { log } = start.fork('b').run(closeTrade({ price: '54', note: 'Done' }));
    expect(() => mergeImported(log, file, context)).toThrow(
      'Trade 1 (AAPL, id t1): the entry cannot be applied',
    );
  });
});

describe('an export of format 1', () => {
  it('opens whole', () => {
    const text = readFileSync(new URL('../../../fixtures/v1/backup.json', import.meta.url), 'utf8');
    expect(readBackup(text).logs.map(({ records }) => records)).toEqual(
      JSON.parse(text).trades.map(({ records }) => records),
    );
  });

  it('imports where its fold gave other levels', () => {
    const start = plannedTrade();
    const stale = start.fork('b', '2026-03-04T00:00:00Z').run(editPlan({ entry: '52', stop: '51' }));
    const text = edited(
      start.run(activate()).merge(stale),
      (entry, file) => ([file.version, entry.stop] = [1, '51']),
    );
    expect(readBackup(text).trades).toMatchObject([{ stop: '48', replaced: { length: 1 } }]);
  });

  it('imports a year typed as 26, and flags the trade', () => {
    const text = backupOf(plannedTrade().run(activate({ at: '2026-01-01T00:00:00Z' }))).replaceAll(
      '2026-01-01',
      '0026-01-01',
    );
    expect(readBackup(text).trades[0].flags).toEqual(['oddDate']);
  });
});

it('a trade that needs a later version is exported and imported as it is', () => {
  const records = plannedTrade().log.records.map((record) => ({ ...record, assetClass: 'option' }));
  const text = backupOf(new TradeScript({ id: 't1', records }, 'a', context.now));
  expect(readBackup(text)).toMatchObject({ trades: [], logs: [{ records }] });
  expect(() => readBackup(text.replace('"needsUpdate":true,', ''))).toThrow(
    'records[0].assetClass must be one of',
  );
});
