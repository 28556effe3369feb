import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Card, Chip, Icon, OneLineText, Text, Touchable, toneOf } from '@/components';
import { periodText } from '@/domain/calendar/period-words';
import { readFigure } from '../figures/figure';
import { maxDrawdown, realizedPnl } from '../figures/headline-figures';
import { NothingClosed } from '../parts/nothing-closed';
import { type DashboardView, amountsOf } from '../view';
import { CurveChart } from './curve-chart';

function Headline({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const { label, text, change, coverage, tone, testID, onPress } = readFigure(view, realizedPnl);
  const { period } = view.options;
  const { tradeCount, curve } = amountsOf(view);
  const start = view.format.date(curve.times[0]!);
  const span = period === 'all' && tradeCount > 0 ? t`Since ${start}` : periodText(period, view.format);
  const against = change?.against ?? '';
  return (
    <Touchable accessibilityHint={change?.phrase} onPress={onPress}>
      <Text variant="label">{label}</Text>
      <OneLineText variant="display" tone={tone} testID={testID}>
        {text}
      </OneLineText>
      <View testID="headline-change" className="min-h-5 flex-row flex-wrap items-center gap-x-1.5">
        {change && <Chip label={change.text} tone={toneOf(change.direction)} />}
        <Text variant="caption" tone="muted" tabular className="shrink">
          {[change ? t`against ${against}` : span, coverage].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

/** The key to the mark on the chart, and the way to its explanation. */
function DrawdownLine({ view }: { view: DashboardView }) {
  const { label, text, phrase, testID, onPress } = readFigure(view, maxDrawdown);
  return (
    <Touchable aria-label={phrase} onPress={onPress} className="min-h-11 flex-row items-center gap-2 py-2">
      {amountsOf(view).curve.fall && <View className="size-2.5 rounded-full border-2 border-warning" />}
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

export function CurveCard({ view }: { view: DashboardView }) {
  return (
    <Card className="gap-0 pb-0 pt-3.5">
      <View className="gap-2">
        <Headline view={view} />
        {amountsOf(view).tradeCount > 0 ? <CurveChart view={view} /> : <NothingClosed view={view} />}
      </View>
      <DrawdownLine view={view} />
    </Card>
  );
}
