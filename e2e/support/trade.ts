import type { Page } from 'playwright-core';
import { expectGone, expectText } from './assertions';
import { button, byId } from './locators';

/** Types into the open sheet's fields, named without the `sheet-` of their test ids. */
export async function fillSheet(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await byId(page, `sheet-${name}`).fill(text);
}

export async function submitSheet(page: Page, fields: Record<string, string> = {}): Promise<void> {
  await fillSheet(page, fields);
  await byId(page, 'sheet-submit').click();
  await expectGone(byId(page, 'fill-sheet'));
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
