import { createContext, use, type ReactNode } from 'react';
import { Platform, Text, View, type TextStyle } from 'react-native';
import Svg from 'react-native-svg';
import { viewCapture } from '@/platform/view-capture';
import { PALETTES, type Ink } from './palettes';
import { PIXELS_PER_STEP } from './shapes';

export const PaletteContext = createContext(PALETTES.dark);
export const usePalette = () => use(PaletteContext);

/** Turns steps of the card's grid into layout units, so that the card is laid out at the size of its image. */
export const steps = (count: number): number => (count * PIXELS_PER_STEP) / viewCapture.pixelsPerUnit;

// Unhinted text has the same widths in the preview and the image. A phone shrinks a line that outgrows its box.
const ONE_LINE = Platform.select({
  web: { className: 'font-sans whitespace-pre [text-rendering:geometricPrecision]' },
  default: { numberOfLines: 1, adjustsFontSizeToFit: true },
});

interface CardTextProps {
  size: number;
  weight?: TextStyle['fontWeight'];
  ink?: Ink | 'onInk';
  /** In ems. */
  tracking?: number;
  children: ReactNode;
}

export function CardText({ size, weight = '600', ink = 'text', tracking = 0, children }: CardTextProps) {
  const style: TextStyle = {
    color: usePalette()[ink],
    fontSize: steps(size),
    fontWeight: weight,
    letterSpacing: steps(size * tracking),
    // Tight tracking also narrows the last glyph's box, and a phone would cut the glyph there.
    paddingRight: steps(size * Math.max(0, -tracking)),
    includeFontPadding: false,
  };
  return (
    <Text allowFontScaling={false} style={style} {...ONE_LINE}>
      {children}
    </Text>
  );
}

/** A small heading in capitals. */
export function Eyebrow({ children }: { children: string }) {
  return (
    <CardText size={9} ink="muted" tracking={0.09}>
      {children.toUpperCase()}
    </CardText>
  );
}

/** SVG in steps of the grid. */
export function Art({ width, height, children }: { width: number; height: number; children: ReactNode }) {
  return (
    <Svg width={steps(width)} height={steps(height)} viewBox={`0 0 ${width} ${height}`}>
      {children}
    </Svg>
  );
}

/** Centres a line of text on `y`, whatever height its font gives it. */
export function LineAt({ y, children }: { y: number; children: ReactNode }) {
  const box = { position: 'absolute', left: 0, right: 0, top: steps(y - 60), height: steps(120) } as const;
  return <View style={[box, { justifyContent: 'center' }]}>{children}</View>;
}

interface RowProps {
  gap?: number;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  baseline?: boolean;
  height?: number;
  children: ReactNode;
}

export function Row({ gap = 0, spread = false, baseline = false, height, children }: RowProps) {
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: baseline ? 'baseline' : 'center',
        justifyContent: spread ? 'space-between' : 'flex-start',
        gap: steps(gap),
        height: height === undefined ? undefined : steps(height),
      }}
    >
      {children}
    </View>
  );
}
