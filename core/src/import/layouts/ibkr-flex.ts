import { MAX_DECIMALS, exact, roundTo } from '../../amounts';
import type { LeftOutReason } from '../movement';
import { type FillReading, type Layout, type Reading, holdsNoDigit } from '../reading/layout';
import { type Columns, type Row, negated } from '../reading/row';
import { isOptionSymbol } from '../symbols';
import { IBKR, categoryOf, effectOf, incomeLabel } from './interactive-brokers';

const isTrades = (columns: Columns): boolean =>
  columns.has('quantity') &&
  columns.hasAny('tradeprice', 'price') &&
  columns.hasAny('buysell', 'tradeprice') &&
  columns.hasAny('currencyprimary', 'ibcommission', 'clientaccountid', 'conid');

const currencyOf = (row: Row): string => row.upper('currencyprimary', 'currency') || 'USD';

function time(row: Row): string {
  const date = row.text('datetime', 'tradedate', 'date', 'reportdate');
  return row.columns.has('datetime') ? date : `${date} ${row.text('tradetime')}`.trim();
}

/** Whether FXRateToBase leads to this currency: the file never names its base, but a rate of 1 gives it away. */
function isBase(currency: string, rows: readonly Row[]): boolean {
  return rows.every((row) => {
    const rate = row.text('fxratetobase');
    return !/\d/.test(rate) || /^1([.,]0*)?$/.test(rate) === (currencyOf(row) === currency);
  });
}

function readTrade(row: Row, base: string | null): Reading | LeftOutReason {
  const ticker = row.upper('symbol', 'isin');
  // A conversion looks like a trade, and has a pair for a symbol or no ISIN.
  if (/^([A-Z]{3}\.[A-Z]{3})?$/.test(ticker) && row.columns.hasAny('symbol', 'isin'))
    return 'currencyConversion';
  if (!isOptionSymbol(ticker) && (row.number('multiplier') ?? '1') !== '1') return 'otherInstrument';
  const [side, quantity] = [row.upper('buysell'), row.required('quantity')];
  if (side.includes('(CA.)')) return { kind: 'shares', ticker, change: quantity, cause: 'other' };

  const priceCurrency = currencyOf(row);
  const rate = (base && priceCurrency !== base && row.number('fxratetobase')) || '1';
  const currency = rate === '1' ? priceCurrency : base!;
  const converted = (amount: string) =>
    rate === '1' ? amount : roundTo(exact(amount).times(rate), MAX_DECIMALS);
  const fill: FillReading = {
    kind: 'fill',
    ticker,
    side: (side ? side.startsWith('S') : quantity.startsWith('-')) ? 'sell' : 'buy',
    effect: effectOf(row.upper('opencloseindicator', 'openclose', 'code')),
    quantity,
    price: row.required('tradeprice', 'price'),
    currency,
    priceCurrency,
    rate,
  };
  const fee = negated(row.sum('ibcommission', 'commission', 'taxes', 'tax'));
  const feeCurrency = row.upper('ibcommissioncurrency', 'commissioncurrency') || priceCurrency;
  if (feeCurrency !== priceCurrency)
    return feeCurrency === currency || fee === '0' ? { ...fill, fee } : { ...fill, unvaluedFee: feeCurrency };
  const cash = row.number('netcash');
  return { ...fill, fee: converted(fee), cash: cash && converted(cash) };
}

function readCashTransaction(row: Row, base: string | null): Reading | LeftOutReason {
  const [ticker, type] = [row.upper('symbol', 'isin'), row.text('type')];
  if (!ticker || !/dividend|withholding/i.test(type)) return 'cash';
  const rate = base && row.number('fxratetobase');
  const amount = roundTo(exact(row.required('amount')).times(rate ?? 1), MAX_DECIMALS);
  return {
    kind: 'income',
    ticker,
    amount,
    currency: rate ? base : currencyOf(row),
    label: incomeLabel(type),
  };
}

export const ibkrFlex: Layout = {
  ...IBKR,
  recognizes: isTrades,
  isSectionHeader: (cells) => cells.filter(Boolean).length > 3 && holdsNoDigit(cells),
  time,
  account: (row) => row.upper('clientaccountid', 'accountid'),
  reader: (rows, account) => {
    const base = isBase(account.currency, rows) ? account.currency : null;
    const levels = new Set(rows.map((row) => row.upper('levelofdetail')));
    const level = ['EXECUTION', 'ORDER'].find((name) => levels.has(name)) ?? '';
    return (row) => {
      if (/^[BE]O[FAS]$/.test(row.upper(0)) && row.cells.length < row.columns.width) return 'note';
      if (!isTrades(row.columns))
        return row.columns.has('type', 'amount') ? readCashTransaction(row, base) : 'otherSection';
      const category = categoryOf(row.upper('assetclass'));
      if (typeof category === 'string') return category;
      if (row.upper('levelofdetail') !== level) return 'repeated';
      const reading = readTrade(row, base);
      return typeof reading === 'string' ? reading : { ...reading, ...category };
    };
  },
};
