import { exact, toDecimal } from '../../amounts';
import type { Layout } from '../reading/layout';
import { type Row, UnreadableRow } from '../reading/row';
import { type Pair, currencyFamily, isMoney, splitPair } from '../symbols';

/** The unit after the amount names the quote, which a pair with no separator leaves in doubt. */
function pairOf(row: Row): Pair | null {
  const pair = row.upper('pair', 'market');
  const quote = row.columns.has('executed') ? /[A-Z]{3,5}$/.exec(row.upper('amount'))?.[0] : undefined;
  return splitPair(
    quote && pair.endsWith(quote) ? `${pair.slice(0, -quote.length).replace(/\W$/, '')}/${quote}` : pair,
  );
}

/** "0.002SOL". The pair's own units are tried first, since one may start with a digit, as 1INCH does. */
function amountIn(row: Row, column: string, { base, quote }: Pair): { value: string | null; unit: string } {
  const text = row.upper(column);
  const known = [base, quote].filter(
    (code) => text.endsWith(code) && /[\d ]$/.test(text.slice(0, -code.length)),
  );
  const unit = known[0] ?? /[A-Z]{2,}$/.exec(text)?.[0] ?? '';
  return { value: row.numberIn(text.slice(0, text.length - unit.length).trim()), unit };
}

/** The heading names the zone, as in "Date(UTC+8)". Under a plain "Time" it is the one that the trader chose. */
function time(row: Row): string {
  const text = row.text('date', 'time');
  const zone = /UTC(?:[-+]\d+(?::\d\d)?)?/i.exec(
    row.columns.heading('date') || row.columns.heading('time'),
  )?.[0];
  return zone && /:\d\d(?: ?[ap]m)?$/i.test(text) ? `${text} ${zone}` : text;
}

export const binance: Layout = {
  source: 'Binance',
  dateOrder: 'ymd',
  isNewestFirst: true,
  assetClass: 'crypto',
  recognizes: (columns) =>
    columns.hasAny('date', 'time') &&
    (columns.has('pair', 'side', 'price', 'executed', 'amount', 'fee') ||
      columns.has('market', 'type', 'price', 'amount', 'total', 'fee', 'feecoin')),
  time,
  ticker: (row) => pairOf(row)?.base ?? '',
  account: (row) => currencyFamily(pairOf(row)?.quote ?? ''),
  reader: () => (row) => {
    const pair = pairOf(row);
    if (!pair) throw new UnreadableRow({ code: 'notATicker', text: row.text('pair', 'market') });
    if (isMoney(pair.base)) return 'currencyConversion';
    const side = row.side('side', 'type');
    const [units, total] = row.columns.has('executed') ? ['executed', 'amount'] : ['amount', 'total'];
    const charged = amountIn(row, 'fee', pair);
    const feeCoin =
      charged.value === null || charged.value === '0'
        ? null
        : charged.unit || row.upper('feecoin') || pair.quote;
    const fee = feeCoin === pair.quote ? charged.value! : '0';
    const value = amountIn(row, total, pair).value;
    return {
      kind: 'fill',
      ticker: pair.base,
      side,
      quantity: amountIn(row, units, pair).value ?? row.missing(units),
      price: row.required('price'),
      currency: pair.quote,
      cash: value && toDecimal(exact(value)[side === 'buy' ? 'plus' : 'minus'](fee)),
      fee,
      feeUnits: feeCoin === pair.base ? charged.value! : undefined,
      unvaluedFee: feeCoin && feeCoin !== pair.base && feeCoin !== pair.quote ? feeCoin : undefined,
    };
  },
};
