import { plotSeries, roundTicks, type PeriodCardContent } from '@journal/core';
import { useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormat } from '@/i18n/use-format';
import { Art, CardText, LineAt, steps, usePalette } from './drawing';
import { INNER_WIDTH } from './shapes';
import { textWidth } from './text-width';
import { inkOf } from './trade-wording';

const INSET = 8;
const TICK_TEXT_SIZE = 9;
const TICK_SPACING = 36;

export function CardCurve({ card, height }: { card: PeriodCardContent; height: number }) {
  const palette = usePalette();
  const format = useFormat();
  const id = useId();
  const { ys } = card.curve;
  // With no R the curve is a shape alone, since a scale would be money.
  const levels = card.inR
    ? roundTicks(Math.min(...ys), Math.max(...ys), Math.round(height / TICK_SPACING))
    : [0];
  const ticks = levels.map((r) => ({
    r,
    text: card.inR ? format.signedR(r) : '',
  }));
  const plotWidth =
    INNER_WIDTH - INSET - Math.max(...ticks.map(({ text }) => textWidth(text, TICK_TEXT_SIZE)));
  const box = { left: 1.5, top: INSET, width: plotWidth - INSET, height: height - 2 * INSET };
  const plot = plotSeries(card.curve, box, { baseline: 0 });
  const ink = inkOf(ys[ys.length - 1]!);
  const [color, tint] = [palette[ink], palette.tint[ink]];
  const end = { cx: box.left + box.width, cy: plot.yOf(ys[ys.length - 1]!), fill: color };
  const zeroAt = plot.high > plot.low ? plot.high / (plot.high - plot.low) : 0.5;
  const reach = Math.max(zeroAt, 1 - zeroAt);

  return (
    <View style={{ height: steps(height) }}>
      <Art width={INNER_WIDTH} height={height}>
        <Defs>
          <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={INSET} y2={height - INSET}>
            <Stop offset={0} stopColor={tint} stopOpacity={0.03 + (0.35 * zeroAt) / reach} />
            <Stop offset={zeroAt} stopColor={tint} stopOpacity={0.03} />
            <Stop offset={1} stopColor={tint} stopOpacity={0.03 + (0.35 * (1 - zeroAt)) / reach} />
          </LinearGradient>
        </Defs>
        {ticks.map(({ r }) => (
          <Line
            key={r}
            x1={0}
            x2={plotWidth}
            y1={plot.yOf(r)}
            y2={plot.yOf(r)}
            stroke={palette.muted}
            strokeWidth={0.7}
            strokeDasharray={r === 0 ? undefined : [2, 3]}
            opacity={r === 0 ? 0.7 : 0.35}
          />
        ))}
        <Path d={plot.area} fill={`url(#${id})`} />
        <Path
          d={plot.line}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...end} r={7} opacity={0.25} />
        <Circle {...end} r={3.6} />
      </Art>
      {ticks.map(({ r, text }) => (
        <LineAt key={r} y={plot.yOf(r)}>
          <View style={{ alignSelf: 'flex-end' }}>
            <CardText size={TICK_TEXT_SIZE} weight="500" ink="muted">
              {text}
            </CardText>
          </View>
        </LineAt>
      ))}
    </View>
  );
}
