import { type TradeLog, recordsOf } from './records';

/**
 * Private wins: a trade is public only if a publish mark has seen every hide mark.
 * Given a server epoch, only marks made in that epoch count.
 */
export function isPublicIn(log: TradeLog, epoch?: string): boolean {
  const hides = recordsOf(log, 'hidden');
  return recordsOf(log, 'published').some((mark) => {
    const seen = new Set(mark.seenHides);
    return (epoch === undefined || mark.epoch === epoch) && hides.every((hide) => seen.has(hide.id));
  });
}
