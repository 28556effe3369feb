// Runs in the browser, bundled by seed.ts. It writes through the app's own storage code.
import { defaultSettings, readBackup } from '@journal/core';
import { openKeyValueStore } from '@/platform/key-value-store.web';
import { importTrades, Journal } from '@/storage/journal';

export async function seed(backupText: string): Promise<void> {
  const { settings, logs } = readBackup(backupText);
  localStorage.setItem('preferences\\settings', JSON.stringify({ ...defaultSettings(null), ...settings }));
  const clock = { now: () => new Date().toISOString(), newId: () => crypto.randomUUID() };
  await importTrades(new Journal(openKeyValueStore('journal'), clock), logs);
}
