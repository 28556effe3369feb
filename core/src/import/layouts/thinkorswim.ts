import type { Effect, LeftOutReason } from '../movement';
import { type FillReading, type Layout, type Reading, firstFit, holdsNoDigit } from '../reading/layout';
import { type Columns, type Row, negated, unsigned } from '../reading/row';
import { exact, sumOf, roundTo } from '../../amounts';

const EFFECTS: [RegExp, Effect][] = [
  [/OPEN/, 'opens'],
  [/CLOSE/, 'closes'],
  [/AUTO/, 'either'],
];
// "BOT +100 GALE @25.00", at times with a word before it.
const STOCK_TRADE = /\b(BOT|SOLD) [-+]?([\d.,]+) (\S+) @/;
const FEE_PLACES = 8;

const isCashBalance = (columns: Columns): boolean =>
  columns.has('date', 'time', 'type', 'ref', 'description', 'amount', 'balance') && columns.placeOf('date') === 0;
const isTradeHistory = (columns: Columns): boolean => columns.has('exectime', 'side', 'qty', 'poseffect');

const time = (row: Row): string => row.text('exectime') || `${row.text('date')} ${row.text('time')}`.trim();

/** By day, since the two sections cut an order into fills differently and their times differ by seconds. */
const feeKey = (row: Row, side: string, ticker: string): string => `${time(row).split(/[ T]/)[0]} ${side} ${ticker}`;

/** Fees are only in Cash Balance. Each fill takes them from the rows of its day in turn, by quantity. */
function feeFinder(rows: readonly Row[]): (row: Row, fill: FillReading) => string {
  const owed = new Map<string, { units: string; fee: string }[]>();
  for (const row of rows) {
    const [, verb, units = '', ticker = ''] = (isCashBalance(row.columns) && STOCK_TRADE.exec(row.upper('description'))) || [];
    if (!verb) continue;
    const key = feeKey(row, verb === 'BOT' ? 'buy' : 'sell', ticker);
    const fee = negated(row.sum('miscfees', 'commissionsfees'));
    if (!owed.has(key)) owed.set(key, []);
    owed.get(key)!.push({ units: row.numberIn(units) ?? '0', fee });
  }
  return (row, { side, ticker, quantity }) => {
    const lots = owed.get(feeKey(row, side, ticker)) ?? [];
    const shares: string[] = [];
    // Cash Balance runs oldest first and Trade History newest first.
    for (let left = exact(unsigned(quantity)); left.gt(0) && lots.length > 0; ) {
      const { units, fee } = lots.pop()!;
      const share = left.gte(units) ? fee : roundTo(left.times(fee).div(units), FEE_PLACES);
      if (left.lt(units))
        lots.push({ units: exact(units).minus(left).toFixed(), fee: exact(fee).minus(share).toFixed() });
      shares.push(share);
      left = left.minus(units);
    }
    return roundTo(sumOf(shares), FEE_PLACES);
  };
}

function readCash(row: Row): Reading | LeftOutReason {
  const [type, description] = [row.upper('type'), row.upper('description')];
  if (type === 'TRD') return 'repeated';
  const paidBy = /DIVIDEND.*~(\S+)$/.exec(description)?.[1];
  if (paidBy) return { kind: 'income', ticker: paidBy, amount: row.required('amount'), currency: 'USD', label: 'Dividend' };
  // Receive and deliver: "STOCK SPLIT 30.0 GALE".
  const [, change, ticker] = (type === 'RAD' && / (-?\d[\d.,]*) ([A-Z.]+)$/.exec(description)) || [];
  if (!change || !ticker) return description === 'TOTAL' ? 'total' : 'cash';
  const cause = /REVERSE/.test(description) ? 'exchange' : /SPLIT/.test(description) ? 'split' : 'other';
  return { kind: 'shares', ticker, change: row.numberIn(change)!, cause };
}

export const thinkorswim: Layout = {
  source: 'thinkorswim',
  // It writes times in the zone that it is set to show, which is the computer's unless changed.
  dateOrder: 'mdy',
  isNewestFirst: true,
  recognizes: (columns) =>
    isCashBalance(columns) || isTradeHistory(columns) || columns.has('timeplaced', 'spread', 'poseffect'),
  isSectionHeader: (cells) => cells.filter(Boolean).length > 2 && holdsNoDigit(cells),
  time,
  reader: (rows) => {
    const feeOf = feeFinder(rows);
    return (row) => {
      if (isCashBalance(row.columns)) return readCash(row);
      if (!isTradeHistory(row.columns)) return 'otherSection';
      const type = row.upper('type');
      if (/CALL|PUT/.test(type)) return 'option';
      if (type === 'FOREX') return 'currencyConversion';
      if (!/^(STOCK|ETF|FUND|)$/.test(type) || row.text('symbol').startsWith('/')) return 'otherInstrument';
      const fill: FillReading = {
        kind: 'fill',
        ticker: row.upper('symbol'),
        side: row.upper('side').startsWith('B') ? 'buy' : 'sell',
        effect: firstFit(row.upper('poseffect'), EFFECTS),
        quantity: row.required('qty'),
        price: row.required('price'),
        currency: 'USD',
      };
      return { ...fill, fee: feeOf(row, fill) };
    };
  },
};
