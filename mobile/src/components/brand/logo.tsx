import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { LOGO_COLOR, LOGO_GRID, LOGO_RADIUS, LOGO_RUNGS } from './logo-shape';

interface LogoProps {
  size?: number;
  /** The tile and the rungs on it. The defaults are the same in either theme. */
  background?: string;
  color?: string;
}

export function Logo({ size = 40, background = LOGO_COLOR.tile, color = LOGO_COLOR.rungs }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_GRID} ${LOGO_GRID}`}>
        <Rect width={LOGO_GRID} height={LOGO_GRID} rx={LOGO_RADIUS} fill={background} />
        {LOGO_RUNGS.map((rung) => (
          <Rect key={rung.y} fill={color} {...rung} />
        ))}
      </Svg>
    </View>
  );
}
