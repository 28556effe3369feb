import { t } from '@lingui/core/macro';
import { type DashboardView, type Term, amountText, amountsOf } from '../view';

/** Lines that several sums share. */
export const TERMS = {
  closedTrades: ({ figures, format }) => ({
    label: t`Closed trades`,
    value: format.count(figures.tradeCount),
  }),
  wins: ({ figures, format }) => ({ label: t`Wins`, value: format.count(figures.wins) }),
  losses: ({ figures, format }) => ({ label: t`Losses`, value: format.count(figures.losses) }),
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
