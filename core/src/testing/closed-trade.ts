import { type Decimal, exact } from '../amounts';
import { type ClosedResult, closedResult } from '../figures';
import { DAY_MS } from '../figures';
import type { TradeSummary } from '../trade';

/** The summary of a trade that risked 100 and closed with that P&L, after two days. */
export function closedSummary(
  realizedPnl: Decimal,
  closedAt: string,
  changes: Partial<TradeSummary> = {},
): TradeSummary {
  const endedAt = Date.parse(closedAt);
  const riskAmount = changes.riskAmount ?? '100';
  return {
    id: `${closedAt} ${realizedPnl}`,
    ticker: 'AAPL',
    assetClass: 'stock',
    direction: 'long',
    state: 'closed',
    basis: 'plan',
    currency: 'USD',
    priceCurrency: 'USD',
    namesPriceCurrency: true,
    rate: '1',
    rateAt: endedAt,
    accountSize: '10000',
    plannedRisk: null,
    plannedValue: null,
    entry: '50',
    stop: '48',
    riskAmount,
    plannedRR: 2,
    quantity: '50',
    openQuantity: '0',
    averageEntry: '50',
    averageExit: '50',
    averageCost: null,
    openCost: null,
    fees: '0',
    income: '0',
    executionCost: { entry: '0', targets: '0', pastStop: '0' },
    nextTarget: null,
    isPastStop: false,
    setup: null,
    tags: [],
    notes: '',
    realizedPnl,
    rMultiple: exact(realizedPnl).div(riskAmount).toNumber(),
    openPnlAtStop: null,
    targetHits: [false],
    stopWidened: false,
    excerpt: '',
    isPublic: false,
    isFlagged: false,
    createdAt: endedAt - 3 * DAY_MS,
    activatedAt: endedAt - 2 * DAY_MS,
    endedAt,
    ...changes,
  };
}

export function closedAs(...trade: Parameters<typeof closedSummary>): ClosedResult {
  return closedResult(closedSummary(...trade))!;
}
