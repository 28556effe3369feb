import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Art, usePalette } from './drawing';
import { LEADER_WIDTH, type LadderLayout, type PlacedRung } from './ladder-layout';
import { INNER_WIDTH } from './shapes';

const RUNG_HEIGHT = 2.5;
const COLUMN_GAP = 2;
const NARROWEST_COLUMN = 4;

interface BandProps {
  x: number;
  width: number;
  /** The level, where the tint is strongest. It fades towards the entry. */
  y: number;
  entryY: number;
  color: string;
  strength: number;
}

function Band({ x, width, y, entryY, color, strength }: BandProps) {
  const id = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={y} y2={entryY}>
          <Stop offset={0} stopColor={color} stopOpacity={strength} />
          <Stop offset={1} stopColor={color} stopOpacity={strength * 0.18} />
        </LinearGradient>
      </Defs>
      <Rect x={x} width={width} y={Math.min(y, entryY)} height={Math.abs(y - entryY)} fill={`url(#${id})`} />
    </G>
  );
}

function Bar({ x, width, y, color }: Pick<BandProps, 'x' | 'width' | 'y' | 'color'>) {
  return (
    <Rect
      x={x}
      width={width}
      y={y - RUNG_HEIGHT / 2}
      height={RUNG_HEIGHT}
      rx={RUNG_HEIGHT / 2}
      fill={color}
    />
  );
}

/** Each target is a column as wide as its weight, so the two tinted areas compare as reward does to risk. */
function targetColumns(rungs: PlacedRung[], plotWidth: number) {
  const targets = rungs.filter((rung) => rung.kind === 'target').sort((a, b) => a.r - b.r);
  const shared = plotWidth - targets.length * (NARROWEST_COLUMN + COLUMN_GAP) + COLUMN_GAP;
  let next = 0;
  return targets.map((target) => {
    const column = { target, x: next, width: NARROWEST_COLUMN + shared * (target.share ?? 0) };
    next += column.width + COLUMN_GAP;
    return column;
  });
}

export function LadderBands({ layout, height }: { layout: LadderLayout; height: number }) {
  const palette = usePalette();
  const { rungs, plotWidth } = layout;
  const find = (kind: PlacedRung['kind']) => rungs.find((rung) => rung.kind === kind);
  const [entry, stop, initialStop, result] = [
    find('entry')!,
    find('stop'),
    find('initialStop'),
    find('result'),
  ];
  const columns = targetColumns(rungs, plotWidth);
  const across = { x: 0, width: plotWidth, entryY: entry.y };
  const dotted = { strokeWidth: 0.9, strokeDasharray: [0.1, 3], strokeLinecap: 'round' } as const;
  const middle = plotWidth + LEADER_WIDTH / 2;

  return (
    <Art width={INNER_WIDTH} height={height}>
      {initialStop && <Band {...across} y={initialStop.y} color={palette.tint.muted} strength={0.14} />}
      {result && result.r !== 0 && (result.r > 0 ? columns.length === 0 : !stop) && (
        <Band {...across} y={result.y} color={palette.tint[result.ink]} strength={0.38} />
      )}
      {stop && stop.r < 0 && <Band {...across} y={stop.y} color={palette.tint.loss} strength={0.36} />}
      {columns.map(({ target, ...column }) => (
        <Band
          key={column.x}
          {...column}
          y={target.y}
          entryY={entry.y}
          color={palette.tint.gain}
          strength={target.hit ? 0.9 : 0.38}
        />
      ))}
      {columns.map(({ target: { y }, x, width }) => (
        <G key={x}>
          <Line x1={x + width} x2={plotWidth} y1={y} y2={y} stroke={palette.gain} opacity={0.8} {...dotted} />
          <Bar x={x} width={width} y={y} color={palette.gain} />
        </G>
      ))}
      {initialStop && (
        <Line
          x1={0}
          x2={plotWidth}
          y1={initialStop.y}
          y2={initialStop.y}
          stroke={palette.muted}
          {...dotted}
        />
      )}
      <Bar {...across} y={entry.y} color={palette.text} />
      {stop && <Bar {...across} y={stop.y} color={palette.loss} />}
      {rungs.map(({ name, y, labelY, ink, kind }) => (
        <Path
          key={name}
          d={`M${plotWidth} ${y}C${middle} ${y} ${middle} ${labelY} ${plotWidth + LEADER_WIDTH} ${labelY}`}
          fill="none"
          stroke={palette[ink]}
          strokeWidth={kind === 'result' ? 1.3 : 0.8}
          opacity={kind === 'result' ? 1 : 0.55}
        />
      ))}
      {result && (
        <G>
          <Line
            x1={6}
            x2={plotWidth}
            y1={result.y}
            y2={result.y}
            stroke={palette[result.ink]}
            strokeWidth={1.3}
          />
          <Circle cx={7} cy={result.y} r={7} fill={palette[result.ink]} opacity={0.25} />
          <Circle cx={7} cy={result.y} r={3.6} fill={palette[result.ink]} />
        </G>
      )}
    </Art>
  );
}
