import { NO_VALUE } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, DrawnLater, OneLineText, Text, Touchable, useTextWidth } from '@/components';
import { CurveCard } from '../curve/curve-card';
import { expectancy, fees, sqn } from '../figures/edge-figures';
import { type Figure, readFigure } from '../figures/figure';
import * as headline from '../figures/headline-figures';
import { activeCount, openRealized, openRisk } from '../figures/open-figures';
import { Footnote, StatGrid } from '../parts/figure-parts';
import { Ring } from '../parts/ring';
import { TitledCard } from '../parts/titled-card';
import { type DashboardView, amountsOf, shortText } from '../view';

// In this order, pairs stay side by side in two columns and in three.
const STATS = [
  headline.avgPlannedRR,
  headline.avgRealizedR,
  headline.tradeCount,
  expectancy,
  headline.largestWin,
  headline.largestLoss,
  sqn,
  fees,
  headline.returnOnAccount,
];
const OPEN_STATS = [activeCount, openRisk, openRealized];

/** One of a ring's arcs, in words. */
interface Slice {
  text: string;
  name: string;
  tone: 'gain' | 'loss' | 'muted';
  testID?: string;
}

interface RingTileProps {
  view: DashboardView;
  figure: Figure;
  ring: ReactNode;
  slices: readonly Slice[];
}

function RingTile({ view, figure, ring, slices }: RingTileProps) {
  const { label, text, change, coverage, testID, onPress } = readFigure(view, figure);
  return (
    <Touchable
      accessibilityHint={change?.phrase}
      onPress={onPress}
      style={{ minWidth: useTextWidth()(132) }}
      className="grow basis-0 gap-1.5 rounded-card bg-card p-3"
    >
      <View className="flex-row items-center gap-2.5">
        {ring}
        <View className="min-w-0 flex-1">
          <OneLineText variant="caption" tone="muted">
            {label}
          </OneLineText>
          <OneLineText variant="figure" testID={testID}>
            {text}
          </OneLineText>
          <Footnote>{change?.text}</Footnote>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {slices.map((slice) => (
          <Text key={slice.name} variant="label" className="font-normal normal-case tracking-normal">
            <Text
              variant="label"
              tabular
              tone={slice.tone}
              testID={slice.testID}
              className="normal-case tracking-normal"
            >
              {slice.text}
            </Text>{' '}
            {slice.name}
          </Text>
        ))}
        <Footnote>{coverage}</Footnote>
      </View>
    </Touchable>
  );
}

function Rings({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { wins, losses, breakevens, tradeCount } = view.figures;
  const { grossWins, grossLosses } = amountsOf(view);
  const count = (trades: number) => (tradeCount > 0 ? view.format.count(trades) : NO_VALUE);
  return (
    <View className="flex-row flex-wrap gap-3">
      <RingTile
        view={view}
        figure={headline.winRate}
        ring={<Ring gain={wins} loss={losses} rest={breakevens} />}
        slices={[
          { text: count(wins), name: t`won`, tone: 'gain', testID: 'figure-wins' },
          { text: count(losses), name: t`lost`, tone: 'loss', testID: 'figure-losses' },
          { text: count(breakevens), name: t`even`, tone: 'muted', testID: 'figure-breakevens' },
        ]}
      />
      <RingTile
        view={view}
        figure={headline.profitFactor}
        ring={<Ring gain={Number(grossWins)} loss={-Number(grossLosses)} />}
        slices={[
          { text: shortText(view, grossWins), name: t`won`, tone: 'gain' },
          { text: shortText(view, grossLosses), name: t`lost`, tone: 'loss' },
        ]}
      />
    </View>
  );
}

export function HeadlineSection({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  return (
    <>
      <CurveCard view={view} />
      <Rings view={view} />
      <Card className="py-3.5">
        <StatGrid view={view} figures={STATS} />
      </Card>
      <DrawnLater>
        {view.open.trades.length > 0 && (
          <TitledCard
            icon="activate"
            title={t`Open now`}
            caption={t`Not in the period's figures until they close`}
          >
            <StatGrid view={view} figures={OPEN_STATS} />
          </TitledCard>
        )}
      </DrawnLater>
    </>
  );
}
