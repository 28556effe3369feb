import { totalsByCurrency, type TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { SignedFigure, Text } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { resultsOf } from '@/domain/figures/closed-results';

// Taking a filter off returns to the longest list, which has been added up already.
const totalsByList = new WeakMap<readonly TradeSummary[], ReturnType<typeof totalsByCurrency>>();

function totalsOfList(trades: readonly TradeSummary[]) {
  if (!totalsByList.has(trades)) totalsByList.set(trades, totalsByCurrency(resultsOf(trades)));
  return totalsByList.get(trades)!;
}

/** The counts on the left, and on the right the net of each currency. */
export function TotalsLine({ trades, hasResults }: { trades: readonly TradeSummary[]; hasResults: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const totals = hasResults ? totalsOfList(trades) : [];
  const closedCount = hasResults
    ? totals.reduce((count, { tradeCount }) => count + tradeCount, 0)
    : trades.filter(({ state }) => state === 'closed').length;
  const closed = format.count(closedCount);
  const cancelled = format.count(trades.length - closedCount);
  const counts = [
    closedCount > 0 && t`${closed} closed`,
    trades.length > closedCount && t`${cancelled} cancelled`,
  ];
  return (
    <View aria-live="polite" className="-mt-2 flex-row flex-wrap items-baseline justify-between gap-x-4 px-1">
      <Text variant="label" testID="history-count">
        {counts.filter(Boolean).join(' · ')}
      </Text>
      <View className="max-w-full items-end">
        {!hasResults && <Text tone="muted">{t`Adding up…`}</Text>}
        {totals.map(({ currency, realizedPnl }) => (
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
