import { z } from 'zod';
import {
  type Day,
  type TimeSpan,
  type TimeZone,
  dayFromIso,
  firstDayOfMonth,
  mondayOf,
  monthOfDay,
  spanOfDays,
} from './calendar-days';

/** The periods that end today, and how many days each has. */
export const PERIOD_DAYS = { '30d': 30, '90d': 90, '1y': 365 } as const;

const dateSchema = z.iso.date().nullable();

/** "week" and "month" are the current ones. A range takes in both of its days, and null leaves an end open. */
export const periodSchema = z.union([
  z.enum(['30d', '90d', '1y', 'all', 'week', 'month']),
  z.object({ year: z.int().min(0).max(9999) }),
  z.object({ from: dateSchema, to: dateSchema }),
]);
export type Period = z.infer<typeof periodSchema>;

/** Both days count. Null is an open end. */
export interface DaySpan {
  first: Day | null;
  last: Day | null;
}

const monthsFrom = (month: number, count: number): DaySpan => ({
  first: firstDayOfMonth(month),
  last: firstDayOfMonth(month + count) - 1,
});

export function daysOfPeriod(period: Period, today: Day): DaySpan {
  if (period === 'all') return { first: null, last: null };
  if (period === 'week') return { first: mondayOf(today), last: mondayOf(today) + 6 };
  if (period === 'month') return monthsFrom(monthOfDay(today), 1);
  if (typeof period === 'string') return { first: today - PERIOD_DAYS[period] + 1, last: today };
  if ('year' in period) return monthsFrom(period.year * 12, 12);
  const dayOf = (date: string | null): Day | null => (date === null ? null : dayFromIso(date));
  return { first: dayOf(period.from), last: dayOf(period.to) };
}

/** What a period is compared with: the month or year before it, or else as many days. Null if it has an open end. */
export function daysBeforePeriod(period: Period, today: Day): DaySpan | null {
  const { first, last } = daysOfPeriod(period, today);
  if (first === null || last === null) return null;
  if (period === 'month') return monthsFrom(monthOfDay(first) - 1, 1);
  if (typeof period === 'object' && 'year' in period) return monthsFrom(monthOfDay(first) - 12, 12);
  return { first: first - (last - first + 1), last: first - 1 };
}

export function periodSpan(period: Period, today: Day, timeZone?: TimeZone): TimeSpan {
  const { first, last } = daysOfPeriod(period, today);
  return spanOfDays(first, last, timeZone);
}
