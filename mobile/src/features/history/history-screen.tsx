import type { TradeSummary } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { EmptyState, Loading, TabList } from '@/components';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { EyeButton } from '@/domain/mask/eye-button';
import { TradeRow } from '@/domain/trade/trade-row';
import { useFinishedTrades, useJournalState } from '@/storage/journal-hooks';
import { FilterBar } from './filter-bar';
import { filterTrades } from './filter-trades';
import { TotalsLine } from './totals-line';
import { clearFilter, useHistoryFilter } from './use-history-filter';

const NONE: readonly TradeSummary[] = [];
const keyOf = (trade: TradeSummary) => trade.id;
const renderRow = ({ item }: { item: TradeSummary }) => <TradeRow trade={item} />;

function NoRows({ finished }: { finished: readonly TradeSummary[] | null }) {
  const { t } = useLingui();
  const loadFailed = useJournalState((state) => state.loadFailed);
  if (!finished) return loadFailed ? null : <Loading />;
  return finished.length === 0 ? (
    <EmptyState
      icon="history"
      title={t`Closed trades will appear here.`}
      message={t`Each one keeps its result and the reason that you gave for closing it.`}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t`No trades match`}
      action={{ label: t`Clear filters`, variant: 'tinted', size: 'small', onPress: clearFilter }}
    />
  );
}

export function HistoryScreen() {
  const { t } = useLingui();
  const finished = useFinishedTrades();
  const filter = useHistoryFilter();
  const shown = filterTrades(finished ?? NONE, filter);
  return (
    <TabList
      title={t`History`}
      testID="history-screen"
      leading={<EyeButton />}
      header={
        <>
          <JournalNotices />
          {finished?.length ? <FilterBar /> : null}
          {shown.length > 0 && <TotalsLine trades={shown} />}
        </>
      }
      empty={<NoRows finished={finished} />}
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderRow}
    />
  );
}
