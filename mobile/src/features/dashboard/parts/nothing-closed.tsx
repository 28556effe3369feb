import { isFiltering } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { ImportButton } from '@/domain/import/import-button';
import type { DashboardView } from '../view';

/** Stands where there is nothing to draw, and says what to do next. */
export function NothingClosed({ view }: { view: DashboardView }) {
  const { t } = useLingui();
  const words = (): [title: string, message: string] => {
    if (!view.hasClosedTrades)
      return [t`No closed trades yet`, t`Close a trade, or bring in those that you have made.`];
    if (view.figures.tradeCount > 0)
      return [t`These trades have no R`, t`R needs a stop. Open a trade to give it one, or show money.`];
    if (isFiltering(view.options.filter))
      return [t`No trades match`, t`Pick a longer period, or remove a filter.`];
    return [t`Nothing closed in this period`, t`Pick a longer period to see earlier trades.`];
  };
  const [title, message] = words();
  return (
    <View className="min-h-36 items-center justify-center gap-1 rounded-tile bg-accent-soft px-5 py-4">
      <Icon name="chart" size={26} tone="accent" />
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="max-w-64 pb-1 text-center">
        {message}
      </Text>
      {!view.hasClosedTrades && <ImportButton />}
    </View>
  );
}
