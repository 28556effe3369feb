import { type ClosedResult, type TimeSpan, totalsOf } from '@journal/core';
import { t } from '@lingui/core/macro';
import { type Topic, amountText, totalIn } from '../view';
import { latestWhere } from './figure';
import { minus, unsigned } from './terms';

/** Explains a day, a bar or a row: the period's trades that pass a test, and what they add up to. */
export function groupTopic(title: string, definition: string, keep: (trade: ClosedResult) => boolean): Topic {
  return (view) => {
    const trades = latestWhere(keep)(view);
    const total = totalIn(view, totalsOf(trades));
    const side = (sign: number) => {
      const totals = totalsOf(trades.filter((trade) => trade.sign === sign));
      return { count: view.format.count(totals.tradeCount), value: amountText(view, totalIn(view, totals)) };
    };
    const { count: wins, value: won } = side(1);
    const { count: losses, value: lost } = side(-1);
    return {
      title,
      definition,
      label: t`Total`,
      value: amountText(view, total),
      sign: total,
      terms: [
        { label: t`Wins (${wins})`, value: won },
        minus(unsigned({ label: t`Losses (${losses})`, value: lost })),
      ],
      trades,
    };
  };
}

export const closedIn =
  ({ from, to }: TimeSpan) =>
  ({ closedAt }: ClosedResult): boolean =>
    closedAt >= from && closedAt < to;
