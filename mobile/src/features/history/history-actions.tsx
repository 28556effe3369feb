import type { TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, OverflowMenu, Text } from '@/components';
import { exportCsv } from '@/domain/export/export-csv';
import { logPastTrade } from '@/domain/trade/past-trade-button';
import { useFormat } from '@/i18n/use-format';
import { TaggingSheet } from './tagging-sheet';
import type { Selection } from './use-selection';

const idsOf = (trades: readonly TradeSummary[]): string[] => trades.map(({ id }) => id);

interface ActionsProps {
  /** What the search and the filters leave. */
  shown: readonly TradeSummary[];
  selection: Selection;
}

export function HistoryActions({ shown, selection }: ActionsProps) {
  const { t } = useLingui();
  const hasRows = shown.length > 0;
  return (
    <>
      {hasRows && <IconButton icon="select" label={t`Select trades`} onPress={() => selection.set([])} />}
      <OverflowMenu
        items={[
          { label: t`Log a past trade`, icon: 'add', onPress: logPastTrade },
          { label: t`Import trades`, icon: 'import', onPress: () => router.navigate('/import') },
          hasRows && {
            label: t`Export these trades`,
            icon: 'table',
            onPress: () => exportCsv(idsOf(shown), 'trades'),
          },
          hasRows && {
            label: t`Export their fills`,
            icon: 'table',
            onPress: () => exportCsv(idsOf(shown), 'fills'),
          },
          { label: t`Setups and tags`, icon: 'tag', onPress: () => router.navigate('/labels') },
        ]}
      />
    </>
  );
}

/** The button that tags the selected trades, with its sheet. */
export function TagSelected({
  selected,
  selection,
}: {
  selected: readonly TradeSummary[];
  selection: Selection;
}) {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<{
    trades: readonly TradeSummary[];
    open: boolean;
    opening: number;
  } | null>(null);
  const count = useFormat().count(selected.length);
  const close = () => setSheet((shown) => shown && { ...shown, open: false });
  return (
    <>
      <Button
        size="small"
        icon="tag"
        label={selected.length > 0 ? t`Tag ${count}` : t`Tag`}
        testID="tag-selected"
        disabled={selected.length === 0}
        onPress={() => setSheet({ trades: selected, open: true, opening: (sheet?.opening ?? 0) + 1 })}
      />
      {sheet && (
        <TaggingSheet
          key={sheet.opening}
          trades={sheet.trades}
          open={sheet.open}
          onClose={close}
          onApplied={(failed) => {
            close();
            // Selecting goes on, for the next batch. Trades that could not be changed stay selected.
            selection.set(failed);
          }}
        />
      )}
    </>
  );
}

export function SelectionLine({ shown, selection, count }: ActionsProps & { count: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const selectedCount = format.count(count);
  const shownCount = format.count(shown.length);
  const hasAll = shown.every(({ id }) => selection.ids?.has(id));
  return (
    <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-4 pl-1">
      <Text variant="label" aria-live="polite" testID="selected-count">{t`${selectedCount} selected`}</Text>
      <Button
        variant="plain"
        size="small"
        className="px-1"
        label={hasAll ? t`Select none` : t`Select all ${shownCount}`}
        onPress={() => selection.set(hasAll ? [] : [...(selection.ids ?? []), ...idsOf(shown)])}
      />
    </View>
  );
}
