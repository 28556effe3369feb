import { describe, expect, it } from 'vitest';
import {
  activate,
  adjustTrade,
  cancelPlan,
  closeTrade,
  correctFill,
  deleteTrade,
  markHit,
  partialExit,
  removeFill,
  resizePlan,
  savePlan,
  scaleIn,
  summarizeTrade,
} from '.';
import { EXAMPLE_PLAN, plannedTrade } from '../testing';

const note = 'Done';
const active = (plan = {}) => plannedTrade(plan).run(activate());
const fillId = (script, place) => script.trade.executions.at(place).id;
const units = (script) => script.trade.targets.map((target) => target.quantity);
const ladder = (...weights) =>
  weights.map((weightPct, at) => ({ id: `g${at + 1}`, price: `${54 + at}`, weightPct }));

describe('plans', () => {
  it('saves the ticker tidied and the targets nearest first', () => {
    const { trade } = plannedTrade({ ticker: ' btc-usd ', targets: [...EXAMPLE_PLAN.targets].reverse() });
    expect(trade).toMatchObject({ ticker: 'BTC-USD', state: 'planned', isPublic: false, realizedPnl: null });
    expect(trade.targets).toMatchObject([
      { price: '54', order: 0, quantity: '30' },
      { price: '58', order: 1, quantity: '20' },
    ]);
  });

  it('lets the initial stop follow the stop until Activate', () => {
    const script = plannedTrade().run(savePlan({ ...EXAMPLE_PLAN, stop: '49' }));
    expect(script.trade).toMatchObject({ initialStop: '49', quantity: '100' });
    script.run(activate(), adjustTrade({ stop: '47' }));
    expect(script.trade).toMatchObject({ stop: '47', initialStop: '49', riskAmount: '100', plannedRR: 5.6 });
    expect(summarizeTrade(script.trade).stopWidened).toBe(true);
    expect(script.attempt(savePlan(EXAMPLE_PLAN))).toEqual({ code: 'wrongState', state: 'active' });
  });

  it('writes nothing when nothing changed', () => {
    expect(plannedTrade().run(savePlan(EXAMPLE_PLAN)).log.records).toHaveLength(1);
  });

  it('re-sizes on another account', () => {
    const account = { accountSize: '20000', currency: 'EUR' };
    expect(plannedTrade().attempt(resizePlan(account))).toMatchObject({ problems: [{ field: 'rate' }] });
    const { trade } = plannedTrade().run(resizePlan({ ...account, rate: '0.8' }));
    expect(trade).toMatchObject({
      quantity: '125',
      riskAmount: '200',
      currency: 'EUR',
      priceCurrency: 'USD',
    });
  });

  it('dates a cancelled trade by when it was cancelled', () => {
    const script = plannedTrade().run(cancelPlan());
    expect(summarizeTrade(script.trade)).toMatchObject({
      state: 'cancelled',
      endedAt: Date.parse(script.now),
    });
    expect(script.attempt(activate())).toEqual({ code: 'wrongState', state: 'cancelled' });
  });

  it('deletes in any state', () => {
    const scripts = [
      plannedTrade(),
      plannedTrade().run(cancelPlan()),
      active(),
      active().run(closeTrade({ price: '54', note })),
    ];
    expect(scripts.map((script) => script.run(deleteTrade()).trade.deleted)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });
});

describe('results', () => {
  it('books the planned R:R when every target is hit', () => {
    const script = active().run(markHit('g1'));
    expect(script.trade).toMatchObject({ state: 'active', openQuantity: '20', realizedPnl: '120' });
    expect(script.attempt(markHit('g2'))).toEqual({ code: 'noteRequired' });
    script.run(markHit('g2', { note }));
    expect(script.trade).toMatchObject({
      state: 'closed',
      realizedPnl: '280',
      rMultiple: 2.8,
      closeNote: note,
    });
  });

  it('takes fees off a short', () => {
    const script = plannedTrade({
      direction: 'short',
      entry: '80',
      stop: '84',
      targets: [{ price: '72', weightPct: '100' }],
    });
    script.run(
      activate({ fee: '1.25' }),
      partialExit({ price: '76', quantity: '10', fee: '0.75' }),
      closeTrade({ price: '72', fee: '1.10', note }),
    );
    expect(script.trade).toMatchObject({
      quantity: '25',
      realizedPnl: '156.9',
      rMultiple: 1.569,
      fees: '3.1',
    });
  });

  it('leaves nothing open after 0.3 less 0.1 less 0.2', () => {
    const script = plannedTrade().run(
      activate({ quantity: '0.3', isWholePosition: false }),
      partialExit({ price: '51', quantity: '0.1' }),
    );
    script.run(partialExit({ price: '51', quantity: '0.2', note }));
    expect(script.trade).toMatchObject({ state: 'closed', openQuantity: '0', realizedPnl: '0.3' });
  });

  it('is exact even where the average entry does not end', () => {
    const script = active().run(scaleIn({ price: '51', quantity: '25' }));
    expect(script.trade).toMatchObject({ averageEntry: '50.333', openPnlAtStop: '-175' });
    expect(script.run(closeTrade({ price: '52', note })).trade.realizedPnl).toBe('125');
  });
});

describe('managing', () => {
  it('splits what is open among the targets not yet hit', () => {
    const script = active({ targets: ladder('50', '30', '20') }).run(
      markHit('g1'),
      scaleIn({ price: '53', quantity: '20' }),
    );
    expect(units(script)).toEqual(['25', '27', '18']);
  });

  it('marks a target with no units as hit and moves nothing', () => {
    const script = plannedTrade({ targets: ladder('50', '30', '20') }).run(
      activate({ quantity: '1', isWholePosition: false }),
      markHit('g2'),
    );
    expect(script.trade).toMatchObject({
      openQuantity: '1',
      targets: [{ hitAt: null }, { hitAt: script.now }, { hitAt: null }],
    });
  });

  it('records a repeated fill once', () => {
    const add = scaleIn({ price: '51', quantity: '10', fillId: 'tap' });
    const script = active().run(add, add, markHit('g1'));
    expect(script.attempt(markHit('g1'))).toEqual({ code: 'targetAlreadyHit' });
    expect(script.trade.executions).toHaveLength(3);
  });

  it.each([
    [partialExit({ price: '55', quantity: '25' }), { code: 'exitTooLarge', openQuantity: '20' }],
    [partialExit({ price: '55', quantity: '20' }), { code: 'noteRequired' }],
    [partialExit({ price: '55', quantity: '0' }), { code: 'quantityNotPositive' }],
    [scaleIn({ price: '0', quantity: '1' }), { code: 'priceNotPositive' }],
    [closeTrade({ price: '55', note: ' \n\u200b' }), { code: 'noteRequired' }],
    [closeTrade({ price: '55', note: 'x'.repeat(1001) }), { code: 'noteTooLong' }],
    [closeTrade({ price: '55', note, at: '2030-01-01T00:00:00Z' }), { code: 'timeInFuture' }],
    [closeTrade({ price: '55', note, at: '2026-03-01T00:00:00Z' }), { code: 'timeBeforeEntry' }],
    [closeTrade({ price: '55', note, at: '2026-03-02T15:30:00Z' }), { code: 'timeBeforeLastFill' }],
    [adjustTrade({ stop: '58' }), { problems: [{ code: 'stopPastTarget' }] }],
    [adjustTrade({ targets: ladder('50', '50') }), { problems: [{ code: 'hitTargetChanged' }] }],
    [
      adjustTrade({ targets: [EXAMPLE_PLAN.targets[0], { price: '49', weightPct: '40' }] }),
      { problems: [{ code: 'targetWrongSide' }] },
    ],
  ])('refuses case %#', (command, refusal) => {
    expect(active().run(markHit('g1')).attempt(command)).toMatchObject(refusal);
  });

  it('trails the stop past the entry and past a hit target, and lists the moves', () => {
    const script = active().run(
      markHit('g1'),
      adjustTrade({ stop: '50' }),
      adjustTrade({ thesis: 'Holding' }),
      adjustTrade({ stop: '55' }),
    );
    expect(script.trade).toMatchObject({
      openPnlAtStop: '100',
      stopMoves: [
        { from: '48', to: '50' },
        { from: '50', to: '55' },
      ],
    });
    expect(summarizeTrade(script.trade).stopWidened).toBe(false);
  });

  it('takes a time in the entry’s own minute as just after it', () => {
    const script = plannedTrade().run(activate({ at: '2026-03-02T14:30:45Z' }));
    script.run(closeTrade({ price: '51', note, at: '2026-03-02T14:30:00Z' }));
    expect(script.trade.closedAt).toBe('2026-03-02T14:30:45.001Z');
  });
});

describe('corrections', () => {
  it('corrects a fill under the same id', () => {
    const script = active().run(markHit('g1'));
    const id = fillId(script, 1);
    script.run(
      correctFill(id, { price: '55', fee: '1' }),
      correctFill(fillId(script, 0), { at: '2026-02-01T10:00:00Z' }),
    );
    expect(script.trade).toMatchObject({ realizedPnl: '149', activatedAt: '2026-02-01T10:00:00.000Z' });
    expect(fillId(script, 1)).toBe(id);
  });

  it('undoes a hit, which can then be made again', () => {
    const script = active().run(markHit('g1'));
    script.run(removeFill(fillId(script, 1)));
    expect(script.trade).toMatchObject({ openQuantity: '50', targets: [{ hitAt: null }, {}] });
    expect(script.run(markHit('g1')).trade.openQuantity).toBe('20');
  });

  it('undoes Activate only while it is the only fill, back to a valid plan', () => {
    const script = active().run(adjustTrade({ stop: '50' }), markHit('g1'));
    expect(script.attempt(removeFill(fillId(script, 0)))).toEqual({ code: 'fillRequired' });
    script.run(removeFill(fillId(script, 1)), removeFill(fillId(script, 0)));
    expect(script.trade).toMatchObject({ state: 'planned', stop: '48', executions: [] });
    expect(script.run(activate()).trade).toMatchObject({ stop: '48', stopMoves: [] });
  });

  it('refuses to empty the position, or to sell units before they were bought', () => {
    const script = active().run(
      scaleIn({ price: '51', quantity: '50' }),
      partialExit({ price: '52', quantity: '80' }),
    );
    const [entry, added, sold] = [0, 1, 2].map((place) => fillId(script, place));
    expect(script.attempt(correctFill(entry, { quantity: '30' }))).toEqual({ code: 'wouldEmptyPosition' });
    expect(script.attempt(removeFill(added))).toEqual({ code: 'exitBeforeUnits' });
    expect(script.attempt(correctFill(sold, { at: '2026-03-02T15:30:00Z' }))).toEqual({
      code: 'exitBeforeUnits',
    });
    expect(script.attempt(correctFill(entry, { at: script.now }))).toMatchObject({ code: 'entryAfterFill' });
  });

  it('never reopens a closed trade', () => {
    const script = active().run(closeTrade({ price: '54', note }));
    expect(script.attempt(removeFill(fillId(script, 1)))).toEqual({ code: 'fillRequired' });
    for (const command of [scaleIn({ price: '1', quantity: '1' }), adjustTrade({ thesis: 'x' })]) {
      expect(script.attempt(command)).toEqual({ code: 'wrongState', state: 'closed' });
    }
  });
});
