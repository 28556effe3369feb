import { activate, emptyLog, markHit, recordTrade } from '@journal/core';
import { TradeScript, backupOf, plannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import { button, byId, byText, expectAccessible, expectGone, expectText, expectVisible } from './support';
import { test } from './support/test';
import { chooseFromMenu, expectTexts, on, recordFill, submitSheet } from './support/trade';

const withNoPlan = () =>
  new TradeScript(emptyLog('t3'), 't3', '2026-03-09T00:00:00Z').run(
    recordTrade({
      ticker: 'NVDA',
      assetClass: 'stock',
      direction: 'long',
      currency: 'USD',
      fills: [{ adds: true, price: '120', quantity: '10', at: '2026-03-02T15:00:20Z' }],
    }),
  );

async function type(page, fields) {
  for (const [name, text] of Object.entries(fields)) await byId(page, `past-${name}`).fill(text);
}

test('Plans opens with what is at risk and invested, and what the plans would add', async ({ openApp }) => {
  const active = plannedTrade().run(activate(), markHit('g1'));
  const large = { ticker: 'MSFT', entry: '100', stop: '99.8', targets: [{ price: '101', weightPct: '100' }] };
  const { page } = await openApp({
    journal: backupOf(active, plannedTrade(large, { id: 't2' }), withNoPlan()),
  });
  await expectTexts(page, {
    'open-at-risk': '$40.00',
    'open-invested': '$2,200.00',
    'planned-adds': '1 plan would add $100.00 at risk and $50,000.00 invested.',
    'open-totals': /leaves out 1 trade with no stop/,
  });
  const row = (ticker) => byId(page, 'trade-row').filter({ hasText: ticker });
  await expectText(
    row('AAPL'),
    /Long Active Entry \$50\.00 · Stop \$48\.00 Next \$58\.00 · 20 open · R:R 2\.8 .*\$40\.00 At risk/,
  );
  await expectText(row('NVDA'), /Entry \$120\.00 · No stop 10 open .*\$1,200\.00 Invested/);
  expect(await byId(page, 'plans-screen').innerText()).toMatch(/active · 2.*AAPL.*planned · 1.*MSFT/is);
  await expectAccessible(page);

  await row('MSFT').click();
  await button(page, 'Fit to account').click();
  await expectTexts(page, { 'trade-quantity': '100 shares', 'risk-amount': '$20.00' });
  await expectGone(byId(page, 'trade-position-warning'));
});

test('a past trade is logged from the empty Plans on one screen, and given its stop later', async ({
  openApp,
}) => {
  const { page } = await openApp({ timeZone: 'Asia/Singapore' });
  await expectVisible(byText(page, 'No plans yet'));
  await expectVisible(button(page, 'Create a plan'));
  await expectVisible(button(page, 'Import trades'));
  await button(page, 'Log a past trade').click();
  await type(page, { ticker: 'nvda', quantity: '10', 'entry-price': '120', 'exit-price': '1315', fees: '1' });
  await type(page, { 'entry-date': '2026-03-09', 'exit-date': '2026-03-02' });
  await byId(page, 'save-past-trade').click();
  await expectText(byId(page, 'past-failure'), "Not saved. The exit can't be before the entry.");
  await expectAccessible(page);

  await type(page, { 'exit-date': '2026-03-16', note: 'Earnings run' });
  await byId(page, 'save-past-trade').click();
  await button(page, 'Change it').click();
  await type(page, { 'exit-price': '131.5' });
  await expectText(byId(page, 'past-result'), '+$114.00');
  await byId(page, 'save-past-trade').click();
  await expectTexts(page, { 'trade-state': 'Closed', 'trade-pnl': '+$114.00', 'hold-time': '7d' });
  await expectText(byId(page, 'execution').first(), /Mar 9, 2026/);
  await expectGone(byId(page, 'trade-r'));

  await button(page, 'Add its stop').click();
  await byId(page, 'sheet-price').fill('121');
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, "A long's stop must be below the entry"));
  await submitSheet(page, { price: '115' });
  await expectTexts(page, { 'trade-r': '+2.28R', 'risk-amount': '$50.00' });
  await button(page, 'Back').click();
  await expectVisible(byText(page, 'No plans yet'));
});

test('a position that is still open is logged with its rate and stop', async ({ openApp }) => {
  const { page } = await openApp({ path: '/past-trade' });
  await byId(page, 'past-open').click();
  await type(page, {
    ticker: '0700.hk',
    quantity: '78',
    'entry-price': '400',
    'entry-date': '2026-03-02',
    stop: '390',
  });
  await type(page, { 'entry-rate': '7.8' });
  await byId(page, 'save-past-trade').click();
  await expectTexts(page, {
    'trade-state': 'Active',
    'trade-exposure': '$100.00',
    'rung-entry': /HK\$400\.00/,
  });
});

test('a trade with no plan is managed and corrected in money, with no R', async ({ openApp }) => {
  const { page } = await openApp(on(withNoPlan()));
  await expectTexts(page, { 'open-quantity': '10', 'trade-exposure': '—' });
  await expectAccessible(page);
  // The picker drops the entry's 20 seconds.
  await recordFill(page, 'Partial exit', { price: '125', quantity: '4', time: '2026-03-02T15:00' });
  await recordFill(page, 'Close', { price: '130', note: 'Done' });
  await expectText(byId(page, 'trade-pnl'), '+$80.00');

  await chooseFromMenu(page, 'Correct a mistake');
  await button(page, 'Remove Partial exit').click();
  await byId(page, 'correct-quantity-1').fill('10');
  await byId(page, 'save-correction').click();
  await expectText(byId(page, 'trade-pnl'), '+$100.00');
  await expectGone(byId(page, 'trade-r'));
});
