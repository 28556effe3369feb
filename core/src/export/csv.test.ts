import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { roundTo } from '../amounts';
import { readBackup } from '../backup';
import { BROKER_FILES, generateJournal, generateLedger, ledgerFile, plannedTrade } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { readTable } from '../testing/read-table';
import { activate, annotate, closeTrade } from '../trade';
import { csvHeader, csvRows } from './csv';

function csvOf(kind, trades, decimalMark = '.') {
  const style = { decimalMark, clock: (instant) => instant.slice(0, 19).replace('T', ' ') };
  return csvHeader(kind, style) + csvRows(kind, trades, style);
}
const rowsOf = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

const closed = (details = {}, note = 'Done') =>
  plannedTrade()
    .run(activate({ fee: '1' }))
    .run(annotate(details))
    .run(closeTrade({ price: '54.5', fee: '1.25', note }));

it('writes a trade, or its fills, with P&L, fees, R, currency, setup and tags', () => {
  const { trade } = closed({ setup: 'Breakout', addTags: ['gap', 'news'] });
  const labels = { Currency: 'USD', Setup: 'Breakout', Tags: 'gap; news' };
  expect(rowsOf(csvOf('trades', [trade]))).toMatchObject([
    { 'P&L': '222.75', Fees: '2.25', R: '2.2275', ...labels },
  ]);
  expect(rowsOf(csvOf('fills', [trade]))).toMatchObject([
    { Action: 'Buy', Quantity: '50', Price: '50', Fee: '1', Amount: '-2501', ...labels },
    { Action: 'Sell', Quantity: '50', Price: '54.5', Fee: '1.25', Amount: '2723.75', 'Trade R': '2.2275' },
  ]);
});

it('starts with a byte order mark, and takes semicolons where the decimal mark is a comma', () => {
  expect(csvOf('trades', [closed().trade], ',')).toMatch(/^\ufeffTicker;.*\r\nAAPL;.*;222,75;2,2275;.*\r\n$/);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', "'quoted", '=HYPERLINK("a","b"),x'])(
  'the text %s is no formula, and imports again as it was',
  (text) => {
    const csv = csvOf('trades', [closed({ setup: text, review: text, addTags: [text] }, text).trade]);
    const safe = `'${text}`;
    expect(rowsOf(csv)).toMatchObject([{ Setup: safe, Review: safe, Tags: safe, 'Close note': safe }]);
    expect(readTable(csv).trades).toMatchObject([{ setup: text, review: text, tags: [text] }]);
  },
);

describe.each(['trades', 'fills'])('the %s file', (kind) => {
  const now = '2026-05-01T00:00:00Z';
  const journals = {
    planned: readBackup(generateJournal({ closed: 150, active: 10, planned: 2, cancelled: 2, now })).trades,
    generated: readTable(ledgerFile(generateLedger({ seed: 1, rows: 600, tickers: 5, rowsADay: 3 }))).trades,
    brokers: Object.values(BROKER_FILES).flatMap((text) => readTable(text).trades),
  };
  const resultsOf = (trades) =>
    Object.fromEntries(
      trades.flatMap(({ id, state, direction, realizedPnl, currency, openQuantity }) =>
        state === 'closed' || state === 'active'
          ? [
              [
                id,
                `${direction} ${state === 'closed' ? roundTo(realizedPnl, 12) : openQuantity} ${state} ${currency}`,
              ],
            ]
          : [],
      ),
    );

  it.each(
    Object.keys(journals).flatMap((name) => [
      [name, '.'],
      [name, ','],
    ]),
  )('of the %s trades, written with "%s", imports again with the same P&L', (name, mark) => {
    const again = readTable(csvOf(kind, journals[name], mark), { timeZone: 'UTC' });
    expect(resultsOf(again.trades)).toEqual(resultsOf(journals[name]));
    expect(again.flagged).toEqual([]);
  });

  it('adds nothing to the journal that it came from', () => {
    const { log, trade } = closed();
    const journal = new ImportingJournal();
    journal.logs.set(log.id, log);
    expect(journal.import(csvOf(kind, [trade]))).toMatchObject({ changes: [], unchangedCount: 1 });
  });
});
