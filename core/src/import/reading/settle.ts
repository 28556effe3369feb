import {
  type Decimal,
  MAX_DECIMALS,
  decimalPlaces,
  exact,
  roundTo,
  toDecimal,
  trimZeros,
} from '../../amounts';
import { sumOfProducts } from '../products';
import type { FillReading } from './layout';
import { negated, unsigned } from './row';

export interface Settled {
  quantity: Decimal;
  price: Decimal;
  rate: Decimal;
  fee: Decimal;
  /** The cash amount is over 5% from what the row's other numbers give. */
  isOff: boolean;
}

const OFF_SHARE = 0.05;
const RATE_DIGITS = 8;
const FLOAT_ERROR = 1e-14;

/** Half of an amount's last digit. Cents count even where a spreadsheet has dropped their zeros. */
const roundingOf = (amount: Decimal): number => 0.5 / 10 ** Math.max(2, decimalPlaces(amount));

/** The price with the fewest decimals that gives this value, as closely as the cash amount is written. */
function shortestPrice(value: number, units: number, fromPlaces: number, within: number): Decimal {
  for (let places = fromPlaces; ; places++) {
    const price = (value / units).toFixed(places);
    if (places >= MAX_DECIMALS || Math.abs(Number(price) * units - value) <= within)
      return price.includes('e') ? toDecimal(exact(price)) : trimZeros(price);
  }
}

/** Where a sale's fees pass what it brings, cash leaves the account. Any other sign only says which way it went. */
function cashOf({ side, cash, price, quantity, fee = '0' }: FillReading): Decimal {
  const isCost = side === 'sell' && Number(fee) >= Math.abs(Number(price ?? Infinity) * Number(quantity));
  return isCost ? cash! : unsigned(cash!);
}

/**
 * Makes price × quantity × rate and the fee add up to the broker's cash amount exactly. What the price's
 * rounding explains goes into the price, and the rest is the fee. Floats only choose the price, which is far
 * quicker; the fee is worked out exactly, so their error never reaches the sum.
 */
function reconciled(fill: FillReading, quantity: Decimal): Settled {
  const statedFee = fill.fee ?? '0';
  let price = fill.price === null ? null : unsigned(fill.price);
  let rate = fill.rate ?? '1';
  if (fill.cash == null || rate === '0')
    return { quantity, price: price ?? '0', rate, fee: statedFee, isOff: false };

  const cash = cashOf(fill);
  const value = Number(cash) + Number(statedFee) * (fill.side === 'buy' ? -1 : 1);
  const needsRate = fill.rate === undefined && (fill.priceCurrency ?? fill.currency) !== fill.currency;
  if (needsRate && Number(price) > 0)
    rate = roundTo((value / Number(price) / Number(quantity)).toPrecision(RATE_DIGITS), MAX_DECIMALS);
  const units = Number(quantity) * Number(rate);
  const gap = Math.abs(value - units * Number(price));
  const within = roundingOf(cash) + Math.abs(value) * FLOAT_ERROR;
  const isRounding = price === null || gap <= units * roundingOf(price) + within;
  if (price === null || (isRounding && value > 0 && gap > within))
    price = shortestPrice(Math.abs(value), units, decimalPlaces(price ?? '0.01'), within);

  const overpaid = sumOfProducts([[cash], [negated(price), quantity, rate]]);
  const rest = fill.side === 'buy' ? overpaid : negated(overpaid);
  const fee = decimalPlaces(rest) > MAX_DECIMALS ? roundTo(rest, MAX_DECIMALS) : rest;
  return { quantity, price, rate, fee, isOff: !isRounding && gap > units * Number(price) * OFF_SHARE };
}

/** A row's numbers as the journal stores them. The row has a price, a cash amount or both. */
export function settle(fill: FillReading): Settled {
  const quantity = unsigned(fill.quantity);
  const settled = reconciled(fill, quantity);
  if (fill.feeUnits === undefined) return settled;
  // Coins taken as a fee never arrive, or leave with those sold. They are a fee at this fill's price.
  const moved = exact(quantity)[fill.side === 'buy' ? 'minus' : 'plus'](fill.feeUnits);
  const fee = exact(fill.feeUnits).times(settled.price).times(settled.rate).plus(settled.fee);
  return { ...settled, quantity: toDecimal(moved), fee: roundTo(fee, MAX_DECIMALS) };
}
