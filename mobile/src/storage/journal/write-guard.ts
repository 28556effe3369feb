import type { KeyValueStore, KeyWrite } from '@/platform/key-value';
import { META_PREFIX } from './keys';

/** Sees a meta value as it stands at the moment of a write, and stops the write by throwing. */
export interface WriteGuard {
  meta: string;
  check: (value: string | undefined) => void;
}

export function updateGuarded(
  store: KeyValueStore,
  keys: readonly string[],
  guard: WriteGuard | undefined,
  change: (texts: (string | undefined)[]) => KeyWrite[],
): Promise<void> {
  return store.update(guard ? [...keys, META_PREFIX + guard.meta] : keys, (texts) => {
    guard?.check(texts[keys.length]);
    return change(texts);
  });
}
