import { type Decimal, decimalPlaces, fromSteps, wholeSteps } from '../amounts';

/** The exact sum of each term's factors multiplied. A file has one for every row, and whole numbers are quickest. */
export function sumOfProducts(terms: readonly (readonly Decimal[])[]): Decimal {
  let [total, places] = [0n, 0];
  for (const factors of terms) {
    let [product, own] = [1n, 0];
    for (const factor of factors) {
      if (factor === '1') continue;
      const decimals = decimalPlaces(factor);
      product *= wholeSteps(factor, decimals);
      own += decimals;
    }
    for (; own < places; own++) product *= 10n;
    for (; places < own; places++) total *= 10n;
    total += product;
  }
  return fromSteps(total, places);
}
