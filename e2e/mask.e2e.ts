import { exampleBackup, examplePlanEntry } from '@journal/core/testing';
import { expect } from 'vitest';
import { pickFile, textFile } from './import-steps';
import { button, byId, expectGone, expectVisible, tab } from './support';
import { test } from './support/test';

// Money is in euros and prices in dollars, so a euro sign before a digit is money. The amounts that a field or a
// chart shows with no sign are marked by their digits: the account, the risk, the fees, the income and the results.
const MONEY = /€\s?\d|\b(?:76,?543|765\.43|7\.77|3\.33|41\.41|1,?536|1\.54K|15\.54)/g;
const RATE = '1';

const fill = (id, kind, price, quantity, day) => ({
  id,
  kind,
  price,
  quantity,
  fee: '7.77',
  rate: RATE,
  at: `2026-03-0${day}T15:00:00Z`,
});
const ENTRY = fill('x1', 'entry', '50', '382', 3);
const CLOSE = fill('x2', 'close', '53.9536', '382', 5);
const INCOME = [{ id: 'i1', amount: '41.41', at: '2026-03-04T15:00:00Z' }];
const plan = (id, changes) =>
  examplePlanEntry(id, {
    ...{ currency: 'EUR', priceCurrency: 'USD', rate: RATE, riskAmount: '765.43', quantity: '382' },
    ...{ setup: 'Breakout', tags: ['News'], updatedAt: CLOSE.at },
    ...changes,
  });
const closed = { state: 'closed', closeNote: 'Done', executions: [ENTRY, CLOSE], income: INCOME };
const NO_PLAN = {
  entry: undefined,
  stop: undefined,
  riskPct: undefined,
  riskAmount: undefined,
  quantity: undefined,
  targets: undefined,
};
const journal = exampleBackup(
  [
    plan('planned'),
    plan('active', { state: 'active', executions: [ENTRY], income: INCOME }),
    plan('closed', closed),
    plan('imported', { ...closed, ...NO_PLAN }),
  ],
  {
    version: 2,
    settings: {
      accountSize: '76543',
      currency: 'EUR',
      defaultRiskPct: '1',
      stockFee: { perFill: '3.33', perUnit: '0', pctOfValue: '0' },
    },
  },
);

// These would end the sweep, or change or hide the trade that the next buttons need.
const LEFT_ALONE =
  /^(Show amounts|Back|Activate|Mark hit.*|Save.*|Delete.*|Export.*|Import.*|Share|Sign in.*|Select trades|Loss|Breakeven)$/;

/** All that is shown, spoken or held in a field. */
async function moneyOn(page) {
  const said = await page.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('input, textarea')].flatMap((field) => [field.value, field.placeholder]),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.getAttribute('aria-label')),
  ]);
  return said.flatMap((text) => text.split('\n')).filter((line) => line.match(MONEY));
}

const namesOf = (controls) =>
  controls.evaluateAll((all) =>
    all.map((each) => each.getAttribute('aria-label') ?? each.innerText.replace(/\s+/g, ' ')),
  );

/** Presses each button and menu item of a screen, and reads whatever that opens. */
async function sweep(page, { path, ready, section }, note) {
  const open = async () => {
    await page.goto(path);
    await expectVisible(byId(page, ready));
    if (section) await tab(page, section).click();
  };
  const look = async (name, press) => {
    if (LEFT_ALONE.test(name)) return;
    await press();
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 50))));
    note(`${path} ${section ?? ''} › ${name}`, await moneyOn(page), await page.getByRole('dialog').count());
    if (!page.url().endsWith(path) || (await button(page, 'Dismiss').count()) !== 1) return open();
    await button(page, 'Dismiss').dispatchEvent('click');
    await expectGone(page.getByRole('dialog'));
  };

  await open();
  note(`${path} ${section ?? ''}`, await moneyOn(page), 0);
  const buttons = page.getByRole('button', { disabled: false });
  for (const name of new Set(await namesOf(buttons))) {
    const place = (await namesOf(buttons)).indexOf(name);
    if (place >= 0 && name !== 'More actions')
      await look(name, () => buttons.nth(place).dispatchEvent('click'));
  }
  if ((await button(page, 'More actions').count()) === 0) return;
  await button(page, 'More actions').click();
  await expectVisible(page.getByRole('menuitem'));
  const items = await namesOf(page.getByRole('menuitem'));
  await open();
  for (const name of items) {
    await look(name, async () => {
      await button(page, 'More actions').click();
      await page.getByRole('menuitem', { name, exact: true }).click();
    });
  }
}

const dashboard = (section) => ({ path: '/dashboard', ready: 'curve-line', section });
const detail = (id) => ({ path: `/trade/${id}`, ready: 'trade-state' });
// Each list gets a device of its own, and they run side by side.
const SCREENS = [
  ['Overview', 'Setups', 'Execution', 'Calendar', 'Details'].map(dashboard),
  [
    { path: '/', ready: 'trade-row' },
    { path: '/history', ready: 'trade-row' },
    { path: '/settings', ready: 'settings-screen' },
    { path: '/share/closed', ready: 'share-card' },
    { path: '/share-period', ready: 'share-card' },
    { path: '/trade/correct/closed', ready: 'correction-screen' },
    { path: '/past-trade', ready: 'past-trade-screen' },
  ],
  ['planned', 'active', 'closed', 'imported'].map(detail),
  [{ path: '/editor?edit=planned', ready: 'readout-risk' }],
];

test(
  'with amounts hidden, no screen or sheet shows, speaks or holds one',
  { timeout: 300_000 },
  async ({ openApp }) => {
    const leaks = [];
    let sheetsSeen = 0;
    const note = (where, lines, sheets) => {
      if (lines.length > 0) leaks.push(`${where}: ${lines.join(' | ')}`);
      sheetsSeen += sheets;
    };
    await Promise.all(
      SCREENS.map(async (screens) => {
        const { page } = await openApp({ journal, path: '/history', reducedMotion: true });
        await expectVisible(byId(page, 'trade-row'));
        expect((await moneyOn(page)).join()).toContain('+€1,536.15');
        await button(page, 'Hide amounts').click();
        for (const screen of screens) await sweep(page, screen, note);
      }),
    );
    expect(leaks).toEqual([]);
    expect(sheetsSeen).toBeGreaterThan(50);
  },
);

test('with amounts hidden, the preview of an import shows none', async ({ openApp }) => {
  const { page } = await openApp({ path: '/history' });
  await button(page, 'Hide amounts').click();
  await pickFile(page, textFile('journal.json', journal));
  await expectVisible(page.getByText('••••'));
  expect(await moneyOn(page)).toEqual([]);
});
