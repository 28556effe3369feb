import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { reportSyncFailure } from '@/platform/crash-reports';
import { newId } from '@/platform/new-id';
import { secret } from '@/platform/secret';
import { currentJournalName, switchJournal } from '@/storage/current-journal';
import { createJournal, journalNamed, journalNames } from '@/storage/device-journals';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { definePreference, usePreference } from '@/storage/preferences';
import { type DeviceAccount, NO_ACCOUNTS, accountStateSchema, isSyncOn } from './account/account-state';
import { Accounts, RESTORED_KEY } from './account/accounts';
import { OWNER_KEY, ownerDetailsSchema } from './account/journal-ownership';
import { isOnline } from './online';
import { forgetQueries } from './query-provider';
import type { LoopStatus } from './sync/loop';

const ACCOUNT_QUERIES = 'account';

export const accountState = definePreference('account', accountStateSchema, NO_ACCOUNTS);

/** Who the open journal belongs to. Null where it is the device's own. */
export const journalOwner = defineJournalPreference(OWNER_KEY, ownerDetailsSchema.nullable(), null);

/** When the open journal last finished a round of sync. */
export const lastSyncedAt = defineJournalPreference('last-synced', z.iso.datetime().nullable(), null);

/** The server went back to earlier data, which made every setup private, and the user has yet to dismiss that. */
export const serverWasRestored = defineJournalPreference(RESTORED_KEY, z.boolean(), false);

export const accounts = new Accounts({
  state: accountState,
  secret,
  journals: {
    names: journalNames,
    create: createJournal,
    named: journalNamed,
    currentName: currentJournalName,
    switchTo: switchJournal,
  },
  network: { isOnline },
  isInForeground: () => focusManager.isFocused(),
  schedule(task, delayMs) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  newId,
  report: reportSyncFailure,
});

const lastFailure = createStore<{ error?: unknown }>(() => ({}));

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

/** Why the last round of sync failed. It stands while the next is tried, so that a notice does not blink. */
export function useSyncFailure(): unknown {
  return useStore(lastFailure, ({ error }) => error);
}

/** Starts the key of every query that is made with the token. Its data is forgotten when the session ends. */
export function accountQueryKey({ sessionId }: DeviceAccount): string[] {
  return [ACCOUNT_QUERIES, sessionId];
}

const cachingSession = (): string | null => (isSyncOn(accounts.account) ? accounts.account.sessionId : null);

/** The journal must be open. */
export function startAccounts(): Promise<void> {
  let cachedFor = cachingSession();
  accountState.subscribe(() => {
    if (cachedFor !== null && cachedFor !== cachingSession()) forgetQueries([ACCOUNT_QUERIES]);
    cachedFor = cachingSession();
  });
  accounts.status.subscribe((status) => {
    const { account } = accounts;
    if (status?.phase !== 'syncing')
      lastFailure.setState({ error: status?.phase === 'failed' ? status.error : undefined });
    if (status?.phase !== 'synced' || !isSyncOn(account)) return;
    // On a full disk the earlier time stands, which claims no more than is true.
    lastSyncedAt.setIn(journalNamed(account.journalName), new Date().toISOString()).catch(() => undefined);
  });
  // On losing the connection too, or the status would go on saying "Up to date".
  onlineManager.subscribe(() => void accounts.syncNow());
  focusManager.subscribe((isBack) => isBack && void accounts.syncNow());
  return accounts.start();
}
