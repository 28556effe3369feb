import { type Layout, firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';
import type { Row } from '../reading/row';

const ACTIONS: [RegExp, ledger.Action][] = [
  [/ to (open|close)|expired|assigned|exercise/i, ledger.OPTION],
  [/^sell short/i, ledger.SELL_SHORT],
  [/^buy to cover/i, ledger.BUY_TO_COVER],
  [/^buy|^reinvest shares/i, ledger.BUY],
  [/^sell/i, ledger.SELL],
  [/^stock split/i, ledger.SPLIT],
  [/reverse split|name change/i, ledger.EXCHANGE],
  [/^stock div/i, { shares: 'other' }],
  [/in lieu/i, ledger.CASH_IN_LIEU],
  [/tax|withh/i, ledger.TAX],
  [/^adr.*fee/i, { income: 'ADR fee' }],
  [/div|cap gain|return of capital/i, ledger.DIVIDEND],
];

/** "07/15/2024 as of 07/12/2024". A split takes effect after the close of its "as of" day, so it keeps the first. */
function time(row: Row): string {
  const [posted = '', asOf = posted] = row.text('date').split(/ as of /i);
  return /split/i.test(row.text('action')) ? posted : asOf;
}

export const schwab: Layout = {
  source: 'Schwab',
  timeZone: 'America/New_York',
  dateOrder: 'mdy',
  isNewestFirst: true,
  recognizes: (columns) => columns.has('date', 'action', 'symbol', 'quantity', 'price', 'feescomm', 'amount'),
  time,
  reader: () => (row) =>
    ledger.readLedgerRow(row, {
      action: firstFit(row.text('action'), ACTIONS),
      ticker: row.upper('symbol'),
      name: row.upper('description'),
      currency: 'USD',
      quantity: row.number('quantity'),
      price: ['price'],
      cash: ['amount'],
      fees: ['feescomm'],
    }),
};
