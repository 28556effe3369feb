import type { LeftOutReason } from '../movement';
import { type Reading, firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';
import type { Row } from '../reading/row';

const ACTIONS: [RegExp, ledger.Action][] = [
  [/^buy/i, ledger.BUY],
  [/^sell/i, ledger.SELL],
  [/^forex/i, { leftOut: 'currencyConversion' }],
  [/withholding/i, ledger.TAX],
  [/dividend|in lieu/i, ledger.DIVIDEND],
];

/**
 * A row of a statement's Transaction History. Its amounts are in the base currency and its price in one that it
 * need not name, so the price is taken from the amounts.
 */
export function readHistoryRow(row: Row, baseCurrency: string): Reading | LeftOutReason {
  const action = firstFit(row.text('transactiontype'), ACTIONS);
  if (action && 'side' in action && (row.number('multiplier') ?? '1') !== '1') return 'otherInstrument';
  return ledger.readLedgerRow(row, {
    action,
    ticker: row.upper('symbol').replace(/^-$/, ''),
    currency: baseCurrency,
    quantity: row.number('quantity'),
    price: [],
    cash: ['netamount'],
    fees: ['commission', 'transactionfees'],
  });
}
