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
  inR: OpenAmounts<number>;
}

/** A stop that locks in a gain risks nothing, and offsets no other trade's risk. */
function riskAtStop({ openPnlAtStop }: TradeSummary): Decimal {
  return openPnlAtStop !== null && signOf(openPnlAtStop) < 0 ? toDecimal(exact(openPnlAtStop).abs()) : '0';
}

/** The active trades of one currency, which belong to no period. */
export function openNow(summaries: readonly TradeSummary[], currency: string): OpenNow {
  const trades = summaries.filter((trade) => trade.state === 'active' && trade.currency === currency);
  const total = (amountOf: (trade: TradeSummary) => Decimal): Decimal | null =>
    trades.length > 0 ? toDecimal(sumOf(trades.map(amountOf))) : null;
  const totalInR = (amountOf: (trade: TradeSummary) => Decimal): number | null =>
    trades.length > 0
      ? withoutDust(sumOf(trades.map((trade) => exact(amountOf(trade)).div(trade.riskAmount))).toNumber())
      : null;
  const realizedOf = (trade: TradeSummary): Decimal => trade.realizedPnl ?? '0';
  return {
    trades,
    atRisk: total(riskAtStop),
    realized: total(realizedOf),
    inR: { atRisk: totalInR(riskAtStop), realized: totalInR(realizedOf) },
  };
}
