import { router } from 'expo-router';
import { accounts } from '@/api/current-account';
import { storeOrWarn } from '@/components';

/** Opens Sign-in, unless this device is signed in already. */
export function turnSyncOn(): void {
  if (accounts.account && !accounts.account.expired) void storeOrWarn(() => accounts.turnSyncOn());
  else router.navigate('/sign-in');
}
