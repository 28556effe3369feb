import { describe, expect, test } from 'vitest';
import { readBackup } from '../backup';
import { closedAs, closedSummary, generateJournal } from '../testing';
import { R_BINS, closedResults, dashboardFigures, openNow, totalsByCurrency } from '.';

const NOW = '2026-06-30T12:00:00Z';
const ALL = { period: 'all', now: NOW, timeZone: 'UTC', currency: 'USD' };
const onDay = (index) => new Date(Date.UTC(2026, 5, 1 + index, 15)).toISOString();

/** One trade a day in June, each given as its P&L or as [P&L, changes]. */
const figuresOf = (...trades) =>
  dashboardFigures(
    trades.map((trade, index) => {
      const [pnl, changes] = [trade].flat();
      return closedAs(pnl, onDay(index), changes);
    }),
    ALL,
  );

describe('the figures of the spec', () => {
  test('acceptance 7: +200 and −100', () => {
    expect(figuresOf('200', '-100')).toMatchObject({
      realizedPnl: '100',
      winRate: 0.5,
      tradeCount: 2,
      profitFactor: 2,
      avgPlannedRR: 2,
      avgRealizedR: 0.5,
      largestWin: '200',
      largestLoss: '-100',
    });
  });

  test('only closed trades have a result', () => {
    const { trades } = readBackup(
      generateJournal({ closed: 5, cancelled: 2, active: 2, planned: 2, now: NOW }),
    );
    expect(closedResults(trades)).toHaveLength(5);
    expect(closedResults(trades.map((trade) => ({ ...trade, deleted: true })))).toEqual([]);
  });

  test('a breakeven counts as a trade and not as a win', () => {
    expect(figuresOf('200', '-100', '0', '-2')).toMatchObject({
      wins: 1,
      losses: 2,
      breakevens: 1,
      winRate: 0.25,
    });
  });

  test('profit factor is gross wins over gross losses', () => {
    expect(figuresOf('300', '100', '-100', '-50').profitFactor).toBe(8 / 3);
    expect(figuresOf('300', '0')).toMatchObject({ profitFactor: null, payoff: null, largestLoss: null });
    expect(figuresOf('-300')).toMatchObject({ profitFactor: 0, payoff: null, largestWin: null });
  });

  test('with no trades there is no figure', () => {
    const { inR, ...figures } = figuresOf();
    expect(Object.values(inR)).toEqual(Object.values(inR).map(() => null));
    for (const name of [
      ...Object.keys(inR),
      'winRate',
      'avgPlannedRR',
      'avgRealizedR',
      'sqn',
      'planCapture',
    ]) {
      expect(figures[name], name).toBeNull();
    }
    expect(figures).toMatchObject({ tradeCount: 0, months: [], calendar: [], byTicker: [], previous: null });
  });
});

describe('exact money', () => {
  test('cents do not drift', () => {
    expect(figuresOf('0.1', '0.2', '-0.3')).toMatchObject({ realizedPnl: '0', inR: { realizedPnl: 0 } });
  });

  test('the smallest product of two amounts survives beside the largest', () => {
    const dust = `0.${'0'.repeat(35)}1`;
    const figures = figuresOf('9'.repeat(30), `-${dust}`);
    expect(figures.realizedPnl).toBe(`${'9'.repeat(29)}8.${'9'.repeat(36)}`);
    expect(figures).toMatchObject({ maxDrawdown: dust, largestLoss: `-${dust}`, losses: 1 });
  });

  test('two currencies are never added', () => {
    const results = [
      closedAs('200', onDay(0)),
      closedAs('-5000', onDay(1), { currency: 'JPY' }),
      closedAs('50', onDay(2)),
    ];
    expect(dashboardFigures(results, ALL)).toMatchObject({ realizedPnl: '250', tradeCount: 2 });
    expect(dashboardFigures(results, { ...ALL, currency: 'JPY' }).realizedPnl).toBe('-5000');
    expect(totalsByCurrency(results)).toMatchObject([
      { currency: 'USD', realizedPnl: '250', totalR: 2.5 },
      { currency: 'JPY', realizedPnl: '-5000' },
    ]);
  });
});

describe('edge', () => {
  test('expectancy, averages and payoff', () => {
    expect(figuresOf('300', '100', '-100', '-50', '-150')).toMatchObject({
      expectancy: '20',
      averageWin: '200',
      averageLoss: '-100',
      payoff: 2,
    });
  });

  test('in R, each trade is weighed by its own risk', () => {
    expect(figuresOf('100', ['-1000', { riskAmount: '2000', fees: '20' }])).toMatchObject({
      profitFactor: 0.1,
      inR: { realizedPnl: 0.5, profitFactor: 2, largestLoss: -0.5, maxDrawdown: 0.5, fees: 0.01 },
    });
  });

  test('drawdown is measured from the zero at which the curve starts', () => {
    const { maxDrawdown, curve } = figuresOf('-100', '-150', '50');
    expect(maxDrawdown).toBe('250');
    expect(curve).toMatchObject({ pnl: [0, -100, -250, -200], pnlFall: { peak: 0, trough: 2 } });
    expect(figuresOf('100', '50')).toMatchObject({ maxDrawdown: '0', curve: { pnlFall: null, rFall: null } });
  });

  test('closes at one instant are one step', () => {
    const results = [closedAs('-100', onDay(0)), closedAs('300', onDay(0)), closedAs('-50', onDay(1))];
    expect(dashboardFigures(results, ALL)).toMatchObject({
      maxDrawdown: '50',
      curve: { pnl: [0, 200, 150] },
    });
  });

  test('SQN needs two trades that differ', () => {
    expect(figuresOf('200', '-100')).toMatchObject({ sqn: expect.closeTo(1 / 3, 12), isSmallSample: true });
    expect(figuresOf('200').sqn).toBeNull();
    expect(figuresOf('10', '10', '10').sqn).toBeNull();
    expect(figuresOf(...Array(30).fill('10')).isSmallSample).toBe(false);
  });

  test('a breakeven ends a run', () => {
    expect(figuresOf('1', '1', '0', '1', '-1', '-1', '-1', '1').streaks).toEqual({
      longestWins: { first: 0, length: 2 },
      longestLosses: { first: 4, length: 3 },
      current: { first: 7, length: 1, outcome: 'win' },
    });
    expect(figuresOf('1', '0').streaks).toMatchObject({ longestLosses: null, current: null });
  });

  test('hold times are kept apart for winners and losers', () => {
    const heldOneHour = { activatedAt: Date.parse(onDay(0)) - 3_600_000 };
    expect(figuresOf(['5', heldOneHour], '-5')).toMatchObject({
      winnersHeldMs: 3_600_000,
      losersHeldMs: 172_800_000,
    });
  });

  test('the histogram counts at the nearest whole R, and its ends are open', () => {
    const { rHistogram } = figuresOf('-101', '-100', '-900', '49', '-50', '50', '4000');
    const counts = Object.fromEntries(
      R_BINS.map((r, bin) => [r, rHistogram[bin]]).filter(([, count]) => count),
    );
    expect(counts).toEqual({ '-2': 1, '-1': 3, 0: 1, 1: 1, 4: 1 });
  });
});

describe('plan against outcome', () => {
  test('plan capture looks at winners only', () => {
    expect(figuresOf(['200', { plannedRR: 4 }], ['100', { plannedRR: 2 }], '-100').planCapture).toBe(0.5);
  });

  test('a hit rate counts the trades that had that target', () => {
    const { targetHits } = figuresOf(
      ['1', { targetHits: [true, true] }],
      ['1', { targetHits: [true] }],
      ['1', { targetHits: [false, false, true] }],
    );
    expect(targetHits.map(({ rate }) => rate)).toEqual([2 / 3, 0.5, 1, null, null]);
  });

  test('a merged trade with six targets counts in the first five places', () => {
    const { targetHits } = figuresOf(['1', { targetHits: Array(6).fill(true) }]);
    expect(targetHits.map(({ rate }) => rate)).toEqual([1, 1, 1, 1, 1]);
  });

  test('fees do not push a loss past 1R', () => {
    const figures = figuresOf(['-102', { fees: '2' }], '-100', ['-100.01', { stopWidened: true }]);
    expect(figures).toMatchObject({ lossesPastRisk: 1, stopsWidened: 1, fees: '2' });
  });
});

test('open now counts no risk below zero, and one currency', () => {
  const active = (realized, openPnlAtStop, currency = 'USD') =>
    closedSummary(realized, NOW, { state: 'active', openPnlAtStop, currency });
  const trades = [
    active('0', '-100'),
    active('120', '40'),
    active('0', '-7', 'EUR'),
    closedSummary('5', NOW),
  ];
  expect(openNow(trades, 'USD')).toMatchObject({
    atRisk: '100',
    realized: '120',
    inR: { atRisk: 1, realized: 1.2 },
  });
  expect(openNow([], 'USD')).toMatchObject({ atRisk: null, realized: null });
});
