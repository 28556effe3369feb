import type { TraderPage } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import type { DeviceAccount } from '@/api/account/account-state';
import { hasCode } from '@/api/api-error';
import { EmptyState, OneLineText, SectionLabel, Text } from '@/components';
import { Avatar } from './avatar';
import { FollowButton } from './follow-button';
import { CardList, ListScreen, backToFeed } from './list-screen';
import { type TraderName, useTrader } from './queries';
import { NoRows, StaleBanner, useSetupList } from './setup-list';
import type { NeedsSync } from './sync-explainer';

export function TraderScreen({ name, onTurnOnSync }: NeedsSync & { name: TraderName }) {
  const { t } = useLingui();
  return (
    <ListScreen title={t`Trader`} testID="trader-screen" onTurnOnSync={onTurnOnSync}>
      {(account) => <Profile key={account.sessionId} account={account} name={name} />}
    </ListScreen>
  );
}

function Profile({ account, name }: { account: DeviceAccount; name: TraderName }) {
  const { t } = useLingui();
  const pages = useTrader(account, name);
  const list = useSetupList(pages, { showsAuthor: false });
  const trader = pages.data?.pages[0]?.trader;

  if (hasCode(pages.error, 'not_found', 'invalid_request')) {
    return (
      <EmptyState
        icon="person"
        title={name.id ? t`This trader has left` : t`No trader has this handle`}
        message={
          name.id
            ? t`Their account has been deleted.`
            : t`They may have changed it, or deleted their account.`
        }
        action={{ label: t`Go back`, variant: 'tinted', onPress: backToFeed }}
      />
    );
  }
  return (
    <CardList
      ListHeaderComponent={
        trader && (
          <View className="gap-4 pb-2">
            <Identity account={account} trader={trader} />
            <StaleBanner pages={pages} />
            <SectionLabel className="px-4">{t`Public setups`}</SectionLabel>
          </View>
        )
      }
      ListEmptyComponent={
        <NoRows query={pages}>
          <EmptyState
            title={t`No public setups`}
            message={
              trader?.id === account.userId
                ? t`Your trades stay private unless you make one public.`
                : t`Any that this trader makes public will appear here.`
            }
          />
        </NoRows>
      }
      {...list}
    />
  );
}

function Identity({ account, trader }: { account: DeviceAccount; trader: TraderPage['trader'] }) {
  const { t } = useLingui();
  return (
    <View className="items-center gap-3 pb-3 pt-1">
      <Avatar handle={trader.handle} large />
      <OneLineText variant="figure">{`@${trader.handle}`}</OneLineText>
      {trader.id === account.userId ? (
        <Text tone="muted" className="text-center">{t`This is all that other traders can see of you.`}</Text>
      ) : (
        <FollowButton account={account} trader={trader} isFollowing={trader.following} className="min-w-40" />
      )}
    </View>
  );
}
