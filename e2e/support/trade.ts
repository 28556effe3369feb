import { activate } from '@journal/core';
import { type TradeScript, backupOf, plannedTrade } from '@journal/core/testing';
import type { Page } from 'playwright-core';
import { expectGone, expectText } from './assertions';
import { button, byId } from './locators';

/** A device that opens on this trade, with these settings in place of the default ones. */
export function on(script: TradeScript, settings: object = {}): { journal: string; path: string } {
  const backup = JSON.parse(backupOf(script));
  const journal = JSON.stringify({ ...backup, settings: { ...backup.settings, ...settings } });
  return { journal, path: `/trade/${script.log.id}` };
}

export const activeTrade = (...plan: Parameters<typeof plannedTrade>): TradeScript =>
  plannedTrade(...plan).run(activate());

export async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Types into the open sheet's fields, named without the `sheet-` of their test ids. */
export async function fillSheet(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await byId(page, `sheet-${name}`).fill(text);
}

export async function submitSheet(page: Page, fields: Record<string, string> = {}): Promise<void> {
  await fillSheet(page, fields);
  await byId(page, 'sheet-submit').click();
  await expectGone(byId(page, 'sheet-submit'));
}

/** Opens a sheet by its button, fills it in and submits it. */
export async function recordFill(page: Page, name: string, fields: Record<string, string>): Promise<void> {
  await button(page, name).click();
  await submitSheet(page, fields);
}

/** Waits for each of these test ids to show its text. */
export async function expectTexts(page: Page, texts: Record<string, string | RegExp>): Promise<void> {
  for (const [testId, text] of Object.entries(texts)) await expectText(byId(page, testId), text);
}
