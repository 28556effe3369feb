import type { DehydratedState } from '@tanstack/react-query';
import { z } from 'zod';
import { parseStored } from '@/storage/parse-stored';

/** The cache is read at launch, which a larger one would slow. */
export const MAX_CACHE_CHARACTERS = 1_500_000;

const querySchema = z.object({ queryKey: z.array(z.unknown()), queryHash: z.string(), state: z.object({}) });
const storedSchema = z.object({
  appVersion: z.string(),
  queries: z.array(
    z.custom<DehydratedState['queries'][number]>((query) => querySchema.safeParse(query).success),
  ),
});

/** Keeps the newest replies that fit. A failed refresh is forgotten, and its data kept. */
export function serializeCache(state: DehydratedState, appVersion: string): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = [...state.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      promise: undefined,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ appVersion, queries });
}

/** Replies were checked against the schemas of the version that cached them, so another's are dropped. */
export function deserializeCache(text: string | undefined, appVersion: string): Partial<DehydratedState> {
  const stored = storedSchema.safeParse(parseStored(text)).data;
  return { queries: stored?.appVersion === appVersion ? stored.queries : [] };
}
