import { accountState, startAccounts } from '@/api/current-account';
import { watchConnection } from '@/api/online';
import { startQueryCache } from '@/api/query-provider';
import { watchStorageSafety } from '@/platform/storage-safety';
import { lastOpenName, openFirstJournal } from '@/storage/current-journal';
import { migrateFromRelease1 } from './release-1';

let starting: Promise<void> | null = null;

async function start(): Promise<void> {
  const safetyKnown = watchStorageSafety();
  await migrateFromRelease1();
  await openFirstJournal(accountState.get().account?.journalName ?? (await lastOpenName()));
  watchConnection();
  await Promise.all([startQueryCache(), startAccounts(), safetyKnown]);
}

/** Migrates, and then opens storage and sync, once. Rejects if storage refuses; it may then be called again. */
export function startApp(): Promise<void> {
  starting ??= start().catch((error: unknown) => {
    starting = null;
    throw error;
  });
  return starting;
}
