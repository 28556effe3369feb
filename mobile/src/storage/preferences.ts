import { useSyncExternalStore } from 'react';
import { type MMKV, createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';
import { onPreferenceChangedElsewhere } from '@/platform/other-tabs';
import { parseStored } from './parse-stored';

/** A remembered value that screens can follow. */
export interface Watchable<Value> {
  get: () => Value;
  subscribe: (listener: (value: Value) => void) => () => void;
}

export interface Preference<Value> extends Watchable<Value> {
  /** Stores the value before anything shows it. Throws, and changes nothing, if it cannot be stored. */
  set: (value: Value) => void;
  reset: () => void;
}

let storage: MMKV | undefined;
const reloaders = new Set<() => void>();
const reloadAll = (): void => reloaders.forEach((reload) => reload());

/** The device's own small values, which are read at once. In a browser MMKV is localStorage. */
export function preferenceStorage(): MMKV {
  if (!storage) {
    storage = createMMKV({ id: 'preferences', recoveryStrategy: 'recover-on-error' });
    onPreferenceChangedElsewhere(reloadAll);
  }
  return storage;
}

/**
 * Declares a value that belongs to the device, whoever uses it. What is stored is validated; anything else
 * reads as `initial`. What belongs to a person takes `defineJournalPreference`.
 */
export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): Preference<Value> {
  let held: { text: string | undefined; value: Value } | undefined;
  const listeners = new Set<(value: Value) => void>();

  const hold = (text: string | undefined, value: Value): void => {
    held = { text, value };
    listeners.forEach((listener) => listener(value));
  };
  const read = (text: string | undefined): Value =>
    text === undefined ? initial : schema.catch(initial).parse(parseStored(text));
  const reload = (): void => {
    const text = preferenceStorage().getString(key);
    if (text !== held?.text) hold(text, read(text));
  };
  reloaders.add(reload);

  return {
    get() {
      if (!held) {
        const text = preferenceStorage().getString(key);
        held = { text, value: read(text) };
      }
      return held.value;
    },
    set(value) {
      const text = JSON.stringify(value);
      preferenceStorage().set(key, text);
      hold(text, value);
    },
    reset() {
      preferenceStorage().remove(key);
      reload();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function usePreference<Value>(preference: Watchable<Value>): Value {
  return useSyncExternalStore(preference.subscribe, preference.get);
}

export function clearPreferences(): void {
  preferenceStorage().clearAll();
  reloadAll();
}
