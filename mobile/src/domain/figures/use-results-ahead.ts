import { useEffect, useState } from 'react';
import { useJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { prepareResults } from './closed-results';

// Long enough for the change that the user made to be drawn first.
const PREPARE_AFTER_MS = 300;

function keepPrepared({ state }: Journal, onPrepared: (count: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWatching = true;
  const prepare = async (): Promise<void> => {
    const { loaded, finished } = state.getState();
    if (loaded !== 'everything') return;
    const results = await prepareResults(
      finished,
      () => isWatching && state.getState().finished === finished,
    );
    if (results) onPrepared(results.length);
  };
  const prepareSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void prepare(), PREPARE_AFTER_MS);
  };
  prepareSoon();
  const unsubscribe = state.subscribe((now, before) => {
    if (now.finished !== before.finished || now.loaded !== before.loaded) prepareSoon();
  });
  return () => {
    isWatching = false;
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Has the results ready before History or the Dashboard is opened, which would otherwise wait for them all.
 * True once there are some.
 */
export function useResultsAhead(): boolean {
  const journal = useJournal();
  const [hasResults, setHasResults] = useState(false);
  useEffect(() => keepPrepared(journal, (count) => setHasResults(count > 0)), [journal]);
  return hasResults;
}
