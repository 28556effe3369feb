import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Banner, EmptyState, Screen, storeOrWarn, toast } from '@/components';
import { useJournal } from '@/storage/current-journal';
import type { TradeView } from '@/storage/journal';

/** Says why a trade is not on screen, and what can be done about it. */
export function UnopenedTrade({ id, view }: { id: string; view: Exclude<TradeView, { status: 'ready' }> }) {
  const { t } = useLingui();
  const journal = useJournal();
  const sketch = view.status === 'needsUpdate' ? view.sketch : null;
  async function withdraw(): Promise<void> {
    if (await storeOrWarn(() => journal.withdraw(id))) toast(t`Setup withdrawn`);
  }
  return (
    <Screen title={sketch?.ticker ?? t`Trade`}>
      {sketch && (
        <EmptyState
          icon="update"
          title={t`Update the app`}
          message={t`A newer version of the app changed this trade. It is safe and still syncs, but until you update it is read-only and counts in no figure.`}
        />
      )}
      {sketch?.isPublic && (
        <Banner
          kind="neutral"
          icon="public"
          message={t`This setup is public. You can make it private without updating.`}
          action={{ label: t`Withdraw`, onPress: withdraw }}
        />
      )}
      {view.status === 'missing' && (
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
