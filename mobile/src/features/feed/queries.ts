import {
  type FeedPage,
  type FeedScope,
  type FollowList,
  type PublicSetup,
  followListReader,
  type TraderPage,
  feedPageReader,
  traderPageReader,
} from '@journal/core';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import type { DeviceAccount } from '@/api/account/account-state';
import type { ApiRequest } from '@/api/client';
import { accountQueryKey, accounts } from '@/api/current-account';
import { queryClient } from '@/api/query-provider';

export type SetupPages<Page extends FeedPage = FeedPage> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** A visited screen stays mounted, so coming back to it would otherwise show what has since been withdrawn. */
function useRefetchOnReturn({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}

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
  useRefetchOnReturn(pages);
  return pages;
}

export function useFeed(account: DeviceAccount, scope: FeedScope): SetupPages {
  const key = [...accountQueryKey(account), 'feed', scope];
  return useSetupPages(key, { path: '/feed', query: { scope }, reply: feedPageReader });
}

/** A link from outside the app has only a handle, which may since have changed or passed to someone else. */
export interface TraderName {
  handle: string;
  id?: string;
}

export const openTrader = ({ handle, id }: Required<TraderName>): void =>
  router.push({ pathname: '/trader/[handle]', params: { handle, id } });

const segmentOf = ({ handle, id }: TraderName): string =>
  id ? `by-id/${encodeURIComponent(id)}` : encodeURIComponent(handle.toLowerCase());

const tradersKey = (account: DeviceAccount): string[] => [...accountQueryKey(account), 'trader'];

export function useTrader(account: DeviceAccount, name: TraderName): SetupPages<TraderPage> {
  const segment = segmentOf(name);
  return useSetupPages([...tradersKey(account), segment], {
    path: `/traders/${segment}`,
    reply: traderPageReader,
  });
}

export function useFollowList(account: DeviceAccount): UseQueryResult<FollowList> {
  const list = useQuery({
    queryKey: [...accountQueryKey(account), 'follows'],
    queryFn: ({ signal }) =>
      accounts.call({ method: 'GET', path: '/follows', reply: followListReader, signal }),
  });
  useRefetchOnReturn(list);
  return list;
}

export async function setFollowing(
  account: DeviceAccount,
  trader: Required<TraderName>,
  following: boolean,
): Promise<void> {
  const path = `/follows/${segmentOf(trader)}` as const;
  await accounts.call({ method: following ? 'POST' : 'DELETE', path, reply: z.unknown() });
  const profiles = { queryKey: tradersKey(account) };
  // A reply that is on its way was made before this change, and would undo it on screen.
  await queryClient.cancelQueries(profiles);
  queryClient.setQueriesData<InfiniteData<TraderPage>>(profiles, (data) =>
    data?.pages[0]?.trader.id === trader.id
      ? { ...data, pages: data.pages.map((page) => ({ ...page, trader: { ...page.trader, following } })) }
      : undefined,
  );
}

export const setupKey = ({ authorId, tradeId }: PublicSetup): string => `${authorId} ${tradeId}`;

/** Each setup once, though one may move between pages while they are read. */
export function setupsIn(pages: readonly FeedPage[] = []): PublicSetup[] {
  return [
    ...new Map(pages.flatMap(({ setups }) => setups).map((setup) => [setupKey(setup), setup])).values(),
  ];
}
