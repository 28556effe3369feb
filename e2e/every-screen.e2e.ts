import { activate, annotate, closeTrade, markHit } from '@journal/core';
import { backupOf, plannedTrade, unplannedTrade } from '@journal/core/testing';
import { expect } from 'vitest';
import { button, byId, eventually, expectAccessible, expectVisible } from './support';
import { signIn } from './support/account';
import { test } from './support/test';

const journal = backupOf(
  plannedTrade({}, { id: 'planned' }),
  plannedTrade({}, { id: 'active' }).run(activate(), markHit('g1')),
  plannedTrade({}, { id: 'closed' }).run(
    activate(),
    closeTrade({ price: '47', note: 'Gapped down' }),
    annotate({ setup: 'Breakout' }),
  ),
  unplannedTrade({ id: 'logged' }),
);

// Each route, with a test id that shows once it has loaded.
const LOCAL_SCREENS = {
  '/': 'trade-row',
  '/history': 'trade-row',
  '/dashboard': 'figure-winRate',
  '/editor?edit=planned': 'readout-rr',
  '/trade/planned': 'trade-state',
  '/trade/active': 'trade-state',
  '/trade/closed': 'trade-state',
  '/trade/logged': 'trade-state',
  '/trade/correct/closed': 'correction-screen',
  '/past-trade': 'past-trade-screen',
  '/import': 'import-screen',
  '/labels': 'labels-screen',
  '/share/closed': 'share-card',
  '/share-period': 'share-card',
  '/sign-in': 'sign-in-email',
};
const SIGNED_IN_SCREENS = {
  '/settings': 'sync-status',
  '/following': 'following-screen',
  '/trader/sample_stocks': 'setup-card',
};

async function expectEachAccessible(page, screens) {
  for (const [path, testId] of Object.entries(screens)) {
    await page.goto(path);
    await expectVisible(byId(page, testId));
    await expectAccessible(page);
  }
}

async function expectWithinWindow(locator) {
  await eventually(async () => {
    const { x, width } = await locator.boundingBox();
    expect(x).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(locator.page().viewportSize().width);
  });
}

test.for(['light', 'dark'])(
  'every screen loads from its address and passes axe in the %s theme',
  async (colorScheme, { openApp, serve }) => {
    const server = await serve({ args: ['--demo'] });
    const { page } = await openApp({ server, journal, colorScheme, reducedMotion: true });
    await expectEachAccessible(page, LOCAL_SCREENS);

    await page.goto('/');
    await signIn(page, server, 'reader@example.com', 'Add to my account');
    await expectEachAccessible(page, SIGNED_IN_SCREENS);

    await page.goto('/feed');
    await page.getByRole('radio', { name: 'All public' }).click();
    await expectVisible(button(page, 'Clone'));
    await expectAccessible(page);
  },
);

test('a long handle stays on a small screen at 200% text', async ({ openApp, serve }) => {
  const server = await serve({ args: ['--demo'] });
  const { page } = await openApp({ server, width: 320 });
  await signIn(page, server, 'reader@example.com');
  await page.goto('/trader/sample_stocks');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expectWithinWindow(page.getByText('@sample_stocks'));
});
