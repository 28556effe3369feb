import {
  type DatedGroup,
  type Day,
  type Month,
  closedWithin,
  dayAt,
  firstDayOfMonth,
  isoFromDay,
  mondayOf,
  monthOfDay,
  spanOfDays,
  spanOfPeriod,
  totalsOverTime,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Chip, OneLineText, Text, Touchable, cn, toneOf } from '@/components';
import { periodText } from '@/domain/calendar/period-words';
import { closedIn, groupTopic } from '../figures/group-topic';
import { Pager } from '../parts/pager';
import { type DashboardView, amountText, shortText, totalIn } from '../view';
import { averageRText, groupCaption, tradeCountText, winRateText } from '../words';
import { MonthsCard } from './months-card';

const WEEKDAYS = [0, 1, 2, 3, 4];
const WHOLE_WEEK = [...WEEKDAYS, 5, 6];
const CELL = 'min-h-13 min-w-0 flex-1 items-center overflow-hidden rounded-tile py-1.5';
const WEEK_CELL = 'ml-1 min-w-0 flex-[1.2] items-center justify-center rounded-tile';
// The deepest tint on which the text still has a contrast of 4.5, and the faintest that can be told from none.
const TINT = { least: 0.14, most: 0.42 };

/** Says the amount as it is shown, so that voice control finds the cell by it. */
const cellPhrase = (view: DashboardView, name: string, totals: DatedGroup<Day>): string =>
  `${name}, ${shortText(view, totalIn(view, totals))}, ${groupCaption(view, totals)}`;

interface DayCellProps {
  view: DashboardView;
  day: Day;
  totals: DatedGroup<Day> | undefined;
  isInMonth: boolean;
  /** The size of result that gets the deepest tint. */
  largest: number;
}

function DayCell({ view, day, totals, isInMonth, largest }: DayCellProps) {
  const { t } = useLingui();
  const date = isoFromDay(day);
  const isToday = day === dayAt(Date.parse(view.options.now));
  const frame = cn(CELL, isToday && 'border-2 border-accent py-1');
  const number = (
    <Text
      variant="label"
      tabular
      tone={totals ? 'foreground' : 'muted'}
      className="font-normal tracking-normal"
    >
      {Number(date.slice(8))}
    </Text>
  );
  if (!totals) {
    return (
      <View aria-hidden className={cn(isInMonth && 'border border-line', frame)}>
        {isInMonth && number}
      </View>
    );
  }

  const total = totalIn(view, totals);
  const tone = toneOf(total);
  const title = view.format.date(date);
  const opacity = TINT.least + (TINT.most - TINT.least) * (largest && Math.abs(Number(total)) / largest);
  return (
    <Touchable
      aria-label={cellPhrase(view, view.format.dayMonth(date), totals)}
      onPress={() =>
        view.explain(groupTopic(title, t`The trades that closed on this day.`, closedIn(totals.span)))
      }
      className={cn(frame, 'gap-1')}
    >
      <View
        className={cn(
          'absolute inset-0',
          tone === 'gain' ? 'bg-gain' : tone === 'loss' ? 'bg-loss' : 'bg-track',
        )}
        style={{ opacity }}
      />
      {number}
      <OneLineText variant="caption" className="max-w-[94%] font-semibold tracking-tight">
        {shortText(view, total)}
      </OneLineText>
    </Touchable>
  );
}

function WeekCell({ view, totals }: { view: DashboardView; totals: DatedGroup<Day> | undefined }) {
  const { t } = useLingui();
  if (!totals) return <View className={WEEK_CELL} />;
  const total = totalIn(view, totals);
  const dates = periodText({ from: isoFromDay(totals.key), to: isoFromDay(totals.key + 6) }, view.format);
  const title = t`Week of ${dates}`;
  return (
    <Touchable
      aria-label={cellPhrase(view, title, totals)}
      onPress={() =>
        view.explain(
          groupTopic(title, t`The period's trades that closed in this week.`, closedIn(totals.span)),
        )
      }
      className={cn(WEEK_CELL, 'bg-fill px-0.5')}
    >
      <OneLineText variant="caption" tone={toneOf(total)} className="font-bold tracking-tight">
        {shortText(view, total)}
      </OneLineText>
      <OneLineText variant="label" className="font-normal normal-case tracking-tight">
        {tradeCountText(totals.tradeCount)}
      </OneLineText>
    </Touchable>
  );
}

/** Whole weeks, so that each row adds up to its total. Weekends are left out unless a trade closed on one. */
function MonthGrid({ view, month }: { view: DashboardView; month: Month }) {
  const { t } = useLingui();
  const first = mondayOf(firstDayOfMonth(month));
  const weekCount = (mondayOf(firstDayOfMonth(month + 1) - 1) - first) / 7 + 1;
  const mondays = Array.from({ length: weekCount }, (_, week) => first + 7 * week);
  const trades = closedWithin(view.trades, spanOfDays(first, first + 7 * weekCount - 1));
  const days = totalsOverTime(trades, 'day');
  const weeks = totalsOverTime(trades, 'week');
  const columns = days.every(({ key }) => WEEKDAYS.includes(key - mondayOf(key))) ? WEEKDAYS : WHOLE_WEEK;
  const largest = Math.max(0, ...days.map((day) => Math.abs(Number(totalIn(view, day)))));
  return (
    <View className="-mx-2 -mb-2 gap-[3px]">
      <View aria-hidden className="flex-row gap-[3px] pb-1">
        {columns.map((offset) => (
          <OneLineText
            key={offset}
            variant="label"
            className="flex-1 text-center normal-case tracking-normal"
          >
            {view.format.weekday(isoFromDay(first + offset))}
          </OneLineText>
        ))}
        <OneLineText
          variant="label"
          tone="accent"
          className="ml-1 flex-[1.2] text-center normal-case tracking-normal"
        >
          {t`Week`}
        </OneLineText>
      </View>
      {mondays.map((monday, row) => (
        <View key={row} className="flex-row gap-[3px]">
          {columns.map((offset) => (
            <DayCell
              key={offset}
              {...{ view, largest }}
              day={monday + offset}
              isInMonth={monthOfDay(monday + offset) === month}
              totals={days.find(({ key }) => key === monday + offset)}
            />
          ))}
          <WeekCell view={view} totals={weeks.find(({ key }) => key === monday)} />
        </View>
      ))}
    </View>
  );
}

function CutMonthNote({ view, month }: { view: DashboardView; month: DatedGroup<Month> }) {
  const { t } = useLingui();
  const { from, to } = spanOfPeriod(view.options);
  const now = Date.parse(view.options.now);
  const isCut = from > month.span.from || (to < month.span.to && to <= now);
  if (!isCut) return null;
  const period = periodText(view.options.period, view.format);
  return (
    <Text variant="caption" tone="muted" className="pt-1">
      {t`Days outside the period (${period}) are left out.`}
    </Text>
  );
}

/** Opens on the latest month with a close, and turns past the months that have none. */
function CalendarCard({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { months } = view.figures;
  const [picked, setPicked] = useState<Month | null>(null);
  const found = months.findIndex(({ key }) => key === picked);
  const place = found < 0 ? months.length - 1 : found;
  const month = months[place]!;
  const turnTo = (other?: DatedGroup<Month>) => other && (() => setPicked(other.key));
  const total = totalIn(view, month);
  return (
    <Card testID="calendar">
      <Pager
        title={view.format.monthYear(isoFromDay(firstDayOfMonth(month.key)))}
        back={{ label: t`Earlier month`, onPress: turnTo(months[place - 1]) }}
        forward={{ label: t`Later month`, onPress: turnTo(months[place + 1]) }}
      >
        <OneLineText variant="figure" tone={toneOf(total)}>
          {amountText(view, total)}
        </OneLineText>
      </Pager>
      <View className="-mt-1 flex-row flex-wrap gap-1.5">
        <Chip tone="accent" label={tradeCountText(month.tradeCount)} />
        <Chip tone="accent" label={winRateText(view, month)} />
        <Chip tone="accent" label={averageRText(view, month)} />
      </View>
      <MonthGrid view={view} month={month.key} />
      <CutMonthNote view={view} month={month} />
    </Card>
  );
}

export function CalendarSection({ view }: { view: DashboardView }) {
  return (
    <>
      <CalendarCard view={view} />
      <MonthsCard view={view} />
    </>
  );
}
