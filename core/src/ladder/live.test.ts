import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundTo, sumOf } from '../amounts';
import { plannedTrade } from '../testing';
import { activate, adjustTrade, closeTrade, markHit, partialExit, scaleIn } from '../trade';
import { breakevenStop, exitPnl, holdTimeOf, portionOfOpen, takesLastUnit } from './live';
import { reviewTrade } from './review';

test('a lot is measured from the planned entry, and after Activate from the unrounded mean', () => {
  const script = plannedTrade();
  expect(exitPnl(script.trade, { price: '54', quantity: '30' })).toBe('120');
  script.run(activate(), scaleIn({ price: '51', quantity: '25' }));
  expect(script.trade.averageEntry).toBe('50.3333');
  expect(exitPnl(script.trade, { price: '54', quantity: '75' })).toBe('275');
});

test('portions come in whole steps, and All takes a typed fraction too', () => {
  const portions = (plan, quantity) => {
    const { trade } = plannedTrade(plan).run(activate({ quantity }));
    return [25, 50, 100].map((percent) => portionOfOpen(trade, percent));
  };
  expect(portions({}, '20')).toEqual(['5', '10', '20']);
  expect(portions({}, '1')).toEqual(['0', '1', '1']);
  expect(portions({}, '7.5')).toEqual(['2', '4', '7.5']);
  expect(portions({ assetClass: 'crypto' }, '0.3')).toEqual(['0.075', '0.15', '0.3']);
});

test('only the whole open quantity takes the last unit', () => {
  const { trade } = plannedTrade().run(activate(), markHit('g1'));
  expect(['20.0', '19', '21', null].map((quantity) => takesLastUnit(trade, quantity))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('breakeven is offered after a hit, and never where it would loosen the stop or pass a target', () => {
  const script = plannedTrade().run(activate({ price: '50.2' }));
  expect(breakevenStop(script.trade)).toBeNull();
  expect(breakevenStop(script.run(markHit('g1')).trade)).toBe('50.2');
  expect(breakevenStop(script.fork('b').run(adjustTrade({ stop: '52' })).trade)).toBeNull();
  expect(breakevenStop(script.run(scaleIn({ price: '70', quantity: '500' })).trade)).toBeNull();
});

test('hold time runs from the entry to the last exit', () => {
  const script = plannedTrade().run(activate(), markHit('g1'));
  expect(holdTimeOf(script.trade)).toBeNull();
  expect(holdTimeOf(script.run(markHit('g2', { note: 'Done' })).trade)).toBe(2 * 3_600_000);
});

test('the review keeps the plan as it was at Activate, with targets removed and added since', () => {
  const targets = [
    { id: 'g1', price: '55', weightPct: '60' },
    { id: 'g3', price: '60', weightPct: '40' },
  ];
  const { trade } = plannedTrade().run(
    activate(),
    adjustTrade({ targets }),
    markHit('g1'),
    closeTrade({ price: '49', note: 'Out' }),
  );
  expect(reviewTrade(trade)).toMatchObject({
    targets: [
      { order: 0, planned: { price: '54', quantity: '30', pnl: '120' }, filled: { price: '55', pnl: '150' } },
      { order: 1, planned: null, filled: null },
      { order: null, planned: { price: '58', quantity: '20', pnl: '160' }, filled: null },
    ],
    otherExits: [{ kind: 'close', quantity: '20', pnl: '-20' }],
    planned: { pnl: '280', r: 2.8 },
  });
});

test("the review's lines, less fees, add up to the trade's P&L", () => {
  const price = fc.integer({ min: 1, max: 9999 }).map((cents) => String(cents / 100));
  const fill = fc.record({ price, fee: price, quantity: fc.integer({ min: 1, max: 30 }).map(String) });
  const step = fc.oneof(
    fill.map(scaleIn),
    fill.map(partialExit),
    fc.tuple(fc.constantFrom('g1', 'g2'), price).map(([id, at]) => markHit(id, { price: at })),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 6 }), price, (steps, last) => {
      const script = plannedTrade().run(activate());
      steps.forEach((command) => script.attempt(command));
      const { trade } = script.run(closeTrade({ price: last, note: 'Done' }));
      const { targets, otherExits } = reviewTrade(trade);
      const lines = [...targets.map(({ filled }) => filled?.pnl ?? '0'), ...otherExits.map(({ pnl }) => pnl)];
      expect(roundTo(sumOf(lines).minus(trade.fees), 30)).toBe(trade.realizedPnl);
    }),
    { seed: 1, numRuns: 150 },
  );
});
