import { type Decimal, type Exact, MAX_DECIMALS, decimalPlaces, exact, roundTo, toDecimal } from '../amounts';
import { type Direction, gainPerUnit } from '../plan';
import type { ExecutionKind } from './records';
import type { Execution, Position } from './trade';

type PricedFill = Pick<Execution, 'kind' | 'price' | 'quantity' | 'fee'>;

export function addsUnits({ kind }: { kind: ExecutionKind }): boolean {
  return kind === 'entry' || kind === 'scaleIn';
}

interface Side {
  units: Exact;
  value: Exact;
  pricePlaces: number;
}

function sideOf(fills: readonly PricedFill[]): Side {
  const side = { units: exact(0), value: exact(0), pricePlaces: 2 };
  for (const { price, quantity } of fills) {
    side.units = side.units.plus(quantity);
    side.value = side.value.plus(exact(price).times(quantity));
    side.pricePlaces = Math.max(side.pricePlaces, decimalPlaces(price));
  }
  return side;
}

function averagePrice({ units, value, pricePlaces }: Side): Decimal | null {
  return units.isZero() ? null : roundTo(value.div(units), Math.min(MAX_DECIMALS, pricePlaces + 2));
}

const NOT_ENTERED: Position = {
  openQuantity: '0',
  enteredQuantity: '0',
  averageEntry: null,
  averageExit: null,
  fees: '0',
  realizedPnl: null,
  rMultiple: null,
  openPnlAtStop: null,
};

/** The position and the result that some fills add up to. */
export function positionOf(
  { direction, stop, riskAmount }: { direction: Direction; stop: Decimal; riskAmount: Decimal },
  fills: readonly PricedFill[],
): Position {
  const entries = sideOf(fills.filter(addsUnits));
  if (entries.units.isZero()) return NOT_ENTERED;
  const exits = sideOf(fills.filter((fill) => !addsUnits(fill)));
  const open = entries.units.minus(exits.units);
  const fees = fills.reduce((sum, fill) => sum.plus(fill.fee), exact(0));

  // A closed trade has sold all that it bought, so its result needs no division and is exact.
  const openCost = open.isZero() ? open : entries.value.times(open).div(entries.units);
  const realized = gainPerUnit(direction, entries.value.minus(openCost), exits.value).minus(fees);
  return {
    openQuantity: toDecimal(open),
    enteredQuantity: toDecimal(entries.units),
    averageEntry: averagePrice(entries),
    averageExit: averagePrice(exits),
    fees: toDecimal(fees),
    realizedPnl: toDecimal(realized),
    rMultiple: realized.isZero() ? 0 : realized.div(riskAmount).toNumber(),
    openPnlAtStop: open.isZero() ? null : toDecimal(gainPerUnit(direction, openCost, open.times(stop))),
  };
}
