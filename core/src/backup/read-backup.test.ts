import { describe, expect, it } from 'vitest';
import { BackupStream, backupEntry, readBackup, writeBackup } from '.';
import { defaultSettings } from '../plan';
import { generateJournal, plannedTrade } from '../testing';
import { activate, publish, summarizeTrade } from '../trade';

const entry = { id: 'x1', kind: 'entry', price: '50', quantity: '50', fee: '0', at: '2026-03-02T15:00:00Z' };
const close = { id: 'x2', kind: 'close', price: '54', quantity: '50', fee: '0', at: '2026-03-09T15:00:00Z' };
const target = { id: 'g1', price: '54', weightPct: '100', order: 0 };
const TRADE = {
  id: 't1',
  ticker: 'AAPL',
  assetClass: 'stock',
  direction: 'long',
  state: 'closed',
  currency: 'USD',
  entry: '50',
  stop: '48',
  initialStop: '48',
  riskPct: '1',
  riskAmount: '100',
  quantity: '50',
  closeNote: 'Reached the target',
  createdAt: '2026-03-02T14:00:00Z',
  updatedAt: '2026-03-09T15:00:00Z',
  targets: [target],
  executions: [entry, close],
};
const settings = { accountSize: '10000', currency: 'USD', defaultRiskPct: '1' };
const file = (change = {}, head = {}) =>
  JSON.stringify({
    format: 'trade-planning-journal',
    version: 1,
    settings,
    trades: [{ ...TRADE, ...change }],
    ...head,
  });
const read = (change) => readBackup(file(change)).trades[0];
const exported = (...logs) =>
  writeBackup({
    settings: defaultSettings(null),
    exportedAt: '',
    entries: logs.map((log) => backupEntry(log)),
  });

describe('a minimal file', () => {
  it('gives a whole trade', () => {
    expect(readBackup(file()).settings).toEqual(settings);
    expect(read({})).toMatchObject({
      state: 'closed',
      realizedPnl: '200',
      rMultiple: 2,
      plannedRR: 2,
      accountSize: '10000',
      closeNote: 'Reached the target',
      closedAt: '2026-03-09T15:00:00.000Z',
      updatedAt: '2026-03-09T15:00:00.000Z',
      executions: [{ id: 'x1' }, { id: 'x2' }],
      flags: [],
    });
  });

  it.each([
    { entry: 50, stop: '48.00', riskAmount: '$100', quantity: ' 50 ', riskPct: '1%' },
    { initialStop: '48,0', quantity: '5e1' },
    { ticker: ' aapl', direction: 'LONG', state: 'Closed', currency: 'usd' },
    { createdAt: '2026-03-02 22:00+08:00', updatedAt: '2026-03-09t10:00:00.000000-0500' },
    { executions: [close, entry], isPublic: true, thesis: null, extra: 1 },
  ])('reads %j as the clean one', (change) => expect(read(change)).toEqual(read({})));

  it('reads past a byte order mark and line ends', () => {
    expect(readBackup(`\ufeff${file()}\r\n`).trades).toEqual([read({})]);
  });

  it('keeps a moved stop, a hit target and a coin id', () => {
    const trade = read({
      stop: '47',
      coinId: 'apple',
      executions: [entry, { ...close, kind: 'targetExit', targetId: 'g1' }],
    });
    expect(trade).toMatchObject({ stop: '47', initialStop: '48', coinId: 'apple' });
    expect(summarizeTrade(trade)).toMatchObject({ stopWidened: true, targetHits: [true] });
  });

  it('counts every execution, even two of one kind', () => {
    const half = (execution, id) => ({ ...execution, id, quantity: '25' });
    const hit = { ...close, kind: 'targetExit', targetId: 'g1' };
    for (const exit of [close, hit]) {
      const executions = [half(entry, 'a'), half(entry, 'b'), half(exit, 'c'), half(exit, 'd')];
      expect(read({ executions })).toMatchObject({ state: 'closed', realizedPnl: '200', flags: [] });
    }
  });
});

describe('version 2', () => {
  const noPlan = Object.fromEntries(
    ['entry', 'stop', 'initialStop', 'riskPct', 'riskAmount', 'quantity', 'targets'].map((field) => [
      field,
      undefined,
    ]),
  );

  it('gives rates, labels, income and splits', () => {
    const trade = read({
      currency: 'EUR',
      priceCurrency: 'USD',
      rate: '0.9',
      setup: 'Flag',
      tags: ['Late', 'late', 'News'],
      review: 'Hm',
      income: [{ id: 'x1', amount: '-3.5', at: '2026-03-04T00:00:00Z' }],
      splits: [{ id: 's', newUnits: 2, oldUnits: 1, at: '2026-03-05T00:00:00Z' }],
      executions: [entry, { ...close, price: '27', quantity: '100', rate: '0.92', fee: -0.5 }],
    });
    expect(trade).toMatchObject({
      realizedPnl: '231',
      entry: '25',
      setup: 'Flag',
      tags: ['Late', 'News'],
      review: 'Hm',
    });
  });

  it('gives a trade with no plan, with or without a stop', () => {
    expect(read(noPlan)).toMatchObject({ basis: 'none', realizedPnl: '200', rMultiple: null });
    expect(read({ ...noPlan, stop: '49' })).toMatchObject({ basis: 'stop', rMultiple: 4, stopMoves: [] });
  });

  it('refuses a foreign trade with no rate, and a close in the future', () => {
    expect(() => read({ priceCurrency: 'HKD' })).toThrow('rate is missing');
    expect(() => readBackup(file(), { now: '2026-03-05T00:00:00.000Z' })).toThrow(
      'executions[1].at is in the future',
    );
  });
});

describe('a stream', () => {
  function streamed(text, step) {
    const stream = new BackupStream();
    for (let at = 0; at < text.length; at += step) stream.push(text.slice(at, at + step));
    return stream.finish();
  }
  const tricky = { ...TRADE, thesis: 'a "trades":[{ \\ } ] 📈' };
  const settingsLast = JSON.stringify({
    trades: [tricky],
    other: { trades: [{}] },
    settings,
    version: 1,
    format: 'trade-planning-journal',
  });

  it.each([1, 7, 5000])('gives what the whole text does, in pieces of %i', (step) => {
    for (const text of [
      file(tricky),
      JSON.stringify(JSON.parse(file(tricky)), null, 2),
      settingsLast,
      exported(plannedTrade().log),
    ]) {
      const { trades, ...contents } = readBackup(text);
      expect(streamed(text, step)).toEqual(contents);
    }
  });

  it.each([
    ['', 'empty'],
    [file().slice(0, 300), 'cut off'],
    ['[1]', 'not a journal backup'],
    [file({}, { trades: [TRADE, 5] }), 'the entry must be an object'],
    [file({ entry: 'x' }), 'Trade 1 (AAPL, id t1): entry'],
    [file().replace('"ticker"', 'ticker'), 'not valid JSON'],
    [`{"a":${'['.repeat(1000)}`, 'nested too deeply'],
  ])('names the cause, case %#', (text, cause) => expect(() => streamed(text, 50)).toThrow(cause));
});

describe('a bad file', () => {
  it.each([
    ['', 'empty'],
    ['ticker,price', 'not valid JSON'],
    [file().slice(0, 200), 'cut off'],
    [file().slice(0, -2), 'cut off'],
    ['[]', 'not a journal backup'],
    ['['.repeat(100_000), 'not valid JSON'],
    [file({}, { version: 3 }), 'version 3, from a newer app'],
    [
      file({}, { settings: { ...settings, defaultRiskPct: 50 } }),
      'settings.defaultRiskPct must be between 0.1 and 10',
    ],
    [file({}, { trades: [TRADE, TRADE] }), 'Trade 2 (AAPL, id t1): id is used by an earlier trade'],
    [file({ entry: '12abc' }), 'Trade 1 (AAPL, id t1): entry must be a plain decimal'],
    [file({ riskAmount: '1,000' }), 'riskAmount could be 1 or 1000'],
    [file({ quantity: undefined }), 'quantity is missing'],
    [file({ direction: 'up' }), 'direction must be one of long, short'],
    [file({ initialStop: '50' }), 'initialStop must be below the entry of a long'],
    [file({ targets: [{ ...target, weightPct: '90' }] }), 'total 90%'],
    [file({ createdAt: '03/02/2026' }), 'createdAt must be a date and time with its zone'],
    [file({ createdAt: '2026-02-30T10:00:00Z' }), 'createdAt must be a date'],
    [file({ executions: [entry, { ...close, price: -1 }] }), 'executions[1].price'],
    [
      file({ executions: [entry, { ...close, quantity: '51' }] }),
      'executions exit a larger quantity than is open',
    ],
    [file({ executions: [entry, { ...close, id: 'x1' }] }), 'executions[1].id is used twice'],
    [file({ executions: [entry] }), 'state is "closed", but the executions leave 50 open'],
    [file({ executions: [] }), 'executions must include an entry'],
  ])('is refused with its cause, case %#', (text, cause) => expect(() => readBackup(text)).toThrow(cause));

  it('is refused where a field was edited and its records were not', () => {
    const edited = JSON.parse(exported(plannedTrade().run(activate()).log));
    edited.trades[0].executions[0].price = '49';
    expect(() => readBackup(JSON.stringify(edited))).toThrow('executions[0].price differs');
    delete edited.trades[0].records;
    expect(readBackup(JSON.stringify(edited)).trades[0].averageEntry).toBe('49');
  });
});

it('never publishes, even from a file with a publish mark', () => {
  const { log } = plannedTrade().run(publish('e1'));
  const withMark = JSON.parse(exported(log));
  withMark.trades[0].records = log.records;
  expect(readBackup(JSON.stringify(withMark)).trades[0].isPublic).toBe(false);
});

it('reads a generated journal, and its export, as the same trades', () => {
  const options = {
    closed: 200,
    active: 10,
    planned: 5,
    cancelled: 5,
    now: '2026-06-01T00:00:00Z',
    accountSize: '2000',
  };
  const { trades, logs } = readBackup(generateJournal(options));
  expect(generateJournal(options)).toBe(generateJournal(options));
  expect(trades.filter(({ state }) => state === 'closed')).toHaveLength(200);
  expect(readBackup(exported(...logs)).trades).toEqual(trades);
});

it('reads a generated journal of a vast account', () => {
  const text = generateJournal({ closed: 100, now: '2026-06-01T00:00:00Z', accountSize: '900000000000' });
  expect(readBackup(text).trades).toHaveLength(100);
});

describe('a file written by another program', () => {
  const sold = { id: 'x2', kind: 'partialExit', price: '55', quantity: '45', at: close.at };
  const added = { id: 'x3', kind: 'scaleIn', price: '62', quantity: '45', at: close.at };

  it('keeps the fills of one instant in their order, where that is possible', () => {
    const booked = (...fills) => read({ state: 'active', executions: [entry, ...fills] });
    expect(booked(sold, added)).toMatchObject({ realizedPnl: '225', averageCost: '60.8' });
    expect(booked({ ...sold, quantity: '76' }, added).executions.map(({ id }) => id)).toEqual([
      'x1',
      'x3',
      'x2',
    ]);
    expect(read({ executions: [{ ...close, at: entry.at }, entry] }).realizedPnl).toBe('200');
  });

  it.each([
    [{ currency: 'GBP', priceCurrency: 'GBX' }, '2'],
    [{ currency: 'GBP', priceCurrency: 'GBp' }, '2'],
    [{ priceCurrency: 'USDT' }, '200'],
    [{ priceCurrency: 'USDT', rate: '0.99' }, '198'],
  ])('books %j as %s', (change, pnl) => expect(read(change).realizedPnl).toBe(pnl));

  it('finds the target of an exit after a split', () => {
    const splits = [{ id: 's', newUnits: 2, oldUnits: 1, at: '2026-03-04T00:00:00Z' }];
    const hit = { ...close, kind: 'targetExit', price: '27', quantity: '100' };
    expect(read({ splits, executions: [entry, hit] }).targets[0].hitAt).toBe('2026-03-09T15:00:00.000Z');
  });

  it.each([
    [{ currency: 'GBP', priceCurrency: 'GBX', rate: '100' }, 'rate must be 0.01 from GBX to GBP'],
    [{ priceCurrency: 'HKD' }, 'rate is missing'],
    [{ riskAmount: '200', riskPct: null, quantity: null }, 'riskPct is missing'],
  ])('refuses %j', (change, message) => expect(() => read(change)).toThrow(message));
});
