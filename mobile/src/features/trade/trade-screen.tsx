import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState, goBack, Screen } from '@/components';
import { useJournal } from '@/storage/current-journal';
import { useTrade } from '@/storage/journal-hooks';
import { TradeDetail, type TradeSlots } from './trade-detail';

export function TradeScreen({ id, ...slots }: TradeSlots & { id: string }) {
  const { t } = useLingui();
  const journal = useJournal();
  const view = useTrade(id);
  // The screen is still in view while it slides away, and must not call the trade lost.
  const [wasDeleted, setDeleted] = useState(false);
  const leave = () => {
    setDeleted(true);
    goBack();
  };
  if (view.status === 'ready') {
    return <TradeDetail trade={view.trade} log={view.log} onDeleted={leave} {...slots} />;
  }
  return (
    <Screen title={t`Trade`}>
      {view.status === 'missing' && !wasDeleted && (
        <EmptyState
          icon="search"
          title={t`This trade is not in your journal`}
          message={t`It was deleted, or it is on another device or account.`}
          action={{ label: t`Go to Plans`, onPress: () => router.dismissTo('/') }}
        />
      )}
      {view.status === 'unreadable' && (
        <EmptyState
          icon="warning"
          title={t`This trade can't be read`}
          message={t`It is kept as it was stored, and Export JSON includes it. Your other trades are not affected.`}
          action={{ label: t`Go to Settings`, onPress: () => router.dismissTo('/settings') }}
        />
      )}
      {view.status === 'readFailed' && (
        <EmptyState
          icon="warning"
          title={t`This trade could not be opened`}
          message={t`This device's storage refused to be read. Nothing was changed.`}
          action={{ label: t`Try again`, onPress: () => void journal.loadView(id) }}
        />
      )}
    </Screen>
  );
}
