import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { activate, markHit } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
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
import { test } from './support/test';

const onTrade = (plan = {}) => ({
  journal: backupOf(plannedTrade(plan).run(activate(), markHit('g1'))),
  path: '/trade/t1',
});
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
  await eventually(() =>
    page.evaluate(() => Object.values(localStorage).some((text) => text.includes('"points"'))),
  );
  await page.route('**/charts?*', (route) => route.abort());
  await page.reload();
  await expectVisible(byId(page, 'trade-stop'));
  await page.context().setOffline(true);
  await expectVisible(byText(page, 'Offline'));
  await expectText(byId(page, 'chart-as-of'), /as of Mar 10, 2026/);

  await byId(page, 'trade-stop').fill('51');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'price-chart'), /Stop 51\.00/);

  await range(page, 365).click();
  await expectText(byId(page, 'chart-message'), /Chart unavailable offline/);
  await range(page, 30).click();
  await expectText(byId(page, 'chart-as-of'), /as of Mar 10, 2026/);
});

test('each failure has its own message, and the trade stays usable', async ({ openApp, serve }) => {
  const server = await serve({ env: { RATE_LIMIT: '15' } });
  expect(server.output()).toContain('no prices are loaded and no source is set');
  const { page } = await openApp({ ...onTrade({ ticker: 'NOPE' }), server });
  const message = byId(page, 'chart-message');
  await expectText(message, /no prices loaded and no price source set/);

  loadPrices(server);
  await range(page, 30).click();
  await expectText(message, /No prices found for NOPE/);

  await eventually(
    async () => (await fetch(`${server.url}/charts?ticker=A&assetClass=stock`)).status === 429,
  );
  await range(page, 365).click();
  await expectText(message, /Too many chart requests/);

  await page.route('**/charts?*', (route) => route.abort());
  await button(page, 'Try again').click();
  await expectText(message, /The server cannot be reached/);

  await byId(page, 'trade-stop').fill('51');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'rung-stop'), /\+0\.5R/);
});

test('the demo labels its prices, and a collapsed chart asks for none', async ({ openApp, serve }) => {
  const { page } = await openApp({ ...onTrade(), server: await serve({ args: ['--demo'] }) });
  await expectVisible(byText(page, 'Sample data'));
  await button(page, 'Hide chart').click();
  await expectGone(byId(page, 'price-chart'));

  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.reload();
  await expectVisible(button(page, 'Show chart'));
  expect(asked.filter((url) => url.includes('/charts'))).toEqual([]);
});
