import type { PublicSetup } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { hasCode } from '@/api/api-error';
import { wordApiError } from '@/api/error-words';
import { useOnline } from '@/api/online';
import { Banner, EmptyState, Loading } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { type SetupPages, setupKey, setupsIn } from './queries';
import { SetupCard } from './setup-card';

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
    ListFooterComponent: pages.isFetchingNextPage ? <Loading /> : null,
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

interface NoRowsProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'refetch'>;
  children: ReactElement;
}

/** In place of rows: a spinner, why nothing loaded, or the list's own empty state. */
export function NoRows({ query, children }: NoRowsProps) {
  const { t } = useLingui();
  if (query.data) return children;
  if (!query.error) return <Loading />;
  const isOffline = hasCode(query.error, 'offline', 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={isOffline ? t`Offline` : t`This could not be loaded`}
      message={wordApiError(query.error)}
      action={{ label: t`Try again`, variant: 'tinted', onPress: () => query.refetch() }}
    />
  );
}
