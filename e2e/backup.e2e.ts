import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { activate, closeTrade } from '@journal/core';
import {
  backupOf,
  exampleBackup,
  exampleClosedEntry,
  examplePlanEntry,
  generateJournal,
  plannedTrade,
} from '@journal/core/testing';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectGone,
  expectText,
  expectVisible,
  tab,
} from './support';
import { pickFile, saved, submitImport, textFile } from './import-steps';
import { test } from './support/test';

const twoPlans = exampleBackup([examplePlanEntry('aapl'), examplePlanEntry('tsla')]);

async function download(page, label = 'Export JSON') {
  const { name, text } = await saved(page, button(page, label));
  expect(name).toMatch(/^trade-journal-\d{4}-\d\d-\d\d\.json$/);
  return text;
}

const pickText = (page, text) => pickFile(page, textFile('backup.json', text));

async function goBack(page) {
  await page.goBack();
  await expectVisible(byId(page, 'settings-screen'));
}

const contents = (text) => ({ ...JSON.parse(text), exportedAt: null });

/** Writes straight to the browser's store, behind the app's back. */
function putInStore(page, entries) {
  return page.evaluate(async (writes) => {
    const opening = indexedDB.open('journal');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('entries', 'readwrite');
    for (const [key, value] of Object.entries(writes)) transaction.objectStore('entries').put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}

test('export, delete all and import give the same journal', async ({ openApp }) => {
  const journal = generateJournal({
    closed: 20,
    planned: 2,
    active: 2,
    cancelled: 1,
    now: '2026-06-01T00:00:00Z',
  });
  const settings = { accountSize: '25000', currency: 'USD', defaultRiskPct: '0.5' };
  const { page } = await openApp({
    journal: JSON.stringify({ ...JSON.parse(journal), settings }),
    path: '/settings',
  });

  await button(page, 'Delete all local data').click();
  await expectAccessible(page);
  const before = await download(page, 'Export first');
  expect(contents(before).trades).toHaveLength(25);
  await button(page, 'Delete everything').click();
  await expectVisible(byText(page, 'All local data deleted'));
  await page.reload();
  expect(contents(await download(page))).toMatchObject({ trades: [], settings: { accountSize: '10000' } });

  await pickText(page, before);
  await expectText(byId(page, 'import-added'), '25');
  // Into an empty journal it is a restore.
  expect(await page.getByRole('switch', { name: 'Replace my Settings' }).isChecked()).toBe(true);
  await expectAccessible(page);
  await submitImport(page);
  await page.reload();
  expect(contents(await download(page))).toEqual(contents(before));

  await pickText(page, before);
  await expectText(byId(page, 'import-unchanged'), '25');
  await expectVisible(byText(page, 'There is nothing new to add.'));
});

test('backing out of a deletion or an import changes nothing', async ({ openApp }) => {
  const { page } = await openApp({ journal: twoPlans, path: '/settings' });
  const before = contents(await download(page));
  await button(page, 'Delete all local data').click();
  await button(page, 'Cancel').click();
  await pickText(page, exampleBackup([examplePlanEntry('nvda')]));
  await expectText(byId(page, 'import-added'), '1');
  await goBack(page);
  expect(contents(await download(page))).toEqual(before);
});

test('import keeps Settings, and leaves a deleted trade out, unless asked', async ({ openApp }) => {
  const { page } = await openApp({ journal: twoPlans, path: '/settings' });
  await putInStore(page, { 'erased:nvda': '1' });
  const settings = { accountSize: '99000', currency: 'EUR', defaultRiskPct: '2' };
  const file = exampleBackup([examplePlanEntry('nvda'), examplePlanEntry('amd')], { settings });
  const tickers = async () => contents(await download(page)).trades.map(({ ticker }) => ticker);

  await pickText(page, file);
  await submitImport(page);
  expect(await tickers()).toEqual(['AAPL', 'AMD', 'TSLA']);
  await expectVisible(byText(page, '$10,000.00'));

  await pickText(page, file);
  await page.getByRole('switch', { name: 'Bring back 1 deleted trade' }).click();
  await submitImport(page);
  expect(await tickers()).toEqual(['AAPL', 'AMD', 'NVDA', 'TSLA']);
});

test('a bad file is refused whole, with its cause', async ({ openApp, onTestFinished }) => {
  const { page } = await openApp({ journal: twoPlans, path: '/settings' });
  const before = contents(await download(page));
  const good = examplePlanEntry('nvda');
  const refusals = [
    ['', /is empty/],
    ['Dear trader', /not a table of trades or a backup/],
    ['{"trades": oops}', /not valid JSON/],
    ['{"name":"something else"}', /not a backup of this journal/],
    [exampleBackup([good]).slice(0, -40), /cut off/],
    [exampleBackup([good], { version: 3 }), /version 3, from a newer app/],
    [
      exampleBackup([good, examplePlanEntry('amd', { stop: '52' })]),
      /trade 2 \(AMD, id amd\), “stop” must be below/,
    ],
    [
      exampleBackup([good, exampleClosedEntry('amd', 'lots', '2026-04-01T12:00:00Z')]),
      /“executions\[1\]\.price” must/,
    ],
  ];
  for (const [text, cause] of refusals) {
    await pickText(page, text);
    await expectText(byId(page, 'import-problem'), cause);
    await goBack(page);
  }

  const folder = mkdtempSync(path.join(tmpdir(), 'backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const huge = path.join(folder, 'huge.csv');
  writeFileSync(huge, '');
  truncateSync(huge, 50_000_001);
  await page.evaluate(() => (Blob.prototype.arrayBuffer = () => Promise.reject(new Error('It was read'))));
  await pickFile(page, huge);
  await expectText(byId(page, 'import-problem'), /over 50 MB/);
  await goBack(page);

  expect(contents(await download(page))).toEqual(before);
});

test('a date that release 1 let through imports, and its trade is marked for review', async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings' });
  const trade = plannedTrade()
    .run(activate({ at: '2026-01-01T00:00:00Z' }))
    .run(closeTrade({ price: '54', note: 'Done' }));
  await pickText(page, backupOf(trade).replaceAll('2026-01-01', '0026-01-01'));
  await submitImport(page);
  await tab(page, 'History').click();
  await expectVisible(byText(page, 'Needs review'));
});

test('a damaged stored trade is reported and exported, and the others open', async ({ openApp }) => {
  const { page } = await openApp({ journal: twoPlans });
  await putInStore(page, { 'trade:tsla': '{"version":1,"len' });
  await page.reload();
  await expectText(byId(page, 'unreadable-notice'), /1 stored trade could not be read/);
  await expectVisible(button(page, /^AAPL/));
  await button(page, 'Dismiss').click();
  await expectGone(byId(page, 'unreadable-notice'));

  await tab(page, 'Settings').click();
  await expectVisible(byId(byId(page, 'settings-screen'), 'unreadable-notice'));
  const { trades, unreadable } = contents(await download(page));
  expect(trades).toHaveLength(1);
  expect(unreadable).toEqual([{ key: 'trade:tsla', text: '{"version":1,"len' }]);

  await pickText(page, twoPlans);
  await submitImport(page);
  await tab(page, 'Plans').click();
  await expectVisible(button(page, /^TSLA/));
});

test('ladder templates travel in a backup, and a second import adds none', async ({ openApp }) => {
  const templates = [{ name: 'Runner', shape: [{ r: '3', weightPct: '100' }], isDefault: true }];
  const text = JSON.stringify({ ...JSON.parse(twoPlans), templates });
  const { page } = await openApp({ path: '/settings' });
  await pickText(page, text);
  await expectVisible(byText(page, 'Also adds 1 ladder template.'));
  await submitImport(page);
  expect(contents(await download(page)).templates).toEqual(templates);

  await pickText(page, text);
  await expectVisible(byText(page, 'There is nothing new to add.'));
});
