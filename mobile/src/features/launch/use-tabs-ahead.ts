import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { useResultsAhead } from '@/domain/figures/use-results-ahead';

/** The two that take longer to draw than a tap may. */
const SLOW_TABS = ['history', 'dashboard'];
/** Leaves frames between one tab and the next. */
const PAUSE_MS = 300;

/** The tabs to draw before they are opened. They come one at a time, and never under a screen that is typed in. */
export function useTabsAhead(): string[] {
  const hasResults = useResultsAhead();
  const isFocused = useIsFocused();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!hasResults || !isFocused || count === SLOW_TABS.length) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, hasResults, isFocused]);
  return SLOW_TABS.slice(0, count);
}
