import { describe, expect, it } from 'vitest';
import {
  activate,
  addsUnits,
  adjustTrade,
  closeTrade,
  correctFill,
  correctTrade,
  correctionsOf,
  doubtAbout,
  markHit,
  partialExit,
  removeFill,
  scaleIn,
  undoAdjustment,
} from '.';
import { plannedTrade } from '../testing';

const note = 'Done';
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

describe('a mistake', () => {
  it('is queried where a price is far off, or would book over 10R', () => {
    const exitAt = (price) => doubtAbout(active().trade, { kind: 'close', price, quantity: '50' });
    expect([exitAt('540'), exitAt('71'), exitAt('54')]).toEqual([
      { code: 'farPrice', reference: '50' },
      { code: 'hugeResult', r: 10.5 },
      null,
    ]);
  });

  it('is queried where its rate is far off, or its rate or fee would book over 10R', () => {
    const { trade } = active({ currency: 'EUR', priceCurrency: 'USD', rate: '0.8', accountSize: '8000' });
    const doubt = (fill) => doubtAbout(trade, { kind: 'close', price: '54', quantity: '50', ...fill });
    expect([
      doubt({ kind: 'scaleIn', rate: '8' }),
      doubt({ rate: '1.25' }),
      doubt({ kind: 'scaleIn', fee: '1000' }),
      doubt({ rate: '0.82', fee: '2' }),
    ]).toEqual([
      { code: 'farRate', rate: '8', reference: '0.8' },
      { code: 'hugeResult', r: 17.1875 },
      { code: 'hugeResult', r: -12.5 },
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

it('shows a corrected ticker that lost to another device’s correction', () => {
  const closed = active().run(closeTrade({ price: '54', note }));
  const fills = editsOf(closed.trade);
  const renamed = closed.fork('a').run(correctTrade({ fills, ticker: 'MSFT' }));
  const charged = closed.fork('b').run(correctTrade({ fills: [{ ...fills[0], fee: '1' }, fills[1]] }));
  expect(renamed.merge(charged).trade).toMatchObject({
    ticker: 'AAPL',
    replaced: [{ fill: { ticker: 'MSFT' } }],
  });
});
