import { DAY_MS, type Plot, exact, plotSeries, roundTicks, spanOfPeriod, toDecimal } from '@journal/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { OneLineText } from '@/components';
import { fallOf } from '../figures/headline-figures';
import { type DashboardView, amountText, amountsOf, sizeText } from '../view';
import { CurveDrawing } from './curve-drawing';
import { CurveReadout } from './curve-readout';

const HEIGHT = 140;
const PAGE_AND_CARD_INSETS = 64;
const MARGIN = 8;
const AXIS_WIDTH = 44;
const MOST_TICKS = 4;
const TICK_LABEL_RISE = 8;

/** A level of the drawn curve, in few digits. */
function levelText({ format, options, unit }: DashboardView, level: number): string {
  if (unit === 'money') return format.shortMoney(toDecimal(exact(level)), options.currency);
  return Number.isInteger(level) ? `${format.count(level)}R` : format.r(level);
}

const fitsTwoDecimals = (tick: number) => Number(tick.toFixed(2)) === tick;

/** A period runs to the end of today, and all time to the last close. */
function endOf({ figures: { curve }, options }: DashboardView): number {
  return options.period === 'all' ? curve.times[curve.times.length - 1]! : spanOfPeriod(options).to - 1;
}

function description(view: DashboardView, plot: Plot): string {
  const from = view.format.date(view.figures.curve.times[0]!);
  const to = view.format.date(endOf(view));
  const end = amountText(view, amountsOf(view).realizedPnl);
  const drawdown = sizeText(view, amountsOf(view).maxDrawdown);
  const high = levelText(view, plot.high);
  const low = levelText(view, plot.low);
  return t`Cumulative result from ${from} to ${to}, starting at zero and ending at ${end}. Highest ${high}, lowest ${low}, deepest drawdown ${drawdown}.`;
}

function TimeAxis({ view }: { view: DashboardView }) {
  const start = view.figures.curve.times[0]!;
  const end = endOf(view);
  const isLong = end - start > 300 * DAY_MS;
  const write = isLong ? view.format.date : view.format.dayMonth;
  const labels = new Set((isLong ? [start, end] : [start, (start + end) / 2, end]).map(write));
  return (
    <View aria-hidden className="flex-row justify-between gap-2" style={{ marginRight: AXIS_WIDTH }}>
      {[...labels].map((label) => (
        <OneLineText key={label} variant="label" className="font-normal normal-case tracking-normal">
          {label}
        </OneLineText>
      ))}
    </View>
  );
}

export function CurveChart({ view }: { view: DashboardView }) {
  // A guess that is right on a phone, so that the curve is in the first frame.
  const [width, setWidth] = useState(useWindowDimensions().width - PAGE_AND_CARD_INSETS);
  const { curve } = view.figures;
  const series = { xs: curve.times, ys: view.unit === 'r' ? curve.r : curve.pnl };
  const box = { left: 5, top: MARGIN, width: width - AXIS_WIDTH - 7, height: HEIGHT - 2 * MARGIN };
  const plot = plotSeries(series, box, { baseline: 0, until: endOf(view) });
  const ticks = roundTicks(plot.low, plot.high, MOST_TICKS).filter(fitsTwoDecimals);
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
        style={{ height: HEIGHT }}
      >
        <CurveDrawing {...{ plot, series, box, ticks, width }} height={HEIGHT} fall={fallOf(view)} />
        {ticks.map((tick) => (
          <View
            key={tick}
            className="absolute right-0 h-4 items-end justify-center"
            style={{ top: plot.yOf(tick) - TICK_LABEL_RISE, width: AXIS_WIDTH - 4 }}
          >
            <OneLineText
              variant="label"
              className="max-w-full shrink-0 font-normal normal-case tracking-normal"
            >
              {levelText(view, tick)}
            </OneLineText>
          </View>
        ))}
        <CurveReadout key={view.options.period} {...{ view, plot, series, width }} />
      </View>
      <TimeAxis view={view} />
    </View>
  );
}
