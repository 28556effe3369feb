import type { TradeSummary } from '@journal/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Loading, TabList } from '@/components';
import { useToday } from '@/domain/calendar/use-today';
import { NO_FILTER, historyFilter } from '@/domain/figures/history-filter';
import { useHasResults } from '@/domain/figures/use-has-results';
import { ImportButton } from '@/domain/import/import-button';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { EyeButton } from '@/domain/mask/eye-button';
import { PastTradeButton } from '@/domain/trade/past-trade-button';
import { TradeRow } from '@/domain/trade/trade-row';
import { useLastShown } from '@/platform/use-last-shown';
import { useFinishedTrades, useJournalState } from '@/storage/journal-hooks';
import { usePreference } from '@/storage/preferences';
import { changeFilter } from './change-filter';
import { FilterBar } from './filter-bar';
import { filterTrades, isWholeTicker, searchTrades, withMatchShown, wordPatterns } from './filter-trades';
import { HistoryActions, SelectionLine, TagSelected } from './history-actions';
import { SelectableRow } from './selectable-row';
import { TotalsLine } from './totals-line';
import { useSelection } from './use-selection';

const NONE: readonly TradeSummary[] = [];
const keyOf = (trade: TradeSummary) => trade.id;

function NoHistory() {
  const { t } = useLingui();
  return (
    <View className="items-center">
      <EmptyState
        icon="history"
        title={t`Closed trades will appear here.`}
        message={t`Each one keeps its result and the reason that you gave for closing it.`}
      />
      <View className="-mt-5 gap-1">
        <ImportButton />
        <PastTradeButton />
      </View>
    </View>
  );
}

function NoRows({ finished, onClear }: { finished: readonly TradeSummary[] | null; onClear: () => void }) {
  const { t } = useLingui();
  const loadFailed = useJournalState((state) => state.loadFailed);
  if (!finished) return loadFailed ? null : <Loading />;
  if (finished.length === 0) return <NoHistory />;
  return (
    <EmptyState
      icon="search"
      title={t`No trades match`}
      action={{ label: t`Clear filters`, variant: 'tinted', size: 'small', onPress: onClear }}
    />
  );
}

export function HistoryScreen() {
  const { t } = useLingui();
  const finished = useLastShown(useFinishedTrades());
  const all = finished ?? NONE;
  const hasResults = useHasResults(finished);
  // Not deferred: FlashList changes its layouts while rendering, and throws if that render is then dropped.
  const [search, setSearch] = useState('');
  const [widenedFor, setWidenedFor] = useState<string | null>(null);
  const filtered = filterTrades(all, usePreference(historyFilter), useToday());
  const { trades: shown, mentions } = searchTrades(
    filtered,
    search,
    widenedFor !== search && isWholeTicker(all, search),
  );
  const patterns = wordPatterns(search);

  const selection = useSelection();
  const { ids, toggle } = selection;
  const selected = ids ? all.filter(({ id }) => ids.has(id)) : NONE;
  const clear = () => {
    setSearch('');
    changeFilter(NO_FILTER);
  };
  const renderRow = ({ item }: { item: TradeSummary }) =>
    ids ? (
      <SelectableRow trade={withMatchShown(item, patterns)} selected={ids.has(item.id)} onToggle={toggle} />
    ) : (
      <TradeRow trade={withMatchShown(item, patterns)} />
    );

  return (
    <TabList
      title={t`History`}
      testID="history-screen"
      leading={
        ids ? (
          <Button variant="secondary" size="small" label={t`Done`} onPress={() => selection.set(null)} />
        ) : (
          <EyeButton />
        )
      }
      actions={
        ids ? <TagSelected {...{ selected, selection }} /> : <HistoryActions {...{ shown, selection }} />
      }
      header={
        <>
          <JournalNotices />
          {all.length > 0 && (
            <View className="gap-1.5">
              <FilterBar
                value={search}
                onChange={setSearch}
                earliest={all[all.length - 1]?.endedAt ?? undefined}
              />
              {mentions > 0 && (
                <Button
                  variant="plain"
                  size="small"
                  className="self-start px-1"
                  label={plural(mentions, { one: 'Show # other match', other: 'Show # other matches' })}
                  onPress={() => setWidenedFor(search)}
                />
              )}
            </View>
          )}
          {shown.length > 0 &&
            (ids ? (
              <SelectionLine {...{ shown, selection }} count={selected.length} />
            ) : (
              <TotalsLine trades={shown} hasResults={hasResults} />
            ))}
        </>
      }
      empty={<NoRows finished={finished} onClear={clear} />}
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderRow}
    />
  );
}
