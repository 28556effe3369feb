import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/components';

const SIZE = 46;
const THICKNESS = 7;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

/** Gains, then losses, then the rest, clockwise from the top and each by its share. */
export function Ring({ gain, loss, rest = 0 }: { gain: number; loss: number; rest?: number }) {
  const colors = useColors();
  const whole = gain + loss + rest;
  const arcs = [
    { color: colors.gain, size: gain, before: 0 },
    { color: colors.loss, size: loss, before: gain },
    { color: colors.track, size: rest, before: gain + loss },
  ].filter(({ size }) => size > 0);
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: THICKNESS };
  return (
    <Svg width={SIZE} height={SIZE}>
      {arcs.length === 0 && <Circle {...circle} stroke={colors.line} />}
      {arcs.map(({ color, size, before }) => (
        <Circle
          key={color}
          {...circle}
          stroke={color}
          strokeDasharray={[Math.max(1, (size / whole) * AROUND - (arcs.length > 1 ? GAP : 0)), AROUND]}
          transform={`rotate(${(360 * before) / whole - 90} ${SIZE / 2} ${SIZE / 2})`}
        />
      ))}
    </Svg>
  );
}
