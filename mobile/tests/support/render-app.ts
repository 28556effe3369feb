import path from 'node:path';
import { readBackup } from '@journal/core';
import { act, configure, renderRouter } from 'expo-router/testing-library';
import { startApp } from '@/features/launch/start-app';
import { currentJournal, deleteAllLocalData } from '@/storage/current-journal';
import { importTrades } from '@/storage/journal';
import { changeSettings } from '@/storage/settings';

configure({ asyncUtilTimeout: 10_000 });

async function replaceJournal(backupText: string) {
  const { settings, logs } = readBackup(backupText);
  // Storage pauses between pages on a timer.
  jest.useRealTimers();
  await startApp();
  await deleteAllLocalData();
  await changeSettings(settings);
  await importTrades(currentJournal(), logs);
}

/**
 * Renders the real app at a route. It turns on Jest's fake timers, which `findBy…` and `waitFor` advance.
 * What a test stores stays for the next in its file, unless that one passes a backup's text as `journal`.
 */
export async function renderApp(initialUrl = '/', { journal }: { journal?: string } = {}) {
  if (journal) await replaceJournal(journal);
  const app = renderRouter(path.join(__dirname, '../../src/app'), { initialUrl });
  await act(async () => {});
  return app;
}
