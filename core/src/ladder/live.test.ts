import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundTo, sumOf } from '../amounts';
import { plannedTrade } from '../testing';
import {
  activate,
  adjustTrade,
  closeTrade,
  correctFill,
  markHit,
  partialExit,
  scaleIn,
  summarizeTrade,
} from '../trade';
import { breakevenStop, exitPnl, holdTimeOf, newlyDoubted, portionOfOpen, takesLastUnit } from './live';
import { openTotals } from './live-totals';
import { reviewTrade } from './review';

test('a lot is measured from the planned entry, and after Activate from the unrounded cost', () => {
  const script = plannedTrade();
  expect(exitPnl(script.trade, { price: '54', quantity: '30' })).toBe('120');
  script.run(activate(), scaleIn({ price: '51', quantity: '25' }));
  expect(script.trade.averageEntry).toBe('50.333');
  expect(exitPnl(script.trade, { price: '54', quantity: '75' })).toBe('275');
});

test('portions come in whole steps, or in fractions of a fractional position', () => {
  const portions = (plan, quantity) => {
    const { trade } = plannedTrade(plan).run(activate({ quantity, isWholePosition: true }));
    return [25, 50, 100].map((percent) => portionOfOpen(trade, percent));
  };
  expect(portions({}, '20')).toEqual(['5', '10', '20']);
  expect(portions({}, '1')).toEqual(['0', '1', '1']);
  expect(portions({}, '7.5')).toEqual(['1.875', '3.75', '7.5']);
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

test('after an add that follows an exit, lots and breakeven use the cost of the open units', () => {
  const { trade } = plannedTrade({
    targets: [
      { id: 'g1', price: '55', weightPct: '90' },
      { id: 'g2', price: '70', weightPct: '10' },
    ],
  }).run(
    activate({ quantity: '100', isWholePosition: true }),
    markHit('g1'),
    scaleIn({ price: '62', quantity: '90' }),
  );
  expect(breakevenStop(trade)).toBe('60.8');
  expect(exitPnl(trade, { price: '58', quantity: '100' })).toBe('-280');
});

test('a lot in another currency is valued at the latest rate', () => {
  const script = plannedTrade({ currency: 'EUR', priceCurrency: 'USD', rate: '0.9', quantity: '50' });
  expect(exitPnl(script.trade, { price: '54', quantity: '50' })).toBe('180');
  script.run(activate(), partialExit({ price: '51', quantity: '10', rate: '0.92' }));
  expect(exitPnl(script.trade, { price: '54', quantity: '10' })).toBe('46.8');
});

test('a correction is queried for the doubt that it brings, not for one that it mends or leaves', () => {
  const script = plannedTrade().run(activate(), closeTrade({ price: '540', note: 'Done' }));
  const before = script.trade;
  const corrected = (change) => script.fork('b').run(correctFill(before.executions[1].id, change)).trade;
  expect(newlyDoubted(null, before)).toEqual({ price: '540', doubt: { code: 'farPrice', reference: '50' } });
  expect(newlyDoubted(before, corrected({ price: '54' }))).toBeNull();
  expect(newlyDoubted(before, corrected({ fee: '1' }))).toBeNull();
  expect(newlyDoubted(before, corrected({ price: '5.4' }))?.price).toBe('5.4');
});

test('open totals keep currencies apart, and a stop that locks in a gain offsets no risk', () => {
  const summaries = [
    plannedTrade({ currency: 'EUR' }),
    plannedTrade().run(activate()),
    plannedTrade().run(activate(), markHit('g1'), adjustTrade({ stop: '53' })),
    plannedTrade({ entry: '900', stop: '840', targets: [{ price: '1000', weightPct: '100' }] }),
  ].map(({ trade }) => summarizeTrade(trade));
  expect(openTotals(summaries, 'USD')).toMatchObject([
    {
      currency: 'USD',
      active: { count: 2, atRisk: '100', invested: '3500' },
      planned: { atRisk: '60', invested: '900' },
    },
    {
      currency: 'EUR',
      active: { count: 0, atRisk: '0' },
      planned: { count: 1, atRisk: '100', invested: '2500' },
    },
  ]);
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
      expect(roundTo(sumOf(lines).minus(trade.fees), 18)).toBe(trade.realizedPnl);
    }),
    { seed: 1, numRuns: 150 },
  );
});
