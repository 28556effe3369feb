import { type Trade, exact, toDecimal, tradingDayOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';
import { z } from 'zod';
import { hasCode } from '@/api/api-error';
import { useOnline } from '@/api/online';
import { Banner, Card, Chip, IconButton, Loading, SegmentedControl, Text, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { definePreference, usePreference } from '@/storage/preferences';
import { wordChartProblem } from './chart-problem';
import { PriceChart } from './price-chart';
import { CHART_RANGES, useChart } from './use-chart';

const isExpanded = definePreference('chart-expanded', z.boolean(), true);
const chosenRange = definePreference('chart-range', z.literal(CHART_RANGES), 90);

function ChartBody({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const online = useOnline();
  const range = usePreference(chosenRange);
  const { chart, error, hasServer, retry } = useChart(trade, range);
  if (!hasServer) {
    const message = t`Charts come from your own server. They need its address, but no account.`;
    const action = { label: t`Set the server’s address`, onPress: () => router.push('/sign-in') };
    return <Banner kind="neutral" icon="server" message={message} action={action} testID="chart-message" />;
  }

  const last = chart?.points[chart.points.length - 1];
  const close = last && format.price(toDecimal(exact(last.close)), null);
  const day = last && format.date(tradingDayOf(last));
  const isOffline = hasCode(error, 'offline');
  return (
    <>
      <SegmentedControl
        label={t`Chart range`}
        size="small"
        options={CHART_RANGES.map((days) => ({ value: days, label: t`${days} days` }))}
        value={range}
        onChange={(days) => storeOrWarn(() => chosenRange.set(days))}
      />
      {chart && <PriceChart trade={trade} points={chart.points} />}
      {chart && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="caption" tone="muted" tabular testID="chart-as-of" className="shrink">
            {t`Last close ${close}, as of ${day}`}
          </Text>
          {chart.sample && <Chip tone="warning" label={t`Sample data`} />}
          {!online && <Chip label={t`Offline`} />}
        </View>
      )}
      {!chart && !error && <Loading label={t`Loading the chart`} />}
      {error && !(chart && isOffline) && (
        <Banner
          kind="neutral"
          icon={isOffline ? 'offline' : 'chart'}
          message={wordChartProblem(error, trade.ticker)}
          action={
            hasCode(error, 'offline', 'no_prices', 'not_found')
              ? undefined
              : { label: t`Try again`, onPress: retry }
          }
          testID="chart-message"
        />
      )}
    </>
  );
}

/** While it is collapsed, the server is not told which ticker is open. */
export function ChartSection({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const expanded = usePreference(isExpanded);
  return (
    <Card
      label={t`Chart`}
      action={
        <IconButton
          variant="plain"
          tone="muted"
          className="-my-3 -mr-3"
          icon={expanded ? 'chevronUp' : 'chevronDown'}
          label={expanded ? t`Hide chart` : t`Show chart`}
          aria-expanded={expanded}
          onPress={() => storeOrWarn(() => isExpanded.set(!expanded))}
        />
      }
    >
      {expanded && <ChartBody trade={trade} />}
    </Card>
  );
}
