import { type Decimal, type Exact, type Price, exact, ratioOf, toDecimal } from '../amounts';
import { exitGain } from './exit-gain';
import { addsUnits } from './fill-slots';
import { pnlOfExits } from './position';
import { type Execution, type Trade, hasPlan } from './trade';

const FAR_FACTOR = 3;
const HUGE_R = 10;

export type Doubt =
  | { code: 'farPrice'; reference: Price }
  | { code: 'farRate'; rate: Decimal; reference: Decimal }
  | { code: 'hugeResult'; r: number };

interface DoubtedFill
  extends Pick<Execution, 'kind' | 'price' | 'quantity'>, Partial<Pick<Execution, 'fee' | 'rate'>> {
  /** Its own id, where the trade already holds it. */
  replacing?: string;
}

const isFar = (value: Decimal, reference: Decimal): boolean =>
  exact(value).gt(exact(reference).times(FAR_FACTOR)) || exact(value).times(FAR_FACTOR).lt(reference);

/** Before its fee. */
function bookedBy(trade: Trade, fill: DoubtedFill): Exact {
  if (addsUnits(fill)) return exact('0');
  if (fill.replacing !== undefined) return exact(pnlOfExits(trade).get(fill.replacing)!);
  return exitGain(trade, fill, fill.rate);
}

/** Why a fill should be queried before it is recorded, as 540 typed for 54 should, or a rate of 92 for 0.92. */
export function doubtAbout(trade: Trade, fill: DoubtedFill): Doubt | null {
  const replaced = trade.executions.findIndex(({ id }) => id === fill.replacing);
  const earlier = replaced < 0 ? trade.executions : trade.executions.slice(0, replaced);
  const previous = earlier.filter(({ price }) => price !== '0').pop();
  const reference = previous?.price ?? (hasPlan(trade) ? trade.entry : null);
  if (reference && isFar(fill.price, reference)) return { code: 'farPrice', reference };
  // An add books nothing, yet its rate values every open unit from then on.
  const rateBefore = previous?.rate ?? trade.rate;
  if (fill.rate && isFar(fill.rate, rateBefore))
    return { code: 'farRate', rate: fill.rate, reference: rateBefore };

  if (trade.riskAmount === null) return null;
  const r = ratioOf(toDecimal(bookedBy(trade, fill).minus(fill.fee ?? '0')), trade.riskAmount);
  return Math.abs(r) > HUGE_R ? { code: 'hugeResult', r } : null;
}
