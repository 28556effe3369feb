import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { exampleBackup, examplePlanEntry } from '@journal/core/testing';
import { expect } from 'vitest';
import { textIn } from './support/picture-text';
import { test } from './support/test';
import { hasWebKit, launchWebKit } from './support/webkit';

const id = (testId) => `[data-testid="${testId}"]`;
const named = (label) => `[aria-label^="${label}"]`;

// WebDriver can work neither a file dialog nor a download, so the page keeps the input and the file instead.
const WITHOUT_DIALOGS = `
  HTMLInputElement.prototype.dispatchEvent = () => true;
  HTMLAnchorElement.prototype.click = () => {};
  const addressOf = URL.createObjectURL;
  URL.createObjectURL = (blob) => addressOf((window.lastFile = blob));`;
const LAST_FILE_AS_URL = `return window.lastFile && new Promise((resolve) => {
  const reader = new FileReader();
  reader.onload = () => resolve(reader.result);
  reader.readAsDataURL(window.lastFile);
})`;

test.skipIf(!hasWebKit)(
  'in WebKit a trade is planned, closed, kept over a reload and shared, and a backup imports',
  async ({ server, onTestFinished }) => {
    const browser = await launchWebKit();
    onTestFinished(browser.close);
    const expectShown = (selector, text) => expect.poll(() => browser.text(selector)).toContain(text);

    await browser.goto(server.url);
    await expectShown(id('keep-safe'), '7 days');
    await browser.click(id('new-plan'));
    const plan = { ticker: 'NVDA', entry: '50', stop: '48', 'target-price-0': '54' };
    for (const [field, text] of Object.entries(plan)) await browser.type(id(field), text);
    await expectShown(id('readout-quantity'), '50');
    await browser.click(id('save-plan'));

    await browser.click(named('Activate'));
    await expectShown(id('trade-state'), 'Active');
    await browser.click(named('Close'));
    await browser.type(id('sheet-price'), '54');
    await browser.type(id('sheet-note'), 'Reached my level');
    await browser.click(id('sheet-submit'));
    await expectShown(id('trade-state'), 'Closed');

    await browser.goto(await browser.run('return location.href'));
    await expectShown(id('trade-pnl'), '+$200.00');
    await expectShown(id('trade-r'), '+2.0R');

    await browser.run(WITHOUT_DIALOGS);
    await browser.click(named('Share'));
    await browser.click(named('Save image'));
    await expect.poll(() => browser.run(LAST_FILE_AS_URL)).toMatch(/^data:image\/png/);
    const card = await textIn(Buffer.from((await browser.run(LAST_FILE_AS_URL)).split(',')[1], 'base64'));
    expect(card).toContain('NVDA');
    expect(card).toContain('2.0R');
    expect(card).not.toContain('200');

    const backup = path.join(server.dataDir, 'backup.json');
    writeFileSync(backup, exampleBackup([examplePlanEntry('msft')]));
    await browser.goto(`${server.url}/import`);
    await browser.run(WITHOUT_DIALOGS);
    await browser.click(id('import-pick'));
    await browser.type('input[type=file]', backup);
    await expectShown(id('import-added'), '1');
    await browser.click(id('import-submit'));
    await expectShown('#root', 'Imported');
    await browser.goto(server.url);
    await expectShown(id('trade-row'), 'MSFT');
  },
);
