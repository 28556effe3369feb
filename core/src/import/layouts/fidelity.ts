import { type Layout, firstFit } from '../reading/layout';
import * as ledger from '../reading/ledger-row';
import type { Row } from '../reading/row';

// The security's name follows the action and may hold any word, so each pattern is tied to the start.
const ACTIONS: [RegExp, ledger.Action][] = [
  [/^you (bought|sold)\s+(opening|closing) transaction|^(expired|assigned|exercised)/i, ledger.OPTION],
  [/^(you sold\s+)?short sale/i, ledger.SELL_SHORT],
  [/^(you bought\s+)?short cover/i, ledger.BUY_TO_COVER],
  [/^you bought|^reinvestment/i, ledger.BUY],
  [/^you sold/i, ledger.SELL],
  [/^distribution(?! spinoff)/i, ledger.SPLIT],
  [/^reverse split|^name change/i, ledger.EXCHANGE],
  [/^in lieu/i, ledger.CASH_IN_LIEU],
  [/^(adj )?(foreign|non-resident) tax/i, ledger.TAX],
  [/^fee charged/i, { income: 'Fee' }],
  [/^dividend|^(long|short)-term cap gain|^return of capital/i, ledger.DIVIDEND],
];

/** The number alone, which older files write after the account's name. */
function account(row: Row): string {
  const name = row.upper('accountnumber', 'account');
  return /[A-Z]?\d{4,}$/.exec(name)?.[0] ?? name;
}

export const fidelity: Layout = {
  source: 'Fidelity',
  timeZone: 'America/New_York',
  dateOrder: 'mdy',
  isNewestFirst: true,
  recognizes: (columns) => columns.has('rundate', 'action', 'symbol', 'quantity', 'amount'),
  time: (row) => row.text('rundate'),
  account,
  reader: () => (row) => {
    const action = row.upper('action');
    return ledger.readLedgerRow(row, {
      action: firstFit(action, ACTIONS),
      // Shares that no longer trade have no symbol, only a CUSIP in the action.
      ticker: row.upper('symbol') || (/\((\w{8}\d)\)/.exec(action)?.[1] ?? ''),
      name: row.upper('securitydescription', 'description'),
      currency: /^[A-Z]{3}$/.exec(row.upper('currency'))?.[0] ?? 'USD',
      quantity: row.number('quantity'),
      price: ['price'],
      cash: ['amount'],
      fees: ['commission', 'fees'],
    });
  },
};
