import { type Decimal, exact, toDecimal } from '../amounts';
import type { ClosedResult } from './result';
import { withoutDust } from './totals';
import { type Units, fromUnits } from './units';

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

/** The figures that come from sorting trades into wins, losses and breakevens. */
export interface OutcomeFigures extends Amounts<Decimal> {
  tradeCount: number;
  wins: number;
  losses: number;
  breakevens: number;
  winRate: number | null;
  avgPlannedRR: number | null;
  avgRealizedR: number | null;
  /** Σ planned R:R, over all the trades and over the winners. */
  plannedTotal: number;
  plannedOnWinners: number;
  planCapture: number | null;
  /** Means, in milliseconds. */
  winnersHeldMs: number | null;
  losersHeldMs: number | null;
  inR: Amounts<number>;
}

export const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

/** The sums of the trades with one outcome. */
interface Side {
  count: number;
  pnl: Units;
  r: number;
  heldMs: number;
  furthest: Units;
  furthestR: number;
}

interface Sides {
  won: Side;
  lost: Side;
  plannedOnWins: number;
  plannedOnOthers: number;
}

/** Sums wins and losses in one pass and in plain variables, which an interpreter reads fastest. */
function sidesOf(results: readonly ClosedResult[]): Sides {
  let [wins, wonR, wonMs, bestR, plannedOnWins] = [0, 0, 0, 0, 0];
  let [losses, lostR, lostMs, worstR, plannedOnOthers] = [0, 0, 0, 0, 0];
  let [won, best, lost, worst] = [0n, 0n, 0n, 0n];
  for (let index = 0, { length } = results; index < length; index++) {
    const { sign, pnl, r, plannedRR, heldMs } = results[index]!;
    if (sign > 0) {
      wins++;
      won += pnl;
      wonR += r;
      wonMs += heldMs;
      plannedOnWins += plannedRR;
      if (pnl > best) best = pnl;
      if (r > bestR) bestR = r;
      continue;
    }
    plannedOnOthers += plannedRR;
    if (sign < 0) {
      losses++;
      lost += pnl;
      lostR += r;
      lostMs += heldMs;
      if (pnl < worst) worst = pnl;
      if (r < worstR) worstR = r;
    }
  }
  return {
    won: { count: wins, pnl: won, r: wonR, heldMs: wonMs, furthest: best, furthestR: bestR },
    lost: { count: losses, pnl: lost, r: lostR, heldMs: lostMs, furthest: worst, furthestR: worstR },
    plannedOnWins,
    plannedOnOthers,
  };
}

function amountsOf<Amount>(
  count: number,
  wins: { count: number; total: Amount; furthest: Amount },
  losses: { count: number; total: Amount; furthest: Amount },
  net: Amount,
  divide: (amount: Amount, by: number) => Amount,
  profitFactor: number | null,
): Amounts<Amount> {
  return {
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

export function outcomeFigures(results: readonly ClosedResult[]): OutcomeFigures {
  const count = results.length;
  const { won, lost, plannedOnWins, plannedOnOthers } = sidesOf(results);
  const plannedTotal = plannedOnWins + plannedOnOthers;

  const inMoney = (side: Side) => ({
    count: side.count,
    total: fromUnits(side.pnl),
    furthest: fromUnits(side.furthest),
  });
  const money = amountsOf(
    count,
    inMoney(won),
    inMoney(lost),
    fromUnits(won.pnl + lost.pnl),
    (amount, by) => toDecimal(exact(amount).div(by)),
    lost.count ? exact(fromUnits(won.pnl)).div(fromUnits(-lost.pnl)).toNumber() : null,
  );
  const inMultiples = (side: Side) => ({ count: side.count, total: side.r, furthest: side.furthestR });
  const inR = amountsOf(
    count,
    inMultiples(won),
    inMultiples(lost),
    withoutDust(won.r + lost.r),
    (amount, by) => amount / by,
    ratio(won.r, Math.abs(lost.r)),
  );
  return {
    ...money,
    tradeCount: count,
    wins: won.count,
    losses: lost.count,
    breakevens: count - won.count - lost.count,
    winRate: ratio(won.count, count),
    avgPlannedRR: ratio(plannedTotal, count),
    avgRealizedR: inR.expectancy,
    plannedTotal,
    plannedOnWinners: plannedOnWins,
    planCapture: ratio(won.r, plannedOnWins),
    winnersHeldMs: ratio(won.heldMs, won.count),
    losersHeldMs: ratio(lost.heldMs, lost.count),
    inR,
  };
}
