import { type Day, type Month, dayAt, isoFromDay, monthOfDay } from '@journal/core';
import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { OneLineText, Text, type Tone, Touchable, cn } from '@/components';
import { type DashboardView, amountTone, shortText } from '../view';
import { groupCaption } from '../words';
import type { Booked, Week } from './weeks';

const WEEKDAYS = [0, 1, 2, 3, 4];
const WHOLE_WEEK = [...WEEKDAYS, 5, 6];
const DAY_TILE = 'min-h-13 min-w-0 flex-1 items-center overflow-hidden rounded-tile py-1';
const WEEK_COLUMN = 'ml-1 min-w-0 flex-[1.2]';
const SMALL_PRINT = 'font-normal normal-case tracking-tight';
// The deepest tint on which the text still has a contrast of 4.5, and the faintest that can be told from none.
const TINT = { least: 0.16, most: 0.42 };
const TINT_COLORS: Partial<Record<Tone, string>> = { gain: 'bg-gain', loss: 'bg-loss' };

interface BookedProps {
  view: DashboardView;
  booked: Booked;
}

/** "2W 1L" */
const scoreOf = ({ wins, losses }: Booked): string =>
  [wins > 0 && t`${wins}W`, losses > 0 && t`${losses}L`].filter(Boolean).join(' ');

/** Starts with the tile's text as it is shown, so that voice control finds the tile by it. */
const phraseOf = ({ view, booked }: BookedProps): string =>
  [booked.name, shortText(view, booked.total), scoreOf(booked), groupCaption(view, booked)]
    .filter(Boolean)
    .join(', ');

function Result({ view, booked, tone }: BookedProps & { tone: Tone }) {
  return (
    <>
      <OneLineText variant="caption" tone={tone} className="max-w-[94%] font-semibold tracking-tight">
        {shortText(view, booked.total)}
      </OneLineText>
      <OneLineText variant="label" tone="foreground" className={cn('max-w-[94%]', SMALL_PRINT)}>
        {scoreOf(booked)}
      </OneLineText>
    </>
  );
}

interface DayTileProps {
  view: DashboardView;
  day: Day;
  booked: Booked | undefined;
  isInMonth: boolean;
  /** The size of result that gets the deepest tint. */
  largest: number;
}

/** A day of a neighbouring month is named and left untinted: it counts in its week, but not in this month. */
function DayTile({ view, day, booked, isInMonth, largest }: DayTileProps) {
  const isToday = isInMonth && day === dayAt(Date.parse(view.options.now));
  const frame = cn(DAY_TILE, isToday && 'border-2 border-accent py-0.5');
  const number = Number(isoFromDay(day).slice(8));
  if (!booked) {
    return (
      <View aria-hidden className={cn(frame, isInMonth && 'bg-fill')}>
        <Text variant="label" tabular className={SMALL_PRINT}>
          {isInMonth ? number : ''}
        </Text>
      </View>
    );
  }

  const opacity =
    TINT.least + (TINT.most - TINT.least) * (largest && Math.abs(Number(booked.total)) / largest);
  return (
    <Touchable aria-label={phraseOf({ view, booked })} onPress={booked.explain} className={frame}>
      <View
        className={cn(
          'absolute inset-0 rounded-tile',
          isInMonth
            ? (TINT_COLORS[amountTone(booked.total)] ?? 'bg-track')
            : 'border border-dashed border-track',
        )}
        style={{ opacity: isInMonth ? opacity : 0.6 }}
      />
      <OneLineText
        variant="label"
        tone={isInMonth ? 'foreground' : 'muted'}
        className={cn('max-w-[90%]', SMALL_PRINT)}
      >
        {isInMonth ? number : booked.name}
      </OneLineText>
      <Result {...{ view, booked }} tone={isInMonth ? 'foreground' : 'muted'} />
    </Touchable>
  );
}

function WeekTile({ view, booked }: { view: DashboardView; booked: Booked | undefined }) {
  if (!booked) return <View className={WEEK_COLUMN} />;
  return (
    <Touchable
      aria-label={phraseOf({ view, booked })}
      onPress={booked.explain}
      className={cn(WEEK_COLUMN, 'items-center justify-center rounded-tile bg-accent-soft')}
    >
      <Result {...{ view, booked }} tone={amountTone(booked.total)} />
    </Touchable>
  );
}

/** Weekends are left out unless a trade closed on one. */
export function MonthTiles({ view, month, weeks }: { view: DashboardView; month: Month; weeks: Week[] }) {
  const hasWeekend = weeks.some(({ monday, days }) =>
    days.some(({ key }) => !WEEKDAYS.includes(key - monday)),
  );
  const columns = hasWeekend ? WHOLE_WEEK : WEEKDAYS;
  const ownDays = weeks.flatMap(({ days }) => days).filter(({ key }) => monthOfDay(key) === month);
  const largest = Math.max(0, ...ownDays.map(({ total }) => Math.abs(Number(total))));
  return (
    <View className="-mx-2 -mb-2 gap-[3px]">
      <View aria-hidden className="flex-row gap-[3px] pb-1">
        {columns.map((offset) => (
          <OneLineText
            key={offset}
            variant="label"
            className="flex-1 text-center normal-case tracking-normal"
          >
            {view.format.weekday(isoFromDay(weeks[0]!.monday + offset))}
          </OneLineText>
        ))}
        <OneLineText
          variant="label"
          tone="accent"
          className={cn(WEEK_COLUMN, 'text-center normal-case tracking-normal')}
        >
          {t`Week`}
        </OneLineText>
      </View>
      {weeks.map(({ monday, booked, days }, row) => (
        <View key={row} className="flex-row gap-[3px]">
          {columns.map((offset) => (
            <DayTile
              key={offset}
              {...{ view, largest }}
              day={monday + offset}
              isInMonth={monthOfDay(monday + offset) === month}
              booked={days.find(({ key }) => key === monday + offset)}
            />
          ))}
          <WeekTile {...{ view, booked }} />
        </View>
      ))}
    </View>
  );
}
