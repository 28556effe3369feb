import type { Decimal } from '../amounts';
import { type Breakdowns, type DatedGroup, breakdownsOf, dailyTotals, monthlyTotals } from './breakdowns';
import { type Day, type Month, type TimeSpan, type TimeZone, dayAt } from './calendar-days';
import { type Curve, walkCurve } from './curve';
import { type Habits, type Streaks, habitsOf, streaksOf } from './habits';
import { type Amounts, type OutcomeFigures, outcomeFigures } from './outcomes';
import { PERIOD_DAYS, type Period, periodSpan } from './period';
import { type ClosedResult, closedWithin, selectResults } from './result';
import { fromUnits } from './units';

export interface FigureOptions {
  period: Period;
  /** An ISO instant. */
  now: string;
  timeZone?: TimeZone;
  currency: string;
}

/** Under this many trades, SQN is marked as a small sample. */
export const SQN_SAMPLE = 30;

export interface Costs<Amount> {
  /** A positive amount. */
  maxDrawdown: Amount | null;
  fees: Amount | null;
}

export interface DashboardFigures
  extends OutcomeFigures, Costs<Decimal>, Breakdowns, Omit<Habits, 'fees' | 'feesInR'> {
  inR: Amounts<number> & Costs<number>;
  sqn: number | null;
  isSmallSample: boolean;
  streaks: Streaks;
  curve: Curve;
  /** The months in which trades closed, oldest first. */
  months: DatedGroup<Month>[];
  /** The days of the last of those months, on which the calendar opens. `calendarOf` gives any other. */
  calendar: DatedGroup<Day>[];
  /** The same number of days just before the period. Null for all time, or if no trade closed in them. */
  previous: OutcomeFigures | null;
}

function todayOf({ now, timeZone }: FigureOptions): Day {
  const time = Date.parse(now);
  if (Number.isNaN(time)) throw new RangeError(`"now" is not a date and time: ${now}`);
  return dayAt(time, timeZone);
}

export function spanOfPeriod(options: FigureOptions): TimeSpan {
  return periodSpan(options.period, todayOf(options), options.timeZone);
}

/** The trades behind the figures, oldest close first. Streaks count places in this list. */
export function periodResults(results: readonly ClosedResult[], options: FigureOptions): ClosedResult[] {
  return selectResults(results, options.currency, spanOfPeriod(options));
}

export function calendarOf(
  ordered: readonly ClosedResult[],
  month: DatedGroup<Month> | undefined,
  timeZone?: TimeZone,
): DatedGroup<Day>[] {
  return month ? dailyTotals(closedWithin(ordered, month.span), timeZone) : [];
}

function previousFigures(results: readonly ClosedResult[], options: FigureOptions): OutcomeFigures | null {
  const days = PERIOD_DAYS[options.period];
  if (days === null) return null;
  const span = periodSpan(options.period, todayOf(options) - days, options.timeZone);
  const before = selectResults(results, options.currency, span);
  return before.length > 0 ? outcomeFigures(before) : null;
}

/** A period's curve starts with its first day, and that of all time when the first trade was opened. */
function curveStart(ordered: readonly ClosedResult[], span: TimeSpan, now: string): number {
  if (Number.isFinite(span.from)) return span.from;
  return ordered[0] ? ordered[0].closedAt - ordered[0].heldMs : Date.parse(now);
}

/** Every figure of one period and currency, from results in any order. */
export function dashboardFigures(results: readonly ClosedResult[], options: FigureOptions): DashboardFigures {
  const span = spanOfPeriod(options);
  const ordered = selectResults(results, options.currency, span);
  const count = ordered.length;
  const outcomes = outcomeFigures(ordered);
  const meanR = outcomes.avgRealizedR ?? 0;
  const { fees, feesInR, ...habits } = habitsOf(ordered, meanR);
  const { curve, drawdown, drawdownInR } = walkCurve(ordered, curveStart(ordered, span, options.now));
  const months = monthlyTotals(ordered, options.timeZone);
  return {
    ...outcomes,
    ...habits,
    ...breakdownsOf(ordered),
    maxDrawdown: count ? fromUnits(drawdown) : null,
    fees: count ? fromUnits(fees) : null,
    inR: { ...outcomes.inR, maxDrawdown: count ? drawdownInR : null, fees: count ? feesInR : null },
    sqn: habits.rDeviation ? (Math.sqrt(count) * meanR) / habits.rDeviation : null,
    isSmallSample: count < SQN_SAMPLE,
    streaks: streaksOf(ordered),
    curve,
    months,
    calendar: calendarOf(ordered, months[months.length - 1], options.timeZone),
    previous: previousFigures(results, options),
  };
}
