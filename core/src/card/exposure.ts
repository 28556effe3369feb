import { type Money, exact, toDecimal, toMoney } from '../amounts';
import { gainPerUnit, perUnitRisk } from '../plan';
import { type Trade, addsUnits, compareText, hasPlan, pnlOfExits, unrounded } from '../trade';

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
  let [stop, rate] = [trade.initialStop, trade.rate];
  // A move that was written down after the close bears its date, and so comes before that fill.
  const events = [...trade.stopMoves, ...trade.executions].sort((a, b) => compareText(a.at, b.at));
  for (const event of events) {
    if ('to' in event) stop = event.to;
    else {
      rate = event.rate;
      const money = exact(event.traded.price).times(event.traded.quantity).times(rate);
      if (addsUnits(event)) [units, cost] = [units.plus(event.quantity), cost.plus(money)];
      else {
        const gain = exact(booked.get(event.id)!).times(trade.direction === 'long' ? 1 : -1);
        [units, cost] = [units.minus(event.quantity), cost.minus(money.minus(gain))];
      }
    }
    if (cost.gt(mostCost)) mostCost = cost;
    const risk = stop && gainPerUnit(trade.direction, units.times(unrounded(trade, stop)).times(rate), cost);
    if (risk && risk.gt(mostRisk)) mostRisk = risk;
  }
  return { positionValue: toDecimal(mostCost), risked: trade.initialStop && toDecimal(mostRisk) };
}
