import { type ClosedResult, totalsOf, tradesAlong } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import { type DashboardView, amountText, amountsOf, totalIn } from '../view';
import { type Figure, compared, everyTrade, losers, winners } from './figure';
import { TERMS, minus, over, plus, unsigned } from './terms';

export const realizedPnl: Figure = {
  id: 'realizedPnl',
  label: msg`Realized P&L`,
  labelInR: msg`Total R`,
  kind: 'amount',
  ...compared((figures, unit) => (unit === 'r' ? figures.inR : figures).realizedPnl),
  definition: msg`What the trades that closed in this period made or lost, after fees.`,
  terms: (view) => [TERMS.grossWins(view), minus(unsigned(TERMS.grossLosses(view)))],
  trades: everyTrade,
};

export const winRate: Figure = {
  id: 'winRate',
  label: msg`Win rate`,
  kind: 'share',
  ...compared((figures) => figures.winRate),
  definition: msg`The share of closed trades that made money after fees, where a breakeven is a trade but no win.`,
  terms: (view) => [TERMS.wins(view), over(TERMS.closedTrades(view))],
  trades: winners,
};

export const tradeCount: Figure = {
  id: 'tradeCount',
  label: msg`Trades`,
  kind: 'count',
  ...compared((figures) => figures.tradeCount || null),
  definition: msg`The trades that closed in this period, leaving out cancelled plans and active trades.`,
  terms: (view) => [
    TERMS.wins(view),
    plus(TERMS.losses(view)),
    plus({ label: t`Breakevens`, value: view.format.count(view.figures.breakevens) }),
  ],
  trades: everyTrade,
};

export const avgPlannedRR: Figure = {
  id: 'avgPlannedRR',
  label: msg`Avg planned R:R`,
  kind: 'ratio',
  ...compared((figures) => figures.avgPlannedRR),
  definition: msg`The reward for each unit of risk that these trades were planned for, as it stood at Activate.`,
  terms: (view) => [
    { label: t`Planned R:R, added up`, value: view.format.ratio(view.figures.plannedTotal) },
    over(TERMS.closedTrades(view)),
  ],
  trades: everyTrade,
};

export const avgRealizedR: Figure = {
  id: 'avgRealizedR',
  label: msg`Avg realized R`,
  kind: 'amount',
  ...compared((figures) => figures.avgRealizedR),
  definition: msg`The mean result, with each trade's P&L measured in the amount that it set out to risk.`,
  terms: (view) => [TERMS.net({ ...view, unit: 'r' }), over(TERMS.closedTrades(view))],
  trades: everyTrade,
};

export const profitFactor: Figure = {
  id: 'profitFactor',
  label: msg`Profit factor`,
  kind: 'ratio',
  ...compared((figures, unit) => (unit === 'r' ? figures.inR : figures).profitFactor),
  definition: msg`What the wins made for each unit that the losses cost, so it needs at least one loss.`,
  terms: (view) => [TERMS.grossWins(view), over(unsigned(TERMS.grossLosses(view)))],
  trades: everyTrade,
};

function largestFirst({ unit }: DashboardView, trades: ClosedResult[]): ClosedResult[] {
  const sizeOf = (trade: ClosedResult) => Math.abs(unit === 'r' ? trade.r : trade.roughPnl);
  return trades.sort((a, b) => sizeOf(b) - sizeOf(a));
}

export const largestWin: Figure = {
  id: 'largestWin',
  label: msg`Largest win`,
  kind: 'amount',
  value: (view) => amountsOf(view).largestWin,
  definition: msg`The best result of a single trade, after fees.`,
  terms: ({ figures, format }) => [{ label: t`Wins compared`, value: format.count(figures.wins) }],
  trades: (view) => largestFirst(view, winners(view)),
};

export const largestLoss: Figure = {
  id: 'largestLoss',
  label: msg`Largest loss`,
  kind: 'amount',
  value: (view) => amountsOf(view).largestLoss,
  definition: msg`The worst result of a single trade, after fees.`,
  terms: ({ figures, format }) => [{ label: t`Losses compared`, value: format.count(figures.losses) }],
  trades: (view) => largestFirst(view, losers(view)),
};

export const fallOf = ({ figures: { curve }, unit }: DashboardView) =>
  unit === 'r' ? curve.rFall : curve.pnlFall;

/** The exact level of the curve at one of its places. */
export const levelAt = (view: DashboardView, place: number) =>
  totalIn(view, totalsOf(tradesAlong(view.trades, view.figures.curve, 0, place)));

export const maxDrawdown: Figure = {
  id: 'maxDrawdown',
  label: msg`Max drawdown`,
  kind: 'size',
  value: (view) => amountsOf(view).maxDrawdown,
  definition: msg`The deepest fall of the curve from an earlier peak, counting closed trades only.`,
  terms: (view) => {
    const fall = fallOf(view);
    if (!fall) return [];
    const peakDate = view.format.date(view.figures.curve.times[fall.peak]!);
    const troughDate = view.format.date(view.figures.curve.times[fall.trough]!);
    return [
      { label: t`Peak, ${peakDate}`, value: amountText(view, levelAt(view, fall.peak)) },
      minus({ label: t`Trough, ${troughDate}`, value: amountText(view, levelAt(view, fall.trough)) }),
    ];
  },
  trades: (view) => {
    const fall = fallOf(view);
    return fall ? tradesAlong(view.trades, view.figures.curve, fall.peak, fall.trough).reverse() : [];
  },
};
