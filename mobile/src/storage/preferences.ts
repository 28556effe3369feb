import { useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';
import { createStore } from 'zustand';
import { onPreferenceChangedElsewhere } from '@/platform/other-tabs';

/** Small values that are read at once, before the first frame. In a browser MMKV is localStorage. */
export const preferenceStorage = createMMKV({ id: 'preferences', recoveryStrategy: 'recover-on-error' });

export interface Preference<Value> {
  get: () => Value;
  /** Stores the value before anything shows it. Throws, and changes nothing, if it cannot be stored. */
  set: (value: Value) => void;
  reset: () => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

const reloaders = new Set<() => void>();
onPreferenceChangedElsewhere(() => reloaders.forEach((reload) => reload()));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Declares a remembered value. What is stored is validated; anything else reads as `initial`. */
export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): Preference<Value> {
  let storedText = preferenceStorage.getString(key);
  const read = (): Value =>
    storedText === undefined ? initial : schema.catch(initial).parse(parseJson(storedText));
  const store = createStore(() => ({ value: read() }));

  const reload = (): void => {
    const text = preferenceStorage.getString(key);
    if (text === storedText) return;
    storedText = text;
    store.setState({ value: read() });
  };
  reloaders.add(reload);

  return {
    get: () => store.getState().value,
    set: (value) => {
      const text = JSON.stringify(value);
      preferenceStorage.set(key, text);
      storedText = text;
      store.setState({ value });
    },
    reset: () => {
      preferenceStorage.remove(key);
      reload();
    },
    subscribe: (listener) => store.subscribe((state) => listener(state.value)),
  };
}

export function usePreference<Value>(preference: Preference<Value>): Value {
  return useSyncExternalStore(preference.subscribe, preference.get);
}

export function clearPreferences(): void {
  preferenceStorage.clearAll();
  reloaders.forEach((reload) => reload());
}
