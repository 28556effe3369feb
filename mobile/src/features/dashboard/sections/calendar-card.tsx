import {
  type DatedGroup,
  type Day,
  type Month,
  calendarOf,
  dayAt,
  dayFromIso,
  firstDayOfMonth,
  isoFromDay,
  spanOfPeriod,
  weekdayOf,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, OneLineText, Text, Touchable, cn, toneOf } from '@/components';
import { closedIn, groupTopic } from '../figures/group-topic';
import { Pager } from '../parts/pager';
import { type DashboardView, amountText, shortText, totalIn } from '../view';
import { groupPhrase, tradeCountText } from '../words';

const A_MONDAY = dayFromIso('2024-01-01');
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const CELL = 'min-h-12 min-w-0 flex-1 items-center rounded-tile py-1.5';

/** The weeks, Monday first, that a month touches. Other months' days are null. */
function weeksOf(month: Month): (Day | null)[][] {
  const first = firstDayOfMonth(month);
  const end = firstDayOfMonth(month + 1);
  const weeks = [];
  for (let monday = first - ((weekdayOf(first) + 6) % 7); monday < end; monday += 7) {
    weeks.push(WEEK.map((offset) => monday + offset).map((day) => (day >= first && day < end ? day : null)));
  }
  return weeks;
}

function DayCell({ view, day, totals }: { view: DashboardView; day: Day; totals?: DatedGroup<Day> }) {
  const { t } = useLingui();
  const date = isoFromDay(day);
  const isToday = day === dayAt(Date.parse(view.options.now));
  const number = (
    <Text
      variant="caption"
      tabular
      tone={isToday ? 'accent' : totals ? 'foreground' : 'muted'}
      className={cn(isToday && 'font-bold')}
    >
      {Number(date.slice(8))}
    </Text>
  );
  if (!totals) {
    return (
      <View aria-hidden className={cn(CELL, 'bg-page')}>
        {number}
      </View>
    );
  }

  const total = totalIn(view, totals);
  const tone = toneOf(total);
  const title = view.format.date(date);
  return (
    <Touchable
      aria-label={groupPhrase(view, title, totals)}
      onPress={() =>
        view.explain(groupTopic(title, t`The trades that closed on this day.`, closedIn(totals.span)))
      }
      className={cn(
        CELL,
        'gap-0.5',
        tone === 'gain' ? 'bg-gain-soft' : tone === 'loss' ? 'bg-loss-soft' : 'bg-fill',
      )}
    >
      {number}
      <OneLineText variant="label" tone={tone} className="max-w-[94%] tracking-tight">
        {shortText(view, total)}
      </OneLineText>
    </Touchable>
  );
}

/** Opens on the latest month with a close, and turns past the months that have none. */
export function CalendarCard({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { figures, format } = view;
  const { months } = figures;
  const [picked, setPicked] = useState<Month | null>(null);
  const found = months.findIndex(({ key }) => key === picked);
  const place = found < 0 ? months.length - 1 : found;
  const month = months[place]!;
  const days = found < 0 ? figures.calendar : calendarOf(view.trades, month);
  const turnTo = (other?: DatedGroup<Month>) => other && (() => setPicked(other.key));
  const total = totalIn(view, month);
  return (
    <Card testID="calendar">
      <Pager
        title={format.monthYear(isoFromDay(firstDayOfMonth(month.key)))}
        back={{ label: t`Earlier month`, onPress: turnTo(months[place - 1]) }}
        forward={{ label: t`Later month`, onPress: turnTo(months[place + 1]) }}
      >
        <Text variant="caption" tone="muted" tabular>
          <Text variant="caption" tone={toneOf(total)} className="font-semibold">
            {amountText(view, total)}
          </Text>
          {` · ${tradeCountText(month.tradeCount)}`}
        </Text>
      </Pager>
      <View className="-mx-2 -mb-2 gap-[3px]">
        <View aria-hidden className="flex-row gap-[3px] pb-1">
          {WEEK.map((offset) => (
            <OneLineText key={offset} variant="label" className="flex-1 text-center">
              {format.weekday(isoFromDay(A_MONDAY + offset))}
            </OneLineText>
          ))}
        </View>
        {weeksOf(month.key).map((week, row) => (
          <View key={row} className="flex-row gap-[3px]">
            {week.map((day, column) =>
              day === null ? (
                <View key={column} className="flex-1" />
              ) : (
                <DayCell key={column} view={view} day={day} totals={days.find(({ key }) => key === day)} />
              ),
            )}
          </View>
        ))}
      </View>
      <CutMonthNote view={view} month={month} />
    </Card>
  );
}

function CutMonthNote({ view, month }: { view: DashboardView; month: DatedGroup<Month> }) {
  const { t } = useLingui();
  const { from } = spanOfPeriod(view.options);
  if (from <= month.span.from) return null;
  const date = view.format.dayMonth(from);
  return (
    <Text variant="caption" tone="muted" className="pt-1">
      {t`The period starts on ${date}, so earlier days are left out.`}
    </Text>
  );
}
