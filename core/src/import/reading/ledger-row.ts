import type { Decimal } from '../../amounts';
import type { Effect, LeftOutReason, Side } from '../movement';
import type { FillReading, Reading, SharesReading } from './layout';
import { type Column, type Row, negated, unsigned } from './row';

/** What a word in a ledger's Action column stands for. */
export type Action =
  | { side: Side; effect?: Effect }
  | { shares: SharesReading['cause'] }
  | { income: string }
  | { leftOut: LeftOutReason };

export const BUY: Action = { side: 'buy' };
export const SELL: Action = { side: 'sell' };
export const SELL_SHORT: Action = { side: 'sell', effect: 'opens' };
export const BUY_TO_COVER: Action = { side: 'buy', effect: 'closes' };
export const DIVIDEND: Action = { income: 'Dividend' };
export const TAX: Action = { income: 'Tax withheld' };
export const CASH_IN_LIEU: Action = { income: 'Cash in lieu' };
export const SPLIT: Action = { shares: 'split' };
export const EXCHANGE: Action = { shares: 'exchange' };
export const OPTION: Action = { leftOut: 'option' };

interface LedgerEntry extends Pick<FillReading, 'ticker' | 'name' | 'currency'> {
  action: Action | undefined;
  quantity: Decimal | null;
  /** The columns of the price, the cash amount and the fees. */
  price: Column[];
  cash: Column[];
  fees: Column[];
}

/**
 * A row of a ledger that mixes trades with cash and corporate actions. An unknown action that moves shares
 * holds the trade back, since ignoring it would give a wrong result.
 */
export function readLedgerRow(row: Row, entry: LedgerEntry): Reading | LeftOutReason {
  const { action, ticker, name, currency } = entry;
  const quantity = entry.quantity === '0' ? null : entry.quantity;
  if (action && 'leftOut' in action) return action.leftOut;
  if (action && 'side' in action) {
    const fee = row.sum(...entry.fees);
    return {
      kind: 'fill',
      side: action.side,
      effect: action.effect,
      ticker,
      name,
      currency,
      quantity: quantity ?? row.missing('quantity'),
      price: row.number(...entry.price),
      cash: row.number(...entry.cash),
      fee: unsigned(fee),
    };
  }
  if (ticker === '') return 'cash';
  if (action && 'income' in action) {
    const amount = row.required(...entry.cash);
    return { kind: 'income', ticker, name, currency, amount, label: action.income };
  }
  if (quantity === null) return 'cash';
  return { kind: 'shares', ticker, name, change: quantity, cause: action?.shares ?? 'other' };
}

/** For a file that gives every quantity without a sign. */
export const leaving = (quantity: Decimal): Decimal => negated(unsigned(quantity));
