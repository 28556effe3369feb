import type { Direction } from '@journal/core';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { Art, CardText, Row, steps, usePalette } from './drawing';
import { LadderBands } from './ladder-bands';
import {
  LABEL_GAP,
  LABEL_PADDING,
  TICK_SIZE,
  ladderLayout,
  type LadderLayout,
  type PlacedRung,
} from './ladder-layout';
import type { Rung } from './trade-wording';

function Tick() {
  const { gain, onInk } = usePalette();
  return (
    <Art width={TICK_SIZE} height={TICK_SIZE}>
      <Circle cx={5} cy={5} r={5} fill={gain} />
      <Path
        d="M2.8 5.2 4.4 6.8 7.3 3.5"
        fill="none"
        stroke={onInk}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Art>
  );
}

function RungLabel({ rung, layout }: { rung: PlacedRung; layout: LadderLayout }) {
  const palette = usePalette();
  const { stacked, height, nameSize, valueSize } = layout.label;
  const filled = rung.kind === 'result';
  const name = (
    <Row gap={LABEL_GAP}>
      <CardText size={nameSize} weight={filled ? '600' : '500'} ink={filled ? 'onInk' : 'muted'}>
        {stacked ? rung.name : rung.shortName}
      </CardText>
      {rung.hit && <Tick />}
    </Row>
  );
  const value = (
    <CardText size={valueSize} weight="700" ink={filled ? 'onInk' : rung.ink} tracking={-0.01}>
      {rung.value}
    </CardText>
  );
  const aside = rung.aside && (
    <CardText size={nameSize} weight="500" ink="muted">
      {rung.aside}
    </CardText>
  );
  const boxHeight = height - (stacked ? 3 : 1);
  return (
    <View
      style={{
        position: 'absolute',
        right: 0,
        top: steps(rung.labelY - boxHeight / 2),
        width: steps(layout.labelWidth),
        height: steps(boxHeight),
        justifyContent: 'center',
        paddingHorizontal: steps(LABEL_PADDING),
        borderRadius: steps(stacked ? 8 : 6),
        backgroundColor: filled ? palette[rung.ink] : undefined,
      }}
    >
      {stacked ? (
        <>
          {name}
          <Row baseline gap={LABEL_GAP}>
            {value}
            {aside}
          </Row>
        </>
      ) : (
        <Row spread>
          {name}
          <Row>
            {aside}
            <View style={{ minWidth: steps(layout.valueWidth + LABEL_GAP), alignItems: 'flex-end' }}>
              {value}
            </View>
          </Row>
        </Row>
      )}
    </View>
  );
}

export function CardLadder({
  direction,
  rungs,
  height,
}: {
  direction: Direction;
  rungs: Rung[];
  height: number;
}) {
  const layout = ladderLayout(direction, rungs, height);
  return (
    <View style={{ height: steps(height) }}>
      <LadderBands layout={layout} height={height} />
      {layout.rungs.map((rung) => (
        <RungLabel key={rung.name} rung={rung} layout={layout} />
      ))}
    </View>
  );
}
