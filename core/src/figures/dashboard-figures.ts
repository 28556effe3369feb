import type { Decimal } from '../amounts';
import { type Breakdowns, breakdownsOf } from './breakdowns';
import { type Day, type Month, type TimeSpan, type TimeZone, dayAt, spanOfDays } from './calendar-days';
import { type OutcomeFigures, outcomeFigures } from './outcomes';
import { type Period, daysBeforePeriod, periodSchema, periodSpan } from './period';
import { type PlanFigures, planFigures } from './plan-figures';
import type { ClosedResult } from './result';
import { type Selector, selectorOf } from './selection';
import { type DatedGroup, stretchesOf } from './stretches';
import { totalsFrom, withoutDust } from './totals';
import type { TradeFilter } from './trade-filter';
import { type Course, type Streaks, walkThrough } from './walk';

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

export interface DashboardFigures
  extends OutcomeFigures, Omit<PlanFigures, 'inR'>, Course<Decimal>, Breakdowns {
  /** The same amounts over the trades that have an R multiple, with that in place of P&L. */
  inR: OutcomeFigures['inR'] & PlanFigures['inR'] & Course<number>;
  streaks: Streaks;
  /** One count for each of `R_BINS`. */
  rHistogram: number[];
  /** The sample standard deviation of R. Null under two trades that have one. */
  rDeviation: number | null;
  sqn: number | null;
  isSmallSample: boolean;
  /** The months in which trades closed, oldest first. `totalsOverTime` gives their days and weeks. */
  months: DatedGroup<Month>[];
  /** Null for a period with an open end, or if no trade closed in the one before. */
  previous: OutcomeFigures | null;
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

/** The trades behind the figures, oldest close first. Streaks count places in this list. */
export function periodResults(
  results: readonly ClosedResult[],
  options: FigureOptions,
): readonly ClosedResult[] {
  return selectorOf(results, options.currency, options.filter)(spanOfPeriod(options)).ordered;
}

function previousFigures(select: Selector, options: FigureOptions): OutcomeFigures | null {
  const days = daysBeforePeriod(options.period, todayOf(options));
  const before = days && select(spanOfDays(days.first, days.last, options.timeZone));
  return before?.ordered.length ? outcomeFigures(before.sumUp([before.ordered])) : null;
}

/** Every figure of one period, currency and filter, from results in any order. */
export function dashboardFigures(results: readonly ClosedResult[], options: FigureOptions): DashboardFigures {
  const span = spanOfPeriod(options);
  const select = selectorOf(results, options.currency, options.filter);
  const { ordered, sumUp } = select(span);
  const months = stretchesOf(ordered, 'month', options.timeZone);
  const sums = sumUp(months.map((month) => month.results));
  const outcomes = outcomeFigures(sums);
  const plans = planFigures(sums);
  const tradesWithR = outcomes.inR.tradeCount;
  const meanR = outcomes.avgRealizedR ?? 0;
  const { money, inR, streaks, squares } = walkThrough(
    ordered,
    Number.isFinite(span.from) ? span.from : null,
    meanR,
  );
  // The rounded mean of equal values can miss them by a hair, which would pass for a tiny deviation.
  const rDeviation = tradesWithR < 2 ? null : withoutDust(Math.sqrt(squares / (tradesWithR - 1)));
  return {
    ...outcomes,
    ...plans,
    ...money,
    ...breakdownsOf(sums),
    inR: { ...outcomes.inR, ...plans.inR, ...inR },
    streaks,
    rHistogram: sums.rHistogram,
    rDeviation,
    sqn: rDeviation ? (Math.sqrt(tradesWithR) * meanR) / rDeviation : null,
    isSmallSample: tradesWithR < SQN_SAMPLE,
    months: months.map((month, place) =>
      Object.assign(totalsFrom(sums.byStretch[place]!), { key: month.key, span: month.span }),
    ),
    previous: previousFigures(select, options),
  };
}
