import { describe, expect, it } from 'vitest';
import {
  activate,
  addsUnits,
  adjustTrade,
  annotate,
  cancelPlan,
  closeTrade,
  correctFill,
  correctTrade,
  correctionsOf,
  deleteTrade,
  doubtAbout,
  editPlan,
  emptyLog,
  giveStop,
  hide,
  markHit,
  partialExit,
  publish,
  recordIncome,
  recordSplit,
  recordTrade,
  removeFill,
  removeSplit,
  retract,
  scaleIn,
  summarizeTrade,
  undoAdjustment,
} from '.';
import { TradeScript, plannedTrade } from '../testing';

const note = 'Done';
const one = (price) => [{ id: 'g1', price, weightPct: '100' }];
const active = (plan) => plannedTrade(plan).run(activate());
const editsOf = ({ executions }) =>
  executions.map((fill) => ({
    id: fill.id,
    adds: addsUnits(fill),
    ...fill.traded,
    fee: fill.fee,
    at: fill.at,
  }));
const lastIds = (script, count = 1) => script.log.records.slice(-count).map(({ id }) => id);

describe('an open position', () => {
  it('is costed by the units still open', () => {
    const script = plannedTrade({ riskPct: '2', targets: one('70') }).run(
      activate(),
      partialExit({ price: '55', quantity: '90' }),
      scaleIn({ price: '62', quantity: '90' }),
      adjustTrade({ stop: '58' }),
    );
    expect(script.trade).toMatchObject({ realizedPnl: '450', averageCost: '60.8', openPnlAtStop: '-280' });
    expect(script.run(closeTrade({ price: '58', note })).trade.realizedPnl).toBe('170');
  });

  it('keeps sharing a fractional quantity as planned once what is left is whole', () => {
    const targets = ['54', '56', '58'].map((price, at) => ({
      id: `g${at}`,
      price,
      weightPct: at ? '20' : '60',
    }));
    const script = plannedTrade({ targets }).run(
      activate({ quantity: '2.5', isWholePosition: true }),
      markHit('g0'),
    );
    expect(script.trade.targets.map(({ quantity }) => quantity)).toEqual(['1.5', '0.5', '0.5']);
  });

  it('says when its last fill was beyond the stop', () => {
    expect(plannedTrade().run(activate({ price: '47' })).trade.isPastStop).toBe(true);
    expect(active().run(markHit('g1'), adjustTrade({ stop: '55' })).trade.isPastStop).toBe(false);
  });

  it('refuses an add that no exit could close', () => {
    expect(active().attempt(scaleIn({ price: '50', quantity: '999999999999999' }))).toEqual({
      code: 'amountTooLarge',
    });
  });
});

describe('the size that was taken', () => {
  const tight = { accountSize: '6000', entry: '592.1', stop: '591.4', targets: one('594') };
  const stopOut = closeTrade({ price: '591.4', note });

  it('sets 1R where it was chosen in the plan', () => {
    expect(active({ ...tight, quantity: '10' }).run(stopOut).trade).toMatchObject({
      riskAmount: '7',
      rMultiple: -1,
    });
  });

  it('is asked about where the entry is over 10% from the plan', () => {
    expect(plannedTrade().attempt(activate({ quantity: '44' }))).toEqual({
      code: 'sizeQuestion',
      planned: '50',
    });
    expect(plannedTrade().attempt(activate({ quantity: '45' }))).toBeNull();
    const resultIf = (isWholePosition) =>
      plannedTrade(tight).run(activate({ quantity: '1', isWholePosition }), stopOut).trade;
    expect(resultIf(true)).toMatchObject({ rMultiple: -1, riskPct: '0.01167', replaced: [] });
    expect(resultIf(false).riskAmount).toBe('60');
  });

  it('is asked about too where a one-tap entry is corrected', () => {
    const script = active();
    const { id } = script.trade.executions[0];
    expect(script.attempt(correctFill(id, { quantity: '10' }))).toMatchObject({ code: 'sizeQuestion' });
    expect(script.run(correctFill(id, { quantity: '10', isWholePosition: true })).trade.riskAmount).toBe(
      '20',
    );
  });
});

describe('money', () => {
  it('follows each fill’s rate', () => {
    const plan = { currency: 'EUR', priceCurrency: 'USD', rate: '0.9', quantity: '50' };
    expect(active(plan).run(closeTrade({ price: '54', rate: '0.92', note })).trade.realizedPnl).toBe('234');
  });

  it('takes the usual fee on one-tap fills', () => {
    const usualFee = { perFill: '1', perUnit: '0.01', pctOfValue: '0.1' };
    const { executions } = plannedTrade().run(activate({ usualFee }), markHit('g1', { usualFee })).trade;
    expect(executions.map(({ fee }) => fee)).toEqual(['4', '2.92']);
  });

  it('takes a write-off, a rebate and income, which is kept apart from fees', () => {
    const script = active({ entry: '2', stop: '1', targets: one('4') }).run(closeTrade({ price: '0', note }));
    expect(script.trade.realizedPnl).toBe('-200');
    const paid = active().run(
      closeTrade({ price: '50', fee: '-0.5', note }),
      recordIncome({ id: 'a', amount: '12' }),
    );
    expect(paid.run(recordIncome({ id: 'a', amount: '12' })).trade).toMatchObject({
      realizedPnl: '12.5',
      fees: '-0.5',
      incomeTotal: '12',
    });
  });

  it('gives what execution cost against the plan', () => {
    const { trade } = plannedTrade().run(
      activate({ price: '50.2', fee: '1' }),
      closeTrade({ price: '47.5', fee: '1', note }),
    );
    expect(trade).toMatchObject({
      realizedPnl: '-137',
      executionCost: { entry: '-10', targets: '0', pastStop: '-25' },
    });
  });
});

describe('a split', () => {
  const plan = { entry: '890', stop: '840', quantity: '1', targets: one('1000') };
  const threeForOne = recordSplit({ newUnits: '3', oldUnits: '1' });

  it('restates prices and quantities, and changes no money, R or stop move', () => {
    const script = active(plan).run(threeForOne);
    expect(script.trade).toMatchObject({
      entry: '296.67',
      stop: '280',
      openQuantity: '3',
      openPnlAtStop: '-50',
      plannedRR: 2.2,
      stopMoves: [],
    });
    expect(script.run(closeTrade({ price: '300', note })).trade).toMatchObject({
      realizedPnl: '10',
      rMultiple: 0.2,
    });
  });

  it('keeps a stop as it is typed afterwards, and can be closed with endless decimals', () => {
    const script = active({ riskPct: '2' }).run(
      recordSplit({ newUnits: '1', oldUnits: '3' }),
      adjustTrade({ stop: '151' }),
    );
    expect(script.trade).toMatchObject({
      stop: '151',
      openPnlAtStop: '33.333333333333',
      stopMoves: [{ from: '144', to: '151' }],
    });
    expect(script.run(closeTrade({ price: '150', note })).trade).toMatchObject({
      state: 'closed',
      flags: [],
    });
  });

  it('counts once from two devices, and is not removed from under later fills', () => {
    const script = active(plan);
    const other = script.fork('b').run(threeForOne);
    script
      .run(threeForOne)
      .merge(other)
      .run(partialExit({ price: '300', quantity: '2' }));
    expect(script.trade).toMatchObject({ openQuantity: '1', replaced: [] });
    expect(script.attempt(removeSplit(script.trade.splits[0].id))).toEqual({ code: 'exitBeforeUnits' });
  });
});

describe('a mistake', () => {
  it('is queried where a price is far off, or would book over 10R', () => {
    const exitAt = (price) => doubtAbout(active().trade, { kind: 'close', price, quantity: '50' });
    expect([exitAt('540'), exitAt('71'), exitAt('54')]).toEqual([
      { code: 'farPrice', reference: '50' },
      { code: 'hugeResult', r: 10.5 },
      null,
    ]);
  });

  it('on a closed trade is corrected at once, and what it held is kept', () => {
    const script = active().run(closeTrade({ price: '540', note }));
    const [entry, exit] = editsOf(script.trade);
    expect(script.attempt(correctTrade({ fills: [entry, { ...exit, quantity: '40' }] }))).toEqual({
      code: 'mustNetToZero',
      openQuantity: '10',
    });
    script.run(
      correctTrade({ ticker: 'msft', closeNote: 'Target', fills: [entry, { ...exit, price: '54' }] }),
    );
    expect(script.trade).toMatchObject({
      state: 'closed',
      ticker: 'MSFT',
      closeNote: 'Target',
      rMultiple: 2,
      correctedAt: script.now,
      replaced: [],
    });
    expect(correctionsOf(script.log)).toMatchObject([{ before: { ticker: 'AAPL', rMultiple: 245 } }]);
  });

  it('can be a missing fill, even the last', () => {
    const script = active().run(closeTrade({ price: '54', note }));
    const [entry, exit] = editsOf(script.trade);
    script.run(
      correctTrade({
        fills: [
          entry,
          { ...exit, quantity: '30' },
          { adds: false, price: '56', quantity: '20', at: script.now.replace(':00.000', ':01.000') },
        ],
      }),
    );
    expect(script.trade).toMatchObject({ realizedPnl: '240', closeNote: note, flags: [], replaced: [] });
  });

  it('in a hit is not removed from under a stop that has passed its target', () => {
    const script = active().run(markHit('g1'), adjustTrade({ stop: '55' }));
    expect(script.attempt(removeFill(script.trade.executions[1].id))).toEqual({
      code: 'stopPastReopenedTarget',
    });
  });

  it('in a stop move leaves no history once undone', () => {
    const script = active().run(adjustTrade({ stop: '49' }), adjustTrade({ stop: '50' }));
    expect(script.run(undoAdjustment(lastIds(script))).trade).toMatchObject({
      stop: '49',
      stopMoves: [{ to: '49' }],
      replaced: [],
    });
  });
});

it('a hit target keeps its place when another is moved below it', () => {
  const targets = [
    { id: 'g1', price: '54', weightPct: '60' },
    { id: 'g2', price: '53', weightPct: '40' },
  ];
  expect(active().run(markHit('g1'), adjustTrade({ targets })).trade.targets).toMatchObject([
    { id: 'g1', order: 0 },
    { id: 'g2', order: 1 },
  ]);
});

describe('times', () => {
  it('take an exit in the minute of an add as after it', () => {
    const script = plannedTrade().run(
      activate({ at: '2026-03-02T12:00:00Z' }),
      scaleIn({ price: '51', quantity: '50', at: '2026-03-02T12:30:40Z' }),
    );
    expect(
      script.attempt(partialExit({ price: '52', quantity: '80', at: '2026-03-02T12:30:00Z' })),
    ).toBeNull();
  });

  it('never date a stop move after the close', () => {
    const script = plannedTrade().run(
      activate({ at: '2026-02-02T12:00:00Z' }),
      adjustTrade({ stop: '50' }),
      closeTrade({ price: '50', note, at: '2026-02-05T12:00:00Z' }),
    );
    expect(script.trade.stopMoves[0].at).toBe(script.trade.closedAt);
  });

  it.each([
    ['0026-03-02T12:00:00Z', 'timeTooEarly'],
    ['half typed', 'timeInvalid'],
    ['2036-01-01T00:00:00Z', 'timeInFuture'],
  ])('refuse %s', (at, code) => expect(plannedTrade().attempt(activate({ at }))).toEqual({ code }));

  it('never follow a clock that was once wrong', () => {
    const script = plannedTrade()
      .fork('a', '2036-01-01T00:00:00Z')
      .run(activate())
      .fork('b', '2026-04-01T00:00:00Z');
    const { id } = script.trade.executions[0];
    expect(script.attempt(closeTrade({ price: '54', note }))).toMatchObject({
      code: 'fillInFuture',
      executionId: id,
    });
    script.run(
      correctFill(id, { at: '2026-03-20T00:00:00Z' }),
      adjustTrade({ stop: '49' }),
      closeTrade({ price: '54', note }),
    );
    expect([script.trade.closedAt, script.trade.stopMoves[0].at].map((at) => at.slice(0, 7))).toEqual([
      '2026-04',
      '2026-04',
    ]);
  });
});

describe('a long-lived trade', () => {
  it('takes a year of daily stop moves under the longest thesis', () => {
    const script = active({ thesis: '語'.repeat(10_000) });
    for (let day = 1; day <= 366; day++)
      script.run(adjustTrade({ stop: String(48 + day / 100).slice(0, 5) }));
    expect(script.trade.thesis).toHaveLength(10_000);
    expect(JSON.stringify(script.log).length).toBeLessThan(300_000);
  });

  it('at its limit can still be withdrawn, closed and deleted', () => {
    const script = active();
    let refusal = null;
    for (let edit = 0; !refusal; edit++)
      refusal = script.attempt(adjustTrade({ thesis: `${edit} `.padEnd(10_000, 'x') }));
    expect(refusal).toEqual({ code: 'tooManyRecords' });
    expect(
      script.run(hide(), closeTrade({ price: '54', note: 'x'.repeat(1000) }), deleteTrade()).trade,
    ).toMatchObject({ state: 'closed', deleted: true });
  });
});

describe('setups, tags and reviews', () => {
  it('are edited in any state, and match whatever their case', () => {
    const script = plannedTrade().run(
      cancelPlan('Gapped'),
      annotate({ setup: ' Bull  flag ', addTags: ['Late', 'News'], review: 'Wait' }),
    );
    script.run(annotate({ addTags: ['LATE'], removeTags: ['news'] }));
    expect(script.trade).toMatchObject({
      setup: 'Bull flag',
      tags: ['LATE'],
      review: 'Wait',
      cancelReason: 'Gapped',
    });
    expect(script.attempt(annotate({ addTags: [...'abcdefghij'] }))).toEqual({ code: 'tooManyTags' });
  });

  it('never compete with a plan edit', () => {
    const script = plannedTrade();
    const other = script.fork('b').run(annotate({ setup: 'Breakout' }));
    expect(script.run(editPlan({ stop: '49' })).merge(other).trade).toMatchObject({
      stop: '49',
      setup: 'Breakout',
      replaced: [],
    });
  });
});

describe('a trade with no plan', () => {
  const fill = (ref, adds, price, quantity, day) => ({
    ref,
    adds,
    price,
    quantity,
    at: `2026-02-0${day}T15:00:00.000Z`,
  });
  const FILLS = [
    fill('a', true, '50', '10', 1),
    fill('b', true, '52', '10', 2),
    fill('c', false, '55', '20', 3),
  ];
  const past = (fills, more) =>
    recordTrade({
      ticker: 'aapl',
      assetClass: 'stock',
      direction: 'long',
      currency: 'USD',
      closeNote: 'Imported',
      fills,
      ...more,
    });
  const fresh = (device = 'a') => new TradeScript(emptyLog('t1'), device, '2026-03-02T13:00:00Z');

  it('has money and no R until it is given its stop, and is never published', () => {
    const script = fresh().run(past(FILLS));
    expect(summarizeTrade(script.trade)).toMatchObject({
      basis: 'none',
      state: 'closed',
      realizedPnl: '80',
      rMultiple: null,
      riskAmount: null,
      isFlagged: false,
    });
    expect(script.attempt(giveStop('51'))).toMatchObject({ code: 'invalidPlan' });
    expect(script.run(giveStop('48')).trade).toMatchObject({
      basis: 'stop',
      riskAmount: '20',
      rMultiple: 4,
      plannedRR: null,
      correctedAt: null,
    });
    expect(script.attempt(publish('e1'))).toEqual({ code: 'planRequired' });
  });

  it('is managed like any other', () => {
    const script = fresh().run(past(FILLS.slice(0, 1)));
    expect(script.attempt(adjustTrade({ stop: '49' }))).toEqual({ code: 'stopRequired' });
    expect(script.attempt(removeFill(script.trade.executions[0].id))).toEqual({ code: 'fillRequired' });
    script.run(giveStop('48'), adjustTrade({ stop: '49' }), adjustTrade({ thesis: 'Held' }));
    expect(script.trade).toMatchObject({ stop: '49', openPnlAtStop: '-10', thesis: 'Held', replaced: [] });
  });

  it('is continued by a later file, and counts once from two devices', () => {
    const script = fresh()
      .run(past(FILLS.slice(0, 2)))
      .merge(fresh('b').run(past(FILLS)));
    const { log } = script;
    expect(script.run(past(FILLS)).log).toBe(log);
    expect(script.trade).toMatchObject({
      realizedPnl: '80',
      flags: [],
      replaced: [],
      executions: { length: 3 },
    });
  });

  it('keeps the order of one day’s fills', () => {
    const fills = [
      fill('a', true, '50', '100', 1),
      fill('b', false, '55', '90', 1),
      fill('c', true, '62', '90', 1),
    ];
    expect(fresh().run(past(fills)).trade.realizedPnl).toBe('450');
  });

  it('starts afresh after it was deleted', () => {
    const script = fresh().run(past(FILLS), deleteTrade(), past(FILLS.slice(0, 1), { direction: 'short' }));
    expect(script.trade).toMatchObject({
      deleted: false,
      state: 'active',
      direction: 'short',
      openQuantity: '10',
      replaced: [],
    });
  });

  it('can give a planned trade its real fills, and take them back', () => {
    const script = active().run(markHit('g1'));
    const [before, count] = [script.trade, script.log.records.length];
    script.run(
      past([
        fill('a', true, '50.1', '50', 1),
        fill('b', false, '54.2', '30', 2),
        fill('c', false, '49', '20', 3),
      ]),
    );
    expect(script.trade).toMatchObject({
      basis: 'plan',
      state: 'closed',
      realizedPnl: '101',
      targets: [{ quantity: '30' }, { hitAt: null }],
    });
    expect(script.run(retract(lastIds(script, script.log.records.length - count))).trade).toEqual(before);
  });
});
