import { type Exact, exact, roundTo, toDecimal } from '../../amounts';
import type { Effect, LeftOutReason, Side } from '../movement';
import { type FillReading, type Layout, type Reading, firstFit, holdsNoDigit } from '../reading/layout';
import { type Columns, type Row, negated, unsigned } from '../reading/row';
import { pushTo } from '../steps';

const EFFECTS: [RegExp, Effect][] = [
  [/OPEN/, 'opens'],
  [/CLOSE/, 'closes'],
  [/AUTO/, 'either'],
];
// "BOT +100 GALE @25.00", at times with a word before it.
const STOCK_TRADE = /\b(BOT|SOLD) [-+]?([\d.,]+) (\S+) @([\d.,]+)/;
const FEE_PLACES = 8;

// Forex Statements has the same columns, and one more.
const isCashBalance = (columns: Columns): boolean =>
  columns.has('date', 'time', 'type', 'ref', 'description', 'amount', 'balance') && !columns.has('amountusd');
const isTradeHistory = (columns: Columns): boolean => columns.has('exectime', 'side', 'qty', 'poseffect');

const time = (row: Row): string => row.text('exectime') || `${row.text('date')} ${row.text('time')}`.trim();

/** By day, since the two sections cut an order into fills differently and their times differ by seconds. */
const feeKey = (when: string, side: string, ticker: string): string =>
  `${when.split(/[ T]/)[0]} ${side} ${ticker}`;

function stockTradeIn(row: Row): { side: Side; units: string; ticker: string; price: string } | null {
  const [, verb, units = '', ticker = '', price = ''] = STOCK_TRADE.exec(row.upper('description')) ?? [];
  return verb ? { side: verb === 'BOT' ? 'buy' : 'sell', units, ticker, price } : null;
}

const feeIn = (row: Row): string => negated(row.sum('miscfees', 'commissionsfees'));

/** Fees are only in Cash Balance. Each fill takes them from the rows of its day in turn, by quantity. */
function feeFinder(rows: readonly Row[]): (fill: FillReading) => string {
  const owed = new Map<string, { row: Row; units: string; taken: Exact }[]>();
  for (const row of rows) {
    const trade = isCashBalance(row.columns) && stockTradeIn(row);
    if (trade)
      pushTo(owed, feeKey(time(row), trade.side, trade.ticker), { row, units: trade.units, taken: exact(0) });
  }
  return ({ time: when = '', side, ticker, quantity }) => {
    const lots = owed.get(feeKey(when, side, ticker)) ?? [];
    let fee = exact(0);
    // Cash Balance runs oldest first and Trade History newest first.
    for (let left = exact(unsigned(quantity)); left.gt(0) && lots.length > 0;) {
      const lot = lots[lots.length - 1]!;
      const units = exact(lot.row.numberIn(lot.units) ?? 0);
      const shareOf = (taken: Exact) =>
        units.isZero() ? 0 : roundTo(taken.times(feeIn(lot.row)).div(units), FEE_PLACES);
      const taken = lot.taken.plus(left).lt(units) ? lot.taken.plus(left) : units;
      fee = fee.plus(shareOf(taken)).minus(shareOf(lot.taken));
      left = left.minus(taken.minus(lot.taken));
      lot.taken = taken;
      if (taken.eq(units)) lots.pop();
    }
    return toDecimal(fee);
  };
}

/** For a statement with no Trade History. It does not say which sales are shorts. */
function readCashTrade(row: Row): Reading | LeftOutReason {
  const trade = stockTradeIn(row);
  if (!trade || trade.ticker.includes('/'))
    return /CALL|PUT/.test(row.upper('description')) ? 'option' : 'otherInstrument';
  const { side, ticker } = trade;
  const [quantity, price] = [row.numberIn(trade.units) ?? '0', row.numberIn(trade.price)];
  return { kind: 'fill', ticker, side, quantity, price, currency: 'USD', fee: feeIn(row) };
}

function readCash(row: Row, hasTradeHistory: boolean): Reading | LeftOutReason {
  const [type, description] = [row.upper('type'), row.upper('description')];
  if (type === 'TRD') return hasTradeHistory ? 'repeated' : readCashTrade(row);
  const paidBy = /DIVIDEND.*~(\S+)$/.exec(description)?.[1];
  if (paidBy)
    return {
      kind: 'income',
      ticker: paidBy,
      amount: row.required('amount'),
      currency: 'USD',
      label: 'Dividend',
    };
  // Receive and deliver: "STOCK SPLIT 30.0 GALE".
  const [, change, ticker] = (type === 'RAD' && / (-?\d[\d.,]*) ([A-Z.]+)$/.exec(description)) || [];
  if (!change || !ticker) return description === 'TOTAL' ? 'total' : 'cash';
  const cause = /REVERSE/.test(description) ? 'exchange' : /SPLIT/.test(description) ? 'split' : 'other';
  return { kind: 'shares', ticker, change: row.numberIn(change)!, cause };
}

function readTrade(row: Row, when: string): FillReading | LeftOutReason {
  const type = row.upper('type');
  if (/CALL|PUT/.test(type)) return 'option';
  if (type === 'FOREX') return 'currencyConversion';
  if (!/^(STOCK|ETF|FUND|)$/.test(type) || row.text('symbol').startsWith('/')) return 'otherInstrument';
  return {
    kind: 'fill',
    time: when,
    ticker: row.upper('symbol'),
    side: row.side('side'),
    effect: firstFit(row.upper('poseffect'), EFFECTS),
    quantity: row.required('qty'),
    price: row.required('price'),
    currency: 'USD',
  };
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
    const hasTradeHistory = rows.some(({ columns }) => isTradeHistory(columns));
    let when = '';
    return (row) => {
      if (isCashBalance(row.columns)) return readCash(row, hasTradeHistory);
      if (!isTradeHistory(row.columns)) return 'otherSection';
      // Only the first leg of an order, such as a covered call, has a time.
      when = time(row) || when;
      const fill = readTrade(row, when);
      return typeof fill === 'string' ? fill : { ...fill, fee: feeOf(fill) };
    };
  },
};
