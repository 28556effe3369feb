import { type ChartReply, type Trade, chartReplySchema, lastDays } from '@journal/core';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/api-error';
import { callServer, useServerUrl } from '@/api/server';

export const CHART_RANGES = [30, 90, 365] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const CHARTS = ['chart'] as const;
const MAX_CACHED_CHARTS = 60;
const FRESH_FOR_MS = 15 * 60_000;

function forgetOldestCharts(client: QueryClient): void {
  const cache = client.getQueryCache();
  const idle = cache.findAll({ queryKey: CHARTS, type: 'inactive' });
  idle.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of idle.slice(MAX_CACHED_CHARTS - 1)) cache.remove(query);
}

export interface ChartState {
  /** Cached data outranks an error, so both may be set. */
  chart: ChartReply | undefined;
  error: Error | null;
  hasServer: boolean;
  retry: () => Promise<unknown>;
}

/** The spec's ChartCache is this query's share of the persisted cache. The call carries no token. */
export function useChart(
  { ticker, assetClass }: Pick<Trade, 'ticker' | 'assetClass'>,
  days: ChartRange,
): ChartState {
  const client = useQueryClient();
  const server = useServerUrl();
  const keyFor = (range: ChartRange) => [...CHARTS, server, assetClass, ticker, range];

  const { data, error, refetch } = useQuery<ChartReply>({
    queryKey: keyFor(days),
    // Made-up prices are asked for again at once, so that they never outstay the demo.
    staleTime: ({ state }) => (state.data?.sample ? 0 : FRESH_FOR_MS),
    enabled: server !== null,
    queryFn: async ({ signal }) => {
      const query = { ticker, assetClass, days };
      const reply = await callServer({
        method: 'GET',
        path: '/charts',
        query,
        reply: chartReplySchema,
        signal,
      });
      forgetOldestCharts(client);
      return reply;
    },
  });

  const longer = CHART_RANGES.filter((range) => range > days)
    .map((range) => client.getQueryData<ChartReply>(keyFor(range)))
    .find(Boolean);
  const cached = data ?? (longer && { ...longer, points: lastDays(longer.points, days) });
  const isDisowned = cached?.sample && error instanceof ApiError && error.details.status === 404;
  return { chart: isDisowned ? undefined : cached, error, hasServer: server !== null, retry: refetch };
}
