// Runs in the browser, bundled by seed.ts. It writes through the app's own storage code.
import { readBackup } from '@journal/core';
import { openKeyValueStore } from '@/platform/key-value-store.web';
import { importTrades, Journal } from '@/storage/journal';
import { settingEntries } from '@/storage/stored-settings';

export async function seed(backupText: string): Promise<void> {
  const { settings, logs } = readBackup(backupText);
  if (settings.theme) localStorage.setItem('preferences\\theme', JSON.stringify(settings.theme));
  const clock = { now: () => new Date().toISOString(), newId: () => crypto.randomUUID() };
  const journal = new Journal(openKeyValueStore('journal'), clock);
  await journal.sharedValues.setAll(settingEntries(settings, settings.currency ?? 'USD'));
  await importTrades(journal, logs);
}
