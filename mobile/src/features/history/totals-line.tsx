import { totalsByCurrency, type TradeSummary } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { SignedFigure, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { resultsOf } from '@/domain/figures/closed-results';

/** The count on the left, and on the right the net of each currency. */
export function TotalsLine({ trades }: { trades: readonly TradeSummary[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const count = format.count(trades.length);
  return (
    <View aria-live="polite" className="-mt-2 flex-row flex-wrap items-baseline justify-between gap-x-4 px-1">
      <Text variant="label" testID="history-count">
        {t`${plural(trades.length, { one: `${count} trade`, other: `${count} trades` })}`}
      </Text>
      <View className="max-w-full items-end">
        {totalsByCurrency(resultsOf(trades)).map(({ currency, realizedPnl }) => (
          <View key={currency} accessible className="max-w-full flex-row items-baseline gap-1.5">
            <Text variant="caption" tone="muted">{t`Net`}</Text>
            <SignedFigure variant="strong" value={realizedPnl} testID={`history-net-${currency}`}>
              {format.signedMoney(realizedPnl, currency)}
            </SignedFigure>
          </View>
        ))}
      </View>
    </View>
  );
}
