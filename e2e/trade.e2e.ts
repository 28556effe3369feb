import { markHit } from '@journal/core';
import { plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  eventually,
  expectAccessible,
  expectGone,
  expectText,
  expectValue,
  expectVisible,
  tab,
} from './support';
import { test } from './support/test';
import { activeTrade, expectTexts, fillSheet, on, recordFill, submitSheet } from './support/trade';

const expectFills = (page, count) =>
  eventually(async () => expect(await byId(page, 'execution').count()).toBe(count));

test('acceptance 4: Activate records the entry, and hitting a 60% target leaves 20 of 50', async ({
  openApp,
}) => {
  const { page } = await openApp(on(plannedTrade()));
  await expectTexts(page, { 'trade-state': 'Planned', 'trade-quantity': '50 shares' });
  await expectAccessible(page);
  await button(page, 'Activate').click();
  await expectTexts(page, { 'trade-state': 'Active', execution: /^Entry 50 @ \$50\.00/ });
  await byId(page, 'mark-hit-0').click();
  await expectTexts(page, { 'open-quantity': '20', 'trade-pnl': '+$120.00', 'trade-exposure': '$40.00' });
  await expectAccessible(page);
});

test('acceptance 5: closing needs a note, and History has the trade after a restart', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await button(page, 'Close').click();
  await fillSheet(page, { price: '54', note: '   ' });
  await expectTexts(page, { 'preview-pnl': '+$200.00', 'preview-r': '+2.0R' });
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, 'Add a note saying why you closed'));
  await expectText(byId(page, 'trade-state'), 'Active');
  await expectAccessible(page);

  await submitSheet(page, { note: 'Reached my level' });
  await expectTexts(page, { 'trade-state': 'Closed', 'trade-pnl': '+$200.00', 'trade-r': '+2.0R' });
  await expectAccessible(page);

  await page.goto('/');
  await tab(page, 'History').click();
  await button(page, /AAPL.*\+\$200\.00.*\+2\.0R/).click();
  await expectText(byId(page, 'close-note'), 'Reached my level');
  await expectGone(button(page, /^Entry/));
});

test('acceptance 6: an exit of 25 with 20 open is rejected with a message', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade().run(markHit('g1'))));
  await button(page, 'Partial exit').click();
  await fillSheet(page, { price: '53', quantity: '25' });
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, "You can't exit more than the open quantity of 20"));
  await page.reload();
  await expectText(byId(page, 'open-quantity'), '20');
});

test('a short with three fees books 156.90 and 1.57R, in the preview, on the trade and in History', async ({
  openApp,
}) => {
  const targets = [{ price: '72', weightPct: '100' }];
  const { page } = await openApp(on(plannedTrade({ direction: 'short', entry: '80', stop: '84', targets })));
  await recordFill(page, 'Filled at another price', { fee: '1.25' });
  await recordFill(page, 'Partial exit', { price: '76', quantity: '10', fee: '0.75' });

  await button(page, 'Partial exit').click();
  await button(page, 'All').click();
  await fillSheet(page, { price: '72', fee: '1.10' });
  await expectTexts(page, { 'preview-pnl': '+$156.90', 'preview-r': '+1.57R' });
  await submitSheet(page, { note: 'Covered' });
  await expectTexts(page, { 'trade-pnl': '+$156.90', 'trade-r': '+1.57R' });
  await page.goto('/history');
  await expectVisible(button(page, /\+\$156\.90.*\+1\.57R/));
});

test('the last target is confirmed with an editable note, and books the planned R:R', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade().run(markHit('g1'))));
  await byId(page, 'mark-hit-1').click();
  await expectValue(byId(page, 'sheet-note'), 'Target 2 hit');
  await expectTexts(page, { 'preview-pnl': '+$280.00', 'preview-r': '+2.8R', 'trade-state': 'Active' });
  await submitSheet(page);
  await expectText(byId(page, 'outcome-row').last(), 'Total +$280.00 +2.8R +$280.00 +2.8R');
});

test('a gap past a target, breakeven, then Stopped out: the review tells each', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await byId(page, 'other-fill-0').click();
  await submitSheet(page, { price: '55', time: '2026-03-04T14:30' });
  await expectText(byId(page, 'rung-target-0'), /\+\$150\.00 \+2\.0R · Hit Mar 4 · 30 shares · at \$55\.00/);
  await button(page, 'Move stop to breakeven').click();
  await expectTexts(page, { 'trade-exposure': '$0.00', 'rung-initialStop': /\$48\.00/ });

  await button(page, 'Stopped out').click();
  await expectValue(byId(page, 'sheet-price'), '50');
  await submitSheet(page, { time: '2026-03-05T19:00' });
  await expectTexts(page, {
    'close-note': 'Stopped out',
    'hold-time': '3d 4h',
    'stop-moves': /\$48\.00 → \$50\.00/,
  });
  await expectText(byId(page, 'outcome-row').nth(1), 'Target 1 +$120.00 30 @ $54.00 +$150.00 30 @ $55.00');
  await expectText(byId(page, 'outcome-row').nth(2), 'Target 2 +$160.00 20 @ $58.00 Not hit');
  await eventually(async () => expect((await byId(page, 'trade-pnl').boundingBox()).y).toBeGreaterThan(0));
});

test('Scale in previews the average and the risk, reads decimal commas, and re-splits the targets', async ({
  openApp,
}) => {
  const { page } = await openApp({ ...on(activeTrade()), locale: 'de-DE' });
  await button(page, 'Scale in').click();
  await fillSheet(page, { price: '51,50', quantity: '25' });
  await expectTexts(page, { 'preview-average': '50,50 $', 'preview-risk': '187,50 $' });
  await submitSheet(page);
  await expectTexts(page, { 'rung-target-0': /45 shares/, 'rung-target-1': /30 shares/ });
});

test('a sheet names what is wrong, and asks before it drops what was typed', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await button(page, 'Partial exit').click();
  await fillSheet(page, { price: '1.2.3', quantity: '5' });
  await expectVisible(byText(page, 'Enter a number such as 1234.56'));
  await fillSheet(page, { price: '53', time: '2026-03-01T10:00' });
  await expectVisible(byText(page, /^The time can't be before the entry/));
  await fillSheet(page, { time: '2999-01-01T10:00' });
  await expectVisible(byText(page, "The time can't be in the future"));

  // Half a date must not be taken as now.
  await fillSheet(page, { time: '2026-03-04T10:00' });
  await byId(page, 'sheet-time').press('Backspace');
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, 'Enter the whole date and time'));
  await expectText(byId(page, 'open-quantity'), '50');

  await button(page, 'Dismiss').click();
  await button(page, 'Keep editing').click();
  await expectValue(byId(page, 'sheet-price'), '53');
});

test('Undo takes back a hit, and Activate', async ({ openApp }) => {
  const { page } = await openApp(on(plannedTrade()));
  await button(page, 'Activate').click();
  await button(page, 'Undo').click();
  await expectText(byId(page, 'trade-state'), 'Planned');
  await button(page, 'Activate').click();
  await byId(page, 'mark-hit-0').click();
  await expectText(byId(page, 'open-quantity'), '20');
  await button(page, 'Undo').click();
  await expectText(byId(page, 'open-quantity'), '50');
});

test('a fill can be corrected or removed, but not so as to empty the position', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade().run(markHit('g1'))));
  await byId(page, 'execution').first().click();
  await fillSheet(page, { quantity: '30' });
  await expectText(byId(page, 'sheet-failure'), /would leave nothing open/);
  await expectGone(button(page, 'Remove fill'));
  await submitSheet(page, { price: '50.5', quantity: '50' });
  await expectTexts(page, { 'rung-averageEntry': /\$50\.50/, 'trade-pnl': '+$105.00' });

  await byId(page, 'execution').last().click();
  await button(page, 'Remove fill').click();
  await button(page, 'Remove').click();
  await expectTexts(page, { 'open-quantity': '50', 'mark-hit-0': 'Mark hit' });
});

test('a double tap records one fill, and hits nothing that moved under the finger', async ({ openApp }) => {
  const { page } = await openApp({ ...on(plannedTrade()), reducedMotion: true });
  await button(page, 'Activate').dblclick({ delay: 60 });
  await expectText(byId(page, 'trade-state'), 'Active');
  expect(await byId(page, 'fill-sheet').count()).toBe(0);
  await byId(page, 'mark-hit-0').dblclick({ delay: 60 });
  await expectFills(page, 2);

  await button(page, 'Scale in').click();
  await fillSheet(page, { price: '52', quantity: '5' });
  await byId(page, 'sheet-submit').dblclick({ delay: 60 });
  await expectGone(byId(page, 'fill-sheet'));
  await page.reload();
  await expectTexts(page, { 'trade-state': 'Active', 'open-quantity': '25' });
});

test('a full disk shows an error, keeps the form, and the same tap works once there is room', async ({
  openApp,
}) => {
  const { page } = await openApp(on(activeTrade()));
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.freeDisk = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await byId(page, 'mark-hit-0').click();
  await expectTexts(page, { toast: /Could not save that/, 'open-quantity': '50' });

  await button(page, 'Close').click();
  await fillSheet(page, { price: '54', note: 'Reached my level' });
  await byId(page, 'sheet-submit').click();
  await expectTexts(page, { 'sheet-failure': /Could not save that/, 'trade-state': 'Active' });
  await expectValue(byId(page, 'sheet-note'), 'Reached my level');

  await page.evaluate(() => void globalThis.freeDisk());
  await submitSheet(page);
  await expectText(byId(page, 'trade-pnl'), '+$200.00');
});
