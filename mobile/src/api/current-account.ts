import { focusManager, onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { reportSyncFailure } from '@/platform/crash-reports';
import { newId } from '@/platform/new-id';
import { secret } from '@/platform/secret';
import { currentJournalName, journalNamed, journalNames, switchJournal } from '@/storage/current-journal';
import { definePreference, usePreference } from '@/storage/preferences';
import { type DeviceAccount, NO_ACCOUNTS, accountStateSchema, isSyncOn } from './account/account-state';
import { Accounts } from './account/accounts';
import { isOnline } from './online';
import { forgetQueries } from './query-provider';
import type { LoopStatus } from './sync/loop';

const ACCOUNT_QUERIES = 'account';

const accountState = definePreference('accounts', accountStateSchema, NO_ACCOUNTS);

export const accounts = new Accounts({
  state: accountState,
  secret,
  journals: {
    names: journalNames,
    named: journalNamed,
    currentName: currentJournalName,
    switchTo: switchJournal,
  },
  network: { isOnline },
  schedule(task, delayMs) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  newId,
  report: reportSyncFailure,
});

export function useAccount(): DeviceAccount | null {
  return usePreference(accountState).account;
}

/** The account while its sync is on, which publishing and the Feed need. */
export function useSyncingAccount(): DeviceAccount | null {
  const account = useAccount();
  return isSyncOn(account) ? account : null;
}

export function useSyncStatus(): LoopStatus | null {
  return useStore(accounts.status);
}

/** Starts the key of every query that is made with the token. Its data is forgotten when the session ends. */
export function accountQueryKey({ sessionId }: DeviceAccount): string[] {
  return [ACCOUNT_QUERIES, sessionId];
}

const cachingSession = (): string | null => (isSyncOn(accounts.account) ? accounts.account.sessionId : null);

let cachedFor = cachingSession();
accountState.subscribe(() => {
  if (cachedFor !== null && cachedFor !== cachingSession()) forgetQueries([ACCOUNT_QUERIES]);
  cachedFor = cachingSession();
});

for (const manager of [onlineManager, focusManager]) {
  manager.subscribe((isBack) => {
    if (isBack) void accounts.syncNow();
  });
}

accounts.start();
