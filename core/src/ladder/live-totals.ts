import { type Money, sumMoney } from '../amounts';
import { openNow } from '../figures';
import type { TradeSummary } from '../trade';

export interface Commitment {
  count: number;
  atRisk: Money;
  invested: Money;
}

/** What the open trades of one currency commit now, and what its plans would add. */
export interface OpenTotals {
  currency: string;
  active: Commitment;
  planned: Commitment;
  /** Active trades whose risk is unknown, and so not in `active.atRisk`. */
  withoutStop: number;
}

/** One total for each currency, since they are never added together. `first` leads if any trade is in it. */
export function openTotals(trades: readonly TradeSummary[], first: string): OpenTotals[] {
  const currencies = [...new Set(trades.map(({ currency }) => currency))];
  currencies.sort((a, b) => Number(b === first) - Number(a === first));
  return currencies.map((currency) => {
    const inState = (state: TradeSummary['state']): TradeSummary[] =>
      trades.filter((trade) => trade.currency === currency && trade.state === state);
    const total = (group: TradeSummary[], field: 'openCost' | 'plannedRisk' | 'plannedValue'): Money =>
      sumMoney(
        currency,
        group.map((trade) => ({ amount: trade[field] ?? '0', currency: trade.currency })),
      );
    const [active, planned] = [inState('active'), inState('planned')];
    const { atRisk, tradesWithStop } = openNow(active, currency);
    return {
      currency,
      active: {
        count: active.length,
        atRisk: atRisk ?? '0',
        invested: total(active, 'openCost'),
      },
      planned: {
        count: planned.length,
        atRisk: total(planned, 'plannedRisk'),
        invested: total(planned, 'plannedValue'),
      },
      withoutStop: active.length - tradesWithStop,
    };
  });
}
