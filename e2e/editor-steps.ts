import type { Page } from 'playwright-core';
import { byId, expectText } from './support';

export const EDITOR = { path: '/editor' };
export const PLAN = { ticker: 'aapl', entry: '50', stop: '48', 'target-price-0': '54' };

/** Types into each of these test ids. */
export async function fill(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [id, text] of Object.entries(fields)) await byId(page, id).fill(text);
}

export const pick = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

export async function fillTargetsInR(page: Page, multiples: readonly string[]): Promise<void> {
  for (const [index, r] of multiples.entries()) {
    if (index > 0) await byId(page, 'add-target').click();
    await byId(page, `target-r-${index}`).fill(r);
  }
  await byId(page, 'split-evenly').click();
}

export const tapSave = (page: Page): Promise<void> => byId(page, 'save-plan').click();

export async function savePlanned(page: Page): Promise<void> {
  await tapSave(page);
  await expectText(byId(page, 'trade-state'), 'Planned');
}
