import {
  type Decimal,
  type Exact,
  MAX_DECIMALS,
  decimalPlaces,
  exact,
  roundTo,
  toDecimal,
} from '../../amounts';
import type { FillReading } from './layout';
import { unsigned } from './row';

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

/** Half of an amount's last digit. Cents count even where a spreadsheet has dropped their zeros. */
const roundingOf = (amount: Decimal): Exact => exact(5).shiftedBy(-1 - Math.max(2, decimalPlaces(amount)));

/** The price with the fewest decimals that gives this value, as closely as the cash amount is written. */
function shortestPrice(value: Exact, units: Exact, fromPlaces: number, within: Exact): Decimal {
  const exactly = value.div(units);
  for (let places = fromPlaces; ; places++) {
    const price = roundTo(exactly, places);
    if (places >= MAX_DECIMALS || units.times(price).minus(value).abs().lte(within)) return price;
  }
}

/** Where a sale's fees pass what it brings, cash leaves the account. Any other sign only says which way it went. */
function cashOf({ side, cash, price, quantity, fee = '0' }: FillReading): Decimal {
  const isCost = side === 'sell' && Number(fee) >= Math.abs(Number(price ?? Infinity) * Number(quantity));
  return isCost ? cash! : unsigned(cash!);
}

/**
 * Makes price × quantity × rate and the fee add up to the broker's cash amount exactly. What the price's
 * rounding explains goes into the price, and the rest is the fee.
 */
function reconciled(fill: FillReading, quantity: Decimal): Omit<Settled, 'quantity'> {
  const statedFee = fill.fee ?? '0';
  let price = fill.price === null ? null : unsigned(fill.price);
  let rate = fill.rate ?? '1';
  if (fill.cash == null) return { price: price!, rate, fee: statedFee, isOff: false };

  const cash = cashOf(fill);
  const value = fill.side === 'buy' ? exact(cash).minus(statedFee) : exact(cash).plus(statedFee);
  const needsRate = fill.rate === undefined && (fill.priceCurrency ?? fill.currency) !== fill.currency;
  if (needsRate && Number(price) > 0)
    rate = toDecimal(value.div(price!).div(quantity).precision(RATE_DIGITS));
  const units = rate === '1' ? exact(quantity) : exact(quantity).times(rate);
  const gap = price === null ? value : value.minus(units.times(price));
  if (price !== null && gap.isZero()) return { price, rate, fee: statedFee, isOff: false };

  const within = roundingOf(cash);
  const isRounding = price === null || gap.abs().lte(units.times(roundingOf(price)).plus(within));
  if (price === null || (isRounding && value.gt(0) && gap.abs().gt(within)))
    price = shortestPrice(value.abs(), units, decimalPlaces(price ?? '0.01'), within);
  const traded = units.times(price);
  const fee = roundTo(fill.side === 'buy' ? exact(cash).minus(traded) : traded.minus(cash), MAX_DECIMALS);
  return { price, rate, fee, isOff: !isRounding && gap.abs().gt(traded.times(OFF_SHARE)) };
}

/** A row's numbers as the journal stores them. The row has a price, a cash amount or both. */
export function settle(fill: FillReading): Settled {
  const quantity = unsigned(fill.quantity);
  const settled = reconciled(fill, quantity);
  if (fill.feeUnits === undefined) return { quantity, ...settled };
  // Coins taken as a fee never arrive, or leave with those sold. They are a fee at this fill's price.
  const moved = exact(quantity)[fill.side === 'buy' ? 'minus' : 'plus'](fill.feeUnits);
  const fee = exact(fill.feeUnits).times(settled.price).times(settled.rate).plus(settled.fee);
  return { ...settled, quantity: toDecimal(moved), fee: roundTo(fee, MAX_DECIMALS) };
}
