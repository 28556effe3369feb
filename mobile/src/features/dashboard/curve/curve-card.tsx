import type { Period } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import {
  Card,
  OneLineText,
  Icon,
  type Segment,
  SegmentedControl,
  Text,
  Touchable,
  storeOrWarn,
  toneOf,
} from '@/components';
import { figuresPeriod } from '@/domain/figures/period-figures';
import { readFigure } from '../figures/figure';
import { fallOf, maxDrawdown, realizedPnl } from '../figures/headline-figures';
import type { DashboardView } from '../view';
import { periodText } from '../words';
import { CurveChart } from './curve-chart';

function PeriodSwitch({ period }: { period: Period }) {
  const { t } = useLingui();
  const options: Segment<Period>[] = [
    { value: '30d', label: t`30 days`, testID: 'period-30d' },
    { value: '90d', label: t`90 days`, testID: 'period-90d' },
    { value: '1y', label: t`Year`, testID: 'period-1y' },
    { value: 'all', label: t`All`, testID: 'period-all' },
  ];
  return (
    <SegmentedControl
      size="small"
      label={t`Period`}
      options={options}
      value={period}
      onChange={(chosen) => storeOrWarn(() => figuresPeriod.set(chosen))}
    />
  );
}

function Headline({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { label, text, change, sign, phrase, testID, onPress } = readFigure(view, realizedPnl);
  const { period } = view.options;
  const start = view.format.date(view.figures.curve.times[0]!);
  const span = period === 'all' && view.figures.tradeCount > 0 ? t`Since ${start}` : periodText(period);
  return (
    <Touchable aria-label={change ? phrase : `${phrase}, ${span}`} onPress={onPress}>
      <Text variant="label">{label}</Text>
      <OneLineText variant="display" tone={toneOf(sign)} testID={testID}>
        {text}
      </OneLineText>
      <Text variant="caption" tone="muted" tabular testID="headline-change">
        {change?.phrase ?? span}
      </Text>
    </Touchable>
  );
}

/** The key to the mark on the chart, and the way to its explanation. */
function DrawdownLine({ view }: { view: DashboardView }) {
  const { label, text, phrase, testID, onPress } = readFigure(view, maxDrawdown);
  return (
    <Touchable aria-label={phrase} onPress={onPress} className="min-h-11 flex-row items-center gap-2 py-2">
      {fallOf(view) && <View className="size-2.5 rounded-full border-2 border-warning" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <OneLineText variant="caption" testID={testID} className="font-semibold">
          {text}
        </OneLineText>
      </View>
      <Icon name="chevronRight" size={16} tone="muted" />
    </Touchable>
  );
}

function NoCurve({ hasClosedTrades }: { hasClosedTrades: boolean }) {
  const { t } = useLingui();
  return (
    <View className="mt-2 min-h-36 items-center justify-center gap-1 rounded-tile bg-fill px-5 py-4">
      <Icon name="chart" size={26} tone="accent" />
      <Text variant="strong" className="text-center">
        {hasClosedTrades ? t`Nothing closed in this period` : t`No closed trades yet`}
      </Text>
      <Text variant="caption" tone="muted" className="max-w-64 text-center">
        {hasClosedTrades
          ? t`Pick a longer period to see earlier trades.`
          : t`Plan a trade, activate it and close it. Your curve and figures start there.`}
      </Text>
    </View>
  );
}

export function CurveCard({ view, hasClosedTrades }: { view: DashboardView; hasClosedTrades: boolean }) {
  return (
    <Card className="gap-0 pb-0.5 pt-2.5">
      <PeriodSwitch period={view.options.period} />
      <View className="gap-2 pt-3">
        <Headline view={view} />
        {view.figures.tradeCount > 0 ? (
          <CurveChart view={view} />
        ) : (
          <NoCurve hasClosedTrades={hasClosedTrades} />
        )}
      </View>
      <DrawdownLine view={view} />
    </Card>
  );
}
