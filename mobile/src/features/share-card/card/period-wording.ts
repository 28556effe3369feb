import type { PeriodCardContent } from '@journal/core';
import { t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';
import type { Figure } from './figures';
import { inkOf, pnlFigure } from './trade-wording';

export function periodTitle({ period }: PeriodCardContent): string {
  return { '30d': t`Last 30 days`, '90d': t`Last 90 days`, '1y': t`Past year`, all: t`All time` }[period];
}

export function periodFigures(card: PeriodCardContent, format: Format) {
  const { totalR, avgR, pnl } = card;
  const hero: Figure = { label: t`Total R`, value: format.signedR(totalR), ink: inkOf(totalR) };
  const stats: Figure[] = [
    { label: t`Win rate`, value: format.percent(card.winRatePct) },
    { label: t`Trades`, value: format.count(card.tradeCount) },
    { label: t`Average R`, value: format.signedR(avgR) },
  ];
  if (pnl) stats.push(pnlFigure(t`P&L`, pnl, format));
  return { hero, stats };
}
