import { generateJournal } from '@journal/core/testing';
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

const NOW = '2026-06-15T12:00:00Z';
const atNow = (page) => page.clock.install({ time: NOW });

/** A long of 50 shares at 50 that risks 100. With no exit price, it was cancelled. */
function trade(id, exit, closedAt, changes = {}) {
  const openedAt = new Date(Date.parse(closedAt) - 86_400_000).toISOString();
  const fill = (kind, price, at) => ({ id: `${id}-${kind}`, kind, price, quantity: '50', fee: '0', at });
  return {
    ...{ id, ticker: id, assetClass: 'stock', direction: 'long', currency: 'USD' },
    ...{ entry: '50', stop: '48', initialStop: '48', riskPct: '1', riskAmount: '100', quantity: '50' },
    state: exit ? 'closed' : 'cancelled',
    closeNote: exit ? 'Done' : null,
    createdAt: openedAt,
    updatedAt: closedAt,
    targets: [{ id: `${id}-target`, price: '54', weightPct: '100', order: 0 }],
    executions: exit ? [fill('entry', '50', openedAt), fill('close', exit, closedAt)] : [],
    ...changes,
  };
}

const journalOf = (...trades) =>
  JSON.stringify({
    format: 'trade-planning-journal',
    version: 1,
    settings: { accountSize: '10000', currency: 'USD', defaultRiskPct: '1' },
    trades,
  });

const WIN = trade('WIN', '54', '2026-06-10T15:00:00Z');
const LOSS = trade('LOSS', '48', '2026-06-12T15:00:00Z');
const dashboard = (...trades) => ({ path: '/dashboard', journal: journalOf(...trades), prepare: atNow });

async function expectFigures(page, figures) {
  for (const [name, text] of Object.entries(figures)) await expectText(byId(page, `figure-${name}`), text);
}

test('acceptance 7: two closed trades and a cancelled one', async ({ openApp }) => {
  const { page } = await openApp({ ...dashboard(WIN, LOSS, trade('GONE', null, NOW)), path: '/' });
  await tab(page, 'Dashboard').click();
  await expectFigures(page, {
    realizedPnl: '+$100.00',
    winRate: '50%',
    tradeCount: '2',
    profitFactor: '2.0',
    avgPlannedRR: '2.0',
    avgRealizedR: '+0.5R',
    largestWin: '+$200.00',
    largestLoss: '−$100.00',
    maxDrawdown: '$100.00',
    expectancy: '+$50.00',
    sqn: '0.33',
  });
  await expectAccessible(page);
});

test('with no closed trades every figure is a dash', async ({ openApp }) => {
  const { page } = await openApp({ path: '/dashboard' });
  await expectVisible(byText(page, 'No closed trades yet'));
  await expectVisible(button(page, 'Import trades'));
  await expectFigures(page, { sqn: '—' });
  expect(new Set(await page.getByTestId(/^figure-/).allInnerTexts())).toEqual(new Set(['—']));
});

test('the period and the unit are remembered, and figures show their change', async ({ openApp }) => {
  const { page } = await openApp(dashboard(WIN, LOSS, trade('MAY', '56', '2026-05-05T15:00:00Z')));
  await expectFigures(page, { realizedPnl: '+$400.00' });
  await byId(page, 'period-30d').click();
  await expectText(byId(page, 'headline-change'), '↓ $200.00 against the 30 days before');
  await expectVisible(button(page, 'Trades, 2, 1 higher than the 30 days before'));
  await byId(page, 'unit-r').click();
  await page.reload();
  await expectFigures(page, { realizedPnl: '+1.0R', largestWin: '+2.0R', largestLoss: '−1.0R' });

  await button(page, 'More periods').click();
  await expectAccessible(page);
  await button(page, 'Last month').click();
  await expectFigures(page, { realizedPnl: '+3.0R' });
  await button(page, 'May 1 – May 31, 2026').click();
  await byId(page, 'period-to').fill('2026-06-10');
  await button(page, 'Apply').click();
  await expectFigures(page, { realizedPnl: '+5.0R', tradeCount: '2' });
});

test('a figure explains itself, and leads to its trades and back', async ({ openApp }) => {
  const { page } = await openApp(dashboard(WIN, LOSS));
  await byId(page, 'figure-profitFactor').click();
  await expectText(
    byId(page, 'explain-sum'),
    'Gross wins +$200.00 ÷ Gross losses $100.00 = Profit factor 2.0',
  );
  await expectAccessible(page);
  await button(byId(page, 'explain-sheet'), /^WIN/).click();
  await expectText(byId(page, 'trade-pnl'), '+$200.00');
  await expectGone(byId(page, 'explain-sheet'));
  await button(page, 'Back').click();
  await expectText(byId(page, 'explain-value'), '2.0');
});

test('a long list shows what it adds up, and keeps its place after Back', async ({ openApp }) => {
  const trades = Array.from({ length: 60 }, (_, day) =>
    trade(`T${day}`, '54', new Date(Date.parse(NOW) - day * 86_400_000).toISOString()),
  );
  const { page } = await openApp(dashboard(...trades));
  await byId(page, 'figure-avgPlannedRR').click();
  await expectText(byId(button(page, /^T0 /), 'trade-value'), '2.0');
  await button(page, /^T0 /).hover();
  await page.mouse.wheel(0, 1800);
  const row = button(page, /^T33 /);
  await row.click({ trial: true });
  const { y } = await row.boundingBox();
  await row.click();
  await button(page, 'Back').click();
  await eventually(async () => expect(Math.abs((await row.boundingBox()).y - y)).toBeLessThan(4));
});

test('setups, execution cost and one filter for the whole tab', async ({ openApp }) => {
  const slipped = trade('SLIP', '47.5', '2026-06-12T15:00:00Z', { setup: 'breakout', tags: ['Chased'] });
  Object.assign(slipped.executions[0], { price: '50.2', fee: '2' });
  const { entry, stop, initialStop, riskPct, riskAmount, quantity, targets, ...imported } = LOSS;
  const { page } = await openApp(dashboard({ ...WIN, setup: 'Breakout' }, slipped, imported));
  await expectVisible(button(page, 'Avg realized R, +0.32R, from 2 of 3 trades'));
  await expectFigures(page, { realizedPnl: '−$37.00', returnOnAccount: '+0.63%' });

  await tab(page, 'Execution').click();
  await expectFigures(page, {
    executionCost: '−$37.00',
    'executionCost-entry': '−$10.00',
    'executionCost-pastStop': '−$25.00',
    'executionCost-fees': '−$2.00',
    lossesPastRiskCost: '−$35.00',
  });
  await expectAccessible(page);
  await byId(page, 'figure-targetHitRate-0').click();
  await expectText(byId(button(page, /^SLIP /), 'trade-value'), 'Not hit');
  await button(page, 'Dismiss').click();

  await tab(page, 'Setups').click();
  await expectVisible(button(page, 'No setup 1 trade −$100.00 0% won No R'));
  await expectAccessible(page);
  await button(page, 'Breakout 2 trades +$63.00 50% won +0.32R avg').click();
  await button(page, 'Show only these trades').click();
  await tab(page, 'Overview').click();
  await expectFigures(page, { realizedPnl: '+$63.00' });
  await button(page, 'Filter').click();
  await button(page, 'Chased').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await page.reload();
  await expectFigures(page, { realizedPnl: '−$137.00' });
  await button(page, 'Remove filter: Chased').click();
  await expectFigures(page, { tradeCount: '2' });
});

test('a day, a week, a bar and a row each open their own trades', async ({ openApp }) => {
  const { page } = await openApp(dashboard(WIN, LOSS, trade('MAY', '56', '2026-05-05T15:00:00Z')));
  for (const [section, card, name, total, count] of [
    ['Details', 'r-histogram', '+2.5R to +3.5R, 1 trade', '+3.0R', 1],
    ['Details', 'breakdown-direction', /^Long /, '+$400.00', 3],
    ['Calendar', 'calendar', /^Week of Jun 8 /, '+$100.00', 2],
    ['Calendar', 'calendar', /^Jun 12, −100,/, '−$100.00', 1],
    ['Calendar', 'month-bars', /^June 2026, \+\$100.00/, '+$100.00', 2],
  ]) {
    await tab(page, section).click();
    await button(byId(page, card), name).click();
    await expectText(byId(page, 'explain-value'), total);
    expect(await byId(page, 'trade-row').count()).toBe(count);
    await button(page, 'Dismiss').click();
    await expectGone(byId(page, 'explain-sheet'));
  }
  await button(page, 'Earlier month').click();
  await expectVisible(button(byId(page, 'calendar'), /^May 5, \+300,/));
});

test('west of Greenwich, the calendar keeps its month and sets the days of the month before apart', async ({
  openApp,
}) => {
  const trades = [trade('APRIL', '56', '2026-05-01T03:00:00Z'), trade('MAY', '48', '2026-05-01T18:00:00Z')];
  const { page } = await openApp({ ...dashboard(...trades), timeZone: 'America/Los_Angeles' });
  await tab(page, 'Calendar').click();
  const calendar = byId(page, 'calendar');
  await expectText(calendar.getByRole('heading'), 'May 2026');
  await expectVisible(byText(calendar, '−$100.00'));
  await expectText(button(calendar, /^Apr 30,/), 'Apr 30 +300 1W');
  await expectText(button(calendar, /^May 1,/), '1 −100 1L');
  await expectText(button(calendar, /^Week of Apr 27/), '+200 1W 1L');
  await expectAccessible(page);

  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await button(calendar, 'May 1 1 trade −$100.00').click();
  await expectText(byId(page, 'explain-value'), '−$100.00');
});

test('a loss too small to show in R reads the same on the Dashboard, in History and on a card', async ({
  openApp,
}) => {
  const { page } = await openApp(dashboard(trade('TINY', '49.994', '2026-06-10T15:00:00Z')));
  await expectFigures(page, { realizedPnl: '−$0.30', losses: '1', avgRealizedR: '0.0R' });
  await byId(page, 'unit-r').click();
  await expectFigures(page, { realizedPnl: '0.0R', largestLoss: '0.0R' });
  await tab(page, 'History').click();
  await expectVisible(button(page, /^TINY .* −\$0\.30 0\.0R/));
  await page.goto('/share/TINY');
  await eventually(async () => expect(await byId(page, 'share-card').textContent()).toMatch(/Result0\.0R/i));
});

test('the curve is described, and read by touch', async ({ openApp }) => {
  const { page } = await openApp(dashboard(WIN, LOSS));
  await expectVisible(byId(page, 'drawdown-mark'));
  const points = (await byId(page, 'curve-line').getAttribute('d'))
    .slice(1)
    .split('L')
    .map((point) => point.split(','));
  const slopes = points.filter(([x, y], at) => at > 0 && x !== points[at - 1][0] && y !== points[at - 1][1]);
  expect(slopes).toEqual([]);
  expect(await byId(page, 'curve').getAttribute('aria-label')).toContain('ending at +$100.00');
  const { x, y } = await byId(page, 'curve').boundingBox();
  await page.mouse.move(x + 20, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 60, { steps: 5 });
  await expectText(byId(page, 'curve-readout'), 'Jun 10, 2026 +$200.00 WIN +$200.00');
  await page.mouse.move(x + 255, y + 60, { steps: 5 });
  await expectText(byId(page, 'curve-readout'), 'Jun 12, 2026 +$100.00 LOSS −$100.00');
  await page.mouse.up();
  await expectGone(byId(page, 'curve-readout'));
});

test('two currencies are shown one at a time', async ({ openApp }) => {
  const { page } = await openApp(dashboard(WIN, { ...LOSS, currency: 'EUR' }));
  await expectFigures(page, { realizedPnl: '+$200.00', tradeCount: '1' });
  await button(page, 'Trades in EUR').click();
  await expectFigures(page, { realizedPnl: '−€100.00', tradeCount: '1' });
});

test('a trade leaves the period at the device’s midnight, with the app left open', async ({ openApp }) => {
  const { page } = await openApp({
    ...dashboard(WIN, trade('EDGE', '56', '2026-05-17T15:59:00Z')),
    timeZone: 'Asia/Singapore',
    prepare: (page) => page.clock.install({ time: '2026-06-15T15:00:00Z' }),
  });
  await byId(page, 'period-30d').click();
  await expectVisible(byText(page, 'Last 30 days'));
  await expectFigures(page, { tradeCount: '2' });
  await page.clock.fastForward('01:00:00');
  await expectFigures(page, { tradeCount: '1' });
});

test('no figure is cut off on a small phone, at billions and with large text', async ({ openApp }) => {
  const { trades } = JSON.parse(
    generateJournal({ closed: 40, active: 2, now: NOW, accountSize: '900000000000', setups: 4, tags: 6 }),
  );
  // That account would buy more of the cheapest coin than an amount can hold.
  const journal = journalOf(...trades.filter(({ ticker }) => ticker !== 'SHIB'));
  const { page } = await openApp({
    path: '/dashboard',
    journal,
    prepare: atNow,
    width: 320,
    colorScheme: 'dark',
  });
  await byId(page, 'period-30d').click();
  const cutOff = () =>
    byId(page, 'dashboard-section')
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) => text.scrollWidth > text.clientWidth || text.getBoundingClientRect().right > innerWidth,
          )
          .map((text) => text.textContent),
      );
  for (const fontSize of ['100%', '200%']) {
    await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
    for (const section of ['Setups', 'Execution', 'Calendar', 'Details', 'Overview']) {
      await tab(page, section).click();
      if (fontSize === '100%') await expectAccessible(page);
      await eventually(async () => expect(await cutOff(), section).toEqual([]));
    }
  }
});
