import { PERIOD_DAYS, type Period } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';

function rangeText(from: string | null, to: string | null, format: Format): string {
  const first = format.date(from);
  const last = format.date(to);
  if (from === null) return to === null ? t`All time` : t`Until ${last}`;
  if (to === null) return t`From ${first}`;
  if (from === to) return first;
  return `${from.slice(0, 4) === to.slice(0, 4) ? format.dayMonth(from) : first} – ${last}`;
}

export function periodText(period: Period, format: Format): string {
  if (period === 'all') return t`All time`;
  if (period === 'week') return t`This week`;
  if (period === 'month') return t`This month`;
  if (typeof period === 'object')
    return 'year' in period ? String(period.year) : rangeText(period.from, period.to, format);
  const days = PERIOD_DAYS[period];
  return t`Last ${days} days`;
}

/** What a period is compared with, to follow "higher than". `days` is its length. */
export function periodBeforeText(period: Period, days: number): string {
  if (period === 'week') return t`last week`;
  if (period === 'month') return t`last month`;
  if (typeof period === 'object' && 'year' in period) return String(period.year - 1);
  return plural(days, { one: 'the day before', other: 'the # days before' });
}
