import { readFileSync } from 'node:fs';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectGone,
  expectText,
  expectValue,
  expectVisible,
  tab,
} from './support';
import { test } from './support/test';

const [release1, release2] = ['v1', 'v2'].map((version) =>
  JSON.parse(readFileSync(new URL(`../fixtures/${version}/device.json`, import.meta.url), 'utf8')),
);

/** Writes a device's data as a release left it, before the app first loads. */
const storing = (device) => async (page) => {
  await page.route('**/seeding', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/seeding');
  await page.evaluate(async ({ preferences, journals }) => {
    for (const [key, text] of Object.entries(preferences)) localStorage.setItem(`preferences\\${key}`, text);
    for (const [name, entries] of Object.entries(journals)) {
      const opening = indexedDB.open(name, 1);
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('entries');
        for (const [key, text] of Object.entries(entries)) store.put(text, key);
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    }
  }, device);
};

test('the app starts, and asks no other host for anything', async ({ openApp, server }) => {
  const origins = new Set();
  const { page } = await openApp({
    prepare: (page) => page.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await expectVisible(byText(page, 'No plans yet'));
  await page.waitForLoadState('networkidle');

  expect([...origins]).toEqual([server.url]);
});

test('a release 1 device opens whole, even after a first start that the disk cut short', async ({
  openApp,
}) => {
  const { page } = await openApp({
    async prepare(page) {
      await storing(release1)(page);
      await page.addInitScript(() => {
        const { put } = IDBObjectStore.prototype;
        let writesLeft = sessionStorage.hasFailed ? Infinity : 4;
        sessionStorage.hasFailed = true;
        IDBObjectStore.prototype.put = function (...write) {
          if (writesLeft-- <= 0) throw new DOMException('Full', 'QuotaExceededError');
          return put.apply(this, write);
        };
      });
    },
  });
  await expectVisible(byText(page, 'The journal could not be opened'));
  await expectAccessible(page);
  await page.reload();

  await expectVisible(byText(page, 'SHIB'));
  await tab(page, 'Settings').click();
  await button(page, 'Show amounts').click();
  for (const text of ['€12,500.50', '0.75%', '@author']) await expectVisible(byText(page, text));
  expect(await page.getByRole('radio', { name: 'Dark' }).isChecked()).toBe(true);
  await page.goto('/editor');
  await expectValue(byId(page, 'ticker'), 'AMD');
  await expectVisible(button(page, /Two steps/));
  await page.goto('/trade/active');
  await page.waitForFunction(() =>
    [...document.querySelectorAll('input')].some(({ value }) => value === '52.'),
  );
  await page.goto('/settings');
  await button(page, 'Delete all local data').click();
  await expectVisible(byText(page, /an unsaved draft, which an export holds only once you save it/));
});

test('a release 2 device opens with its drafts, filters and prices', async ({ openApp }) => {
  const { page } = await openApp({ prepare: storing(release2), path: '/history' });
  await expectVisible(byText(page, 'MSFT'));
  await expectGone(byText(page, 'AMD'));
  await tab(page, 'Settings').click();
  for (const text of ['€12,500.50', '@author', /^Last exported/]) await expectVisible(byText(page, text));
  await page.goto('/editor');
  await expectValue(byId(page, 'ticker'), 'ASML');
  await expectValue(byId(page, 'thesis'), 'Half typed');
  await page.goto('/trade/undone');
  await expectValue(byId(page, 'trade-notes'), 'Holding above the base');
  await expectText(byId(page, 'chart-as-of'), /51\.25/);
});

test('with localStorage cleared, every journal is found, exported first and deleted', async ({ openApp }) => {
  const { page } = await openApp({ prepare: storing({ ...release1, preferences: {} }) });
  await expectVisible(byText(page, 'SHIB'));
  await expectText(byId(page, 'journal-owner'), /belongs to an account/);
  await tab(page, 'Settings').click();
  await expectVisible(button(page, /^Open the trades kept apart/));

  await button(page, 'Delete all local data').click();
  await expectVisible(byText(page, /with the other journal that it holds/));
  const exported = [];
  for (const name of ['Export first', 'Export']) {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page.getByRole('alertdialog'), name).click(),
    ]);
    exported.push(JSON.parse(readFileSync(await file.path(), 'utf8')).trades.map(({ id }) => id));
  }
  expect(exported).toEqual([expect.arrayContaining(['planned', 'closed']), ['apart']]);

  await button(page, 'Delete everything').click();
  await expectVisible(byText(page, /^4 trades have not synced\. 1 setup stays public/));
  await button(page, 'Delete anyway').click();
  await expectText(byId(page, 'toast'), /All local data deleted/);
  await expectGone(button(page, /^Open the trades kept apart/));
  const keysLeft = await page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stores = await Promise.all(
      (await indexedDB.databases()).map(({ name }) => result(indexedDB.open(name))),
    );
    return Promise.all(
      stores.map((db) => result(db.transaction('entries').objectStore('entries').getAllKeys())),
    );
  });
  expect(keysLeft).toEqual([[], []]);
  await page.reload();
  await expectGone(byId(page, 'journal-lost'));
});

const evict = async (page, storageTypes) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: new URL(page.url()).origin, storageTypes });
};

test('a journal that is evicted under an open tab is not exported empty, and the next launch says so', async ({
  openApp,
}) => {
  const { page } = await openApp({ journal: backupOf(plannedTrade()), path: '/settings' });
  await expectVisible(button(page, 'Export JSON'));
  await page.waitForFunction(() => localStorage.getItem('preferences\\filled-journal'));
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  await evict(page, 'local_storage,indexeddb');

  await expectText(byId(page, 'journal-lost'), /Nothing can be saved or exported/);
  await button(page, 'Export JSON').click();
  await expectText(byId(page, 'toast'), /erased/);
  expect(downloads).toEqual([]);

  await button(page, 'Reload').click();
  await expectText(byId(page, 'journal-lost'), /^The browser erased this journal To get your trades back/);
  await button(page, 'Dismiss').click();
  await page.reload();
  await expectVisible(button(page, 'Export JSON'));
  await expectGone(byId(page, 'journal-lost'));
});

test('a journal that is evicted between visits is not passed off as a new one', async ({ openApp }) => {
  const { page } = await openApp({ journal: backupOf(plannedTrade()) });
  await page.waitForFunction(() => localStorage.getItem('preferences\\filled-journal'));
  await page.goto('/healthz');
  await evict(page, 'indexeddb');
  await page.goto('/');
  await expectText(byId(page, 'journal-lost'), /The browser erased this journal/);
});
