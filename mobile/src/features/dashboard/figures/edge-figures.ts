import { SQN_SAMPLE, type Streak, exact, toDecimal } from '@journal/core';
import { msg, plural, t } from '@lingui/core/macro';
import {
  type Amount,
  type DashboardView,
  type Term,
  amountText,
  amountsOf,
  inMoney,
  inR,
  tradesInUnit,
} from '../view';
import { type Figure, coveredInUnit } from './figure';
import { COLUMNS, everyTrade, latestWhere, listOf, losers, winners } from './listings';
import { TERMS, minus, over, times, unsigned } from './terms';

export const expectancy: Figure = {
  id: 'expectancy',
  label: msg`Expectancy`,
  kind: 'amount',
  value: (view) => amountsOf(view).expectancy,
  definition: msg`What the average trade of this period made or lost.`,
  covers: coveredInUnit,
  terms: (view) => [TERMS.net(view), over(TERMS.closedTrades(view))],
  listing: everyTrade,
};

export const averageWin: Figure = {
  id: 'averageWin',
  label: msg`Average win`,
  kind: 'amount',
  value: (view) => amountsOf(view).averageWin,
  definition: msg`The mean result of the trades that made money.`,
  terms: (view) => [TERMS.grossWins(view), over(TERMS.wins(view))],
  covers: coveredInUnit,
  listing: winners,
};

export const averageLoss: Figure = {
  id: 'averageLoss',
  label: msg`Average loss`,
  kind: 'amount',
  value: (view) => amountsOf(view).averageLoss,
  definition: msg`The mean result of the trades that lost money.`,
  terms: (view) => [TERMS.grossLosses(view), over(TERMS.losses(view))],
  covers: coveredInUnit,
  listing: losers,
};

export const payoff: Figure = {
  id: 'payoff',
  label: msg`Payoff`,
  kind: 'ratio',
  value: (view) => amountsOf(view).payoff,
  definition: msg`How many times the size of the average loss the average win was.`,
  terms: (view) => [
    { label: t`Average win`, value: amountText(view, amountsOf(view).averageWin) },
    over(unsigned({ label: t`Average loss`, value: amountText(view, amountsOf(view).averageLoss) })),
  ],
  covers: coveredInUnit,
  listing: (view) =>
    listOf(
      view,
      latestWhere(tradesInUnit(view), ({ sign }) => sign !== 0),
    ),
};

export const sqn: Figure = {
  id: 'sqn',
  label: msg`SQN`,
  kind: 'ratio',
  value: ({ figures }) => figures.sqn,
  caption: ({ figures }) => (figures.isSmallSample ? t`Small sample` : undefined),
  definition: msg`The system quality number sets the mean R against its scatter, and says little under ${SQN_SAMPLE} trades.`,
  terms: ({ figures, format }) => {
    const count = format.count(figures.inR.tradeCount);
    return [
      { label: t`√${count} (trades)`, value: format.ratio(Math.sqrt(figures.inR.tradeCount)) },
      times({ label: t`Mean R`, value: format.signedR(figures.avgRealizedR) }),
      over({ label: t`Standard deviation of R`, value: format.r(figures.rDeviation) }),
    ];
  },
  covers: ({ figures }) => figures.inR.tradeCount,
  listing: (view) => everyTrade(inR(view)),
};

function beforeFees(view: DashboardView): Amount | null {
  const { realizedPnl, fees: paid } = amountsOf(view);
  if (realizedPnl === null || paid === null) return null;
  const sum = exact(realizedPnl).plus(paid);
  return view.unit === 'r' ? sum.toNumber() : toDecimal(sum);
}

export const fees: Figure = {
  id: 'fees',
  label: msg`Fees`,
  kind: 'size',
  value: (view) => amountsOf(view).fees,
  definition: msg`The fees on every fill of these trades, which each result already allows for.`,
  terms: (view) => [
    { label: t`Before fees`, value: amountText(view, beforeFees(view)) },
    minus(TERMS.net(view)),
  ],
  covers: coveredInUnit,
  listing: (view) =>
    listOf(
      view,
      latestWhere(tradesInUnit(view), (trade) => trade.fees !== null),
      COLUMNS.fees,
    ),
};

function holdTerms(view: DashboardView, meanMs: number | null, count: number, divisor: Term): Term[] {
  return [
    { label: t`Time held, added up`, value: view.format.holdTime(meanMs && Math.round(meanMs * count)) },
    over(divisor),
  ];
}

export const winnersHeld: Figure = {
  id: 'winnersHeldMs',
  label: msg`Winners held`,
  kind: 'time',
  value: ({ figures }) => figures.winnersHeldMs,
  definition: msg`The mean time from entry to the last exit, on the trades that made money.`,
  terms: (view) => holdTerms(view, view.figures.winnersHeldMs, view.figures.wins, TERMS.wins(inMoney(view))),
  listing: (view) =>
    listOf(
      view,
      latestWhere(view.trades, ({ sign }) => sign > 0),
      COLUMNS.held,
    ),
};

export const losersHeld: Figure = {
  id: 'losersHeldMs',
  label: msg`Losers held`,
  kind: 'time',
  value: ({ figures }) => figures.losersHeldMs,
  definition: msg`The mean time from entry to the last exit, on the trades that lost money.`,
  terms: (view) =>
    holdTerms(view, view.figures.losersHeldMs, view.figures.losses, TERMS.losses(inMoney(view))),
  listing: (view) =>
    listOf(
      view,
      latestWhere(view.trades, ({ sign }) => sign < 0),
      COLUMNS.held,
    ),
};

function streakFigure(
  name: keyof DashboardView['figures']['streaks'],
): Pick<Figure, 'id' | 'kind' | 'value' | 'caption' | 'terms' | 'listing'> {
  const tradesOf = (view: DashboardView, streak: Streak | null = view.figures.streaks[name]) =>
    streak ? view.trades.slice(streak.first, streak.first + streak.length) : [];
  return {
    id: name,
    kind: 'count',
    value: ({ figures }) => (figures.tradeCount > 0 ? (figures.streaks[name]?.length ?? 0) : null),
    caption: (view) => {
      const run = tradesOf(view);
      if (!run[0]) return undefined;
      return run[0].sign > 0
        ? plural(run.length, { one: 'win', other: 'wins in a row' })
        : plural(run.length, { one: 'loss', other: 'losses in a row' });
    },
    terms: (view) => {
      const run = tradesOf(view);
      if (run.length === 0) return [];
      return [
        { label: t`First close`, value: view.format.date(run[0]!.closedAt) },
        { label: t`Last close`, value: view.format.date(run[run.length - 1]!.closedAt) },
      ];
    },
    listing: (view) => listOf(view, tradesOf(view).reverse()),
  };
}

export const longestWins: Figure = {
  ...streakFigure('longestWins'),
  label: msg`Best streak`,
  definition: msg`The longest streak of wins, in the order in which trades closed. A breakeven ends a streak.`,
};

export const longestLosses: Figure = {
  ...streakFigure('longestLosses'),
  label: msg`Worst streak`,
  definition: msg`The longest streak of losses, in the order in which trades closed. A breakeven ends a streak.`,
};

export const currentStreak: Figure = {
  ...streakFigure('current'),
  id: 'currentStreak',
  label: msg`Latest streak`,
  definition: msg`How many of the latest trades ended the same way. A breakeven ends a streak.`,
};
