import { type Decimal, MAX_DECIMALS, exact, roundTo } from '../../amounts';
import type { LeftOutReason } from '../movement';
import type { FillReading, Layout, Reading } from '../reading/layout';
import { BUY, SELL, readLedgerRow } from '../reading/ledger-row';
import { UnreadableRow, unsigned } from '../reading/row';
import { type Mapping, isRoundTrips } from './fields';
import { MappedRow } from './mapped-row';
import { actionOf } from './words';

export const TABLE_SOURCE = 'Spreadsheet';

const CENT = 0.01;

/** What all of a row's fills share. Prices with no way to the account's currency stay in their own. */
function termsOf(row: MappedRow, accountCurrency: string) {
  const currency = row.currency(accountCurrency);
  const priceCurrency = row.text('priceCurrency').toUpperCase() || currency;
  const rate = priceCurrency === currency ? undefined : (row.number('rate') ?? undefined);
  const isConverted = rate !== undefined || (row.place('exitPrice') < 0 && row.text('amount') !== '');
  const { ticker, assetClass, details } = row;
  return {
    ticker,
    assetClass,
    details,
    priceCurrency,
    rate,
    currency: isConverted ? currency : priceCurrency,
  };
}

/** An amount that equals price × quantity has not had the fee taken yet. */
function withFeeInCash(fill: FillReading): FillReading {
  const { cash, price, quantity, fee = '0', rate = '1' } = fill;
  if (cash == null || price === null || fee === '0') return fill;
  const gap = Math.abs(Number(cash)) - Math.abs(Number(price) * Number(quantity) * Number(rate));
  if (Math.abs(gap) >= Math.abs(gap - (fill.side === 'buy' ? 1 : -1) * Number(fee))) return fill;
  return { ...fill, cash: exact(unsigned(cash))[fill.side === 'buy' ? 'plus' : 'minus'](fee).toFixed() };
}

function readFill(row: MappedRow, accountCurrency: string): Reading | LeftOutReason {
  const terms = termsOf(row, accountCurrency);
  const quantity = row.number('quantity');
  const bySign = quantity === null ? undefined : quantity.startsWith('-') ? SELL : BUY;
  const action = row.place('side') < 0 ? bySign : actionOf(row.text('side'));
  if (!action && terms.ticker && Number(quantity) && Number(row.number('price')))
    throw new UnreadableRow({ code: 'notASide', text: row.text('side') });
  const reading = readLedgerRow(row.row, {
    action,
    ticker: terms.ticker,
    currency: terms.currency,
    quantity,
    price: [row.place('price')],
    cash: [row.place('amount')],
    fees: [],
  });
  if (typeof reading === 'string' || reading.kind !== 'fill') return reading;
  return withFeeInCash(Object.assign(reading, terms, { fee: row.fee }));
}

function isShort(row: MappedRow, entry: Decimal, exit: Decimal | null): boolean {
  if (row.text('side')) {
    const action = actionOf(row.text('side'));
    if (action && 'side' in action) return action.side === 'sell';
    throw new UnreadableRow({ code: 'notASide', text: row.text('side') });
  }
  if (row.required('quantity').startsWith('-')) return true;
  const move = exit === null ? 0 : Number(exit) - Number(entry);
  const beforeFees = Number(row.number('pnl') ?? NaN) + Number(row.fee);
  if (Math.abs(move * beforeFees) > 0) return move * beforeFees < 0;
  // A stop that was trailed lies above the entry of a long, so the target is asked first.
  const { stop, target } = row.details;
  return target ? Number(target) < Number(entry) : Number(stop) > Number(entry);
}

/** The exit's cash that gives the P&L in the row. A P&L from before fees says nothing new. */
function cashFromPnl(row: MappedRow, entry: FillReading, exit: FillReading): Decimal | null {
  const pnl = row.number('pnl');
  if (pnl === null) return null;
  const cost = exact(exit.quantity)
    .times(entry.price!)
    .times(entry.rate ?? 1);
  const traded = exact(pnl).minus(row.number('income') ?? 0);
  const cash = entry.side === 'buy' ? cost.plus(traded) : cost.minus(traded);
  const value = exact(exit.quantity)
    .times(exit.price!)
    .times(exit.rate ?? 1);
  return !row.text('journalId') && cash.minus(value).abs().lt(CENT) ? null : roundTo(cash, MAX_DECIMALS);
}

function readRoundTrip(row: MappedRow, accountCurrency: string): Reading[] | LeftOutReason {
  if (row.number('price') === null && row.number('exitPrice') === null) return 'notFilled';
  const [price, quantity] = [row.required('price'), unsigned(row.required('quantity'))];
  const exitPrice = row.number('exitPrice');
  const short = isShort(row, price, exitPrice);

  const terms = termsOf(row, accountCurrency);
  const entry: FillReading = {
    kind: 'fill',
    ...terms,
    side: short ? 'sell' : 'buy',
    effect: 'opens',
    quantity,
    price,
  };
  const amount = row.number('income') ?? '0';
  const { ticker, currency } = terms;
  const income: Reading[] =
    amount === '0' ? [] : [{ kind: 'income', ticker, currency, amount, label: 'Income' }];
  const hasExitDate = row.place('exitDate') >= 0;
  // A formula leaves 0 in the exit of a trade that is still open.
  if (exitPrice === null || (exitPrice === '0' && !row.text('exitDate'))) {
    if (row.text('exitDate')) row.required('exitPrice');
    return [{ ...entry, fee: row.fee }, ...income];
  }
  if (hasExitDate && !row.text('exitDate')) row.row.missing(row.place('exitDate'));
  const exit: FillReading = {
    ...entry,
    side: short ? 'buy' : 'sell',
    effect: 'closes',
    time: row.when(hasExitDate ? 'exitDate' : 'date', 'exitTime'),
    quantity: unsigned(row.number('exitQuantity') ?? quantity),
    price: exitPrice,
    rate: terms.rate && (row.number('exitRate') ?? terms.rate),
    fee: row.fee,
  };
  if (exact(exit.quantity).gt(quantity)) throw new UnreadableRow({ code: 'exitTooLarge' });
  return [entry, ...income, { ...exit, cash: cashFromPnl(row, entry, exit) }];
}

/** The layout of any other table, one row a fill or one row a round trip. */
export function tableLayout(mapping: Mapping): Layout {
  const hasWholeTrades = isRoundTrips(mapping);
  return {
    source: TABLE_SOURCE,
    hasWholeTrades,
    hasNoSides: !hasWholeTrades && !mapping.includes('side'),
    recognizes: () => false,
    time: (row) => new MappedRow(row, mapping).when('date', 'time'),
    ticker: (row) => new MappedRow(row, mapping).ticker,
    account: (row) => row.text(mapping.indexOf('journalId')) || row.upper(mapping.indexOf('account')),
    reader:
      (_, { currency }) =>
      (plain) => {
        const row = new MappedRow(plain, mapping);
        return row.leftOut ?? (hasWholeTrades ? readRoundTrip : readFill)(row, currency);
      },
  };
}
