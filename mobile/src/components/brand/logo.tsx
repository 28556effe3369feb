import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LOGO_COLOR, LOGO_GRID, LOGO_LINES, LOGO_RADIUS, LOGO_STROKE } from './logo-shape';

interface LogoProps {
  size?: number;
  /** The tile and the mark on it. The defaults are the same in either theme. */
  background?: string;
  color?: string;
}

export function Logo({ size = 40, background = LOGO_COLOR.tile, color = LOGO_COLOR.mark }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_GRID} ${LOGO_GRID}`}>
        <Rect width={LOGO_GRID} height={LOGO_GRID} rx={LOGO_RADIUS} fill={background} />
        <G fill="none" stroke={color} strokeWidth={LOGO_STROKE} strokeLinecap="round" strokeLinejoin="round">
          {LOGO_LINES.map((line) => (
            <Path key={line.d} {...line} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
