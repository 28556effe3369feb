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
import { Text, useColors, useTextScale } from '@/components';
import { useFormat } from '@/i18n/use-format';

// At the standard text size. All but the leader grow with it.
const LEAST_HEIGHT = 200;
const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 6.8;
const LEADER_WIDTH = 10;
const WIDEST_LABELS = 0.45;
const SMALL_TEXT = 'font-normal normal-case tracking-normal';

interface Level {
  name: string;
  price: Decimal;
  tone: 'foreground' | 'loss' | 'gain';
}

function levelsOf({ entry, stop, targets }: Trade): Level[] {
  if (entry === null || stop === null) return [];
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
  const scale = useTextScale();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0]!, points[points.length - 1]!];

  const levels = levelsOf(trade);
  const prices = levels.map(({ price }) => price);
  const inFull = ({ name, price }: Level) => `${name} ${formatPriceAmong(price, prices, format.locale)}`;
  const widthOf = (labels: string[]) =>
    scale * CHARACTER_WIDTH * Math.max(0, ...labels.map(({ length }) => length));
  // Text is never shrunk to fit. Where prices would crowd the chart out, the lines keep only their names.
  const labelOf = widthOf(levels.map(inFull)) <= width * WIDEST_LABELS ? inFull : ({ name }: Level) => name;
  const labelHeight = scale * LABEL_HEIGHT;
  const height = Math.max(LEAST_HEIGHT, labelHeight * (levels.length + 1));

  // A fill made since the last close sits at the right edge, as long as that close is recent.
  const fills = trade.executions
    .filter(
      ({ at, quantity }) =>
        quantity !== '0' && Date.parse(at) >= first.t && Date.parse(at) < last.t + 5 * DAY_MS,
    )
    .map((fill) => ({ ...fill, day: Math.min(last.t, Math.floor(Date.parse(fill.at) / DAY_MS) * DAY_MS) }));

  const gutter = levels.length > 0 ? LEADER_WIDTH + 4 + widthOf(levels.map(labelOf)) : 5;
  const box = { left: 5, top: labelHeight / 2, width: width - 5 - gutter, height: height - labelHeight };
  const right = box.left + box.width;
  const series = { xs: points.map((point) => point.t), ys: points.map((point) => point.close) };
  const plot = plotSeries(series, box, { levels: [...levels, ...fills].map(({ price }) => Number(price)) });

  // Two unlabelled levels at the edges give the labels the drawing's own scale.
  const placed = ladderGeometry<{ r: number; labelHeight: number; level?: Level }>(
    'long',
    [
      { r: 0, labelHeight: 0 },
      ...levels.map((level) => ({ r: -plot.yOf(Number(level.price)), labelHeight, level })),
      { r: -height, labelHeight: 0 },
    ],
    height,
  ).levels.flatMap(({ level, y, labelY }) => (level ? [{ ...level, y, labelY }] : []));

  const { ticker } = trade;
  const [from, to] = [format.date(tradingDayOf(first)), format.date(tradingDayOf(last))];
  const marked = levels.map(inFull).join(', ');
  const closes = t`Daily closes of ${ticker} from ${from} to ${to}`;
  return (
    <View className="gap-1">
      <View
        testID="price-chart"
        accessible
        role="img"
        aria-label={marked ? t`${closes}, with lines at ${marked}` : closes}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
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
              className="absolute justify-center"
              // Left open to the card's edge, in case a font runs wider than was allowed for.
              style={{
                top: level.labelY - labelHeight / 2,
                minHeight: labelHeight,
                left: right + LEADER_WIDTH + 4,
                right: -16,
              }}
            >
              <Text variant="label" tone={level.tone} tabular className={SMALL_TEXT}>
                {labelOf(level)}
              </Text>
            </View>
          ))}
      </View>
      <View
        aria-hidden
        className="flex-row flex-wrap justify-between gap-x-2"
        style={{ marginRight: width - right }}
      >
        {[...new Set([from, to])].map((day) => (
          <Text key={day} variant="label" className={SMALL_TEXT}>
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}
