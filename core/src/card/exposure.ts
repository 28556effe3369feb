import { type Money, exact, toDecimal, toMoney } from '../amounts';
import { gainPerUnit, perUnitRisk } from '../plan';
import { type Trade, addsUnits, hasPlan, pnlOfExits } from '../trade';

export interface Exposure {
  positionValue: Money;
  /** Null for a trade with no stop. */
  risked: Money | null;
}

/** The most that a trade ever had invested and at risk, which are true amounts whatever its fills. A plan's are its own. */
export function largestExposure(trade: Trade): Exposure {
  if (hasPlan(trade) && trade.executions.length === 0) {
    const { entry, quantity, rate } = trade;
    return {
      positionValue: toMoney(exact(entry).times(quantity), rate),
      risked: toMoney(perUnitRisk(trade).times(quantity), rate),
    };
  }

  const booked = pnlOfExits(trade);
  let [units, cost, mostCost, mostRisk] = [exact('0'), exact('0'), exact('0'), exact('0')];
  for (const fill of trade.executions) {
    const money = exact(fill.traded.price).times(fill.traded.quantity).times(fill.rate);
    if (!addsUnits(fill)) {
      const gain = exact(booked.get(fill.id)!).times(trade.direction === 'long' ? 1 : -1);
      [units, cost] = [units.minus(fill.quantity), cost.minus(money.minus(gain))];
      continue;
    }
    [units, cost] = [units.plus(fill.quantity), cost.plus(money)];
    if (cost.gt(mostCost)) mostCost = cost;
    const stop = trade.stopMoves.filter(({ at }) => at < fill.at).pop()?.to ?? trade.initialStop;
    const risk = stop && gainPerUnit(trade.direction, units.times(stop).times(fill.rate), cost);
    if (risk && risk.gt(mostRisk)) mostRisk = risk;
  }
  return { positionValue: toDecimal(mostCost), risked: trade.initialStop && toDecimal(mostRisk) };
}
