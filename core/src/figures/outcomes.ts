import { type Decimal, exact, toDecimal } from '../amounts';
import { type Side, type Sides, tallyOfSides } from './sides';
import { ratio, withoutDust } from './totals';
import { fromUnits } from './units';

/** Figures that exist both in money, as decimals, and in R, as numbers. Losses are negative. */
export interface Amounts<Amount> {
  realizedPnl: Amount | null;
  grossWins: Amount | null;
  grossLosses: Amount | null;
  largestWin: Amount | null;
  largestLoss: Amount | null;
  averageWin: Amount | null;
  averageLoss: Amount | null;
  expectancy: Amount | null;
  profitFactor: number | null;
  payoff: number | null;
}

export interface OutcomeCounts {
  tradeCount: number;
  wins: number;
  losses: number;
}

/** The figures that come from sorting trades into wins, losses and breakevens. */
export interface OutcomeFigures extends Amounts<Decimal>, OutcomeCounts {
  breakevens: number;
  winRate: number | null;
  avgRealizedR: number | null;
  /** Means, in milliseconds. */
  winnersHeldMs: number | null;
  losersHeldMs: number | null;
  /** Its counts are of the trades that have an R multiple. */
  inR: Amounts<number> & OutcomeCounts;
}

function amountsOf<Amount>(
  count: number,
  wins: { count: number; total: Amount; furthest: Amount },
  losses: { count: number; total: Amount; furthest: Amount },
  net: Amount,
  divide: (amount: Amount, by: number) => Amount,
  profitFactor: number | null,
): Amounts<Amount> & OutcomeCounts {
  return {
    tradeCount: count,
    wins: wins.count,
    losses: losses.count,
    realizedPnl: count ? net : null,
    grossWins: count ? wins.total : null,
    grossLosses: count ? losses.total : null,
    largestWin: wins.count ? wins.furthest : null,
    largestLoss: losses.count ? losses.furthest : null,
    averageWin: wins.count ? divide(wins.total, wins.count) : null,
    averageLoss: losses.count ? divide(losses.total, losses.count) : null,
    expectancy: count ? divide(net, count) : null,
    profitFactor,
    payoff: profitFactor !== null && wins.count ? (profitFactor * losses.count) / wins.count : null,
  };
}

export function outcomeFigures(sides: Sides): OutcomeFigures {
  const { won, lost, even } = sides;
  const all = tallyOfSides(sides);
  const inMoney = (side: Side) => ({
    count: side.count,
    total: fromUnits(side.pnl),
    furthest: fromUnits(side.furthest),
  });
  const money = amountsOf(
    all.count,
    inMoney(won),
    inMoney(lost),
    fromUnits(all.pnl),
    (amount, by) => toDecimal(exact(amount).div(by)),
    lost.count ? exact(fromUnits(won.pnl)).div(fromUnits(-lost.pnl)).toNumber() : null,
  );
  const inMultiples = (side: Side) => ({
    count: side.count - side.withoutR,
    total: side.r,
    furthest: side.furthestR,
  });
  const inR = amountsOf(
    all.count - all.withoutR,
    inMultiples(won),
    inMultiples(lost),
    withoutDust(all.r),
    (amount, by) => amount / by,
    ratio(won.r, Math.abs(lost.r)),
  );
  return {
    ...money,
    breakevens: even.count,
    winRate: ratio(won.count, all.count),
    avgRealizedR: inR.expectancy,
    winnersHeldMs: ratio(won.heldMs, won.count),
    losersHeldMs: ratio(lost.heldMs, lost.count),
    inR,
  };
}
