import { type ChartPoint, type Trade, chartReplySchema, lastDays } from '@journal/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useJournal, useJournalName } from '@/storage/current-journal';
import { LONGEST_RANGE } from './chart-ranges';

export interface FilePrices {
  /** Null where the user has loaded none, and undefined until that is known. */
  points: ChartPoint[] | null | undefined;
  /** Null removes them. Rejects, and changes nothing, if they cannot be stored. */
  keep: (points: readonly ChartPoint[] | null) => Promise<void>;
}

/** The closes that the user loaded for a ticker. Every trade on it shows them, in place of the server's. */
export function useFilePrices({ ticker, assetClass }: Pick<Trade, 'ticker' | 'assetClass'>): FilePrices {
  const client = useQueryClient();
  const journal = useJournal();
  const name = `prices ${assetClass} ${ticker}`;
  const queryKey = ['file-prices', useJournalName(), name];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: async () => {
      const text = await journal.readMeta(name);
      return text ? chartReplySchema.shape.points.parse(JSON.parse(text)) : null;
    },
    // They are in the journal already, where no cache limit can drop them.
    meta: { persist: false },
  });
  return {
    points: isError ? null : data,
    async keep(points) {
      await journal.writeMeta(name, points && JSON.stringify(lastDays(points, LONGEST_RANGE)));
      await client.invalidateQueries({ queryKey });
    },
  };
}
