import { describe, expect, it } from 'vitest';
import { LEDGER_HEADER, plannedTrade } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { linesLeftOut, readTable, resultOf } from '../testing/read-table';
import { activate, annotate, applyCommand, closeTrade, deleteTrade } from '../trade';

/** Rows are given oldest first, as "day action quantity price amount" in March 2026, and written newest first. */
function schwab(...rows) {
  const lines = rows.map((row) => {
    const [day, action, quantity = '', price = '', amount = '', fee = ''] = row.split('|');
    return `03/${day}/2026,${action},AAPL,APPLE,${quantity},${price},${fee},${amount}`;
  });
  return [LEDGER_HEADER, ...lines.reverse(), ''].join('\n');
}

const BUY = '02|Buy|50|50.2|-2511|1';
const SELL = '19|Sell|50|54|2699|1';
const results = ({ trades }) => trades.map(resultOf);

function change(journal, id, command) {
  const context = {
    now: '2026-06-01T00:00:01.500Z',
    newId: () => `typed-${journal.logs.get(id).records.length}`,
  };
  journal.logs.set(id, applyCommand(journal.logs.get(id), command, context).log);
}

describe('a file is a window', () => {
  it('leaves out a sale of more than is held, with its trade, unless it is called a short', () => {
    const text = schwab('02|Buy|10|50|-500', '03|Sell|30|55|1650', '04|Buy|20|52|-1040');
    expect(linesLeftOut(readTable(text))).toEqual({ boughtBeforeFile: [3, 4] });
    expect(results(readTable(text, { shorts: ['AAPL'] }))).toEqual(['AAPL long 50 USD', 'AAPL short 60 USD']);
  });

  it('continues a trade that an earlier file left open, and keeps what was added to it', () => {
    const journal = new ImportingJournal();
    journal.import(schwab(BUY));
    change(journal, journal.trades[0].id, annotate({ setup: 'Breakout' }));
    expect(journal.import(schwab(SELL)).changes).toMatchObject([{ kind: 'continued' }]);
    expect(journal.trades).toMatchObject([{ realizedPnl: '188', setup: 'Breakout' }]);
  });

  it('completes a sale once the earlier period is imported', () => {
    const journal = new ImportingJournal();
    expect(journal.import(schwab(SELL)).changes).toEqual([]);
    journal.import(schwab(BUY));
    expect(results(journal)).toEqual(['AAPL long 188 USD']);
  });

  it('keeps the order of a day that a later file completes', () => {
    const day = ['09|Sell|10|51|510', '09|Buy|20|50|-1000', '09|Sell|20|52|1040', '09|Sell Short|5|53|265'];
    const journal = new ImportingJournal();
    for (const rows of [day, ['02|Buy|10|50|-500', day[0]], ['10|Buy|5|50|-250']])
      journal.import(schwab(...rows));
    expect(results(journal)).toEqual(['AAPL long 10 USD', 'AAPL long 40 USD', 'AAPL short 15 USD']);
  });

  it('is not misled by a file that is cut between the two rows of a split', () => {
    const [out, into] = ['05|Reverse Split|-50', '05|Reverse Split|5'];
    const journal = new ImportingJournal();
    for (const rows of [
      [BUY, out],
      [BUY, out, into],
      [into, '19|Sell|5|540|2700'],
    ])
      journal.import(schwab(...rows));
    expect(results(journal)).toEqual(['AAPL long 189 USD']);
  });

  it('adds nothing twice, yet keeps two identical rows as two fills', () => {
    const journal = new ImportingJournal();
    journal.import(schwab(BUY, BUY));
    expect(journal.import(schwab(BUY, BUY))).toMatchObject({ changes: [], unchangedCount: 1 });
    expect(results(journal)).toEqual(['AAPL long 100 open']);
  });

  it('brings back a trade that the user deleted only when asked', () => {
    const journal = new ImportingJournal();
    journal.import(schwab(BUY, SELL));
    change(journal, journal.trades[0].id, deleteTrade());
    expect(journal.import(schwab(BUY, SELL))).toMatchObject({ changes: [], deletedCount: 1 });
    journal.import(schwab(BUY, SELL), { restoresDeleted: true });
    expect(results(journal)).toEqual(['AAPL long 188 USD']);
  });
});

describe('a trade that is in the journal already', () => {
  function journalWith(script) {
    const journal = new ImportingJournal();
    journal.logs.set(script.log.id, script.log);
    return journal;
  }
  const active = () => plannedTrade().run(activate());

  it.each([
    ['planned', plannedTrade],
    ['active', active],
    ['closed', () => active().run(closeTrade({ price: '53', note: 'Typed' }))],
  ])('takes the real fills while %s, and keeps its plan', (_, script) => {
    const journal = journalWith(script());
    expect(journal.import(schwab(BUY, SELL)).offered).toMatchObject([{ isTaken: true }]);
    expect(journal.trades).toMatchObject([
      { id: 't1', state: 'closed', realizedPnl: '188', rMultiple: 1.88, entry: '50' },
    ]);
    expect(journal.import(schwab(BUY, SELL)).changes).toEqual([]);
  });

  it('is closed by a sale whose purchase is before the file', () => {
    const journal = journalWith(active());
    journal.import(schwab(SELL));
    expect(journal.trades).toMatchObject([{ id: 't1', realizedPnl: '199' }]);
  });

  it('is left alone where the user turns the match down', () => {
    const journal = journalWith(active());
    journal.import(schwab(BUY, SELL), { matches: { t1: false } });
    expect(results(journal).sort()).toEqual(['AAPL long 188 USD', 'AAPL long 50 open']);
  });
});

describe('no result is made up', () => {
  it.each([
    ['a transfer', ['02|Buy|10|50|-500', '05|Security Transfer|5', '09|Sell|15|55|825'], [2, 3, 4]],
    ['a merger on the day of the purchase', ['02|Buy|10|50|-500', '02|Cash Merger Adj|-10'], [2, 3]],
    ['a split of more shares than the file shows', ['02|Buy|10|50|-500', '05|Stock Split|37'], [2, 3]],
  ])('%s holds its trade back', (_, rows, lines) => {
    const file = readTable(schwab(...rows));
    expect(file.trades).toEqual([]);
    expect(linesLeftOut(file)).toEqual({ sharesMoved: lines });
  });

  it.each(['02', '05'])(
    'an unreadable row on day %s holds its trade back, until the file is mended',
    (day) => {
      const journal = new ImportingJournal();
      const plan = journal.import(schwab(BUY, `${day}|Sell|2O|52|1040`));
      expect(linesLeftOut(plan)).toEqual({ unreadable: [2], besideUnreadable: [3] });
      journal.import(schwab(BUY, `${day}|Sell|20|52|1040`));
      expect(results(journal)).toEqual(['AAPL long 30 open']);
    },
  );

  it.each([4000, 6000])('a position of %i fills is too large for one trade, and says so', (count) => {
    const { trades, leftOut } = readTable(schwab(...Array(count).fill(BUY)));
    expect([trades, leftOut.length, leftOut[0].reason]).toEqual([[], count, 'tooManyFills']);
  });

  it('counts a dividend only while the position is open', () => {
    const file = readTable(schwab(BUY, '10|Cash Dividend|||12.5', SELL, '25|Cash Dividend|||12.5'));
    expect(results(file)).toEqual(['AAPL long 200.5 USD']);
    expect(linesLeftOut(file)).toEqual({ noPosition: [2] });
  });

  it("takes a money fund's sweeps for cash", () => {
    const text = schwab('02|Buy|500|1|-500', '03|Redemption From Core|-500|1|500').replaceAll(
      'AAPL',
      'SPAXX',
    );
    expect(linesLeftOut(readTable(text))).toEqual({ cash: [2, 3] });
  });
});

describe("the broker's cash amount is the truth", () => {
  const fillOf = (row) => readTable(schwab(row)).trades[0].executions[0];

  it("puts what the price's rounding explains into the price, and the rest into the fee", () => {
    expect(fillOf('02|Buy|1000|10.00|-10004')).toMatchObject({ price: '10.004', fee: '0' });
    expect(fillOf('02|Buy|100|10.00|-1004.95')).toMatchObject({ price: '10', fee: '4.95' });
  });

  it('points out a row that is over 5% out', () => {
    expect(readTable(schwab('02|Buy|100|10|-1049')).flagged).toEqual([]);
    expect(readTable(schwab('02|Buy|100|10|-1051')).flagged).toEqual([
      { line: 2, ticker: 'AAPL', code: 'amountOff' },
    ]);
  });
});
