import { z } from 'zod';
import {
  type Decimal,
  MAX_DECIMALS,
  type Money,
  type Price,
  amountSchema,
  exact,
  lenientAmount,
  roundTo,
  toMoney,
} from '../amounts';

const part = lenientAmount(amountSchema);

/** What a broker usually charges for a fill. The three parts are added together. */
export const feeRuleSchema = z.object({ perFill: part, perUnit: part, pctOfValue: part });
export type FeeRule = z.infer<typeof feeRuleSchema>;

export const NO_FEE: FeeRule = { perFill: '0', perUnit: '0', pctOfValue: '0' };

/** Nothing is charged where nothing is traded, as at a target with no units. */
export function feeUnder(
  rule: FeeRule,
  { price, quantity, rate }: { price: Price; quantity: Decimal; rate?: Decimal | null },
): Money {
  if (exact(quantity).isZero()) return '0';
  const value = toMoney(exact(price).times(quantity), rate ?? '1');
  const byValue = exact(value).times(rule.pctOfValue).shiftedBy(-2);
  return roundTo(byValue.plus(exact(rule.perUnit).times(quantity)).plus(rule.perFill), MAX_DECIMALS);
}
