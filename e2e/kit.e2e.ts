// What the kit does for every screen: double taps, toasts and the keyboard.
import { exampleBackup, examplePlanEntry, generateJournal } from '@journal/core/testing';
import { expect } from 'vitest';
import { DOUBLE_TAP_MS } from '@/platform/double-tap-limits';
import { button, byId, expectGone, expectText, expectValue, expectVisible, tab } from './support';
import { dialog, signIn } from './support/account';
import { test } from './support/test';
import { activeTrade, on } from './support/trade';

/** Stops the page's timers of this length until the returned function is called, however slow the machine is. */
async function holdTimers(page, milliseconds) {
  await page.evaluate((held) => {
    const start = window.setTimeout;
    const waiting = [];
    window.setTimeout = (run, delay, ...rest) =>
      delay === held ? start(() => waiting.push(run)) : start(run, delay, ...rest);
    window.releaseTimers = () => {
      window.setTimeout = start;
      waiting.forEach((run) => run());
    };
  }, milliseconds);
  return () => page.evaluate(() => window.releaseTimers());
}

/** The worst double tap: its second half comes once the first has brought something else under the finger. */
async function doubleTap(control, untilChanged) {
  const page = control.page();
  await expectGone(byId(page, 'tap-shield'));
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  const release = await holdTimers(page, DOUBLE_TAP_MS);
  const clicks = await page.evaluateHandle(() => {
    const targets = [];
    addEventListener(
      'click',
      ({ isTrusted, target }) => isTrusted && targets.push(target.dataset.testid),
      true,
    );
    return targets;
  });
  await tap();
  await untilChanged();
  await tap();
  await expect.poll(async () => (await clicks.jsonValue())[1]).toBe('tap-shield');
  await release();
}

test('a double tap on + hides no amount, and one on × removes one target', async ({ openApp }) => {
  const { page } = await openApp();
  await doubleTap(byId(page, 'new-plan'), () => expectVisible(byId(page, 'ticker')));
  await expectVisible(button(page, 'Hide amounts'));

  for (const [index, price] of ['54', '56', '58'].entries()) {
    if (index > 0) await byId(page, 'add-target').click();
    await byId(page, `target-price-${index}`).fill(price);
  }
  await doubleTap(byId(page, 'remove-target-0'), () => expectGone(byId(page, 'target-price-2')));
  await expectValue(byId(page, 'target-price-0'), '56');
  await expectValue(byId(page, 'target-price-1'), '58');
});

test('a double tap on a Dashboard figure opens its explanation and no trade', async ({ openApp }) => {
  const journal = generateJournal({ closed: 30, now: new Date().toISOString() });
  const { page } = await openApp({ journal, path: '/dashboard', reducedMotion: true });
  await doubleTap(byId(page, 'figure-winRate'), () => expectVisible(byId(page, 'trade-row')));
  await expectVisible(byId(page, 'explain-value'));
  expect(new URL(page.url()).pathname).toBe('/dashboard');
});

test('a double tap on Clone makes one plan and opens no sheet', async ({ openApp, serve }) => {
  const server = await serve({ args: ['--demo'] });
  const { page } = await openApp({ server });
  await signIn(page, server, 'reader@example.com');
  await tab(page, 'Feed').click();
  await page.getByRole('radio', { name: 'All public' }).click();
  await doubleTap(button(page, 'Clone').first(), () => expectVisible(byId(page, 'ticker')));
  expect(await page.getByRole('dialog').count()).toBe(0);
  await page.goto('/');
  await expectVisible(byId(page, 'trade-row'));
  expect(await byId(page, 'trade-row').count()).toBe(1);
});

test('a double tap on Export saves one file', async ({ openApp }) => {
  const { page } = await openApp({ journal: exampleBackup([examplePlanEntry('aapl')]), path: '/settings' });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await doubleTap(button(page, 'Export JSON'), () => expect.poll(() => downloads.length).toBe(1));
  await tab(page, 'Plans').click();
  await expectVisible(byId(page, 'trade-row'));
  expect(downloads).toHaveLength(1);
});

test('a double tap on Delete in the menu does not also answer the dialog', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await button(page, 'More actions').click();
  await doubleTap(page.getByRole('menuitem', { name: 'Delete' }), () => expectVisible(dialog(page)));
  await button(dialog(page), 'Cancel').click();
  await expectText(byId(page, 'trade-state'), 'Active');
});

/** The controls and texts that the toast lies over: those that are drawn in its box and not scrolled out of sight. */
const underToast = (page) =>
  byId(page, 'toast').evaluate((toast) => {
    const { left, top, width, height } = toast.getBoundingClientRect();
    const covered = new Set();
    for (let x = left + 2; x < left + width; x += 8)
      for (let y = top + 2; y < top + height; y += 8)
        for (const element of document.elementsFromPoint(x, y)) {
          const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
          if (
            !toast.contains(element) &&
            !element.contains(toast) &&
            (hasText || element.matches('button, input, textarea, svg'))
          )
            covered.add(element.outerHTML.slice(0, 120));
        }
    return [...covered];
  });

test.for([
  { width: 390, height: 844 },
  { width: 320, height: 568, textScale: 2 },
])('at $width wide a toast covers neither the stop, Breakeven nor the readout', async (size, { openApp }) => {
  const { page } = await openApp({ ...on(activeTrade()), ...size, reducedMotion: true });
  await byId(page, 'mark-hit-0').waitFor();
  await holdTimers(page, 8000);
  await byId(page, 'mark-hit-0').click();
  await expectText(byId(page, 'toast'), /hit/);
  expect(await underToast(page)).toEqual([]);
  await button(page, 'Move stop to breakeven').click();
  await expectText(byId(page, 'toast'), /[Ss]top/);
  expect(await underToast(page)).toEqual([]);

  await button(page, 'Back').click();
  await expectVisible(byId(page, 'trade-row'));
  expect(await underToast(page)).toEqual([]);
  await byId(page, 'new-plan').click();
  await expectVisible(byId(page, 'readout-quantity'));
  expect(await underToast(page)).toEqual([]);
});

test('a keyboard works the menu and the dialog that it opens, and not the screen behind', async ({
  openApp,
}) => {
  const { page } = await openApp(on(activeTrade()));
  const expectFocused = (locator) =>
    expect.poll(() => locator.evaluate((element) => element === document.activeElement)).toBe(true);
  await button(page, 'More actions').press('Enter');
  await page.getByRole('menuitem', { name: 'Delete' }).press('Enter');
  await expectFocused(dialog(page));
  for (const name of ['Delete', 'Cancel', 'Delete']) {
    await page.keyboard.press('Tab');
    await expectFocused(button(dialog(page), name));
  }
  await page.keyboard.press('Escape');
  await expectGone(dialog(page));
  await expectFocused(button(page, 'More actions'));
  await expectText(byId(page, 'trade-state'), 'Active');
});
