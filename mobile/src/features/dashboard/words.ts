import type { Totals } from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import { type DashboardView, amountText, shareText, totalIn } from './view';

export const tradeCountText = (count: number): string => plural(count, { one: '# trade', other: '# trades' });

/** "from 12 of 40 trades", where a figure leaves some out. */
export function coverageText({ format }: DashboardView, covered: number, total: number): string | undefined {
  if (covered === total) return undefined;
  const some = format.count(covered);
  const all = tradeCountText(total);
  return t`from ${some} of ${all}`;
}

export function winRateText(view: DashboardView, { winRate }: Totals): string {
  const share = shareText(view, winRate);
  return t`${share} won`;
}

/** "+0.4R avg", or "+0.4R avg from 3" where some of the trades have no R. */
export function averageRText({ format }: DashboardView, totals: Totals): string {
  if (totals.tradesWithR === 0) return t`No R`;
  const average = format.signedR(totals.avgRealizedR);
  const count = format.count(totals.tradesWithR);
  return totals.tradesWithR < totals.tradeCount ? t`${average} avg from ${count}` : t`${average} avg`;
}

/** "12 trades · 58.3% won · +0.4R avg" */
export function groupCaption(view: DashboardView, totals: Totals): string {
  return [tradeCountText(totals.tradeCount), winRateText(view, totals), averageRText(view, totals)].join(
    ' · ',
  );
}

/** A bar as one phrase for a screen reader. */
export function groupPhrase(view: DashboardView, name: string, totals: Totals): string {
  return `${name}, ${amountText(view, totalIn(view, totals))}, ${groupCaption(view, totals)}`;
}
