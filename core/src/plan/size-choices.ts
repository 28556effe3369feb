import { type Decimal, type Money, exact, toDecimal, toMoney } from '../amounts';
import { type SizingInput, isRiskInRange, sizePosition } from './sizing';
import { stepPlacesOf } from './split';

/** The share of the budget that flooring may leave unused without a word. */
const QUIET_UNUSED_SHARE = '0.1';

/** The most that an amount of the account's money buys at the entry, in whole steps. */
export function quantityForValue(plan: SizingInput, value: Money): Decimal {
  const places = stepPlacesOf(plan.assetClass, plan.fractionalShares ?? false);
  const unitCost = toMoney(plan.entry, plan.rate ?? '1');
  return toDecimal(exact(value).shiftedBy(places).idiv(unitCost).shiftedBy(-places));
}

/** Whether a plan could be saved at this quantity, with its risk % following. */
export function canChooseQuantity(plan: SizingInput, quantity: Decimal): boolean {
  if (!exact(quantity).gt(0)) return false;
  const { riskAmount } = sizePosition({ ...plan, quantity });
  return isRiskInRange(riskAmount, plan.accountSize);
}

/** The largest size that the account pays for. Null where the plan fits already, or that size cannot be saved. */
export function quantityFittingAccount(plan: SizingInput): Decimal | null {
  if (exact(sizePosition(plan).positionValue).lte(plan.accountSize)) return null;
  const quantity = quantityForValue(plan, plan.accountSize);
  return canChooseQuantity(plan, quantity) ? quantity : null;
}

/** The floored size, where it leaves so much of the budget unused that a stop-out would read well under 1R. */
export function flooredQuantityToCount(plan: SizingInput): Decimal | null {
  const { quantity, riskAmount, atRisk } = sizePosition(plan);
  const isFarBelow = exact(riskAmount).minus(atRisk).gt(exact(riskAmount).times(QUIET_UNUSED_SHARE));
  return isFarBelow && canChooseQuantity(plan, quantity) ? quantity : null;
}
