import { type Money, type Price, compareDecimals, roundTo, sumOf, toDecimal } from '../amounts';
import { gainPerUnit } from '../plan';
import { type CountedFill, type CountedFills, addsUnits } from './fill-slots';
import { RESTATED_MONEY_PLACES } from './position';
import type { SizedTerms } from './records';
import type { ExecutionCost } from './trade';

export function executionCostOf(terms: SizedTerms, { fills, restating }: CountedFills): ExecutionCost {
  const { direction, entry, initialStop } = terms;

  const gainAgainst = (some: readonly CountedFill[], levelOf: (fill: CountedFill) => Price): Money => {
    const missed = some.filter((each) => restating.isNeeded || each.fill.price !== levelOf(each));
    if (missed.length === 0) return '0';
    const total = sumOf(
      missed.map((each) => {
        const { price, at, rate = '1' } = each.fill;
        const [level, filled] = [restating.exactPrice(levelOf(each)), restating.exactPrice(price, at)];
        const gain = addsUnits(each.fill)
          ? gainPerUnit(direction, filled, level)
          : gainPerUnit(direction, level, filled);
        return gain.times(restating.units(each.quantity, at)).times(rate);
      }),
    );
    return restating.isNeeded ? roundTo(total, RESTATED_MONEY_PLACES) : toDecimal(total);
  };

  const stop = restating.price(initialStop);
  const isPastStop = ({ fill }: CountedFill): boolean =>
    !addsUnits(fill) &&
    compareDecimals(restating.price(fill.price, fill.at), stop) * (direction === 'long' ? 1 : -1) < 0;
  return {
    entry: gainAgainst(fills.slice(0, 1), () => entry),
    targets: gainAgainst(
      fills.filter(({ fill }) => fill.target),
      ({ fill }) => fill.target!.price,
    ),
    pastStop: gainAgainst(fills.filter(isPastStop), () => initialStop),
  };
}
