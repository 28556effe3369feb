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
const RAILS = {
  wide: { bandWidth: 56, leaderWidth: 24 },
  narrow: { bandWidth: 32, leaderWidth: 24 },
  compact: { bandWidth: 14, leaderWidth: 14 },
};

interface LadderProps {
  direction: Direction;
  /** In any order; levels at one price keep the order given. */
  rungs: readonly Rung[];
  /** Leaves the width to the rungs' controls, and takes no more height than they need. */
  compact?: boolean;
  testID?: string;
}

/**
 * Stop, entry and targets to scale, for a card. The labels are ordinary text in a column, so they cannot
 * overlap, follow the text size, and are the drawing's text alternative.
 */
export function Ladder({ direction, rungs, compact = false, testID = 'ladder' }: LadderProps) {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const sized = rungs.map((rung) => ({ ...rung, labelHeight: measured[rung.key] ?? HEIGHT_GUESS }));
  const labelsHeight = sized.reduce((sum, rung) => sum + rung.labelHeight, 0);
  const { height, levels } = ladderGeometry(direction, sized, labelsHeight + (compact ? 0 : SLACK));
  const rail = RAILS[compact ? 'compact' : width < NARROW_SCREEN ? 'narrow' : 'wide'];

  const measure = (key: string) => (event: LayoutChangeEvent) => {
    const found = Math.round(event.nativeEvent.layout.height);
    // A screen that is covered by another measures 0 in a browser.
    setMeasured((known) => (found === 0 || known[key] === found ? known : { ...known, [key]: found }));
  };

  return (
    <View testID={testID} className="flex-row gap-1.5">
      <View aria-hidden>
        <LadderRail rungs={levels} height={height} {...rail} />
      </View>
      <View role="list" aria-label={t`Price levels, highest first`} className="min-w-0 flex-1">
        {levels.map((rung, place) => {
          const above = levels[place - 1];
          const taken = above ? above.labelY + above.labelHeight / 2 : 0;
          return (
            <View
              key={rung.key}
              role="listitem"
              onLayout={measure(rung.key)}
              style={{ marginTop: rung.labelY - rung.labelHeight / 2 - taken }}
            >
              {rung.content ?? <RungLabel rung={rung} />}
            </View>
          );
        })}
      </View>
    </View>
  );
}
