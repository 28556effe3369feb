import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { activate, markHit, recordSplit } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { expect, onTestFinished } from 'vitest';
import { SERVER_PROGRAM } from '../scripts/lib/server.mjs';
import {
  button,
  byId,
  byText,
  eventually,
  expectAccessible,
  expectGone,
  expectText,
  expectVisible,
} from './support';
import { storedText } from './support/account';
import { test } from './support/test';

const onTrade = (plan = {}) => ({
  journal: backupOf(plannedTrade(plan).run(activate(), markHit('g1'))),
  path: '/trade/t1',
});
const FAR_FROM_THE_SAMPLE = {
  entry: '400',
  stop: '390',
  targets: [
    { id: 'g1', price: '420', weightPct: '50' },
    { id: 'g2', price: '440', weightPct: '50' },
  ],
};
const range = (page, days) => page.getByRole('radio', { name: `${days} days` });

/** Closes for AAPL up to 10 March 2026, through the real command. */
function loadPrices({ dataDir }) {
  const rows = Array.from({ length: 120 }, (_, daysAgo) => {
    const day = new Date(Date.UTC(2026, 2, 10 - daysAgo)).toISOString().slice(0, 10);
    return `${day},${55 - daysAgo / 10}`;
  });
  const file = join(dataDir, 'closes.csv');
  writeFileSync(file, ['Date,Close', ...rows].join('\n'));
  const args = ['prices', 'import', file, '--ticker', 'AAPL', '--asset-class', 'stock'];
  execFileSync(process.execPath, [SERVER_PROGRAM, ...args], { env: { DATA_DIR: dataDir } });
}

test('acceptance 8: offline, a cached chart shows with its date, and editing works', async ({
  openApp,
  serve,
}) => {
  const server = await serve({});
  loadPrices(server);
  const { page } = await openApp({ ...onTrade(), server, timeZone: 'America/Los_Angeles' });
  await expectText(byId(page, 'chart-as-of'), 'Last close 55, as of Mar 10, 2026');
  await eventually(async () => (await page.getByTestId('chart-fill').count()) === 2);
  await expectAccessible(page);

  // After a restart the chart can come only from the stored cache.
  await eventually(async () => expect(await storedText(page)).toContain('"points"'));
  await page.route('**/charts?*', (route) => route.abort());
  await page.reload();
  await expectVisible(byId(page, 'trade-stop'));
  await page.context().setOffline(true);
  await expectVisible(byText(page, 'Offline'));
  await expectText(byId(page, 'chart-as-of'), /as of Mar 10, 2026/);

  await byId(page, 'trade-stop').fill('51');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'price-chart'), /Stop 51\.00/);

  // Only 90 days were ever shown online.
  await range(page, 365).click();
  await expectVisible(byText(page, 'Nov 11, 2025'));
  await expectText(byId(page, 'chart-as-of'), /as of Mar 10, 2026/);
});

test('with no prices the chart is one line, and a file fills it on the device, in the units of a split', async ({
  openApp,
}) => {
  const split = plannedTrade().run(activate(), recordSplit({ newUnits: '2', oldUnits: '1' }));
  const { page } = await openApp({
    journal: backupOf(split, plannedTrade({}, { id: 't2' })),
    path: '/trade/t1',
  });
  async function choose(label, text) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name: 'AAPL.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  await expectVisible(button(page, 'Load prices from a file'));
  expect((await byId(page, 'chart-section').boundingBox()).height).toBeLessThan(60);

  await choose('Load prices from a file', 'Date,Close\n02/01/2026,50\n02/02/2026,soon');
  await page.getByRole('button', { name: 'The month' }).click();
  await expectText(byId(page, 'toast'), /Line 3: “soon” is not a price/);
  await choose('Load prices from a file', 'Date,Close\n02/01/2026,50\n02/02/2026,null\n02/03/2026,52');
  await button(page, 'The month').click();
  await expectText(byId(page, 'toast'), /up to Feb 3, 2026\. 1 row has no close/);
  await expectText(byId(page, 'chart-as-of'), 'Last close 26, as of Feb 3, 2026');
  await expectText(byId(page, 'price-chart'), /Entry 25/);
  await expectAccessible(page);

  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.goto('/trade/t2');
  await expectText(byId(page, 'chart-as-of'), 'Last close 52, as of Feb 3, 2026');
  expect(asked.filter((url) => url.includes('/charts'))).toEqual([]);
  await button(page, 'Remove prices').click();
  await expectVisible(button(page, 'Load prices from a file'));
});

test('each failure has its own message, and the trade stays usable', async ({ openApp, serve }) => {
  let status = 500;
  const source = createServer((_, response) => response.writeHead(status).end()).listen(0, '127.0.0.1');
  await once(source, 'listening');
  onTestFinished(() => void source.close().closeAllConnections());
  const STOCK_PRICES_URL = `http://127.0.0.1:${source.address().port}/{ticker}`;
  const server = await serve({ env: { RATE_LIMIT: '15', STOCK_PRICES_URL } });
  const journal = backupOf(plannedTrade().run(activate()), plannedTrade({ ticker: 'NOPE' }, { id: 't2' }));
  const { page } = await openApp({ journal, path: '/trade/t1', server });
  const message = byId(page, 'chart-message');
  await expectText(message, /price source failed\. Try again in (1 minute|\d+ seconds)/);

  status = 404;
  await page.goto('/trade/t2');
  await expectText(message, /No prices found for NOPE/);

  await page.goto('/trade/t1');
  await eventually(async () => {
    await button(page, 'Try again').click();
    expect(await message.innerText()).toMatch(/Too many chart requests\. Try again in \d+/);
  });

  await page.route('**/charts?*', (route) => route.abort());
  await button(page, 'Try again').click();
  await expectText(message, /The server cannot be reached/);
  await page.context().setOffline(true);
  await button(page, 'Try again').click();
  await expectText(message, 'Chart unavailable offline');

  await byId(page, 'trade-stop').fill('51');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'rung-stop'), /Locked in \$50\.00/);
});

test('the demo labels its prices and draws them near the trade, and a collapsed chart asks for none', async ({
  openApp,
  serve,
}) => {
  const { page } = await openApp({
    ...onTrade(FAR_FROM_THE_SAMPLE),
    server: await serve({ args: ['--demo'] }),
  });
  await expectText(byId(page, 'chart-as-of'), /^Last close 400,/);
  await expectVisible(byText(page, 'Sample data'));
  await button(page, 'Hide chart').click();
  await expectGone(byId(page, 'price-chart'));

  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.reload();
  await expectVisible(button(page, 'Show chart'));
  expect(asked.filter((url) => url.includes('/charts'))).toEqual([]);
});
