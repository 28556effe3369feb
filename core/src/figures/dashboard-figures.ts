import type { Decimal } from '../amounts';
import { type Breakdowns, breakdownsOf } from './breakdowns';
import { type Day, type Month, type TimeSpan, type TimeZone, dayAt, spanOfDays } from './calendar-days';
import { type Curve, walkMoney, walkR } from './curve';
import { type Habits, habitsOf } from './habits';
import { type OutcomeFigures, outcomeFigures } from './outcomes';
import { type Period, daysBeforePeriod, periodSchema, periodSpan } from './period';
import { type PlanFigures, planFigures } from './plan-figures';
import { type ClosedResult, selectResults } from './result';
import { joinSides, sidesOf, tallyOfSides } from './sides';
import { type DatedGroup, stretchesOf, totalsOverTime } from './stretches';
import { totalsFrom } from './totals';
import { type TradeFilter, applyFilter } from './trade-filter';
import { fromUnits } from './units';

export interface FigureOptions {
  period: Period;
  /** An ISO instant. */
  now: string;
  timeZone?: TimeZone;
  currency: string;
  filter?: TradeFilter;
}

/** Under this many trades, SQN is marked as a small sample. */
export const SQN_SAMPLE = 30;

export interface Course<Amount> {
  curve: Curve;
  /** A positive amount. */
  maxDrawdown: Amount | null;
}

/** The figures that are also worked out for the period before. */
export type ComparedFigures = OutcomeFigures & Pick<PlanFigures, 'avgPlannedRR'>;

export interface DashboardFigures
  extends OutcomeFigures, Omit<PlanFigures, 'inR'>, Course<Decimal>, Breakdowns, Habits {
  /** The same amounts over the trades that have an R multiple, with that in place of P&L. */
  inR: OutcomeFigures['inR'] & PlanFigures['inR'] & Course<number>;
  sqn: number | null;
  isSmallSample: boolean;
  /** The months in which trades closed, oldest first. */
  months: DatedGroup<Month>[];
  /** The days of the last of those months, on which the calendar opens. `totalsOverTime` gives any other. */
  calendar: DatedGroup<Day>[];
  /** Null for a period with an open end, or if no trade closed in the one before. */
  previous: ComparedFigures | null;
}

function todayOf({ now, timeZone }: FigureOptions): Day {
  const time = Date.parse(now);
  if (Number.isNaN(time)) throw new RangeError(`"now" is not a date and time: ${now}`);
  return dayAt(time, timeZone);
}

export function spanOfPeriod(options: FigureOptions): TimeSpan {
  if (!periodSchema.safeParse(options.period).success)
    throw new RangeError(`Unknown period: ${JSON.stringify(options.period)}`);
  return periodSpan(options.period, todayOf(options), options.timeZone);
}

function resultsIn(
  results: readonly ClosedResult[],
  span: TimeSpan,
  { currency, filter }: FigureOptions,
): readonly ClosedResult[] {
  return applyFilter(selectResults(results, currency, span), filter);
}

/** The trades behind the figures, oldest close first. Streaks count places in this list. */
export function periodResults(
  results: readonly ClosedResult[],
  options: FigureOptions,
): readonly ClosedResult[] {
  return resultsIn(results, spanOfPeriod(options), options);
}

function previousFigures(results: readonly ClosedResult[], options: FigureOptions): ComparedFigures | null {
  const days = daysBeforePeriod(options.period, todayOf(options));
  const before = days ? resultsIn(results, spanOfDays(days.first, days.last, options.timeZone), options) : [];
  if (before.length === 0) return null;
  const outcomes = outcomeFigures(sidesOf(before));
  return { ...outcomes, avgPlannedRR: planFigures(before, outcomes.inR.tradeCount).avgPlannedRR };
}

/** Every figure of one period, currency and filter, from results in any order. */
export function dashboardFigures(results: readonly ClosedResult[], options: FigureOptions): DashboardFigures {
  const span = spanOfPeriod(options);
  const ordered = resultsIn(results, span, options);
  const months = stretchesOf(ordered, 'month', options.timeZone);
  const monthSides = months.map((month) => sidesOf(month.results));
  const outcomes = outcomeFigures(joinSides(monthSides));
  const tradesWithR = outcomes.inR.tradeCount;
  const meanR = outcomes.avgRealizedR ?? 0;
  const habits = habitsOf(ordered, meanR);
  const plans = planFigures(ordered, tradesWithR);

  const startsAt = Number.isFinite(span.from) ? span.from : null;
  const money = walkMoney(ordered, startsAt);
  const inR = walkR(tradesWithR < ordered.length ? ordered.filter(({ r }) => r !== null) : ordered, startsAt);
  return {
    ...outcomes,
    ...habits,
    ...plans,
    ...breakdownsOf(ordered),
    curve: money.curve,
    maxDrawdown: ordered.length > 0 ? fromUnits(money.drawdown) : null,
    inR: {
      ...outcomes.inR,
      ...plans.inR,
      curve: inR.curve,
      maxDrawdown: tradesWithR > 0 ? inR.drawdown : null,
    },
    sqn: habits.rDeviation ? (Math.sqrt(tradesWithR) * meanR) / habits.rDeviation : null,
    isSmallSample: tradesWithR < SQN_SAMPLE,
    months: months.map(({ key, span: monthSpan }, place) => ({
      key,
      span: monthSpan,
      ...totalsFrom(tallyOfSides(monthSides[place]!)),
    })),
    calendar: totalsOverTime(months[months.length - 1]?.results ?? [], 'day', options.timeZone),
    previous: previousFigures(results, options),
  };
}
