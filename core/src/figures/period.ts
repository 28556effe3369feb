import { z } from 'zod';
import { type Day, type TimeSpan, type TimeZone, spanOfDays } from './calendar-days';

export const periodSchema = z.enum(['30d', '90d', '1y', 'all']);
export type Period = z.infer<typeof periodSchema>;

export const PERIOD_DAYS = { '30d': 30, '90d': 90, '1y': 365, all: null } as const;

/** The calendar days of a period that ends with `lastDay`. */
export function periodSpan(period: Period, lastDay: Day, timeZone?: TimeZone): TimeSpan {
  const days = PERIOD_DAYS[period];
  return days === null ? spanOfDays(null, null) : spanOfDays(lastDay - days + 1, lastDay, timeZone);
}
