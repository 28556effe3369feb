import { type OpenAmounts, openNow } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import { type Amount, type DashboardView, type Listing, sizeText } from '../view';
import type { Figure } from './figure';
import { gainOrLoss } from './listings';

const openAmounts = ({ open, unit }: DashboardView): OpenAmounts<Amount> => (unit === 'r' ? open.inR : open);

/** Each active trade with its share of one of the two amounts. */
function listBy(view: DashboardView, field: keyof OpenAmounts<Amount>): Listing {
  const { trades } = view.open;
  return {
    heading: field === 'atRisk' ? t`At risk` : t`Realized so far`,
    trades,
    lineAt: (place) => {
      const trade = trades[place]!;
      const amount = openAmounts({ ...view, open: openNow([trade], view.options.currency) })[field];
      const since = view.format.date(trade.activatedAt);
      return {
        ticker: trade.ticker,
        direction: trade.direction,
        caption: t`Open since ${since}`,
        ...(field === 'atRisk' ? { value: sizeText(view, amount) } : gainOrLoss(view, amount)),
      };
    },
  };
}

const OF_ACTIVE_TRADES = { isAboutNow: true, terms: () => [] };

export const activeCount: Figure = {
  id: 'openCount',
  label: msg`Active trades`,
  kind: 'count',
  value: ({ open }) => open.trades.length || null,
  definition: msg`The trades that are entered and not yet closed, which no period's figures include.`,
  listing: (view) => listBy(view, 'atRisk'),
  ...OF_ACTIVE_TRADES,
};

export const openRisk: Figure = {
  id: 'openAtRisk',
  label: msg`At risk`,
  kind: 'size',
  value: (view) => openAmounts(view).atRisk,
  definition: msg`What the open units lose if every stop is hit, where a stop that locks in a gain counts as 0.`,
  covers: ({ open }) => open.tradesWithStop,
  listing: (view) => listBy(view, 'atRisk'),
  ...OF_ACTIVE_TRADES,
};

export const openRealized: Figure = {
  id: 'openRealized',
  label: msg`Realized so far`,
  kind: 'amount',
  value: (view) => openAmounts(view).realized,
  definition: msg`What the active trades have booked on their exits so far, after fees.`,
  covers: ({ open, unit }) => (unit === 'r' ? open.tradesWithStop : open.trades.length),
  listing: (view) => listBy(view, 'realized'),
  ...OF_ACTIVE_TRADES,
};
