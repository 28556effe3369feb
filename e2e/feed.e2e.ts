import { activate, adjustTrade, markHit } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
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
import {
  NO_RATE_LIMIT,
  dialog,
  openAllPublic,
  setHandle,
  signIn,
  storedText,
  syncNow,
  syncSwitch,
} from './support/account';
import { test as base } from './support/test';

const AUTHORS_JOURNAL = backupOf(
  plannedTrade({ ticker: 'AAPL', accountSize: '777000', thesis: 'A private thesis' }, { id: 'planned' }),
  plannedTrade({ ticker: 'SAP.DE', priceCurrency: 'EUR', rate: '1.0987' }, { id: 'foreign' }),
  plannedTrade({ ticker: 'MSFT' }, { id: 'trailed' }).run(
    activate(),
    markHit('g1'),
    adjustTrade({ stop: '51' }),
  ),
);

const test = base.extend({
  traders: async ({ serve, openApp }, use) => {
    const server = await serve({ env: NO_RATE_LIMIT });
    const author = await openApp({ server, journal: AUTHORS_JOURNAL });
    await signIn(author.page, server, 'author@example.com', 'Add to my account');
    await setHandle(author.page, 'swing_author');
    await expectGone(byId(author.page, 'handle'));
    const reader = await openApp({ server });
    await signIn(reader.page, server, 'reader@example.com');
    await use({ author, reader });
  },
});

async function togglePublic(page, ticker) {
  await tab(page, 'Plans').click();
  await byId(page, 'trade-row').filter({ hasText: ticker }).click();
  const toggle = byId(page, 'public-toggle');
  const before = await toggle.getAttribute('aria-checked');
  await toggle.click();
  await eventually(async () => expect(await toggle.getAttribute('aria-checked')).not.toBe(before));
  await button(page, 'Back').click();
}

async function publish(page, ticker) {
  await togglePublic(page, ticker);
  await syncNow(page);
}

test('with sync off the Feed explains itself, and the app calls no server', async ({ openApp }) => {
  const calls = [];
  const { page } = await openApp({
    journal: AUTHORS_JOURNAL,
    prepare: (page) =>
      page.on('request', (request) => {
        if (/^\/(sync|feed|auth|account)/.test(new URL(request.url()).pathname)) calls.push(request.url());
      }),
  });
  await tab(page, 'Settings').click();
  await tab(page, 'Feed').click();
  await expectAccessible(page);
  expect(calls).toEqual([]);
  await button(page, 'Turn on sync').click();
  await expectVisible(byId(page, 'sign-in-email'));
});

test('acceptance 9: Clone opens a new Planned trade, sized by the user’s own settings', async ({
  traders,
}) => {
  await publish(traders.author.page, 'AAPL');
  const { page } = traders.reader;
  await button(page, /^Account size/).click();
  await byId(page, 'account-size').fill('25000');
  await button(page, 'Save').click();

  const reply = page.waitForResponse(/\/feed\?scope=all/).then((response) => response.text());
  await openAllPublic(page);
  await expectText(
    byId(page, 'setup-card'),
    /AAPL.*Long.*Stock · Prices in USD.*Entry 50\.00 Stop 48\.00 Planned R:R 2\.8 T1 · 60% 54\.00 T2 · 40% 58.*@swing_author/,
  );
  expect(await reply).not.toMatch(/777000|"3885"|thesis|quantity|risk|example\.com/i);
  await expectAccessible(page);

  await button(page, 'Clone').click();
  await expectValue(byId(page, 'ticker'), 'AAPL');
  await expectText(byId(page, 'readout-quantity'), /^125\b/);
  await expectText(byId(page, 'readout-risk'), /250/);
  expect(await byId(page, 'public-toggle').getAttribute('aria-checked')).toBe('false');
  await byId(page, 'save-plan').click();
  await expectText(byId(page, 'trade-state'), 'Planned');
});

test('acceptance 11: a synced trade is in nobody’s Feed until it is made public', async ({ traders }) => {
  const [author, reader] = [traders.author.page, traders.reader.page];
  await openAllPublic(reader);
  await expectVisible(byText(reader, 'No public setups yet'));

  await publish(author, 'MSFT');
  await openAllPublic(reader);
  await expectText(byId(reader, 'setup-card'), /^MSFT/);

  await togglePublic(author, 'MSFT');
  await syncNow(author);
  await openAllPublic(reader);
  await expectVisible(byText(reader, 'No public setups yet'));
});

test('the Editor’s toggle publishes a new plan', async ({ traders }) => {
  const { page } = traders.reader;
  await tab(page, 'Plans').click();
  await byId(page, 'new-plan').click();
  for (const [id, text] of Object.entries({
    ticker: 'NVDA',
    entry: '100',
    stop: '95',
    'target-price-0': '110',
  })) {
    await byId(page, id).fill(text);
  }
  await byId(page, 'public-toggle').click();
  await byId(page, 'save-plan').click();
  await expectText(byId(page, 'trade-state'), 'Planned');
  // Nothing is tapped to sync: the change itself starts it.
  await eventually(async () => {
    await openAllPublic(traders.author.page);
    expect(await byId(traders.author.page, 'setup-card').allInnerTexts()).toEqual([
      expect.stringMatching(/^NVDA/),
    ]);
  });
});

test('a setup with a trailed stop, or in another currency, is cloned as a draft', async ({ traders }) => {
  await publish(traders.author.page, 'MSFT');
  const { page } = traders.reader;
  await openAllPublic(page);
  await button(page, 'Clone').click();
  await expectValue(byId(page, 'stop'), '51');
  await eventually(async () => expect(await byId(page, 'stop').getAttribute('aria-invalid')).toBe('true'));

  await publish(traders.author.page, 'SAP.DE');
  await page.goto('/');
  await openAllPublic(page);
  await button(byId(page, 'setup-card').filter({ hasText: 'Prices in EUR' }), 'Clone').click();
  await expectValue(byId(page, 'ticker'), 'SAP.DE');
  await expectValue(byId(page, 'rate'), '');
  await page.goto('/');
  await expectVisible(byText(page, 'No plans yet'));
});

test('a trader can be followed after changing handle, and unfollowed once they have no setups', async ({
  traders,
}) => {
  const [author, page] = [traders.author.page, traders.reader.page];
  await publish(author, 'AAPL');
  await openAllPublic(page);
  await button(page, /^@swing_author/).click();
  await expectVisible(button(page, 'Follow'));
  await setHandle(author, 'renamed');
  await expectGone(byId(author, 'handle'));
  await button(page, 'Follow').click();
  await expectVisible(button(page, 'Unfollow'));
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Following' }).click();
  await expectText(byId(page, 'setup-card'), /@renamed/);

  await tab(author, 'Feed').click();
  await button(author, 'Your profile').click();
  await expectVisible(byText(author, 'This is all that other traders can see of you.'));
  await expectText(byId(author, 'setup-card'), /^AAPL/);
  await button(author, 'Back').click();
  await togglePublic(author, 'AAPL');
  await syncNow(author);

  await button(page, 'Traders you follow').click();
  await expectText(byId(page, 'followed-trader'), /@renamed/);
  await button(page, 'Unfollow').click();
  await expectVisible(button(page, 'Follow'));
  await expectAccessible(page);
  await page.reload();
  await expectVisible(byText(page, 'You follow nobody yet'));

  await page.goto('/trader/nobody_here');
  await expectVisible(byText(page, 'No trader has this handle'));
});

test('the cached Feed outlives a restart and clones offline, but not its account', async ({ traders }) => {
  await publish(traders.author.page, 'AAPL');
  const { page, context } = traders.reader;
  const stored = () => storedText(page);
  await openAllPublic(page);
  await eventually(async () => expect(await stored()).toContain('swing_author'));

  await page.route(/\/feed\?/, (route) => route.abort());
  await page.reload();
  await expectText(byId(page, 'feed-stale'), /Offline/);
  await context.setOffline(true);
  await button(page, 'Clone').click();
  await expectText(byId(page, 'readout-quantity'), /^50\b/);

  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expectText(dialog(page), /1 trade has not synced/);
  await button(dialog(page), 'Sign out').click();
  await eventually(async () => expect(await stored()).not.toMatch(/swing_author|"session"/));
});

test('turning sync off while offline says that setups are still public, and withdraws them on reconnect', async ({
  traders,
}) => {
  const { page, context } = traders.author;
  await publish(page, 'AAPL');
  await context.setOffline(true);
  await syncSwitch(page).click();
  await button(dialog(page), 'Turn off sync').click();
  await expectText(byId(page, 'still-public'), /1 setup is still public/);
  await openAllPublic(traders.reader.page);
  await expectVisible(byId(traders.reader.page, 'setup-card'));

  const withdrawn = page.waitForResponse(/\/sync\/push/);
  await context.setOffline(false);
  await withdrawn;
  await expectGone(byId(page, 'still-public'));
  await openAllPublic(traders.reader.page);
  await expectVisible(byText(traders.reader.page, 'No public setups yet'));
  expect(await syncSwitch(page).getAttribute('aria-checked')).toBe('false');
});
