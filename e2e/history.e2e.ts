import { readFile } from 'node:fs/promises';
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
  exampleClosedEntry('aapl', '54', '2026-05-17T19:16:00Z', { setup: 'Breakout', tags: ['Chased', 'News'] }),
  exampleClosedEntry('msft', '48', '2026-05-12T12:00:00Z', { setup: 'breakout' }),
  exampleClosedEntry('ms', '50', '2026-04-01T12:00:00Z'),
  exampleClosedEntry('sap', '51', '2026-03-20T12:00:00Z', {
    currency: 'EUR',
    review: 'Patience seems to pay',
  }),
  examplePlanEntry('nvda', { state: 'cancelled', updatedAt: '2026-05-14T12:00:00Z' }),
  examplePlanEntry('tsla', { tags: ['News'] }),
  exampleActiveEntry('amd'),
]);

// A recycled row keeps its place in the DOM, so rows are ordered by where they are drawn.
const expectHistory = (page, tickers) =>
  eventually(async () => {
    const shown = await byId(byId(page, 'history-screen'), 'trade-row').evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
    expect(shown).toEqual(tickers);
  });

test('an empty History leads to the two ways of bringing trades in', async ({ openApp }) => {
  const { page } = await openApp();
  await tab(page, 'History').click();
  await expectVisible(byText(page, 'Closed trades will appear here.'));
  await expectVisible(button(page, 'Import trades'));
  await expectAccessible(page);
  await button(page, 'Log a past trade').click();
  await page.waitForURL('**/past-trade');
});

test('History lists closed and cancelled trades, newest first, with a net for each currency', async ({
  openApp,
}) => {
  const { page } = await openApp({ journal, path: '/history' });
  await expectHistory(page, ['AAPL', 'NVDA', 'MSFT', 'MS', 'SAP']);
  await expectVisible(button(page, /^AAPL Long .* \+\$200\.00 \+2\.0R/));
  await expectVisible(button(page, /^NVDA Long Cancelled.*May 14, 2026$/));
  await expectText(byId(page, 'history-count'), '4 CLOSED · 1 CANCELLED');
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
  await expectText(byId(page, 'history-count'), '1 CLOSED');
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

test('the search finds notes, and the export holds what the filters leave', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history' });
  await byId(page, 'history-ticker').fill('ms');
  await expectHistory(page, ['MS']);
  await button(page, 'Show 2 other matches').click();
  await expectHistory(page, ['MSFT', 'MS', 'SAP']);
  await byId(page, 'history-ticker').fill('PATIENCE');
  await expectVisible(byText(page, /Patience seems to pay/));
  await button(page, 'Clear search').click();

  await button(page, 'Filter by setup or tag').click();
  await button(page, 'Breakout').click();
  await button(page, 'Done').click();
  await page.reload();
  await expectHistory(page, ['AAPL', 'MSFT']);
  await button(page, 'More actions').click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Export these trades' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/AAPL|MSFT|NVDA|SAP/g).sort()).toEqual(['AAPL', 'MSFT']);
});

test('several trades are tagged at once, and a tag is renamed, merged and deleted', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history' });
  await button(page, 'Select trades').click();
  await button(page, 'Select all 5').click();
  await page.getByRole('checkbox', { name: /^NVDA/ }).click();
  await expectAccessible(page);
  await button(page, 'Tag 4').click();
  await button(page, 'Take off Chased').click();
  await button(page, 'Other tag').click();
  // Still being typed when Apply is tapped.
  await byId(page, 'tag-name').fill('imported');
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expectVisible(byText(page, 'Updated 4 trades'));
  await button(page, 'Done').click();

  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Setups and tags' }).click();
  await expectVisible(button(page, /^Breakout 2 trades/i));
  await page.getByRole('radio', { name: 'Tags' }).click();
  await button(page, /^imported 4 trades/).click();
  await byId(page, 'label-name').fill('Imported');
  await expectAccessible(page);
  await button(page, 'Rename').click();
  await button(page, /^News 2 trades/).click();
  await byId(page, 'label-name').fill('IMPORTED');
  await button(page, 'Rename').click();
  await button(page, 'Merge').click();
  await button(page, /^Imported 5 trades/).click();
  await button(page, 'Delete tag').click();
  await button(page, 'Delete').click();
  await expectVisible(byText(page, 'No tags yet'));
  await expectGone(byId(page, 'label-sheet'));
  await button(page, 'Undo').click();
  await expectVisible(button(page, /^Imported 5 trades/));
});

test('a filter follows its setup through a new name, and back on Undo', async ({ openApp }) => {
  const { page } = await openApp({ journal, path: '/history' });
  await button(page, 'Filter by setup or tag').click();
  await button(page, 'Breakout').click();
  await button(page, 'Done').click();
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Setups and tags' }).click();
  await button(page, /^Breakout 2 trades/i).click();
  await byId(page, 'label-name').fill('Base break');
  await button(page, 'Rename').click();
  await expectGone(byId(page, 'label-sheet'));
  await button(page, 'Back').click();
  await expectVisible(button(page, 'Remove filter: Base break'));
  await expectHistory(page, ['AAPL', 'MSFT']);
  await button(page, 'Undo').click();
  await expectVisible(button(page, /^Remove filter: Breakout/i));
  await expectHistory(page, ['AAPL', 'MSFT']);
});
