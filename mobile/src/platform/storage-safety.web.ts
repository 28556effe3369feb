import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { StorageSafety } from './storage-safety-types';

type InstallOffer = Event & { prompt: () => Promise<unknown> };

const safety = createStore<StorageSafety>(() => ({ risk: 'none', isInstalled: false, install: null }));
let hasAskedToPersist = false;

// A page that is not served over HTTPS has no `navigator.storage`, and can never be persistent.
async function checkRisk(): Promise<void> {
  const isPersistent = await navigator.storage?.persisted().catch(() => false);
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  const isErasedWhenIdle = navigator.vendor.startsWith('Apple') && !isInstalled;
  safety.setState({ risk: isPersistent ? 'none' : isErasedWhenIdle ? 'idleWeek' : 'lowDisk', isInstalled });
}

/** Without this a browser may evict the journal when the disk runs low. */
export function askToPersist(): void {
  if (hasAskedToPersist) return;
  hasAskedToPersist = true;
  void navigator.storage?.persist().then(checkRisk, checkRisk);
}

export function useStorageSafety(): StorageSafety {
  return useStore(safety);
}

/** Resolves once the risk is known, so that nothing that depends on it moves the first screen. */
export function watchStorageSafety(): Promise<void> {
  window.addEventListener('beforeinstallprompt', (offer) => {
    // An offer can be shown only once.
    const install = () => (offer as InstallOffer).prompt().finally(() => safety.setState({ install: null }));
    safety.setState({ install });
  });
  window.addEventListener('appinstalled', () => {
    hasAskedToPersist = false;
    askToPersist();
  });
  return checkRisk();
}
