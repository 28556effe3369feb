import { type Decimal, type Exact, exact, sumOf, toDecimal } from './decimal';

/** An amount in a trade's price currency. The compiler does not take one for `Money`. */
export type Price = Decimal & { readonly unit?: 'price' };

/** An amount in the account's currency: risk, fees, P&L and every total. */
export type Money = Decimal & { readonly unit?: 'money' };

/** The only way from a price to money. A rate is the account's currency for 1 of the price currency. */
export function toMoney(value: Price | Exact, rate: Decimal): Money {
  return toDecimal(exact(value).times(rate));
}

/** Throws on a mix of currencies, whose sum would be a wrong figure that looks right. */
export function sumMoney(currency: string, amounts: readonly { amount: Money; currency: string }[]): Money {
  const stranger = amounts.find((each) => each.currency !== currency);
  if (stranger) throw new Error(`Cannot add ${stranger.currency} to ${currency}`);
  return toDecimal(sumOf(amounts.map(({ amount }) => amount)));
}
