import { type Decimal, exact, signOf, sumOf, toDecimal } from '../amounts';
import type { TradeSummary } from '../trade';
import { withoutDust } from './totals';

export interface OpenAmounts<Amount> {
  /** What is lost if every stop is hit, as a positive amount. */
  atRisk: Amount | null;
  realized: Amount | null;
}

export interface OpenNow extends OpenAmounts<Decimal> {
  trades: TradeSummary[];
  /** Those with a stop, which are all that `atRisk` and `inR` cover. */
  tradesWithStop: number;
  inR: OpenAmounts<number>;
}

/** A stop that locks in a gain risks nothing, and offsets no other trade's risk. */
function riskAtStop({ openPnlAtStop }: TradeSummary): Decimal {
  return openPnlAtStop !== null && signOf(openPnlAtStop) < 0 ? toDecimal(exact(openPnlAtStop).abs()) : '0';
}

const realizedOf = (trade: TradeSummary): Decimal => trade.realizedPnl ?? '0';

/** The active trades of one currency, which belong to no period. */
export function openNow(summaries: readonly TradeSummary[], currency: string): OpenNow {
  const trades = summaries.filter((trade) => trade.state === 'active' && trade.currency === currency);
  const stopped = trades.filter((trade) => trade.riskAmount !== null);
  const total = (some: TradeSummary[], amountOf: (trade: TradeSummary) => Decimal): Decimal | null =>
    some.length > 0 ? toDecimal(sumOf(some.map(amountOf))) : null;
  const totalInR = (amountOf: (trade: TradeSummary) => Decimal): number | null =>
    stopped.length > 0
      ? withoutDust(sumOf(stopped.map((trade) => exact(amountOf(trade)).div(trade.riskAmount!))).toNumber())
      : null;
  return {
    trades,
    tradesWithStop: stopped.length,
    atRisk: total(stopped, riskAtStop),
    realized: total(trades, realizedOf),
    inR: { atRisk: totalInR(riskAtStop), realized: totalInR(realizedOf) },
  };
}
