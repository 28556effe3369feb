import { roundTo, signOf } from '../amounts';
import {
  type ClosedResult,
  type DashboardFigures,
  type FigureOptions,
  type Period,
  daysOfPeriod,
  isFiltering,
  thinSeries,
} from '../figures';
import { type CardMoney, type CardToggles, drawnMoney, drawnRatio } from './content';
import { type Deduction, withAccountGuess } from './deductions';

/** A period without its dates. */
export type CardPeriod = Extract<Period, string> | 'year' | { days: number | null };

/** All that a period's card may draw. */
export interface PeriodCardContent {
  kind: 'period';
  period: CardPeriod;
  /** Set where the journal has other currencies, which the card leaves out. */
  onlyCurrency?: string;
  /** Some of the period's trades are left out. The filter itself would name a setup or a tag. */
  isFiltered?: true;
  tradeCount: number;
  winRatePct: number;
  /** Over the trades that have a stop, if any has. */
  inR?: { total: number; average: number; tradeCount: number };
  /** In place of R, where no trade has one. */
  profitFactor?: number;
  /**
   * Cumulative R, or else P&L as a share of its furthest level, by the order of the closes. Spacing them by time
   * would show when each was made.
   */
  curve: { xs: number[]; ys: number[] };
  pnl?: CardMoney;
}

export interface PeriodScope extends Pick<FigureOptions, 'period' | 'currency' | 'filter'> {
  hasSeveralCurrencies?: boolean;
}

const CURVE_COLUMNS = 80;

function withoutDates(period: Period): CardPeriod {
  if (typeof period === 'string') return period;
  if ('year' in period) return 'year';
  const { first, last } = daysOfPeriod(period, 0);
  return { days: first === null || last === null ? null : last - first + 1 };
}

function curveOf(levels: readonly number[], scale: number): PeriodCardContent['curve'] {
  const xs = thinSeries({ xs: levels.map((_, place) => place), ys: levels }, CURVE_COLUMNS);
  return { xs, ys: xs.map((place) => drawnRatio(levels[place]! / scale)) };
}

/** Null for a period with no closed trade. */
export function periodCardContent(
  figures: DashboardFigures,
  { period, currency, filter, hasSeveralCurrencies }: PeriodScope,
  { showPnl }: Pick<CardToggles, 'showPnl'>,
): PeriodCardContent | null {
  const { tradeCount, winRate, avgRealizedR, realizedPnl, profitFactor, curve, inR } = figures;
  if (winRate === null || realizedPnl === null) return null;
  const results =
    avgRealizedR === null
      ? {
          ...(profitFactor !== null && { profitFactor: drawnRatio(profitFactor) }),
          curve: curveOf(
            curve.levels,
            curve.levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0) || 1,
          ),
        }
      : {
          inR: {
            total: drawnRatio(inR.realizedPnl ?? 0),
            average: drawnRatio(avgRealizedR),
            tradeCount: inR.tradeCount,
          },
          curve: curveOf(inR.curve.levels, 1),
        };
  return {
    kind: 'period',
    period: withoutDates(period),
    ...(hasSeveralCurrencies && { onlyCurrency: currency }),
    ...(isFiltering(filter) && { isFiltered: true }),
    tradeCount,
    winRatePct: Number(roundTo(winRate * 100, 1)),
    ...results,
    ...(showPnl && { pnl: drawnMoney(realizedPnl, currency) }),
  };
}

/** How far a viewer's estimate may be out and still give the amount away. */
const CLOSE_ENOUGH = 2;

/** The median 1R. A breakeven's result does not hold its own. */
function typicalRiskOf(results: readonly ClosedResult[]): number | undefined {
  const risks = results.flatMap(({ r, roughPnl }) => (r ? roughPnl / r : [])).sort((a, b) => a - b);
  return risks.length > 0 ? (risks[(risks.length - 1) >> 1]! + risks[risks.length >> 1]!) / 2 : undefined;
}

/** `results` are the trades that the card covers. */
export function periodCardDeductions(
  { pnl, inR }: PeriodCardContent,
  results: readonly ClosedResult[],
): Deduction[] {
  if (!pnl || signOf(pnl.amount) === 0) return [];
  const typical = typicalRiskOf(results);
  // With trades of unequal risk, P&L ÷ total R can be any amount at all, and then gives nothing exact away.
  const error = typical && inR ? Number(pnl.amount) / inR.total / typical : 0;
  if (!typical || !(error >= 1 / CLOSE_ENOUGH && error <= CLOSE_ENOUGH)) return [{ code: 'scaleFromPnl' }];
  return withAccountGuess([
    { code: 'typicalRisk', risked: drawnMoney(roundTo(typical, 8), pnl.currency).amount },
  ]);
}
