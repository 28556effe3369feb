import { describe, expect, it } from 'vitest';
import { BROKER_FILES } from '../testing';
import { ImportingJournal } from '../testing/importing-journal';
import { linesLeftOut, readTable, resultOf } from '../testing/read-table';

const results = (text, options) => readTable(text, options).trades.map(resultOf);
const headerOf = (text, start) => text.split('\n').find((line) => line.includes(start));

it.each([
  [
    'ibkrActivity',
    'Interactive Brokers',
    ['OAKS short 367.85 USD', 'PINE long 148.18 USD'],
    { otherSection: [2], repeated: [5, 6, 8], total: [9], option: [13] },
  ],
  ['ibkrFlex', 'Interactive Brokers', ['CH0000000003 long 74 CHF'], { currencyConversion: [3] }],
  [
    'ibkrHistory',
    'Interactive Brokers',
    ['REED long 45 GBP'],
    { otherSection: [2, 4], currencyConversion: [8], cash: [10] },
  ],
  [
    'schwab',
    'Schwab',
    ['TEAK short 35.47 USD', 'SAGE long 19.98 USD'],
    { option: [7], cash: [10], total: [11] },
  ],
  [
    'thinkorswim',
    'thinkorswim',
    ['UMBR long 98.94 USD', 'UMBR short -25.03 USD'],
    { repeated: [5, 6, 7], total: [8], note: [10, 14], otherSection: [12] },
  ],
  ['fidelity', 'Fidelity', ['VINE long 61.24 USD', 'VINE long 5 open'], { cash: [8], note: [10, 11, 13] }],
  ['robinhood', 'Robinhood', ['WREN long 62.94 USD'], { option: [4], cash: [12], note: [14] }],
  [
    'webull',
    'Webull',
    ['ZINC long 18.9 USD', 'YEWM short 27.5 USD'],
    { notFilled: [5], boughtBeforeFile: [7] },
  ],
  ['trading212', 'Trading 212', ['BAYS long 57.99 GBP', 'CEDR long -6.51 GBP'], { cash: [2] }],
  ['coinbase', 'Coinbase', ['BTC long 21.01 USD', 'SOL long 52.1 USD'], { cash: [8] }],
  ['kraken', 'Kraken', ['BTC long 35.9 EUR', 'DOT long 50 open'], {}],
  ['binance', 'Binance', ['1INCH long 99.0005 USDT'], {}],
  [
    'spreadsheet',
    'Spreadsheet',
    ['DUNE long 248 USD', 'ECHO short -103 USD', 'FERN long 45 USD', 'GLEN long 200 open'],
    {},
  ],
])('%s gives its trades, and accounts for every other row', (name, source, trades, leftOut) => {
  const file = readTable(BROKER_FILES[name]);
  expect(file.source).toBe(source);
  expect(file.trades.map(resultOf)).toEqual(trades);
  expect(linesLeftOut(file)).toEqual(leftOut);
  expect(file.flagged).toEqual([]);
  for (const { state, isPublic, closeNote } of file.trades) {
    expect(isPublic).toBe(false);
    expect(closeNote).toBe(state === 'closed' ? `Imported from ${source}` : null);
  }
});

describe('Interactive Brokers', () => {
  const flex =
    'ClientAccountID,Symbol,Multiplier,DateTime,Quantity,TradePrice,IBCommission,CurrencyPrimary,FXRateToBase';

  it("converts a Flex query by its rates, where they lead to the account's currency", () => {
    const text = `${flex}\nU0,OAKS,1,20250203;100000,50,50,0,USD,0.9\nU0,OAKS,1,20250210;100000,-50,54,0,USD,0.92\n`;
    expect(results(text, { currency: 'EUR' })).toEqual(['OAKS long 234 EUR']);
    expect(results(text, { currency: 'USD' })).toEqual(['OAKS long 200 USD']);
  });

  it('knows a future by its multiplier where the query has no asset class', () => {
    const file = readTable(`${flex}\nU0,MESH5,5,20250203;100000,1,6000,-1,USD,1\n`);
    expect(linesLeftOut(file)).toEqual({ otherInstrument: [2] });
  });

  it('takes the value in the base currency where Transaction History prices in another', () => {
    const text = BROKER_FILES.ibkrHistory.replace(',21.5,', ',27.95,').replace(',20.0,', ',25.0,');
    const [trade] = readTable(text).trades;
    expect(trade).toMatchObject({ realizedPnl: '45', fees: '6', averageEntry: '20', priceCurrency: 'GBP' });
  });
});

describe('thinkorswim', () => {
  it('reads the fills from Cash Balance where the statement has no Trade History', () => {
    const [cashOnly] = BROKER_FILES.thinkorswim.split('Account Order History');
    expect(results(cashOnly, { shorts: ['UMBR'] })).toEqual(results(BROKER_FILES.thinkorswim));
    expect(linesLeftOut(readTable(cashOnly)).boughtBeforeFile).toEqual([5, 6]);
  });

  it('dates the stock leg of a covered call by the row above it', () => {
    const text = `${headerOf(BROKER_FILES.thinkorswim, 'Exec Time')}
,6/17/25 10:02:30,STOCK,SELL,-100,TO CLOSE,UMBR,,,STOCK,15.00,15.00,LMT
,6/2/25 09:41:00,COVERED,SELL,-1,TO OPEN,UMBR,20 JUN 25,16,CALL,.40,13.60,LMT
,,,BUY,+100,TO OPEN,UMBR,,,STOCK,14.00,DEBIT,
`;
    expect(results(text)).toEqual(['UMBR long 100 USD']);
  });

  it('holds a trade back whose fee in Cash Balance cannot be read', () => {
    const file = readTable(BROKER_FILES.thinkorswim.replace('@14.00,,-1.00', '@14.00,,one'));
    expect(file.trades.map(resultOf)).not.toContain('UMBR long 99.94 USD');
    expect(file.leftOut).toContainEqual(
      expect.objectContaining({ fault: { code: 'notANumber', text: 'one' } }),
    );
  });
});

it('Robinhood carries a trade over a change of ticker', () => {
  const text = `${headerOf(BROKER_FILES.robinhood, 'Trans Code')}
8/25/2025,,,NEWT,Newt,Sell,140,$3.00,$420.00
8/18/2025,,,NEWT,Newt,SXCH,140,,
8/18/2025,,,OLDT,Oldt,SXCH,140S,,
8/4/2025,,,OLDT,Oldt,Buy,140,$2.50,($350.00)
`;
  expect(results(text)).toEqual(['NEWT long 70 USD']);
});

it('Webull updates an order that a later file shows further filled', () => {
  const order = (filled, price, day) =>
    `${headerOf(BROKER_FILES.webull, 'Filled Time')}\nZinc,ZINC,Buy,Filled,${filled},80,@8.10,${price},GTC,09/13/2025 09:45:00 EDT,09/${day}/2025 09:50:00 EDT`;
  const journal = new ImportingJournal();
  for (const text of [order(30, '8.10', 13), order(80, '8.05', 16), order(30, '8.10', 13)])
    journal.import(text);
  expect(journal.trades).toMatchObject([{ openQuantity: '80', averageEntry: '8.05' }]);
});

it('Webull reads the times of its regional exports', () => {
  const text = `${headerOf(BROKER_FILES.webull, 'Filled Time')}
Zinc,ZINC,Buy,Filled,10.0,10.0,8.1,8.1,DAY,"2025/09/03 08:03:06,GMT+08","2025/09/03 08:03:06,GMT+08"`;
  expect(readTable(text).trades[0].activatedAt).toBe('2025-09-03T00:03:06.000Z');
});

it('Trading 212 keeps prices in their own currency, and refuses a row with shifted columns', () => {
  const shifted = 'Transfer out,2025-10-22 08:00:00,XX07,DALE,Dale,,EOF1,5.0,3.4,EUR,1.0,0.00,EUR,17.0,EUR,';
  const { trades, leftOut } = readTable(`${BROKER_FILES.trading212}${shifted}\n`);
  expect(trades[1]).toMatchObject({
    priceCurrency: 'GBX',
    averageEntry: '150.5',
    rate: '0.01',
    fees: '1.51',
  });
  expect(leftOut.at(-1)).toMatchObject({ line: 9, reason: 'unreadable' });
});

describe('Coinbase', () => {
  const header = headerOf(BROKER_FILES.coinbase, 'Timestamp');
  const buy = 'b,2025-11-03 12:00:00 UTC,Buy,BTC,0.01,USD,$90000,$900,$900,$0,';

  it('counts both coins of a trade on a pair of two coins', () => {
    const swap =
      'a,2025-11-14 06:30:00 UTC,Advanced Trade Buy,ETH,0.3,USD,$3320,$996,$1000,$4,Bought 0.3 ETH for 0.01 BTC on ETH-BTC at 0.0332 BTC/ETH';
    expect(results([header, swap, buy].join('\n'))).toEqual(['BTC long 100 USD', 'ETH long 0.3 open']);
  });

  it('holds a trade back when coins are sent away, until the user lets it in', () => {
    const text = [header, 'a,2025-11-14 06:30:00 UTC,Send,BTC,0.004,USD,$95000,$380,$380,$0,', buy].join(
      '\n',
    );
    expect(linesLeftOut(readTable(text))).toEqual({ sharesMoved: [2, 3] });
    expect(results(text, { released: ['BTC'] })).toEqual(['BTC long 0.01 open']);
  });
});

it.each([
  ['kraken', '"sell"', '"sel"', [2], 4],
  ['binance', 'SELL', 'SEL', [3], 2],
  ['webull', 'ZINC,Sell', 'ZINC,Sel', [6], 3],
])('a side that %s does not write holds its trade back', (name, word, typo, besideUnreadable, line) => {
  const lines = linesLeftOut(readTable(BROKER_FILES[name].replace(word, typo)));
  expect(lines).toMatchObject({ unreadable: [line], besideUnreadable });
});

describe('Binance', () => {
  it('takes a fee in the coin from the quantity, at the price of its fill', () => {
    expect(readTable(BROKER_FILES.binance).trades[0]).toMatchObject({
      enteredQuantity: '999',
      fees: '0.8995',
    });
  });

  it('reads the older layout, and points out a fee that it has no value for', () => {
    const file = readTable(`Date(UTC);Market;Type;Price;Amount;Total;Fee;Fee Coin
2025-12-19 12:00:00;PEPEUSDT;SELL;1.5E-5;2000000;30;0.03;USDT
2025-12-05 09:00:00;PEPEUSDT;BUY;1.0E-5;2000000;20;0.00002;BNB`);
    expect(file.trades.map(resultOf)).toEqual(['PEPE long 9.97 USDT']);
    expect(file.flagged).toEqual([{ line: 3, ticker: 'PEPE', code: 'feeNotCounted', currency: 'BNB' }]);
  });

  it.each([
    ['Date(UTC)', '2025-12-05T09:00:00.000Z'],
    ['Date(UTC+8)', '2025-12-05T01:00:00.000Z'],
    ['Time', '2025-12-05T14:00:00.000Z'],
  ])("takes the zone from the heading %s, or else the trader's", (heading, instant) => {
    const text = BROKER_FILES.binance.replace('Date(UTC)', heading).replaceAll('2025-', '25-');
    expect(readTable(text).trades[0].activatedAt).toBe(instant);
  });
});

it.each([
  [
    'Kraken',
    'txid,refid,time,type,subtype,aclass,asset,amount,fee,balance\nL,R,2025-12-01,trade,,currency,XXBT,1,0,1',
  ],
  ['Binance', 'User_ID,UTC_Time,Account,Operation,Coin,Change,Remark\n1,2025-12-01,Spot,Buy,BTC,1,'],
])("%s's list of balance changes is refused, naming the export to use", (source, text) => {
  expect(() => readTable(text)).toThrow(`This export of ${source} has no prices. Export the trades instead.`);
});
