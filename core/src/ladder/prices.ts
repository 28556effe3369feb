import { type Decimal, decimalPlaces, exact, fitsDigitLimits, roundTo } from '../amounts';
import { type PlanLevels, isPositive, perUnitRisk } from '../plan';

/** The levels that define 1R. For a trade, the stop is its `initialStop`. */
export type RiskLevels = Omit<PlanLevels, 'targets'>;

const CENT_PLACES = 2;

/** Rounded to the precision of the entry and the stop, and at least to cents. Null where no such price exists. */
export function priceFromR(plan: RiskLevels, r: Decimal): Decimal | null {
  const distance = perUnitRisk(plan).times(r);
  const price = roundTo(
    plan.direction === 'long' ? distance.plus(plan.entry) : exact(plan.entry).minus(distance),
    Math.max(CENT_PLACES, decimalPlaces(plan.entry), decimalPlaces(plan.stop)),
  );
  return isPositive(price) && fitsDigitLimits(price) ? price : null;
}

/** The price's move from the entry as a percentage: negative for a fall, whatever the direction. */
export function movePct(entry: Decimal, price: Decimal): number {
  return exact(price).minus(entry).times(100).div(entry).toNumber();
}
