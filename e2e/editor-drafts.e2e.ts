import { exampleActiveEntry, exampleBackup, examplePlanEntry } from '@journal/core/testing';
import { expect } from 'vitest';
import { EDITOR, PLAN, fill, savePlanned, tapSave } from './editor-steps';
import {
  button,
  byId,
  byText,
  eventually,
  expectGone,
  expectText,
  expectValue,
  expectVisible,
} from './support';
import { dialog, storedText } from './support/account';
import { test } from './support/test';
import { chooseFromMenu, expectTexts, submitSheet } from './support/trade';

/** Types a thesis last, and waits until the draft that holds it is stored. */
async function leaveDraft(page, fields, thesis = 'Left half typed') {
  await fill(page, { ...fields, thesis });
  await eventually(async () => expect(await storedText(page)).toContain(thesis));
}

test('an unsaved plan survives a restart, and Start over and leaving ask first', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await leaveDraft(page, PLAN);
  await page.goto('/');
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'target-price-0'), '54');
  await button(page, 'Start over').click();
  await button(dialog(page), 'Start over').click();
  await expectValue(byId(page, 'entry'), '');
  // The guard on Back follows the form a moment late, as the outcomes do.
  await expectGone(byId(page, 'outcomes'));
  await byId(page, 'undo').click();
  await expectValue(byId(page, 'entry'), '50');
  await expectVisible(byId(page, 'outcomes'));

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Discard').click();
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'entry'), '');
});

test("the browser's Back asks first on a draft that was only restored", async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await leaveDraft(page, PLAN);
  await page.goto('/');
  await byId(page, 'new-plan').click();
  await expectVisible(byId(page, 'outcomes'));
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expectValue(byId(page, 'entry'), '50');
  expect(new URL(page.url()).pathname).toBe('/editor');
});

test('a draft that outlives its saved plan is not offered again', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await leaveDraft(page, PLAN);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!key.includes('editor-drafts')) put.call(this, value, key);
    };
  });
  await savePlanned(page);
  await page.goto('/editor');
  await expectValue(byId(page, 'ticker'), '');
  expect(await storedText(page)).toContain('newPlanId');
});

test('a failed write keeps the form', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tapSave(page);
  await expectText(byId(page, 'save-failure'), /Could not save/);
  await expectValue(byId(page, 'entry'), '50');
});

test("a restored draft keeps its prices' currency when the account's has changed", async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await leaveDraft(page, PLAN);
  await page.goto('/settings');
  await button(page, /^Currency/).click();
  await button(page, 'EUR').click();
  await submitSheet(page);
  await page.goto('/editor');
  await expectTexts(page, { 'price-currency': 'USD', 'readout-quantity': '—' });
  await expectValue(page.getByLabel('Rate: EUR for 1 USD', { exact: true }), '');
});

test("Duplicate opens no other plan's draft, and a deleted trade's draft goes with it", async ({
  openApp,
}) => {
  const journal = exampleBackup([exampleActiveEntry('aapl'), examplePlanEntry('msft')]);
  const { page } = await openApp({ journal, path: '/editor?edit=msft' });
  await leaveDraft(page, {}, 'About to be deleted');
  await page.goto('/editor?duplicate=aapl');
  await leaveDraft(page, { ticker: 'NVDA', entry: '51' });

  await page.goto('/trade/aapl');
  await chooseFromMenu(page, 'Duplicate');
  await expectValue(byId(page, 'ticker'), 'AAPL');
  await expectValue(byId(page, 'entry'), '50');
  await savePlanned(page);
  await page.goto('/editor');
  await expectValue(byId(page, 'ticker'), 'NVDA');

  await page.goto('/trade/msft');
  await chooseFromMenu(page, 'Delete');
  await button(dialog(page), 'Delete').click();
  await eventually(async () => expect(await storedText(page)).not.toContain('About to be deleted'));
});

test('no draft that is kept undoes an edit from elsewhere', async ({ openApp }) => {
  const { page, context } = await openApp({
    journal: exampleBackup([examplePlanEntry('a')]),
    path: '/editor?edit=a',
  });
  const other = await context.newPage();
  await other.goto('/editor?edit=a');
  await fill(other, { stop: '49' });
  await leaveDraft(page, {});
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.stored = [];
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.includes('editor-drafts')) globalThis.stored.push(value);
      return put.call(this, value, key);
    };
  });
  await savePlanned(other);
  await eventually(async () => {
    const stored = await page.evaluate(() => globalThis.stored.join());
    // Each draft holds the stop twice: as typed, and as it was saved.
    const stops = [...stored.matchAll(/"stop":"(\d+)"/g)].map(([, stop]) => stop);
    expect(stops.join(' ')).toMatch(/^(48 48 )*(49 49 ?)+$/);
  });
});

test('an edit from elsewhere is kept by Save, and asked about where both changed one thing', async ({
  openApp,
}) => {
  const { page, context } = await openApp({
    journal: exampleBackup([examplePlanEntry('a')]),
    path: '/editor?edit=a',
  });
  await expectValue(byId(page, 'stop'), '48');
  const other = await context.newPage();
  await other.goto('/editor?edit=a');
  await fill(other, { stop: '49', thesis: 'Theirs' });
  await fill(page, { 'target-price-0': '55' });
  await savePlanned(other);
  await expectValue(byId(page, 'stop'), '49');
  await savePlanned(page);

  for (const tab of [page, other]) {
    await button(tab, 'Edit').click();
    await expectValue(byId(tab, 'target-price-0'), '55');
    await expectValue(byId(tab, 'stop'), '49');
    await expectValue(byId(tab, 'thesis'), 'Theirs');
    await expectGone(byId(tab, 'draft-restored'));
  }
  await fill(page, { stop: '47' });
  await fill(other, { stop: '46', thesis: 'Theirs again' });
  await savePlanned(other);
  await expectValue(byId(page, 'thesis'), 'Theirs again');
  await tapSave(page);
  await expectVisible(byText(page, 'The stop is now $46.00.'));
  await button(page, 'Take the new version').click();
  await expectValue(byId(page, 'stop'), '46');
});
