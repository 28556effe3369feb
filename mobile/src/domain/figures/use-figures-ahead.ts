import { useEffect } from 'react';
import { useJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { prepareResults } from './closed-results';
import { choicesNow, periodFiguresOf } from './period-figures';

// Long enough for the change that the user made to be drawn first.
const PREPARE_AFTER_MS = 300;

function keepPrepared({ state }: Journal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWatching = true;
  let hasFigures = false;
  const prepare = async (): Promise<void> => {
    const { loaded, finished, open } = state.getState();
    if (loaded !== 'everything') return;
    const results = await prepareResults(
      finished,
      () => isWatching && state.getState().finished === finished,
    );
    // Figures cannot be sliced, so working them out after every close would stall whatever the user does next.
    if (!results || hasFigures) return;
    hasFigures = true;
    periodFiguresOf(results, open, choicesNow());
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

/** Has the results ready before History or the Dashboard is opened, which would otherwise wait for them all. */
export function useFiguresAhead(): void {
  const journal = useJournal();
  useEffect(() => keepPrepared(journal), [journal]);
}
