import { type ChartPoint, type Trade, exact, lastDays, toDecimal, tradingDayOf } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { hasCode } from '@/api/api-error';
import { useOnline } from '@/api/online';
import { Button, Chip, SegmentedControl, Text, storeOrWarn } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { definePreference, usePreference } from '@/storage/preferences';
import { ChartCard, ChartCardPlaceholder, isChartExpanded } from './chart-card';
import { type ChartProblem, chartProblem } from './chart-problem';
import { CHART_RANGES } from './chart-ranges';
import { useFilePrices } from './file-prices';
import { adjustForSplits, sampleAround } from './fit-closes';
import { loadPriceFile } from './load-price-file';
import { PriceChart } from './price-chart';
import { useServerPrices } from './use-server-prices';

const chosenRange = definePreference('chart-range', z.literal(CHART_RANGES), 90);

/** Opening a trade, and each tap on it, is drawn first: the chart follows in a later, interruptible render. */
export function ChartSection({ trade }: { trade: Trade }) {
  const shown = useDeferredValue<Trade | null>(trade, null);
  const isExpanded = usePreference(isChartExpanded);
  if (!shown) return <ChartCardPlaceholder />;
  return isExpanded ? <OpenChart trade={shown} /> : <ChartCard />;
}

/** While the chart is collapsed, or has a file's prices, the server is not told which ticker is open. */
function OpenChart({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const file = useFilePrices(trade);
  const load = () => loadPriceFile(file, format);
  if (file.points === undefined) return <ChartCard />;
  if (!file.points) return <ServerChart trade={trade} onLoadFile={load} />;
  return (
    <ChartCard>
      <Drawing trade={trade} points={adjustForSplits(file.points, trade)}>
        <Chip label={t`From your file`} />
      </Drawing>
      <View className="-my-2 flex-row flex-wrap gap-x-5">
        <TextButton label={t`Load another file`} onPress={load} />
        <TextButton label={t`Remove prices`} onPress={() => storeOrWarn(() => file.keep(null))} />
      </View>
    </ChartCard>
  );
}

function ServerChart({ trade, onLoadFile }: { trade: Trade; onLoadFile: () => unknown }) {
  const { t } = useLingui();
  const isOnline = useOnline();
  const { chart, error, isLoading, retry } = useServerPrices(trade);
  const problem = chart && hasCode(error, 'offline') ? null : chartProblem(error, trade.ticker);
  const load = <TextButton label={t`Load prices from a file`} onPress={onLoadFile} />;
  const notice = problem && <Problem {...problem} onRetry={retry} />;

  if (!chart) {
    const waiting = <Text variant="caption" tone="muted">{t`Loading…`}</Text>;
    return <ChartCard beside={isLoading ? waiting : load}>{notice}</ChartCard>;
  }
  return (
    <ChartCard>
      <Drawing trade={trade} points={(chart.sample ? sampleAround : adjustForSplits)(chart.points, trade)}>
        {chart.sample && <Chip tone="warning" label={t`Sample data`} />}
        {!isOnline && <Chip label={t`Offline`} />}
      </Drawing>
      {notice}
      <View className="-my-2 items-start">{load}</View>
    </ChartCard>
  );
}

function TextButton(action: { label: string; onPress: () => unknown }) {
  return <Button variant="plain" size="small" className="shrink px-0" {...action} />;
}

function Problem({ message, canRetry, onRetry }: ChartProblem & { onRetry: () => unknown }) {
  const { t } = useLingui();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="caption" tone="muted" aria-live="polite" testID="chart-message" className="shrink">
        {message}
      </Text>
      {canRetry && <TextButton label={t`Try again`} onPress={onRetry} />}
    </View>
  );
}

interface DrawingProps {
  trade: Trade;
  points: readonly ChartPoint[];
  /** Chips that say where the prices come from. */
  children: ReactNode;
}

function Drawing({ trade, points, children }: DrawingProps) {
  const { t } = useLingui();
  const format = useFormat();
  const range = usePreference(chosenRange);
  const last = points[points.length - 1]!;
  const close = format.price(toDecimal(exact(last.close)), null);
  const day = format.date(tradingDayOf(last));
  return (
    <>
      <SegmentedControl
        label={t`Chart range`}
        size="small"
        options={CHART_RANGES.map((days) => ({ value: days, label: t`${days} days` }))}
        value={range}
        onChange={(days) => storeOrWarn(() => chosenRange.set(days))}
      />
      <PriceChart trade={trade} points={lastDays(points, range)} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption" tone="muted" tabular testID="chart-as-of" className="shrink">
          {t`Last close ${close}, as of ${day}`}
        </Text>
        {children}
      </View>
    </>
  );
}
