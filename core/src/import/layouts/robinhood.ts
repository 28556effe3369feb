import { type Layout, firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';
import { isOptionSymbol } from '../symbols';

const ACTIONS: [RegExp, ledger.Action][] = [
  [/^(BTO|STO|BTC|STC|OEXP|OASGN|OEXCS|OCA)$/, ledger.OPTION],
  [/^BUY$/, ledger.BUY],
  [/^SELL$/, ledger.SELL],
  [/^SS$/, ledger.SELL_SHORT],
  [/^BC$/, ledger.BUY_TO_COVER],
  [/^SPL$/, ledger.SPLIT],
  [/^(SPR|SXCH)$/, ledger.EXCHANGE],
  [/^(CDIV|MDIV|LCAP|SCAP|ROC)$/, ledger.DIVIDEND],
  [/^(DTAX|NRAT)$/, ledger.TAX],
  [/^CIL$/, ledger.CASH_IN_LIEU],
  [/^[AD]FEE$/, { income: 'ADR fee' }],
];

export const robinhood: Layout = {
  source: 'Robinhood',
  timeZone: 'America/New_York',
  dateOrder: 'mdy',
  isNewestFirst: true,
  recognizes: (columns) => columns.has('activitydate', 'instrument', 'transcode', 'quantity', 'amount'),
  time: (row) => row.text('activitydate'),
  reader: () => (row) => {
    const action = firstFit(row.upper('transcode'), ACTIONS);
    const name = row.upper('description').split('\n')[0]!;
    // An option's row has the stock's ticker.
    if (!action && isOptionSymbol(name)) return 'option';
    // "140S" is 140 shares taken away.
    const [, digits = '', taken] = /^(.*?)(S)?$/s.exec(row.upper('quantity'))!;
    const quantity = row.numberIn(digits);
    return ledger.readLedgerRow(row, {
      action,
      ticker: row.upper('instrument'),
      name,
      currency: 'USD',
      quantity: quantity && taken ? ledger.leaving(quantity) : quantity,
      price: ['price'],
      cash: ['amount'],
      fees: [],
    });
  },
};
