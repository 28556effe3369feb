import type { PlacedLevel } from '@journal/core';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '@/components';
import { type Rung, rungTone } from './rung';

export type PlacedRung = Rung & PlacedLevel;

const DOT_RADIUS = 3.5;
const TICK_RADIUS = 7;
const THINNEST_BAND = 0.12;

interface Band {
  key: string;
  from: number;
  to: number;
  /** How much of the position is still held across it, from 0 to 1. */
  held: number;
  tone: 'gain' | 'loss';
  opacity: number;
}

function bandsOf(rungs: readonly PlacedRung[], basis: PlacedRung): Band[] {
  const targets = rungs
    .filter((rung) => rung.kind === 'target' && rung.r > basis.r)
    .sort((a, b) => a.r - b.r);
  const weightFrom = (place: number) =>
    targets.slice(place).reduce((sum, target) => sum + (target.weightPct ?? 0), 0);
  const bands = targets.map((target, place): Band => {
    const held = weightFrom(0) > 0 ? weightFrom(place) / weightFrom(0) : 1;
    const from = (targets[place - 1] ?? basis).y;
    return { key: target.key, from, to: target.y, held, tone: 'gain', opacity: target.hit ? 0.36 : 0.18 };
  });
  for (const { key, kind, r, y } of rungs) {
    const span = { key, from: basis.y, to: y, held: 1 };
    if (kind === 'stop') bands.push({ ...span, tone: r < basis.r ? 'loss' : 'gain', opacity: 0.18 });
    if (kind === 'initialStop') bands.push({ ...span, tone: 'loss', opacity: 0.06 });
  }
  return bands;
}

interface LadderRailProps {
  rungs: readonly PlacedRung[];
  bandWidth: number;
  /** Of the curves that join each level to its label. */
  leaderWidth: number;
  height: number;
}

/** The drawing: bands and levels to scale, each level joined to its label. */
export function LadderRail({ rungs, bandWidth, leaderWidth, height }: LadderRailProps) {
  const colors = useColors();
  const basis =
    rungs.find((rung) => rung.kind === 'averageEntry') ?? rungs.find((rung) => rung.kind === 'entry');
  const dotX = bandWidth + leaderWidth;
  const bend = bandWidth + leaderWidth / 2;
  return (
    <Svg width={dotX + TICK_RADIUS} height={height}>
      {basis &&
        bandsOf(rungs, basis).map(({ key, from, to, held, tone, opacity }) => {
          const width = bandWidth * Math.max(THINNEST_BAND, held);
          const box = { x: bandWidth - width, y: Math.min(from, to), width, height: Math.abs(to - from) };
          return <Rect key={key} {...box} fill={colors[tone]} fillOpacity={opacity} />;
        })}
      {rungs.map((rung) => {
        const { key, kind, y, labelY, hit } = rung;
        const ink = colors[rungTone(rung, basis?.r ?? 0)];
        const isTrace = kind === 'initialStop' || (kind === 'entry' && rung !== basis);
        const leader = `M${bandWidth} ${y}C${bend} ${y} ${bend - 4} ${labelY} ${dotX} ${labelY}`;
        return (
          <G key={key} stroke={ink} strokeLinecap="round" fill="none">
            <Path d={leader} strokeOpacity={0.4} />
            <Line
              {...{ x1: 1, x2: bandWidth, y1: y, y2: y }}
              strokeWidth={isTrace ? 1 : 2}
              strokeDasharray={isTrace ? '3 4' : undefined}
            />
            <Circle
              cx={dotX}
              cy={labelY}
              r={hit ? TICK_RADIUS - 1 : DOT_RADIUS}
              strokeWidth={1.5}
              fill={isTrace || (kind === 'target' && !hit) ? colors.card : ink}
            />
            {hit && <Path d={`M${dotX - 3} ${labelY}l2 2.2l4 -4.4`} stroke={colors.card} strokeWidth={1.6} />}
          </G>
        );
      })}
    </Svg>
  );
}
