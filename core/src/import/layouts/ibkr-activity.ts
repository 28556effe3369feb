import { exact, toDecimal } from '../../amounts';
import type { LeftOutReason } from '../movement';
import type { Layout, Reading } from '../reading/layout';
import { type Row, negated } from '../reading/row';
import { readHistoryRow } from './ibkr-history';
import { IBKR, categoryOf, effectOf, incomeLabel } from './interactive-brokers';

function readTrade(row: Row, level: string): Reading | LeftOutReason {
  const category = categoryOf(row.upper('assetcategory'));
  if (typeof category === 'string') return category;
  if (row.upper('datadiscriminator') !== level) return 'repeated';
  const [ticker, quantity, codes] = [row.upper('symbol'), row.required('quantity'), row.upper('code')];
  // The broker took the fill back.
  if (/\bCA\b/.test(codes)) return { kind: 'shares', ticker, change: quantity, cause: 'other' };
  const commission = row.sum('commfee', 'commtax');
  const proceeds = row.number('proceeds');
  return {
    kind: 'fill',
    ...category,
    ticker,
    side: quantity.startsWith('-') ? 'sell' : 'buy',
    effect: effectOf(codes),
    quantity,
    price: row.required('tprice'),
    currency: row.upper('currency'),
    cash: proceeds && toDecimal(exact(proceeds).plus(commission)),
    fee: negated(commission),
  };
}

/** "HAZL(US000000001) Split 4 for 1 (HAZL, HAZEL INC, US000000001)": the last brackets name the shares that move. */
function readCorporateAction(row: Row): Reading {
  const description = row.upper('description');
  const ticker = /\(([^(),]+?)(?:\.OLD)?, .*\)$/.exec(description)?.[1] ?? description.split('(')[0]!.trim();
  const change = row.required('quantity');
  const [, newUnits, oldUnits] = /\) SPLIT (\d+) FOR (\d+)/.exec(description) ?? [];
  const isExchange = Number(newUnits) < Number(oldUnits) || /CUSIP\/ISIN CHANGE/.test(description);
  return { kind: 'shares', ticker, change, cause: isExchange ? 'exchange' : newUnits ? 'split' : 'other' };
}

function readRow(row: Row, level: string): Reading | LeftOutReason {
  const section = row.upper(0);
  if (!/^(TRADES|DIVIDENDS|WITHHOLDING TAX|PAYMENT IN LIEU.*|CORPORATE ACTIONS|TRANSFERS)$/.test(section))
    return 'otherSection';
  if (row.upper(1) !== 'DATA' || row.upper(2).startsWith('TOTAL')) return 'total';
  if (section === 'TRADES') return readTrade(row, level);
  if (section === 'CORPORATE ACTIONS' || section === 'TRANSFERS') {
    const category = categoryOf(row.upper('assetcategory'));
    if (typeof category === 'string') return category === 'currencyConversion' ? 'cash' : category;
    if (section === 'CORPORATE ACTIONS') return readCorporateAction(row);
    return { kind: 'shares', ticker: row.upper('symbol'), change: row.required('qty'), cause: 'other' };
  }
  const ticker = /^([^(]+?) ?\(\w+\)/.exec(row.upper('description'))?.[1];
  if (!ticker) return 'cash';
  const [amount, currency] = [row.required('amount'), row.upper('currency')];
  return { kind: 'income', ticker, amount, currency, label: incomeLabel(section) };
}

export const ibkrActivity: Layout = {
  ...IBKR,
  recognizes: (columns) =>
    columns.placeOf('header') === 1 &&
    (columns.has('statement', 'fieldname') || columns.has('trades', 'tprice')),
  isSectionHeader: (cells) => cells[1]?.toLowerCase() === 'header',
  time: (row) => row.text('datetime', 'date', 'reportdate'),
  account: (row) => row.upper('account'),
  reader: (rows, account) => {
    // Order, Trade and ClosedLot rows repeat the same fills.
    const levels = new Set(rows.map((row) => row.upper('datadiscriminator')));
    const level = ['ORDER', 'TRADE'].find((name) => levels.has(name)) ?? '';
    const base = rows.find((row) => row.upper(2) === 'BASE CURRENCY')?.upper(3) ?? account.currency;
    return (row) =>
      row.upper(0) === 'TRANSACTION HISTORY' ? readHistoryRow(row, base) : readRow(row, level);
  },
};
