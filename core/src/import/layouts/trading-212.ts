import { type Decimal, exact, roundTo, sumOf, toDecimal } from '../../amounts';
import type { Layout } from '../reading/layout';
import { leaving } from '../reading/ledger-row';
import { type Row, unsigned } from '../reading/row';

const FEES =
  'currencyconversionfee stampdutyreservetax stampduty frenchtransactiontax transactionfee finrafee ptmlevy'.split(
    ' ',
  );
const RATE_DIGITS = 8;

/** Newer files have a column for each amount's currency, and older ones write "Total (GBP)". */
const currencyOf = (row: Row, name: string): string =>
  row.upper(`currency${name}`) || (/\(([A-Z]{3})\)/.exec(row.columns.heading(name).toUpperCase())?.[1] ?? '');

/** The file gives the price currency for 1 of the account's, and at times the reverse: the total tells which. */
function rateOf(row: Row, value: number, total: number): Decimal | undefined {
  const given = Number(row.number('exchangerate'));
  if (!(given > 0)) return undefined;
  const rate = Math.abs(value * given - total) < Math.abs(value / given - total) ? given : 1 / given;
  return toDecimal(exact(rate.toPrecision(RATE_DIGITS)));
}

export const trading212: Layout = {
  source: 'Trading 212',
  timeZone: 'UTC',
  recognizes: (columns) => columns.has('action', 'time', 'ticker', 'noofshares', 'priceshare'),
  time: (row) => row.text('time'),
  reader: (_, account) => (row) => {
    const action = row.upper('action');
    const ticker = row.upper('ticker', 'isin');
    if (ticker === '') return action.includes('CONVERSION') ? 'currencyConversion' : 'cash';
    const currency = currencyOf(row, 'total') || account.currency;
    // The total is what is left after tax.
    if (action.startsWith('DIVIDEND'))
      return { kind: 'income', ticker, amount: row.required('total'), currency, label: 'Dividend' };

    const quantity = row.required('noofshares');
    const side = / (BUY|SELL)$/.exec(action)?.[1];
    if (!side) {
      const change = / (CLOSE|OUT)$/.test(action) ? leaving(quantity) : quantity;
      return { kind: 'shares', ticker, change, cause: action.includes('SPLIT') ? 'exchange' : 'other' };
    }
    const [price, cash] = [row.required('priceshare'), row.number('total')];
    const priceCurrency = row.upper('currencypriceshare') || currency;
    const value = Number(price) * Number(quantity);
    const rate = priceCurrency === currency ? '1' : rateOf(row, value, Math.abs(Number(cash)));
    const fees = FEES.map((name) => {
      const fee = unsigned(row.number(name) ?? '0');
      return fee !== '0' && currencyOf(row, name) === priceCurrency ? exact(fee).times(rate ?? 0) : fee;
    });
    const fee = roundTo(sumOf(fees), RATE_DIGITS);
    const fill = { ticker, quantity, price, priceCurrency, currency, rate, cash, fee };
    return { kind: 'fill', side: side === 'BUY' ? 'buy' : 'sell', ...fill };
  },
};
