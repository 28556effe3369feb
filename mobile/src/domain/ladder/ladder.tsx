import { type Direction, ladderGeometry } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { LadderRail } from './ladder-rail';
import type { Rung } from './rung';
import { RungLabel } from './rung-label';

const HEIGHT_GUESS = 51;
/** Room beyond what the labels need, so that the distances between levels show. */
const SLACK = 72;
const NARROW_SCREEN = 360;

interface LadderProps {
  direction: Direction;
  /** In any order; levels at one price keep the order given. */
  rungs: readonly Rung[];
  testID?: string;
}

/**
 * Stop, entry and targets to scale, for a card. The labels are ordinary text in a column, so they cannot
 * overlap, follow the text size, and are the drawing's text alternative.
 */
export function Ladder({ direction, rungs, testID = 'ladder' }: LadderProps) {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const sized = rungs.map((rung) => ({
    ...rung,
    labelHeight: measured[`label:${rung.key}`] ?? HEIGHT_GUESS,
    footHeight: rung.actions ? (measured[`foot:${rung.key}`] ?? HEIGHT_GUESS) : 0,
  }));
  const labelsHeight = sized.reduce((sum, rung) => sum + rung.labelHeight + rung.footHeight, 0);
  const { height, levels } = ladderGeometry(direction, sized, labelsHeight + SLACK);

  const measure = (key: string) => (event: LayoutChangeEvent) => {
    const found = Math.round(event.nativeEvent.layout.height);
    // A screen that is covered by another measures 0 in a browser.
    setMeasured((known) => (found === 0 || known[key] === found ? known : { ...known, [key]: found }));
  };

  return (
    <View testID={testID} className="flex-row gap-1.5">
      <View aria-hidden>
        <LadderRail rungs={levels} height={height} bandWidth={width < NARROW_SCREEN ? 32 : 56} />
      </View>
      <View role="list" aria-label={t`Price levels, highest first`} className="min-w-0 flex-1">
        {levels.map((rung, place) => {
          const above = levels[place - 1];
          const taken = above ? above.labelY + above.labelHeight / 2 + above.footHeight : 0;
          return (
            <View
              key={rung.key}
              role="listitem"
              style={{ marginTop: rung.labelY - rung.labelHeight / 2 - taken }}
            >
              <View onLayout={measure(`label:${rung.key}`)}>
                <RungLabel rung={rung} />
              </View>
              {rung.actions ? <View onLayout={measure(`foot:${rung.key}`)}>{rung.actions}</View> : null}
            </View>
          );
        })}
      </View>
    </View>
  );
}
