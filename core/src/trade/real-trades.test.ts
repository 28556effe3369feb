import { describe, expect, it } from 'vitest';
import {
  activate,
  adjustTrade,
  annotate,
  cancelPlan,
  closeTrade,
  correctTrade,
  correctFill,
  deleteTrade,
  editPlan,
  hide,
  markHit,
  partialExit,
  recordIncome,
  recordSplit,
  removeSplit,
  scaleIn,
} from '.';
import { plannedSizeOf } from '../ladder';
import { plannedTrade } from '../testing';

const note = 'Done';
const one = (price) => [{ id: 'g1', price, weightPct: '100' }];
const active = (plan) => plannedTrade(plan).run(activate());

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

  it('changes no money where it leaves endless decimals', () => {
    expect(Number(plannedSizeOf(active().run(threeForOne).trade).atRisk)).toBe(100);
    const reversed = active().run(recordSplit({ newUnits: '1', oldUnits: '3' }));
    expect(reversed.run(closeTrade({ price: '150', note })).trade.realizedPnl).toBe('0');
  });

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

  describe('typed on two devices on different days', () => {
    const onDay = (day, newUnits = '3') => ({ newUnits, oldUnits: '1', at: `2026-03-${day}T15:00:00Z` });
    function merged(second = onDay(12)) {
      const script = active(plan).fork('a', '2026-03-20T15:00:00Z');
      const other = script.fork('b').run(recordSplit(second));
      return script.run(recordSplit(onDay(10))).merge(other);
    }

    it('counts once, from the earlier day', () => {
      expect(merged().trade).toMatchObject({
        openQuantity: '3',
        stop: '280',
        splits: [{ at: '2026-03-10T15:00:00.000Z' }],
      });
      expect(merged({ ...onDay(12, '6'), oldUnits: '2' }).trade.openQuantity).toBe('3');
    });

    it('does not come back when it is corrected or removed', () => {
      expect(merged().run(recordSplit(onDay(10, '2'))).trade.openQuantity).toBe('2');
      const script = merged();
      expect(script.run(removeSplit(script.trade.splits[0].id)).trade).toMatchObject({
        openQuantity: '1',
        splits: [],
      });
    });

    it('is two splits where the ratios differ, or the second was typed in sight of the first', () => {
      expect(merged(onDay(12, '2')).trade.openQuantity).toBe('6');
      expect(merged().run(recordSplit(onDay(12))).trade.openQuantity).toBe('9');
      expect(merged().run(recordSplit(onDay('08'))).trade.openQuantity).toBe('9');
    });
  });

  it('is corrected or removed on a closed trade, together with the exit that followed it', () => {
    const script = active(plan).run(threeForOne, closeTrade({ price: '450', note }));
    const { executions, splits } = script.trade;
    const fillsWith = (exit) =>
      executions.map(({ id, kind, traded, at }) => ({
        ...{ id, at, adds: kind === 'entry', ...traded },
        ...(kind !== 'entry' && exit),
      }));
    const twoForOne = [{ ...splits[0], newUnits: '2' }];
    expect(script.attempt(correctTrade({ fills: fillsWith({}), splits: twoForOne }))).toMatchObject({
      code: 'exitBeforeUnits',
    });
    expect(
      script.run(correctTrade({ fills: fillsWith({ quantity: '2' }), splits: twoForOne })).trade,
    ).toMatchObject({
      realizedPnl: '10',
      flags: [],
      splits: [{ newUnits: '2' }],
    });
    const unsplit = correctTrade({ fills: fillsWith({ quantity: '1', price: '900' }), splits: [] });
    expect(script.run(unsplit).trade).toMatchObject({ realizedPnl: '10', flags: [], splits: [] });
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

it('refuses income that is dated before the entry', () => {
  const script = active();
  const refusal = script.attempt(recordIncome({ amount: '5', at: '2025-03-02T15:00:00Z' }));
  expect(refusal).toEqual({ code: 'timeBeforeEntry', limit: script.trade.activatedAt });
});
