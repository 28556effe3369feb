import type { PeriodCardContent } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import type { Format } from '@/i18n/use-format';
import type { Figure } from './figures';
import { inkOf, pnlFigure } from './trade-wording';

export function periodTitle({ period }: PeriodCardContent): string {
  if (typeof period === 'object') {
    return period.days === null
      ? t`Chosen period`
      : plural(period.days, { one: 'One day', other: 'Over # days' });
  }
  return {
    '30d': t`Last 30 days`,
    '90d': t`Last 90 days`,
    '1y': t`Past year`,
    all: t`All time`,
    week: t`This week`,
    month: t`This month`,
    year: t`Calendar year`,
  }[period];
}

/** Says which of the period's trades the card covers. */
export function periodScope({ onlyCurrency, isFiltered }: PeriodCardContent): string[] {
  const limits = [...(onlyCurrency ? [t`${onlyCurrency} only`] : []), ...(isFiltered ? [t`Filtered`] : [])];
  return limits.length > 0 ? limits : [t`Closed trades`];
}

export function periodNote({ inR, tradeCount }: PeriodCardContent, format: Format): string {
  if (!inR) return t`No stops, so no R`;
  const [some, all] = [format.count(inR.tradeCount), format.count(tradeCount)];
  return inR.tradeCount < tradeCount ? t`R from ${some} of ${all} trades` : t`1R is the planned risk`;
}

export function periodFigures(card: PeriodCardContent, format: Format): { hero: Figure; stats: Figure[] } {
  const { inR, profitFactor, pnl } = card;
  const winRate = { label: t`Win rate`, value: format.percent(card.winRatePct) };
  const stats: Figure[] = [{ label: t`Trades`, value: format.count(card.tradeCount) }];
  if (inR) stats.push({ label: t`Average R`, value: format.signedR(inR.average) });
  if (profitFactor !== undefined) stats.push({ label: t`Profit factor`, value: format.ratio(profitFactor) });
  if (pnl) stats.push(pnlFigure(t`P&L`, pnl, format));
  if (!inR) return { hero: winRate, stats };
  return {
    hero: { label: t`Total R`, value: format.signedR(inR.total), ink: inkOf(inR.total) },
    stats: [winRate, ...stats],
  };
}
