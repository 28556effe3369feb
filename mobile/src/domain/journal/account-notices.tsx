import { useLingui } from '@lingui/react/macro';
import { hasCode } from '@/api/api-error';
import { journalOwner, serverWasRestored, useAccount, useSyncFailure } from '@/api/current-account';
import { Banner, storeOrWarn } from '@/components';
import { usePreference } from '@/storage/preferences';
import { ownerName } from './owner-name';

/** With nobody signed in, says whose the open journal is, so that the next person does not take it for theirs. */
export function OwnerNotice({ lasting }: { lasting: boolean }) {
  const { t } = useLingui();
  const account = useAccount();
  const owner = usePreference(journalOwner);
  if (account || !owner) return null;
  const name = ownerName(owner);
  const whose = name
    ? t`This journal belongs to ${name}.`
    : t`This journal belongs to an account that is signed out.`;
  return (
    <Banner
      kind="neutral"
      icon="person"
      testID="journal-owner"
      message={lasting ? t`${whose} The next sign-in asks where trades made meanwhile should go.` : whose}
    />
  );
}

/** Says which side to update, when the app and the server can no longer talk. */
export function VersionNotice() {
  const { t } = useLingui();
  const failure = useSyncFailure();
  if (!hasCode(failure, 'app_outdated', 'server_outdated')) return null;
  const isApp = failure.code === 'app_outdated';
  return (
    <Banner
      kind="warning"
      icon="update"
      testID="version-mismatch"
      title={isApp ? t`Update the app to sync` : t`The server needs an update`}
      message={
        isApp
          ? t`The server is newer than this app. Your changes are kept on this device until then.`
          : t`It is older than this app, so ask its operator to update it. Your changes are kept on this device until then.`
      }
    />
  );
}

export function RestoredNotice() {
  const { t } = useLingui();
  if (!usePreference(serverWasRestored)) return null;
  return (
    <Banner
      kind="info"
      icon="server"
      testID="server-restored"
      title={t`Your setups are now private`}
      message={t`The server went back to earlier data, so this device sends its journal again. Publish again any setup that should be public.`}
      action={{ label: t`Dismiss`, onPress: () => storeOrWarn(serverWasRestored.reset) }}
    />
  );
}
