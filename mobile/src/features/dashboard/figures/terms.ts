import { t } from '@lingui/core/macro';
import { type DashboardView, type Term, amountText, amountsOf } from '../view';

export const counted = ({ format }: DashboardView, label: string, count: number): Term => ({
  label,
  value: format.count(count),
});

/** Lines that several sums share, in the view's unit. */
export const TERMS = {
  closedTrades: (view) => {
    const { tradeCount } = amountsOf(view);
    return counted(
      view,
      tradeCount < view.figures.tradeCount ? t`Trades with a stop` : t`Closed trades`,
      tradeCount,
    );
  },
  wins: (view) => counted(view, t`Wins`, amountsOf(view).wins),
  losses: (view) => counted(view, t`Losses`, amountsOf(view).losses),
  grossWins: (view) => ({ label: t`Gross wins`, value: amountText(view, amountsOf(view).grossWins) }),
  grossLosses: (view) => ({ label: t`Gross losses`, value: amountText(view, amountsOf(view).grossLosses) }),
  net: (view) => ({
    label: view.unit === 'r' ? t`Total R` : t`Realized P&L`,
    value: amountText(view, amountsOf(view).realizedPnl),
  }),
} satisfies Record<string, (view: DashboardView) => Term>;

export const plus = (term: Term): Term => ({ ...term, operator: '+' });
export const minus = (term: Term): Term => ({ ...term, operator: '−' });
export const times = (term: Term): Term => ({ ...term, operator: '×' });
export const over = (term: Term): Term => ({ ...term, operator: '÷' });

/** A loss as its size, for the bottom of a ratio. */
export const unsigned = (term: Term): Term => ({ ...term, value: term.value.replace('−', '') });
