import { type Decimal, type Exact, type Price, exact, toMoney } from '../amounts';
import { gainPerUnit } from '../plan';
import type { Trade } from './trade';

/** What exiting a lot would book before fees: against the cost of the open units, or else the planned entry. */
export function exitGain(
  trade: Trade,
  { price, quantity }: { price: Price; quantity: Decimal },
  rate = trade.latestRate,
): Exact {
  const cost =
    trade.openCost === null
      ? toMoney(exact(trade.entry ?? '0').times(quantity), trade.latestRate)
      : exact(trade.openCost).times(quantity).div(trade.openQuantity);
  return gainPerUnit(trade.direction, cost, toMoney(exact(price).times(quantity), rate));
}
