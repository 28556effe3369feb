import { exampleActiveEntry, exampleBackup, examplePlanEntry } from '@journal/core/testing';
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
  screenshot,
} from './support';
import { test } from './support/test';

const EDITOR = { path: '/editor' };
const PLAN = { ticker: 'aapl', entry: '50', stop: '48', 'target-price-0': '54' };

async function fill(page, fields) {
  for (const [id, text] of Object.entries(fields)) await byId(page, id).fill(text);
}
const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const save = (page) => byId(page, 'save-plan').click();

async function expectNothingSaved(page) {
  await page.goto('/');
  await expectVisible(byText(page, 'No plans yet'));
}

test('acceptance 1: entry 50 and stop 48 is 50 shares with 100 at risk', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, { entry: '50', stop: '48' });
  await expectText(byId(page, 'readout-quantity'), '50');
  await expectText(byId(page, 'readout-risk'), '$100.00');
  await expectText(byId(page, 'rung-stop'), /−\$100\.00/);
  await expectGone(byId(page, 'editor').getByRole('alert'));
  await expectAccessible(page);
});

test('acceptance 2: weights of 60 and 30 block Save', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await byId(page, 'add-target').click();
  await expectValue(byId(page, 'target-weight-0'), '100');
  await fill(page, { ...PLAN, 'target-price-1': '58', 'target-weight-0': '60', 'target-weight-1': '30' });
  await save(page);
  await expectVisible(byText(page, 'Weights must total 100%'));
  await byId(page, 'give-rest-1').click();
  await expectText(byId(page, 'readout-rr'), '2.8');
  await expectText(byId(page, 'outcome-all-hit'), /\+\$280\.00/);
  await expectNothingSaved(page);
});

test('acceptance 3: a short with its stop below the entry is not saved', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await pick(page, 'Short');
  await fill(page, PLAN);
  await save(page);
  await expectVisible(byText(page, "A short's stop must be above the entry"));
  await button(page, 'Switch to long').click();
  await expectText(byId(page, 'readout-quantity'), '50');
  await expectNothingSaved(page);
});

test('each problem is named beside its field', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  for (const [fields, message] of [
    [{ 'target-price-0': '49' }, "A long's target must be above the entry"],
    [{ 'risk-pct': '11' }, 'Risk must be between 0.1% and 10%'],
    [{ entry: '12abc' }, 'Enter a number such as 1234.56'],
    [{ entry: '900', stop: '700' }, 'Quantity is 0: one share needs 2% risk'],
    [{ entry: '100', stop: '99.80' }, /larger than the account: \$50,000\.00, or 5\.0×/],
  ]) {
    await fill(page, { ...PLAN, 'risk-pct': '1', ...fields });
    await expectVisible(byText(page, message));
  }
  await fill(page, { entry: '900', stop: '840' });
  await byId(page, 'starter-template-1').click();
  await expectVisible(byText(page, /This target gets no units/));
  await expectText(byId(page, 'readout-at-risk'), 'At risk $60.00');
});

test('a five-target crypto short fits a small phone', async ({ openApp }) => {
  const { page } = await openApp({ ...EDITOR, width: 320, colorScheme: 'dark' });
  await pick(page, 'Crypto');
  await pick(page, 'Short');
  await fill(page, { ticker: 'shib', entry: '0.00001234', stop: '0.00001368' });
  for (const [index, r] of ['1', '1.01', '2', '3', '5'].entries()) {
    if (index > 0) await byId(page, 'add-target').click();
    await fill(page, { [`target-r-${index}`]: r });
  }
  await byId(page, 'split-evenly').click();
  await expectText(byId(page, 'readout-quantity'), '74,626,865.6716');
  await expectText(byId(page, 'rung-target-4'), /\$0\.00000564.*14,925,373\.1343 units/);
  const boxes = await byId(page, 'ladder')
    .getByRole('listitem')
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
  expect(boxes).toHaveLength(7);
  boxes.slice(1).forEach((box, above) => expect(box.top).toBeGreaterThanOrEqual(boxes[above].bottom - 0.5));
  expect(Math.max(...boxes.map((box) => box.right))).toBeLessThanOrEqual(320);
  await byId(page, 'ladder').scrollIntoViewIfNeeded();
  await screenshot(page, 'editor-five-targets');
  await save(page);
  await expectText(byId(page, 'trade-state'), 'Planned');
});

test('a comma-decimal locale reads and writes commas', async ({ openApp }) => {
  const { page } = await openApp({ ...EDITOR, locale: 'de-DE' });
  await fill(page, { entry: '10,30', stop: '10,10', 'target-r-0': '2,5' });
  await expectText(byId(page, 'readout-quantity'), '500');
  await expectValue(byId(page, 'target-price-0'), '10,8');
  await expectText(byId(page, 'readout-rr'), '2,5');
});

test('a double tap saves one planned trade, and Back skips the Editor', async ({ openApp }) => {
  const { page } = await openApp();
  await byId(page, 'new-plan').click();
  await fill(page, PLAN);
  await byId(page, 'save-plan').dblclick();
  await expectText(byId(page, 'trade-state'), 'Planned');
  await button(page, 'Back').click();
  await expectText(byText(page, 'AAPL'), 'AAPL');
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'ticker'), '');
});

test('an unsaved plan survives a restart, and leaving asks first', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await expectText(byId(page, 'readout-rr'), '2.0');
  await page.goto('/');
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'target-price-0'), '54');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'entry'), '');
});

test('a failed write keeps the form', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await save(page);
  await expectText(byId(page, 'save-failure'), /Could not save/);
  await expectValue(byId(page, 'entry'), '50');
});

test('an edited plan keeps its account size until Re-size', async ({ openApp }) => {
  const settings = { accountSize: '20000', currency: 'USD', defaultRiskPct: '1' };
  const journal = exampleBackup([examplePlanEntry('a'), exampleActiveEntry('b')], { settings });
  const { page } = await openApp({ journal, path: '/editor?edit=a' });
  await expectText(byId(page, 'readout-quantity'), '50');
  await button(page, 'Re-size').click();
  await expectText(byId(page, 'readout-quantity'), '100');
  await expectText(byId(page, 'total-at-risk'), '$300.00');
  await save(page);
  await expectText(byId(page, 'trade-state'), 'Planned');
});

test('the default template starts each new plan', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await button(page, 'Templates').click();
  await byId(page, 'template-name').fill('Swing');
  await byId(page, 'save-template').click();
  await button(page, 'Make Swing the default').click();
  await button(page, 'Dismiss').click();
  await save(page);
  await expectText(byId(page, 'trade-state'), 'Planned');
  await page.goto('/editor');
  await fill(page, { entry: '100', stop: '95' });
  await expectValue(byId(page, 'target-price-0'), '110');
});

test('Duplicate starts a new plan from a trade, sized on the account size chosen here', async ({
  openApp,
}) => {
  const journal = exampleBackup([exampleActiveEntry('aapl')]);
  const { page } = await openApp({ journal, path: '/trade/aapl' });
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();
  await expectValue(byId(page, 'entry'), '50');

  await button(page, /account size/i).click();
  await page.getByRole('dialog').getByRole('textbox').fill('20,000');
  await button(page, 'Use this size').click();
  await expectText(byId(page, 'readout-quantity'), '100');
  await save(page);
  await expectText(byId(page, 'trade-state'), 'Planned');
  await page.goto('/');
  await expectVisible(byText(page, /Planned · 1/i));
  await expectVisible(byText(page, /Active · 1/i));
});

test('the browser’s Back button loses no unsaved plan', async ({ openApp }) => {
  const { page } = await openApp();
  await byId(page, 'new-plan').click();
  await fill(page, PLAN);
  await expectText(byId(page, 'readout-rr'), '2.0');
  await page.goBack();
  await page.goto('/editor');
  await expectValue(byId(page, 'target-price-0'), '54');
});
