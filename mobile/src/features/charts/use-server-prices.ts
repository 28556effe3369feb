import { type ChartReply, type Trade, chartReplyReader } from '@journal/core';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/api-error';
import { callServer, useServerUrl } from '@/api/server';
import { LONGEST_RANGE } from './chart-ranges';

const CHARTS = ['chart'] as const;
const MAX_CACHED_CHARTS = 60;
const FRESH_FOR_MS = 15 * 60_000;

function forgetOldestCharts(client: QueryClient): void {
  const cache = client.getQueryCache();
  const idle = cache.findAll({ queryKey: CHARTS, type: 'inactive' });
  idle.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of idle.slice(MAX_CACHED_CHARTS - 1)) cache.remove(query);
}

export interface ServerPrices {
  /** Cached data outranks an error, so both may be set. */
  chart: ChartReply | undefined;
  error: Error | null;
  isLoading: boolean;
  retry: () => Promise<unknown>;
}

/** The spec's ChartCache is this query's share of the persisted cache. The call carries no token. */
export function useServerPrices({ ticker, assetClass }: Pick<Trade, 'ticker' | 'assetClass'>): ServerPrices {
  const client = useQueryClient();
  const server = useServerUrl();
  const { data, error, isLoading, refetch } = useQuery<ChartReply>({
    queryKey: [...CHARTS, server, assetClass, ticker],
    // Made-up prices are asked for again at once, so that they never outstay the demo.
    staleTime: ({ state }) => (state.data?.sample ? 0 : FRESH_FOR_MS),
    enabled: server !== null,
    queryFn: async ({ signal }) => {
      const query = { ticker, assetClass, days: LONGEST_RANGE };
      const reply = await callServer({
        method: 'GET',
        path: '/charts',
        query,
        reply: chartReplyReader,
        signal,
      });
      forgetOldestCharts(client);
      return reply;
    },
  });
  const isDisowned = data?.sample && error instanceof ApiError && error.details.status === 404;
  return { chart: isDisowned ? undefined : data, error, isLoading, retry: refetch };
}
