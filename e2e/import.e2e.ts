import {
  BROKER_FILES,
  LEDGER_HEADER,
  backupOf,
  generateLedger,
  ledgerFile,
  plannedTrade,
} from '@journal/core/testing';
import { expect } from 'vitest';
import { pickFile, saved, submitImport, textFile } from './import-steps';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectGone,
  expectText,
  expectVisible,
  tab,
} from './support';
import { test } from './support/test';

const csv = (text, name = 'trades.csv') => textFile(name, text);
const schwab = (...rows) => csv([LEDGER_HEADER, ...rows, ''].join('\n'));

async function fromHistoryMenu(page, name) {
  await tab(page, 'History').click();
  await button(page, 'More actions').click();
  return page.getByRole('menuitem', { name });
}

async function openImport(page) {
  await (await fromHistoryMenu(page, 'Import trades')).click();
}

async function preview(page, file) {
  await openImport(page);
  await pickFile(page, file, byId(page, 'import-pick'));
}

async function dismissSheet(page) {
  await button(page.getByRole('dialog'), 'Dismiss').click();
  await expectGone(page.getByRole('dialog'));
}

test("three brokers' files are previewed, imported once, and add up on the Dashboard", async ({
  openApp,
}) => {
  const { page } = await openApp();
  await pickFile(page, csv(BROKER_FILES.ibkrActivity));
  await expectText(byId(page, 'import-source'), /Interactive Brokers/);
  await expectText(byId(page, 'import-dates'), /Feb 3, 2025 – Mar 24, 2025/);
  await expectText(byId(page, 'import-zone'), /New York/);
  await expectText(byId(page, 'import-pnl-USD'), '+$516.03');
  await expectAccessible(page);
  await byId(page, 'left-out-option').click();
  await expectVisible(byText(page, 'Line 13'));
  await dismissSheet(page);
  await submitImport(page);
  await expectVisible(byText(page, 'Imported 2 trades'));

  for (const [text, pnl] of [
    [BROKER_FILES.robinhood, '+$62.94'],
    [BROKER_FILES.thinkorswim, '+$73.91'],
  ]) {
    await preview(page, csv(text));
    await expectText(byId(page, 'import-pnl-USD'), pnl);
    await submitImport(page);
  }
  await preview(page, csv(BROKER_FILES.robinhood));
  await expectText(byId(page, 'import-unchanged'), '1');

  await page.goto('/dashboard');
  await page.getByRole('radio', { name: 'All' }).first().click();
  await expectText(byId(page, 'figure-realizedPnl'), '+$652.88');
  await expectText(byId(page, 'figure-tradeCount'), '5');
});

test('an unknown table has its columns assigned and its dates asked about, and is remembered', async ({
  openApp,
}) => {
  const table = (row) => csv(`What;When;Side;Shares;Price\n${row}\n`);
  const { page } = await openApp({ path: '/history' });
  await pickFile(page, table('KILN;01.02.2025;buy;10;50,5\nKILN;03.02.2025;sell;10;52'));
  await expectText(byId(page, 'import-question'), /Still needed: Ticker, Date/);
  for (const [at, field] of ['Ticker', 'Date'].entries()) {
    await byId(page, `column-${at}`).click();
    await button(page.getByRole('dialog'), field).click();
    await expectGone(page.getByRole('dialog'));
  }
  await expectText(byId(page, 'import-question'), /How does “01.02.2025” read/);
  await expectAccessible(page);
  await button(page, 'Day first').click();
  await expectText(byId(page, 'import-dates'), /Feb 1, 2025 – Feb 3, 2025/);
  await expectText(byId(page, 'import-pnl-USD'), '+$15.00');
  await submitImport(page);

  await page.reload();
  await preview(page, table('LARK;20.02.2025;sell;5;30\nLARK;21.02.2025;buy;5;28'));
  await page.getByRole('switch', { name: 'LARK was a short' }).click();
  await expectText(byId(page, 'import-pnl-USD'), '+$10.00');
});

test('a file gives a plan its real fills, and undoing the import later warns of an edit and takes them back', async ({
  openApp,
}) => {
  const { page } = await openApp({ journal: backupOf(plannedTrade()) });
  const rows = [
    '03/20/2026,Sell,KILN,KILN,10,12,,120',
    '03/19/2026,Sell,AAPL,APPLE,50,54,1,2699',
    '03/03/2026,Buy,KILN,KILN,10,10,,-100',
    '03/02/2026,Buy,AAPL,APPLE,50,50.2,1,-2511',
  ];
  await preview(page, schwab(...rows));
  await expectText(byId(page, 'import-updated'), '1');
  expect(await page.getByRole('switch', { name: 'Use the file’s fills for AAPL' }).isChecked()).toBe(true);
  await submitImport(page);
  await expectText(button(page, /^AAPL/), /\+\$188\.00 \+1\.88R/);

  await preview(page, schwab('03/10/2026,Cash Dividend,KILN,KILN,,,,2'));
  await submitImport(page);
  await page.reload();
  await openImport(page);
  await button(byId(page, 'past-import').last(), /^Undo/).click();
  await expectText(
    page.getByRole('alertdialog'),
    /1 of its trades has been changed since.*deletes 1 trade.*out of 1 trade/,
  );
  await button(page, 'Undo import').click();
  await expectVisible(byText(page, 'Import undone'));

  await page.goto('/');
  await button(page, /^AAPL/).click();
  await expectText(byId(page, 'trade-state'), 'Planned');
  await page.goto('/history');
  await preview(page, schwab(...rows));
  await expectText(byId(page, 'import-added'), '1');
  await expectText(byId(page, 'import-updated'), '1');
});

test('an import that is cancelled, or that the device cannot store, changes nothing', async ({ openApp }) => {
  const file = csv(ledgerFile(generateLedger({ seed: 1, rows: 900, tickers: 20, rowsADay: 5 })));
  const { page } = await openApp({ path: '/history' });
  await pickFile(page, file);
  const count = await byId(page, 'import-added').innerText();

  for (const mishap of ['cancel', 'full']) {
    await page.evaluate((kind) => {
      const { put } = IDBObjectStore.prototype;
      let trades = 0;
      IDBObjectStore.prototype.put = function (value, key) {
        if (key.startsWith('trade:') && ++trades === 120) {
          if (kind === 'full') throw new DOMException('Full', 'QuotaExceededError');
          document.querySelector('[data-testid=import-cancel]').click();
        }
        return put.call(this, value, key);
      };
    }, mishap);
    await byId(page, 'import-submit').click();
    if (mishap === 'full') await expectText(byId(page, 'import-problem'), /^Nothing was imported/);
    else await expectVisible(byId(page, 'import-pick'));

    await page.goto('/history');
    await pickFile(page, file);
    await expectText(byId(page, 'import-added'), count);
  }
});

test("Export CSV holds what History's filter leaves, and imports elsewhere with the same P&L", async ({
  openApp,
}) => {
  const { page } = await openApp({ path: '/history', timeZone: 'Asia/Singapore' });
  await pickFile(page, csv(BROKER_FILES.spreadsheet));
  await submitImport(page);
  await button(page, 'Win').click();
  await expectText(byId(page, 'history-net-USD'), '+$293.00');

  const trades = await saved(page, await fromHistoryMenu(page, 'Export these trades'));
  expect(trades.name).toMatch(/^trades-\d{4}-\d\d-\d\d\.csv$/);
  expect(trades.text.match(/^[A-Z]{4}(?=,)/gm)).toEqual(['FERN', 'DUNE']);
  const fills = await saved(page, await fromHistoryMenu(page, 'Export their fills'));
  expect(fills.text).toContain('2025-03-14 18:30:00,DUNE,stock,Sell,100,27.5,2,2748,');

  const { page: other } = await openApp({ path: '/dashboard' });
  await pickFile(other, csv(trades.text));
  await expectText(byId(other, 'import-pnl-USD'), '+$293.00');
});
