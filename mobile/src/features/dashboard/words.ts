import { PERIOD_DAYS, type Period, type Totals } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import { type DashboardView, amountText, shareText, totalIn } from './view';

export const tradeCountText = (count: number): string => plural(count, { one: '# trade', other: '# trades' });

export function periodText(period: Period): string {
  const days = PERIOD_DAYS[period];
  return days === null ? t`All time` : t`Last ${days} days`;
}

/** "12 trades · 58.3% won" */
export function groupCaption(view: DashboardView, { tradeCount, wins }: Totals): string {
  const trades = tradeCountText(tradeCount);
  const share = shareText(view, wins / tradeCount);
  return t`${trades} · ${share} won`;
}

/** A day, bar or row as one phrase for a screen reader. */
export function groupPhrase(view: DashboardView, name: string, totals: Totals): string {
  return `${name}, ${amountText(view, totalIn(view, totals))}, ${groupCaption(view, totals)}`;
}
