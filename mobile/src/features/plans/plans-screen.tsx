import { type TradeSummary, openTotals } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { IconButton, Loading, SectionLabel, TabList } from '@/components';
import { JournalNotices } from '@/domain/journal/journal-notices';
import { KeepSafe } from '@/domain/journal/keep-safe';
import { EyeButton } from '@/domain/mask/eye-button';
import { STATE_NAMES } from '@/domain/trade/trade-chips';
import { TradeRow } from '@/domain/trade/trade-row';
import { useFormat } from '@/i18n/use-format';
import { useJournalState, useOpenTrades } from '@/storage/journal-hooks';
import { useSettings } from '@/storage/settings';
import { NeedsUpdate } from './needs-update';
import { NoPlans } from './no-plans';
import { OpenTotalsCard } from './open-totals-card';

interface Heading {
  id: string;
  heading: 'active' | 'planned';
  count: number;
}

/** Active trades lead, since they have money at risk. */
function groupedByState(trades: readonly TradeSummary[]): (Heading | TradeSummary)[] {
  return (['active', 'planned'] as const).flatMap((state) => {
    const group = trades.filter((trade) => trade.state === state);
    return group.length > 0 ? [{ id: state, heading: state, count: group.length }, ...group] : [];
  });
}

const kindOf = (item: Heading | TradeSummary) => ('heading' in item ? 'heading' : 'trade');
const newPlan = () => router.navigate('/editor');

export function PlansScreen() {
  const { t } = useLingui();
  const format = useFormat();
  const trades = useOpenTrades();
  const { currency } = useSettings();
  const loadFailed = useJournalState((state) => state.loadFailed);
  return (
    <TabList
      title={t`Plans`}
      testID="plans-screen"
      leading={<EyeButton />}
      actions={
        <IconButton icon="add" variant="primary" label={t`New plan`} testID="new-plan" onPress={newPlan} />
      }
      header={
        <>
          <JournalNotices />
          <KeepSafe />
          <NeedsUpdate />
          {openTotals(trades ?? [], currency).map((totals) => (
            <OpenTotalsCard key={totals.currency} totals={totals} />
          ))}
        </>
      }
      empty={trades ? <NoPlans onCreate={newPlan} /> : !loadFailed && <Loading />}
      data={groupedByState(trades ?? [])}
      keyExtractor={(item) => `${kindOf(item)} ${item.id}`}
      getItemType={kindOf}
      renderItem={({ item }) =>
        'heading' in item ? (
          <SectionLabel className="-mb-1 px-1 pt-2">{`${t(STATE_NAMES[item.heading])} · ${format.count(item.count)}`}</SectionLabel>
        ) : (
          <TradeRow trade={item} />
        )
      }
    />
  );
}
