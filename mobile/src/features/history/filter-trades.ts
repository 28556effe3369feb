import {
  dayFromIso,
  normalizeTicker,
  outcomeOf,
  spanOfDays,
  type Outcome,
  type TimeZone,
  type TradeSummary,
} from '@journal/core';

/** Calendar days on this device, as `YYYY-MM-DD`. Both count; null leaves that end open. */
export interface DayRange {
  from: string | null;
  to: string | null;
}

export interface HistoryFilter extends DayRange {
  ticker: string;
  outcome: Outcome | null;
}

export const NO_FILTER: HistoryFilter = { ticker: '', outcome: null, from: null, to: null };

function isFiltering({ ticker, outcome, from, to }: HistoryFilter): boolean {
  return Boolean(ticker.trim() || outcome || from || to);
}

/** Part of a ticker finds all that contain it, but a whole one finds itself alone: "MS" must not total MSFT. */
function tickerTest(trades: readonly TradeSummary[], typed: string): (ticker: string) => boolean {
  const wanted = normalizeTicker(typed);
  const isWhole = wanted !== '' && trades.some((trade) => trade.ticker === wanted);
  return (ticker) => (isWhole ? ticker === wanted : ticker.includes(wanted));
}

/** A cancelled trade has no outcome, and is dated by when it was cancelled. */
export function filterTrades(
  trades: readonly TradeSummary[],
  filter: HistoryFilter,
  timeZone?: TimeZone,
): readonly TradeSummary[] {
  if (!isFiltering(filter)) return trades;
  const dayOf = (iso: string | null) => (iso === null ? null : dayFromIso(iso));
  const span = spanOfDays(dayOf(filter.from), dayOf(filter.to), timeZone);
  const matchesTicker = tickerTest(trades, filter.ticker);
  return trades.filter(
    ({ endedAt, ticker, realizedPnl }) =>
      endedAt !== null &&
      endedAt >= span.from &&
      endedAt < span.to &&
      matchesTicker(ticker) &&
      (filter.outcome === null || (realizedPnl !== null && outcomeOf(realizedPnl) === filter.outcome)),
  );
}
