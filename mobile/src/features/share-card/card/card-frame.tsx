import { useLingui } from '@lingui/react/macro';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Logo } from '@/components';
import { Art, CardText, Row, steps, usePalette } from './drawing';
import { FOOTER_HEIGHT, GRID_WIDTH, INNER_WIDTH, SIDE_MARGIN, headerHeight, type Frame } from './shapes';
import { sizeToFit, textWidth } from './text-width';

export interface CardChip {
  label: string;
  arrow?: 'long' | 'short';
}

const CHIP = { height: 21, padding: 9, textSize: 10.5, arrow: 9, gap: 5 };
const ARROWS = { long: 'M1.2 7.8 7.6 1.4M2.4 1.2h5.4v5.4', short: 'M1.2 1.2 7.6 7.6M2.4 7.8h5.4V2.4' };

const chipWidth = ({ label, arrow }: CardChip): number =>
  2 * CHIP.padding + textWidth(label, CHIP.textSize) + (arrow ? CHIP.arrow + CHIP.gap : 0);

function Chip({ label, arrow }: CardChip) {
  const palette = usePalette();
  return (
    <View
      style={{
        paddingHorizontal: steps(CHIP.padding),
        borderRadius: steps(CHIP.height / 2),
        backgroundColor: palette.chip,
      }}
    >
      <Row gap={CHIP.gap} height={CHIP.height}>
        {arrow && (
          <Art width={CHIP.arrow} height={CHIP.arrow}>
            <Path
              d={ARROWS[arrow]}
              fill="none"
              stroke={arrow === 'long' ? palette.gain : palette.loss}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Art>
        )}
        <CardText size={CHIP.textSize}>{label}</CardText>
      </Row>
    </View>
  );
}

function Ground({ height }: { height: number }) {
  const { ground, glow, glowOpacity } = usePalette();
  const id = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Art width={GRID_WIDTH} height={height}>
        <Defs>
          <LinearGradient id={`${id}ground`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={ground[0]} />
            <Stop offset={1} stopColor={ground[1]} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`} gradientUnits="userSpaceOnUse" cx={GRID_WIDTH} cy={0} r={320}>
            <Stop offset={0} stopColor={glow} stopOpacity={glowOpacity} />
            <Stop offset={0.5} stopColor={glow} stopOpacity={glowOpacity * 0.3} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={GRID_WIDTH} height={height} fill={`url(#${id}ground)`} />
        <Rect width={GRID_WIDTH} height={height} fill={`url(#${id}glow)`} />
      </Art>
    </View>
  );
}

interface CardFrameProps {
  frame: Frame;
  title: string;
  chips: CardChip[];
  /** The small print opposite the wordmark. */
  note: string;
  children: ReactNode;
}

/** What every card has: the ground, a title with its chips, and the wordmark. */
export function CardFrame({ frame, title, chips, note, children }: CardFrameProps) {
  const { t } = useLingui();
  const { logo } = usePalette();
  const titleWidth = chips.reduce((left, chip) => left - chipWidth(chip) - CHIP.gap, INNER_WIDTH - 4);
  return (
    <>
      <Ground height={frame.height} />
      <View
        style={{
          paddingHorizontal: steps(SIDE_MARGIN),
          paddingVertical: steps(frame.margin),
          gap: steps(frame.gap),
        }}
      >
        <Row spread height={headerHeight(frame)}>
          <CardText size={sizeToFit(title, frame.titleSize, titleWidth)} weight="700" tracking={-0.015}>
            {title}
          </CardText>
          <Row gap={CHIP.gap}>
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </Row>
        </Row>
        {children}
        <Row spread height={FOOTER_HEIGHT}>
          <Row gap={7}>
            <Logo size={steps(FOOTER_HEIGHT)} {...logo} />
            <CardText size={11} tracking={-0.01}>{t`Trade Planning Journal`}</CardText>
          </Row>
          <CardText size={9} weight="500" ink="muted">
            {note}
          </CardText>
        </Row>
      </View>
    </>
  );
}
