import { useSyncExternalStore } from 'react';
import { isAccountSizeChosen, settings } from '@/storage/settings';

/** False while the account size is a default that nobody chose, which is no reason to re-size a plan. */
export function useIsAccountSizeChosen(): boolean {
  return useSyncExternalStore(settings.subscribe, isAccountSizeChosen);
}
