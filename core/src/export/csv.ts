import { type Decimal, MAX_DECIMALS, exact, roundTo, sumOf } from '../amounts';
import { type Execution, type Trade, addsUnits, pnlOfExits } from '../trade';

export type CsvKind = 'trades' | 'fills';

export interface CsvStyle {
  /** A spreadsheet that writes 1,5 expects semicolons between cells. */
  decimalMark: string;
  /** The time that the trader's clock showed, as "2026-03-02 14:00:00". */
  clock: (instant: string) => string;
}

/** Tagged, so that no text of the user's can pass as a number and so skip being made harmless. */
type Value = string | null | { number: Decimal | null } | { time: string | null };

const R_PLACES = 4;
const AVERAGE_PLACES = 10;
const number = (value: Decimal | null, places = MAX_DECIMALS): Value => ({
  number: value && roundTo(value, places),
});
const time = (instant: string | null | undefined): Value => ({ time: instant ?? null });

// The headings are those that Import trades knows, so they are not translated.
const HEADINGS: Record<CsvKind, string> = {
  trades:
    'Ticker,Asset class,Direction,State,Entry date,Exit date,Quantity,Entry price,Exit quantity,Exit price,Stop,' +
    'Fees,Income,P&L,R,Currency,Price currency,Entry rate,Exit rate,Setup,Tags,Notes,Close note,Review,Journal ID',
  fills:
    'Date,Ticker,Asset class,Action,Quantity,Price,Fee,Amount,P&L,Trade R,Currency,Price currency,Rate to account,' +
    'Setup,Tags,Journal ID',
};

/** The total and the mean price and rate of some fills, such that the three multiply to their value. */
function totalsOf(fills: readonly Execution[]): Record<'quantity' | 'price' | 'rate', Value> {
  const quantity = sumOf(fills.map((fill) => fill.quantity));
  const values = fills.map(({ traded }) => exact(traded.price).times(traded.quantity));
  const value = sumOf(values);
  if (quantity.isZero()) return { quantity: null, price: null, rate: null };
  const rate = value.isZero()
    ? exact(fills[0]!.rate)
    : sumOf(values.map((each, at) => each.times(fills[at]!.rate))).div(value);
  const mean = value.div(quantity);
  return {
    quantity: number(quantity.toFixed()),
    price: number(mean.toFixed(), Math.min(MAX_DECIMALS, AVERAGE_PLACES - Math.min(0, mean.e ?? 0))),
    rate: number(rate.toFixed(), AVERAGE_PLACES),
  };
}

const rOf = ({ rMultiple }: Trade): Value =>
  number(rMultiple === null ? null : exact(rMultiple).toFixed(), R_PLACES);

function tradeRow(trade: Trade): Value[] {
  const exits = trade.executions.filter((fill) => !addsUnits(fill) && fill.quantity !== '0');
  const [entered, exited] = [totalsOf(trade.executions.filter(addsUnits)), totalsOf(exits)];
  return [
    ...[trade.ticker, trade.assetClass, trade.direction, trade.state],
    ...[time(trade.executions[0]?.at), time(exits[exits.length - 1]?.at)],
    ...[entered.quantity, entered.price, exited.quantity, exited.price, number(trade.initialStop)],
    ...[number(trade.fees), number(trade.incomeTotal), number(trade.realizedPnl), rOf(trade)],
    ...[trade.currency, trade.priceCurrency, entered.rate, exited.rate],
    ...[
      trade.setup,
      trade.tags.join('; '),
      trade.thesis,
      trade.closeNote ?? trade.cancelReason,
      trade.review,
      trade.id,
    ],
  ];
}

const ACTIONS = { long: ['Sell', 'Buy'], short: ['Buy to cover', 'Sell short'] };

/** Fills as they were traded, with the splits and income between them. */
function fillRows(trade: Trade): Value[][] {
  const booked = pnlOfExits(trade);
  const row = (at: string, action: string, amounts: (Decimal | null)[], rate: Decimal | null = null) => ({
    at,
    values: [
      ...[
        time(at),
        trade.ticker,
        trade.assetClass,
        action,
        ...amounts.map((amount) => number(amount)),
        rOf(trade),
      ],
      ...[trade.currency, trade.priceCurrency, number(rate), trade.setup, trade.tags.join('; '), trade.id],
    ],
  });
  const signed = (fill: Execution) =>
    exact(fill.traded.quantity).times(addsUnits(fill) === (trade.direction === 'long') ? 1 : -1);
  const fills = trade.executions.filter(({ traded }) => traded.quantity !== '0');
  let added = exact(0);
  const rows = [
    ...trade.splits.map(({ newUnits, oldUnits, at }) => {
      const held = sumOf(fills.filter((fill) => fill.at < at).map(signed)).plus(added);
      const change = held.times(newUnits).div(oldUnits).minus(held);
      added = added.plus(change);
      return row(at, `Split ${newUnits} for ${oldUnits}`, [change.toFixed(), null, null, null, null]);
    }),
    ...trade.income.map(({ at, amount }) => row(at, 'Income', [null, null, null, amount, amount])),
    ...fills.map((fill) => {
      const { price, quantity } = fill.traded;
      const cash = signed(fill).times(price).times(fill.rate).plus(fill.fee).negated().toFixed();
      const action = ACTIONS[trade.direction][Number(addsUnits(fill))]!;
      return row(fill.at, action, [quantity, price, fill.fee, cash, booked.get(fill.id) ?? null], fill.rate);
    }),
  ];
  return rows.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).map(({ values }) => values);
}

const separatorOf = ({ decimalMark }: CsvStyle): string => (decimalMark === ',' ? ';' : ',');

function cellOf(value: Value, style: CsvStyle): string {
  if (value === null) return '';
  if (typeof value !== 'string') {
    if ('time' in value) return value.time === null ? '' : style.clock(value.time);
    return value.number?.replace('.', style.decimalMark === ',' ? ',' : '.') ?? '';
  }
  // A spreadsheet runs a cell that starts with one of these as a formula, even inside quotes.
  const text = /^\s*[-=+@＝＋－＠']|^[\t\r]/.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** The first line. Its byte order mark makes a spreadsheet read the file as UTF-8. */
export function csvHeader(kind: CsvKind, style: CsvStyle): string {
  return `\ufeff${HEADINGS[kind].replaceAll(',', separatorOf(style))}\r\n`;
}

export function csvRows(kind: CsvKind, trades: readonly Trade[], style: CsvStyle): string {
  const rows = kind === 'trades' ? trades.map(tradeRow) : trades.flatMap(fillRows);
  return rows
    .map((row) => `${row.map((value) => cellOf(value, style)).join(separatorOf(style))}\r\n`)
    .join('');
}
