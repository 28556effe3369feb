import { readFileSync } from 'node:fs';
import type { FileChooser, Locator, Page } from 'playwright-core';
import { button, byId, expectGone } from './support';

type IncomingFile = Parameters<FileChooser['setFiles']>[0];

export const textFile = (name: string, text: string): IncomingFile => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

/** Taps what opens the file picker, and chooses a file. */
export async function pickFile(
  page: Page,
  file: IncomingFile,
  opener: Locator = button(page, /^Import trades/),
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

export async function submitImport(page: Page): Promise<void> {
  await byId(page, 'import-submit').click();
  await expectGone(byId(page, 'import-screen'));
  await page.waitForURL(({ pathname }) => pathname !== '/import');
}

/** Taps what saves a file, and gives that file. */
export async function saved(page: Page, control: Locator): Promise<{ name: string; text: string }> {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}
