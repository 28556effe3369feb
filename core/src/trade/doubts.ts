import { type Decimal, type Price, exact, ratioOf, toMoney } from '../amounts';
import { gainPerUnit } from '../plan';
import { addsUnits } from './fill-slots';
import type { ExecutionKind } from './records';
import { type Trade, hasPlan } from './trade';

const FAR_PRICE_FACTOR = 3;
const HUGE_R = 10;

export type Doubt = { code: 'farPrice'; reference: Price } | { code: 'hugeResult'; r: number };

/** Why a fill should be queried before it is recorded, as 540 typed for 54 should. A correction names the fill that it is `replacing`. */
export function doubtAbout(
  trade: Trade,
  fill: { price: Price; quantity: Decimal; kind: ExecutionKind; replacing?: string },
): Doubt | null {
  const replaced = trade.executions.findIndex(({ id }) => id === fill.replacing);
  const earlier = replaced < 0 ? trade.executions : trade.executions.slice(0, replaced);
  const previous = earlier.filter(({ price }) => price !== '0').pop();
  const reference = previous?.price ?? (hasPlan(trade) ? trade.entry : null);
  const price = exact(fill.price);
  if (
    reference &&
    (price.gt(exact(reference).times(FAR_PRICE_FACTOR)) || price.times(FAR_PRICE_FACTOR).lt(reference))
  ) {
    return { code: 'farPrice', reference };
  }

  const cost = trade.averageCost ?? trade.averageEntry;
  if (addsUnits(fill) || cost === null || trade.riskAmount === null) return null;
  const booked = toMoney(gainPerUnit(trade.direction, cost, price).times(fill.quantity), trade.latestRate);
  const r = ratioOf(booked, trade.riskAmount);
  return Math.abs(r) > HUGE_R ? { code: 'hugeResult', r } : null;
}
