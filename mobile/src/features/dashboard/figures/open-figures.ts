import { type OpenAmounts, openNow } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import { type Amount, type DashboardView, type Term, amountText, sizeText } from '../view';
import type { Figure } from './figure';
import { plus } from './terms';

const TRADES_NAMED = 5;

const openAmounts = ({ open, unit }: DashboardView): OpenAmounts<Amount> => (unit === 'r' ? open.inR : open);
const OF_ACTIVE_TRADES = { isAboutNow: true, trades: ({ open }: DashboardView) => open.trades };

/** A line for each of the first trades, and one for the rest. */
function termsByTrade(view: DashboardView, field: keyof OpenAmounts<Amount>, write: typeof sizeText): Term[] {
  const { trades } = view.open;
  const groups = trades.slice(0, TRADES_NAMED).map((trade) => ({ label: trade.ticker, members: [trade] }));
  if (trades.length > TRADES_NAMED)
    groups.push({ label: t`The others`, members: trades.slice(TRADES_NAMED) });
  return groups.map(({ label, members }, index) => {
    const amounts = openAmounts({ ...view, open: openNow(members, view.options.currency) });
    const term = { label, value: write(view, amounts[field]) };
    return index > 0 ? plus(term) : term;
  });
}

export const activeCount: Figure = {
  id: 'openCount',
  label: msg`Active trades`,
  kind: 'count',
  value: ({ open }) => open.trades.length || null,
  definition: msg`The trades that are entered and not yet closed, which no period's figures include.`,
  terms: () => [],
  ...OF_ACTIVE_TRADES,
};

export const openRisk: Figure = {
  id: 'openAtRisk',
  label: msg`At risk`,
  kind: 'size',
  value: (view) => openAmounts(view).atRisk,
  definition: msg`What the open units lose if every stop is hit, where a stop that locks in a gain counts as 0.`,
  terms: (view) => termsByTrade(view, 'atRisk', sizeText),
  ...OF_ACTIVE_TRADES,
};

export const openRealized: Figure = {
  id: 'openRealized',
  label: msg`Realized so far`,
  kind: 'amount',
  value: (view) => openAmounts(view).realized,
  definition: msg`What the active trades have booked on their exits so far, after fees.`,
  terms: (view) => termsByTrade(view, 'realized', amountText),
  ...OF_ACTIVE_TRADES,
};
