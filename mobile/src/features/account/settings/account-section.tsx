import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { type DeviceAccount, isSyncOn } from '@/api/account/account-state';
import { journalsKeptApart } from '@/api/account/journal-ownership';
import { accountQueryKey, accounts, useAccount } from '@/api/current-account';
import { Group, GroupRow, SwitchRow, storeOrWarn, toast } from '@/components';
import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { SettingRow } from '@/domain/settings/setting-rows';
import { switchJournal, useJournal } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';
import { askForPasskey, wordPasskeyError } from '../passkey';
import { AddEmailOffer } from '../sign-in/add-email';
import { WithdrawalNotice } from '../withdrawal-notice';
import { HandleSheet } from './handle-sheet';
import { askToDeleteAccount, askToSignOut, askToTurnSyncOff, orSayWhy } from './leaving';
import { RefusedNotice, StatusRow } from './status-row';

export function AccountSection() {
  const { t } = useLingui();
  const account = useAccount();
  const isOn = isSyncOn(account);
  const footnote = account?.expired
    ? t`Your session has ended. Turn sync on to sign in again.`
    : isOn
      ? t`Trades, sizing settings and templates sync. Trades stay private unless you make one public.`
      : t`Optional. Sync keeps your trades on every device, and lets you share setups and follow traders.`;
  return (
    <>
      <Group label={t`Sync`} footnote={footnote}>
        <SwitchRow
          className="px-4"
          label={t`Sync`}
          testID="sync-switch"
          value={isOn}
          onChange={(turnsOn) => (turnsOn ? turnSyncOn() : void orSayWhy(askToTurnSyncOff()))}
        />
        {isOn && <StatusRow />}
      </Group>
      <WithdrawalNotice />
      {account && !account.email && !account.expired && <AddEmailOffer serverUrl={account.serverUrl} />}
      {isOn && <RefusedNotice />}
      {account ? <AccountRows account={account} /> : <KeptApart />}
    </>
  );
}

function AccountRows({ account }: { account: DeviceAccount }) {
  const { t } = useLingui();
  const { serverUrl, handle, email, passkeyCount, expired } = account;
  // Another device may have changed the handle or added a passkey.
  useQuery({
    queryKey: [...accountQueryKey(account), 'profile'],
    queryFn: () => accounts.updateProfile({ method: 'GET', path: '/account' }).then(() => null),
    enabled: isSyncOn(account),
    meta: { persist: false },
  });

  async function addPasskey() {
    const body = await askForPasskey(serverUrl, { mode: 'add', login_hint: handle });
    if (!body) return;
    await accounts.updateProfile({ method: 'POST', path: '/account/passkeys', body });
    toast(t`Passkey added`);
  }

  const server = serverUrl.replace(/^https?:\/\//, '');
  return (
    <Group label={t`Account`} footnote={email ? t`${email} on ${server}` : t`On ${server}`}>
      {!expired && (
        <SettingRow icon="handle" label={t`Public handle`} value={`@${handle}`} sheet={HandleSheet} />
      )}
      {!expired && (
        <GroupRow
          icon="passkey"
          label={t`Add a passkey`}
          value={passkeyCount > 0 ? t`${passkeyCount} added` : undefined}
          onPress={() =>
            addPasskey().catch((error) => toast({ kind: 'error', message: wordPasskeyError(error) }))
          }
        />
      )}
      <GroupRow icon="signOut" label={t`Sign out`} onPress={() => orSayWhy(askToSignOut())} />
      {!expired && (
        <GroupRow
          destructive
          icon="cancel"
          label={t`Delete account`}
          onPress={() => orSayWhy(askToDeleteAccount())}
        />
      )}
    </Group>
  );
}

/** The way back to trades that did not join an account. */
function KeptApart() {
  const { t } = useLingui();
  const journal = useJournal();
  const wipes = useJournalState(() => journal.generation);
  const [others, setOthers] = useState<{ name: string; count: number }[]>([]);
  useEffect(() => {
    void journalsKeptApart(accounts.device).then(setOthers, () => setOthers([]));
  }, [journal, wipes]);

  if (others.length === 0) return null;
  return (
    <Group
      footnote={t`The journal that is open now stays on this device too. An account’s opens when you sign in to it.`}
    >
      {others.map(({ name, count }) => (
        <GroupRow
          key={name}
          icon="swap"
          label={t`Open the trades kept apart`}
          value={t`${plural(count, { one: '# trade', other: '# trades' })}`}
          onPress={async () => {
            if (await storeOrWarn(() => switchJournal(name))) router.navigate('/');
          }}
        />
      ))}
    </Group>
  );
}
