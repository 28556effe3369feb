import type { StorageSafety } from './storage-safety-types';

const SAFE: StorageSafety = { risk: 'none', isInstalled: true, install: null };

/** A phone keeps an app's files until the app is removed. */
export function useStorageSafety(): StorageSafety {
  return SAFE;
}

export async function watchStorageSafety(): Promise<void> {}
