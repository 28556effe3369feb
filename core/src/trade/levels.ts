import type { Price } from '../amounts';
import { levelInR } from '../plan';
import type { RiskedTrade, Trade } from './trade';

/** A level to calculate with. The one that is shown may be rounded after a split, which must change no R. */
export function unrounded({ unroundedLevels }: Trade, level: Price): Price {
  return unroundedLevels[level] ?? level;
}

/** A price in R, measured from the planned entry with the initial stop as −1R. */
export function tradeLevelInR(trade: RiskedTrade, price: Price): number {
  const [entry, stop] = [unrounded(trade, trade.entry), unrounded(trade, trade.initialStop)];
  return levelInR({ direction: trade.direction, entry, stop }, unrounded(trade, price));
}
