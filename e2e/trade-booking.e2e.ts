import { adjustTrade, closeTrade, markHit, recordSplit, scaleIn } from '@journal/core';
import { plannedTrade } from '@journal/core/testing';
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
import {
  activeTrade,
  chooseFromMenu,
  expectTexts,
  fillSheet,
  on,
  recordFill,
  submitSheet,
} from './support/trade';

const targets = (...prices) =>
  prices.map((price, place) => ({ id: `g${place + 1}`, price, weightPct: String(100 / prices.length) }));

test('an add after an exit leaves 450 booked, a cost of 60.80 and 280 at risk', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade({ riskPct: '2', targets: targets('80') })));
  await recordFill(page, 'Partial exit', { price: '55', quantity: '90' });
  await recordFill(page, 'Scale in', { price: '62', quantity: '90' });
  await byId(page, 'trade-stop').fill('58');
  await button(page, 'Save changes').click();
  await expectTexts(page, {
    'trade-pnl': '+$450.00',
    'trade-exposure': '$280.00',
    'trade-exposure-r': '1.4R',
    'stop-exposure': 'At risk $280.00 · 1.4R',
    'rung-averageEntry': /Cost of open units \$60\.80 Average entry \$55\.684/,
  });
  await button(page, 'Stopped out').click();
  await expectText(byId(page, 'preview-pnl'), '+$170.00');
});

test('10 shares of a plan 8 times the account lose 1R, once they are the whole position', async ({
  openApp,
}) => {
  const plan = { accountSize: '6000', entry: '592.10', stop: '591.40', targets: targets('595') };
  const { page } = await openApp(on(plannedTrade(plan), { accountSize: '6000' }));
  await expectText(byId(page, 'trade-position-warning'), /larger than the account: \$50,328\.50, or 8\.39×/);
  await button(page, 'Filled at another price').click();
  await fillSheet(page, { quantity: '10' });
  await byId(page, 'sheet-submit').click();
  await button(page, 'The rest comes later').click();
  await expectText(byId(page, 'trade-exposure-r'), '0.12R');
  await button(page, 'Undo').click();

  await button(page, 'Filled at another price').click();
  await fillSheet(page, { quantity: '10' });
  await byId(page, 'sheet-submit').click();
  await button(page, 'It is the whole position').click();
  await recordFill(page, 'Stopped out', {});
  await expectTexts(page, { 'trade-pnl': '−$7.00', 'trade-r': '−1.0R' });
});

test('540 typed for 54 is queried first, and can be corrected after', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade()));
  await button(page, 'Close').click();
  await fillSheet(page, { price: '540', note: 'Done' });
  await byId(page, 'sheet-submit').click();
  await button(page, 'Change it').click();
  await byId(page, 'sheet-submit').click();
  await button(page, 'Record $540.00').click();
  await expectText(byId(page, 'trade-r'), '+245.0R');

  await chooseFromMenu(page, 'Correct a mistake');
  await byId(page, 'correct-price-1').fill('54');
  await byId(page, 'correct-quantity-1').fill('30');
  await expectText(byId(page, 'correct-failure'), /would leave 20 open/);
  await button(page, 'Add exit').click();
  await byId(page, 'correct-price-2').fill('54');
  await byId(page, 'correct-quantity-2').fill('20');
  await byId(page, 'correct-ticker').fill('aapl.mx');
  await expectText(byId(page, 'correct-result'), '+$200.00 · +2.0R');
  await expectAccessible(page);
  await byId(page, 'save-correction').click();
  await expectTexts(page, {
    'trade-state': 'Closed',
    'trade-corrected': 'Corrected',
    'trade-r': '+2.0R',
    correction: /Ticker AAPL .*50 @ \$540\.00.*\+\$24,500\.00/,
  });
});

test('the usual fee is on every fill, and alone is no red loss', async ({ openApp }) => {
  const stockFee = { perFill: '1', perUnit: '0.01', pctOfValue: '0' };
  const { page } = await openApp(on(plannedTrade(), { stockFee }));
  await button(page, 'Activate').click();
  await expectTexts(page, { toast: /50 @ \$50\.00, fee \$1\.50/, 'trade-pnl': '−$1.50' });
  await expectVisible(byText(page, 'Realized so far (fees only)'));
  await byId(page, 'mark-hit-0').click();
  await expectText(byId(page, 'trade-pnl'), '+$117.20');

  await button(page, 'Partial exit').click();
  await fillSheet(page, { price: '55', quantity: '10' });
  await expectValue(byId(page, 'sheet-fee'), '1.10');
  await byId(page, 'sheet-fee-sign').click();
  await submitSheet(page);
  await expectText(byId(page, 'execution').last(), /rebate \$1\.10/);
  await expectText(byId(page, 'fees'), '−$1.70');
});

test('each fill has its rate: 50 at 50 dollars (0.90), sold at 54 (0.92), is 234 euros', async ({
  openApp,
}) => {
  const plan = { currency: 'EUR', priceCurrency: 'USD', rate: '0.9', quantity: '50' };
  const { page } = await openApp(on(activeTrade(plan), { currency: 'EUR' }));
  await expectTexts(page, { 'trade-exposure': '€90.00', 'rung-target-0': /\$54\.00.*\+€108\.00/ });
  await button(page, 'Close').click();
  await expectValue(byId(page, 'sheet-rate'), '0.9');
  await submitSheet(page, { price: '54', rate: '0.92', note: 'Done' });
  await expectText(byId(page, 'trade-pnl'), '+€234.00');
  await expectText(byId(page, 'execution').last(), /1 USD = 0\.92 EUR/);
});

test('a split restates the levels and no money, and income counts apart from fees', async ({ openApp }) => {
  const { page } = await openApp(
    on(activeTrade({ entry: '890', stop: '840', targets: targets('990'), quantity: '1' })),
  );
  await chooseFromMenu(page, 'Split');
  await submitSheet(page, { newUnits: '3' });
  await expectTexts(page, { 'open-quantity': '3', 'trade-exposure': '$50.00', split: /3-for-1 split/ });
  await expectValue(byId(page, 'trade-stop'), '280');
  await recordFill(page, 'Close', { price: '300', note: 'Done' });
  await expectText(byId(page, 'trade-pnl'), '+$10.00');

  await chooseFromMenu(page, 'Income or cost');
  await button(page, 'Dividend').click();
  await submitSheet(page, { amount: '2.50' });
  await expectTexts(page, { 'trade-pnl': '+$12.50', income: /^Dividend .*\+\$2\.50/ });
  await byId(page, 'income').click();
  await byText(page, 'Cost').click();
  await submitSheet(page);
  await expectText(byId(page, 'trade-pnl'), '+$7.50');
});

test('a mistyped split is corrected after the close, together with its exit', async ({ openApp }) => {
  const { page } = await openApp(
    on(
      activeTrade({ entry: '890', stop: '840', targets: targets('990'), quantity: '1' }).run(
        recordSplit({ newUnits: '3', oldUnits: '1' }),
        closeTrade({ price: '450', note: 'Done' }),
      ),
    ),
  );
  await chooseFromMenu(page, 'Correct a mistake');
  await byId(page, 'correct-newUnits-0').fill('2');
  await expectVisible(byId(page, 'correct-failure'));
  await byId(page, 'correct-quantity-1').fill('2');
  await byId(page, 'save-correction').click();
  await expectTexts(page, { 'trade-pnl': '+$10.00', split: /2-for-1 split/ });
});

test('a write-off closes 100 at 2 for −200, unqueried', async ({ openApp }) => {
  const { page } = await openApp(on(activeTrade({ entry: '2', stop: '1', targets: targets('4') })));
  await chooseFromMenu(page, 'Write off');
  await submitSheet(page);
  await expectTexts(page, { 'trade-pnl': '−$200.00', 'close-note': 'Written off' });
});

test('1.5 shares split 0.75, 0.45 and 0.3, and a target moved below a hit one leaves its name', async ({
  openApp,
}) => {
  const ladder = ['50', '30', '20'].map((weightPct, place) => ({
    id: `g${place + 1}`,
    price: `${660 + 20 * place}`,
    weightPct,
  }));
  const { page } = await openApp(
    on(activeTrade({ entry: '605', stop: '580', targets: ladder, quantity: '1.5', fractionalShares: true })),
  );
  await expectTexts(page, {
    'rung-target-0': /0\.75 shares/,
    'rung-target-1': /0\.45 shares/,
    'rung-target-2': /0\.3 shares/,
  });
  await byId(page, 'mark-hit-0').click();
  await button(page, 'Edit targets').click();
  await byId(page, 'target-price-1').fill('640');
  await button(page, 'Save changes').click();
  await expectTexts(page, {
    'rung-target-0': /^Target 1 \$660\.00.*Hit/,
    'rung-target-1': /^Target 2 \$640\.00/,
  });
});

test('a fill past the stop locks nothing in, and an impossible quantity is refused', async ({ openApp }) => {
  const { page } = await openApp(on(plannedTrade()));
  await recordFill(page, 'Filled at another price', { price: '47' });
  await expectTexts(page, {
    'trade-exposure': '—',
    'stop-exposure': 'The last fill is already past this stop',
  });
  await expectGone(byText(page, /Locked in/));

  await button(page, 'Scale in').click();
  await fillSheet(page, { price: '49', quantity: '999999999999999' });
  await expectText(byId(page, 'sheet-failure'), /too large/);
});

test('a hit cannot be removed while the stop is past it, and an undone Breakeven leaves no move', async ({
  openApp,
}) => {
  const { page } = await openApp(on(activeTrade().run(markHit('g1'))));
  await button(page, 'Move stop to breakeven').click();
  await expectVisible(byId(page, 'stop-moves'));
  await button(page, 'Undo').click();
  await expectGone(byId(page, 'stop-moves'));

  await byId(page, 'trade-stop').fill('55');
  await button(page, 'Save changes').click();
  await expectText(byId(page, 'trade-exposure'), '$100.00');
  await byId(page, 'execution').last().click();
  await button(page, 'Remove fill').click();
  await button(page, 'Remove').click();
  await expectText(byId(page, 'sheet-failure'), /reopen a target that the stop has passed/);
});

test.for([
  ['long', { targets: targets('54', '56', '58', '60', '62') }, '55', '49'],
  ['short', { direction: 'short', stop: '52', targets: targets('46', '44', '42', '40', '38') }, '45', '51'],
])(
  'a %s with five targets shows its stop and next target, clear of a toast',
  async ([, plan, added, stop], { openApp }) => {
    const script = activeTrade(plan).run(
      markHit('g1'),
      scaleIn({ price: added, quantity: '10' }),
      adjustTrade({ stop }),
    );
    const { page } = await openApp(on(script));
    await byId(page, 'mark-hit-1').click();
    await expectText(byId(page, 'toast'), /Target 2 hit/);
    const fold = (await byId(page, 'toast').boundingBox()).y;
    for (const control of [byId(page, 'mark-hit-2'), byId(page, 'trade-stop'), button(page, 'Stopped out')]) {
      const { y, height } = await control.boundingBox();
      expect(y + height).toBeLessThanOrEqual(fold);
    }
    expect((await byId(page, 'trade-state').boundingBox()).y).toBeGreaterThan(60);
  },
);
