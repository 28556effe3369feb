import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DeviceAccount } from '@/api/account/account-state';
import { useSyncingAccount } from '@/api/current-account';
import { LongList, RowGap, Screen, goBack } from '@/components';
import { type NeedsSync, SyncExplainer } from './sync-explainer';

export const backToFeed = (): void => goBack('/feed');

interface ListScreenProps extends NeedsSync {
  title: string;
  testID: string;
  /** Brings its own list. */
  children: (account: DeviceAccount) => ReactNode;
}

/** A screen behind the Feed, which like the Feed needs sync on. */
export function ListScreen({ onTurnOnSync, children, ...screen }: ListScreenProps) {
  const account = useSyncingAccount();
  return (
    <Screen {...screen} scroll={!account} onBack={backToFeed}>
      {account ? children(account) : <SyncExplainer onTurnOnSync={onTurnOnSync} />}
    </Screen>
  );
}

export function CardList<Item>(list: FlashListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <LongList
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: bottom + 24 }}
      ItemSeparatorComponent={RowGap}
      {...list}
    />
  );
}
