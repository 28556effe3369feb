import {
  type Decimal,
  type Exact,
  MAX_DECIMALS,
  type Money,
  type Price,
  decimalPlaces,
  exact,
  ratioOf,
  roundTo,
  toDecimal,
} from '../amounts';
import { type Direction, gainPerUnit } from '../plan';
import { type CountedFill, type CountedFills, addsUnits } from './fill-slots';
import type { Fill } from './records';
import { Restating } from './splits';
import type { Position, Trade } from './trade';

const SIGNIFICANT_DIGITS = 5;
/** What a split leaves with endless decimals is rounded here, so that it changes no money. */
export const RESTATED_MONEY_PLACES = 12;

const COST_PLACES = 24;

const ZERO = exact(0);

/** Some units, counted as after every split, and what they were traded for. */
interface Lot {
  units: Exact;
  /** In the price currency. */
  value: Exact;
  money: Exact;
}

type Traded = { fill: Pick<Fill, 'kind' | 'price' | 'rate' | 'at'>; quantity: Decimal };

function lotOf({ fill, quantity }: Traded, restating: Restating): Lot {
  const value = exact(fill.price).times(exact(quantity));
  return {
    units: restating.units(quantity, fill.at),
    value,
    money: fill.rate ? value.times(fill.rate) : value,
  };
}

function plus(a: Lot, b: Lot): Lot {
  const value = a.value.plus(b.value);
  const hasNoRate = a.money === a.value && b.money === b.value;
  return { units: a.units.plus(b.units), value, money: hasNoRate ? value : a.money.plus(b.money) };
}

const NOTHING: Lot = { units: ZERO, value: ZERO, money: ZERO };
const totalOf = (lots: readonly Lot[]): Lot => (lots.length > 0 ? lots.reduce(plus) : NOTHING);

/** With no more decimals than its fills, or five digits if that is more. */
function averagePrice(lot: Lot, fills: readonly CountedFill[], restating: Restating): Price | null {
  if (lot.units.isZero()) return null;
  const prices = fills.map(({ fill }) => restating.price(fill.price, fill.at));
  if (prices.every((price) => price === prices[0])) return prices[0]!;
  const mean = lot.value.div(lot.units);
  const places = Math.max(SIGNIFICANT_DIGITS - 1 - mean.e!, ...prices.map(decimalPlaces), 2);
  return roundTo(mean, Math.min(MAX_DECIMALS, places));
}

/** An exit takes its share of the cost of the units that were open at its time. */
function openAfterFill(open: Lot, { fill }: Traded, lot: Lot): Lot {
  if (addsUnits(fill)) return plus(open, lot);
  const units = open.units.minus(lot.units);
  if (open.units.isZero()) return { ...open, units };
  const shareOf = (cost: Exact): Exact => exact(roundTo(cost.times(units).div(open.units), COST_PLACES));
  return { units, value: shareOf(open.value), money: shareOf(open.money) };
}

/** What each exit booked before fees, by the execution's id. */
export function pnlOfExits({ direction, executions, splits }: Trade): Map<string, Money> {
  const restating = new Restating(splits);
  const booked = new Map<string, Money>();
  let open = NOTHING;
  for (const { id, kind, traded, rate, at } of executions) {
    const each = { fill: { kind, price: traded.price, rate, at }, quantity: traded.quantity };
    const lot = lotOf(each, restating);
    const left = openAfterFill(open, each, lot);
    if (!addsUnits(each.fill))
      booked.set(id, toDecimal(gainPerUnit(direction, open.money.minus(left.money), lot.money)));
    open = left;
  }
  return booked;
}

function sumOfMoney(amounts: readonly Money[]): Money {
  const some = amounts.filter((amount) => amount !== '0');
  return some.length > 1
    ? toDecimal(some.reduce((sum, amount) => sum.plus(exact(amount)), ZERO))
    : (some[0] ?? '0');
}

const NOT_ENTERED: Position = {
  openQuantity: '0',
  enteredQuantity: '0',
  averageEntry: null,
  averageExit: null,
  averageCost: null,
  openCost: null,
  fees: '0',
  incomeTotal: '0',
  realizedPnl: null,
  rMultiple: null,
  openPnlAtStop: null,
};

export interface PositionTerms {
  direction: Direction;
  /** As stored, before any split. */
  stop: Price | null;
  riskAmount: Money | null;
  latestRate: Decimal;
  income: readonly Money[];
}

/** The position and the result that a trade's fills add up to. */
export function positionOf(terms: PositionTerms, { fills, closing, restating }: CountedFills): Position {
  if (fills.length === 0) return NOT_ENTERED;
  const { direction, stop, riskAmount } = terms;
  const lots = fills.map((fill) => lotOf(fill, restating));
  const adds = fills.filter(({ fill }) => addsUnits(fill));
  const exits = fills.filter(({ fill, quantity }) => !addsUnits(fill) && quantity !== '0');
  const entered = totalOf(lots.filter((_, index) => addsUnits(fills[index]!.fill)));
  const exited = totalOf(lots.filter((_, index) => !addsUnits(fills[index]!.fill)));
  const fees = sumOfMoney(fills.map(({ fill }) => fill.fee));
  const incomeTotal = sumOfMoney(terms.income);

  // A closed trade has sold all that it bought, so its result needs no division and is exact.
  const open = closing
    ? null
    : fills.reduce((held, fill, index) => openAfterFill(held, fill, lots[index]!), NOTHING);
  let realized = gainPerUnit(direction, open ? entered.money.minus(open.money) : entered.money, exited.money);
  if (fees !== '0') realized = realized.minus(exact(fees));
  if (incomeTotal !== '0') realized = realized.plus(incomeTotal);
  // Selling the 16.66… shares that a 1-for-3 split leaves takes a rounded quantity, which must not turn 0 into a win.
  const isRounded = closing && restating.isNeeded && !entered.units.eq(exited.units);
  const realizedPnl = isRounded ? roundTo(realized, RESTATED_MONEY_PLACES) : toDecimal(realized);

  const moneyAtStop = (units: Exact, level: Price): Exact => {
    const money = units.times(restating.exactPrice(level)).times(terms.latestRate);
    return restating.isNeeded ? exact(roundTo(money, RESTATED_MONEY_PLACES)) : money;
  };
  return {
    openQuantity: open ? roundTo(open.units, MAX_DECIMALS) : '0',
    enteredQuantity: roundTo(entered.units, MAX_DECIMALS),
    averageEntry: averagePrice(entered, adds, restating),
    averageExit: averagePrice(exited, exits, restating),
    averageCost: open && averagePrice(open, adds, restating),
    openCost: open && toDecimal(open.money),
    fees,
    incomeTotal,
    realizedPnl,
    rMultiple: riskAmount === null ? null : ratioOf(realizedPnl, riskAmount),
    openPnlAtStop:
      open && stop ? toDecimal(gainPerUnit(direction, open.money, moneyAtStop(open.units, stop))) : null,
  };
}
