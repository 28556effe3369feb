import { activate, adjustTrade, cancelPlan, closeTrade, editPlan, partialExit, scaleIn } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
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
import { NO_RATE_LIMIT, signIn, syncNow } from './support/account';
import { test } from './support/test';
import { activeTrade, expectTexts, on, recordFill, submitSheet } from './support/trade';

const LATER = '2026-03-05T00:00:00Z';

async function secondTab(context) {
  const other = await context.newPage();
  await other.goto('/trade/t1');
  await expectText(byId(other, 'trade-state'), 'Active');
  return other;
}

async function saveInline(page, fields) {
  for (const [testId, text] of Object.entries(fields)) await byId(page, testId).fill(text);
  await button(page, 'Save changes').click();
}

test('Save writes only what was changed, and asks where that changed meanwhile', async ({ openApp }) => {
  const { page, context } = await openApp(on(activeTrade()));
  await byId(page, 'trade-notes').fill('Mine');
  const other = await secondTab(context);
  await button(other, 'Discard').click();
  await other.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await saveInline(other, { 'trade-stop': '49', 'trade-notes': 'Theirs' });
  await expectValue(byId(page, 'trade-stop'), '49');

  await button(page, 'Save changes').click();
  await expectVisible(byText(page, 'The notes now say “Theirs”'));
  await button(page, 'Save mine').click();
  await expectValue(byId(other, 'trade-notes'), 'Mine');
  await expectValue(byId(other, 'trade-stop'), '49');

  await byId(page, 'trade-stop').fill('49.5');
  await saveInline(other, { 'trade-stop': '50' });
  await expectText(byId(page, 'trade-exposure'), '$0.00');
  await button(page, 'Save changes').click();
  await button(page, 'Keep the other').click();
  await expectValue(byId(page, 'trade-stop'), '50');

  await byId(page, 'trade-notes').fill('Still typing');
  await recordFill(other, 'Close', { price: '54', note: 'Done' });
  await expectTexts(page, { 'trade-state': 'Closed', 'stranded-edits': /Still typing/ });
});

test('an edit that syncs in while the Editor is open outlasts its Save', async ({ serve, openApp }) => {
  const server = await serve({ env: NO_RATE_LIMIT });
  const { page, context } = await openApp({ server, journal: backupOf(plannedTrade()) });
  await signIn(page, server, 'trader@example.com', 'Add to my account');
  const other = (await openApp({ server })).page;
  await signIn(other, server, 'trader@example.com');
  await page.goto('/editor?edit=t1');
  await byId(page, 'target-price-1').fill('60');
  await context.setOffline(true);

  await other.goto('/editor?edit=t1');
  await byId(other, 'stop').fill('47');
  await byId(other, 'thesis').fill('Theirs');
  await byId(other, 'save-plan').click();
  await expectText(byId(other, 'trade-state'), 'Planned');
  await other.goto('/');
  await syncNow(other);
  await context.setOffline(false);
  await expectValue(byId(page, 'stop'), '47');

  await byId(page, 'save-plan').click();
  await expectText(byId(page, 'trade-state'), 'Planned');
  await page.goto('/editor?edit=t1');
  for (const [testId, text] of Object.entries({ stop: '47', thesis: 'Theirs', 'target-price-1': '60' }))
    await expectValue(byId(page, testId), text);
});

test('exits from two devices that overshoot are explained, and can be settled', async ({ openApp }) => {
  const phone = activeTrade();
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
  const phone = activeTrade();
  const tablet = phone.fork('tablet').run(scaleIn({ price: '52', quantity: '10' }));
  const { page } = await openApp(on(phone.run(closeTrade({ price: '54', note: 'Done' })).merge(tablet)));
  await expectVisible(byId(page, 'flag-closeTookRest'));
  await button(page, /^Scale in/).click();
  await button(page, 'Remove fill').click();
  await button(page, 'Remove').click();
  await expectText(byId(page, 'trade-pnl'), '+$200.00');
  await expectGone(byId(page, 'flag-closeTookRest'));
});

test('a close that lost is marked in History, shown with its note, and can be taken', async ({ openApp }) => {
  const phone = activeTrade();
  const tablet = phone.fork('tablet', LATER).run(closeTrade({ price: '47', note: 'Lost my nerve' }));
  phone.run(closeTrade({ price: '53', note: 'Near the target' })).merge(tablet);
  const { page } = await openApp({ ...on(phone), path: '/history' });
  await button(page, /AAPL.*Needs review/).click();
  await expectTexts(page, {
    'trade-pnl': '−$150.00',
    replaced: /50 @ \$53\.00.*Near the target.*\+\$150\.00/,
  });
  await expectAccessible(page);
  await button(page, 'Use this instead').click();
  await expectTexts(page, { 'trade-pnl': '+$150.00', 'close-note': 'Near the target' });
  await expectGone(byId(page, 'replaced'));
});

test('an edit that missed Activate changes no level, and can be dismissed', async ({ openApp }) => {
  const phone = plannedTrade();
  const tablet = phone.fork('tablet', LATER).run(editPlan({ entry: '52', stop: '51' }));
  const { page } = await openApp(on(phone.run(activate()).merge(tablet)));
  await expectTexts(page, {
    replaced: /Entry \$52\.00 Stop \$51\.00/,
    'stop-exposure': 'At risk $100.00 · 1.0R',
  });
  await button(page, 'Dismiss').click();
  await expectGone(byId(page, 'replaced'));
  await expectValue(byId(page, 'trade-stop'), '48');
});

test('a stop that lost to another, and a Cancel that lost to Activate, can each be taken', async ({
  openApp,
}) => {
  const phone = plannedTrade();
  const laptop = phone.fork('laptop', LATER).run(cancelPlan());
  const tablet = phone
    .run(activate())
    .fork('tablet', LATER)
    .run(adjustTrade({ stop: '49.5' }));
  const { page } = await openApp(
    on(
      phone
        .run(adjustTrade({ stop: '49' }))
        .merge(tablet)
        .merge(laptop),
    ),
  );
  await button(byId(page, 'replaced').filter({ hasText: '$49.00' }), 'Use this instead').click();
  await expectValue(byId(page, 'trade-stop'), '49');
  await button(byId(page, 'replaced').filter({ hasText: 'Cancelled on' }), 'Use this instead').click();
  await expectText(byId(page, 'trade-state'), 'Cancelled');
});

test('a fill dated by a wrong clock blocks the close, and leads to its correction', async ({ openApp }) => {
  const { page } = await openApp({
    ...on(plannedTrade()),
    prepare: (opened) => opened.clock.setFixedTime('2036-03-02T15:00:00Z'),
  });
  await button(page, 'Activate').click();
  await expectText(byId(page, 'trade-state'), 'Active');
  await page.clock.setFixedTime('2026-03-09T15:00:00Z');
  await page.reload();
  await expectText(byId(page, 'flag-futureDate'), /A fill is dated Mar 2, 2036/);

  await button(page, 'Stopped out').click();
  await button(page, 'Correct its date').click();
  await expectVisible(byText(page, 'Correct fill'));
  await submitSheet(page, { time: '2026-03-02T15:00' });
  await expectGone(byId(page, 'flag-futureDate'));
  await recordFill(page, 'Stopped out', {});
  await expectText(byId(page, 'hold-time'), '7d');
});

test('a trade from a newer app is listed on Plans, out of its totals, and read-only', async ({ openApp }) => {
  const script = activeTrade();
  const unknown = { id: 'new', type: 'hedge', updatedAt: '2026-03-05T00:00:00.000Z', needs: 99 };
  script.log = { ...script.log, records: [...script.log.records, unknown] };
  const { page } = await openApp({ ...on(script), path: '/' });
  await expectVisible(byId(page, 'needs-update'));
  await expectGone(byId(page, 'open-totals'));
  await button(page, /AAPL.*Update the app/).click();
  await expectVisible(byText(page, /^A newer version of the app changed this trade/));
  await expectGone(button(page, 'Close'));
});
