import { exact, roundTo, signOf, toDecimal } from '../amounts';
import { type DashboardFigures, type FigureOptions, type Period, thinSeries } from '../figures';
import { type CardMoney, type CardToggles, drawnMoney, drawnRatio } from './content';
import { type Deduction, withAccountGuess } from './deductions';

/** All that a period's card may draw. */
export interface PeriodCardContent {
  kind: 'period';
  period: Period;
  tradeCount: number;
  totalR: number;
  avgR: number;
  winRatePct: number;
  /** Cumulative R by the order of the closes. Spacing them by time would show when each was made. */
  curve: { xs: number[]; ys: number[] };
  pnl?: CardMoney;
}

const CURVE_COLUMNS = 80;

/** Null for a period with no closed trade. */
export function periodCardContent(
  figures: DashboardFigures,
  { period, currency }: Pick<FigureOptions, 'period' | 'currency'>,
  { showPnl }: Pick<CardToggles, 'showPnl'>,
): PeriodCardContent | null {
  const { tradeCount, winRate, avgRealizedR, realizedPnl, curve, inR } = figures;
  if (winRate === null || avgRealizedR === null || realizedPnl === null) return null;
  const xs = thinSeries({ xs: curve.r.map((_, place) => place), ys: curve.r }, CURVE_COLUMNS);
  return {
    kind: 'period',
    period,
    tradeCount,
    totalR: drawnRatio(inR.realizedPnl ?? 0),
    avgR: drawnRatio(avgRealizedR),
    winRatePct: Number(roundTo(winRate * 100, 1)),
    curve: { xs, ys: xs.map((place) => drawnRatio(curve.r[place]!)) },
    ...(showPnl && { pnl: drawnMoney(realizedPnl, currency) }),
  };
}

export function periodCardDeductions({ pnl, totalR }: PeriodCardContent): Deduction[] {
  if (!pnl || signOf(pnl.amount) === 0) return [];
  // Trades of unequal risk can gain in R and lose in money, and then the quotient means nothing.
  if (signOf(pnl.amount) !== Math.sign(totalR)) return [{ code: 'scaleFromPnl' }];
  return withAccountGuess([{ code: 'typicalRisk', risked: toDecimal(exact(pnl.amount).div(totalR)) }]);
}
