import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAccount, useSyncStatus } from '@/api/current-account';
import { Banner } from '@/components';
import { useSyncBacklog } from './use-sync-backlog';

/** Says so while setups that were made private here can still be seen by others. */
export function WithdrawalNotice() {
  const { t } = useLingui();
  const account = useAccount();
  const status = useSyncStatus();
  const count = useSyncBacklog().awaitingWithdrawal;
  if (count === 0 || (status && status.phase !== 'failed')) return null;
  return (
    <Banner
      kind="warning"
      icon="public"
      testID="still-public"
      title={t`${plural(count, { one: '# setup is', other: '# setups are' })} still public`}
      message={
        account && !account.expired
          ? t`Withdrawing will finish as soon as the server can be reached.`
          : t`Sign in again to finish withdrawing.`
      }
    />
  );
}
