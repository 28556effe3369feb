import { type Decimal, exact, toDecimal } from '../amounts';
import type { Sums } from './addends';
import type { PeriodSums } from './sums';
import { ratio } from './totals';

/** Figures that exist both in money, as decimals, and in R, as numbers. Losses are negative. */
export interface Amounts<Amount> {
  realizedPnl: Amount | null;
  grossWins: Amount | null;
  grossLosses: Amount | null;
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
  /** The trades with a planned R:R, which an import can also give, and its sum. */
  plannedRRCount: number;
  plannedTotal: number;
  avgPlannedRR: number | null;
  /** Means, in milliseconds. */
  winnersHeldMs: number | null;
  losersHeldMs: number | null;
  /** Its counts are of the trades that have an R multiple. */
  inR: Amounts<number> & OutcomeCounts;
}

interface Side<Amount> {
  count: number;
  total: Amount;
}

function amountsOf<Amount>(
  all: Side<Amount>,
  wins: Side<Amount>,
  losses: Side<Amount>,
  divide: (amount: Amount, by: number) => Amount,
  profitFactor: number | null,
): Amounts<Amount> & OutcomeCounts {
  const meanOf = ({ count, total }: Side<Amount>): Amount | null => (count ? divide(total, count) : null);
  return {
    tradeCount: all.count,
    wins: wins.count,
    losses: losses.count,
    realizedPnl: all.count ? all.total : null,
    grossWins: all.count ? wins.total : null,
    grossLosses: all.count ? losses.total : null,
    averageWin: meanOf(wins),
    averageLoss: meanOf(losses),
    expectancy: meanOf(all),
    profitFactor,
    payoff: profitFactor !== null && wins.count ? (profitFactor * losses.count) / wins.count : null,
  };
}

export function outcomeFigures(sums: PeriodSums): OutcomeFigures {
  const { all } = sums;
  const won = sums.over(({ sign }) => sign > 0);
  const lost = sums.over(({ sign }) => sign < 0);
  const inMoney = (side: Sums) => ({ count: side.tradeCount, total: side.realizedPnl });
  const money = amountsOf(
    inMoney(all),
    inMoney(won),
    inMoney(lost),
    (amount, by) => toDecimal(exact(amount).div(by)),
    lost.tradeCount ? exact(won.realizedPnl).div(exact(lost.realizedPnl).abs()).toNumber() : null,
  );
  const inMultiples = (side: Sums) => ({ count: side.tradesWithR, total: side.totalR ?? 0 });
  const inR = amountsOf(
    inMultiples(all),
    inMultiples(won),
    inMultiples(lost),
    (amount, by) => amount / by,
    ratio(won.totalR ?? 0, Math.abs(lost.totalR ?? 0)),
  );
  const withPlannedRR = sums.over(({ hasPlannedRR }) => hasPlannedRR);
  return {
    ...money,
    breakevens: all.tradeCount - won.tradeCount - lost.tradeCount,
    winRate: all.winRate,
    avgRealizedR: all.avgRealizedR,
    plannedRRCount: withPlannedRR.tradeCount,
    plannedTotal: withPlannedRR.plannedRR,
    avgPlannedRR: ratio(withPlannedRR.plannedRR, withPlannedRR.tradeCount),
    winnersHeldMs: ratio(won.heldMs, won.tradeCount),
    losersHeldMs: ratio(lost.heldMs, lost.tradeCount),
    inR,
  };
}
