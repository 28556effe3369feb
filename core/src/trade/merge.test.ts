import { describe, expect, it } from 'vitest';
import {
  activate,
  addCloseNote,
  adjustTrade,
  cancelPlan,
  closeTrade,
  correctFill,
  deleteTrade,
  hide,
  isPublicIn,
  keepMergedQuantities,
  markHit,
  partialExit,
  publish,
  removeFill,
  savePlan,
  scaleIn,
} from '.';
import { EXAMPLE_PLAN, plannedTrade } from '../testing';

const note = 'Done';
const active = () => plannedTrade().run(activate());

/** Two devices act on one trade unseen by each other, the second a day later, and then merge. */
function merged(start, first, second) {
  const later = start.fork('b', '2026-03-04T00:00:00Z').run(...second);
  return start
    .fork('a')
    .run(...first)
    .merge(later);
}

describe('two devices', () => {
  it('count one Activate and one hit of a target', () => {
    const both = [activate(), markHit('g1')];
    expect(merged(plannedTrade(), both, both).trade).toMatchObject({ openQuantity: '20', flags: [] });
  });

  it('let a slow clock’s edit count', () => {
    const slow = active()
      .fork('slow', '2025-01-01T00:00:00Z')
      .run(adjustTrade({ stop: '49' }));
    expect(slow.trade.stop).toBe('49');
  });

  it('keep a moved stop through a stale hit', () => {
    expect(merged(active(), [adjustTrade({ stop: '50' })], [markHit('g1')]).trade.stop).toBe('50');
  });

  it('rank a fill above Cancel', () => {
    expect(merged(plannedTrade(), [activate()], [cancelPlan()]).trade).toMatchObject({
      state: 'active',
      cancelledAt: null,
    });
  });

  it('never let a stale edit flip a result', () => {
    const flipped = savePlan({
      ...EXAMPLE_PLAN,
      direction: 'short',
      stop: '55',
      targets: [{ price: '40', weightPct: '100' }],
    });
    const { trade } = merged(plannedTrade(), [activate(), markHit('g1')], [flipped]);
    expect(trade).toMatchObject({
      direction: 'long',
      stop: '48',
      realizedPnl: '120',
      targets: [{ price: '54' }, { price: '58' }],
    });
  });

  it('keep a hit target that a stale edit removed', () => {
    const { trade } = merged(
      active(),
      [markHit('g1')],
      [adjustTrade({ targets: [{ id: 'g3', price: '60', weightPct: '100' }] })],
    );
    expect(trade.targets).toMatchObject([
      { id: 'g1', quantity: '30' },
      { id: 'g3', quantity: '20' },
    ]);
  });

  it('keep the entry under another device’s fill', () => {
    const start = active();
    const { trade } = merged(start, [markHit('g1')], [removeFill(start.trade.executions[0].id)]);
    expect(trade).toMatchObject({ state: 'active', openQuantity: '20' });
  });
});

describe('what a merge flags', () => {
  it('clamps exits past the position, until the user keeps the result', () => {
    const script = merged(active(), [markHit('g1')], [closeTrade({ price: '52', note })]);
    expect(script.trade).toMatchObject({ state: 'closed', realizedPnl: '160', flags: ['exitsClamped'] });
    expect(script.run(keepMergedQuantities()).trade).toMatchObject({ realizedPnl: '160', flags: [] });
  });

  it('gives a late scale-in to the closing exit', () => {
    const script = merged(
      active(),
      [closeTrade({ price: '52', note })],
      [scaleIn({ price: '51', quantity: '10' })],
    );
    expect(script.trade).toMatchObject({ state: 'closed', realizedPnl: '110', flags: ['closeTookRest'] });
    const closing = script.trade.executions.find(({ kind }) => kind === 'close');
    expect(script.attempt(removeFill(closing.id))).toEqual({ code: 'fillRequired' });
    expect(script.run(correctFill(closing.id, { quantity: '60' })).trade).toMatchObject({
      closeNote: note,
      flags: [],
    });
  });

  it('asks for a note where exits added up to a close', () => {
    const half = [partialExit({ price: '52', quantity: '25' })];
    const script = merged(active(), half, half);
    expect(script.trade).toMatchObject({ state: 'closed', closeNote: null, flags: ['noteMissing'] });
    expect(script.run(addCloseNote(note)).trade).toMatchObject({ closeNote: note, flags: [] });
  });
});

describe('private wins', () => {
  it('over a publish that has not seen the hide', () => {
    const script = merged(plannedTrade(), [hide()], [publish('e1')]);
    expect(script.trade.isPublic).toBe(false);
    expect(script.run(publish('e1')).trade.isPublic).toBe(true);
    expect([isPublicIn(script.log, 'e1'), isPublicIn(script.log, 'e2')]).toEqual([true, false]);
  });

  it.each([[adjustTrade({ stop: '49' })], [markHit('g1')]])(
    'when newer work brings a deleted trade back',
    (work) => {
      const shared = active().run(publish('e1'));
      expect(merged(shared, [deleteTrade()], [work]).trade).toMatchObject({
        deleted: false,
        isPublic: false,
      });
      expect(merged(shared, [work], [deleteTrade()]).trade).toMatchObject({ deleted: true, isPublic: false });
    },
  );
});
