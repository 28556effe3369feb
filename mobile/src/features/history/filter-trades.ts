import {
  type Day,
  type TimeZone,
  type TradeSummary,
  applyFilter,
  normalizeTicker,
  outcomeOf,
  periodSpan,
} from '@journal/core';
import type { HistoryFilter } from '@/domain/figures/history-filter';

/** A cancelled trade has no outcome, and is dated by when it was cancelled. */
export function filterTrades(
  trades: readonly TradeSummary[],
  { outcome, period, trades: filter }: HistoryFilter,
  today: Day,
  timeZone?: TimeZone,
): readonly TradeSummary[] {
  const passing = applyFilter(trades, filter);
  if (outcome === null && period === 'all') return passing;
  const { from, to } = periodSpan(period, today, timeZone);
  return passing.filter(
    ({ endedAt, realizedPnl }) =>
      endedAt !== null &&
      endedAt >= from &&
      endedAt < to &&
      (outcome === null || (realizedPnl !== null && outcomeOf(realizedPnl) === outcome)),
  );
}

/** Each typed word as a pattern that matches it literally, whatever its case. */
export function wordPatterns(typed: string): RegExp[] {
  const words = typed.split(/\s+/).filter(Boolean);
  return words.map((word) => new RegExp(word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i'));
}

/** Whether the text is the whole ticker of one of the trades. */
export function isWholeTicker(trades: readonly TradeSummary[], typed: string): boolean {
  const wanted = normalizeTicker(typed);
  return wanted !== '' && trades.some(({ ticker }) => ticker === wanted);
}

export interface Found {
  trades: readonly TradeSummary[];
  /** How many more mention the text, where it was taken as a ticker. */
  mentions: number;
}

/**
 * The trades that have every typed word in their ticker, notes, setup or tags. Taken as a ticker, the text finds
 * that ticker alone: the total for "MS" must not take in MSFT, or a note that says "seems".
 */
export function searchTrades(trades: readonly TradeSummary[], typed: string, asTicker: boolean): Found {
  const patterns = wordPatterns(typed);
  if (patterns.length === 0) return { trades, mentions: 0 };
  const isInWords = ({ notes, setup, tags }: TradeSummary, word: RegExp): boolean =>
    word.test(notes) || (setup !== null && word.test(setup)) || tags.some((tag) => word.test(tag));
  const found = trades.filter((trade) =>
    patterns.every((word) => word.test(trade.ticker) || isInWords(trade, word)),
  );
  if (!asTicker) return { trades: found, mentions: 0 };
  const wanted = normalizeTicker(typed);
  const own = trades.filter(({ ticker }) => ticker === wanted);
  return { trades: own, mentions: Math.max(0, found.length - own.length) };
}

const LEAD_IN = 16;
const EXCERPT_LENGTH = 120;

/** The trade with the part of its notes that matched as its excerpt, so that its row shows why it was found. */
export function withMatchShown(trade: TradeSummary, patterns: readonly RegExp[]): TradeSummary {
  const word = patterns.find((pattern) => !pattern.test(trade.ticker) && pattern.test(trade.notes));
  if (!word) return trade;
  const { notes } = trade;
  const at = notes.search(word);
  const lineStart = notes.lastIndexOf('\n', at) + 1;
  const space = notes.indexOf(' ', at - LEAD_IN);
  const start = at - lineStart <= LEAD_IN ? lineStart : space >= 0 && space < at ? space + 1 : at;
  // Cut by code point, so that no emoji is split.
  const text = Array.from(notes.slice(start, start + 2 * EXCERPT_LENGTH).split('\n')[0]!).slice(
    0,
    EXCERPT_LENGTH,
  );
  return { ...trade, excerpt: (start > lineStart ? '…' : '') + text.join('') };
}
