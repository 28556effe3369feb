import { type DatedGroup, type Month, firstDayOfMonth, isoFromDay, spanOfPeriod } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Card, Chip, DrawnLater, OneLineText, Text, useTextScale } from '@/components';
import { periodText } from '@/domain/calendar/period-words';
import { MonthLines } from '../calendar/month-lines';
import { MonthTiles } from '../calendar/month-tiles';
import { MonthsCard } from '../calendar/months-card';
import { weeksOf } from '../calendar/weeks';
import { Pager } from '../parts/pager';
import { type DashboardView, amountText, amountTone, totalIn } from '../view';
import { averageRText, tradeCountText, winRateText } from '../words';

/** The screen width, in points at the standard text size, under which a tile's amount would be too small to read. */
const ROOM_FOR_TILES = 270;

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
  const weeks = weeksOf(view, month.key);
  const hasRoom = useWindowDimensions().width / useTextScale() >= ROOM_FOR_TILES;
  return (
    <Card testID="calendar">
      <Pager
        title={view.format.monthYear(isoFromDay(firstDayOfMonth(month.key)))}
        back={{ label: t`Earlier month`, onPress: turnTo(months[place - 1]) }}
        forward={{ label: t`Later month`, onPress: turnTo(months[place + 1]) }}
      >
        <OneLineText variant="figure" tone={amountTone(total)}>
          {amountText(view, total)}
        </OneLineText>
      </Pager>
      <View className="-mt-1 flex-row flex-wrap gap-1.5">
        <Chip tone="accent" label={tradeCountText(month.tradeCount)} />
        <Chip tone="accent" label={winRateText(view, month)} />
        <Chip tone="accent" label={averageRText(view, month)} />
      </View>
      {hasRoom ? <MonthTiles {...{ view, weeks }} month={month.key} /> : <MonthLines {...{ view, weeks }} />}
      <CutMonthNote view={view} month={month} />
    </Card>
  );
}

export function CalendarSection({ view }: { view: DashboardView }) {
  return (
    <>
      <CalendarCard view={view} />
      <DrawnLater>
        <MonthsCard view={view} />
      </DrawnLater>
    </>
  );
}
