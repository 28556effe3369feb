import {
  type Decimal,
  type Exact,
  MAX_DECIMALS,
  decimalPlaces,
  exact,
  fitsDigitLimits,
  roundTo,
} from '../amounts';
import { type AssetClass, type PlanLevels, isPositive, perUnitRisk } from '../plan';

/** The levels that define 1R. For a trade, the stop is its `initialStop`. */
export type RiskLevels = Omit<PlanLevels, 'targets'> & { assetClass?: AssetClass };

const CENT_PLACES = 2;
/** Nearer than this, the price reads as the R that was typed when that is shown to two decimals. */
const R_TOLERANCE = '0.005';

/** Also short of the entry and of 0, so that rounding reaches neither. */
function toleranceAt(price: Exact, distance: Exact, unit: Exact): Exact {
  return [price, distance].reduce((least, gap) => (gap.lt(least) ? gap : least), unit.times(R_TOLERANCE));
}

function shortestNear(ideal: Exact, tolerance: Exact): Decimal {
  let places = 0;
  while (places < MAX_DECIMALS && ideal.minus(roundTo(ideal, places)).abs().gte(tolerance)) places++;
  return roundTo(ideal, places);
}

/**
 * The shortest price that has this R. Only a stock priced at 1 or more is held to cents, or to the decimals of its
 * entry and stop, since its exchange takes no finer order. Null where no such price exists.
 */
export function priceFromR(levels: RiskLevels, r: Decimal): Decimal | null {
  const { direction, entry, stop, assetClass } = levels;
  const unit = perUnitRisk(levels);
  const distance = unit.times(r);
  const ideal = direction === 'long' ? distance.plus(entry) : exact(entry).minus(distance);
  if (!ideal.gt(0)) return null;
  const price =
    assetClass === 'stock' && exact(entry).gte(1)
      ? roundTo(ideal, Math.max(CENT_PLACES, decimalPlaces(entry), decimalPlaces(stop)))
      : shortestNear(ideal, toleranceAt(ideal, distance, unit));
  return isPositive(price) && fitsDigitLimits(price) ? price : null;
}

/** The price's move from the entry as a percentage: negative for a fall, whatever the direction. */
export function movePct(entry: Decimal, price: Decimal): number {
  return exact(price).minus(entry).times(100).div(entry).toNumber();
}
