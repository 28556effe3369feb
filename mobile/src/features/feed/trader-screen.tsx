import type { TraderPage } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DeviceAccount } from '@/api/account/account-state';
import { hasCode } from '@/api/api-error';
import { useSyncingAccount } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import {
  Button,
  EmptyState,
  OneLineText,
  RowGap,
  Screen,
  SectionLabel,
  goBack,
  toast,
  ListCell,
} from '@/components';
import { Avatar } from './avatar';
import { setFollowing, useTrader } from './queries';
import { NoSetups, StaleBanner, useSetupList } from './setup-list';
import { type NeedsSync, SyncExplainer } from './sync-explainer';

const leave = () => goBack('/feed');

export function TraderScreen({ handle, onTurnOnSync }: NeedsSync & { handle: string }) {
  const { t } = useLingui();
  const account = useSyncingAccount();
  return (
    <Screen title={t`Trader`} testID="trader-screen" scroll={!account} onBack={leave}>
      {account ? (
        <Profile key={account.sessionId} account={account} handle={handle} />
      ) : (
        <SyncExplainer onTurnOnSync={onTurnOnSync} />
      )}
    </Screen>
  );
}

function Profile({ account, handle }: { account: DeviceAccount; handle: string }) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const pages = useTrader(account, handle);
  const list = useSetupList(pages, { showsAuthor: false });
  const trader = pages.data?.pages[0]?.trader;

  if (hasCode(pages.error, 'not_found', 'invalid_request')) {
    return (
      <EmptyState
        icon="person"
        title={t`No trader has this handle`}
        message={t`They may have changed it, or deleted their account.`}
        action={{ label: t`Go back`, variant: 'tinted', onPress: leave }}
      />
    );
  }
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
      ItemSeparatorComponent={RowGap}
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
        <NoSetups pages={pages}>
          <EmptyState
            title={t`No public setups`}
            message={t`Any that this trader makes public will appear here.`}
          />
        </NoSetups>
      }
      {...list}
    />
  );
}

function Identity({ account, trader }: { account: DeviceAccount; trader: TraderPage['trader'] }) {
  const { t } = useLingui();
  const { id, handle, following } = trader;
  const toggleFollow = () =>
    setFollowing(account, handle, !following).catch((error) =>
      toast({ kind: 'error', message: wordApiError(error) }),
    );
  return (
    <View className="items-center gap-3 py-3">
      <Avatar handle={handle} large />
      <OneLineText variant="figure">{`@${handle}`}</OneLineText>
      {id !== account.userId && (
        <Button
          size="small"
          className="min-w-40"
          variant={following ? 'secondary' : 'primary'}
          label={following ? t`Unfollow` : t`Follow`}
          onPress={toggleFollow}
        />
      )}
    </View>
  );
}
