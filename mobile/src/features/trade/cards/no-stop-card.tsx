import type { NoStopTrade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Button, Card, Text, ValueLine } from '@/components';
import { useFormat } from '@/i18n/use-format';

/** Stands where the ladder would, on a trade that was imported or logged without a stop. */
export function NoStopCard({ trade, onGiveStop }: { trade: NoStopTrade; onGiveStop: () => unknown }) {
  const { t } = useLingui();
  const format = useFormat();
  const { averageEntry, averageCost, priceCurrency } = trade;
  return (
    <Card label={t`Levels`} testID="no-stop">
      {averageCost !== null && (
        <ValueLine label={t`Average entry`} value={format.price(averageEntry, priceCurrency)} />
      )}
      {averageCost !== null && averageCost !== averageEntry && (
        <ValueLine label={t`Cost of open units`} value={format.price(averageCost, priceCurrency)} />
      )}
      <Text variant="caption" tone="muted">
        {t`With no stop, this trade counts in amounts and in the win rate, but has no R.`}
      </Text>
      <Button size="small" variant="tinted" label={t`Add its stop`} onPress={onGiveStop} />
    </Card>
  );
}
