import { expect, it } from 'vitest';
import { sumOf } from '../amounts';
import { BROKER_FILES, generateLedger, ledgerFile, seededRandom } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { readTable } from '../testing/read-table';
import { mergeLogs } from '../trade';

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

const ledgerOf = (seed) =>
  generateLedger({ seed, rows: 25, tickers: 1 + (seed % 3), rowsADay: 1 + (seed % 7) });

/** All that a trader sees. Milliseconds only order the trades of one day. */
const contentsOf = (journal) =>
  journal.trades
    .map(({ ticker, direction, state, realizedPnl, openQuantity, executions, splits, income }) =>
      JSON.stringify({
        ...{ ticker, direction, state, realizedPnl, openQuantity },
        fills: executions.map(({ at, price, quantity, fee }) => [at.slice(0, 10), price, quantity, fee]),
        splits: splits.map(({ newUnits, oldUnits }) => [newUnits, oldUnits]),
        income: income.map(({ amount }) => amount).sort(),
      }),
    )
    .sort();

function journalOf(files, device) {
  const journal = new ImportingJournal(device);
  for (const rows of files) journal.import(ledgerFile(rows));
  return journal;
}

/** Stretches that cover all the rows and overlap, in a random order. They may be cut inside a day. */
function overlappingParts(rows, random) {
  const cuts = Array.from({ length: random.integer(1, 4) }, () => random.integer(1, rows.length - 1));
  const edges = [0, ...cuts.sort((a, b) => a - b), rows.length];
  return edges
    .slice(1)
    .map((end, at) => rows.slice(Math.max(0, edges[at] - random.integer(1, 3)), end))
    .map((part) => ({ part, place: random.next() }))
    .sort((a, b) => a.place - b.place)
    .map(({ part }) => part);
}

it('for tickers that end flat, P&L is the sum of the cash amounts', () => {
  for (const seed of SEEDS) {
    const all = ledgerOf(seed);
    const rows = all.filter(({ ticker }, at) =>
      all.slice(at).some((row) => row.ticker === ticker && row.held === 0),
    );
    if (rows.length === 0) continue;
    const { trades, leftOut, flagged } = readTable(ledgerFile(rows));
    expect({ seed, leftOut, flagged }).toEqual({ seed, leftOut: [], flagged: [] });
    expect(trades.filter(({ state }) => state === 'closed')).toHaveLength(
      rows.filter(({ held }) => held === 0).length,
    );
    for (const ticker of new Set(rows.map((row) => row.ticker))) {
      const total = (items, field) =>
        sumOf(items.flatMap((item) => (item.ticker === ticker ? item[field] : []))).toFixed();
      expect(total(trades, 'realizedPnl'), `seed ${seed}`).toBe(total(rows, 'cash'));
    }
  }
});

it("the preview's results are those of the trades that are stored", () => {
  for (const text of [...Object.values(BROKER_FILES), ...SEEDS.map((seed) => ledgerFile(ledgerOf(seed)))]) {
    for (const { currency, pnl, at, after } of new ImportingJournal().import(text).changes) {
      const { trade } = after();
      expect({ currency, pnl, at }).toEqual({
        currency: trade.currency,
        pnl: trade.state === 'closed' ? trade.realizedPnl : null,
        at: Date.parse(trade.closedAt ?? trade.activatedAt),
      });
    }
  }
});

it('overlapping parts of a file, imported in any order, give the journal of the whole file', () => {
  for (const seed of SEEDS) {
    const rows = ledgerOf(seed);
    const journal = journalOf(overlappingParts(rows, seededRandom(seed * 7919)));
    expect(contentsOf(journal), `seed ${seed}`).toEqual(contentsOf(journalOf([rows])));
    expect(journal.import(ledgerFile(rows)).changes, `seed ${seed}`).toEqual([]);
  }
});

it('two devices that import overlapping files add nothing twice when they sync', () => {
  for (const seed of SEEDS) {
    const rows = ledgerOf(seed);
    const [one, other] = [journalOf([rows.slice(0, 5 + (seed % 21))], 'a'), journalOf([rows], 'b')];
    for (const [id, log] of other.logs)
      one.logs.set(id, one.logs.has(id) ? mergeLogs(one.logs.get(id), log) : log);
    expect(contentsOf(one), `seed ${seed}`).toEqual(contentsOf(other));
    expect(
      one.trades.flatMap(({ flags, replaced }) => [...flags, ...replaced]),
      `seed ${seed}`,
    ).toEqual([]);
  }
});
