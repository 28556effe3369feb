import { readFile } from 'node:fs/promises';
import { activate, annotate, closeTrade, markHit, pngChunks } from '@journal/core';
import { backupOf, plannedTrade, unplannedTrade } from '@journal/core/testing';
import { PNG } from 'pngjs';
import { expect } from 'vitest';
import { button, byId, byText, eventually, expectAccessible, expectText, expectVisible } from './support';
import { textIn } from './support/picture-text';
import { test } from './support/test';

/** No value is part of another: 137 shares, 243.86 at risk and a P&L of 509.64, on an account of 24,386. */
function closedTrade({ prices = 1, units = 1, currency = 'USD', note = 'Breakout', ...origin } = {}) {
  const price = (cents) => String((cents * prices) / 100);
  const targets = [
    { id: 'g1', price: price(7729), weightPct: '60' },
    { id: 'g2', price: price(8196), weightPct: '40' },
  ];
  const plan = { entry: price(7357), stop: price(7179), targets, currency, thesis: note };
  return plannedTrade({ ...plan, accountSize: String(24_386 * prices * units) }, origin).run(
    activate({ quantity: String(137 * units), isWholePosition: false }),
    closeTrade({ price: price(7729), note }),
  );
}

const SECRETS = { prices: ['73.57', '71.79', '77.29', '81.96'], pnl: ['509.64'], quantity: ['137'] };
const NEVER = ['24386', '243.86', 'Breakout', '2026'];
const journal = backupOf(closedTrade());
const CARD = { journal, path: '/share/t1' };

const toggle = (page, name) => byId(page, `toggle-${name}`);
const option = (page, name) => page.getByRole('radio', { name });

async function downloadOf(page, act = () => button(page, 'Save image').click()) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return { name: download.suggestedFilename(), png: await readFile(await download.path()) };
}

const samePixels = (a, b) => PNG.sync.read(a.png).data.equals(PNG.sync.read(b.png).data);

test('acceptance 10: the exported image holds a value only while its toggle is on', async ({ openApp }) => {
  const { page } = await openApp(CARD);
  await option(page, 'Story').click();
  const everything = [...Object.values(SECRETS).flat(), ...NEVER];
  async function expectOnly(shown) {
    const { name, png } = await downloadOf(page);
    const text = await textIn(png);
    expect(text).toContain('AAPL');
    expect(everything.filter((value) => text.includes(value))).toEqual(shown);
    const spoken = await byId(page, 'share-card').getAttribute('aria-label');
    expect(everything.filter((value) => spoken.includes(value))).toEqual(shown);
    expect(name).toBe('trade-AAPL.png');
  }

  await expectOnly([]);
  for (const [name, values] of Object.entries(SECRETS)) {
    await toggle(page, name).click();
    await expectOnly(values);
    await toggle(page, name).click();
  }
});

test('a scaled trade gives the same pixels, on any screen, theme or font size', async ({ openApp }) => {
  const first = await downloadOf((await openApp(CARD)).page);
  const other = {
    prices: 10,
    units: 100,
    currency: 'JPY',
    note: 'Gap',
    id: 'period',
    now: '2021-08-09T01:00:00Z',
  };
  const labels = annotate({ setup: 'Flag', addTags: ['Late'], review: 'Hm' });
  const { page } = await openApp({
    journal: backupOf(closedTrade(other).run(labels)),
    path: '/share/period',
    colorScheme: 'dark',
    width: 320,
  });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  expect(samePixels(first, await downloadOf(page))).toBe(true);

  await toggle(page, 'quantity').click();
  expect(samePixels(first, await downloadOf(page))).toBe(false);
});

test('the image is the preview', async ({ openApp }) => {
  const { page } = await openApp({ ...CARD, width: 1080, height: 1080 });
  for (const name of Object.keys(SECRETS)) await toggle(page, name).click();
  const image = PNG.sync.read((await downloadOf(page)).png).data;

  // Out of the frame that scales it down, the card fills this window.
  await byId(page, 'share-card').evaluate((card) => document.body.replaceChildren(card));
  const preview = PNG.sync.read(await page.screenshot({ scale: 'css' })).data;
  const apart = image.filter((value, index) => Math.abs(value - preview[index]) > 128);
  expect(apart.length / image.length).toBeLessThan(0.001);
});

test('each shape has its size and no metadata; the look is remembered and the toggles are not', async ({
  openApp,
}) => {
  const { page } = await openApp(CARD);
  await toggle(page, 'prices').click();
  await option(page, 'Brand').click();
  for (const [shape, height] of Object.entries({ Square: 1080, Portrait: 1350, Story: 1920 })) {
    await option(page, shape).click();
    const { png } = await downloadOf(page);
    const image = PNG.sync.read(png);
    expect([image.width, image.height]).toEqual([1080, height]);
    expect(pngChunks(png).filter(({ type }) => /^(tEXt|zTXt|iTXt|eXIf|tIME)$/.test(type))).toEqual([]);
  }

  await page.reload();
  for (const name of ['Brand', 'Story']) expect(await option(page, name).isChecked()).toBe(true);
  for (const name of Object.keys(SECRETS)) expect(await toggle(page, name).isChecked()).toBe(false);
});

test('Share in the same instant as turning a value off sends the new picture', async ({ openApp }) => {
  const { page } = await openApp({
    ...CARD,
    prepare: (opening) => opening.addInitScript('navigator.canShare = undefined'),
  });
  const plain = await downloadOf(page);
  await toggle(page, 'pnl').click();
  await downloadOf(page);
  const hurried = await downloadOf(page, () =>
    page.evaluate(() => {
      document.querySelector('[data-testid="toggle-pnl"]').click();
      document.querySelector('[aria-label="Share"]').click();
    }),
  );
  expect(samePixels(plain, hurried)).toBe(true);
});

test('Web Share gets the file alone; dismissing it is no error, and a failure is', async ({ openApp }) => {
  const { page } = await openApp(CARD);
  async function shareEndingIn(errorName) {
    await page.evaluate((name) => {
      globalThis.offered = null;
      navigator.canShare = () => true;
      navigator.share = async ({ files, ...rest }) => {
        globalThis.offered = { files: files.map((file) => [file.name, file.type]), ...rest };
        throw new DOMException('', name);
      };
    }, errorName);
    await button(page, 'Share').click();
    await eventually(async () => expect(await page.evaluate('offered')).not.toBeNull());
    await eventually(async () =>
      expect(await button(page, 'Share').getAttribute('aria-busy')).not.toBe('true'),
    );
  }

  await shareEndingIn('AbortError');
  expect(await page.evaluate('offered')).toEqual({ files: [['trade-AAPL.png', 'image/png']] });
  expect(await byId(page, 'export-problem').count()).toBe(0);
  await shareEndingIn('DataError');
  await expectText(byId(page, 'export-problem'), /Try again, or use Save image/);
  expect((await downloadOf(page, () => shareEndingIn('NotAllowedError'))).name).toBe('trade-AAPL.png');
});

test('"What this reveals" uses the trade’s numbers, and the eye hides them', async ({ openApp }) => {
  const { page } = await openApp(CARD);
  const reveals = byId(page, 'reveals');
  await expectText(reveals, /Your size stays private/);
  await toggle(page, 'pnl').click();
  await expectText(reveals, /give away your 1R, which is \$243\.86\./);
  const verdict = byId(page, 'reveals-verdict');
  await expectText(verdict, 'A viewer can estimate your risk and account size.');
  const [{ y, height }, share] = [await verdict.boundingBox(), await button(page, 'Share').boundingBox()];
  expect(share.y - (y + height)).toBeLessThan(20);
  expect(share.y + share.height).toBeLessThanOrEqual(page.viewportSize().height);
  await toggle(page, 'quantity').click();
  await expectText(reveals, /At its largest it is \$10,079\.09/);
  await expectAccessible(page);

  await button(page, 'Hide amounts').click();
  await expectText(reveals, /^\D*At its largest it is ••••\D*$/);
  expect(await toggle(page, 'pnl').isEnabled()).toBe(false);
  expect(await byId(page, 'share-card').innerText()).not.toMatch(/[$•]/);
  await button(page, 'Show amounts').click();
  expect(await toggle(page, 'pnl').isChecked()).toBe(false);
});

test('P&L is unavailable on a plan, and a hit is marked on an active trade', async ({ openApp }) => {
  const active = plannedTrade({}, { id: 't2' }).run(activate(), markHit('g1'));
  const { page } = await openApp({ journal: backupOf(plannedTrade(), active), path: '/share/t1' });
  await expectText(byId(page, 'share-card'), /PLANNED R:R 2\.8.*A plan, not a result/);
  expect(await toggle(page, 'pnl').isEnabled()).toBe(false);

  await page.goto('/share/t2');
  await expectVisible(page.getByRole('img', { name: /Target 1 · 60% hit at \+2\.0R/ }));
  await page.goto('/share/missing');
  await expectVisible(byText(page, 'Trade not found'));
});

test('a closed card marks its hits by their toggle, and one with no stop shows a percentage', async ({
  openApp,
}) => {
  const scaledOut = plannedTrade().run(activate(), markHit('g1'), closeTrade({ price: '50', note: 'Done' }));
  const { page } = await openApp({
    journal: backupOf(scaledOut, unplannedTrade({ id: 't2' })),
    path: '/share/t1',
  });
  await expectVisible(page.getByRole('img', { name: /Target 1 · 60% at \+2\.0R/ }));
  await toggle(page, 'hits').click();
  await expectVisible(page.getByRole('img', { name: /Target 1 · 60% hit at \+2\.0R/ }));

  await page.goto('/share/t2');
  await expectText(byId(page, 'share-card'), /RESULT \+8%/);
  expect(await byId(page, 'share-card').innerText()).not.toMatch(/\dR|\$/);
});

test('the period card shows money only by its toggle', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/dashboard' });
  await byId(page, 'share-period').click();
  await expectText(byId(page, 'share-card'), /TOTAL R \+2\.09R WIN RATE 100% TRADES 1 AVERAGE R \+2\.09R/);
  expect(await textIn((await downloadOf(page)).png)).not.toContain('509.64');
  await toggle(page, 'pnl').click();
  expect(await textIn((await downloadOf(page)).png)).toContain('509.64');
  await expectText(byId(page, 'reveals'), /typically risk, which is \$243\.86 a trade/);
});
