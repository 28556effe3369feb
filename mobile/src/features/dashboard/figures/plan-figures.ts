import { hadTarget, hitTarget } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import type { DashboardView, Term } from '../view';
import { tradeCountText } from '../words';
import { type Figure, latestWhere, winners } from './figure';
import { TERMS, minus, over } from './terms';

export const planCapture: Figure = {
  id: 'planCapture',
  label: msg`Plan capture`,
  kind: 'share',
  value: ({ figures }) => figures.planCapture,
  caption: () => t`on winners`,
  definition: msg`How much of the reward that your winning trades were planned for they went on to book.`,
  terms: ({ figures, format }) => [
    { label: t`R realized on winners`, value: format.r(figures.inR.grossWins) },
    over({ label: t`R planned on winners`, value: format.r(figures.plannedOnWinners) }),
  ],
  trades: winners,
};

export function targetHitRate(place: number): Figure {
  const number = place + 1;
  const hitsIn = ({ figures }: DashboardView) => figures.targetHits[place]!;
  return {
    id: `targetHitRate-${place}`,
    label: msg`Target ${number}`,
    kind: 'share',
    value: (view) => hitsIn(view).rate,
    caption: (view) => {
      const hit = view.format.count(hitsIn(view).hit);
      const had = view.format.count(hitsIn(view).had);
      return t`hit in ${hit} of ${had}`;
    },
    definition: msg`Of the closed trades that had a target in this place, the share in which it was marked hit.`,
    terms: (view) => [
      { label: t`Trades that hit it`, value: view.format.count(hitsIn(view).hit) },
      over({ label: t`Trades that had it`, value: view.format.count(hitsIn(view).had) }),
    ],
    trades: (view) => [
      ...latestWhere(({ ladder }) => hitTarget(ladder, place))(view),
      ...latestWhere(({ ladder }) => hadTarget(ladder, place) && !hitTarget(ladder, place))(view),
    ],
  };
}

const counted = ({ format }: DashboardView, label: string, count: number): Term => ({
  label,
  value: format.count(count),
});

export const lossesPastRisk: Figure = {
  id: 'lossesPastRisk',
  label: msg`Losses past 1R`,
  kind: 'count',
  value: ({ figures }) => (figures.tradeCount > 0 ? figures.lossesPastRisk : null),
  caption: ({ figures, format }) => {
    const losses = format.count(figures.losses);
    return t`of ${losses} lost`;
  },
  definition: msg`The trades that lost more than the amount that they set out to risk, before fees.`,
  terms: (view) => [
    TERMS.losses(view),
    minus(counted(view, t`Losses within 1R`, view.figures.losses - view.figures.lossesPastRisk)),
  ],
  trades: latestWhere((trade) => trade.lostPastRisk),
};

export const stopsWidened: Figure = {
  id: 'stopsWidened',
  label: msg`Stops widened`,
  kind: 'count',
  value: ({ figures }) => (figures.tradeCount > 0 ? figures.stopsWidened : null),
  caption: ({ figures }) => {
    const trades = tradeCountText(figures.tradeCount);
    return t`of ${trades}`;
  },
  definition: msg`The trades whose stop was at any time moved beyond where it stood at Activate.`,
  terms: (view) => [
    TERMS.closedTrades(view),
    minus(counted(view, t`Stop kept or tightened`, view.figures.tradeCount - view.figures.stopsWidened)),
  ],
  trades: latestWhere((trade) => trade.stopWidened),
};
