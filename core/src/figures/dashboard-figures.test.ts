import { describe, expect, test } from 'vitest';
import { formatR } from '../amounts';
import { readBackup } from '../backup';
import { backupOf, closedAs, closedSummary, generateJournal, plannedTrade } from '../testing';
import { activate, closeTrade } from '../trade';
import { R_BINS, closedResults, dashboardFigures, openNow, totalsByCurrency } from '.';

const NOW = '2026-06-30T12:00:00Z';
const ALL = { period: 'all', now: NOW, timeZone: 'UTC', currency: 'USD' };
const NO_PLAN = {
  basis: 'none',
  riskAmount: null,
  rMultiple: null,
  plannedRR: null,
  accountSize: null,
  executionCost: null,
  targetHits: [],
};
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
    const figures = figuresOf();
    const { tradeCount, wins, losses, curve, executionCost, ...inR } = figures.inR;
    const amounts = [inR, executionCost, figures.executionCost].flatMap(Object.values);
    expect(new Set(amounts)).toEqual(new Set([null]));
    for (const name of [
      ...Object.keys(inR),
      'winRate',
      'avgPlannedRR',
      'avgRealizedR',
      'sqn',
      'planCapture',
      'returnOnAccount',
    ]) {
      expect(figures[name], name).toBeNull();
    }
    expect(figures).toMatchObject({ tradeCount: 0, months: [], byTicker: [], previous: null });
  });
});

describe('exact money', () => {
  test('cents do not drift', () => {
    expect(figuresOf('0.1', '0.2', '-0.3')).toMatchObject({ realizedPnl: '0', inR: { realizedPnl: 0 } });
  });

  test('the smallest price × quantity × rate survives beside the largest', () => {
    const dust = `0.${'0'.repeat(53)}1`;
    const figures = figuresOf('9'.repeat(30), `-${dust}`);
    expect(figures.realizedPnl).toBe(`${'9'.repeat(29)}8.${'9'.repeat(54)}`);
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
    expect(curve).toMatchObject({ levels: [0, -100, -250, -200], fall: { peak: 0, trough: 2 } });
    expect(figuresOf('100', '50')).toMatchObject({
      maxDrawdown: '0',
      curve: { fall: null },
      inR: { curve: { fall: null } },
    });
  });

  test('closes at one instant are one step', () => {
    const results = [closedAs('-100', onDay(0)), closedAs('300', onDay(0)), closedAs('-50', onDay(1))];
    expect(dashboardFigures(results, ALL)).toMatchObject({
      maxDrawdown: '50',
      curve: { levels: [0, 200, 150] },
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
    expect(figures).toMatchObject({
      lossesPastRisk: 1,
      lossesPastRiskCost: '-0.01',
      stopsWidened: 1,
      fees: '2',
    });
  });

  test('a rebate does not hide a loss past 1R', () => {
    expect(figuresOf(['-99', { fees: '-2' }])).toMatchObject({ lossesPastRisk: 1, lossesPastRiskCost: '-1' });
  });

  test('execution cost: planned 50 with a stop at 48, filled 50.20, out at 47.50, fees 2', () => {
    const { trades } = readBackup(
      backupOf(
        plannedTrade().run(
          activate({ price: '50.2', quantity: '50', fee: '1' }),
          closeTrade({ price: '47.5', fee: '1', note: 'Gapped' }),
        ),
      ),
    );
    expect(dashboardFigures(closedResults(trades), ALL)).toMatchObject({
      realizedPnl: '-137',
      executionCost: { entry: '-10', targets: '0', pastStop: '-25', fees: '-2' },
      executionTotal: '-37',
      lossesPastRiskCost: '-35',
      inR: {
        executionCost: { entry: -0.1, targets: 0, pastStop: -0.25, fees: -0.02 },
        executionTotal: -0.37,
      },
    });
  });

  test('widened stops cost what their exits past the first stop did', () => {
    const pastStop = (amount) => ({ executionCost: { entry: '0', targets: '0', pastStop: amount } });
    expect(
      figuresOf(
        ['-140', { stopWidened: true, ...pastStop('-40') }],
        ['200', { stopWidened: true }],
        ['-110', pastStop('-10')],
      ),
    ).toMatchObject({ stopsWidened: 2, stopsWidenedCost: '-40', inR: { stopsWidenedCost: -0.4 } });
  });

  test('return on account measures each trade against the account that sized it', () => {
    const figures = figuresOf('200', ['-100', { accountSize: '20000' }], ['900', NO_PLAN]);
    expect(figures.returnOnAccount).toBeCloseTo(0.015, 12);
  });
});

describe('trades with no plan', () => {
  test('count in money and never in R', () => {
    expect(figuresOf('200', ['-500', { ...NO_PLAN, fees: '3' }])).toMatchObject({
      tradeCount: 2,
      winRate: 0.5,
      realizedPnl: '-300',
      fees: '3',
      maxDrawdown: '500',
      avgRealizedR: 2,
      plannedCount: 1,
      executionCost: { fees: '0' },
      inR: { tradeCount: 1, realizedPnl: 2, largestLoss: null, maxDrawdown: 0, curve: { levels: [0, 2] } },
      byTicker: [{ tradeCount: 2, tradesWithR: 1, avgRealizedR: 2 }],
    });
  });

  test('alone, they leave every figure of R or of plans out', () => {
    expect(figuresOf(['50', NO_PLAN])).toMatchObject({
      avgRealizedR: null,
      avgPlannedRR: null,
      executionTotal: null,
      returnOnAccount: null,
      inR: { realizedPnl: null, maxDrawdown: null, fees: null },
      bySetup: [{ key: null, totalR: null, avgRealizedR: null }],
    });
  });

  test('given a stop, they count in R but not against a plan', () => {
    const stopOnly = { ...NO_PLAN, basis: 'stop', riskAmount: '50', rMultiple: 3 };
    expect(figuresOf('200', ['150', stopOnly])).toMatchObject({
      avgRealizedR: 2.5,
      avgPlannedRR: 2,
      planCapture: 1,
    });
  });
});

describe('setups and tags', () => {
  const results = [
    closedAs('200', onDay(0), { setup: 'Breakout', tags: ['Earnings', 'Chased'] }),
    closedAs('-140', onDay(1), { setup: 'breakout', tags: ['chased'], direction: 'short' }),
    closedAs('-41', onDay(2)),
  ];

  test('names match whatever their case, and a trade counts under each tag', () => {
    expect(dashboardFigures(results, ALL)).toMatchObject({
      bySetup: [
        {
          key: 'Breakout',
          tradeCount: 2,
          winRate: 0.5,
          realizedPnl: '60',
          avgRealizedR: expect.closeTo(0.3),
        },
        { key: null, tradeCount: 1, realizedPnl: '-41' },
      ],
      byTag: [
        { key: 'Earnings', realizedPnl: '200' },
        { key: 'Chased', tradeCount: 2, realizedPnl: '60' },
      ],
    });
  });

  test('the parts of a filter combine, and null asks for none', () => {
    const pnlUnder = (filter) => dashboardFigures(results, { ...ALL, filter }).realizedPnl;
    expect(pnlUnder({ setup: 'BREAKOUT' })).toBe('60');
    expect(pnlUnder({ tag: 'Chased', direction: 'short' })).toBe('-140');
    expect([pnlUnder({ setup: null }), pnlUnder({ tag: null })]).toEqual(['-41', '-41']);
    expect(pnlUnder({ assetClass: 'crypto' })).toBeNull();
  });

  test('−1.4R and −0.41R average −0.91R', () => {
    expect(formatR(dashboardFigures(results.slice(1), ALL).avgRealizedR, 'en-US')).toBe('−0.91R');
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
