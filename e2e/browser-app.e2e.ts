import { appendFileSync, cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exampleActiveEntry, exampleBackup, examplePlanEntry, generateJournal } from '@journal/core/testing';
import { expect } from 'vitest';
import { writeServiceWorker } from '../scripts/lib/offline.mjs';
import { fromRoot } from '../scripts/lib/shell.mjs';
import { WEB_DIR } from '../scripts/lib/web.mjs';
import { button, byId, byText, expectGone, expectText, expectVisible, tab } from './support';
import { test } from './support/test';
import { fillSheet } from './support/trade';

const journal = exampleBackup([examplePlanEntry('aapl')]);

const routes = readdirSync(fromRoot('mobile/src/app'), { recursive: true })
  .map((file) => `/${file.replaceAll(path.sep, '/')}`)
  .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|(index)?\.tsx$/g, '').replace(/\[\w+\]/, 'aapl'));

/** Nobody is signed in, and the trade is only planned. */
const REDIRECTS = { '/add-email': '/settings', '/trade/correct/aapl': '/trade/aapl' };

const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const storedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const stored = await Promise.all(stores.map((store) => store.keys()));
    return stored.flat().map(({ url }) => new URL(url).pathname);
  });

async function expectEveryRouteToLoad(page) {
  expect(routes).toEqual(expect.arrayContaining(['/', '/history', '/share/aapl']));
  for (const route of routes) {
    await page.goto(route);
    await expectVisible(page.getByRole('heading', { level: 1 }));
    expect(await byText(page, 'Not found').count(), route).toBe(0);
    await expect.poll(() => new URL(page.url()).pathname).toBe(REDIRECTS[route] ?? route);
  }
}

test('every route loads from its address', async ({ openApp }) => {
  const { page } = await openApp({ journal });
  await expectEveryRouteToLoad(page);
});

test('the browser can install the app', async ({ openApp }) => {
  const { page, context } = await openApp();
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Tests run in a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) expect((await page.request.get(src)).ok(), src).toBe(true);
});

test('with the server gone, every route starts and the journal is there', async ({ openApp, serve }) => {
  const server = await serve();
  const { page } = await openApp({ server, journal, serviceWorker: true });
  await untilInstalled(page);
  await server.stop();

  await expectEveryRouteToLoad(page);
  await page.goto('/');
  await expectVisible(byText(page, 'AAPL'));
});

test('no API reply is stored', async ({ openApp, serve }) => {
  const server = await serve({ args: ['--demo'] });
  const { page } = await openApp({ server, serviceWorker: true });
  await untilInstalled(page);
  const before = await storedPaths(page);
  const calls = ['/healthz', '/feed?scope=all', '/charts?ticker=AAPL&assetClass=stock&days=90'];
  const answered = () =>
    page.evaluate(
      (urls) =>
        Promise.all(
          urls.map((url) =>
            fetch(url, { cache: 'no-store' }).then(
              () => true,
              () => false,
            ),
          ),
        ),
      calls,
    );

  expect(await answered()).toEqual([true, true, true]);
  await server.stop();
  expect(await answered()).toEqual([false, false, false]);
  expect(await storedPaths(page)).toEqual(before);
});

test('a new build shows at the next launch, and then starts offline', async ({
  openApp,
  serve,
  onTestFinished,
}) => {
  const webDir = mkdtempSync(path.join(tmpdir(), 'journal-web-'));
  onTestFinished(() => rmSync(webDir, { recursive: true }));
  cpSync(WEB_DIR, webDir, { recursive: true });
  const server = await serve({ env: { WEB_DIR: webDir } });
  const { page } = await openApp({ server, serviceWorker: true });
  await untilInstalled(page);

  appendFileSync(path.join(webDir, 'index.html'), '<meta name="second-build" />');
  await writeServiceWorker(webDir);
  const isSecondBuild = async () => (await page.locator('meta[name=second-build]').count()) === 1;
  await page.reload();
  expect(await isSecondBuild()).toBe(true);

  await expect
    .poll(() =>
      page.evaluate(async () => (await caches.match('/index.html', { ignoreSearch: true }))?.text()),
    )
    .toContain('second-build');
  await server.stop();
  await page.reload();
  await expectVisible(byId(page, 'new-plan'));
  expect(await isSecondBuild()).toBe(true);
});

test('two tabs that write to one trade at once lose nothing', async ({ openApp }) => {
  const { page, context } = await openApp({
    journal: exampleBackup([exampleActiveEntry('aapl')]),
    path: '/trade/aapl',
  });
  // The second tab never hears of the first one's writes, so what it shows is always out of date.
  const other = await context.newPage();
  await other.addInitScript(() => (BroadcastChannel.prototype.addEventListener = () => {}));
  await other.goto('/trade/aapl');

  for (const quantities of [
    ['1', '2'],
    ['4', '8'],
    ['16', '32'],
  ]) {
    for (const [index, each] of [page, other].entries()) {
      await button(each, 'Scale in').click();
      await fillSheet(each, { price: '51', quantity: quantities[index] });
    }
    await Promise.all([page, other].map((each) => byId(each, 'sheet-submit').click()));
    for (const each of [page, other]) await expectGone(byId(each, 'fill-sheet'));
  }

  await expectText(byId(page, 'open-quantity'), '113');
  await other.reload();
  await expectText(byId(other, 'open-quantity'), '113');
});

test('a long list under a pushed screen draws only a screenful, and is out of reach', async ({ openApp }) => {
  const { page } = await openApp({
    journal: generateJournal({ closed: 2000, now: '2026-06-01T00:00:00Z' }),
    path: '/history',
  });
  await expectVisible(byId(page, 'trade-row'));
  await tab(page, 'Plans').click();
  await byId(page, 'new-plan').click();
  await byId(page, 'ticker').fill('AAPL');
  await expectGone(byId(page, 'trade-row'));
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
  );

  expect(await page.getByTestId('trade-row').count()).toBeLessThan(50);
});

test('a first visit shows the logo before any script, and downloads under 0.9 MB', async ({ openApp }) => {
  const blocked = await openApp({ prepare: (page) => page.route('**/entry-*.js', (route) => route.abort()) });
  await expectText(blocked.page.getByRole('status'), 'Opening your journal…');

  const { page } = await openApp();
  await expectVisible(byId(page, 'new-plan').locator('svg'));
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0),
  );
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(900_000);
});
