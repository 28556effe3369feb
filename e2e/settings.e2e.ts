import { PNG } from 'pngjs';
import { expect } from 'vitest';
import {
  button,
  byId,
  byText,
  eventually,
  expectAccessible,
  expectGone,
  expectValue,
  expectVisible,
  tab,
} from './support';
import { test } from './support/test';

/** The mean brightness of what is drawn, from 0 to 255. */
async function brightness(page) {
  const { data } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return data.reduce((sum, channel, at) => (at % 4 === 3 ? sum : sum + channel), 0) / (data.length * 0.75);
}
const expectDark = (page) => eventually(async () => expect(await brightness(page)).toBeLessThan(60));
const expectLight = (page) => eventually(async () => expect(await brightness(page)).toBeGreaterThan(200));
const theme = (page, name) => page.getByRole('radio', { name });

async function expectEveryTabDark(page) {
  for (const name of ['Plans', 'History', 'Dashboard', 'Feed', 'Settings']) {
    await tab(page, name).click();
    await expectVisible(page.getByRole('heading', { level: 1, name }));
    await expectDark(page);
  }
}

test('acceptance 12: the dark theme applies to every tab at once, and survives a restart', async ({
  openApp,
}) => {
  const { page } = await openApp({ colorScheme: 'light' });
  await tab(page, 'Settings').click();
  await expectLight(page);
  await theme(page, 'Dark').click();
  await expectEveryTabDark(page);

  await page.reload();
  await expectEveryTabDark(page);
  expect(await theme(page, 'Dark').isChecked()).toBe(true);
  await expectAccessible(page);
});

test('the chosen theme is on the page before the app has loaded', async ({ openApp }) => {
  const { page } = await openApp({ colorScheme: 'dark', path: '/settings' });
  await theme(page, 'Light').click();
  await page.route('**/_expo/static/js/**', (route) => route.abort());
  await page.reload();
  await expectVisible(byText(page, 'Opening your journal…'));
  await expectLight(page);
});

test('the System theme follows the device', async ({ openApp }) => {
  const { page } = await openApp({ colorScheme: 'dark', path: '/settings' });
  await theme(page, 'Light').click();
  await page.reload();
  await theme(page, 'System').click();
  await expectDark(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectLight(page);
  await expectAccessible(page);
});

async function change(page, row, field, text) {
  await button(page, row).click();
  await byId(page, field).fill(text);
  await button(page, 'Save').click();
}

test("sizing settings are read in the device's locale, checked and kept", async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings', locale: 'de-DE' });
  await change(page, /^Account size/, 'account-size', '12abc');
  await expectVisible(byText(page, 'Enter a number such as 1234,56'));
  await byId(page, 'account-size').fill('25.000,50');
  await byId(page, 'account-size').blur();
  await expectValue(byId(page, 'account-size'), '25000,50');
  await button(page, 'Save').click();
  await expectGone(page.getByRole('dialog'));

  await change(page, /^Default risk/, 'default-risk', '11');
  await expectVisible(byText(page, 'Risk must be between 0,1% and 10%'));
  await byId(page, 'default-risk').fill('0,5');
  await byId(page, 'default-risk').press('Enter');
  await expectGone(page.getByRole('dialog'));

  await button(page, /^Currency/).click();
  await byId(page, 'currency').fill('gbp');
  await byId(page, 'account-size').fill('21.000,50');
  await button(page, 'Save').click();
  await expectGone(page.getByRole('dialog'));
  await page.reload();
  await expectVisible(byText(page, /^21\.000,50\s£$/));
  await expectVisible(byText(page, '0,5%'));
});

test('a setting that cannot be stored says so, and keeps what was typed', async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings' });
  await expectVisible(byText(page, '$10,000.00'));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await change(page, /^Account size/, 'account-size', '5000');
  await expectVisible(byText(page.getByRole('dialog'), /^Could not save that/));
  await expectValue(byId(page, 'account-size'), '5000');
  await expectVisible(byText(page, '$10,000.00'));
});

test('an unknown address leads back to Plans', async ({ openApp }) => {
  const { page } = await openApp({ path: '/no/such/page' });
  await button(page, 'Back').click();
  await expectVisible(byText(page, 'No plans yet'));
});

test('a setting’s sheet asks before it drops what was typed, and only then', async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings' });
  for (const [row, field] of [
    [/^Account size/, 'account-size'],
    [/^Default risk/, 'default-risk'],
  ]) {
    await button(page, row).click();
    await byId(page, field).fill('3');
    await button(page, 'Dismiss').click();
    await button(page, 'Discard').click();
    await expectGone(byId(page, field));

    await button(page, row).click();
    await button(page, 'Dismiss').click();
    await expectGone(byId(page, field));
  }
});
