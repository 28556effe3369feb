import {
  type FeedPage,
  type FeedScope,
  type PublicSetup,
  type TraderPage,
  feedPageSchema,
  traderPageSchema,
} from '@journal/core';
import { type InfiniteData, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import type { DeviceAccount } from '@/api/account/account-state';
import type { ApiRequest } from '@/api/client';
import { accountQueryKey, accounts } from '@/api/current-account';
import { queryClient } from '@/api/query-provider';

export type SetupPages<Page extends FeedPage = FeedPage> = UseInfiniteQueryResult<InfiniteData<Page>>;

function useSetupPages<Page extends FeedPage>(
  queryKey: string[],
  { query, ...request }: Pick<ApiRequest<Page>, 'path' | 'query' | 'reply'>,
): SetupPages<Page> {
  const pages = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      accounts.call({ ...request, method: 'GET', query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
  });
  // A visited tab stays mounted, so coming back to it would otherwise show setups that have been withdrawn.
  const { refetch } = pages;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return pages;
}

export function useFeed(account: DeviceAccount, scope: FeedScope): SetupPages {
  const key = [...accountQueryKey(account), 'feed', scope];
  return useSetupPages(key, { path: '/feed', query: { scope }, reply: feedPageSchema });
}

const traderKey = (account: DeviceAccount, handle: string): string[] => [
  ...accountQueryKey(account),
  'trader',
  handle.toLowerCase(),
];

export function useTrader(account: DeviceAccount, handle: string): SetupPages<TraderPage> {
  const path = `/traders/${encodeURIComponent(handle)}` as const;
  return useSetupPages(traderKey(account, handle), { path, reply: traderPageSchema });
}

export async function setFollowing(
  account: DeviceAccount,
  handle: string,
  following: boolean,
): Promise<void> {
  const path = `/follows/${encodeURIComponent(handle)}` as const;
  await accounts.call({ method: following ? 'POST' : 'DELETE', path, reply: z.unknown() });
  const queryKey = traderKey(account, handle);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<TraderPage>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, trader: { ...page.trader, following } })),
      },
  );
}

export const setupKey = ({ authorId, tradeId }: PublicSetup): string => `${authorId} ${tradeId}`;

/** Each setup once, though one may move between pages while they are read. */
export function setupsIn(pages: readonly FeedPage[] = []): PublicSetup[] {
  return [
    ...new Map(pages.flatMap(({ setups }) => setups).map((setup) => [setupKey(setup), setup])).values(),
  ];
}
