import { type ClosedResult, hadTarget, hitTarget, wasPlanned } from '@journal/core';
import { msg, t } from '@lingui/core/macro';
import type { DashboardView } from '../view';
import type { Figure } from './figure';
import { COLUMNS, latestWhere, listOf } from './listings';
import { counted, over } from './terms';

export const planCapture: Figure = {
  id: 'planCapture',
  label: msg`Plan capture`,
  kind: 'share',
  value: ({ figures }) => figures.planCapture,
  caption: () => t`on winners`,
  covers: ({ figures }) => figures.plannedRRCount,
  definition: msg`How much of the reward that your winning trades were planned for they went on to book.`,
  terms: ({ figures: { plannedWinners }, format }) => [
    { label: t`R realized on winners`, value: format.r(plannedWinners.realized) },
    over({ label: t`R planned on winners`, value: format.r(plannedWinners.planned) }),
  ],
  listing: (view) =>
    listOf(
      view,
      latestWhere(view.trades, ({ sign, plannedRR }) => sign > 0 && plannedRR !== null),
      COLUMNS.capture,
    ),
};

export function targetHitRate(place: number): Figure {
  const number = place + 1;
  const hitsIn = ({ figures }: DashboardView) => figures.targetHits[place]!;
  const didHit = ({ ladder }: ClosedResult) => hitTarget(ladder, place);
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
      counted(view, t`Trades that hit it`, hitsIn(view).hit),
      over(counted(view, t`Trades that had it`, hitsIn(view).had)),
    ],
    listing: (view) => {
      const had = latestWhere(view.trades, (trade) => wasPlanned(trade) && hadTarget(trade.ladder, place));
      return listOf(view, [...had.filter(didHit), ...had.filter((trade) => !didHit(trade))], {
        heading: () => t`Target ${number}`,
        read: (_, trade) => (didHit(trade) ? { value: t`Hit`, tone: 'gain' } : { value: t`Not hit` }),
      });
    },
  };
}
