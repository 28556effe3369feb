import {
  type DatedGroup,
  type Day,
  type Month,
  closedWithin,
  firstDayOfMonth,
  isoFromDay,
  mondayOf,
  spanOfDays,
  totalsOverTime,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { periodText } from '@/domain/calendar/period-words';
import { closedIn, groupTopic } from '../figures/group-topic';
import { type Amount, type DashboardView, totalIn } from '../view';

/** A day or a week in which trades closed. */
export interface Booked extends DatedGroup<Day> {
  name: string;
  total: Amount | null;
  losses: number;
  explain: () => void;
}

export interface Week {
  monday: Day;
  booked: Booked | undefined;
  days: Booked[];
}

/** The whole weeks that a month touches, so that each week's days add up to its total. */
export function weeksOf(view: DashboardView, month: Month): Week[] {
  const { format } = view;
  const first = mondayOf(firstDayOfMonth(month));
  const last = mondayOf(firstDayOfMonth(month + 1) - 1) + 6;
  const trades = closedWithin(view.trades, spanOfDays(first, last));
  const book = (totals: DatedGroup<Day>, name: string, title: string, definition: string): Booked => ({
    ...totals,
    name,
    total: totalIn(view, totals),
    losses: closedWithin(trades, totals.span).filter(({ sign }) => sign < 0).length,
    explain: () => view.explain(groupTopic(title, definition, closedIn(totals.span))),
  });
  const days = totalsOverTime(trades, 'day').map((day) => {
    const date = isoFromDay(day.key);
    return book(day, format.dayMonth(date), format.date(date), t`The trades that closed on this day.`);
  });
  const weeks = totalsOverTime(trades, 'week').map((week) => {
    const dates = periodText({ from: isoFromDay(week.key), to: isoFromDay(week.key + 6) }, format);
    const name = t`Week of ${dates}`;
    return book(week, name, name, t`The period's trades that closed in this week.`);
  });
  return Array.from({ length: (last + 1 - first) / 7 }, (_, row) => {
    const monday = first + 7 * row;
    return {
      monday,
      booked: weeks.find(({ key }) => key === monday),
      days: days.filter(({ key }) => mondayOf(key) === monday),
    };
  });
}
