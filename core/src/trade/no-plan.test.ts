import { describe, expect, it } from 'vitest';
import {
  activate,
  adjustTrade,
  deleteTrade,
  emptyLog,
  giveStop,
  markHit,
  publish,
  recordTrade,
  removeFill,
  retract,
  summarizeTrade,
} from '.';
import { TradeScript, plannedTrade } from '../testing';

const active = (plan) => plannedTrade(plan).run(activate());
const lastIds = (script, count = 1) => script.log.records.slice(-count).map(({ id }) => id);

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
