import type { Fall, Plot, PlotBox, Series } from '@journal/core';
import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { toneOf, useColors } from '@/components';

const FILL_OPACITY = 0.24;

interface CurveDrawingProps {
  plot: Plot;
  series: Series;
  box: PlotBox;
  ticks: readonly number[];
  fall: Fall | null;
  width: number;
  height: number;
}

/** Green above zero and red below it, with a dashed mark from the peak to the trough of the deepest fall. */
export function CurveDrawing({ plot, series, box, ticks, fall, width, height }: CurveDrawingProps) {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  const right = box.left + box.width;
  const zero = plot.yOf(0) / height;
  const pointAt = (place: number) => ({ x: plot.xOf(series.xs[place]!), y: plot.yOf(series.ys[place]!) });
  const last = series.ys[series.ys.length - 1]!;
  const drop = fall && { from: pointAt(fall.peak), to: pointAt(fall.trough) };
  // A line that only touches zero keeps one colour across its whole thickness.
  const above = plot.high > 0 ? colors.gain : plot.low < 0 ? colors.loss : colors.track;
  const below = plot.low < 0 ? colors.loss : above;
  const downwards = { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1: 0, y2: height } as const;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={`line${id}`} {...downwards}>
          <Stop offset={zero + 1 / height} stopColor={above} />
          <Stop offset={zero + 1.01 / height} stopColor={below} />
        </LinearGradient>
        <LinearGradient id={`area${id}`} {...downwards}>
          <Stop offset={0} stopColor={above} stopOpacity={FILL_OPACITY} />
          <Stop offset={zero} stopColor={above} stopOpacity={0.02} />
          <Stop offset={zero + 0.001} stopColor={below} stopOpacity={0.02} />
          <Stop offset={1} stopColor={below} stopOpacity={FILL_OPACITY} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={0}
          x2={right}
          y1={plot.yOf(tick)}
          y2={plot.yOf(tick)}
          stroke={colors.line}
          strokeDasharray={tick === 0 ? undefined : '3 4'}
        />
      ))}
      <Path d={plot.area} fill={`url(#area${id})`} />
      {drop && (
        <Path
          testID="drawdown-mark"
          d={`M${drop.from.x},${drop.from.y}H${drop.to.x}V${drop.to.y}`}
          fill="none"
          stroke={colors.warning}
          strokeWidth={1.25}
          strokeDasharray="3 3"
        />
      )}
      <Path
        testID="curve-line"
        d={plot.line}
        fill="none"
        stroke={`url(#line${id})`}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle
        cx={right}
        cy={plot.yOf(last)}
        r={4}
        fill={colors[toneOf(last)]}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      {drop &&
        [drop.from, drop.to].map(({ x, y }, end) => (
          <Circle
            key={end}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.card}
            stroke={colors.warning}
            strokeWidth={1.75}
          />
        ))}
    </Svg>
  );
}
