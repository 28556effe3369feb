import { closeTrade, markHit } from '@journal/core';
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
import { activeTrade, chooseFromMenu, expectTexts, fillSheet, on, submitSheet } from './support/trade';

test('the stop trails past the entry, but not past an open target, and R keeps its measure', async ({
  openApp,
}) => {
  const { page } = await openApp(on(activeTrade()));
  await byId(page, 'trade-stop').fill('54');
  await button(page, 'Save changes').click();
  await expectVisible(byText(page, 'The stop must stay below the nearest open target'));

  await byId(page, 'trade-stop').fill('51');
  await expectVisible(byText(page, 'Locked in $50.00 · 0.5R'));
  await button(page, 'Save changes').click();
  await expectTexts(page, {
    'trade-exposure': '$50.00',
    'stop-moves': /→ \+0\.5R/,
    'rung-target-0': /\+2\.0R/,
  });

  await button(page, 'Undo').click();
  await expectValue(byId(page, 'trade-stop'), '48');
  await expectGone(byId(page, 'stop-moves'));
});

test('open targets are edited in place, a hit one is fixed, and the weights must total 100%', async ({
  openApp,
}) => {
  const { page } = await openApp(on(activeTrade().run(markHit('g1'))));
  await button(page, 'Edit targets').click();
  await byId(page, 'add-target').click();
  expect(await byId(page, 'target-price-0').count()).toBe(0);
  await byId(page, 'target-r-2').fill('6');
  await byId(page, 'target-weight-2').fill('10');
  await button(page, 'Save changes').click();
  await expectVisible(byText(page, 'Weights must total 100%'));
  await expectAccessible(page);

  await byId(page, 'give-rest-1').click();
  await button(page, 'Save changes').click();
  await expectTexts(page, { 'rung-target-1': /15 shares/, 'rung-target-2': /\$62\.00.*5 shares/ });
});

test('typed notes survive a restart, and leaving or recording asks about them first', async ({ openApp }) => {
  const { page } = await openApp({ journal: backupOf(activeTrade()) });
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
  const { page } = await openApp({ journal: backupOf(activeTrade()) });
  await button(page, /AAPL/).click();
  await button(page, 'Close').click();
  await fillSheet(page, { note: 'Half a thought' });
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expectValue(byId(page, 'sheet-note'), 'Half a thought');
  expect(page.url()).toMatch(/\/trade\/t1$/);

  await page.goBack();
  await button(page, 'Discard').click();
  await expectVisible(byId(page, 'plans-screen'));
  await expectGone(byId(page, 'trade-screen'));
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
  await submitSheet(page, { note: 'Gapped past my entry' });
  await expectTexts(page, { 'trade-state': 'Cancelled', 'cancel-reason': 'Gapped past my entry' });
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
  const { page } = await openApp(on(activeTrade()));
  await expectText(byId(page, 'trade-state'), 'Active');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (globalThis.readsWork || key !== 'trade:t1') return get.call(this, key);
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
  const script = activeTrade().run(markHit('g1', { fee: '1.25' }), closeTrade({ price: '57', note: 'Done' }));
  const { page } = await openApp(on(script));
  await button(page, 'Hide amounts').click();
  await expectTexts(page, { 'trade-pnl': '••••', 'trade-r': '+2.59R', fees: '••••' });
  const shown = await byId(page, 'trade-screen').innerText();
  const prices = ['$48.00', '$50.00', '$54.00', '$55.20', '$57.00', '$58.00'];
  expect([...new Set(shown.match(/\$[\d,.]*\d/g))].sort()).toEqual(prices);
});

test('with amounts hidden a sheet shows no fee, and an untouched one keeps its value', async ({
  openApp,
}) => {
  const fee = { perFill: '1.37', perUnit: '0', pctOfValue: '0' };
  const { page } = await openApp(on(activeTrade().run(markHit('g1', { fee: '7.77' })), { stockFee: fee }));
  await button(page, 'Hide amounts').click();
  await byId(page, 'execution').last().click();
  await expectValue(byId(page, 'sheet-fee'), '');
  await submitSheet(page, { price: '55' });

  await button(page, 'Close').click();
  await fillSheet(page, { price: '55', note: 'Done' });
  await expectValue(byId(page, 'sheet-fee'), '');
  await expectText(byId(page, 'preview-pnl'), '••••');
  await submitSheet(page);
  await button(page, 'Show amounts').click();
  await expectTexts(page, { fees: '−$9.14', 'trade-pnl': '+$240.86' });
});

test('the Close sheet takes tags, and a closed trade a setup and a review', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await button(page, 'Close').click();
  await byId(byId(page, 'fill-sheet'), 'add-tag').click();
  await byId(page, 'tag-name').fill('Chased');
  await submitSheet(page, { price: '49', note: 'Out' });

  await byId(page, 'add-setup').click();
  await byId(page, 'setup-name').fill('Breakout');
  await button(page, 'Use this name').click();
  await byId(page, 'trade-review').fill('Wait for the close');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'toast'), 'Changes saved');
  await page.goto('/history');
  await button(page, /AAPL.*Breakout.*Chased/).click();
  await expectValue(byId(page, 'trade-review'), 'Wait for the close');
});
