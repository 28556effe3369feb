import { NO_VALUE } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Divider, OneLineText, Text, Touchable, cn } from '@/components';
import { readFigure } from '../figures/figure';
import * as headline from '../figures/headline-figures';
import { StatGrid } from '../parts/figure-parts';
import type { DashboardView } from '../view';

const STATS = [
  headline.tradeCount,
  headline.avgPlannedRR,
  headline.avgRealizedR,
  headline.profitFactor,
  headline.largestWin,
  headline.largestLoss,
];

function WinRate({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { wins, losses, breakevens, tradeCount } = view.figures;
  const { label, text, change, testID, onPress } = readFigure(view, headline.winRate);
  const outcomes = [
    { id: 'wins', count: wins, fill: 'bg-gain', name: t`${plural(wins, { one: 'win', other: 'wins' })}` },
    {
      id: 'losses',
      count: losses,
      fill: 'bg-loss',
      name: t`${plural(losses, { one: 'loss', other: 'losses' })}`,
    },
    { id: 'breakevens', count: breakevens, fill: 'bg-track', name: t`breakeven` },
  ].map((outcome) => ({ ...outcome, text: tradeCount > 0 ? view.format.count(outcome.count) : NO_VALUE }));
  return (
    <Touchable
      aria-label={[label, text, change?.text, ...outcomes.map((outcome) => `${outcome.text} ${outcome.name}`)]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={change?.phrase}
      onPress={onPress}
      className="flex-row flex-wrap items-center gap-y-2"
    >
      <View className="max-w-full pr-5 min-w-20">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <OneLineText variant="figure" testID={testID}>
          {text}
        </OneLineText>
        {change && (
          <OneLineText variant="caption" tone="muted">
            {change.text}
          </OneLineText>
        )}
      </View>
      <View className="grow basis-40 gap-2">
        <View
          className={cn('h-2 flex-row gap-0.5 overflow-hidden rounded-full', tradeCount === 0 && 'bg-fill')}
        >
          {outcomes.map(
            ({ id, count, fill }) =>
              count > 0 && <View key={id} className={cn('min-w-0.5', fill)} style={{ flex: count }} />,
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          {outcomes.map((outcome) => (
            <Text key={outcome.id} variant="caption" tone="muted">
              <Text variant="caption" tabular testID={`figure-${outcome.id}`} className="font-semibold">
                {outcome.text}
              </Text>{' '}
              {outcome.name}
            </Text>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

export function Scorecard({ view }: { view: DashboardView }) {
  return (
    <Card>
      <WinRate view={view} />
      <Divider />
      <StatGrid view={view} figures={STATS} />
    </Card>
  );
}
