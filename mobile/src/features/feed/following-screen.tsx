import type { FollowList } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { DeviceAccount } from '@/api/account/account-state';
import { Card, EmptyState } from '@/components';
import { FollowButton } from './follow-button';
import { CardList, ListScreen, backToFeed } from './list-screen';
import { useFollowList } from './queries';
import { NoRows } from './setup-list';
import type { NeedsSync } from './sync-explainer';
import { TraderLink } from './trader-link';

export function FollowingScreen({ onTurnOnSync }: NeedsSync) {
  const { t } = useLingui();
  return (
    <ListScreen title={t`Following`} testID="following-screen" onTurnOnSync={onTurnOnSync}>
      {(account) => <Followed key={account.sessionId} account={account} />}
    </ListScreen>
  );
}

function Followed({ account }: { account: DeviceAccount }) {
  const { t } = useLingui();
  const list = useFollowList(account);
  // An unfollowed trader's row stays until the list is read again, so that a slip takes one tap to undo.
  const [unfollowedAt, setUnfollowedAt] = useState<Record<string, number | undefined>>({});

  function row(trader: FollowList['traders'][number]) {
    const isFollowing = unfollowedAt[trader.id] !== list.dataUpdatedAt;
    const onChanged = () =>
      setUnfollowedAt((others) => ({ ...others, [trader.id]: isFollowing ? list.dataUpdatedAt : undefined }));
    return (
      <Card key={trader.id} testID="followed-trader" className="flex-row flex-wrap items-center gap-y-0 py-2">
        <TraderLink trader={trader} />
        <FollowButton {...{ account, trader, isFollowing, onChanged }} />
      </Card>
    );
  }

  return (
    <CardList
      data={list.data?.traders}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      ListEmptyComponent={
        <NoRows query={list}>
          <EmptyState
            icon="follow"
            title={t`You follow nobody yet`}
            message={t`Tap a trader’s handle on any public setup to follow them.`}
            action={{ label: t`Back to the Feed`, variant: 'tinted', onPress: backToFeed }}
          />
        </NoRows>
      }
    />
  );
}
