import { exampleActiveEntry, exampleBackup } from '@journal/core/testing';
import { expect } from 'vitest';
import { EDITOR, PLAN, fill, fillTargetsInR, pick, savePlanned, tapSave } from './editor-steps';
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
} from './support';
import { test } from './support/test';
import { expectTexts } from './support/trade';

async function expectNothingSaved(page) {
  await page.goto('/');
  await expectVisible(byText(page, 'No plans yet'));
}

test('acceptance 1: entry 50 and stop 48 is 50 shares with 100 at risk', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, { entry: '50', stop: '48' });
  await expectTexts(page, {
    'readout-quantity': '50',
    'readout-risk': '$100.00',
    'readout-at-risk': '$100.00',
  });
  await expectVisible(byText(page, 'Account size (default)'));
  await expectGone(byId(page, 'rate'));
  await expectGone(byId(page, 'editor').getByRole('alert'));
  await expectAccessible(page);
  await byId(page, 'show-ladder').click();
  await expectText(byId(page, 'rung-stop'), /−\$100\.00/);
});

test('acceptance 2: weights of 60 and 30 block Save', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await byId(page, 'add-target').click();
  await expectValue(byId(page, 'target-weight-0'), '100');
  await fill(page, { ...PLAN, 'target-price-1': '58', 'target-weight-0': '60', 'target-weight-1': '30' });
  await tapSave(page);
  await expectVisible(byText(page, 'Weights must total 100%'));
  await fill(page, { 'target-weight-1': '39.999' });
  await expectText(byId(page, 'weights-total'), 'Total 99.999%, 0.001% left');
  await byId(page, 'give-rest-1').click();
  await expectTexts(page, { 'readout-rr': '2.8', 'outcome-all-hit': /\+\$280\.00/ });
  await expectNothingSaved(page);
});

test('acceptance 3: a short with its stop below the entry is not saved', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await pick(page, 'Short');
  await fill(page, { ...PLAN, 'target-price-0': '46' });
  await tapSave(page);
  await expectVisible(byText(page, "A short's stop must be above the entry"));
  // As a long, the target would be wrong instead.
  await expectGone(byId(page, 'flip-direction'));
  await fill(page, { 'target-price-0': '54' });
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
  ]) {
    await fill(page, { ...PLAN, 'risk-pct': '1', ...fields });
    await expectVisible(byText(page, message));
  }
  await fill(page, { entry: '900', stop: '840' });
  await byId(page, 'starter-template-1').click();
  await expectVisible(byText(page, /This target gets no units/));
  await fill(page, { 'target-price-1': '960' });
  await expectVisible(byText(page, 'This is the same price as target 1'));
});

test('a three-target plan takes five taps and under 1,300 px, with the ladder in view', async ({
  openApp,
}) => {
  const { page } = await openApp({
    journal: exampleBackup([exampleActiveEntry('msft', { setup: 'Breakout' })]),
  });
  await byId(page, 'new-plan').click();
  await byId(page, 'ticker').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('aapl');
  await byId(page, 'entry').click();
  await page.keyboard.type('50');
  await byId(page, 'stop').click();
  await page.keyboard.type('48');
  await byId(page, 'starter-template-2').click();
  await expectTexts(page, { 'ladder-strip': '48.00 50.00 52.00 54.00 56.00', 'total-at-risk': /\$200\.00/ });

  const strip = await byId(page, 'ladder-strip').boundingBox();
  expect(strip.y + strip.height).toBeLessThan(844);
  const form = await byId(page, 'editor-content').boundingBox();
  expect(form.y + form.height).toBeLessThan(1300);
  const tops = await Promise.all(
    ['price', 'r', 'weight'].map(async (part) => (await byId(page, `target-${part}-2`).boundingBox()).y),
  );
  expect(new Set(tops).size).toBe(1);

  await byId(page, 'save-plan').dblclick();
  await expectText(byId(page, 'trade-state'), 'Planned');
  await button(page, 'Back').click();
  await expectText(byText(page, 'AAPL'), 'AAPL');
  await byId(page, 'new-plan').click();
  await expectValue(byId(page, 'ticker'), '');
});

test('a short coin keeps the R that was typed, and its ticker starts as crypto next time', async ({
  openApp,
}) => {
  const { page } = await openApp({ ...EDITOR, width: 320, colorScheme: 'dark' });
  await pick(page, 'Crypto');
  await pick(page, 'Short');
  await fill(page, { ticker: 'pepe', entry: '0.00001200', stop: '0.00001300', 'target-r-0': '0.5' });
  await expectValue(byId(page, 'target-price-0'), '0.0000115');

  const multiples = ['1', '1.5', '2', '2.5', '3'];
  await fill(page, { entry: '0.0080', stop: '0.0090' });
  await fillTargetsInR(page, multiples);
  await byId(page, 'show-ladder').click();
  await expectText(byId(page, 'rung-target-3'), /\$0\.0055.*\+2\.5R.*20,000 units/);
  const boxes = await byId(page, 'ladder')
    .getByRole('listitem')
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
  expect(boxes).toHaveLength(7);
  boxes.slice(1).forEach((box, above) => expect(box.top).toBeGreaterThanOrEqual(boxes[above].bottom - 0.5));
  expect(Math.max(...boxes.map((box) => box.right))).toBeLessThanOrEqual(320);
  await button(page, 'Dismiss').click();
  await savePlanned(page);

  await button(page, 'Edit').click();
  for (const [index, r] of multiples.entries()) await expectValue(byId(page, `target-r-${index}`), r);
  await page.goto('/editor');
  await pick(page, 'Stock');
  await fill(page, PLAN);
  await savePlanned(page);
  await page.goto('/editor');
  await expectVisible(page.getByRole('radio', { name: 'Stock', checked: true }));
  await fill(page, { ticker: 'PEPE' });
  await expectVisible(page.getByRole('radio', { name: 'Crypto', checked: true }));
});

test('a template keeps the R that was typed, and the default one starts each new plan', async ({
  openApp,
}) => {
  const { page } = await openApp(EDITOR);
  await fill(page, { 'target-price-0': '1.25' });
  await button(page, 'Templates').click();
  await expectText(byId(page, 'template-blocked'), /fill in a valid entry and stop/);
  await button(page, 'Dismiss').click();
  await expectGone(byId(page, 'template-blocked'));

  await fill(page, { ticker: 'sndl', entry: '1.20', stop: '1.17', 'target-r-0': '1.5' });
  await button(page, 'Templates').click();
  await byId(page, 'template-name').fill('Swing');
  await byId(page, 'save-template').click();
  await button(page, 'Make Swing the default').click();
  await button(page, 'Dismiss').click();
  await expectValue(byId(page, 'target-r-0'), '1.67');
  await savePlanned(page);
  await page.goto('/editor');
  await fill(page, { entry: '100', stop: '90' });
  await expectValue(byId(page, 'target-price-0'), '115');
});

test('a comma-decimal locale reads and writes commas', async ({ openApp }) => {
  const { page } = await openApp({ ...EDITOR, locale: 'de-DE' });
  await fill(page, { entry: '10,30', stop: '10,10', 'target-r-0': '2,5' });
  await expectTexts(page, { 'readout-quantity': '500', 'readout-rr': '2,5' });
  await expectValue(byId(page, 'target-price-0'), '10,80');
});

test('Undo goes back step by step, and a double tap removes one target', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await byId(page, 'starter-template-2').click();
  await byId(page, 'remove-target-0').dblclick();
  await expectText(byId(page, 'weights-total'), 'Total 50%, 50% left');
  await byId(page, 'undo').click();
  await expectText(byId(page, 'readout-rr'), '1.7');
  await byId(page, 'undo').click();
  await expectValue(byId(page, 'target-price-0'), '54');
  await byId(page, 'undo').click();
  await expectValue(byId(page, 'target-price-0'), '');
  await expectValue(byId(page, 'stop'), '48');
});

test('the setup is saved with the plan, and is one tap the next time', async ({ openApp }) => {
  const { page } = await openApp(EDITOR);
  await fill(page, PLAN);
  await byId(page, 'add-setup').click();
  await byId(page, 'setup-name').fill('Pullback');
  await savePlanned(page);
  await page.goto('/editor');
  await fill(page, PLAN);
  await button(page, 'Pullback').click();
  await savePlanned(page);
  await button(page, 'Edit').click();
  await expectVisible(byId(page, 'editor').getByRole('button', { name: 'Pullback', pressed: true }));
});

test('long prices and names stay inside a small phone at 200% text', async ({ openApp }) => {
  const { page } = await openApp({ ...EDITOR, width: 320, textScale: 2 });
  const spilling = (scope) =>
    scope.locator('[dir=auto], input').evaluateAll((texts) =>
      texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent || text.value),
    );
  await fill(page, { ticker: '1000000MOGCOINS/USDT', entry: '0.00001234', stop: '0.000011' });
  await byId(page, 'starter-template-2').click();
  await button(page, 'Templates').click();
  await byId(page, 'template-name').fill('Breakoutsofthemonthlyhighpoint');
  await byId(page, 'save-template').click();
  await expectVisible(button(page, /^Delete Breakouts/));
  await eventually(async () => expect(await spilling(page.getByRole('dialog'))).toEqual([]));
  await button(page, 'Dismiss').click();
  await expectText(byId(page, 'readout-quantity'), '74,626,865.6716');
  await eventually(async () => expect(await spilling(byId(page, 'editor'))).toEqual([]));
});
