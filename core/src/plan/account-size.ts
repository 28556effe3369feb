import {
  type Decimal,
  MAX_DECIMALS,
  type Money,
  exact,
  fitsDigitLimits,
  roundTo,
  signOf,
  sumOf,
  toDecimal,
} from '../amounts';
import type { Settings } from './settings';

interface EndedTrade {
  state: string;
  currency: string;
  realizedPnl: Money | null;
  /** Epoch milliseconds. */
  endedAt: number | null;
}

/** What trades in the account's currency have booked since its size was set, or ever if it never was. */
export function closedSinceSizing(
  trades: readonly EndedTrade[],
  { currency, accountSizeSetAt }: Pick<Settings, 'currency' | 'accountSizeSetAt'>,
): { count: number; pnl: Money } {
  const since = accountSizeSetAt === null ? -Infinity : Date.parse(accountSizeSetAt);
  const closed = trades.filter(
    (trade) => trade.state === 'closed' && trade.currency === currency && (trade.endedAt ?? since) > since,
  );
  return { count: closed.length, pnl: toDecimal(sumOf(closed.map((trade) => trade.realizedPnl ?? '0'))) };
}

/** The account size after a signed change. Null where that leaves nothing, or more than can be stored. */
export function accountSizeAfter(size: Money, change: Money, places = MAX_DECIMALS): Decimal | null {
  const after = toDecimal(exact(size).plus(roundTo(change, places)));
  return signOf(after) > 0 && fitsDigitLimits(after) ? after : null;
}
