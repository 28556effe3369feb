import { buildSync } from 'esbuild';
import type { BrowserContext } from 'playwright-core';
import { fromRoot } from '../../scripts/lib/shell.mjs';

let seeder: string | undefined;

/** Puts a backup's trades and settings on a device, as Import would, but with no screen. */
export async function seedJournal(context: BrowserContext, backupText: string): Promise<void> {
  seeder ??= buildSync({
    entryPoints: [fromRoot('e2e/support/seed-in-page.ts')],
    bundle: true,
    globalName: 'seeder',
    write: false,
  }).outputFiles[0]!.text;

  // Any document of the app's origin reaches its storage.
  const page = await context.newPage();
  await page.route('**/seeding', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/seeding');
  await page.addScriptTag({ content: seeder });
  await page.evaluate(`seeder.seed(${JSON.stringify(backupText)})`);
  await page.close();
}
