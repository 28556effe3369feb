import { type Day, dayAt, dayStart } from '@journal/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// A timer stands still while the device sleeps, and knows nothing of a change of clock or zone.
const LONGEST_WAIT_MS = 60_000;

const today = (): Day => dayAt(Date.now());

function watchDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    const untilMidnight = dayStart(today() + 1) - Date.now();
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      Math.min(LONGEST_WAIT_MS, untilMidnight),
    );
  };
  wait();
  const appState = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The device's date. It moves on at midnight, and when the app comes back to the front. */
export function useToday(): Day {
  return useSyncExternalStore(watchDate, today);
}
