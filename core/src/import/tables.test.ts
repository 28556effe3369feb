import { describe, expect, it } from 'vitest';
import { BROKER_FILES } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { linesLeftOut, readTable, resultOf } from '../testing/read-table';

const results = (text, options) => readTable(text, options).trades.map(resultOf);
const TRIPS = 'Ticker,Side,Entry date,Entry,Shares,Exit date,Exit';

describe('a table of whole trades', () => {
  it('gives an R only where it has a stop, and keeps setups and tags', () => {
    expect(readTable(BROKER_FILES.spreadsheet).trades).toMatchObject([
      { rMultiple: 2.48, riskAmount: '100', setup: 'Breakout', tags: ['gap', 'news'] },
      { rMultiple: -1.03, setup: 'Pullback' },
      { rMultiple: null, stop: null },
      { state: 'active', stop: '39.5', openPnlAtStop: '-100' },
    ]);
  });

  it('keeps overlapping trades in one ticker apart', () => {
    const text = `${TRIPS}\nA,long,2025-03-03,10,5,2025-03-20,12\nA,short,2025-03-04,11,5,2025-03-05,10`;
    expect(results(text)).toEqual(['A long 10 USD', 'A short 5 USD']);
  });

  it('counts a column of dividends', () => {
    const text = `${TRIPS},Dividends\nA,long,2025-03-03,10,5,2025-03-03,12,1.5\nB,long,2025-03-04,10,5,,,2`;
    const journal = new ImportingJournal();
    journal.import(text);
    expect(journal.trades.map(({ realizedPnl }) => realizedPnl)).toEqual(['11.5', '2']);
    expect(journal.import(text).changes).toEqual([]);
  });

  it('updates a trade whose row gained an exit or was mended', () => {
    const journal = new ImportingJournal();
    for (const exit of [',', '2025-03-20,12', '2025-03-20,13'])
      journal.import(`${TRIPS}\nA,long,2025-03-03,10,5,${exit}`);
    expect(journal.trades.map(resultOf)).toEqual(['A long 15 USD']);
  });

  it('uses no stop that was trailed past the entry, and says so', () => {
    const { trades, flagged } = readTable(`${TRIPS},Stop\nA,long,2025-03-03,10,5,2025-03-20,12,11`);
    expect(trades[0].rMultiple).toBeNull();
    expect(flagged).toEqual([{ line: 2, ticker: 'A', code: 'stopNotUsed' }]);
  });

  it.each([
    ['2025-03-03,10,5,2025-03-01,12', { code: 'exitBeforeEntry' }],
    ['2025-02-30,10,5,2025-03-04,12', { code: 'notADate', text: '2025-02-30' }],
    ['2052-03-03,10,5,,', { code: 'inFuture', text: '2052-03-03' }],
    ['2025-03-03,1O,5,,', { code: 'notANumber', text: '1O' }],
    ['2025-03-03,10,5,2025-03-04,', { code: 'missing', column: 'Exit' }],
    ['2025-03-03,10,5,2025-03-04,1,200', { code: 'shiftedCells' }],
  ])('leaves out %s, with its fault', (cells, fault) => {
    expect(readTable(`${TRIPS}\nA,long,${cells}\n`)).toMatchObject({
      trades: [],
      leftOut: [{ line: 2, fault }],
    });
  });
});

describe('a table of fills', () => {
  it('tells the side from the sign of the quantity where no column does', () => {
    expect(results('Date,Symbol,Qty,Price\n2025-03-03,A,5,10\n2025-03-04,A,-5,12')).toEqual([
      'A long 10 USD',
    ]);
  });

  it('never takes a side that it does not know for a purchase without saying so', () => {
    const text = 'Date,Symbol,Type,Qty,Price\n2025-03-03,A,Købt,5,10\n2025-03-04,A,Solgt,5,12';
    expect(readTable(text).flagged).toEqual([{ line: 2, ticker: 'A', code: 'sideAssumed' }]);
    const mapped = readTable(text, { mapping: ['date', 'ticker', 'side', 'quantity', 'price'] });
    expect(mapped.leftOut.map(({ fault }) => fault.text)).toEqual(['Købt', 'Solgt']);
  });

  it('takes an amount with or without the fee in it', () => {
    const table = (bought, sold) =>
      `Date,Symbol,Side,Qty,Price,Fee,Total\n2025-03-03,A,buy,5,10,1,${bought}\n2025-03-04,A,sell,5,12,1,${sold}`;
    expect([...results(table(50, 60)), ...results(table(-51, 59))]).toEqual(['A long 8 USD', 'A long 8 USD']);
  });

  it('counts what was filled of an order, and no order that was not', () => {
    const orders =
      'Date,Symbol,Side,Qty,Price,Status\n2025-03-03,A,buy,5,10,Filled\n2025-03-04,A,buy,9,8,Cancelled';
    expect(results(orders)).toEqual(['A long 5 open']);
    expect(linesLeftOut(readTable(orders))).toEqual({ notFilled: [3] });
    const partly =
      'Filled Time,Symbol,B/S,Qty,Filled Qty,Price,Filled Avg Price,Status\n2025-03-03,A,buy,9,4,8,7.5,Cancelled';
    expect(readTable(partly).trades).toMatchObject([{ openQuantity: '4', averageEntry: '7.5' }]);
  });

  it('leaves out what is neither a stock nor a coin', () => {
    const rows = ['Stock', 'Equity Option', 'Futures', 'Forex', 'Bond'].map(
      (kind) => `2025-03-03,A,buy,1,10,${kind}`,
    );
    expect(linesLeftOut(readTable(['Date,Symbol,Side,Qty,Price,Asset type', ...rows].join('\n')))).toEqual({
      option: [3],
      otherInstrument: [4],
      currencyConversion: [5],
      bond: [6],
    });
  });

  it('names the columns that it lacks, and reads them once they are assigned', () => {
    const text = 'When,What,Side,How many,Price\n2025-03-03,A,buy,5,10';
    expect(() => readTable(text)).toThrow('The file has no column for: ticker, date, quantity.');
    expect(results(text, { mapping: ['date', 'ticker', 'side', 'quantity', 'price'] })).toEqual([
      'A long 5 open',
    ]);
  });
});

it.each(['0.000000000000000001,,999999999999999', '5,0,-10', '5,,0', '5,-3,'])(
  'the quantity, price and total %s give a trade or a reason, and no crash',
  (cells) => {
    const { trades, leftOut } = readTable(`Date,Symbol,Side,Qty,Price,Total\n2025-03-03,A,buy,${cells}\n`);
    expect(trades.length + leftOut.length).toBe(1);
  },
);

describe('what the file does not show is asked', () => {
  it('day and month', () => {
    const text = `${TRIPS}\nA,long,01/02/2025,10,5,,`;
    expect(() => readTable(text)).toThrow(/Line 2: .01\/02\/2025. .*day or the month/);
    expect(readTable(text, { dateOrder: 'dmy' }).trades[0].activatedAt).toMatch(/^2025-02-01/);
  });

  it('the decimal mark', () => {
    const text = `${TRIPS}\nA,long,2025-03-03,1.250,5,,`.replaceAll(',', ';');
    expect(() => readTable(text)).toThrow('it could be 1.25 or 1250');
    expect(readTable(text, { decimalMark: ',' }).trades[0].averageEntry).toBe('1250');
  });
});

describe('times', () => {
  it("are in the broker's zone, summer and winter, unless another is chosen", () => {
    const entered = (text, options) =>
      readTable(text, { timeZone: 'Asia/Tokyo', ...options }).trades[0].activatedAt;
    const winter = BROKER_FILES.ibkrActivity;
    expect(entered(winter)).toBe('2025-02-03T15:00:00.000Z');
    expect(entered(winter.replace(/2025-0[23]/g, '2025-07'))).toMatch(/^2025-07-03T1[34]:/);
    expect(entered(winter, { fileTimeZone: 'Europe/Berlin' })).toBe('2025-02-03T09:00:00.000Z');
  });

  it.each(['Pacific/Pago_Pago', 'America/Los_Angeles', 'Asia/Singapore', 'Pacific/Kiritimati'])(
    'that are only a date stay on that day in %s',
    (timeZone) => {
      const { activatedAt } = readTable(BROKER_FILES.spreadsheet, { timeZone }).trades[0];
      expect(new Date(activatedAt).toLocaleDateString('en-CA', { timeZone })).toBe('2025-03-03');
    },
  );
});

it.each([
  ['', 'The file is empty.'],
  ['PK\u0003\u0004', 'Save the sheet as CSV.'],
  ['%PDF-1.7', 'not UTF-8 text'],
  ['D\0a\0t\0e\0', 'not UTF-8 text'],
  [`${TRIPS},Geb\ufffdhren\nA,long,2025-03-03,10,5,,,1`, 'Save it as CSV UTF-8.'],
  ['<html><body>a, b, c</body></html>', 'not a table'],
  [`${TRIPS}\n`, 'a header but no rows'],
  [`${TRIPS}\nA,"long,2025-03-03,10,5,,\nB,long,2025-03-03,10,5,,\n`, 'Line 2'],
])('%j is refused in plain words', (text, cause) => {
  expect(() => readTable(text)).toThrow(cause);
});
