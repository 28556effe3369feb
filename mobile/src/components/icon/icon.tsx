import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform, View } from 'react-native';
import type { Tone } from '../theme/tone';
import { useColors } from '../theme/use-colors';
import { ICONS, type IconName } from './icon-names';

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds an icon carries the accessible name. */
export function Icon({ name, size = 20, tone = 'foreground' }: IconProps) {
  const [ios, material] = ICONS[name];
  const color = useColors()[tone];
  // Android draws a symbol as text, which the system font size would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden className="pointer-events-none">
      <SymbolView
        name={{ ios, android: material }}
        size={glyphSize}
        tintColor={color}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
