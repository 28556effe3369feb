import { type Decimal, MAX_WHOLE_DIGITS } from '../../amounts';
import { type Movement, isFill } from '../movement';
import { sumOfProducts } from '../products';
import { negated } from '../reading/row';
import type { Run } from './group';
import type { ImportedResult } from './plan';

/** Far below what one trade can hold. */
const FEW_MOVEMENTS = 500;

/**
 * What a run books, where nothing in it could make recording it fail; else null. Writing a trade's records is most
 * of an import's work, and with this a preview need not wait for it.
 */
export function plainResultOf({ movements, isOpen }: Run): ImportedResult | null {
  const fills = movements.filter(isFill);
  const { currency, priceCurrency } = fills[0]!;
  const isPlain = movements.every((each) =>
    isFill(each)
      ? each.currency === currency &&
        each.priceCurrency === priceCurrency &&
        each.price !== '0' &&
        Number(each.quantity) * FEW_MOVEMENTS < 10 ** MAX_WHOLE_DIGITS
      : each.kind === 'income' && each.currency === currency,
  );
  if (!isPlain || movements.length > FEW_MOVEMENTS) return null;
  if (isOpen) return { currency, pnl: null, at: fills[0]!.at };
  return { currency, pnl: sumOfProducts(movements.flatMap(cashTermsOf)), at: fills[fills.length - 1]!.at };
}

function cashTermsOf(movement: Movement): Decimal[][] {
  if (!isFill(movement)) return movement.kind === 'income' ? [[movement.amount]] : [];
  const { side, price, quantity, rate, fee } = movement;
  return [[side === 'buy' ? negated(price) : price, quantity, rate], [negated(fee)]];
}
