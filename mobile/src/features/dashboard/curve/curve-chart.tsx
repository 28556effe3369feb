import {
  DAY_MS,
  type Plot,
  dayAt,
  dayStart,
  exact,
  plotSeries,
  roundTicks,
  spanOfPeriod,
  toDecimal,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Text, useTextScale } from '@/components';
import { type DashboardView, amountText, amountsOf, sizeText } from '../view';
import { CurveDrawing } from './curve-drawing';
import { CurveReadout } from './curve-readout';

const HEIGHT = 132;
const PAGE_AND_CARD_INSETS = 64;
const MOST_TICKS = 4;
// At the standard text size. Both grow with it, so that no label is cut off.
const HALF_LINE = 8;
const CHARACTER_WIDTH = 7.5;
const AXIS_TEXT = 'font-normal normal-case tracking-normal';

/** A level of the drawn curve, in few digits. */
function levelText({ format, options, unit }: DashboardView, level: number): string {
  if (unit === 'money') return format.shortMoney(toDecimal(exact(level)), options.currency);
  return Number.isInteger(level) ? `${format.count(level)}R` : format.r(level);
}

function ticksOf(levels: readonly number[]): number[] {
  let [low, high] = [0, 0];
  for (const level of levels) {
    if (level < low) low = level;
    else if (level > high) high = level;
  }
  return roundTicks(low, high, MOST_TICKS).filter((tick) => Number(tick.toFixed(2)) === tick);
}

/** The curve ends with its period, but not after today. With an open end, it ends on the day of its last close. */
function endOf(view: DashboardView): number {
  const { times } = amountsOf(view).curve;
  const endOfDay = (time: number): number => dayStart(dayAt(time) + 1) - 1;
  const lastClose = endOfDay(times[times.length - 1]!);
  const { to } = spanOfPeriod(view.options);
  if (!Number.isFinite(to)) return lastClose;
  return Math.max(lastClose, Math.min(to - 1, endOfDay(Date.parse(view.options.now))));
}

function description(view: DashboardView, plot: Plot): string {
  const from = view.format.date(amountsOf(view).curve.times[0]!);
  const to = view.format.date(endOf(view));
  const end = amountText(view, amountsOf(view).realizedPnl);
  const drawdown = sizeText(view, amountsOf(view).maxDrawdown);
  const high = levelText(view, plot.high);
  const low = levelText(view, plot.low);
  return t`Cumulative result from ${from} to ${to}, starting at zero and ending at ${end}. Highest ${high}, lowest ${low}, deepest drawdown ${drawdown}.`;
}

function TimeAxis({ view, inset }: { view: DashboardView; inset: number }) {
  const isLargeText = useTextScale() > 1.2;
  const start = amountsOf(view).curve.times[0]!;
  const end = endOf(view);
  const isLong = end - start > 300 * DAY_MS;
  const write = isLong ? view.format.date : view.format.dayMonth;
  const labels = new Set((isLong || isLargeText ? [start, end] : [start, (start + end) / 2, end]).map(write));
  return (
    <View
      aria-hidden
      className="flex-row justify-between gap-2"
      style={{ marginRight: isLargeText ? 0 : inset }}
    >
      {[...labels].map((label) => (
        <Text key={label} variant="label" className={`shrink ${AXIS_TEXT}`}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function CurveChart({ view }: { view: DashboardView }) {
  // A guess that is right on a phone, so that the curve is in the first frame.
  const [width, setWidth] = useState(useWindowDimensions().width - PAGE_AND_CARD_INSETS);
  const scale = useTextScale();
  const { curve } = amountsOf(view);
  const series = { xs: curve.times, ys: curve.levels };
  const ticks = ticksOf(curve.levels);
  const labels = ticks.map((tick) => levelText(view, tick));
  const axisWidth = Math.max(3, ...labels.map((label) => label.length)) * CHARACTER_WIDTH * scale + 8;
  const margin = HALF_LINE * scale;
  const height = HEIGHT * Math.sqrt(scale);
  const box = { left: 5, top: margin, width: width - axisWidth - 7, height: height - 2 * margin };
  const plot = plotSeries(series, box, { baseline: 0, until: endOf(view), stepped: true });
  return (
    <View className="gap-1">
      <View
        testID="curve"
        accessible
        role="img"
        aria-label={description(view, plot)}
        // A hidden tab is laid out at no width in a browser.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        className="overflow-hidden"
        style={{ height }}
      >
        <CurveDrawing {...{ plot, series, box, ticks, width, height }} fall={curve.fall} />
        {ticks.map((tick, place) => (
          <Text
            key={tick}
            variant="label"
            tabular
            className={`absolute right-0 ${AXIS_TEXT}`}
            style={{ top: plot.yOf(tick) - margin }}
          >
            {labels[place]}
          </Text>
        ))}
        <CurveReadout {...{ view, plot, series, width }} />
      </View>
      <TimeAxis view={view} inset={axisWidth} />
    </View>
  );
}
