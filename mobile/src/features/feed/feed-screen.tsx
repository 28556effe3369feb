import { feedScopeSchema } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { DeviceAccount } from '@/api/account/account-state';
import { useSyncingAccount } from '@/api/current-account';
import { EmptyState, IconButton, SegmentedControl, TabList, TabScreen, storeOrWarn } from '@/components';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { usePreference } from '@/storage/preferences';
import { openTrader, useFeed } from './queries';
import { NoRows, StaleBanner, useSetupList } from './setup-list';
import { type NeedsSync, SyncExplainer } from './sync-explainer';

const feedScope = defineJournalPreference('feed-scope', feedScopeSchema, 'followed');

export function FeedScreen({ onTurnOnSync }: NeedsSync) {
  const { t } = useLingui();
  const account = useSyncingAccount();
  if (account) return <Feed key={account.sessionId} account={account} />;
  return (
    <TabScreen title={t`Feed`} testID="feed-screen">
      <SyncExplainer onTurnOnSync={onTurnOnSync} />
    </TabScreen>
  );
}

function Feed({ account }: { account: DeviceAccount }) {
  const { t } = useLingui();
  const scope = usePreference(feedScope);
  const pages = useFeed(account, scope);
  const list = useSetupList(pages, { showsAuthor: true });
  const setScope = (chosen: typeof scope) => storeOrWarn(() => feedScope.set(chosen));
  return (
    <TabList
      title={t`Feed`}
      testID="feed-screen"
      leading={<IconButton icon="refresh" label={t`Refresh`} onPress={() => pages.refetch()} />}
      actions={
        <>
          <IconButton icon="feed" label={t`Traders you follow`} onPress={() => router.push('/following')} />
          <IconButton
            icon="person"
            label={t`Your profile`}
            onPress={() => openTrader({ id: account.userId, handle: account.handle })}
          />
        </>
      }
      header={
        <>
          <SegmentedControl
            label={t`Whose setups`}
            value={scope}
            onChange={setScope}
            options={[
              { value: 'followed', label: t`Following` },
              { value: 'all', label: t`All public` },
            ]}
          />
          <StaleBanner pages={pages} />
        </>
      }
      empty={
        <NoRows query={pages}>
          {scope === 'followed' ? (
            <EmptyState
              icon="follow"
              title={t`No setups from traders you follow`}
              message={t`Tap a trader’s handle on any public setup to follow them.`}
              action={{ label: t`Browse all public`, variant: 'tinted', onPress: () => setScope('all') }}
            />
          ) : (
            <EmptyState
              icon="public"
              title={t`No public setups yet`}
              message={t`Setups that other traders on this server make public will appear here.`}
            />
          )}
        </NoRows>
      }
      {...list}
    />
  );
}
