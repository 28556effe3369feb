import type { PublicSetup } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { hasCode } from '@/api/api-error';
import { wordApiError } from '@/api/error-words';
import { useOnline } from '@/api/online';
import { Banner, EmptyState, useColors } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { type SetupPages, setupKey, setupsIn } from './queries';
import { SetupCard } from './setup-card';

function Spinner() {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={t`Loading setups`} color={useColors().muted} className="py-10" />;
}

/** What a list of setups needs for its rows, paging and pull to refresh. */
export function useSetupList(pages: SetupPages, { showsAuthor }: { showsAuthor: boolean }) {
  const [isPulled, setPulled] = useState(false);
  return {
    data: setupsIn(pages.data?.pages),
    keyExtractor: setupKey,
    renderItem: ({ item }) => <SetupCard setup={item} showsAuthor={showsAuthor} />,
    onEndReached() {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
    ListFooterComponent: pages.isFetchingNextPage ? <Spinner /> : null,
    refreshing: isPulled,
    onRefresh() {
      setPulled(true);
      void pages.refetch().finally(() => setPulled(false));
    },
  } satisfies FlashListProps<PublicSetup>;
}

/** Over cached setups that cannot be refreshed. */
export function StaleBanner({ pages }: { pages: SetupPages }) {
  const { t } = useLingui();
  const format = useFormat();
  const isOnline = useOnline();
  if (!pages.data || (isOnline && !pages.error)) return null;
  const isOffline = !pages.error || hasCode(pages.error, 'offline', 'unreachable');
  const savedAt = format.dateTime(pages.dataUpdatedAt);
  return (
    <Banner
      kind="warning"
      icon={isOffline ? 'offline' : 'warning'}
      testID="feed-stale"
      title={isOffline ? t`Offline` : wordApiError(pages.error)}
      message={t`Showing setups as of ${savedAt}. Clone still works.`}
    />
  );
}

/** In place of rows: a spinner, why nothing loaded, or the list's own empty state. */
export function NoSetups({ pages, children }: { pages: SetupPages; children: ReactElement }) {
  const { t } = useLingui();
  if (pages.data) return children;
  if (!pages.error) return <Spinner />;
  const isOffline = hasCode(pages.error, 'offline', 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={isOffline ? t`Offline` : t`Setups could not be loaded`}
      message={wordApiError(pages.error)}
      action={{ label: t`Try again`, variant: 'tinted', onPress: () => pages.refetch() }}
    />
  );
}
