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
  plannedRR: number;
  heldMs: number;
  furthest: Units;
  furthestR: number;
}

function sideOf(results: readonly ClosedResult[], sign: number): Side {
  const isGain = sign > 0;
  let count = 0;
  let total = 0n;
  let totalR = 0;
  let plannedRR = 0;
  let heldMs = 0;
  let furthest = 0n;
  let furthestR = 0;
  for (let index = 0, { length } = results; index < length; index++) {
    const result = results[index]!;
    if (result.sign !== sign) continue;
    const { pnl, r } = result;
    count++;
    total += pnl;
    totalR += r;
    plannedRR += result.plannedRR;
    heldMs += result.heldMs;
    if (isGain ? pnl > furthest : pnl < furthest) furthest = pnl;
    if (isGain ? r > furthestR : r < furthestR) furthestR = r;
  }
  return { count, pnl: total, r: totalR, plannedRR, heldMs, furthest, furthestR };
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
  const won = sideOf(results, 1);
  const lost = sideOf(results, -1);
  const even = sideOf(results, 0);
  const plannedTotal = won.plannedRR + lost.plannedRR + even.plannedRR;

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
    breakevens: even.count,
    winRate: ratio(won.count, count),
    avgPlannedRR: ratio(plannedTotal, count),
    avgRealizedR: inR.expectancy,
    plannedTotal,
    plannedOnWinners: won.plannedRR,
    planCapture: ratio(won.r, won.plannedRR),
    winnersHeldMs: ratio(won.heldMs, won.count),
    losersHeldMs: ratio(lost.heldMs, lost.count),
    inR,
  };
}
