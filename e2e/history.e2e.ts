import {
  exampleActiveEntry,
  exampleBackup,
  exampleClosedEntry,
  examplePlanEntry,
} from '@journal/core/testing';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  eventually,
  expectAccessible,
  expectGone,
  expectText,
  expectVisible,
  tab,
} from './support';
import { test } from './support/test';

const journal = exampleBackup([
  exampleClosedEntry('aapl', '54', '2026-05-17T19:16:00Z'),
  exampleClosedEntry('msft', '48', '2026-05-12T12:00:00Z'),
  exampleClosedEntry('ms', '50', '2026-04-01T12:00:00Z'),
  exampleClosedEntry('sap', '51', '2026-03-20T12:00:00Z', { currency: 'EUR' }),
  examplePlanEntry('nvda', { state: 'cancelled', updatedAt: '2026-05-14T12:00:00Z' }),
  examplePlanEntry('tsla'),
  exampleActiveEntry('amd'),
]);

// A recycled row keeps its place in the DOM, so rows are ordered by where they are drawn.
const expectRows = (page, screen, tickers) =>
  eventually(async () => {
    const shown = await byId(byId(page, screen), 'trade-row').evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
    expect(shown).toEqual(tickers);
  });
const expectHistory = (page, tickers) => expectRows(page, 'history-screen', tickers);

test('a fresh install says what each list is for', async ({ openApp }) => {
  const { page } = await openApp();
  await expectVisible(byText(page, 'No plans yet'));
  await expectVisible(button(page, 'Create a plan'));
  await expectAccessible(page);
  await tab(page, 'History').click();
  await expectVisible(byText(page, 'Closed trades will appear here.'));
});

test('Plans groups open trades by state, and a row opens its trade', async ({ openApp }) => {
  const { page } = await openApp({ journal });
  await expectRows(page, 'plans-screen', ['AMD', 'TSLA']);
  await expectVisible(byText(page, 'Active · 1'));
  await expectVisible(byText(page, 'Planned · 1'));
  await expectAccessible(page);

  await button(page, /^TSLA Long Planned Entry \$50\.00 · Stop \$48\.00.* 2\.0 R:R$/).click();
  await page.waitForURL('**/trade/tsla');
});

test('History lists closed and cancelled trades, newest first, with a net for each currency', async ({
  openApp,
}) => {
  const { page } = await openApp({ journal, path: '/history' });
  await expectHistory(page, ['AAPL', 'NVDA', 'MSFT', 'MS', 'SAP']);
  await expectVisible(button(page, /^AAPL Long .* \+\$200\.00 \+2\.0R$/));
  await expectVisible(button(page, /^NVDA Long Cancelled.*May 14, 2026$/));
  await expectText(byId(page, 'history-count'), '5 TRADES');
  await expectText(byId(page, 'history-net-USD'), '+$100.00');
  await expectText(byId(page, 'history-net-EUR'), '+€50.00');
  await expectAccessible(page);
});

test('the ticker and outcome filters combine, and the totals follow', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history' });
  await button(page, 'Win').click();
  await expectHistory(page, ['AAPL', 'SAP']);
  await button(page, 'Breakeven').click();
  await expectHistory(page, ['MS']);
  await button(page, 'Breakeven').click();

  await byId(page, 'history-ticker').pressSequentially('msf');
  await expectHistory(page, ['MSFT']);
  await expectText(byId(page, 'history-count'), '1 TRADE');
  await expectText(byId(page, 'history-net-USD'), '−$100.00');

  await button(page, 'Win').click();
  await expectVisible(byText(page, 'No trades match'));
  await button(page, 'Clear filters').click();
  await expectHistory(page, ['AAPL', 'NVDA', 'MSFT', 'MS', 'SAP']);
});

test("the date filter uses the device's calendar day", async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history', timeZone: 'Asia/Singapore' });
  await byId(page, 'history-dates').click();
  await byId(page, 'history-from').fill('2026-05-18');
  await byId(page, 'history-to').fill('2026-05-17');
  await button(page, 'Apply').click();
  await expectVisible(byText(page, 'This is before the From date'));
  await expectAccessible(page);

  await byId(page, 'history-to').fill('2026-05-18');
  await button(page, 'Apply').click();
  await expectHistory(page, ['AAPL']);
  await expectVisible(button(page, 'May 18, 2026'));
});

test('the eye hides money from sight and from screen readers, also after a restart', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history' });
  await button(page, 'Hide amounts').click();
  await page.reload();
  await expectVisible(button(page, /^AAPL Long .* •••• \+2\.0R$/));
  await tab(page, 'Settings').click();
  await button(page, /^Account size/).click();
  await expectVisible(byId(page, 'account-size'));
  expect(await page.locator('body').innerHTML()).not.toMatch(/\$(200|100|10,000)\.00|value="10000"/);

  await button(page, 'Dismiss').click();
  await expectGone(page.getByRole('dialog'));
  await button(page, 'Show amounts').click();
  await expectVisible(byText(page, '$10,000.00'));
});
