import { type ClosedResult, type TimeSpan, type TradeFilter, closedWithin, totalsOf } from '@journal/core';
import { t } from '@lingui/core/macro';
import { type Topic, amountText, amountTone, totalIn } from '../view';
import { groupCaption } from '../words';
import { latestWhere, listOf } from './listings';
import { minus, unsigned } from './terms';

type PickTrades = (trades: readonly ClosedResult[]) => readonly ClosedResult[];

/** Explains a day, a bar or a row: some of the period's trades, and what they add up to. */
export function groupTopic(title: string, definition: string, pick: PickTrades, filter?: TradeFilter): Topic {
  return (view) => {
    const trades = latestWhere(pick(view.trades));
    const all = totalsOf(trades);
    const total = totalIn(view, all);
    const side = (sign: number) => {
      const totals = totalsOf(trades.filter((trade) => trade.sign === sign));
      const count = view.format.count(view.unit === 'r' ? totals.tradesWithR : totals.tradeCount);
      return { count, value: amountText(view, totalIn(view, totals) ?? 0) };
    };
    const { count: wins, value: won } = side(1);
    const { count: losses, value: lost } = side(-1);
    return {
      title,
      definition,
      label: t`Total`,
      value: amountText(view, total),
      tone: amountTone(total),
      terms: [
        { label: t`Wins (${wins})`, value: won },
        minus(unsigned({ label: t`Losses (${losses})`, value: lost })),
      ],
      note: trades.length > 0 ? groupCaption(view, all) : undefined,
      listing: listOf(view, trades),
      filter,
    };
  };
}

export const closedIn =
  (span: TimeSpan): PickTrades =>
  (trades) =>
    closedWithin(trades, span);
