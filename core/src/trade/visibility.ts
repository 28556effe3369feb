import { harmlessTicker, tickerSchema } from '../plan';
import type { CommandContext } from './command';
import { type TradeLog, nextUpdatedAt, oldestFirst } from './envelope';
import { isUnderstood } from './read-records';

export function hideMarkIds(log: TradeLog): string[] {
  return log.records.filter(({ type }) => type === 'hidden').map(({ id }) => id);
}

/**
 * Private wins: a trade is public only if a publish mark has seen every hide mark.
 * Given a server epoch, only marks made in that epoch count.
 */
export function isPublicIn(log: TradeLog, epoch?: string): boolean {
  const hides = hideMarkIds(log);
  return log.records.some((mark) => {
    if (mark.type !== 'published' || !isUnderstood(mark) || mark.type !== 'published') return false;
    if (mark.seenHides.length < hides.length || (epoch !== undefined && mark.epoch !== epoch)) return false;
    const seen = new Set(mark.seenHides);
    return hides.every((id) => seen.has(id));
  });
}

/** Withdraws a trade, even one that this version cannot read. */
export function withHideMark(log: TradeLog, { now, newId }: CommandContext): TradeLog {
  const mark = { type: 'hidden', id: newId(), updatedAt: nextUpdatedAt(log, now) };
  return { id: log.id, records: [...log.records, mark] };
}

export interface TradeSketch {
  id: string;
  ticker: string | null;
  isPublic: boolean;
}

/** All that can be said of a trade without folding it. */
export function sketchOf(log: TradeLog): TradeSketch {
  const plans = log.records.filter(({ type }) => type === 'plan').sort(oldestFirst);
  const { ticker } = (plans.pop() ?? {}) as { ticker?: unknown };
  return {
    id: log.id,
    ticker: tickerSchema.transform(harmlessTicker).safeParse(ticker).data ?? null,
    isPublic: isPublicIn(log),
  };
}
