import { type ClosedResult, totalsOf, tradesAlong, wasPlanned } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import {
  type Amount,
  type DashboardView,
  type Listing,
  inMoney,
  inR,
  amountText,
  amountsOf,
  totalIn,
  tradesInUnit,
} from '../view';
import { type Figure, compared, coveredInUnit } from './figure';
import { COLUMNS, everyTrade, latestWhere, listOf } from './listings';
import { TERMS, counted, minus, over, plus, unsigned } from './terms';

export const realizedPnl: Figure = {
  id: 'realizedPnl',
  label: msg`Realized P&L`,
  labelInR: msg`Total R`,
  kind: 'amount',
  ...compared((figures, unit) => (unit === 'r' ? figures.inR : figures).realizedPnl),
  covers: coveredInUnit,
  definition: msg`What the trades that closed in this period made or lost, after fees.`,
  terms: (view) => [TERMS.grossWins(view), minus(unsigned(TERMS.grossLosses(view)))],
  listing: everyTrade,
};

export const winRate: Figure = {
  id: 'winRate',
  label: msg`Win rate`,
  kind: 'share',
  ...compared((figures) => figures.winRate),
  definition: msg`The share of closed trades that made money after fees, where a breakeven is a trade but no win.`,
  terms: (view) => [TERMS.wins(inMoney(view)), over(TERMS.closedTrades(inMoney(view)))],
  listing: (view) =>
    listOf(
      view,
      latestWhere(view.trades, ({ sign }) => sign > 0),
    ),
};

export const tradeCount: Figure = {
  id: 'tradeCount',
  label: msg`Trades`,
  kind: 'count',
  ...compared((figures) => figures.tradeCount || null),
  definition: msg`The trades that closed in this period, leaving out cancelled plans and active trades.`,
  terms: (view) => [
    TERMS.wins(inMoney(view)),
    plus(TERMS.losses(inMoney(view))),
    plus(counted(view, t`Breakevens`, view.figures.breakevens)),
  ],
  listing: (view) => listOf(view, latestWhere(view.trades)),
};

export const avgPlannedRR: Figure = {
  id: 'avgPlannedRR',
  label: msg`Avg planned R:R`,
  kind: 'ratio',
  ...compared((figures) => figures.avgPlannedRR),
  definition: msg`The reward for each unit of risk that these trades were planned for, as it stood at Activate.`,
  terms: (view) => [
    { label: t`Planned R:R, added up`, value: view.format.ratio(view.figures.plannedTotal) },
    over(counted(view, t`Trades with a planned R:R`, view.figures.plannedRRCount)),
  ],
  covers: ({ figures }) => figures.plannedRRCount,
  listing: (view) =>
    listOf(
      view,
      latestWhere(view.trades, ({ plannedRR }) => plannedRR !== null),
      COLUMNS.plannedRR,
    ),
};

export const avgRealizedR: Figure = {
  id: 'avgRealizedR',
  label: msg`Avg realized R`,
  kind: 'amount',
  ...compared((figures) => figures.avgRealizedR),
  definition: msg`The mean result, with each trade's P&L measured in the amount that it set out to risk.`,
  covers: ({ figures }) => figures.inR.tradeCount,
  terms: (view) => [TERMS.net(inR(view)), over(TERMS.closedTrades(inR(view)))],
  listing: (view) => everyTrade(inR(view)),
};

export const returnOnAccount: Figure = {
  id: 'returnOnAccount',
  label: msg`Return on account`,
  kind: 'change',
  value: ({ figures }) => figures.returnOnAccount,
  covers: ({ figures }) => figures.plannedCount,
  definition: msg`Each planned trade's P&L as a share of the account size that it was sized from, added up.`,
  terms: (view) => [counted(view, t`Planned trades`, view.figures.plannedCount)],
  listing: (view) => listOf(view, latestWhere(view.trades, wasPlanned), COLUMNS.accountShare),
};

export const profitFactor: Figure = {
  id: 'profitFactor',
  label: msg`Profit factor`,
  kind: 'ratio',
  ...compared((figures, unit) => (unit === 'r' ? figures.inR : figures).profitFactor),
  covers: coveredInUnit,
  definition: msg`What the wins made for each unit that the losses cost, so it needs at least one loss.`,
  terms: (view) => [TERMS.grossWins(view), over(unsigned(TERMS.grossLosses(view)))],
  listing: everyTrade,
};

function largestFirst(view: DashboardView, sign: 1 | -1): Listing {
  const sizeOf = (trade: ClosedResult) => sign * (view.unit === 'r' ? trade.r! : trade.roughPnl);
  const trades = latestWhere(tradesInUnit(view), (trade) => trade.sign === sign);
  return listOf(
    view,
    trades.sort((a, b) => sizeOf(b) - sizeOf(a)),
  );
}

export const largestWin: Figure = {
  id: 'largestWin',
  label: msg`Largest win`,
  kind: 'amount',
  value: (view) => amountsOf(view).largestWin,
  covers: coveredInUnit,
  definition: msg`The best result of a single trade, after fees.`,
  terms: (view) => [counted(view, t`Wins compared`, amountsOf(view).wins)],
  listing: (view) => largestFirst(view, 1),
};

export const largestLoss: Figure = {
  id: 'largestLoss',
  label: msg`Largest loss`,
  kind: 'amount',
  value: (view) => amountsOf(view).largestLoss,
  covers: coveredInUnit,
  definition: msg`The worst result of a single trade, after fees.`,
  terms: (view) => [counted(view, t`Losses compared`, amountsOf(view).losses)],
  listing: (view) => largestFirst(view, -1),
};

/** The trades that take the curve from one of its places to a later one. */
export const tradesBetween = (view: DashboardView, from: number, to: number): ClosedResult[] =>
  tradesAlong(tradesInUnit(view), amountsOf(view).curve, from, to);

/** The exact level of the curve at one of its places. */
export const levelAt = (view: DashboardView, place: number): Amount =>
  totalIn(view, totalsOf(tradesBetween(view, 0, place))) ?? 0;

export const maxDrawdown: Figure = {
  id: 'maxDrawdown',
  label: msg`Max drawdown`,
  kind: 'size',
  value: (view) => amountsOf(view).maxDrawdown,
  covers: coveredInUnit,
  definition: msg`The deepest fall of the curve from an earlier peak, counting closed trades only.`,
  terms: (view) => {
    const { fall, times } = amountsOf(view).curve;
    if (!fall) return [];
    const peakDate = view.format.date(times[fall.peak]!);
    const troughDate = view.format.date(times[fall.trough]!);
    return [
      { label: t`Peak, ${peakDate}`, value: amountText(view, levelAt(view, fall.peak)) },
      minus({ label: t`Trough, ${troughDate}`, value: amountText(view, levelAt(view, fall.trough)) }),
    ];
  },
  listing: (view) => {
    const { fall } = amountsOf(view).curve;
    return listOf(view, fall ? tradesBetween(view, fall.peak, fall.trough).reverse() : []);
  },
};
