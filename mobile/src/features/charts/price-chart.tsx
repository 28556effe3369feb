import {
  type ChartPoint,
  DAY_MS,
  type Decimal,
  type Trade,
  addsUnits,
  formatPriceAmong,
  ladderGeometry,
  plotSeries,
  tradingDayOf,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { OneLineText, useColors } from '@/components';
import { useFormat } from '@/i18n/use-format';

const HEIGHT = 200;
const MARGIN = 9;
const LABEL_HEIGHT = 2 * MARGIN;
const LEADER_WIDTH = 10;
const CHARACTER_WIDTH = 6.6;
const SMALL_TEXT = 'font-normal normal-case tracking-normal';

interface Level {
  name: string;
  price: Decimal;
  tone: 'foreground' | 'loss' | 'gain';
}

function levelsOf({ entry, stop, targets }: Trade): Level[] {
  return [
    { name: t`Entry`, price: entry, tone: 'foreground' },
    { name: t`Stop`, price: stop, tone: 'loss' },
    ...targets.map(({ price, order }): Level => {
      const place = order + 1;
      return { name: t`T${place}`, price, tone: 'gain' };
    }),
  ];
}

export function PriceChart({ trade, points }: { trade: Trade; points: readonly ChartPoint[] }) {
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0]!, points[points.length - 1]!];

  const levels = levelsOf(trade);
  const prices = levels.map(({ price }) => price);
  const labelOf = ({ name, price }: Level) => `${name} ${formatPriceAmong(price, prices, format.locale)}`;
  const labelsWidth = Math.min(
    width * 0.42,
    CHARACTER_WIDTH * Math.max(...levels.map((level) => labelOf(level).length)),
  );

  // A fill made since the last close sits at the right edge, as long as that close is recent.
  const fills = trade.executions
    .filter(
      ({ at, quantity }) =>
        quantity !== '0' && Date.parse(at) >= first.t && Date.parse(at) < last.t + 5 * DAY_MS,
    )
    .map((fill) => ({ ...fill, day: Math.min(last.t, Math.floor(Date.parse(fill.at) / DAY_MS) * DAY_MS) }));

  const box = {
    left: 5,
    top: MARGIN,
    width: width - labelsWidth - LEADER_WIDTH - 9,
    height: HEIGHT - 2 * MARGIN,
  };
  const right = box.left + box.width;
  const series = { xs: points.map((point) => point.t), ys: points.map((point) => point.close) };
  const plot = plotSeries(series, box, { levels: [...levels, ...fills].map(({ price }) => Number(price)) });

  // Two unlabelled levels at the edges give the labels the drawing's own scale.
  const placed = ladderGeometry<{ r: number; labelHeight: number; level?: Level }>(
    'long',
    [
      { r: 0, labelHeight: 0 },
      ...levels.map((level) => ({ r: -plot.yOf(Number(level.price)), labelHeight: LABEL_HEIGHT, level })),
      { r: -HEIGHT, labelHeight: 0 },
    ],
    HEIGHT,
  ).levels.flatMap(({ level, y, labelY }) => (level ? [{ ...level, y, labelY }] : []));

  const { ticker } = trade;
  const [from, to] = [format.date(tradingDayOf(first)), format.date(tradingDayOf(last))];
  const marked = levels.map(labelOf).join(', ');
  return (
    <View className="gap-1">
      <View
        testID="price-chart"
        accessible
        role="img"
        aria-label={t`Daily closes of ${ticker} from ${from} to ${to}, with lines at ${marked}.`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path d={plot.area} fill={colors.accent} fillOpacity={0.07} />
            {placed.map(({ name, tone, y, labelY }) => (
              <Path
                key={name}
                d={`M${box.left},${y}H${right}L${right + LEADER_WIDTH},${labelY}`}
                fill="none"
                stroke={colors[tone]}
                strokeOpacity={0.6}
                strokeDasharray="3 4"
              />
            ))}
            <Path d={plot.line} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
            <Circle cx={plot.xOf(last.t)} cy={plot.yOf(last.close)} r={2.5} fill={colors.accent} />
            {fills.map((fill) => (
              <Circle
                key={fill.id}
                testID="chart-fill"
                cx={plot.xOf(fill.day)}
                cy={plot.yOf(Number(fill.price))}
                r={4}
                fill={addsUnits(fill) ? colors.foreground : colors.card}
                stroke={colors.foreground}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
        )}
        {width > 0 &&
          placed.map((level) => (
            <View
              key={level.name}
              className="absolute right-0 justify-center"
              style={{ top: level.labelY - MARGIN, height: LABEL_HEIGHT, width: labelsWidth }}
            >
              <OneLineText variant="label" tone={level.tone} tabular className={`shrink-0 ${SMALL_TEXT}`}>
                {labelOf(level)}
              </OneLineText>
            </View>
          ))}
      </View>
      <View aria-hidden className="flex-row justify-between gap-2" style={{ marginRight: width - right }}>
        {[...new Set([from, to])].map((day) => (
          <OneLineText key={day} variant="label" className={SMALL_TEXT}>
            {day}
          </OneLineText>
        ))}
      </View>
    </View>
  );
}
