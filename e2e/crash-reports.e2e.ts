import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { exampleBackup, exampleClosedEntry, examplePlanEntry } from '@journal/core/testing';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { exportWeb } from '../scripts/lib/web.mjs';
import { button, byId, byText, expectAccessible, expectGone, expectVisible, tab } from './support';
import { enterPrintedCode, openSignIn } from './support/account';
import { test } from './support/test';

// No id, time or line number can hold one of these by chance.
const MARKERS = { entry: '61.3791', stop: '58.2467', account: '73219.55', note: 'Marmalade', ticker: 'ZQXW' };

const journal = exampleBackup(
  [
    examplePlanEntry('plan-1', {
      ticker: MARKERS.ticker,
      entry: MARKERS.entry,
      stop: MARKERS.stop,
      thesis: MARKERS.note,
      accountSize: MARKERS.account,
      targets: [{ id: 'g1', price: '70', weightPct: '100' }],
    }),
    exampleClosedEntry('closed-1', '54', '2026-03-09T15:00:00Z', { closeNote: MARKERS.note }),
  ],
  { settings: { accountSize: MARKERS.account, currency: 'USD', defaultRiskPct: '1' } },
);

let requests = [];
const collector = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await text(request) });
  response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
});
const webDir = mkdtempSync(path.join(tmpdir(), 'journal-web-'));

beforeAll(async () => {
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  await exportWeb(webDir, { SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1` });
}, 600_000);
beforeEach(() => void (requests = []));
afterAll(() => {
  collector.close();
  rmSync(webDir, { recursive: true });
});

/** An envelope is three lines: its header, the item's header and the event. */
const events = () => requests.map(({ body }) => JSON.parse(body.split('\n')[2]));
const eventOfType = (type) => events().find((event) => event.exception.values[0].type === type);

function expectNothingPrivate() {
  for (const marker of Object.values(MARKERS)) expect(JSON.stringify(requests)).not.toContain(marker);
  const allowed = ['event_id', 'timestamp', 'platform', 'release', 'tags', 'exception', 'sdk'];
  for (const event of events()) expect(allowed).toEqual(expect.arrayContaining(Object.keys(event)));
}

/** Makes drawing the note throw an error that is full of the journal, some of it dressed as a stack frame. */
function breakDrawingOfNotes(page) {
  return page.addInitScript((markers) => {
    const { set, get } = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent');
    Object.defineProperty(Node.prototype, 'textContent', {
      get,
      set(value) {
        if (globalThis.isMended || !String(value).includes(markers.note)) return set.call(this, value);
        console.log(markers.entry);
        throw new RangeError(
          `${Object.values(markers)}\n    at ${markers.note} (https://${markers.ticker}/${markers.stop}:1:2)`,
        );
      },
    });
  }, MARKERS);
}

test('a crashed screen offers an export, another try and a way back', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history', prepare: breakDrawingOfNotes });
  await expectVisible(byText(page, 'Something went wrong'));
  await expectAccessible(page);

  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export JSON').click()]);
  expect(JSON.parse(readFileSync(await file.path(), 'utf8')).trades).toHaveLength(2);

  await button(page, 'Back to Plans').click();
  await expectVisible(byText(page, MARKERS.ticker));

  await tab(page, 'History').click();
  await expectVisible(byId(page, 'crashed-screen'));
  await page.evaluate(() => (globalThis.isMended = true));
  await button(page, 'Try again').click();
  await expectVisible(byText(page, 'CLOSED-1'));
  await expectGone(byId(page, 'crashed-screen'));
});

test('crashes and unhandled errors are reported with nothing from the journal', async ({
  openApp,
  serve,
}) => {
  const server = await serve({ env: { WEB_DIR: webDir } });
  const { page, errors } = await openApp({
    server,
    journal,
    path: `/history?q=${MARKERS.ticker}`,
    prepare: breakDrawingOfNotes,
  });

  await expect.poll(() => eventOfType('RangeError')).toBeDefined();
  const crash = eventOfType('RangeError');
  expect(crash.release).toMatch(/^\d+\.\d+\.\d+$/);
  expect(crash.exception.values[0].stacktrace.frames[0].filename).toMatch(/^app:\/\/\/[\w-]+\.js$/);

  await page.evaluate((markers) => {
    setTimeout(() => {
      throw new TypeError(markers.account);
    });
    setTimeout(() => void Promise.reject(markers));
  }, MARKERS);
  await expect.poll(() => events().length).toBeGreaterThanOrEqual(3);
  expect(eventOfType('TypeError')).toBeDefined();
  expectNothingPrivate();

  await expect.poll(() => errors.length).toBe(2);
  errors.length = 0;
});

test('a failed sync is reported with the trade id and nothing else of the trade', async ({
  openApp,
  serve,
}) => {
  const server = await serve({ env: { WEB_DIR: webDir } });
  const { page } = await openApp({ server, journal });
  // The first push fails with a reply that quotes it. In the later ones, the server refuses a trade.
  const pushes = [];
  await page.route('**/sync/push', async (route) => {
    const message = route.request().postData();
    if (pushes.push(message) === 1)
      return route.fulfill({ status: 500, json: { error: { code: 'internal', message } } });
    const reply = await (await route.fetch()).json();
    const accepted = reply.accepted.filter(({ id }) => id !== 'plan-1');
    return route.fulfill({
      json: { ...reply, accepted, refused: [{ id: 'plan-1', code: 'invalid_trade', message }] },
    });
  });
  await openSignIn(page);
  await enterPrintedCode(page, server, 'trader@example.com');
  await button(page, 'Add to my account').click();

  await expect.poll(() => events().map(({ tags }) => tags)).toEqual([undefined, { tradeId: 'plan-1' }]);
  for (const marker of Object.values(MARKERS)) expect(pushes[0]).toContain(marker);
  expect(JSON.stringify(requests)).not.toContain('trader@example.com');
  expectNothingPrivate();
});
