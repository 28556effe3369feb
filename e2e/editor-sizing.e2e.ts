import {
  exampleActiveEntry,
  exampleBackup,
  exampleClosedEntry,
  examplePlanEntry,
} from '@journal/core/testing';
import { EDITOR, PLAN, fill, pick, savePlanned, tapSave } from './editor-steps';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectGone,
  expectText,
  expectValue,
  expectVisible,
} from './support';
import { NO_RATE_LIMIT, openAllPublic, setHandle, signIn, syncNow } from './support/account';
import { test } from './support/test';
import { expectTexts, submitSheet } from './support/trade';

const account = (accountSize, currency, trades = []) =>
  exampleBackup(trades, { settings: { accountSize, currency, defaultRiskPct: '1' } });

test('a dollar account plans 0700.HK at 78 shares, and is offered that rate next time', async ({
  openApp,
}) => {
  const { page } = await openApp(EDITOR);
  await fill(page, { ticker: '0700.hk', entry: '400', stop: '390', 'target-r-0': '2' });
  await tapSave(page);
  await expectVisible(byText(page, 'Enter the exchange rate'));
  await expectTexts(page, { 'price-currency': 'HKD', 'readout-quantity': '—' });
  await page.getByLabel('Rate: HKD for 1 USD', { exact: true }).fill('7.8');
  await expectTexts(page, { 'readout-quantity': '78', 'readout-at-risk': '$100.00' });
  await expectVisible(byText(page, 'HK$400.00 is $51.282'));
  await expectAccessible(page);
  await savePlanned(page);

  await page.goto('/editor');
  await fill(page, { ticker: '9988.HK', entry: '80', stop: '78' });
  await expectValue(byId(page, 'rate'), '');
  await button(page, /^1 USD = 7\.8 HKD, used /).click();
  await expectText(byId(page, 'readout-quantity'), '390');
  await byId(page, 'turn-rate').click();
  await expectText(byId(page, 'readout-quantity'), '6');
});

test('a yen account clones a $50 setup as 50 shares, once it has a rate', async ({ serve, openApp }) => {
  const server = await serve({ env: NO_RATE_LIMIT });
  const { page: author } = await openApp({ server });
  await signIn(author, server, 'author@example.com');
  await setHandle(author, 'swing_author');
  await expectGone(byId(author, 'handle'));
  await author.goto('/editor');
  await fill(author, PLAN);
  await byId(author, 'public-toggle').click();
  await savePlanned(author);
  await author.goto('/');
  await syncNow(author);

  const { page } = await openApp({ server, journal: account('1500000', 'JPY') });
  await signIn(page, server, 'reader@example.com');
  await openAllPublic(page);
  await button(page, 'Clone').click();
  await fill(page, { ticker: 'AAPL.T' });
  await expectTexts(page, { 'price-currency': 'USD', 'readout-quantity': '—' });
  await page.getByLabel('Rate: JPY for 1 USD', { exact: true }).fill('150');
  await expectTexts(page, { 'readout-quantity': '50', 'readout-risk': '¥15,000' });
  await savePlanned(page);
});

test('a pound account is asked its price currency once, and sizes in pence', async ({ openApp }) => {
  const { page } = await openApp({ ...EDITOR, journal: account('10000', 'GBP') });
  await fill(page, { ticker: 'rio', entry: '4082', stop: '4000', 'target-r-0': '2' });
  await tapSave(page);
  await expectVisible(byText(page, 'Choose the currency that the prices are in'));
  await byId(page, 'price-currency-GBX').click();
  await expectTexts(page, { 'readout-quantity': '121', 'readout-at-risk': '£99.22' });
  await expectGone(byId(page, 'rate'));
  await savePlanned(page);
  await page.goto('/editor');
  await expectText(byId(page, 'price-currency'), 'GBX');
  await expectGone(byId(page, 'currency-question'));
});

test('a size of 8 times the account is typed down to 10 shares, and a stop-out is −1.0R', async ({
  openApp,
}) => {
  const { page } = await openApp({ ...EDITOR, journal: account('6000', 'USD') });
  await fill(page, { ticker: 'spy', entry: '592.10', stop: '591.40', 'target-r-0': '2' });
  await expectText(byId(page, 'position-warning'), /\$50,328\.50, or 8\.39×/);
  await byId(page, 'choose-quantity').click();
  await byId(page, 'sheet-quantity').fill('1');
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, /^That risks 0\.0117% of the account/));
  await submitSheet(page, { quantity: '10' });
  await expectTexts(page, { 'readout-risk': '$7.00', 'outcome-stopped': /−1\.0R/ });
  await expectValue(byId(page, 'risk-pct'), '0.12');
  await savePlanned(page);
  await button(page, 'Activate').click();
  await button(page, /^Stopped out/).click();
  await submitSheet(page);
  await expectTexts(page, { 'trade-pnl': '−$7.00', 'trade-r': '−1.0R' });
});

test('the size is fitted to the account, counted as floored, typed as a value, or fractional', async ({
  openApp,
}) => {
  const { page } = await openApp(EDITOR);
  await byId(page, 'starter-template-2').click();
  await fill(page, { entry: '100', stop: '99.80' });
  await button(page, 'Fit to account').click();
  await expectTexts(page, { 'readout-quantity': '100', 'readout-risk': '$20.00' });

  await fill(page, { 'risk-pct': '1', entry: '900', stop: '840' });
  await expectTexts(page, { 'readout-risk': '$100.00', 'readout-at-risk': '$60.00' });
  await button(page, 'Count this size as 1R').click();
  await expectTexts(page, { 'readout-quantity': '1', 'readout-risk': '$60.00' });

  await byId(page, 'choose-value').click();
  await page.getByRole('switch', { name: 'Fractional shares' }).click();
  await submitSheet(page, { value: '1,350' });
  await expectTexts(page, {
    'readout-quantity': '1.5',
    'target-units-0': /0\.75 shares/,
    'target-units-1': /0\.45 shares/,
    'target-units-2': /0\.3 shares/,
  });
  await button(page, 'Size from risk % again').click();
  await expectText(byId(page, 'readout-quantity'), '1.6666');
});

test('the usual fee counts in Outcomes, and leaves the quantity', async ({ openApp }) => {
  const { page } = await openApp({ path: '/settings' });
  await button(page, /^Stocks/).click();
  await fill(page, { 'fee-perFill': '1', 'fee-perUnit': '0.01' });
  await button(page, 'Dismiss').click();
  await button(page, 'Keep editing').click();
  await submitSheet(page);
  await expectVisible(byText(page, '$1.00 a fill + $0.01 a share'));
  await page.goto('/editor');
  await fill(page, PLAN);
  await expectTexts(page, {
    'readout-quantity': '50',
    'outcome-stopped': /−\$103\.00/,
    'outcome-all-hit': /\+\$197\.00/,
  });
  await pick(page, 'Crypto');
  await expectText(byId(page, 'outcome-stopped'), /−\$100\.00/);
});

test('the account size takes a deposit, a withdrawal and the P&L closed since it was set', async ({
  openApp,
}) => {
  const settings = {
    accountSize: '10000',
    accountSizeSetAt: '2026-03-05T00:00:00Z',
    currency: 'USD',
    defaultRiskPct: '1',
  };
  const trades = [
    exampleClosedEntry('old', '60', '2026-03-04T15:00:00Z'),
    exampleClosedEntry('new', '54', '2026-03-09T15:00:00Z'),
  ];
  const { page } = await openApp({ ...EDITOR, journal: exampleBackup(trades, { settings }) });
  const openSheet = () => button(page, /^Change account size/).click();
  await fill(page, PLAN);
  await openSheet();
  await pick(page, 'Withdraw');
  await fill(page, { 'account-size': '10,000' });
  await byId(page, 'sheet-submit').click();
  await expectVisible(byText(page, 'That would leave nothing in the account'));
  await pick(page, 'Deposit');
  await fill(page, { 'account-size': '5,000' });
  await submitSheet(page);
  await expectText(byId(page, 'readout-quantity'), '75');

  await openSheet();
  await expectText(byId(page, 'closed-since'), /\+\$200\.00/);
  await button(page, 'Add it, making $15,200.00').click();
  await expectText(byId(page, 'readout-quantity'), '76');
  await expectGone(byId(page, 'account-size'));
  await openSheet();
  await expectValue(byId(page, 'account-size'), '15200');
  await expectGone(byId(page, 'closed-since'));
});

test('an edited plan keeps its account size until Re-size', async ({ openApp }) => {
  const journal = account('20000', 'USD', [examplePlanEntry('a'), exampleActiveEntry('b')]);
  const { page } = await openApp({ journal, path: '/editor?edit=a' });
  await expectText(byId(page, 'readout-quantity'), '50');
  await button(page, 'Re-size').click();
  await expectTexts(page, { 'readout-quantity': '100', 'total-at-risk': /\$300\.00/ });
  await savePlanned(page);
  await expectText(byId(page, 'trade-quantity'), /100/);
});
