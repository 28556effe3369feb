import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exact, toDecimal } from '../amounts';
import { reviewTrade } from '../ladder';
import { plannedTrade, unplannedTrade } from '../testing';
import {
  activate,
  adjustTrade,
  annotate,
  recordSplit,
  cancelPlan,
  closeTrade,
  markHit,
  partialExit,
  scaleIn,
} from '../trade';
import { NOTHING_SHOWN, hasRealizedPnl, shareCardContent } from '.';

const EVERYTHING = { showPrices: true, showPnl: true, showQuantity: true };
const closedAt54 = () => plannedTrade().run(activate(), closeTrade({ price: '54', note: 'Done' })).trade;

describe('a trade card', () => {
  test('acceptance 10: with the toggles off, a closed trade gives only R', () => {
    expect(shareCardContent(closedAt54(), NOTHING_SHOWN)).toStrictEqual({
      kind: 'trade',
      ticker: 'AAPL',
      direction: 'long',
      state: 'closed',
      plannedRR: 2.8,
      resultR: 2,
      targets: [
        { r: 2, weightPct: '60' },
        { r: 4, weightPct: '40' },
      ],
    });
  });

  test('each toggle shows its value', () => {
    expect(shareCardContent(closedAt54(), EVERYTHING)).toMatchObject({
      prices: { currency: 'USD', entry: '50', initialStop: '48', targets: ['54', '58'] },
      pnl: { amount: '200', currency: 'USD' },
      quantity: '50',
    });
  });

  test('values are rounded as they are drawn', () => {
    const plan = { stop: '48.3', currency: 'JPY', targets: [{ price: '52.3', weightPct: '100' }] };
    const { trade } = plannedTrade(plan).run(activate(), closeTrade({ price: '51.07', note: 'Done' }));
    expect(trade.realizedPnl).toBe('62.06');
    expect(shareCardContent(trade, EVERYTHING)).toMatchObject({
      plannedRR: 1.35,
      resultR: 0.62,
      targets: [{ r: 1.35 }],
      pnl: { amount: '62' },
    });
  });

  test('an active card marks its hits and its moved stop, and holds no result', () => {
    const { trade } = plannedTrade().run(activate(), markHit('g1'), adjustTrade({ stop: '51' }));
    const card = shareCardContent(trade, EVERYTHING);
    expect(card.targets.map((target) => target.hit)).toEqual([true, undefined]);
    expect(card).toMatchObject({ movedStopR: 0.5, prices: { movedStop: '51' }, pnl: { amount: '120' } });
    expect(card).not.toHaveProperty('resultR');
  });

  test('a closed card shows the plan as activated, and never which targets were hit', () => {
    const targets = [
      { id: 'g1', price: '54', weightPct: '60' },
      { id: 'g2', price: '56', weightPct: '40' },
    ];
    const script = plannedTrade().run(activate(), markHit('g1'), adjustTrade({ stop: '51', targets }));
    const { trade } = script.run(markHit('g2', { note: 'Done' }));
    const plain = shareCardContent(closedAt54(), NOTHING_SHOWN);
    expect(shareCardContent(trade, NOTHING_SHOWN)).toStrictEqual({ ...plain, resultR: 2.4 });
  });

  test('a short reads in the same R as a long', () => {
    const plan = {
      direction: 'short',
      entry: '80',
      stop: '84',
      targets: [{ price: '72', weightPct: '100' }],
    };
    const { trade } = plannedTrade(plan).run(activate(), closeTrade({ price: '84', note: 'Stopped' }));
    expect(shareCardContent(trade, NOTHING_SHOWN)).toMatchObject({ targets: [{ r: 2 }], resultR: -1 });
  });

  test('P&L is unavailable until units are sold, fees or not', () => {
    for (const commands of [[], [cancelPlan()], [activate({ fee: '2' })]]) {
      const { trade } = plannedTrade().run(...commands);
      expect(hasRealizedPnl(trade)).toBe(false);
      expect(shareCardContent(trade, EVERYTHING)).not.toHaveProperty('pnl');
    }
  });

  test('the quantity counts scale-ins', () => {
    const { trade } = plannedTrade().run(activate(), scaleIn({ price: '51', quantity: '10' }));
    expect(shareCardContent(trade, EVERYTHING).quantity).toBe('60');
  });
});

const stories = fc.record({
  direction: fc.constantFrom('long', 'short'),
  state: fc.constantFrom('planned', 'cancelled', 'active', 'hit', 'closed'),
  entry: fc.integer({ min: 5000, max: 90_000 }),
  risk: fc.integer({ min: 3, max: 700 }),
  gains: fc.uniqueArray(fc.integer({ min: 1, max: 4000 }), { minLength: 2, maxLength: 2 }),
  weight: fc.integer({ min: 1, max: 99 }),
  quantity: fc.integer({ min: 2, max: 500 }),
  exit: fc.integer({ min: -900, max: 4000 }),
});

/** Prices are in cents from the entry. */
function tradeOf(story, { prices = 1, units = 1, currency = 'USD', words = 'A', ...origin } = {}) {
  const sign = story.direction === 'long' ? 1 : -1;
  const price = (gain) =>
    toDecimal(
      exact(story.entry + sign * gain)
        .times(prices)
        .shiftedBy(-2),
    );
  const quantity = story.quantity * units;
  const plan = {
    direction: story.direction,
    currency,
    thesis: words,
    accountSize: String(10_000 * prices * units),
    entry: price(0),
    stop: price(-story.risk),
    targets: story.gains.map((gain, index) => ({
      id: `${words}${index}`,
      price: price(gain),
      weightPct: String(index ? 100 - story.weight : story.weight),
    })),
  };
  const entered = activate({
    quantity: String(quantity),
    fee: String(prices * units),
    isWholePosition: false,
  });
  const commands = {
    planned: [],
    cancelled: [cancelPlan()],
    active: [entered, partialExit({ price: price(story.exit), quantity: String(units) })],
    hit: [entered, scaleIn({ price: price(1), quantity: String(100 * units) }), markHit(`${words}0`)],
    closed: [entered, closeTrade({ price: price(story.exit), note: words })],
  };
  return plannedTrade(plan, origin).run(...commands[story.state]).trade;
}

describe('a card', () => {
  test('gives the R:R of the targets that it draws', () => {
    const script = plannedTrade({ targets: [{ price: '54', weightPct: '100' }] });
    script.run(activate(), adjustTrade({ targets: [{ price: '60', weightPct: '100' }] }));
    expect(shareCardContent(script.trade, NOTHING_SHOWN)).toMatchObject({
      plannedRR: 5,
      isRevised: true,
      targets: [{ r: 5 }],
    });
  });

  test('prints a stop move that is too small to show in R', () => {
    const plan = { entry: '900', stop: '840', targets: [{ price: '1020', weightPct: '100' }] };
    const { trade } = plannedTrade(plan).run(activate(), adjustTrade({ stop: '840.25' }));
    expect(shareCardContent(trade, EVERYTHING).prices.movedStop).toBe('840.25');
    expect(shareCardContent(trade, NOTHING_SHOWN)).not.toHaveProperty('movedStopR');
  });

  test('marks a closed trade’s hits only by their toggle', () => {
    const { trade } = plannedTrade().run(
      activate(),
      markHit('g1'),
      closeTrade({ price: '50', note: 'Done' }),
    );
    expect(
      shareCardContent(trade, { ...NOTHING_SHOWN, showHits: true }).targets.map(({ hit }) => hit),
    ).toEqual([true, undefined]);
  });

  test('prices a foreign trade in its own currency, and holds no rate or label', () => {
    const script = plannedTrade({ currency: 'EUR', priceCurrency: 'USD', rate: '0.8', accountSize: '8000' });
    script.run(
      activate(),
      closeTrade({ price: '54', note: 'Done' }),
      annotate({ setup: 'Flag', addTags: ['Late'], review: 'Hm' }),
    );
    expect(shareCardContent(script.trade, EVERYTHING)).toStrictEqual({
      ...shareCardContent(closedAt54(), EVERYTHING),
      pnl: { amount: '160', currency: 'EUR' },
    });
  });

  test('is the same in R after a split', () => {
    const { trade } = plannedTrade().run(
      activate(),
      recordSplit({ newUnits: '2', oldUnits: '1' }),
      closeTrade({ price: '27', note: 'Done' }),
    );
    expect(shareCardContent(trade, NOTHING_SHOWN)).toStrictEqual(
      shareCardContent(closedAt54(), NOTHING_SHOWN),
    );
    expect(shareCardContent(trade, EVERYTHING)).toMatchObject({ prices: { entry: '25' }, quantity: '100' });
  });

  test('shows the result of a trade with no stop in percent', () => {
    const card = {
      kind: 'trade',
      ticker: 'AAPL',
      direction: 'long',
      state: 'closed',
      hasNoStop: true,
      targets: [],
      resultPct: 8,
    };
    expect(shareCardContent(unplannedTrade().trade, NOTHING_SHOWN)).toStrictEqual(card);
    expect(shareCardContent(unplannedTrade().trade, EVERYTHING).prices).toMatchObject({
      entry: '50',
      exit: '54',
    });
  });
});

describe('for any trade', () => {
  const options = { seed: 5, numRuns: 150 };

  test('size, prices, currency, notes, ids and dates leave no trace with the toggles off', () => {
    const other = {
      prices: 10,
      units: 100,
      currency: 'JPY',
      words: 'B',
      id: 't2',
      now: '2021-08-09T01:00:00Z',
    };
    fc.assert(
      fc.property(stories, (story) => {
        expect(shareCardContent(tradeOf(story, other), NOTHING_SHOWN)).toStrictEqual(
          shareCardContent(tradeOf(story), NOTHING_SHOWN),
        );
      }),
      options,
    );
  });

  test('each toggle adds only its own field', () => {
    const toggles = fc.record({
      showPrices: fc.boolean(),
      showPnl: fc.boolean(),
      showQuantity: fc.boolean(),
    });
    fc.assert(
      fc.property(stories, toggles, (story, on) => {
        const trade = tradeOf(story);
        const { prices, pnl, quantity } = shareCardContent(trade, EVERYTHING);
        expect(shareCardContent(trade, on)).toStrictEqual({
          ...shareCardContent(trade, NOTHING_SHOWN),
          ...(on.showPrices && { prices }),
          ...(on.showPnl && hasRealizedPnl(trade) && { pnl }),
          ...(on.showQuantity && { quantity }),
        });
      }),
      options,
    );
  });
});

test('a split that leaves endless decimals changes no R', () => {
  const plan = { entry: '100', stop: '99.8', targets: [{ id: 'g1', price: '100.6', weightPct: '100' }] };
  const held = () => plannedTrade(plan).run(activate(), adjustTrade({ stop: '100.1' }));
  const { trade } = held().run(recordSplit({ newUnits: '3', oldUnits: '1' }));
  expect(trade.entry).toBe('33.333');
  expect(shareCardContent(trade, NOTHING_SHOWN)).toEqual(shareCardContent(held().trade, NOTHING_SHOWN));
  expect(reviewTrade(trade).planned.r).toBeCloseTo(3, 12);
});
