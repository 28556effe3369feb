import { activate, adjustTrade, closeTrade, markHit, partialExit, scaleIn } from '@journal/core';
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
} from './support';
import { test } from './support/test';
import { expectTexts, fillSheet, recordFill } from './support/trade';

const on = (script) => ({ journal: backupOf(script), path: '/trade/t1' });
const active = () => plannedTrade().run(activate());

async function chooseFromMenu(page, name) {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

test('the stop trails past the entry, but not past an open target, and R keeps its measure', async ({
  openApp,
}) => {
  const { page } = await openApp(on(active()));
  await byId(page, 'trade-stop').fill('54');
  await button(page, 'Save changes').click();
  await expectVisible(byText(page, 'The stop must stay below the nearest open target'));

  await byId(page, 'trade-stop').fill('51');
  await expectVisible(byText(page, 'Locked in $50.00 · 0.5R'));
  await button(page, 'Save changes').click();
  await expectTexts(page, { 'trade-exposure': '$50.00', 'rung-stop': /\+0\.5R/, 'rung-target-0': /\+2\.0R/ });
});

test('open targets are edited in place, a hit one is fixed, and the weights must total 100%', async ({
  openApp,
}) => {
  const { page } = await openApp(on(active().run(markHit('g1'))));
  await button(page, 'Edit targets').click();
  await byId(page, 'add-target').click();
  expect(await byId(page, 'target-price-0').count()).toBe(0);
  await byId(page, 'target-r-2').fill('6');
  await byId(page, 'target-weight-2').fill('10');
  await button(page, 'Save changes').click();
  await expectVisible(byText(page, 'Weights must total 100%'));
  await expectAccessible(page);

  await button(page, 'Give the rest to this target').first().click();
  await button(page, 'Save changes').click();
  await expectTexts(page, { 'rung-target-1': /15 shares/, 'rung-target-2': /\$62\.00.*5 shares/ });
});

test('typed notes survive a restart, and leaving or recording asks about them first', async ({ openApp }) => {
  const { page } = await openApp({ journal: backupOf(active()) });
  await button(page, /AAPL/).click();
  await byId(page, 'trade-notes').fill('Earnings on Thursday');
  await byId(page, 'mark-hit-0').click();
  await button(page, 'Keep editing').click();
  await expectText(byId(page, 'open-quantity'), '50');

  await page.goto('/');
  await button(page, /AAPL/).click();
  await expectValue(byId(page, 'trade-notes'), 'Earnings on Thursday');
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expectGone(byId(page, 'trade-screen'));
  await button(page, /AAPL/).click();
  await expectValue(byId(page, 'trade-notes'), 'Earnings on Thursday');
  await expectVisible(button(page, 'Close'));
});

test("the browser's Back asks before it drops a half-written close note", async ({ openApp }) => {
  const { page } = await openApp({ journal: backupOf(active()) });
  await button(page, /AAPL/).click();
  await button(page, 'Close').click();
  await fillSheet(page, { note: 'Half a thought' });
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expectValue(byId(page, 'sheet-note'), 'Half a thought');
});

test('notes being typed when the trade closes elsewhere stay on screen', async ({ openApp }) => {
  const { page, context } = await openApp(on(active()));
  await expectText(byId(page, 'trade-state'), 'Active');
  const other = await context.newPage();
  await other.goto('/trade/t1');
  await expectText(byId(other, 'trade-state'), 'Active');
  await byId(page, 'trade-notes').fill('Still typing');
  await recordFill(other, 'Close', { price: '54', note: 'Done' });
  await expectTexts(page, { 'trade-state': 'Closed', 'stranded-edits': /Still typing/ });
});

test('a plan is re-sized on request, edited, cancelled, duplicated and deleted', async ({ openApp }) => {
  const { page } = await openApp(on(plannedTrade({ accountSize: '20000' })));
  await expectText(byId(page, 'trade-quantity'), '100 shares');
  await button(page, 'Re-size').click();
  await expectTexts(page, { 'trade-quantity': '50 shares', 'trade-risk': '$100.00' });

  await button(page, 'Edit').click();
  await byId(page, 'stop').fill('49');
  await byId(page, 'save-plan').click();
  await expectText(byId(page, 'trade-quantity'), '100 shares');

  await button(page, 'Cancel').click();
  await button(page, 'Cancel plan').click();
  await expectText(byId(page, 'trade-state'), 'Cancelled');
  await button(page, 'Duplicate').click();
  await expectValue(byId(page, 'stop'), '49');

  await page.goto('/trade/t1');
  await chooseFromMenu(page, 'Delete');
  await button(page, 'Delete').click();
  await expectVisible(byText(page, 'No plans yet'));
  await page.goto('/trade/t1');
  await expectVisible(byText(page, 'This trade is not in your journal'));
});

test('a read that fails says so, and can be tried again', async ({ openApp }) => {
  const { page } = await openApp(on(active()));
  await expectText(byId(page, 'trade-state'), 'Active');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (globalThis.readsWork) return get.call(this, key);
      throw new DOMException(`Cannot read ${key}`, 'NotReadableError');
    };
  });
  await page.reload();
  await expectVisible(byText(page, 'This trade could not be opened'));
  await page.evaluate(() => (globalThis.readsWork = true));
  await button(page, 'Try again').click();
  await expectText(byId(page, 'trade-state'), 'Active');
});

test('the eye hides every amount, and leaves prices and R', async ({ openApp }) => {
  const script = active().run(markHit('g1', { fee: '1.25' }), closeTrade({ price: '57', note: 'Done' }));
  const { page } = await openApp(on(script));
  await button(page, 'Hide amounts').click();
  await expectTexts(page, { 'trade-pnl': '••••', 'trade-r': '+2.59R' });
  const shown = await byId(page, 'trade-screen').innerText();
  const prices = ['$2.00', '$48.00', '$50.00', '$54.00', '$55.20', '$57.00', '$58.00'];
  expect([...new Set(shown.match(/\$[\d,.]*\d/g))].sort()).toEqual(prices);
});

test('exits from two devices that overshoot are explained, and can be settled', async ({ openApp }) => {
  const phone = active();
  const tablet = phone.fork('tablet').run(partialExit({ price: '53', quantity: '30' }));
  const { page } = await openApp(on(phone.run(partialExit({ price: '53', quantity: '30' })).merge(tablet)));
  await expectText(byId(page, 'execution').last(), /20 @ \$53\.00.*Recorded as 30/);
  await expectAccessible(page);
  await button(page, 'Keep these quantities').click();
  await expectGone(byId(page, 'flag-exitsClamped'));
  await recordFill(page, 'Add the note', { note: 'Sold from both devices' });
  await expectTexts(page, { 'close-note': 'Sold from both devices', 'trade-pnl': '+$150.00' });
  await expectGone(byId(page, 'flag-noteMissing'));
});

test("a close that took another device's scale-in is mended by removing that fill", async ({ openApp }) => {
  const phone = active();
  const tablet = phone.fork('tablet').run(scaleIn({ price: '52', quantity: '10' }));
  const { page } = await openApp(on(phone.run(closeTrade({ price: '54', note: 'Done' })).merge(tablet)));
  await expectVisible(byId(page, 'flag-closeTookRest'));
  await button(page, /^Scale in/).click();
  await button(page, 'Remove fill').click();
  await button(page, 'Remove').click();
  await expectText(byId(page, 'trade-pnl'), '+$200.00');
  await expectGone(byId(page, 'flag-closeTookRest'));
});

test.for([
  ['Restore', '49'],
  ['Dismiss', '48'],
])('%s settles an edit that lost a conflict', async ([choice, stop], { openApp }) => {
  const phone = active();
  const tablet = phone.fork('tablet', '2026-03-05T00:00:00Z').run(adjustTrade({ thesis: 'Newer' }));
  const { page } = await openApp(on(phone.run(adjustTrade({ stop: '49' })).merge(tablet)));
  await expectText(byId(page, 'lost-edit'), /Stop \$49\.00/);
  await button(page, choice).click();
  await expectGone(byId(page, 'lost-edit'));
  await expectValue(byId(page, 'trade-stop'), stop);
  await expectValue(byId(page, 'trade-notes'), 'Newer');
});
