import { type ClosedResult, type Measured, fromUnits } from '@journal/core';
import { t } from '@lingui/core/macro';
import {
  type Amount,
  type DashboardView,
  type Listing,
  type TradeLine,
  amountText,
  amountTone,
  inOtherUnit,
  sizeText,
  tradesInUnit,
} from '../view';

/** What a list shows of each trade: the value that its figure adds up. */
export interface Column {
  heading: (view: DashboardView) => string;
  read: (view: DashboardView, trade: ClosedResult) => Pick<TradeLine, 'value' | 'tone'>;
}

export const measuredIn = ({ unit }: DashboardView, { money, r }: Measured): Amount =>
  unit === 'r' ? r : fromUnits(money);

const resultIn = ({ unit }: DashboardView, { pnl, r }: ClosedResult): Amount | null =>
  unit === 'r' ? r : fromUnits(pnl);

export const gainOrLoss = (view: DashboardView, amount: Amount | null): ReturnType<Column['read']> => ({
  value: amountText(view, amount),
  tone: amountTone(amount),
});

export const COLUMNS = {
  result: {
    heading: ({ unit }) => (unit === 'r' ? t`R multiple` : t`P&L`),
    read: (view, trade) => gainOrLoss(view, resultIn(view, trade)),
  },
  plannedRR: {
    heading: () => t`Planned R:R`,
    read: ({ format }, { plannedRR }) => ({ value: format.ratio(plannedRR) }),
  },
  capture: {
    heading: () => t`Realized of planned`,
    read: ({ format }, { r, plannedRR }) => {
      const realized = format.r(r);
      const planned = format.r(plannedRR);
      return { value: t`${realized} of ${planned}` };
    },
  },
  accountShare: {
    heading: () => t`Share of account`,
    read: ({ format }, { accountShare }) => ({
      value: format.percent(accountShare! * 100, { signed: true }),
      tone: amountTone(accountShare! * 100),
    }),
  },
  fees: {
    heading: () => t`Fees`,
    read: (view, { fees, feesInR }) => ({
      value: sizeText(view, measuredIn(view, { money: fees!, r: feesInR! })),
    }),
  },
  held: {
    heading: () => t`Time held`,
    read: ({ format }, { heldMs }) => ({ value: format.holdTime(heldMs) }),
  },
} satisfies Record<string, Column>;

export function listOf(
  view: DashboardView,
  trades: readonly ClosedResult[],
  column: Column = COLUMNS.result,
): Listing {
  // The caption has the result, in the other unit where the column has it already.
  const captionView = column === COLUMNS.result ? inOtherUnit(view) : view;
  return {
    heading: column.heading(view),
    trades,
    lineAt: (place) => {
      const trade = trades[place]!;
      const result = resultIn(captionView, trade);
      const caption = [
        view.format.date(trade.closedAt),
        result !== null && amountText(view, result),
        trade.setup,
      ];
      return {
        ticker: trade.ticker,
        direction: trade.direction,
        caption: caption.filter(Boolean).join(' · '),
        ...column.read(view, trade),
      };
    },
  };
}

/** The trades that pass a test, the latest close first. */
export function latestWhere(
  trades: readonly ClosedResult[],
  keep: (trade: ClosedResult) => boolean = () => true,
): ClosedResult[] {
  return trades.filter(keep).reverse();
}

const resultsWhere =
  (keep?: (trade: ClosedResult) => boolean) =>
  (view: DashboardView): Listing =>
    listOf(view, latestWhere(tradesInUnit(view), keep));

export const everyTrade = resultsWhere();
export const winners = resultsWhere(({ sign }) => sign > 0);
export const losers = resultsWhere(({ sign }) => sign < 0);
