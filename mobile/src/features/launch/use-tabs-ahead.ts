import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { useResultsAhead } from '@/domain/figures/use-results-ahead';
import { useJournal } from '@/storage/current-journal';

/** The two that take longer to draw than a tap may. */
const SLOW_TABS = ['history', 'dashboard'];
/** How long the journal must have been still, which it is not during a large sync. */
const PAUSE_MS = 700;

/** The tabs to draw before they are opened. They come one at a time, and never under a screen that is typed in. */
export function useTabsAhead(): string[] {
  const hasResults = useResultsAhead();
  const { state } = useJournal();
  const isFocused = useIsFocused();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!hasResults || !isFocused || count === SLOW_TABS.length) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const wait = () => {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setCount(count + 1)), PAUSE_MS);
    };
    wait();
    const unsubscribe = state.subscribe(wait);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [count, hasResults, isFocused, state]);
  return SLOW_TABS.slice(0, count);
}
